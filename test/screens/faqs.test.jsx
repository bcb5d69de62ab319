import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';
import { createEnrolledParticipant } from '../support/app/scenarios';

const launchWithFaqs = async () => {
  const scenario = createEnrolledParticipant({
    emergencyPhone: '+12125550199',
  });
  scenario.api.addFaq({ question: 'Where can I eat?', answer: 'In the café.' });
  scenario.api.addFaq({ question: 'Is parking free?', answer: 'Yes.' });
  const app = await renderApp(scenario);
  await screen.findByText('No visits scheduled yet');
  return app;
};

const searchFaqs = async text => {
  await pressControl('tab', 'FAQs');
  await userEvent.paste(await screen.findByLabelText('Search questions'), text);
};

test('expands a question to show its answer', async () => {
  await launchWithFaqs();
  await pressControl('tab', 'FAQs');

  await pressButton('Where can I eat?');

  expect(screen.getByText('In the café.')).toBeOnTheScreen();
});

test('searches answers, ignoring case and accents', async () => {
  await launchWithFaqs();

  await searchFaqs(' CAFE ');

  expect(screen.getByText('Where can I eat?')).toBeOnTheScreen();
  expect(screen.queryByText('Is parking free?')).toBeNull();
});

test('says when nothing matches', async () => {
  await launchWithFaqs();

  await searchFaqs('insurance');

  expect(screen.getByText('No matching questions')).toBeOnTheScreen();
});

test('shows FAQs offline although the tab was never opened', async () => {
  const { relaunch } = await launchWithFaqs();

  await relaunch({ isConnected: false });
  await pressControl('tab', 'FAQs');

  expect(await screen.findByText('Is parking free?')).toBeOnTheScreen();
});

test('reaches the out-of-hours number from FAQs', async () => {
  const { platform } = await launchWithFaqs();
  await pressControl('tab', 'FAQs');

  await pressButton(/Still have a question/);
  await pressButton(/^Out-of-hours number/);

  expect(platform.links.getOpenedLinks()).toEqual([
    { type: 'url', url: 'tel:+12125550199' },
  ]);
});

test('shows the trial card offline', async () => {
  const { relaunch } = await launchWithFaqs();

  await relaunch({ isConnected: false });
  await pressButton('Trial card');

  expect(await screen.findByText('I am in a clinical trial')).toBeOnTheScreen();
  expect(screen.getByText('P-001')).toBeOnTheScreen();
  expect(screen.getByText('+1 212 555 0199')).toBeOnTheScreen();
});

test('shows the number when no app can dial it', async () => {
  const { platform } = await launchWithFaqs();
  platform.links.setHandlerInstalled(false);

  await pressButton('Study team');
  await pressButton(/555 0199/);

  expect(
    await screen.findByText('This phone could not open +12125550199'),
  ).toBeOnTheScreen();
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  chooseMenuAction,
  pressButton,
  pressControl,
} from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';
import { createEnrolledParticipant } from '../support/app/scenarios';

const openFaqAdmin = async () => {
  const { api, coordinator, study } = createEnrolledParticipant();
  api.addFaq({ question: 'First?' });
  api.addFaq({ question: 'Second?' });
  api.addFaq({ question: 'Third?', category: 'Travel' });
  api.addFaq({
    question: 'Other?',
    studyId: api.addStudy({ name: 'Sleep study' }).id,
  });
  await renderApp({ api, user: coordinator });
  await pressButton(new RegExp(study.name));
  await pressControl('tab', 'FAQs');
  await screen.findByText('First?');

  const listQuestions = () =>
    api
      .actAs(coordinator)
      .get(`/faqs?studyId=${study.id}`)
      .items.map(faq => faq.question);
  return { api, listQuestions };
};

test('creates one FAQ when a save is retried after a lost response', async () => {
  const { api, listQuestions } = await openFaqAdmin();
  await pressButton('Add question');
  await userEvent.paste(screen.getByLabelText('Question'), 'Fourth?');
  await userEvent.paste(screen.getByLabelText('Answer'), 'Yes.');

  api.failNext('POST /faqs', { isResponseLost: true });
  await pressButton('Save');
  await screen.findByText(/We could not reach Trialside/);
  await screen.findByRole('button', { name: 'Save', disabled: false });
  await pressButton('Save');

  await screen.findByText('Question saved');
  expect(listQuestions()).toEqual(['First?', 'Second?', 'Third?', 'Fourth?']);
});

test('shows an edited question in the list', async () => {
  await openFaqAdmin();
  await pressButton('First?');

  await userEvent.paste(screen.getByLabelText('Question'), 'Edited?');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Edited?' }),
  ).toBeOnTheScreen();
});

test('deletes a question after confirmation', async () => {
  const { listQuestions } = await openFaqAdmin();
  await pressButton('First?');

  await pressButton('Delete question');
  await pressButton('Delete');

  await screen.findByText('Question deleted');
  expect(listQuestions()).toEqual(['Second?', 'Third?']);
});

test.each([
  ['Move down: First?', ['Second?', 'First?', 'Third?']],
  ['Move up: Travel', ['Third?', 'First?', 'Second?']],
])('reorders with the button "%s"', async (name, expected) => {
  const { listQuestions } = await openFaqAdmin();
  await chooseMenuAction('Reorder');

  await pressButton(name);

  await waitFor(() => expect(listQuestions()).toEqual(expected));
});

test('copies the questions of another study', async () => {
  await openFaqAdmin();
  await chooseMenuAction('Copy from another study');

  await pressButton('Sleep study');

  expect(await screen.findByText('Other?')).toBeOnTheScreen();
});

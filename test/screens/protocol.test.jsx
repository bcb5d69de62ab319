import { screen } from '@testing-library/react-native';

import {
  chooseMenuAction,
  pickValue,
  pressButton,
  pressControl,
  submitForm,
} from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';
import { createEnrolledParticipant } from '../support/app/scenarios';
import { PROTOCOL_TEMPLATES } from '../support/data/protocol';

const openStudy = async templates => {
  const { api, coordinator, study } = createEnrolledParticipant();
  templates.forEach(template => api.addVisitTemplate(template));
  await renderApp({ api, user: coordinator });
  await pressButton(new RegExp(study.name));
  return api;
};

const openProposal = async (baselineDate, templates = PROTOCOL_TEMPLATES) => {
  const api = await openStudy(templates);
  await pressControl('tab', 'Participants');
  await pressButton(/Maria Lopez/);
  await pressButton('Book protocol visits');
  await pickValue(/^Baseline date/, baselineDate);
  await screen.findByText('Tap a visit to adjust it');
  return api;
};

const openTemplateEditor = async () => {
  const api = await openStudy([]);
  await chooseMenuAction('Protocol schedule');
  await pressButton('Add protocol visit');
  return api;
};

test('saves a visit before baseline with a negative day offset', async () => {
  const api = await openTemplateEditor();

  await pressControl('radio', 'Before baseline');
  await submitForm(
    { Title: 'Screening', 'Days from baseline': ' 14 ', Location: 'Clinic' },
    'Save',
  );

  expect(await screen.findByText('Day −14')).toBeOnTheScreen();
  expect(api.store.visitTemplates).toMatchObject([{ dayOffset: -14 }]);
});

test('refuses a day count that is not a whole number', async () => {
  await openTemplateEditor();

  await submitForm({ 'Days from baseline': '1.5' }, 'Save');

  expect(
    await screen.findByText('Enter a whole number from 0 to 3650.'),
  ).toBeOnTheScreen();
});

test('books every protocol visit from one baseline date', async () => {
  const api = await openProposal('2027-03-24');

  await pressButton('Book 12 visits');

  await screen.findByText('12 visits booked');
  expect(api.store.visits).toHaveLength(12);
});

test('flags the visits that fall in the past', async () => {
  await openProposal('2027-03-12');

  expect(
    screen.getByRole('button', { name: /^Screening, .*In the past/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 visit is in the past')).toBeOnTheScreen();
});

test('leaves out a visit that is switched off', async () => {
  await openProposal('2027-03-24');

  await pressButton(/^Screening/);
  await pressControl('switch', 'Book this visit');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Book 11 visits' }),
  ).toBeOnTheScreen();
});

test('asks for a reason for a date outside the window', async () => {
  const api = await openProposal('2027-03-24');
  await pressButton(/^Week 2,/);
  await pickValue(/^Date, /, '2027-04-15');
  await pressButton('Save');
  await screen.findByText('Please fill this in.');

  await submitForm({ 'Reason for this date': 'On holiday' }, 'Save');
  await pressButton('Book 12 visits');

  await screen.findByText('12 visits booked');
  expect(api.store.auditEvents).toContainEqual(
    expect.objectContaining({ reason: 'On holiday' }),
  );
});

test('does not book a clock time that DST skips', async () => {
  await openProposal('2027-03-14', [{ startTime: '02:30' }]);

  expect(screen.getByRole('button', { name: 'Book 1 visit' })).toBeDisabled();
  expect(screen.getByText('Choose a time')).toBeOnTheScreen();
});

test('shows the visits as booked after a lost response', async () => {
  const api = await openProposal('2027-03-24');

  api.failNext('POST /enrolments/:id/schedule', { isResponseLost: true });
  await pressButton('Book 12 visits');

  expect(await screen.findAllByText('Already booked')).toHaveLength(12);
});

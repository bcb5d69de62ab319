import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  submitForm,
} from '../support/app/controls';
import { fillNewVisit, renderStudy } from '../support/app/coordinator';
import { createStudyWithTeam } from '../support/app/scenarios';

const SAVE_LABEL = 'Save and notify Maria';

const renderNewVisit = async ({
  start,
  studyFields,
  device,
  visitFields,
} = {}) => {
  const scenario = createStudyWithTeam(studyFields);
  if (visitFields) {
    scenario.api.addVisit(visitFields);
  }
  const app = await renderStudy(scenario, { device });
  await fillNewVisit(start);
  return app;
};

const saveVisit = async () => {
  await pressButton(SAVE_LABEL);
  await screen.findByText('Visit booked for Maria');
};

describe('booking', () => {
  test('lists the booked visit', async () => {
    await renderNewVisit();

    await saveVisit();

    expect(
      await screen.findByRole('button', {
        name: '09:00, Maria Lopez, P-001 · Blood tests, Scheduled',
      }),
    ).toBeOnTheScreen();
  });

  test('marks each missing field', async () => {
    await renderStudy(createStudyWithTeam());
    await pressButton('New visit');

    await pressButton('Save');

    expect(
      await screen.findByText('Choose who this visit is for.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Choose a date and a start time.'),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('Please fill this in.')).toHaveLength(2);
  });

  test('saves a duration that is not a preset', async () => {
    const { api } = await renderNewVisit();
    await pressButton('Duration, 1 hour');
    await submitForm({ Hours: '2', Minutes: '5' }, 'Done');

    await saveVisit();

    expect(api.store.visits[0].durationMin).toBe(125);
  });

  test('a retry after a lost response books one visit with the latest title', async () => {
    const { api } = await renderNewVisit();
    api.failNext('POST /visits', { isResponseLost: true });
    await pressButton(SAVE_LABEL);
    await screen.findByText(/^We could not reach/);
    await waitFor(() =>
      expect(screen.getByRole('button', { name: SAVE_LABEL })).toBeEnabled(),
    );
    await fillField('Title', 'Blood and urine tests');

    await saveVisit();

    expect(api.store.visits).toMatchObject([
      { title: 'Blood and urine tests' },
    ]);
  });

  test('asks before leaving with unsaved changes', async () => {
    await renderNewVisit();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Blood tests');
  });

  test('disables saving while offline', async () => {
    const { platform } = await renderNewVisit();

    platform.network.setConnected(false);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: SAVE_LABEL })).toBeDisabled(),
    );
  });
});

describe('start time', () => {
  test("02:30 in a London study is saved without a prompt while the phone's Berlin clock repeats it", async () => {
    const { api } = await renderNewVisit({
      studyFields: { timezone: 'Europe/London' },
      device: { timeZone: 'Europe/Berlin' },
      start: { date: '2027-10-31', time: '02:30' },
    });

    await saveVisit();

    expect(api.store.visits[0].startsAt).toBe('2027-10-31T02:30:00.000Z');
  });

  test('refuses a time that DST skips', async () => {
    const { api } = await renderNewVisit({
      start: { date: '2027-03-14', time: '02:30' },
    });

    await pressButton(SAVE_LABEL);

    await screen.findByText(/^Not saved yet/);
    expect(screen.getByText(/^This time does not exist/)).toBeOnTheScreen();
    expect(api.store.visits).toEqual([]);
  });

  test('does not guess a time that DST repeats', async () => {
    await renderNewVisit({ start: { date: '2027-11-07', time: '01:30' } });

    await pressButton(SAVE_LABEL);

    expect(
      await screen.findByText(/^Choose which of the two times/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['The first 01:30', '2027-11-07T05:30:00.000Z'],
    ['The second 01:30', '2027-11-07T06:30:00.000Z'],
  ])('saves "%s" as %s', async (choice, expected) => {
    const { api } = await renderNewVisit({
      start: { date: '2027-11-07', time: '01:30' },
    });
    await pressControl('radio', choice);

    await saveVisit();

    expect(api.store.visits[0].startsAt).toBe(expected);
  });

  test('warns of a time in the past', async () => {
    await renderNewVisit({ start: { date: '2027-03-08', time: '08:00' } });

    expect(screen.getByText('This time has already passed')).toBeOnTheScreen();
  });

  test("warns of the participant's visit that is still running at the start", async () => {
    await renderNewVisit({
      visitFields: { title: 'Heart scan', startsAt: '2027-03-09T13:30:00Z' },
    });

    expect(
      await screen.findByText('Heart scan · Tue 9 March, 08:30 · 1 hour'),
    ).toBeOnTheScreen();
  });
});

describe('Instruction Editor', () => {
  const renderInstructionEditor = async () => {
    const app = await renderNewVisit({ device: { timeZone: 'Asia/Tokyo' } });
    await pressButton('Add');
    await fillField('What should they do?', ' Fast ');
    return app;
  };

  test("previews a preset's clock time in the study's zone", async () => {
    await renderInstructionEditor();

    await pressControl('radio', '8 hours');

    expect(
      screen.getByText('Tue 9 March at 01:00, New York time'),
    ).toBeOnTheScreen();
  });

  test('saves an offset that is not a preset', async () => {
    const { api } = await renderInstructionEditor();
    await submitForm({ Days: '', Hours: '3', Minutes: '7' }, 'Done');

    await saveVisit();

    expect(api.store.visits[0].instructions).toMatchObject([
      { text: 'Fast', remindOffsetMin: 187 },
    ]);
  });

  test('warns of a reminder time that has passed', async () => {
    await renderInstructionEditor();

    await pressControl('radio', '2 days');

    expect(screen.getByText(/no reminder will go out/)).toBeOnTheScreen();
  });

  test.each([
    [{ Days: '14', Minutes: '1' }, /at most 14 days/],
    [{ Hours: '1.5' }, /^Use whole numbers/],
  ])('refuses the offset %j', async (textsByLabel, expectedMessage) => {
    await renderInstructionEditor();

    await submitForm(textsByLabel, 'Done');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('closes the question before the editor on a discard', async () => {
    await renderInstructionEditor();
    await pressButton('Close');

    fireEvent.press(screen.getByRole('button', { name: 'Discard changes' }));

    expect(screen.queryByText('Keep editing')).toBeNull();
    await waitForElementToBeRemoved(() =>
      screen.getByLabelText('What should they do?'),
    );
  });

  test('asks before discarding typed text', async () => {
    await renderInstructionEditor();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('What should they do?')).toHaveDisplayValue(
      ' Fast ',
    );
  });
});

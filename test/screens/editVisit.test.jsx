import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseMenuAction,
  fillField,
  pressButton,
  selectOption,
  submitForm,
} from '../support/app/controls';
import {
  enterDate,
  enterTime,
  listRequests,
  renderStudy,
} from '../support/app/coordinator';
import { createStudyWithTeam } from '../support/app/scenarios';

const SAVE_LABEL = 'Save and notify Maria';
const CONFLICT_NOTICE = 'This visit was changed while you had it open';
const WINDOW = { windowStart: '2027-03-08', windowEnd: '2027-03-12' };

let scenario;
let visit;

const renderVisit = async fields => {
  scenario = createStudyWithTeam();
  visit = scenario.api.addVisit({
    startsAt: '2027-03-09T14:00:00Z',
    instructions: [{ text: 'Fast', remindOffsetMin: 480 }],
    ...fields,
  });
  await renderStudy(scenario);
  await pressButton(/^\d\d:\d\d, Maria Lopez/);
  await screen.findByLabelText('Title');
};

const saveVisit = async (label = SAVE_LABEL) => {
  await pressButton(label);
  await screen.findByText('Visit saved');
};

const editAsColleague = changes =>
  scenario.api
    .actAs(scenario.colleague)
    .patch(`/visits/${visit.id}`, { version: visit.version, ...changes });

describe('editing', () => {
  test('sends only the changed field, with the version that was opened', async () => {
    await renderVisit();
    await enterTime('10:00');

    await saveVisit();

    expect(listRequests(scenario.api, 'PATCH').at(-1).body).toEqual({
      version: 1,
      startsAt: '2027-03-09T15:00:00.000Z',
    });
  });

  test('an edited instruction keeps its id', async () => {
    await renderVisit();
    const [{ id }] = visit.instructions;
    await pressButton('Fast');
    await submitForm({ 'What should they do?': 'Fast overnight' }, 'Done');

    await saveVisit();

    expect(visit.instructions).toEqual([
      { id, text: 'Fast overnight', remindOffsetMin: 480 },
    ]);
  });

  test('removes an instruction', async () => {
    await renderVisit();
    await pressButton('Fast');
    await pressButton('Remove instruction');

    await saveVisit();

    expect(visit.instructions).toEqual([]);
  });

  test("shows the participant's request to move with its note", async () => {
    await renderVisit({
      reply: { kind: 'reschedule_requested', note: 'Any afternoon' },
    });

    expect(
      screen.getByText('Maria asked to move this visit'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Any afternoon')).toBeOnTheScreen();
  });

  test('shows that the participant has opened the visit, without a refresh', async () => {
    await renderVisit();

    scenario.api
      .actAs(scenario.participant)
      .post(`/visits/${visit.id}/seen`, { version: 1 });

    expect(
      await screen.findByText('Maria has seen the latest details'),
    ).toBeOnTheScreen();
  });

  test('"Entered in error" removes the visit with a reason', async () => {
    await renderVisit();
    await chooseMenuAction('Entered in error');

    await submitForm({ Reason: 'Meant for P-002' }, 'Remove visit');

    expect(await screen.findByText('No visits coming up')).toBeOnTheScreen();
    expect(scenario.api.store.auditEvents).toMatchObject([
      { action: 'void', reason: 'Meant for P-002' },
    ]);
  });
});

describe('status', () => {
  test('records a started visit as missed', async () => {
    await renderVisit({ startsAt: '2027-03-08T13:30:00Z' });
    await selectOption('Status', 'missed');

    await saveVisit('Save');

    expect(visit.status).toBe('missed');
  });

  test('refuses an outcome before the visit starts', async () => {
    await renderVisit();
    await selectOption('Status', 'completed');

    await pressButton('Save');

    expect(await screen.findByText(/has not started yet/)).toBeOnTheScreen();
  });

  test('cancels after confirmation', async () => {
    await renderVisit();
    await chooseMenuAction('Cancel visit');
    await screen.findByText('Cancel this visit?');

    await pressButton('Cancel visit');

    await screen.findByText('Visit cancelled');
    expect(visit.status).toBe('cancelled');
  });

  test('keeps the visit when the confirmation is declined', async () => {
    await renderVisit();
    await selectOption('Status', 'cancelled');
    await pressButton(SAVE_LABEL);

    await pressButton('Keep visit');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: SAVE_LABEL })).not.toBeBusy(),
    );
    expect(visit.status).toBe('scheduled');
  });

  test('reinstates a cancelled visit', async () => {
    await renderVisit({ status: 'cancelled' });
    await selectOption('Status', 'scheduled');

    await saveVisit();

    expect(visit.status).toBe('scheduled');
  });
});

describe('protocol window', () => {
  test('a move to its last day needs no reason', async () => {
    await renderVisit(WINDOW);
    await enterDate('2027-03-12');

    await saveVisit();

    expect(visit.startsAt).toBe('2027-03-12T14:00:00.000Z');
  });

  test('a move outside it is not saved without a reason', async () => {
    await renderVisit(WINDOW);
    await enterDate('2027-03-13');

    await pressButton(SAVE_LABEL);

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  });

  test('a move outside it records the reason', async () => {
    await renderVisit(WINDOW);
    await enterDate('2027-03-13');
    await fillField('Reason for this date', 'Travelling');

    await saveVisit();

    expect(scenario.api.store.auditEvents).toMatchObject([
      { reason: 'Travelling' },
    ]);
  });

  test('moving back inside it no longer requires a reason', async () => {
    await renderVisit(WINDOW);
    await enterDate('2027-03-13');
    await pressButton(SAVE_LABEL);
    await screen.findByText(/^Not saved yet/);

    await enterDate('2027-03-11');

    await waitFor(() =>
      expect(screen.queryByText(/^Not saved yet/)).not.toBeOnTheScreen(),
    );
  });
});

describe("a colleague's change", () => {
  const renderConflict = async () => {
    await renderVisit();
    await fillField('Location', 'Room 9');
    editAsColleague({ startsAt: '2027-03-09T16:00:00Z' });
    await screen.findByText(CONFLICT_NOTICE);
  };

  test('leaves the form as it was', async () => {
    await renderConflict();

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Room 9');
    expect(
      screen.getByRole('button', { name: 'Start (New York time), 09:00' }),
    ).toBeOnTheScreen();
  });

  test('stops the save and is shown with its old and new value', async () => {
    await renderConflict();

    await pressButton(SAVE_LABEL);

    expect(
      await screen.findByText('Now: Tue 9 March, 11:00'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Before: Tue 9 March, 09:00')).toBeOnTheScreen();
    expect(visit.location).toBe('Harbor Clinic, Room 204');
  });

  test('is saved together with the kept edits', async () => {
    await renderConflict();
    await pressButton(SAVE_LABEL);
    await pressButton('Keep my edits');

    await saveVisit();

    expect(visit).toMatchObject({
      startsAt: '2027-03-09T16:00:00.000Z',
      location: 'Room 9',
    });
  });

  test('replaces the form when the edits are discarded', async () => {
    await renderConflict();
    await pressButton('See what changed');

    await pressButton('Discard my edits');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue(
      'Harbor Clinic, Room 204',
    );
    expect(
      screen.getByRole('button', { name: 'Start (New York time), 11:00' }),
    ).toBeOnTheScreen();
  });
});

test('a retry after a lost response succeeds and notifies once', async () => {
  await renderVisit();
  await fillField('Location', 'Room 9');
  scenario.api.failNext('PATCH /visits/:id', { isResponseLost: true });
  await pressButton(SAVE_LABEL);
  await screen.findByText(/^We could not reach/);
  await waitFor(() =>
    expect(screen.getByRole('button', { name: SAVE_LABEL })).toBeEnabled(),
  );

  await saveVisit();

  expect(scenario.api.store.notifications).toHaveLength(1);
});

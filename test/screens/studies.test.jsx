import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi';
import {
  chooseMenuAction,
  fillField,
  pressButton,
  pressControl,
  submitForm,
} from '../support/app/controls';
import { renderStudy } from '../support/app/coordinator';
import { renderApp } from '../support/app/renderApp';
import { createStudyWithTeam } from '../support/app/scenarios';

const renderNewStudy = async device => {
  const api = createFakeApi();
  await renderApp({ api, user: api.addUser({ role: 'coordinator' }), device });
  await pressButton('New study');
  return api;
};

describe('Coordinator Home', () => {
  test("lists only the coordinator's studies, with their counts", async () => {
    const { api, coordinator, colleague } = createStudyWithTeam();
    api.addVisit({ startsAt: '2027-03-08T20:00:00Z' });
    api.addStudy({ name: 'Other Study', coordinatorIds: [colleague.id] });

    await renderApp({ api, user: coordinator });

    expect(await screen.findByText('1 visit today')).toBeOnTheScreen();
    expect(screen.getByText('HHS-204 · New York time')).toBeOnTheScreen();
    expect(screen.queryByText('Other Study')).not.toBeOnTheScreen();
  });

  test('disables New study while offline', async () => {
    const { api, coordinator } = createStudyWithTeam();
    const { platform } = await renderApp({ api, user: coordinator });
    await screen.findByText('Harbor Heart Study');

    platform.network.setConnected(false);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'New study' })).toBeDisabled(),
    );
  });
});

describe('study form', () => {
  test("creates a study in the phone's zone with visit reminders off", async () => {
    const api = await renderNewStudy({ timeZone: 'Europe/Berlin' });

    await submitForm({ 'Study name': ' HEART-2 ' }, 'Create study');

    expect(await screen.findByText('No visits coming up')).toBeOnTheScreen();
    expect(api.store.studies).toMatchObject([
      {
        name: 'HEART-2',
        timezone: 'Europe/Berlin',
        contactPhone: null,
        visitRemindersEnabled: false,
      },
    ]);
  });

  test('finds a time zone by another of its cities', async () => {
    const api = await renderNewStudy();

    await pressButton('Time zone, New York, United States');
    await fillField('Search by city or country', 'munich');
    await pressControl('radio', 'Berlin, Germany');
    await submitForm({ 'Study name': 'HEART-2' }, 'Create study');

    await screen.findByText('Study created');
    expect(api.store.studies[0].timezone).toBe('Europe/Berlin');
  });

  test("asks for a time zone when the phone's has no city", async () => {
    await renderNewStudy({ timeZone: 'UTC' });

    await submitForm({ 'Study name': 'HEART-2' }, 'Create study');

    expect(await screen.findByText(/^Choose the time zone/)).toBeOnTheScreen();
  });

  test('shows a refused phone number beside its field', async () => {
    await renderNewStudy();

    await submitForm(
      { 'Study name': 'HEART-2', 'Team phone': 'ask at the desk' },
      'Create study',
    );

    expect(
      await screen.findByText('This does not look like a phone number.'),
    ).toBeOnTheScreen();
  });

  test('a retry after a lost response creates one study with the latest name', async () => {
    const api = await renderNewStudy();
    api.failNext('POST /studies', { isResponseLost: true });
    await submitForm({ 'Study name': 'HEART' }, 'Create study');
    await screen.findByText(/^We could not reach/);
    await waitFor(() =>
      expect(
        screen.getByRole('button', { name: 'Create study' }),
      ).toBeEnabled(),
    );

    await submitForm({ 'Study name': 'HEART-2' }, 'Create study');

    await screen.findByText('Study created');
    expect(api.store.studies).toMatchObject([{ name: 'HEART-2' }]);
  });

  test("an edit keeps a colleague's change to another field", async () => {
    const scenario = createStudyWithTeam();
    await renderStudy(scenario);
    await chooseMenuAction('Edit study');
    await pressControl('switch', 'Visit reminders');
    scenario.api
      .actAs(scenario.colleague)
      .patch(`/studies/${scenario.study.id}`, { sponsorRef: 'HHS-205' });

    await pressButton('Save');

    await screen.findByText('Study saved');
    expect(scenario.study).toMatchObject({
      sponsorRef: 'HHS-205',
      visitRemindersEnabled: true,
    });
  });
});

describe("the study's visits", () => {
  test("groups visits by the study's day, whatever the phone's zone", async () => {
    const scenario = createStudyWithTeam();
    scenario.api.addVisit({ startsAt: '2027-03-09T02:00:00Z' });

    await renderStudy(scenario, { device: { timeZone: 'Asia/Tokyo' } });

    expect(
      await screen.findByRole('heading', { name: 'Today' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('21:00')).toBeOnTheScreen();
  });

  test('lists the visits before today under Earlier', async () => {
    const scenario = createStudyWithTeam();
    scenario.api.addVisit({
      title: 'Screening',
      startsAt: '2027-03-08T04:00:00Z',
      status: 'completed',
    });
    await renderStudy(scenario);
    await screen.findByText('No visits coming up');

    await pressControl('tab', 'Earlier');

    expect(await screen.findByText('P-001 · Screening')).toBeOnTheScreen();
  });

  test("shows a participant's reply without a refresh", async () => {
    const scenario = createStudyWithTeam();
    const visit = scenario.api.addVisit();
    await renderStudy(scenario);

    scenario.api
      .actAs(scenario.participant)
      .post(`/visits/${visit.id}/confirm`, { version: 1 });

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  test('replaces the study with a message once the coordinator loses access', async () => {
    const scenario = createStudyWithTeam();
    await renderStudy(scenario);

    scenario.api
      .actAs(scenario.colleague)
      .delete(
        `/studies/${scenario.study.id}/members/${scenario.coordinator.id}`,
      );

    await waitFor(() =>
      expect(
        screen.queryByRole('button', { name: 'New visit' }),
      ).not.toBeOnTheScreen(),
    );
    expect(screen.getByText(/^This is no longer available/)).toBeOnTheScreen();
  });
});

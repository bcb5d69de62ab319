const { callPlatform, expect, getInstant, test } = require('../support/e2e');
const {
  clickButton,
  getText,
  toggleSwitch,
} = require('../support/e2e/controls');
const { cancelVisit, openStudy } = require('../support/e2e/coordinatorPages');
const {
  getCalendarEvents,
  turnOnCalendarSync,
} = require('../support/e2e/deviceSync');

test('acceptance 5: a cancelled visit is removed from the chosen calendar', async ({
  factories,
  openPhone,
}) => {
  const { coordinator, participant } =
    await factories.createStudyWithParticipant();
  await factories.createVisit(participant, { title: 'Blood tests' });
  const remainingVisit = await factories.createVisit(participant, {
    startsAt: getInstant(9, '09:00'),
  });
  const page = await openPhone({ user: participant });
  await clickButton(page, 'Sync');
  await turnOnCalendarSync(page, 'Family (mira@example.org)');
  await expect.poll(() => getCalendarEvents(page)).toHaveLength(2);
  const editor = await openPhone({ user: coordinator });
  await openStudy(editor);

  await cancelVisit(editor, 'Blood tests');

  await expect(getText(page, '1 visit in your calendar')).toBeVisible();
  expect(await getCalendarEvents(page)).toMatchObject([
    { calendarId: '2', startsAt: Date.parse(remainingVisit.startsAt) },
  ]);
});

test('acceptance 6: a denied calendar permission shows the explanation and the settings button', async ({
  factories,
  openPhone,
}) => {
  const { participant } = await factories.createStudyWithParticipant();
  const page = await openPhone({ user: participant });
  await callPlatform(page, 'calendar.setState', { isGrantedOnRequest: false });
  await clickButton(page, 'Sync');

  await toggleSwitch(page, 'Sync my visits');

  await expect(getText(page, 'Calendar access is off')).toBeVisible();
  await clickButton(page, 'Open phone settings');
  expect(await callPlatform(page, 'links.getOpenedLinks')).toEqual([
    { type: 'settings' },
  ]);
});

test('a visit added by hand leaves the calendar when it was entered in error', async ({
  factories,
  openPhone,
}) => {
  const { coordinator, participant } =
    await factories.createStudyWithParticipant();
  const visit = await factories.createVisit(participant);
  const page = await openPhone({ user: participant });
  await getText(page, visit.title).click();
  await clickButton(page, 'Add to calendar');
  await clickButton(page, 'Add visit');
  await expect.poll(() => getCalendarEvents(page)).toHaveLength(1);

  await coordinator.api.post(`/visits/${visit.id}/void`, {
    reason: 'Wrong person',
  });

  await expect.poll(() => getCalendarEvents(page)).toEqual([]);
});

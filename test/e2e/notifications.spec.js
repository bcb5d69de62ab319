const {
  test,
  expect,
  getInstant,
  relaunchApp,
  setOffline,
  blockApi,
} = require('../support/e2e');
const { openTab } = require('../support/e2e/controls');

test('acceptance 10: tapping one of two unread notifications opens its visit and leaves one unread', async ({
  factories,
  openPhone,
}) => {
  const { participant } = await factories.createStudyWithParticipant();
  await factories.createVisit(participant, { title: 'Blood tests' });
  await factories.createVisit(participant, {
    title: 'Heart scan',
    startsAt: getInstant(9, '10:00'),
  });
  const page = await openPhone({ user: participant });
  await openTab(page, 'Notifications, 2 unread');
  await openTab(page, 'Unread (2)');

  await page.getByRole('button', { name: /New visit, Heart scan/ }).click();

  await expect(page.getByRole('heading', { name: 'Heart scan' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Unread (1)' })).toBeVisible();
  await expect(page.getByRole('button', { name: /New visit/ })).toHaveText([
    /Blood tests/,
  ]);
});

test('Plan, Visit Detail and Notifications open after a launch with no network', async ({
  factories,
  openPhone,
}) => {
  const { participant } = await factories.createStudyWithParticipant();
  await factories.createVisit(participant, {
    title: 'Heart scan',
    startsAt: getInstant(9, '10:00'),
  });
  const page = await openPhone({ user: participant });
  await openTab(page, 'Notifications, 1 unread');
  await expect(page.getByRole('button', { name: /New visit/ })).toBeVisible();

  await setOffline(page, true);
  await relaunchApp(page);

  await expect(page.getByText(/Offline.*last updated/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Heart scan/ })).toBeVisible();
  await openTab(page, /Notifications/);
  await page.getByRole('button', { name: /New visit/ }).click();
  await expect(
    page.getByRole('button', { name: "I'll be there" }),
  ).toBeDisabled();
});

test('Plan recovers automatically when the server is reachable again', async ({
  factories,
  openPhone,
}) => {
  const { participant } = await factories.createStudyWithParticipant();
  const page = await openPhone({ user: participant });
  await expect(page.getByText('No visits scheduled yet')).toBeVisible();
  const restoreApi = await blockApi(page);
  await relaunchApp(page);
  await expect(page.getByText(/Offline/)).toBeVisible();
  await factories.createVisit(participant, { title: 'Heart scan' });

  await restoreApi();

  await expect(page.getByRole('button', { name: /Heart scan/ })).toBeVisible();
  await expect(page.getByText(/Offline/)).toBeHidden();
});

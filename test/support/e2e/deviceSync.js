/** Drives reminders and calendar sync, and reads what they wrote to the phone. */
const { expect } = require('@playwright/test');

const { clickButton, getText, toggleSwitch } = require('./controls');
const { callPlatform } = require('./phone');

const getNotificationState = page =>
  callPlatform(page, 'notifications.getState');

const getTriggerTimes = async page =>
  (await getNotificationState(page)).triggers.map(({ timestamp }) => timestamp);

const getCalendarEvents = async page =>
  (await callPlatform(page, 'calendar.getState')).events;

/** Accepts the opt-in card on Plan. */
const turnOnPush = async page => {
  await clickButton(page, 'Turn on');
  await expect(getText(page, 'Get reminders on this phone?')).toBeHidden();
};

/** Starts on the Calendar Sync screen. */
const turnOnCalendarSync = async (page, label = 'Home (iCloud)') => {
  await toggleSwitch(page, 'Sync my visits');
  await page.getByRole('combobox').selectOption({ label });
  await expect(getText(page, 'Last synced')).toBeVisible();
};

/** Runs `change` while the app is in the background, then one background fetch. */
const syncInBackground = async (page, change) => {
  // The first sync on a phone raises nothing, so it has to precede `change`.
  await callPlatform(page, 'backgroundFetch.runTask');
  await callPlatform(page, 'appState.setAppState', 'background');
  await change();
  await callPlatform(page, 'backgroundFetch.runTask');
};

module.exports = {
  getCalendarEvents,
  getNotificationState,
  getTriggerTimes,
  syncInBackground,
  turnOnCalendarSync,
  turnOnPush,
};

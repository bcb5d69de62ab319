const PHONE_VIEWPORT = { width: 390, height: 844 };

const launchApp = async (page, { session, beforeLaunch }) => {
  await page.goto(`${process.env.TEST_PREVIEW_URL}/?paused`);
  await page.waitForFunction(() => globalThis.trialsidePreview);
  await page.evaluate(() => {
    const { deviceTimeZone, trialsidePlatform } = globalThis;
    if (deviceTimeZone) {
      trialsidePlatform.device.setTimeZone(deviceTimeZone);
    }
  });
  await beforeLaunch?.(page);
  await page.evaluate(
    initialSession => globalThis.trialsidePreview.launchApp(initialSession),
    session,
  );
};

/** Restarts the app, keeping the phone's storage and its connectivity. */
const relaunchApp = async (page, { beforeLaunch } = {}) => {
  await page.evaluate(() => globalThis.trialsidePreview.storage.flush());
  await launchApp(page, { beforeLaunch });
};

/** Calls a stand-in's method, such as 'device.setTimeZone', and returns its result. */
const callPlatform = (page, methodPath, ...args) =>
  page.evaluate(
    ([[adapterName, methodName], methodArgs]) =>
      globalThis.trialsidePlatform[adapterName][methodName](...methodArgs),
    [methodPath.split('.'), args],
  );

/** Sends the app to the background and back to the foreground. */
const reopenApp = async page => {
  await callPlatform(page, 'appState.setAppState', 'background');
  await callPlatform(page, 'appState.setAppState', 'active');
};

module.exports = {
  PHONE_VIEWPORT,
  callPlatform,
  launchApp,
  relaunchApp,
  reopenApp,
};

const { test: baseTest, expect } = require('@playwright/test');

const { createClientAddress } = require('../server/apiClient');
const { createFactories, getInstant } = require('../server/factories');
const { captureState } = require('../states/captureState');
const network = require('./network');
const { PHONE_VIEWPORT, launchApp, ...phoneControls } = require('./phone');

const createPhoneContext = (browser, { timeZone, locale, contextOptions }) =>
  browser.newContext({
    viewport: PHONE_VIEWPORT,
    reducedMotion: 'reduce',
    timezoneId: timeZone,
    locale,
    extraHTTPHeaders: { 'X-Forwarded-For': createClientAddress() },
    ...contextOptions,
  });

const test = baseTest.extend({
  factories: ({}, provide) =>
    provide(createFactories(process.env.TEST_API_URL)),

  /** Opens the app in a new browser context and returns its page. Uncaught errors fail the test. */
  openPhone: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(
      async ({
        user,
        timeZone = 'America/New_York',
        locale = 'en-GB',
        now,
        beforeLaunch,
        ...contextOptions
      } = {}) => {
        const context = await createPhoneContext(browser, {
          // The fake Date cannot be subclassed, so TZDate is only right in a UTC browser.
          timeZone: now ? 'UTC' : timeZone,
          locale,
          contextOptions,
        });
        contexts.push(context);
        context.on('weberror', event => pageErrors.push(event.error().stack));
        if (now) {
          await context.clock.install({ time: now });
          await context.addInitScript(zone => {
            globalThis.deviceTimeZone = zone;
          }, timeZone);
        }
        const page = await context.newPage();
        const session = await user?.createSession();
        await launchApp(page, { session, beforeLaunch });
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

module.exports = {
  test,
  expect,
  captureState,
  getInstant,
  ...network,
  ...phoneControls,
};

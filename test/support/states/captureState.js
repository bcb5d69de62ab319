const { expect, test } = require('@playwright/test');

const {
  listContrastViolations,
  listWcagViolations,
} = require('./accessibility');
const { setColorScheme, waitForStableDom } = require('./appearance');
const { writeScreenshots } = require('./screenshots');

const CAPTURE_TIMEOUT_MS = 60000;

/**
 * Checks the page with axe in light and dark and, when SCREENSHOTS is set, writes its
 * screenshots. `stateName` is a path such as 'plan/empty'. Wait for the state before calling.
 */
const captureState = async (page, stateName) => {
  test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
  await waitForStableDom(page);
  const lightViolations = await listWcagViolations(page);
  await setColorScheme(page, 'dark');
  const darkViolations = await listContrastViolations(page);
  await setColorScheme(page, 'light');

  // Soft assertions let the test go on to capture its remaining states.
  expect.soft(lightViolations, `axe violations in ${stateName}`).toEqual([]);
  expect
    .soft(darkViolations, `axe violations in ${stateName}, dark`)
    .toEqual([]);

  if (process.env.SCREENSHOTS) {
    await writeScreenshots(page, stateName);
  }
};

module.exports = { captureState };

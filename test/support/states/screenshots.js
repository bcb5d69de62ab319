const path = require('node:path');

const { PROJECT_DIRECTORY } = require('../../../dev/settings');
const {
  LARGE_TEXT_DISPLAY,
  REGULAR_DISPLAY,
  setColorScheme,
  setDisplay,
  waitForStableDom,
} = require('./appearance');
const { writeContactSheet } = require('./contactSheet');

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const MAX_FULL_HEIGHT = 3000;

/** Returns the largest height, in pixels, that a visible scroll view hides. */
const measureHiddenHeight = page =>
  page.evaluate(() => {
    const scope =
      [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
    const hiddenHeights = [...scope.querySelectorAll('div')]
      .filter(element =>
        /auto|scroll/.test(getComputedStyle(element).overflowY),
      )
      .filter(element => !element.closest('[aria-hidden=true]'))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });

/** Captures the display in light, in dark and, if it scrolls, stretched to its content. */
const captureDisplay = async (page, stateName, display) => {
  const takeScreenshot = async variant => {
    const fileName = `${display.name}-${variant}.png`;
    const image = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'variants', stateName, fileName),
      animations: 'disabled',
    });
    return { image, ...page.viewportSize() };
  };

  await setDisplay(page, display);
  await setColorScheme(page, 'dark');
  const dark = await takeScreenshot('dark');
  await setColorScheme(page, 'light');
  const light = await takeScreenshot('light');

  const hiddenHeight = await measureHiddenHeight(page);
  if (hiddenHeight <= 1) {
    return { light, dark };
  }
  const { width, height } = display.viewport;
  await page.setViewportSize({
    width,
    height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT),
  });
  await waitForStableDom(page);
  return { light, dark, full: await takeScreenshot('full') };
};

/** Writes screenshots/<stateName>.png and its parts under screenshots/variants/. */
const writeScreenshots = async (page, stateName) => {
  const captures = [
    await captureDisplay(page, stateName, REGULAR_DISPLAY),
    await captureDisplay(page, stateName, LARGE_TEXT_DISPLAY),
  ];
  await setDisplay(page, REGULAR_DISPLAY);
  await writeContactSheet({
    browser: page.context().browser(),
    captures,
    outputPath: path.join(OUTPUT_DIRECTORY, `${stateName}.png`),
  });
};

module.exports = { writeScreenshots };

const { PHONE_VIEWPORT } = require('../e2e/phone');

const REGULAR_DISPLAY = {
  name: 'regular',
  viewport: PHONE_VIEWPORT,
  fontScale: 1,
};
const LARGE_TEXT_DISPLAY = {
  name: 'large-text',
  viewport: { width: 320, height: 568 },
  fontScale: 2,
};

/** Resolves after 6 frames without a DOM change, or 90 frames if an animation never ends. */
const waitForStableDom = page =>
  page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => {
      stableFrameCount = 0;
    });
    observer.observe(document.documentElement, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    for (let frame = 0; frame < 90 && stableFrameCount < 6; frame += 1) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  });

const setColorScheme = async (page, colorScheme) => {
  await page.emulateMedia({ colorScheme });
  await waitForStableDom(page);
};

const setDisplay = async (page, { viewport, fontScale }) => {
  // Components read the font scale when the window's size changes, so it is set first.
  await page.evaluate(
    scale => globalThis.trialsidePreview.setFontScale(scale),
    fontScale,
  );
  await page.setViewportSize(viewport);
  await waitForStableDom(page);
};

module.exports = {
  LARGE_TEXT_DISPLAY,
  REGULAR_DISPLAY,
  setColorScheme,
  setDisplay,
  waitForStableDom,
};

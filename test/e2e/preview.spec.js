const {
  test,
  expect,
  callPlatform,
  relaunchApp,
  setOffline,
} = require('../support/e2e');
const { listWcagViolations } = require('../support/states/accessibility');

test('the preview keeps 20 MB of storage across a relaunch', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await page.evaluate(() =>
    globalThis.trialsidePreview.storage.setItem('large', 'x'.repeat(20e6)),
  );

  await relaunchApp(page);

  const storedLength = await page.evaluate(
    () => globalThis.trialsidePreview.storage.getItem('large').length,
  );
  expect(storedLength).toBe(20e6);
});

test('the preview relaunches offline when the browser is offline', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await setOffline(page, true);

  await relaunchApp(page);

  expect(await callPlatform(page, 'network.isConnected')).toBe(false);
});

test('a font scale of 2 doubles the size of text', async ({ openPhone }) => {
  const page = await openPhone();
  const label = page.getByText('Sign in', { exact: true });
  const fontSize = await label.evaluate(element =>
    parseFloat(getComputedStyle(element).fontSize),
  );

  await page.evaluate(() => globalThis.trialsidePreview.setFontScale(2));

  await expect(label).toHaveCSS('font-size', `${fontSize * 2}px`);
});

test('the accessibility check reports a button without a name', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await page.evaluate(() =>
    document.body.prepend(document.createElement('button')),
  );

  expect(await listWcagViolations(page)).toContainEqual(
    expect.stringMatching(/^button-name/),
  );
});

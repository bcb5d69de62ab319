const { defineConfig } = require('@playwright/test');

const { getChromiumPath } = require('./test/support/e2e/chromiumPath');

module.exports = defineConfig({
  globalSetup: './test/support/e2e/globalSetup.js',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'states', testDir: 'test/states' },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 30000 },
  use: {
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: getChromiumPath(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
});

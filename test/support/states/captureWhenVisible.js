const { expect } = require('@playwright/test');

const { getText } = require('../e2e/controls');
const { captureState } = require('./captureState');

const captureWhenVisible = async (page, text, stateName) => {
  await expect(getText(page, text).first()).toBeVisible();
  await captureState(page, stateName);
};

module.exports = { captureWhenVisible };

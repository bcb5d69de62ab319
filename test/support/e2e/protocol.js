const { getInstant } = require('../server/factories');
const { clickButton, pickValue } = require('./controls');

const WEDNESDAY = 3;

/** Returns the date dayOffset days after a Wednesday three weeks or more ahead. */
const getProtocolDate = (dayOffset = 0) => {
  const weekday = new Date(getInstant(0, '12:00')).getUTCDay();
  const baselineOffset = 21 + ((WEDNESDAY - weekday + 7) % 7);
  return getInstant(baselineOffset + dayOffset, '12:00').slice(0, 10);
};

/** Starts on a participant's page and ends on the proposed visits. */
const proposeSchedule = async (page, baselineDate) => {
  await clickButton(page, 'Book protocol visits');
  await pickValue(page, /^Baseline date/, baselineDate);
};

module.exports = { getProtocolDate, proposeSchedule };

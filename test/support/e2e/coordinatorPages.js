/** Drives the coordinator's screens. Dates and times are the study's wall clock. */
const { expect } = require('@playwright/test');

const { getButton, getField } = require('./account');

const openStudy = async (page, name = 'Harbor Heart Study') => {
  await page.getByRole('button', { name }).click();
  await expect(getButton(page, 'New visit')).toBeVisible();
};

const openVisit = async (page, title) => {
  // An action item can name the visit too, but only the visit's row starts with its time.
  await getButton(page, /^\d+:\d\d/)
    .and(page.getByRole('button', { name: `· ${title},` }))
    .click();
  await expect(getField(page, 'Title')).toBeVisible();
};

const chooseMenuAction = async (page, name) => {
  await getButton(page, 'More options').click();
  await getButton(page.getByRole('dialog'), name).click();
};

const pickValue = async (page, buttonName, inputLabel, value) => {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByLabel(inputLabel).fill(value);
  await getButton(page, 'Done').click();
};

const enterStart = async (page, { date, time }) => {
  if (date) {
    await pickValue(page, /^Date, /, 'YYYY-MM-DD', date);
  }
  if (time) {
    await pickValue(page, /^Start \(/, 'HH:mm', time);
  }
};

const chooseParticipant = async (page, name) => {
  await page.getByRole('button', { name: /^Participant, / }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
};

const addInstruction = async (page, { text, remindOffsetMin }) => {
  await getButton(page, 'Add').click();
  await getField(page, 'What should they do?').fill(text);
  await getField(page, 'Days').fill('');
  await getField(page, 'Minutes').fill(String(remindOffsetMin));
  await getButton(page, 'Done').click();
};

const pressSave = page => page.getByRole('button', { name: /^Save/ }).click();

const waitForEditorToClose = page =>
  expect(getField(page, 'Title')).toBeHidden();

const saveVisit = async page => {
  await pressSave(page);
  await waitForEditorToClose(page);
};

const fillNewVisit = async (
  page,
  {
    participantName,
    title = 'Week 4 check-up',
    date,
    time,
    location = 'Harbor Clinic, Room 204',
    instructions = [],
  },
) => {
  await chooseParticipant(page, participantName);
  await getField(page, 'Title').fill(title);
  await enterStart(page, { date, time });
  await getField(page, 'Location').fill(location);
  for (const instruction of instructions) {
    await addInstruction(page, instruction);
  }
};

const bookVisit = async (page, fields) => {
  await getButton(page, 'New visit').click();
  await fillNewVisit(page, fields);
  await saveVisit(page);
};

const moveVisit = async (page, title, { date, time, reason }) => {
  await openVisit(page, title);
  await enterStart(page, { date, time });
  if (reason) {
    await getField(page, 'Reason for this date').fill(reason);
  }
  await saveVisit(page);
};

const cancelVisit = async (page, title) => {
  await openVisit(page, title);
  await chooseMenuAction(page, 'Cancel visit');
  const dialog = page.getByRole('dialog', { name: 'Cancel this visit?' });
  await getButton(dialog, 'Cancel visit').click();
  await waitForEditorToClose(page);
};

/** Returns the enrolment code, and stays on the new participant's page. */
const addParticipant = async (
  page,
  { participantNumber, phone = '', sendSms },
) => {
  await page.getByRole('tab', { name: 'Participants' }).click();
  await getButton(page, 'Add participant').click();
  await getField(page, 'Study number').fill(participantNumber);
  await getField(page, 'Mobile number (optional)').fill(phone);
  if (sendSms) {
    await page.getByRole('switch', { name: 'Text the code' }).click();
  }
  await getButton(page, 'Create code').click();
  const codeText = await page
    .getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/)
    .innerText();
  return codeText.replace(' ', '');
};

module.exports = {
  addInstruction,
  addParticipant,
  bookVisit,
  cancelVisit,
  chooseMenuAction,
  enterStart,
  fillNewVisit,
  moveVisit,
  openStudy,
  openVisit,
  pickValue,
  pressSave,
  saveVisit,
};

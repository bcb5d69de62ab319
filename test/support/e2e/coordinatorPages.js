/** Drives the coordinator's screens. Dates and times are the study's wall clock. */
const { expect } = require('@playwright/test');

const {
  chooseMenuAction,
  clickButton,
  getButton,
  getField,
  openTab,
  pickValue,
} = require('./controls');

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

const enterStart = async (page, { date, time }) => {
  if (date) {
    await pickValue(page, /^Date, /, date);
  }
  if (time) {
    await pickValue(page, /^Start \(/, time);
  }
};

const chooseParticipant = async (page, name) => {
  await page.getByRole('button', { name: /^Participant, / }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
};

const addInstruction = async (page, { text, remindOffsetMin }) => {
  await clickButton(page, 'Add');
  await getField(page, 'What should they do?').fill(text);
  await getField(page, 'Days').fill('');
  await getField(page, 'Minutes').fill(String(remindOffsetMin));
  await clickButton(page, 'Done');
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
  await clickButton(page, 'New visit');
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
  await clickButton(dialog, 'Cancel visit');
  await waitForEditorToClose(page);
};

/** Returns the enrolment code, and stays on the new participant's page. */
const addParticipant = async (
  page,
  { participantNumber, phone = '', sendSms },
) => {
  await openTab(page, 'Participants');
  await clickButton(page, 'Add participant');
  await getField(page, 'Study number').fill(participantNumber);
  await getField(page, 'Mobile number (optional)').fill(phone);
  if (sendSms) {
    await page.getByRole('switch', { name: 'Text the code' }).click();
  }
  await clickButton(page, 'Create code');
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
  enterStart,
  fillNewVisit,
  moveVisit,
  openStudy,
  openVisit,
  pressSave,
  saveVisit,
};

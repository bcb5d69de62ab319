// Earlier screens of a stack stay in the DOM, hidden.
const getField = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

const getText = (page, text) => page.getByText(text).filter({ visible: true });

/** Fills each field of `valueByLabel`, then presses `submitLabel`. */
const submitForm = async (page, valueByLabel, submitLabel) => {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await getField(page, label).fill(value);
  }
  await getButton(page, submitLabel).click();
};

const clickButton = (page, name) => getButton(page, name).click();

const goBack = page => clickButton(page, 'Back');

const openTab = (page, name) => page.getByRole('tab', { name }).click();

const chooseMenuAction = async (page, name) => {
  await getButton(page, 'More options').click();
  await getButton(page.getByRole('dialog'), name).click();
};

const toggleSwitch = (page, name) => page.getByRole('switch', { name }).click();

/** Opens the date or time field whose name matches, and confirms `value`. */
const pickValue = async (page, name, value) => {
  await clickButton(page, name);
  await page
    .getByLabel(value.includes(':') ? 'HH:mm' : 'YYYY-MM-DD')
    .fill(value);
  await clickButton(page, 'Done');
};

module.exports = {
  chooseMenuAction,
  clickButton,
  getButton,
  getField,
  getText,
  goBack,
  openTab,
  pickValue,
  submitForm,
  toggleSwitch,
};

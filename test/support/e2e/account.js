const { expect } = require('@playwright/test');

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

/** Signs in from Welcome. */
const signIn = async (page, { email, password }) => {
  await getButton(page, 'Sign in').click();
  await submitForm(page, { Email: email, Password: password }, 'Sign in');
};

const openSetting = async (page, name) => {
  await getButton(page, 'Settings').click();
  await getButton(page, name).click();
};

const expireEnrolmentCode = (factories, { id }) =>
  factories.executeSql(
    "update enrolments set code_expires_at = now() - interval '1 day' where id = :id",
    { id },
  );

/** Waits for a mail to `email` and returns the code in the latest one. */
const readMailedCode = async (factories, email) => {
  const findMail = async () =>
    (await factories.listSentMessages()).findLast(
      message => message.recipient === email,
    );
  await expect.poll(findMail).toBeTruthy();
  return (await findMail()).body.match(/\b[2-9A-Z]{4}-?[2-9A-Z]{4}\b/)[0];
};

module.exports = {
  expireEnrolmentCode,
  getButton,
  getField,
  getText,
  openSetting,
  readMailedCode,
  signIn,
  submitForm,
};

const { expect } = require('@playwright/test');

const { clickButton, submitForm } = require('./controls');

/** Signs in from Welcome. */
const signIn = async (page, { email, password }) => {
  await clickButton(page, 'Sign in');
  await submitForm(page, { Email: email, Password: password }, 'Sign in');
};

const openSetting = async (page, name) => {
  await clickButton(page, 'Settings');
  await clickButton(page, name);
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
  openSetting,
  readMailedCode,
  signIn,
};

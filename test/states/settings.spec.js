const { test, expect, captureState, setOffline } = require('../support/e2e');
const { openSetting } = require('../support/e2e/account');
const {
  clickButton,
  getText,
  goBack,
  submitForm,
} = require('../support/e2e/controls');

const captureDialog = async (page, buttonName, stateName) => {
  await clickButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, stateName);
  await clickButton(page, 'Close');
};

const capturePage = async (page, buttonName, heading, stateName) => {
  await clickButton(page, buttonName);
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureState(page, stateName);
};

test.describe('participant', () => {
  let page;

  test.beforeEach(async ({ factories, openPhone }) => {
    const { participant } = await factories.createStudyWithParticipant();
    page = await openPhone({ user: participant });
  });

  test('Settings and its dialogs', async () => {
    await capturePage(page, 'Settings', 'Settings', 'settings/participant');
    await captureDialog(page, /^Language/, 'settings/language');
    await captureDialog(page, 'Sign out', 'settings/sign-out');
    await captureDialog(page, /Change name/, 'settings/name');

    await setOffline(page, true);
    await expect(
      getText(page, 'some settings need a connection'),
    ).toBeVisible();
    await captureState(page, 'settings/offline');
  });

  test('Your data and Licences', async () => {
    await clickButton(page, 'Settings');
    await capturePage(page, /^Your data/, 'On this phone', 'settings/privacy');
    await goBack(page);
    await capturePage(page, 'Licences', 'Licences', 'settings/licences');
    await captureDialog(page, /^Manrope/, 'settings/licence-text');
  });

  test('Change password', async () => {
    await openSetting(page, 'Change password');
    await submitForm(
      page,
      {
        'Current password': 'not the password',
        'New password': 'a new long password',
      },
      'Save password',
    );
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState(page, 'settings/change-password-refused');
    await captureDialog(page, 'Back', 'settings/unsaved-changes');
  });

  test('Delete account', async () => {
    await clickButton(page, 'Settings');
    await capturePage(
      page,
      'Delete account',
      'What stays',
      'settings/delete-account',
    );
    await captureDialog(
      page,
      'Delete my account',
      'settings/delete-account-confirm',
    );
  });
});

test('coordinator with a long name', async ({ factories, openPhone }) => {
  const user = await factories.createCoordinator({
    displayName: 'María de los Ángeles Fernández-Wolfeschlegelstein',
  });
  const page = await openPhone({ user });
  await capturePage(page, 'Settings', 'Settings', 'settings/coordinator');

  await clickButton(page, 'Sign out of other devices');
  await clickButton(page, 'Sign them out');
  await expect(page.getByRole('status')).toBeVisible();
  await captureState(page, 'settings/toast');

  await capturePage(
    page,
    'Accept an invitation',
    'Join a study team',
    'settings/redeem-invitation',
  );
});

test('the tab bar and Settings in Spanish', async ({
  factories,
  openPhone,
}) => {
  const { participant } = await factories.createStudyWithParticipant();
  const page = await openPhone({ user: participant, locale: 'es-ES' });
  await page.getByRole('tab').last().click();
  await expect(page.getByRole('tab').last()).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await captureState(page, 'settings/spanish-tab-bar');

  await capturePage(page, 'Ajustes', 'Ajustes', 'settings/spanish');
});

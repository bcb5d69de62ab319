const { createPdfFile } = require('../support/data/documents');
const {
  test,
  expect,
  callPlatform,
  getInstant,
  relaunchApp,
  setOffline,
} = require('../support/e2e');
const {
  chooseMenuAction,
  clickButton,
  getField,
  goBack,
  openTab,
} = require('../support/e2e/controls');
const {
  openStudy,
  openVisit,
  saveVisit,
} = require('../support/e2e/coordinatorPages');
const {
  chooseFile,
  createDocument,
  getDocumentRow,
  getPdfPage,
} = require('../support/e2e/documents');

const TITLE = 'Informed consent form';

const listSavedFiles = (page, user) =>
  callPlatform(page, 'files.list', `/library/private/documents-${user.id}`);

test('acceptance 7: a document opened once online displays again offline', async ({
  factories,
  openPhone,
}) => {
  const { coordinator, study, participant } =
    await factories.createStudyWithParticipant();
  await createDocument(coordinator, study);
  const page = await openPhone({ user: participant });
  await openTab(page, 'Documents');
  await getDocumentRow(page, TITLE).click();
  await expect(getPdfPage(page, 'First wording')).toBeVisible();

  await setOffline(page, true);
  await relaunchApp(page);
  await openTab(page, 'Documents');
  await expect(page.getByText('1 of 1 saved on this phone')).toBeVisible();
  await getDocumentRow(page, TITLE).click();

  await expect(getPdfPage(page, 'First wording')).toBeVisible();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
});

test('a document is uploaded, opened, replaced by a new version and removed', async ({
  factories,
  openPhone,
}) => {
  const { coordinator, participant } =
    await factories.createStudyWithParticipant();
  const phone = await openPhone({ user: participant });
  const admin = await openPhone({ user: coordinator });

  await test.step('upload', async () => {
    await openStudy(admin);
    await openTab(admin, 'Documents');
    await clickButton(admin, 'Upload document');
    const file = {
      ...createPdfFile('First wording'),
      name: 'Согласие "1".pdf',
    };
    await chooseFile(admin, file);
    await getField(admin, 'Title').fill(TITLE);
    await admin.getByLabel('Category').selectOption({ label: 'Consent' });
    await admin.getByRole('radio', { name: 'Whole study' }).click();
    await clickButton(admin, 'Upload and notify');
    await getDocumentRow(admin, TITLE).click();
    await expect(admin.getByText(file.name)).toBeVisible();
  });

  await test.step('the participant opens it from its notification', async () => {
    await openTab(phone, 'Notifications, 1 unread');
    await phone.getByRole('button', { name: TITLE }).click();
    await expect(getPdfPage(phone, 'First wording')).toBeVisible();
    await expect(getDocumentRow(admin, 'Opened by 1 of 1')).toBeVisible();
    await goBack(phone);
    await openTab(phone, 'Documents');
  });

  await test.step('a new version replaces the copy', async () => {
    await clickButton(admin, 'Upload new version');
    await chooseFile(admin, createPdfFile('Amended wording'));
    await clickButton(admin, 'Upload and notify');
    await expect(getDocumentRow(admin, 'Opened by 0 of 1')).toBeVisible();
    await phone.getByText('New version available').click();
    await expect(getPdfPage(phone, 'Amended wording')).toBeVisible();
    await expect.poll(() => listSavedFiles(phone, participant)).toHaveLength(1);
  });

  await test.step('the coordinator previews the earlier version', async () => {
    await getDocumentRow(admin, 'Version 1').click();
    await expect(getPdfPage(admin, 'First wording')).toBeVisible();
    await goBack(admin);
  });

  await test.step('removal takes it off the phone', async () => {
    await chooseMenuAction(admin, 'Remove document');
    await clickButton(admin, 'Remove');
    await expect(admin.getByText('No documents yet')).toBeVisible();
    await expect(
      phone.getByText('This document is no longer available'),
    ).toBeVisible();
    await expect.poll(() => listSavedFiles(phone, participant)).toEqual([]);
  });
});

test('linked directions open offline unprompted, and count as opened once online', async ({
  factories,
  openPhone,
}) => {
  const { coordinator, study, participant } =
    await factories.createStudyWithParticipant();
  const title = 'Finding the clinic';
  const { id } = await createDocument(coordinator, study, {
    title,
    category: 'directions',
    file: createPdfFile('Turn left at the park'),
  });
  const visit = await factories.createVisit(participant, {
    startsAt: getInstant(2, '09:00'),
  });
  const getOpenedCount = async () =>
    (await coordinator.api.get(`/documents/${id}`)).openedCount;
  const admin = await openPhone({ user: coordinator });
  await openStudy(admin);
  await openVisit(admin, visit.title);
  await admin.getByLabel('Directions document').selectOption({ label: title });
  await saveVisit(admin);

  const phone = await openPhone({ user: participant });
  await openTab(phone, 'Documents');
  await expect(phone.getByText('1 of 1 saved on this phone')).toBeVisible();
  await setOffline(phone, true);
  await relaunchApp(phone);
  await phone.getByRole('button', { name: visit.title }).first().click();
  await clickButton(phone, 'Open directions document');
  await expect(getPdfPage(phone, 'Turn left at the park')).toBeVisible();
  expect(await getOpenedCount()).toBe(0);

  await setOffline(phone, false);
  await expect.poll(getOpenedCount).toBe(1);
});

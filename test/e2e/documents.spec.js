const { createPdfFile } = require('../support/documents');
const {
  test,
  expect,
  callPlatform,
  getInstant,
  relaunchApp,
  setOffline,
} = require('../support/e2e');
const { getButton, getField } = require('../support/e2e/account');
const {
  chooseMenuAction,
  openStudy,
  openVisit,
  saveVisit,
} = require('../support/e2e/coordinatorPages');
const {
  chooseFile,
  createDocument,
  getDocumentRow,
  getPdfPage,
  goBack,
  openDocumentsTab,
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
  await openDocumentsTab(page);
  await getDocumentRow(page, TITLE).click();
  await expect(getPdfPage(page, 'First wording')).toBeVisible();

  await setOffline(page, true);
  await relaunchApp(page);
  await openDocumentsTab(page);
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
    await openDocumentsTab(admin);
    await getButton(admin, 'Upload document').click();
    const file = {
      ...createPdfFile('First wording'),
      name: 'Согласие "1".pdf',
    };
    await chooseFile(admin, file);
    await getField(admin, 'Title').fill(TITLE);
    await admin.getByLabel('Category').selectOption({ label: 'Consent' });
    await admin.getByRole('radio', { name: 'Whole study' }).click();
    await getButton(admin, 'Upload and notify').click();
    await getDocumentRow(admin, TITLE).click();
    await expect(admin.getByText(file.name)).toBeVisible();
  });

  await test.step('the participant opens it from its notification', async () => {
    await phone.getByRole('tab', { name: 'Notifications, 1 unread' }).click();
    await phone.getByRole('button', { name: TITLE }).click();
    await expect(getPdfPage(phone, 'First wording')).toBeVisible();
    await expect(getDocumentRow(admin, 'Opened by 1 of 1')).toBeVisible();
    await goBack(phone);
    await openDocumentsTab(phone);
  });

  await test.step('a new version replaces the copy', async () => {
    await getButton(admin, 'Upload new version').click();
    await chooseFile(admin, createPdfFile('Amended wording'));
    await getButton(admin, 'Upload and notify').click();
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
    await getButton(admin, 'Remove').click();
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
  await openDocumentsTab(phone);
  await expect(phone.getByText('1 of 1 saved on this phone')).toBeVisible();
  await setOffline(phone, true);
  await relaunchApp(phone);
  await phone.getByRole('button', { name: visit.title }).first().click();
  await getButton(phone, 'Open directions document').click();
  await expect(getPdfPage(phone, 'Turn left at the park')).toBeVisible();
  expect(await getOpenedCount()).toBe(0);

  await setOffline(phone, false);
  await expect.poll(getOpenedCount).toBe(1);
});

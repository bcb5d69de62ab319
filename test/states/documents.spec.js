const { createPdfFile } = require('../support/data/documents');
const {
  test,
  expect,
  callPlatform,
  captureState,
  failRoute,
  holdRoute,
  relaunchApp,
  setOffline,
} = require('../support/e2e');
const {
  chooseMenuAction,
  clickButton,
  goBack,
  openTab,
} = require('../support/e2e/controls');
const { openStudy } = require('../support/e2e/coordinatorPages');
const { readDemoFile } = require('../support/e2e/demoFiles');
const {
  chooseFile,
  createDocument,
  createVersion,
  getDocumentRow,
} = require('../support/e2e/documents');
const { captureWhenVisible } = require('../support/states/captureWhenVisible');

const CONSENT = 'Informed consent form';
const INFORMATION =
  'About the HEART-2 study and what taking part will mean for you';
const DIRECTIONS = 'Finding Riverside Clinic';
const PARKING = 'Imaging Centre parking';
const EXPENSES = 'Travel expenses form';

/** Returns the information sheet. */
const createDocuments = async ({ coordinator, study, participant }) => {
  const addDocument = (title, category, file, fields) =>
    createDocument(coordinator, study, { title, category, file, ...fields });
  const damagedFile = { name: 'a.pdf', bytes: Buffer.from('%PDF damaged') };
  await addDocument(CONSENT, 'consent', damagedFile);
  const directions = readDemoFile('clinic.pdf', 'build_clinic_directions');
  await addDocument(DIRECTIONS, 'directions', directions);
  const parking = readDemoFile('parking.png', 'build_parking_map');
  await addDocument(PARKING, 'directions', parking);
  const expenses = readDemoFile('travel.pdf', 'build_expenses_form');
  const participantId = participant.id;
  await addDocument(EXPENSES, 'other', expenses, { participantId });
  const information = readDemoFile('about.pdf', 'build_information_sheet');
  return addDocument(INFORMATION, 'information_sheet', information);
};

const holdDownloads = page =>
  page.evaluate(() => {
    globalThis.releaseDownloads =
      globalThis.trialsidePlatform.files.holdDownloads();
  });

/** Captures the loading, error and empty states of the Documents tab. */
const captureListWithoutRows = async ({ openPhone, user, area, openList }) => {
  let restoreList;
  const page = await openPhone({
    user,
    beforeLaunch: async phone => {
      restoreList = await failRoute(phone, 'GET /documents');
    },
  });
  await openList(page);
  await captureWhenVisible(page, 'This did not load', `${area}/error`);

  const releaseList = await holdRoute(page, 'GET /documents');
  await restoreList();
  await relaunchApp(page);
  await openList(page);
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await captureState(page, `${area}/loading`);

  releaseList();
  await captureWhenVisible(page, 'No documents yet', `${area}/empty`);
};

const openDocumentsAdmin = async page => {
  await openStudy(page);
  await openTab(page, 'Documents');
};

test('Documents', async ({ factories, openPhone }) => {
  const scenario = await factories.createStudyWithParticipant();
  const information = await createDocuments(scenario);
  const page = await openPhone({ user: scenario.participant });
  await openTab(page, 'Documents');

  await getDocumentRow(page, DIRECTIONS).click();
  await captureWhenVisible(page, 'Page 1 of 1', 'document-viewer/pdf');
  await goBack(page);
  await getDocumentRow(page, INFORMATION).click();
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await goBack(page);
  await getDocumentRow(page, CONSENT).click();
  await captureWhenVisible(
    page,
    'could not show',
    'document-viewer/unreadable',
  );
  await goBack(page);
  await callPlatform(page, 'files.failNextDownload');
  await getDocumentRow(page, EXPENSES).click();
  await captureWhenVisible(page, 'has free space', 'document-viewer/failed');
  await goBack(page);

  await holdDownloads(page);
  await getDocumentRow(page, PARKING).click();
  await captureWhenVisible(page, 'Getting the', 'document-viewer/downloading');
  await goBack(page);
  await captureWhenVisible(page, 'Downloading · 50%', 'documents/content');
  await page.evaluate(() => globalThis.releaseDownloads());
  await getDocumentRow(page, PARKING).click();
  await captureWhenVisible(page, 'Zoom 100%', 'document-viewer/image');
  await clickButton(page, 'Zoom in');
  await clickButton(page, 'Zoom in');
  await captureWhenVisible(page, 'Zoom 200%', 'document-viewer/image-zoomed');
  await goBack(page);

  await createVersion(scenario.coordinator, information, createPdfFile('New'));
  await expect(page.getByText('New version available')).toBeVisible();
  await setOffline(page, true);
  await captureWhenVisible(page, /last updated/, 'documents/offline');
  await getDocumentRow(page, INFORMATION).click();
  await captureWhenVisible(page, 'Page 1 of 3', 'document-viewer/outdated');
  await goBack(page);
  await getDocumentRow(page, EXPENSES).click();
  await captureWhenVisible(page, 'You are offline', 'document-viewer/offline');
});

test('Documents without rows', async ({ factories, openPhone }) => {
  const { participant } = await factories.createStudyWithParticipant();
  await captureListWithoutRows({
    openPhone,
    user: participant,
    area: 'documents',
    openList: page => openTab(page, 'Documents'),
  });
});

test('Documents Admin without rows', async ({ factories, openPhone }) => {
  const { coordinator } = await factories.createStudyWithParticipant();
  await captureListWithoutRows({
    openPhone,
    user: coordinator,
    area: 'documents-admin',
    openList: openDocumentsAdmin,
  });
});

test('Documents Admin', async ({ factories, openPhone }) => {
  const scenario = await factories.createStudyWithParticipant();
  const { coordinator, study, participant } = scenario;
  await factories.enrolParticipant(study, { displayName: 'Jon Weber' });
  const information = await createDocuments(scenario);
  await createVersion(coordinator, information, createPdfFile('New wording'));
  await participant.api.post(`/documents/${information.id}/opened`, {
    version: 2,
  });
  const page = await openPhone({ user: coordinator });
  await openDocumentsAdmin(page);
  await captureWhenVisible(page, 'Opened by 1 of 2', 'documents-admin/content');
  await page.getByLabel('Search by title').fill('insurance');
  await captureWhenVisible(page, 'No matching', 'documents-admin/no-results');
  await page.getByLabel('Search by title').fill('');

  await getDocumentRow(page, INFORMATION).click();
  await captureWhenVisible(page, 'about.pdf', 'documents-admin/detail');
  await getDocumentRow(page, 'Opened by 1 of 2').click();
  await captureWhenVisible(page, 'Jon Weber', 'documents-admin/audience');
  await goBack(page);
  await clickButton(page, 'Upload new version');
  await captureWhenVisible(page, 'in place of', 'documents-admin/new-version');
  await goBack(page);
  await chooseMenuAction(page, 'Edit details');
  await captureWhenVisible(page, 'Category', 'documents-admin/edit');
  await goBack(page);
  await chooseMenuAction(page, 'Remove document');
  await captureWhenVisible(page, 'cannot be undone', 'documents-admin/remove');
  await clickButton(page, 'Cancel');
  await setOffline(page, true);
  await captureWhenVisible(
    page,
    /last updated/,
    'documents-admin/detail-offline',
  );
});

test('Upload', async ({ factories, openPhone }) => {
  const { coordinator } = await factories.createStudyWithParticipant();
  const page = await openPhone({ user: coordinator });
  await openDocumentsAdmin(page);
  await clickButton(page, 'Upload document');
  await captureWhenVisible(page, 'Choose a file', 'document-upload/empty');
  await clickButton(page, 'Upload and notify');
  await captureWhenVisible(page, 'Choose who can', 'document-upload/invalid');

  await chooseFile(page, { ...createPdfFile('A'), name: 'Signed_consent.pdf' });
  await page.getByLabel('Category').selectOption({ label: 'Consent' });
  await page.getByRole('radio', { name: 'One participant' }).click();
  await page.getByRole('button', { name: /^Participant, / }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Maria' }).click();
  await holdRoute(page, 'POST /documents');
  await clickButton(page, 'Upload and notify');
  await captureWhenVisible(page, 'Uploading', 'document-upload/uploading');
});

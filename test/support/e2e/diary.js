const { createSecureStorage } = require('../../../dev/standIns/secureStorage');
const { createSqlite } = require('../../../dev/standIns/sqlite');
const {
  createMemoryStorage,
  listKeys,
} = require('../../../dev/standIns/storage');
const { DIARY_MIGRATIONS } = require('../../../src/database/diary/migrations');
const {
  openEncryptedDatabase,
} = require('../../../src/database/encryptedDatabase');
const { getDiaryDatabaseName } = require('../../../src/services/diary/diary');
const { insertEntries } = require('../data/diaryEntries');
const { callPlatform, expect } = require('.');
const { clickButton, openTab } = require('./controls');

/** Builds the user's diary in Node, and copies its file and key to the page's phone. */
const installDiary = async (page, { user, entries }) => {
  const storage = createMemoryStorage();
  const database = await openEncryptedDatabase({
    platform: {
      secureStorage: createSecureStorage({ storage }),
      sqlite: createSqlite({ storage }),
    },
    name: getDiaryDatabaseName(user.id),
    migrations: DIARY_MIGRATIONS,
  });
  await database.transaction(transaction =>
    insertEntries(transaction, entries),
  );
  await page.evaluate(
    items =>
      items.forEach(item =>
        globalThis.trialsidePreview.storage.setItem(...item),
      ),
    listKeys(storage).map(key => [key, storage.getItem(key)]),
  );
};

/** Opens a phone on the Diary tab of a new participant whose diary holds `entries`. */
const openDiary = async (
  { factories, openPhone },
  { entries = [], ...phoneOptions } = {},
) => {
  const { participant: user, ...study } =
    await factories.createStudyWithParticipant();
  const page = await openPhone({
    ...phoneOptions,
    user,
    beforeLaunch: launchingPage =>
      entries.length > 0 && installDiary(launchingPage, { user, entries }),
  });
  await openTab(page, /^Diar/);
  return { ...study, user, page };
};

const enableLock = async page => {
  await clickButton(page, 'Settings');
  const lockSwitch = page.getByRole('switch', { name: 'Diary lock' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
};

/** Presses Export PDF, and prints the shared page as the phone's web view does. */
const exportPdf = async page => {
  const listShares = () => callPlatform(page, 'share.getShares');
  await clickButton(page, /^Export(ar)? PDF$/);
  await expect.poll(async () => (await listShares()).length).toBe(1);
  const printPage = await page.context().newPage();
  await printPage.setContent((await listShares())[0].content);
  return printPage.pdf({ format: 'A4' });
};

/** Returns the PDF's text in reading order, with single spaces. */
const readPdfText = async pdf => {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdfDocument = await getDocument(new Uint8Array(pdf)).promise;
  let text = '';
  for (let number = 1; number <= pdfDocument.numPages; number += 1) {
    const { items } = await (
      await pdfDocument.getPage(number)
    ).getTextContent();
    text += ` ${items
      .map(item => item.str + (item.hasEOL ? ' ' : ''))
      .join('')}`;
  }
  return text.normalize('NFKC').replace(/\s+/g, ' ');
};

module.exports = {
  enableLock,
  exportPdf,
  openDiary,
  readPdfText,
};

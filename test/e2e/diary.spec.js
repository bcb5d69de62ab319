const {
  createEntry,
  createNumberedEntries,
} = require('../support/data/diaryEntries');
const { test, expect, callPlatform, relaunchApp } = require('../support/e2e');
const { clickButton, openTab, pickValue } = require('../support/e2e/controls');
const {
  enableLock,
  exportPdf,
  openDiary,
  readPdfText,
} = require('../support/e2e/diary');

const TITLE_LABEL = 'What did you notice?';
const now = '2027-04-05T12:00:00-04:00';

const writeSymptom = async (page, title) => {
  await clickButton(page, 'New entry');
  await page.getByLabel(TITLE_LABEL).fill(title);
  await page.getByRole('radio', { name: 'Severe, 4 of 5' }).click();
  await clickButton(page, 'Save');
  await expect(page.getByLabel(TITLE_LABEL)).toBeHidden();
};

const getEntryCards = page =>
  page.getByRole('button', { name: /, (Symptom|Medication|Note), / });

test('acceptance 8: a symptom is added, edited across a relaunch and deleted', async ({
  factories,
  openPhone,
}) => {
  const { page } = await openDiary({ factories, openPhone });
  await expect(page.getByText('No entries yet')).toBeVisible();

  await writeSymptom(page, 'Headache');
  await expect(getEntryCards(page)).toHaveText([/Headache.*4 of 5 · Severe/]);

  await getEntryCards(page).click();
  await page.getByLabel(TITLE_LABEL).fill('Migraine');
  await clickButton(page, 'Save');
  await expect(getEntryCards(page)).toHaveText([/Migraine/]);
  await relaunchApp(page);
  await openTab(page, 'Diary');
  await expect(getEntryCards(page)).toHaveText([/Migraine.*4 of 5 · Severe/]);

  await getEntryCards(page).click();
  await clickButton(page, 'Delete entry');
  await clickButton(page, 'Delete');
  await expect(page.getByText('No entries yet')).toBeVisible();
});

test('acceptance 9: the PDF of March lists exactly its three entries', async ({
  factories,
  openPhone,
}) => {
  const entries = [
    '2027-02-28T23:59-05:00',
    '2027-03-01T00:00-05:00',
    '2027-03-15T12:00-04:00',
    '2027-03-31T23:59:59-04:00',
    '2027-04-01T00:00-04:00',
  ].map(at => createEntry({ at, title: `Written-${at.slice(5, 10)}` }));
  const { page, user } = await openDiary(
    { factories, openPhone },
    { entries, now },
  );

  await clickButton(page, 'Share');
  await pickValue(page, /^From, /, '2027-03-01');
  await pickValue(page, /^To, /, '2027-03-31');
  await expect(page.getByText('3 entries')).toBeVisible();
  const text = await readPdfText(await exportPdf(page));

  expect(text.match(/Written-[\d-]+/g)).toEqual([
    'Written-03-01',
    'Written-03-15',
    'Written-03-31',
  ]);
  expect(text).toContain('1 March 2027 to 31 March 2027 · 3 entries');
  expect(text).toContain(user.displayName);
});

test('acceptance 12: a cancelled biometric prompt keeps the diary hidden', async ({
  factories,
  openPhone,
}) => {
  const entries = [createEntry()];
  const { page } = await openDiary({ factories, openPhone }, { entries, now });
  await enableLock(page);
  await callPlatform(page, 'biometrics.setOutcome', 'cancel');

  await relaunchApp(page);
  await openTab(page, 'Diary');

  await expect
    .poll(() => callPlatform(page, 'biometrics.getPromptCount'))
    .toBe(1);
  await expect(page.getByText('Your diary is locked')).toBeVisible();
  expect(await page.content()).not.toContain('Headache');

  await callPlatform(page, 'biometrics.setOutcome', 'success');
  await clickButton(page, 'Unlock');
  await expect(getEntryCards(page)).toHaveText([/Headache/]);
});

test('the PDF shows other scripts and markup literally', async ({
  factories,
  openPhone,
}) => {
  const entry = createEntry({
    title: 'Тошнота 头痛 صداع 🤢',
    body: '<b>5 µg</b> & more',
  });
  const { page } = await openDiary(
    { factories, openPhone },
    { entries: [entry], now },
  );

  await clickButton(page, 'Share');
  const text = await readPdfText(await exportPdf(page));

  expect(text).toContain(entry.body.normalize('NFKC'));
  // A PDF holds only the glyphs of installed fonts, so the printed page is read too.
  const [, printPage] = page.context().pages();
  await expect(printPage.getByRole('cell').getByRole('heading')).toHaveText(
    entry.title,
  );
  expect(text).toContain('Тошнота');
});

test('the PDF holds all of 625 entries and every word of the longest', async ({
  factories,
  openPhone,
}) => {
  const entries = createNumberedEntries(625);
  const words = Array.from({ length: 625 }, (_, index) => `word${index + 100}`);
  entries[300].body = `${words.join(' ')}.`;
  const { page } = await openDiary({ factories, openPhone }, { entries, now });

  await clickButton(page, 'Share');
  const text = await readPdfText(await exportPdf(page));

  expect(entries[300].body).toHaveLength(5000);
  expect(text.match(/Entry \d+/g)).toEqual(entries.map(entry => entry.title));
  expect(text.match(/word\d{3}/g)).toEqual(words);
});

test('scrolling loads older entries and keeps few of them mounted', async ({
  factories,
  openPhone,
}) => {
  const entries = createNumberedEntries(100);
  const { page } = await openDiary({ factories, openPhone }, { entries, now });
  await page.getByText('Entry 100', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText('Entry 1', { exact: true }).count()).toBe(1);
  }).toPass({ intervals: [100] });

  expect(await getEntryCards(page).count()).toBeLessThan(50);
});

test('text that is written, searched, shared and exported reaches no request or log', async ({
  factories,
  openPhone,
}) => {
  const marker = 'zebramarker4711';
  const { participant } = await factories.createStudyWithParticipant();
  const observed = { requests: [], socketFrames: [], logs: [] };
  const page = await openPhone({
    user: participant,
    beforeLaunch: launchingPage => {
      const context = launchingPage.context();
      context.on('request', request =>
        observed.requests.push([
          request.url(),
          request.headers(),
          request.postData(),
        ]),
      );
      context.on('console', message => observed.logs.push(message.text()));
      launchingPage.on('websocket', socket =>
        socket.on('framesent', ({ payload }) =>
          observed.socketFrames.push(String(payload)),
        ),
      );
    },
  });
  await openTab(page, 'Diary');

  await writeSymptom(page, marker);
  await page.getByLabel('Search your diary').fill(marker);
  await clickButton(page, 'Share');
  await callPlatform(page, 'share.setFailure', true);
  await clickButton(page, 'Export PDF');
  await expect(page.getByText(/could not be exported/)).toBeVisible();
  await callPlatform(page, 'share.setFailure', false);
  const text = await readPdfText(await exportPdf(page));
  await relaunchApp(page);
  await openTab(page, 'Diary');
  await expect(getEntryCards(page)).toHaveText([new RegExp(marker)]);

  expect(text).toContain(marker);
  Object.values(observed).forEach(items => expect(items).not.toEqual([]));
  expect(JSON.stringify(observed).toLowerCase()).not.toContain(marker);
  expect(await callPlatform(page, 'files.list', '/cache/exports')).toEqual([]);
});

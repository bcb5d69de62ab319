const { mkdir, writeFile } = require('node:fs/promises');

const { getDiaryDatabaseName } = require('../../src/services/diary/diary');
const {
  createEntry,
  createNumberedEntries,
} = require('../support/data/diaryEntries');
const {
  test,
  expect,
  callPlatform,
  captureState,
  relaunchApp,
  reopenApp,
  setOffline,
} = require('../support/e2e');
const {
  clickButton,
  goBack,
  openTab,
  pickValue,
} = require('../support/e2e/controls');
const { enableLock, exportPdf, openDiary } = require('../support/e2e/diary');
const { captureWhenVisible } = require('../support/states/captureWhenVisible');

const now = '2027-03-08T09:41:00-05:00';
const createEntryAt = (dayAndTime, fields) =>
  createEntry({ at: `2027-${dayAndTime}-05:00`, ...fields });

const entries = [
  createEntryAt('03-08T08:10', {
    severity: 4,
    body: 'Behind the eyes, eased after lying down.',
  }),
  createEntryAt('03-08T07:30', {
    type: 'medication',
    title: 'Study tablet',
    dose: '10 mg',
  }),
  createEntryAt('03-07T19:45', {
    type: 'note',
    title: 'Ask about travelling',
    body: 'Can the Week 8 visit move by two days?',
  }),
  createEntryAt('03-07T14:20', { title: 'Dizziness', severity: 2 }),
  createEntryAt('03-03T21:00', { severity: 5 }),
  createEntryAt('02-27T10:00', { severity: 3 }),
  createEntryAt('02-22T16:30', { severity: 1 }),
];

const longEntry = createEntryAt('03-08T09:00', {
  title:
    'Tingling in the left hand and forearm after carrying the shopping home, Тошнота صداع',
  severity: 5,
  body: '<b>5 µg</b> & more.\nIt came back in the evening. '.repeat(6),
});

test('Diary', async ({ factories, openPhone }) => {
  const { page } = await openDiary({ factories, openPhone }, { entries, now });
  await clickButton(page, 'Got it');
  await captureWhenVisible(page, 'Study tablet', 'diary/list');

  await setOffline(page, true);
  await page.getByLabel('Search your diary').fill('vertigo');
  await captureWhenVisible(
    page,
    'No matching entries',
    'diary/list-offline-no-matches',
  );
});

test('Diary without entries', async ({ factories, openPhone }) => {
  const { page, user } = await openDiary({ factories, openPhone });
  await captureWhenVisible(page, 'No entries yet', 'diary/list-empty');

  const keyName = `databaseKey:${getDiaryDatabaseName(user.id)}`;
  await callPlatform(page, 'secureStorage.removeItem', keyName);
  await relaunchApp(page);
  await openTab(page, 'Diary');
  await captureWhenVisible(page, 'could not be opened', 'diary/list-error');

  await page.evaluate(() => {
    globalThis.trialsidePlatform.sqlite.exists = () => new Promise(() => {});
  });
  await clickButton(page, 'Try again');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'diary/list-loading');
});

test('Entry Editor', async ({ factories, openPhone }) => {
  const { page } = await openDiary({ factories, openPhone }, { entries, now });
  await clickButton(page, /^Headache, Symptom, 08:10/);
  await captureWhenVisible(page, 'Edit entry', 'diary/editor-edit');

  await goBack(page);
  await clickButton(page, 'New entry');
  await clickButton(page, 'Save');
  await captureWhenVisible(
    page,
    'Enter what you noticed',
    'diary/editor-invalid',
  );

  await clickButton(page, 'Add again: Study tablet, 10 mg');
  await relaunchApp(page);
  await openTab(page, 'Diary');
  await captureWhenVisible(page, 'unfinished entry', 'diary/list-draft');

  await clickButton(page, 'Continue writing');
  await callPlatform(page, 'sqlite.setDiskFull', true);
  await clickButton(page, 'Save');
  await captureWhenVisible(page, 'Not saved', 'diary/editor-save-failed');
});

test('Share View', async ({ factories, openPhone }) => {
  const { page } = await openDiary({ factories, openPhone }, { entries, now });
  await clickButton(page, 'Share');
  await captureWhenVisible(page, '7 entries', 'diary/share');

  await clickButton(page, 'Choose what to show');
  await page.getByRole('checkbox', { name: 'Notes' }).click();
  await captureWhenVisible(page, 'Show 6 entries', 'diary/share-selection');

  await clickButton(page, 'Show 6 entries');
  await pickValue(page, /^To, /, '2027-01-31');
  await captureWhenVisible(page, 'Nothing to show', 'diary/share-empty');
});

test('Share View of 10,000 entries', async ({ factories, openPhone }) => {
  const titles = ['Headache', 'Nausea', 'Dizziness', 'Rash', 'Tiredness'];
  const manyEntries = createNumberedEntries(10000).map((entry, index) => ({
    ...entry,
    type: 'symptom',
    title: titles[index % titles.length],
    severity: 1 + (Math.floor(index / 700) % 5),
  }));
  const { page } = await openDiary(
    { factories, openPhone },
    { entries: manyEntries, now },
  );

  await clickButton(page, 'Share');

  await captureWhenVisible(page, '10000 entries', 'diary/share-long');
  expect(await page.getByText(/^\w.*, \d of 5$/).count()).toBeLessThan(50);
});

test('Lock and settings', async ({ factories, openPhone }) => {
  const { page } = await openDiary({ factories, openPhone }, { entries, now });
  await enableLock(page);
  await clickButton(page, 'Delete diary');
  await captureWhenVisible(page, 'Delete your diary?', 'diary/delete-diary');

  await clickButton(page, 'Cancel');
  await goBack(page);
  await callPlatform(page, 'biometrics.setOutcome', 'cancel');
  await reopenApp(page);
  await captureWhenVisible(page, 'Your diary is locked', 'diary/locked');

  await callPlatform(page, 'biometrics.setEnrolled', false);
  await clickButton(page, 'Unlock');
  await captureWhenVisible(
    page,
    'Use account password',
    'diary/locked-prompt-failed',
  );

  await clickButton(page, 'Use account password');
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await clickButton(page, 'Continue');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await captureState(page, 'diary/locked-wrong-password');
});

test('Long content after withdrawal', async ({ factories, openPhone }) => {
  const { page, coordinator, user } = await openDiary(
    { factories, openPhone },
    { entries: [longEntry, ...entries], now },
  );
  await clickButton(page, 'Got it');
  await coordinator.api.post(`/enrolments/${user.enrolment.id}/withdraw`, {
    reason: 'Moved away',
  });
  await expect(page.getByText('participation has ended')).toBeVisible();
  await clickButton(page, /diary/i);
  await captureWhenVisible(page, 'Study tablet', 'diary/list-read-only');

  await clickButton(page, /^Tingling/);
  await captureWhenVisible(
    page,
    'Very severe, 5 of 5',
    'diary/entry-read-only',
  );
});

test('Share View and PDF in Spanish', async ({ factories, openPhone }) => {
  const { page } = await openDiary(
    { factories, openPhone },
    { entries: [longEntry, ...entries], now, locale: 'es-ES' },
  );
  await clickButton(page, 'Compartir');
  await captureWhenVisible(page, '8 entradas', 'diary/share-spanish');

  const pdf = await exportPdf(page);
  if (process.env.SCREENSHOTS) {
    await mkdir('screenshots/diary', { recursive: true });
    await writeFile('screenshots/diary/export-spanish.pdf', pdf);
  }
});

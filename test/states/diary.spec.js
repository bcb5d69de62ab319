const { mkdir, writeFile } = require('fs/promises');

const { getDiaryDatabaseName } = require('../../src/services/diary/diary');
const {
  createEntry,
  createNumberedEntries,
} = require('../support/diaryEntries');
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
  enableLock,
  exportPdf,
  openDiary,
  openDiaryTab,
  pickDate,
} = require('../support/e2e/diary');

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

const capture = async (page, stateName, text) => {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureState(page, `diary/${stateName}`);
};

test('Diary', async ({ factories, openPhone }) => {
  const { page } = await openDiary({ factories, openPhone }, { entries, now });
  await clickButton(page, 'Got it');
  await capture(page, 'list', 'Study tablet');

  await setOffline(page, true);
  await page.getByLabel('Search your diary').fill('vertigo');
  await capture(page, 'list-offline-no-matches', 'No matching entries');
});

test('Diary without entries', async ({ factories, openPhone }) => {
  const { page, user } = await openDiary({ factories, openPhone });
  await capture(page, 'list-empty', 'No entries yet');

  const keyName = `databaseKey:${getDiaryDatabaseName(user.id)}`;
  await callPlatform(page, 'secureStorage.removeItem', keyName);
  await relaunchApp(page);
  await openDiaryTab(page);
  await capture(page, 'list-error', 'could not be opened');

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
  await capture(page, 'editor-edit', 'Edit entry');

  await clickButton(page, 'Back');
  await clickButton(page, 'New entry');
  await clickButton(page, 'Save');
  await capture(page, 'editor-invalid', 'Enter what you noticed');

  await clickButton(page, 'Add again: Study tablet, 10 mg');
  await relaunchApp(page);
  await openDiaryTab(page);
  await capture(page, 'list-draft', 'unfinished entry');

  await clickButton(page, 'Continue writing');
  await callPlatform(page, 'sqlite.setDiskFull', true);
  await clickButton(page, 'Save');
  await capture(page, 'editor-save-failed', 'Not saved');
});

test('Share View', async ({ factories, openPhone }) => {
  const { page } = await openDiary({ factories, openPhone }, { entries, now });
  await clickButton(page, 'Share');
  await capture(page, 'share', '7 entries');

  await clickButton(page, 'Choose what to show');
  await page.getByRole('checkbox', { name: 'Notes' }).click();
  await capture(page, 'share-selection', 'Show 6 entries');

  await clickButton(page, 'Show 6 entries');
  await pickDate(page, 'To', '2027-01-31');
  await capture(page, 'share-empty', 'Nothing to show');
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

  await capture(page, 'share-long', '10000 entries');
  expect(await page.getByText(/^\w.*, \d of 5$/).count()).toBeLessThan(50);
});

test('Lock and settings', async ({ factories, openPhone }) => {
  const { page } = await openDiary({ factories, openPhone }, { entries, now });
  await enableLock(page);
  await clickButton(page, 'Delete diary');
  await capture(page, 'delete-diary', 'Delete your diary?');

  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');
  await callPlatform(page, 'biometrics.setOutcome', 'cancel');
  await reopenApp(page);
  await capture(page, 'locked', 'Your diary is locked');

  await callPlatform(page, 'biometrics.setEnrolled', false);
  await clickButton(page, 'Unlock');
  await capture(page, 'locked-prompt-failed', 'Use account password');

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
  await capture(page, 'list-read-only', 'Study tablet');

  await clickButton(page, /^Tingling/);
  await capture(page, 'entry-read-only', 'Very severe, 5 of 5');
});

test('Share View and PDF in Spanish', async ({ factories, openPhone }) => {
  const { page } = await openDiary(
    { factories, openPhone },
    { entries: [longEntry, ...entries], now, locale: 'es-ES' },
  );
  await clickButton(page, 'Compartir');
  await capture(page, 'share-spanish', '8 entradas');

  const pdf = await exportPdf(page);
  if (process.env.SCREENSHOTS) {
    await mkdir('screenshots/diary', { recursive: true });
    await writeFile('screenshots/diary/export-spanish.pdf', pdf);
  }
});

import { closeDiary } from '../../../src/services/diary/diary';
import { createExportHtml } from '../../../src/services/diary/exportHtml';
import { exportPdf } from '../../../src/services/diary/exportPdf';
import { createFormatters } from '../../../src/utils/formatters';
import { USER_ID, openDiary } from '../../support/app/diaryStorage';
import { createEntry } from '../../support/data/diaryEntries';

const createReport = ({ language = 'en', ...fields } = {}) => ({
  participant: { displayName: 'Maria Lopez', enrolments: [] },
  entries: [createEntry({ severity: 4 })],
  range: { startDate: '2027-03-01', endDate: '2027-03-31' },
  now: '2027-04-02T12:00:00Z',
  formatters: createFormatters({ language, timeZone: 'UTC', is24Hour: true }),
  ...fields,
});

const listExports = ({ files }) =>
  files.list(`${files.exportsDirectory}/diary`);

test('escapes every text that a person entered', () => {
  const text = '<img src="x">';
  const enrolment = { study: { name: text }, participantNumber: text };

  const html = createExportHtml(
    createReport({
      participant: { displayName: text, enrolments: [enrolment] },
      entries: [
        createEntry({ title: text, body: text, severity: 1 }),
        createEntry({ type: 'medication', dose: text }),
      ],
    }),
  );

  expect(html).not.toContain('<img');
  expect(html.split('&lt;img src=&quot;x&quot;&gt;')).toHaveLength(8);
});

test('forbids scripts and remote resources', () => {
  expect(createExportHtml(createReport())).toContain("default-src 'none'");
});

test('follows the language', () => {
  const html = createExportHtml(createReport({ language: 'es' }));

  expect(html).toContain('Del 1 de marzo de 2027 al 31 de marzo de 2027');
  expect(html).toContain('Intenso, 4 de 5');
});

test('shares a PDF that is named after the range', async () => {
  const { platform } = await openDiary();

  await exportPdf(platform, createReport());

  expect(platform.share.getShares()).toMatchObject([
    {
      path: '/cache/exports/diary/Diary-2027-03-01-to-2027-03-31.pdf',
      mimeType: 'application/pdf',
    },
  ]);
});

test('an export removes the previous one', async () => {
  const { platform } = await openDiary();
  const range = { startDate: '2027-03-08', endDate: '2027-03-08' };
  await exportPdf(platform, createReport());

  await exportPdf(platform, createReport({ range }));

  expect(await listExports(platform)).toEqual([
    'Diary-2027-03-08-to-2027-03-08.pdf',
  ]);
});

test('closing the diary at sign-out removes the export', async () => {
  const { platform } = await openDiary();
  await exportPdf(platform, createReport());

  await closeDiary({ platform, userId: USER_ID });

  expect(await platform.files.list(platform.files.exportsDirectory)).toEqual(
    [],
  );
});

test('a failed move leaves no temporary file', async () => {
  const { platform } = await openDiary();
  platform.files.move = () => Promise.reject(new Error('ENOSPC'));

  await expect(exportPdf(platform, createReport())).rejects.toThrow('ENOSPC');

  expect(await platform.files.list('/cache')).toEqual(['exports']);
});

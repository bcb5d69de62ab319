import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pickValue,
  pressButton,
  pressControl,
} from '../support/app/controls';
import { openDiaryTab, renderDiary } from '../support/app/diary';
import { createEntry } from '../support/data/diaryEntries';

const ENTRIES = [
  createEntry({ severity: 2, at: '2027-02-10T09:00-05:00' }),
  createEntry({ severity: 5, at: '2027-03-02T09:00-05:00' }),
  createEntry({ severity: 3 }),
  createEntry({ type: 'medication', title: 'Study tablet', dose: '10 mg' }),
  createEntry({ type: 'note', title: 'Private thought' }),
];

const openShareView = async options => {
  const app = await renderDiary({ entries: ENTRIES, ...options });
  await pressButton('Share');
  await screen.findByText('Choose what to show');
  return app;
};

const exportHtml = async platform => {
  await pressButton('Export PDF');
  await waitFor(() => expect(platform.share.getShares()).toHaveLength(1));
  return platform.share.getShares()[0].content;
};

const excludeFromSummary = async name => {
  await pressButton('Choose what to show');
  await pressControl('checkbox', name);
  await pressButton('Show 4 entries');
};

afterEach(() => jest.restoreAllMocks());

test('starts at the date of the last visit', async () => {
  await openShareView({
    seedApi: api =>
      api.addVisit({ startsAt: '2027-03-01T15:00:00Z', status: 'completed' }),
  });

  expect(await screen.findByText('4 entries')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Since last visit' })).toBeChecked();
  expect(screen.getByText('1 Mar 2027')).toBeOnTheScreen();
});

test('describes the chart of each symptom in text', async () => {
  await openShareView();

  expect(
    screen.getByRole('img', {
      name: 'Chart of Headache. Rated 3 times. Strongest: 5 of 5 on 2 Mar. Latest: 3 of 5 on 8 Mar.',
    }),
  ).toBeOnTheScreen();
});

test('shows three charts, and the others on request', async () => {
  const entries = ['A', 'B', 'C', 'D'].map(title =>
    createEntry({ title, severity: 1 }),
  );
  await openShareView({ entries });

  await pressButton('Show 1 more chart');

  await waitFor(() =>
    expect(screen.getAllByRole('img', { name: /^Chart of/ })).toHaveLength(4),
  );
});

test('disables the export of a range without entries', async () => {
  await openShareView();

  await pickValue(/^To/, '2027-01-31');

  expect(await screen.findByText('Nothing to show')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

test.each([
  ['a type', 'Notes'],
  ['a single entry', /^Private thought/],
])('leaves %s out of the summary and the PDF', async (_, name) => {
  const { platform } = await openShareView();

  await excludeFromSummary(name);

  await screen.findByText('4 entries');
  expect(screen.queryByText('Private thought')).toBeNull();
  expect(await exportHtml(platform)).not.toContain('Private thought');
});

test('keeps an entry left out after the diary locks and unlocks', async () => {
  const { reopen } = await openShareView({ isLockEnabled: true });
  await excludeFromSummary(/^Private thought/);

  await reopen();

  expect(await screen.findByText('4 entries')).toBeOnTheScreen();
});

test('Back from the selection returns to the summary', async () => {
  await openShareView();
  await pressButton('Choose what to show');
  await pressControl('checkbox', 'Notes');

  await pressButton('Back');

  expect(await screen.findByText('4 entries')).toBeOnTheScreen();
});

test('an entry written on 1 March in Auckland stays in March in Kathmandu', async () => {
  const { relaunch } = await renderDiary({
    now: '2027-03-01T00:30:00+13:00',
    device: { timeZone: 'Pacific/Auckland' },
  });
  await pressButton('New entry');
  await fillField('What did you notice?', 'Headache');
  await pickValue(/^Time/, '00:30');
  await pressButton('Save');
  await screen.findByText('Entry saved');

  const { platform } = await relaunch({
    now: '2027-03-08T12:00:00Z',
    device: { timeZone: 'Asia/Kathmandu' },
  });
  await openDiaryTab();
  expect(await screen.findByText('Mon 1 March')).toBeOnTheScreen();
  await pressButton('Share');
  await pressControl('radio', 'This month');

  expect(await screen.findByText('Mon 1 March, 00:30')).toBeOnTheScreen();
  expect(await exportHtml(platform)).toMatch(/Mon\s+00:30[^]*Headache/);
});

test('says so when the export fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { platform } = await openShareView();
  platform.files.setDiskFull(true);

  await pressButton('Export PDF');

  expect(await screen.findByText(/could not be exported/)).toBeOnTheScreen();
});

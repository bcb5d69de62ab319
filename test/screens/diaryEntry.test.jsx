import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pickValue,
  pressButton,
  pressControl,
  selectOption,
} from '../support/app/controls';
import { openDiaryTab, renderDiary } from '../support/app/diary';
import { createEntry } from '../support/data/diaryEntries';

const TITLE = 'What did you notice?';
const BODY = 'Details (optional)';

const openNewEntry = async options => {
  const app = await renderDiary(options);
  await pressButton('New entry');
  await screen.findByLabelText(TITLE);
  return app;
};

const saveEntry = async () => {
  await pressButton('Save');
  await screen.findByText('Entry saved');
};

afterEach(() => jest.restoreAllMocks());

test('saves a symptom with its time, offset and severity while offline', async () => {
  const { platform, readEntries } = await openNewEntry();
  platform.network.setConnected(false);

  await fillField(TITLE, ' Headache ');
  await pickValue(/^Date/, '2027-03-07');
  await pickValue(/^Time/, '23:15');
  await pressControl('radio', 'Severe, 4 of 5');
  await fillField(BODY, 'Behind the eyes');
  await saveEntry();

  expect(await readEntries()).toMatchObject([
    {
      type: 'symptom',
      title: 'Headache',
      body: 'Behind the eyes',
      severity: 4,
      occurredAt: Date.parse('2027-03-08T04:15Z'),
      utcOffsetMin: -300,
    },
  ]);
});

test('a medication has a dose and no severity', async () => {
  await openNewEntry();

  await selectOption('Type', 'medication');

  expect(await screen.findByLabelText('Dose (optional)')).toBeOnTheScreen();
  expect(screen.queryByText('How strong was it?')).toBeNull();
});

test('repeats a medication with its dose in three taps', async () => {
  const medication = { type: 'medication', title: 'Tablet', dose: '10 mg' };
  const { readEntries } = await renderDiary({
    entries: [createEntry(medication)],
  });

  await pressButton('New entry');
  await pressButton('Add again: Tablet, 10 mg');
  await saveEntry();

  expect(await readEntries()).toMatchObject([medication, medication]);
});

test('a second tap on Save adds no second entry', async () => {
  const { readEntries } = await openNewEntry();
  await fillField(TITLE, 'Headache');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Entry saved');
  expect(await readEntries()).toHaveLength(1);
});

test.each([
  [TITLE, '   ', /^Enter what you noticed/],
  [TITLE, 'a'.repeat(121), 'Use at most 120 characters. This has 121.'],
  [BODY, 'a'.repeat(5001), 'Use at most 5000 characters. This has 5001.'],
])('refuses an invalid text in "%s" (%#)', async (label, text, expected) => {
  const { readEntries } = await openNewEntry();
  await fillField(TITLE, 'Headache');

  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(await readEntries()).toEqual([]);
});

test('refuses a time in the future', async () => {
  await openNewEntry();
  await fillField(TITLE, 'Headache');

  await pickValue(/^Time/, '18:00');
  await pressButton('Save');

  expect(
    await screen.findByText('Choose a time that has already passed.'),
  ).toBeOnTheScreen();
});

test('offers the phone number of the study', async () => {
  const { platform } = await openNewEntry();

  await pressButton(/^Call/);

  expect(platform.links.getOpenedLinks()).toEqual([
    { type: 'url', url: 'tel:+12125550142' },
  ]);
});

test('on a full disk, says so, keeps the text and saves it later', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { platform, readEntries } = await openNewEntry();
  platform.sqlite.setDiskFull(true);
  await fillField(TITLE, 'Headache');

  await pressButton('Save');
  await screen.findByText(/^Not saved/);
  platform.sqlite.setDiskFull(false);
  await saveEntry();

  expect(await readEntries()).toMatchObject([{ title: 'Headache' }]);
  expect(JSON.stringify(warn.mock.calls)).not.toContain('Headache');
});

describe('a half-written entry', () => {
  const relaunchToDiary = async relaunch => {
    await relaunch();
    await openDiaryTab();
    await screen.findByRole('button', { name: 'New entry' });
  };

  test('survives the app being killed', async () => {
    const { relaunch } = await openNewEntry();
    await fillField(BODY, 'It started after');

    await relaunchToDiary(relaunch);
    await pressButton('Continue writing');

    expect(await screen.findByLabelText(BODY)).toHaveDisplayValue(
      'It started after',
    );
  });

  test('that edits a saved one replaces it after a relaunch', async () => {
    const { relaunch } = await renderDiary({ entries: [createEntry()] });
    await pressButton(/^Headache/);
    await fillField(TITLE, 'Migraine');

    await relaunchToDiary(relaunch);
    await pressButton('Continue writing');
    await saveEntry();

    expect(await screen.findByText('Migraine')).toBeOnTheScreen();
    expect(screen.queryByText('Headache')).toBeNull();
  });

  test('is no longer offered once its text has been erased', async () => {
    const { relaunch } = await openNewEntry();
    await fillField(TITLE, 'Head');
    await relaunchToDiary(relaunch);
    await pressButton('Continue writing');

    await fillField(TITLE, '');
    await pressButton('Back');

    await screen.findByText('No entries yet');
    await waitFor(() =>
      expect(
        screen.queryByText('You have an unfinished entry'),
      ).not.toBeOnTheScreen(),
    );
  });

  test.each([
    ['saved', ['Save']],
    ['discarded', ['Back', 'Discard changes']],
  ])('is not offered again once %s', async (_, buttonNames) => {
    const { relaunch } = await openNewEntry();
    await fillField(TITLE, 'Headache');
    for (const name of buttonNames) {
      await pressButton(name);
    }
    await waitFor(() =>
      expect(screen.queryByLabelText(TITLE)).not.toBeOnTheScreen(),
    );

    await relaunchToDiary(relaunch);

    expect(screen.queryByText('You have an unfinished entry')).toBeNull();
  });
});

test('cancelling the confirmation keeps the entry', async () => {
  const { readEntries } = await renderDiary({ entries: [createEntry()] });
  await pressButton(/^Headache/);

  await pressButton('Delete entry');
  await pressButton('Cancel');

  expect(await readEntries()).toHaveLength(1);
});

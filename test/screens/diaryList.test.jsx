import { act, screen, waitFor } from '@testing-library/react-native';

import { getSessionStore } from '../../src/services/account/session';
import { getDiaryDatabaseName } from '../../src/services/diary/diary';
import { fillField, pressButton, pressControl } from '../support/app/controls';
import {
  launchWithDiary,
  openDiaryTab,
  renderDiary,
} from '../support/app/diary';
import { createEntry } from '../support/data/diaryEntries';

const ENTRIES = [
  createEntry({ title: 'Náusea', severity: 2, at: '2027-03-07T14:20-05:00' }),
  createEntry({ title: 'Headache', severity: 4 }),
  createEntry({
    type: 'medication',
    title: 'Study tablet',
    dose: '10 mg',
    at: '2027-03-08T07:30-05:00',
  }),
];
const ROW_TEXT = /^(Today|Yesterday|Náusea|Headache|Study tablet)$/;

const expectRows = expected =>
  waitFor(() =>
    expect(
      screen.queryAllByText(ROW_TEXT).map(text => text.props.children),
    ).toEqual(expected),
  );

const signOut = platform => act(() => getSessionStore(platform).signOut());

const signIn = (platform, { email, password }) =>
  act(() => getSessionStore(platform).signIn({ email, password }));

test('groups entries by day, newest first', async () => {
  await renderDiary({ entries: ENTRIES });

  await expectRows([
    'Today',
    'Headache',
    'Study tablet',
    'Yesterday',
    'Náusea',
  ]);
});

test('filters by type', async () => {
  await renderDiary({ entries: ENTRIES });

  await pressControl('radio', 'Medications');

  await expectRows(['Today', 'Study tablet']);
});

test('searches without regard to case or accents', async () => {
  await renderDiary({ entries: ENTRIES });

  await fillField('Search your diary', 'NAUS');

  await expectRows(['Yesterday', 'Náusea']);
});

test('offers to clear a search that matches nothing', async () => {
  await renderDiary({ entries: ENTRIES });
  await fillField('Search your diary', 'vertigo');

  await pressButton('Show all entries');

  expect(await screen.findByText('Headache')).toBeOnTheScreen();
});

test('says only once that the diary has no backup', async () => {
  const { relaunch } = await renderDiary();
  await pressButton('Got it');

  await relaunch();
  await openDiaryTab();

  await screen.findByText('No entries yet');
  expect(screen.queryByText('Your diary has no backup')).toBeNull();
});

test('explains a missing key and offers no way to write', async () => {
  const { relaunch, user } = await launchWithDiary({ entries: ENTRIES });
  const keyName = `databaseKey:${getDiaryDatabaseName(user.id)}`;

  await relaunch({
    beforeLaunch: ({ secureStorage }) => secureStorage.removeItem(keyName),
  });
  await openDiaryTab();

  expect(await screen.findByText(/no longer find the key/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New entry' })).toBeNull();
});

test('a second account sees none of the entries, and the first sees them again', async () => {
  const { api, platform, user } = await renderDiary({ entries: ENTRIES });
  const otherUser = api.addUser();
  api.addEnrolment({ participantId: otherUser.id });
  await screen.findByText('Headache');

  await signOut(platform);
  await signIn(platform, otherUser);
  await openDiaryTab();
  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();

  await signOut(platform);
  await signIn(platform, user);
  await openDiaryTab();
  await expectRows([
    'Today',
    'Headache',
    'Study tablet',
    'Yesterday',
    'Náusea',
  ]);
});

test('keeps entries out of the stored query cache', async () => {
  const { platform } = await renderDiary({ entries: ENTRIES });
  await pressButton(/^Headache/);
  await screen.findByDisplayValue('Headache');

  const { database } = getSessionStore(platform).getState().account;
  const { rows } = await database.execute('SELECT * FROM query_cache');

  expect(rows).not.toEqual([]);
  expect(JSON.stringify(rows)).not.toContain('Headache');
});

test('sign-out removes entries from memory', async () => {
  const { platform } = await renderDiary({ entries: ENTRIES });
  await screen.findByText('Headache');
  const { queryClient } = getSessionStore(platform).getState().account;

  await signOut(platform);

  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(
    'Headache',
  );
});

describe('after withdrawal', () => {
  const openEndedDiary = async () => {
    const app = await launchWithDiary({ entries: ENTRIES });
    app.withdraw();
    await pressButton(/diary/i);
    await screen.findByText('Headache');
    return app;
  };

  test('lists every entry and offers no new one', async () => {
    await openEndedDiary();

    await expectRows([
      'Today',
      'Headache',
      'Study tablet',
      'Yesterday',
      'Náusea',
    ]);
    expect(screen.queryByRole('button', { name: 'New entry' })).toBeNull();
  });

  test('opens an entry without Save or Delete', async () => {
    await openEndedDiary();

    await pressButton(/^Headache/);

    expect(await screen.findByText('Severe, 4 of 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
  });

  test('still exports', async () => {
    const { platform } = await openEndedDiary();

    await pressButton('Share');
    await screen.findByText('3 entries');
    await pressButton('Export PDF');

    await waitFor(() => expect(platform.share.getShares()).toHaveLength(1));
  });

  test('goes back to the ended screen', async () => {
    await openEndedDiary();

    await pressButton('Back');

    expect(
      await screen.findByText('Your study participation has ended'),
    ).toBeOnTheScreen();
  });
});

import { createStandInPlatform } from '../../../dev/standIns';
import { listEntries } from '../../../src/database/diary/entryQueries';
import { getDiary } from '../../../src/services/diary/diary';
import { insertEntries } from '../data/diaryEntries';

export const USER_ID = 'participant-1';

export const seedDiary = (diary, entries) =>
  diary.write(transaction => insertEntries(transaction, entries));

export const readAllEntries = diary =>
  diary.read(database => listEntries(database, { limit: -1 }));

/** Returns `{platform, diary}` on stand-ins. Pass the same `storage` to relaunch. */
export const openDiary = async ({ storage, entries = [] } = {}) => {
  const platform = createStandInPlatform({ server: {}, storage });
  await platform.files.prepareDirectories();
  const diary = getDiary({ platform, userId: USER_ID });
  if (entries.length > 0) {
    await seedDiary(diary, entries);
  }
  return { platform, diary };
};

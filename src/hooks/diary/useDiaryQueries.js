import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { findLatestDraft } from '../../database/diary/drafts';
import {
  listEntriesInRange,
  readDateBounds,
  readEntryPage,
} from '../../database/diary/entryQueries';
import { loadEditorData } from '../../services/diary/entries';
import { useDiary, useDiaryLock } from './useDiary';

const DIARY_KEY = 'diary';

// Diary queries have no meta.persist, and leave memory with their screen.
const useSharedOptions = () => ({
  enabled: useDiaryLock().isUnlocked,
  staleTime: 0,
  gcTime: 0,
});

const selectEntries = data => data.pages.flatMap(page => page.entries);

/** Returns the infinite query of the matching entries, newest first. */
export const useDiaryEntries = filter => {
  const diary = useDiary();
  return useInfiniteQuery({
    ...useSharedOptions(),
    queryKey: [DIARY_KEY, 'entries', filter],
    queryFn: ({ pageParam: cursor }) =>
      diary.read(database => readEntryPage(database, { ...filter, cursor })),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    select: selectEntries,
  });
};

/** Returns the query of `{firstDate, lastDate, latestDraft}`. */
export const useDiaryOverview = () => {
  const diary = useDiary();
  return useQuery({
    ...useSharedOptions(),
    queryKey: [DIARY_KEY, 'overview'],
    queryFn: () =>
      diary.read(async database => ({
        ...(await readDateBounds(database)),
        latestDraft: await findLatestDraft(database),
      })),
  });
};

export const useEntriesInRange = range => {
  const diary = useDiary();
  return useQuery({
    ...useSharedOptions(),
    queryKey: [DIARY_KEY, 'range', range],
    queryFn: () => diary.read(database => listEntriesInRange(database, range)),
  });
};

/** Loads once for each opening of the editor, whose form then holds the values. */
export const useEditorData = entryId => {
  const diary = useDiary();
  return useQuery({
    ...useSharedOptions(),
    queryKey: ['diaryEditor', entryId],
    queryFn: () => loadEditorData(diary, entryId),
    staleTime: Infinity,
  });
};

/** Returns a function that refetches the diary's lists after a write. */
export const useRefreshDiary = () => {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [DIARY_KEY] }),
    [queryClient],
  );
};

/** Returns a function that drops the diary's cached entries. */
export const useResetDiary = () => {
  const queryClient = useQueryClient();
  return () => queryClient.resetQueries({ queryKey: [DIARY_KEY] });
};

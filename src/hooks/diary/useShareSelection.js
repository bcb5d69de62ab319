import { useMemo, useState } from 'react';

import { toggleItem } from '../../utils/collections';

/** Tracks which types and single entries the participant leaves out of `entries`. */
export const useShareSelection = entries => {
  const [excludedTypes, setExcludedTypes] = useState([]);
  const [excludedIds, setExcludedIds] = useState([]);

  const selectableEntries = useMemo(
    () => (entries ?? []).filter(entry => !excludedTypes.includes(entry.type)),
    [entries, excludedTypes],
  );
  const includedEntries = useMemo(
    () => selectableEntries.filter(entry => !excludedIds.includes(entry.id)),
    [selectableEntries, excludedIds],
  );

  return {
    excludedTypes,
    excludedIds,
    selectableEntries,
    includedEntries,
    toggleType: type => setExcludedTypes(types => toggleItem(types, type)),
    toggleEntry: id => setExcludedIds(ids => toggleItem(ids, id)),
  };
};

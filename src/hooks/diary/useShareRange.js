import { useState } from 'react';

import {
  findLastVisitDate,
  getPresetRanges,
} from '../../utils/diary/shareRange';
import { useFormatters } from '../useFormatters';
import { useNow } from '../useNow';
import { useOwnVisits } from '../visits/useOwnVisits';
import { useDiaryOverview } from './useDiaryQueries';

/** The Share View's dates: a preset's, or a custom range, with no `preset`. */
export const useShareRange = (initialPreset = 'sinceLastVisit') => {
  const { getDate } = useFormatters();
  const today = getDate(useNow());
  const { data: visits = [] } = useOwnVisits();
  const { data: overview } = useDiaryOverview();
  const [selection, setSelection] = useState({ preset: initialPreset });

  const lastVisitDate = findLastVisitDate({ visits, today, getDate });
  const presetRanges = getPresetRanges({ ...overview, today, lastVisitDate });

  return {
    range: selection.range ?? presetRanges[selection.preset],
    preset: selection.preset,
    hasLastVisit: lastVisitDate !== null,
    selectRange: range => setSelection({ range }),
    selectPreset: preset => setSelection({ preset }),
  };
};

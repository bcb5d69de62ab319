import { useState } from 'react';

import {
  findLastVisitDate,
  getPresetRanges,
} from '../../utils/diary/shareRange';
import { useFormatters } from '../useFormatters';
import { useNow } from '../useNow';
import { useOwnVisits } from '../useOwnVisits';
import { useDiaryOverview } from './useDiaryQueries';

/** The Share View's dates: those of a preset, or of the preset 'custom'. */
export const useShareRange = (initialPreset = 'sinceLastVisit') => {
  const { getDate } = useFormatters();
  const today = getDate(useNow());
  const { data: visits = [] } = useOwnVisits();
  const { data: overview } = useDiaryOverview();
  const [selection, setSelection] = useState({ preset: initialPreset });

  const lastVisitDate = findLastVisitDate({ visits, today, getDate });
  const presetRanges = getPresetRanges({ ...overview, today, lastVisitDate });
  const range = selection.range ?? presetRanges[selection.preset];
  const selectRange = customRange =>
    setSelection({ preset: 'custom', range: customRange });

  return {
    range,
    preset: selection.preset,
    hasLastVisit: lastVisitDate !== null,
    selectRange,
    selectPreset: preset =>
      preset === 'custom' ? selectRange(range) : setSelection({ preset }),
  };
};

import { useQuery } from '@tanstack/react-query';

import {
  createStudy,
  fetchStudies,
  fetchStudy,
  fetchStudySummary,
  updateStudy,
} from '../../api/studies';
import { useAccount } from '../../contexts/AccountContext';
import { getInitialRowOptions } from '../../services/queries/listCache';
import { useAccountMutation } from '../useAccountMutation';

const getStudyKey = studyId => ['studies', 'detail', studyId];

export const useStudies = () => {
  const { http } = useAccount();
  return useQuery({
    queryKey: ['studies', 'list'],
    queryFn: () => fetchStudies(http),
    meta: { persist: true },
  });
};

export const useStudy = studyId => {
  const { http, queryClient } = useAccount();
  return useQuery({
    ...getInitialRowOptions(queryClient, 'studies', studyId),
    queryKey: getStudyKey(studyId),
    queryFn: () => fetchStudy(http, studyId),
  });
};

/** @param {string} today The study's date; the counts are refetched when it changes. */
export const useStudySummary = (studyId, today) => {
  const { http } = useAccount();
  return useQuery({
    queryKey: ['studies', 'summary', studyId, today],
    queryFn: () => fetchStudySummary(http, studyId),
  });
};

const useStudyMutation = mutationFn => {
  const { queryClient } = useAccount();
  return useAccountMutation({
    mutationFn,
    invalidates: ['studies', 'visits', 'auditEvents'],
    onSuccess: study => queryClient.setQueryData(getStudyKey(study.id), study),
  });
};

export const useCreateStudy = () => useStudyMutation(createStudy);

export const useUpdateStudy = () => useStudyMutation(updateStudy);

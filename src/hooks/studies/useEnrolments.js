import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import {
  createEnrolment,
  fetchEnrolment,
  fetchEnrolments,
  reissueCode,
  updateEnrolment,
  withdrawEnrolment,
} from '../../api/enrolments';
import { useAccount } from '../../contexts/AccountContext';
import { getInitialRowOptions } from '../../services/queries/listCache';
import {
  CURSOR_PAGINATION,
  getPageItems,
} from '../../services/queries/pagination';
import { useAccountMutation } from '../useAccountMutation';
import { useDebouncedValue } from '../useDebouncedValue';

const MAX_SEARCH_LENGTH = 120;
const SEARCH_GC_TIME_MS = 60000;

const getEnrolmentKey = enrolmentId => ['enrolments', 'detail', enrolmentId];

/** Returns an infinite query whose data is the loaded enrolments, by participant number. */
export const useEnrolments = ({ studyId, status, searchText = '' }) => {
  const { http } = useAccount();
  const search =
    useDebouncedValue(searchText.trim().slice(0, MAX_SEARCH_LENGTH)) ||
    undefined;
  const filters = { studyId, status, search };
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...(search && { gcTime: SEARCH_GC_TIME_MS }),
    queryKey: ['enrolments', 'list', filters],
    queryFn: ({ pageParam }) =>
      fetchEnrolments(http, { ...filters, cursor: pageParam }),
    select: getPageItems,
    placeholderData: keepPreviousData,
  });
};

export const useEnrolment = enrolmentId => {
  const { http, queryClient } = useAccount();
  return useQuery({
    ...getInitialRowOptions(queryClient, 'enrolments', enrolmentId),
    queryKey: getEnrolmentKey(enrolmentId),
    queryFn: () => fetchEnrolment(http, enrolmentId),
  });
};

const useEnrolmentMutation = mutationFn => {
  const { queryClient } = useAccount();
  return useAccountMutation({
    mutationFn,
    invalidates: [
      'enrolments',
      'studies',
      'visits',
      'actionItems',
      'auditEvents',
    ],
    onSuccess: enrolment =>
      queryClient.setQueryData(getEnrolmentKey(enrolment.id), enrolment),
  });
};

export const useCreateEnrolment = () => useEnrolmentMutation(createEnrolment);

export const useUpdateEnrolment = () => useEnrolmentMutation(updateEnrolment);

export const useReissueCode = () => useEnrolmentMutation(reissueCode);

export const useWithdrawEnrolment = () =>
  useEnrolmentMutation(withdrawEnrolment);

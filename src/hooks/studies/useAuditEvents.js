import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { fetchAuditEvents } from '../../api/auditEvents';
import { useAccount } from '../../contexts/AccountContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { shareAuditTrail } from '../../services/auditExport';
import {
  CURSOR_PAGINATION,
  getPageItems,
} from '../../services/queries/pagination';

/** @param filters `{studyId, visitId, enrolmentId}` */
export const useAuditEvents = filters => {
  const { http } = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['auditEvents', filters],
    queryFn: ({ pageParam }) =>
      fetchAuditEvents(http, { ...filters, cursor: pageParam }),
    select: getPageItems,
    staleTime: 0,
  });
};

/** Returns a mutation that takes {studyId, title}. */
export const useShareAuditTrail = () => {
  const platform = usePlatform();
  const account = useAccount();
  return useMutation({
    mutationFn: options => shareAuditTrail({ platform, account, ...options }),
  });
};

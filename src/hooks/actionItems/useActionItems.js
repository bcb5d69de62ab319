import { useQuery } from '@tanstack/react-query';

import {
  declineRescheduleRequest,
  fetchActionItems,
  markParticipantContacted,
} from '../../api/actionItems';
import { useAccount } from '../../contexts/AccountContext';
import { MINUTE_MS } from '../../utils/timeZones';
import { useAccountMutation } from '../useAccountMutation';
import { useIsForeground } from '../useIsForeground';
import { VISIT_RESOURCES } from '../visits/useVisits';

export const useActionItems = studyId => {
  const { http } = useAccount();
  return useQuery({
    queryKey: ['actionItems', studyId],
    queryFn: () => fetchActionItems(http, studyId),
    // Items also arise from time passing, which no event announces.
    refetchInterval: useIsForeground() && MINUTE_MS,
  });
};

export const useDeclineRescheduleRequest = () =>
  useAccountMutation({
    mutationFn: declineRescheduleRequest,
    invalidates: VISIT_RESOURCES,
  });

export const useMarkParticipantContacted = () =>
  useAccountMutation({
    mutationFn: markParticipantContacted,
    invalidates: VISIT_RESOURCES,
  });

import { useQuery } from '@tanstack/react-query';

import {
  createVisitTemplate,
  createVisitsFromTemplates,
  deleteVisitTemplate,
  fetchScheduleProposal,
  fetchVisitTemplates,
  updateVisitTemplate,
} from '../../api/protocol';
import { useAccount } from '../../contexts/AccountContext';
import { useAccountMutation } from '../useAccountMutation';
import { useSaveRow } from '../useSaveRow';
import { VISIT_RESOURCES } from './useVisits';

const invalidates = ['visitTemplates'];

export const useVisitTemplates = studyId => {
  const { http } = useAccount();
  return useQuery({
    queryKey: ['visitTemplates', studyId],
    queryFn: () => fetchVisitTemplates(http, studyId),
  });
};

export const useSaveVisitTemplate = existingTemplate =>
  useSaveRow({
    existingRow: existingTemplate,
    createRow: createVisitTemplate,
    updateRow: updateVisitTemplate,
    invalidates,
  });

export const useDeleteVisitTemplate = () =>
  useAccountMutation({ mutationFn: deleteVisitTemplate, invalidates });

/** The key is under `visits`, because a booking changes each item's isAlreadyBooked. */
export const useScheduleProposal = params => {
  const { http } = useAccount();
  return useQuery({
    queryKey: ['visits', 'proposal', params],
    queryFn: () => fetchScheduleProposal(http, params),
    enabled: Boolean(params.baselineDate),
    gcTime: 0,
  });
};

export const useCreateVisitsFromTemplates = () =>
  useAccountMutation({
    mutationFn: createVisitsFromTemplates,
    invalidates: VISIT_RESOURCES,
  });

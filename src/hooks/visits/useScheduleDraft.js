import { useState } from 'react';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { createDraftVisit } from '../../utils/visits/scheduleDraft';
import {
  useCreateVisitsFromTemplates,
  useScheduleProposal,
} from './useProtocol';

/** Holds the baseline date and adjustments of one enrolment's protocol visits until they are booked. */
export const useScheduleDraft = enrolmentId => {
  const [baselineDate, setBaselineDate] = useState('');
  const [adjustmentsByTemplateId, setAdjustments] = useState({});
  // Visit ids derive from this, so a retry sends the same ones.
  const [draftId] = useState(createUuid);
  const proposalQuery = useScheduleProposal({ enrolmentId, baselineDate });
  const booking = useCreateVisitsFromTemplates();

  const drafts = (proposalQuery.data ?? []).map(proposedVisit =>
    createDraftVisit(
      proposedVisit,
      adjustmentsByTemplateId[proposedVisit.templateId],
    ),
  );
  const includedDrafts = drafts.filter(draft => draft.isIncluded);

  const toScheduledVisit = ({ templateId, start, reason }) => ({
    id: deriveUuid(templateId, draftId),
    templateId,
    startsAt: start.startsAt,
    reason,
  });

  return {
    baselineDate,
    proposalQuery,
    drafts,
    includedDrafts,
    hasAdjustments: Object.keys(adjustmentsByTemplateId).length > 0,
    bookingError: booking.error,
    changeBaselineDate: date => {
      setBaselineDate(date);
      setAdjustments({});
    },
    adjustVisit: (templateId, adjustment) =>
      setAdjustments({ ...adjustmentsByTemplateId, [templateId]: adjustment }),
    bookVisits: options =>
      booking.mutate(
        {
          enrolmentId,
          baselineDate,
          visits: includedDrafts.map(toScheduledVisit),
        },
        options,
      ),
    isBooking: booking.isPending,
  };
};

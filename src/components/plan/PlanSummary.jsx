import { useTranslation } from 'react-i18next';

import { useActiveEnrolments } from '../../hooks/account/useMe';
import { getStudyProgress } from '../../utils/visits/plan';
import { EmptyState, Notice } from '../common';
import NextVisitCard from './NextVisitCard';
import ProgressCard from './ProgressCard';

/** The top of Plan: the next visit and the progress through each study. */
const PlanSummary = ({ visits, nextVisit, now, onOpenVisit }) => {
  const { t } = useTranslation();
  const enrolments = useActiveEnrolments();

  if (visits.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        badgeIcon="time-outline"
        title={t('plan.emptyTitle')}
        message={t('plan.emptyMessage')}
      />
    );
  }

  return (
    <>
      {nextVisit ? (
        <NextVisitCard
          visit={nextVisit}
          now={now}
          onPress={() => onOpenVisit(nextVisit)}
        />
      ) : (
        <Notice
          icon="calendar-outline"
          title={t('plan.nothingAhead')}
          message={t('plan.emptyMessage')}
        />
      )}
      {enrolments.map(({ study }) => {
        const progress = getStudyProgress(visits, study.id);
        const title = enrolments.length > 1 ? study.name : t('plan.progress');
        return (
          progress.totalCount > 1 && (
            <ProgressCard key={study.id} title={title} {...progress} />
          )
        );
      })}
    </>
  );
};

export default PlanSummary;

import { useTranslation } from 'react-i18next';

import { getVisitDisplayStatus } from '../../utils/visits/visits';
import { StatusChip } from '../common';

const TONES_BY_STATUS = {
  scheduled: 'primary',
  rescheduled: 'warning',
  cancelled: 'error',
  missed: 'error',
  completed: 'neutral',
  past: 'neutral',
};

const VisitStatusChip = ({ visit, now, tone }) => {
  const { t } = useTranslation();
  const status = getVisitDisplayStatus(visit, now);
  return (
    <StatusChip
      label={t(`visits.status.${status}`)}
      tone={tone ?? TONES_BY_STATUS[status]}
    />
  );
};

export default VisitStatusChip;

import { useTranslation } from 'react-i18next';

import { hasVisitStarted, isVisitOpen } from '../../utils/visits/visits';
import { FormSelectField } from '../common';

const OUTCOMES = ['completed', 'missed'];

const StatusField = ({ control, visit }) => {
  const { t } = useTranslation();
  // Only the server sets `rescheduled`, so it is offered only as the current value.
  const openStatus = isVisitOpen(visit) ? visit.status : 'scheduled';

  const validateStatus = (status, { start }) =>
    !OUTCOMES.includes(status) ||
    hasVisitStarted(start, Date.now()) ||
    t('errors.visit_not_started');

  return (
    <FormSelectField
      control={control}
      name="status"
      rules={{ validate: validateStatus }}
      label={t('coordinator.visit.fields.status')}
      options={[openStatus, ...OUTCOMES, 'cancelled'].map(value => ({
        value,
        label: t(`visits.status.${value}`),
      }))}
    />
  );
};

export default StatusField;

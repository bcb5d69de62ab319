import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { getReminderTime } from '../../utils/visits/visits';
import { Notice } from '../common';

const ReminderPreview = ({ offsetMin, startsAt, timeZone }) => {
  const { t } = useTranslation();
  const formatters = useFormatters(timeZone);
  const now = useNow();
  const title = t('coordinator.instruction.reminder', {
    offset: formatters.formatReminderOffset(offsetMin),
  });

  if (!startsAt) {
    return <Notice tone="accent" icon="alarm-outline" title={title} />;
  }
  const dueAt = getReminderTime(startsAt, offsetMin);
  const hasPassed = dueAt <= now;
  return (
    <Notice
      tone={hasPassed ? 'warning' : 'accent'}
      icon="alarm-outline"
      title={title}
      message={t(
        `coordinator.instruction.${hasPassed ? 'passed' : 'preview'}`,
        {
          time: formatters.formatDateAtTime(dueAt),
          zone: formatters.formatZoneName(timeZone),
        },
      )}
    />
  );
};

export default ReminderPreview;

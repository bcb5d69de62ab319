import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { IconText } from '../common';
import ReminderLine from '../visits/ReminderLine';

/** When an instruction's reminder is due, with the clock time if startsAt is known. */
const InstructionTiming = ({ offsetMin, startsAt, timeZone }) => {
  const { t } = useTranslation();
  const { formatReminderOffset } = useFormatters();
  return startsAt ? (
    <ReminderLine
      startsAt={startsAt}
      offsetMin={offsetMin}
      timeZone={timeZone}
    />
  ) : (
    <IconText icon="alarm-outline">
      {t('coordinator.instruction.reminder', {
        offset: formatReminderOffset(offsetMin),
      })}
    </IconText>
  );
};

export default InstructionTiming;

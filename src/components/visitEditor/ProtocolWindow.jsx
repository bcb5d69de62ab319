import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { createTextRules } from '../../utils/textRules';
import { isOutsideWindow } from '../../utils/visits/visitContent';
import { isReasonRequired } from '../../utils/visits/visitForm';
import { FormTextField, IconText, Notice } from '../common';

const REASON_RULES = createTextRules(500);

/** The visit's protocol window, and the reason field for a move out of it. */
const ProtocolWindow = ({ control, visit, start }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const windowText = t(
    `coordinator.window.${
      visit.windowStart === visit.windowEnd ? 'day' : 'range'
    }`,
    {
      start: formatDate(visit.windowStart),
      end: formatDate(visit.windowEnd),
    },
  );

  if (!isOutsideWindow(visit, start.date)) {
    return <IconText icon="flag-outline">{windowText}</IconText>;
  }
  return (
    <>
      <Notice
        tone="warning"
        title={t('coordinator.window.outside')}
        message={windowText}
      />
      {isReasonRequired(visit, start) && (
        <FormTextField
          control={control}
          name="reason"
          rules={{
            validate: (reason, values) =>
              !isReasonRequired(visit, values.start) ||
              REASON_RULES.validate(reason),
          }}
          label={t('coordinator.window.reason')}
          hint={t('coordinator.window.reasonHint')}
          multiline
        />
      )}
    </>
  );
};

export default ProtocolWindow;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import {
  isDraftInPast,
  listDraftFlags,
} from '../../utils/visits/scheduleDraft';
import {
  CardGroup,
  ListRow,
  Notice,
  SectionHeader,
  StatusChip,
} from '../common';
import AdjustVisitDialog from './AdjustVisitDialog';

const TONES_BY_FLAG = {
  alreadyBooked: 'neutral',
  excluded: 'neutral',
  needsTime: 'error',
  past: 'warning',
  outsideWindow: 'warning',
  weekend: 'warning',
  movedFromWeekend: 'info',
  adjusted: 'accent',
};

const DraftVisitRow = ({ draft, now, onPress }) => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const flags = listDraftFlags(draft, now);
  const getFlagLabel = flag => t(`protocol.booking.flags.${flag}`);
  const startText =
    !draft.isAlreadyBooked &&
    t('time.dateAndTime', {
      date: formatDate(draft.start.date, 'mediumWithYear'),
      time: formatTime(draft.start.time),
    });

  return (
    <ListRow
      title={draft.title}
      subtitle={startText}
      label={[draft.title, startText, ...flags.map(getFlagLabel)].join(', ')}
      onPress={draft.isAlreadyBooked ? undefined : onPress}
    >
      {flags.length > 0 && (
        <View style={styles.flags}>
          {flags.map(flag => (
            <StatusChip
              key={flag}
              label={getFlagLabel(flag)}
              tone={TONES_BY_FLAG[flag]}
            />
          ))}
        </View>
      )}
    </ListRow>
  );
};

/** @param {Function} props.onAdjust Called with a template id and its adjustment. */
const DraftVisitList = ({ drafts, timeZone, onAdjust }) => {
  const { t } = useTranslation();
  const now = useNow();
  const [openDraft, setOpenDraft] = useState(null);
  const pastCount = drafts.filter(
    draft => draft.isIncluded && isDraftInPast(draft, now),
  ).length;

  const handleConfirm = adjustment => {
    onAdjust(openDraft.templateId, adjustment);
    setOpenDraft(null);
  };

  return (
    <>
      {pastCount > 0 && (
        <Notice
          tone="warning"
          title={t('protocol.booking.pastCount', { count: pastCount })}
          message={t('protocol.booking.pastMessage')}
        />
      )}
      <SectionHeader title={t('protocol.booking.review')} />
      <CardGroup>
        {drafts.map(draft => (
          <DraftVisitRow
            key={draft.templateId}
            draft={draft}
            now={now}
            onPress={() => setOpenDraft(draft)}
          />
        ))}
      </CardGroup>
      {openDraft && (
        <AdjustVisitDialog
          draft={openDraft}
          timeZone={timeZone}
          onConfirm={handleConfirm}
          onDismiss={() => setOpenDraft(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  flags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});

export default DraftVisitList;

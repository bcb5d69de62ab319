import { useTranslation } from 'react-i18next';

import { useHasSeveralStudies } from '../../hooks/studies/useStudyLabel';
import { useMarkVisitSeen } from '../../hooks/visits/useVisitReplies';
import { hasVisitStarted, isVisitUpcoming } from '../../utils/visits/visits';
import {
  Card,
  CardGroup,
  ListRow,
  Notice,
  NumberBadge,
  SectionHeader,
  Stack,
  Text,
  useIsCompact,
} from '../common';
import InstructionChecklist from './InstructionChecklist';
import ReminderLine from './ReminderLine';
import VisitFacts from './VisitFacts';
import VisitReplyCard from './VisitReplyCard';
import VisitStatusChip from './VisitStatusChip';

const UpcomingSections = ({ visit, now }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('visits.prepare')} />
      <InstructionChecklist visit={visit} now={now} />
      {!hasVisitStarted(visit, now) && <VisitReplyCard visit={visit} />}
      {visit.visitReminderOffsetsMin.length > 0 && (
        <Card>
          <Text variant="rowTitle">{t('visits.visitReminders')}</Text>
          {visit.visitReminderOffsetsMin.map(offsetMin => (
            <ReminderLine
              key={offsetMin}
              startsAt={visit.startsAt}
              offsetMin={offsetMin}
            />
          ))}
        </Card>
      )}
    </>
  );
};

const PastInstructions = ({ instructions }) => {
  const { t } = useTranslation();
  return (
    instructions.length > 0 && (
      <>
        <SectionHeader title={t('visits.pastInstructions')} />
        <CardGroup>
          {instructions.map(({ id, text }, index) => (
            <ListRow
              key={id}
              title={text}
              leading={<NumberBadge number={index + 1} />}
            />
          ))}
        </CardGroup>
      </>
    )
  );
};

/** The body of Visit Detail. A cancelled visit shows no instruction, so that none is followed. */
const VisitDetails = ({ visit, now }) => {
  const { t } = useTranslation();
  const hasSeveralStudies = useHasSeveralStudies();
  const isCompact = useIsCompact();
  useMarkVisitSeen(visit);
  const isCancelled = visit.status === 'cancelled';
  const isUpcoming = isVisitUpcoming(visit, now);

  return (
    <>
      <Stack gap="sm">
        <VisitStatusChip visit={visit} now={now} />
        <Text variant={isCompact ? 'headline' : 'title'} role="heading">
          {visit.title}
        </Text>
        {hasSeveralStudies && (
          <Text variant="secondary">{visit.studyName}</Text>
        )}
      </Stack>
      {isCancelled && (
        <Notice
          tone="error"
          icon="close-circle"
          title={t('visits.cancelledTitle')}
          message={t('visits.cancelledMessage')}
        />
      )}
      <VisitFacts visit={visit} />
      {isUpcoming && <UpcomingSections visit={visit} now={now} />}
      {!isUpcoming && !isCancelled && (
        <PastInstructions instructions={visit.instructions} />
      )}
    </>
  );
};

export default VisitDetails;

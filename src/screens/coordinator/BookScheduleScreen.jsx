import { useTranslation } from 'react-i18next';

import {
  DateField,
  EmptyState,
  Notice,
  Screen,
  useConfirm,
} from '../../components/common';
import SubmitButton from '../../components/forms/SubmitButton';
import ParticipantCard from '../../components/participants/ParticipantCard';
import DraftVisitList from '../../components/protocol/DraftVisitList';
import QueryScreen from '../../components/query/QueryScreen';
import QueryView from '../../components/query/QueryView';
import { useEnrolment } from '../../hooks/studies/useEnrolments';
import { useStudy } from '../../hooks/studies/useStudies';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useVisitTemplates } from '../../hooks/visits/useProtocol';
import { useScheduleDraft } from '../../hooks/visits/useScheduleDraft';
import { getErrorMessage } from '../../utils/errorMessages';

const BaselineField = ({ schedule, timeZone }) => {
  const { t } = useTranslation();
  const { formatZoneName } = useFormatters();
  const confirm = useConfirm();

  const confirmReset = () =>
    confirm({
      title: t('protocol.booking.resetTitle'),
      message: t('protocol.booking.resetMessage'),
      confirmLabel: t('protocol.booking.resetConfirm'),
    });

  const handleChange = async date => {
    if (
      date !== schedule.baselineDate &&
      (!schedule.hasAdjustments || (await confirmReset()))
    ) {
      schedule.changeBaselineDate(date);
    }
  };

  return (
    <DateField
      label={t('protocol.booking.baseline')}
      hint={t('protocol.booking.baselineHint', {
        zone: formatZoneName(timeZone),
      })}
      value={schedule.baselineDate}
      onChange={handleChange}
    />
  );
};

const BookingFooter = ({ schedule }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const closeEditor = useCloseEditor(schedule.hasAdjustments);
  const { includedDrafts, bookingError } = schedule;
  const count = includedDrafts.length;
  const needsTime = includedDrafts.some(draft => draft.start.startsAt === null);

  const onSuccess = visits =>
    closeEditor(t('protocol.booking.booked', { count: visits.length }));

  return (
    <>
      {needsTime && (
        <Notice tone="error" message={t('protocol.booking.needsTime')} />
      )}
      <SubmitButton
        errorMessage={bookingError && getErrorMessage(bookingError)}
        label={t('protocol.booking.book', { count })}
        loading={schedule.isBooking}
        disabled={isOffline || needsTime || count === 0}
        onPress={() => schedule.bookVisits({ onSuccess })}
      />
    </>
  );
};

const ScheduleForm = ({ title, timeZone, enrolmentId }) => {
  const { data: enrolment } = useEnrolment(enrolmentId);
  const schedule = useScheduleDraft(enrolmentId);
  return (
    <Screen title={title} footer={<BookingFooter schedule={schedule} />}>
      {enrolment && (
        <ParticipantCard
          name={enrolment.displayName}
          number={enrolment.participantNumber}
        />
      )}
      <BaselineField schedule={schedule} timeZone={timeZone} />
      {schedule.baselineDate !== '' && (
        <QueryView query={schedule.proposalQuery}>
          {() => (
            <DraftVisitList
              drafts={schedule.drafts}
              timeZone={timeZone}
              onAdjust={schedule.adjustVisit}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
};

const BookScheduleScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { studyId, enrolmentId } = route.params;
  const studyQuery = useStudy(studyId);
  const templatesQuery = useVisitTemplates(studyId);
  const title = t('coordinator.participant.bookSchedule');

  if (templatesQuery.data?.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="list-outline"
          badgeIcon="add-outline"
          title={t('protocol.emptyTitle')}
          message={t('protocol.emptyMessage')}
          actionLabel={t('coordinator.study.protocol')}
          onAction={() => navigation.navigate('ProtocolSchedule', { studyId })}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen query={studyQuery} title={title}>
      {study => (
        <ScheduleForm
          title={title}
          timeZone={study.timezone}
          enrolmentId={enrolmentId}
        />
      )}
    </QueryScreen>
  );
};

export default BookScheduleScreen;

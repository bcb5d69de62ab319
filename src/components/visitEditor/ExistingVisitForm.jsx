import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useVisitEditor } from '../../hooks/visits/useVisitEditor';
import { getFirstName } from '../../utils/visits/visitForm';
import { Notice, Screen } from '../common';
import SaveFooter from '../forms/SaveFooter';
import ParticipantCard from '../participants/ParticipantCard';
import ConflictDialog from './ConflictDialog';
import ReplyStatus from './ReplyStatus';
import VisitFields from './VisitFields';
import VisitMenu from './VisitMenu';

const ExistingVisitForm = ({ latestVisit, timeZone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { studyId, enrolmentId, participantName, participantNumber } =
    latestVisit;
  const name = participantName
    ? getFirstName(participantName)
    : participantNumber;
  const editor = useVisitEditor({ latestVisit, timeZone, name });

  return (
    <Screen
      title={t('coordinator.visit.edit')}
      actions={
        <VisitMenu
          visit={latestVisit}
          name={name}
          onCancelVisit={editor.cancelVisit}
          onVoided={() => editor.closeEditor(t('coordinator.void.done'))}
        />
      }
      footer={
        <SaveFooter
          control={editor.control}
          label={
            editor.willNotify
              ? t('coordinator.visit.saveAndNotify', { name })
              : t('common.save')
          }
          onPress={editor.saveVisit}
        />
      }
    >
      {editor.isOutdated && (
        <Notice
          tone="warning"
          title={t('coordinator.conflict.notice')}
          actionLabel={t('coordinator.conflict.review')}
          onAction={() => editor.setIsReviewing(true)}
        />
      )}
      <ParticipantCard
        name={participantName}
        number={participantNumber}
        onPress={() =>
          navigation.navigate('ParticipantDetail', { studyId, enrolmentId })
        }
      />
      <ReplyStatus visit={latestVisit} name={name} />
      <VisitFields
        control={editor.control}
        visit={editor.baseVisit}
        timeZone={timeZone}
      />
      {editor.isReviewing && (
        <ConflictDialog
          baseVisit={editor.baseVisit}
          latestVisit={latestVisit}
          editedFields={editor.editedFields}
          timeZone={timeZone}
          onKeepEdits={editor.keepEdits}
          onDiscardEdits={editor.discardEdits}
          onDismiss={() => editor.setIsReviewing(false)}
        />
      )}
    </Screen>
  );
};

export default ExistingVisitForm;

import StudyContactsScreen from '../../screens/participant/StudyContactsScreen';
import TrialCardScreen from '../../screens/participant/TrialCardScreen';
import VisitDetailScreen from '../../screens/participant/VisitDetailScreen';
import ParticipantTabs from '../ParticipantTabs';

export const PARTICIPANT_SCREENS = {
  ParticipantTabs,
  VisitDetail: VisitDetailScreen,
  StudyContacts: StudyContactsScreen,
  TrialCard: TrialCardScreen,
};

import AddParticipantScreen from '../../screens/coordinator/AddParticipantScreen';
import CoordinatorHomeScreen from '../../screens/coordinator/CoordinatorHomeScreen';
import ParticipantDetailScreen from '../../screens/coordinator/ParticipantDetailScreen';
import StudyEditorScreen from '../../screens/coordinator/StudyEditorScreen';
import VisitEditorScreen from '../../screens/coordinator/VisitEditorScreen';
import StudyTabs from '../StudyTabs';

export const COORDINATOR_SCREENS = {
  CoordinatorHome: CoordinatorHomeScreen,
  StudyTabs,
  StudyEditor: StudyEditorScreen,
  AddParticipant: AddParticipantScreen,
  ParticipantDetail: ParticipantDetailScreen,
  VisitEditor: VisitEditorScreen,
};

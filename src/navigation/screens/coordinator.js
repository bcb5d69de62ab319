import CoordinatorHomeScreen from '../../screens/coordinator/CoordinatorHomeScreen';
import StudyTabs from '../StudyTabs';

export const COORDINATOR_SCREENS = {
  CoordinatorHome: CoordinatorHomeScreen,
  StudyTabs,
};

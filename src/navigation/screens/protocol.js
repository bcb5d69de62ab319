import BookScheduleScreen from '../../screens/coordinator/BookScheduleScreen';
import HistoryScreen from '../../screens/coordinator/HistoryScreen';
import ProtocolScheduleScreen from '../../screens/coordinator/ProtocolScheduleScreen';
import TeamScreen from '../../screens/coordinator/TeamScreen';
import TemplateEditorScreen from '../../screens/coordinator/TemplateEditorScreen';

export const PROTOCOL_SCREENS = {
  ProtocolSchedule: ProtocolScheduleScreen,
  TemplateEditor: TemplateEditorScreen,
  BookSchedule: BookScheduleScreen,
  Team: TeamScreen,
  History: HistoryScreen,
};

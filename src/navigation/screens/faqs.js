import FaqEditorScreen from '../../screens/coordinator/FaqEditorScreen';

export const COORDINATOR_FAQ_SCREENS = {
  FaqEditor: FaqEditorScreen,
};

import DiaryEntryScreen from '../../screens/participant/DiaryEntryScreen';
import DiaryScreen from '../../screens/participant/DiaryScreen';
import DiaryShareScreen from '../../screens/participant/DiaryShareScreen';

export const DIARY_SCREENS = {
  Diary: DiaryScreen,
  DiaryEntry: DiaryEntryScreen,
  DiaryShare: DiaryShareScreen,
};

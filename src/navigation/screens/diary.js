import DiaryScreen from '../../screens/participant/DiaryScreen';

export const DIARY_SCREENS = {
  Diary: DiaryScreen,
};

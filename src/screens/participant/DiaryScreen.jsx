const DiaryScreen = () => null;

export default DiaryScreen;

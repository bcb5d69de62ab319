const StudyVisitsScreen = () => null;

export default StudyVisitsScreen;

const StudyContactsScreen = () => null;

export default StudyContactsScreen;

const JoinStudyScreen = () => null;

export default JoinStudyScreen;

const ParticipantsScreen = () => null;

export default ParticipantsScreen;

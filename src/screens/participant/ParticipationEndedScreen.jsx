const ParticipationEndedScreen = () => null;

export default ParticipationEndedScreen;

const TrialCardScreen = () => null;

export default TrialCardScreen;

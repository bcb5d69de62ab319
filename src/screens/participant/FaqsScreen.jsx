const FaqsScreen = () => null;

export default FaqsScreen;

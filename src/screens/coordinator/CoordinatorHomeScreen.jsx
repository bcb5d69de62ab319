const CoordinatorHomeScreen = () => null;

export default CoordinatorHomeScreen;

const VisitDetailScreen = () => null;

export default VisitDetailScreen;

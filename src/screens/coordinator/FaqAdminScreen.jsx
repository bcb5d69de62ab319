const FaqAdminScreen = () => null;

export default FaqAdminScreen;

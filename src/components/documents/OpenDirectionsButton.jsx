const OpenDirectionsButton = () => null;

export default OpenDirectionsButton;

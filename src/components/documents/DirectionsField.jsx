const DirectionsField = () => null;

export default DirectionsField;

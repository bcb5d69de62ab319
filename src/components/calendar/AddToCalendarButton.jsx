const AddToCalendarButton = () => null;

export default AddToCalendarButton;

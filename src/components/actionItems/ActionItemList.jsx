const ActionItemList = () => null;

export default ActionItemList;

const PushOptInCard = () => null;

export default PushOptInCard;

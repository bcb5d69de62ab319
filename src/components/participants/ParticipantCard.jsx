import { Avatar, IconTile, ListCard, useHasLargeText } from '../common';

const getLeading = (name, status) => {
  if (name) {
    return (
      <Avatar
        name={name}
        tone={status === 'withdrawn' ? 'neutral' : 'primary'}
      />
    );
  }
  return status === 'invited' ? (
    <IconTile icon="mail-outline" tone="warning" />
  ) : (
    <IconTile icon="person-outline" tone="neutral" />
  );
};

/**
 * A participant's name and number. Other props go to ListCard.
 *
 * @param {?string} props.name Null before the code is redeemed and after account deletion.
 * @param {string} [props.detail] Follows the number in the subtitle.
 */
const ParticipantCard = ({ name, number, status, detail, ...cardProps }) => (
  <ListCard
    leading={!useHasLargeText() && getLeading(name, status)}
    title={name ?? number}
    subtitle={[name && number, detail].filter(Boolean).join(' · ')}
    {...cardProps}
  />
);

export default ParticipantCard;

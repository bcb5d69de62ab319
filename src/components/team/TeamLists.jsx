import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/account/useMe';
import {
  useDeleteInvitation,
  useRemoveMember,
} from '../../hooks/studies/useTeam';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { describeCodeExpiry } from '../../utils/enrolments';
import { Avatar, CardGroup, ListRow, SectionHeader } from '../common';
import RemoveButton from './RemoveButton';

const MemberRow = ({ studyId, member, isRemovable }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeMember = useRemoveMember();
  const { id, displayName: name, email } = member;
  const isSelf = id === useMe().id;

  const handleRemove = async () => {
    await removeMember.mutateAsync({ studyId, id });
    if (isSelf) {
      navigation.popToTop();
    }
  };

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isSelf ? t('team.you', { name }) : name}
      subtitle={email}
      control={
        isRemovable && (
          <RemoveButton
            name={name}
            message={t(isSelf ? 'team.leaveMessage' : 'team.removeMessage')}
            onRemove={handleRemove}
          />
        )
      }
    />
  );
};

const InvitationRow = ({ studyId, invitation: { id, email, expiresAt } }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const deleteInvitation = useDeleteInvitation();
  return (
    <ListRow
      icon="mail-outline"
      tone="warning"
      title={email}
      subtitle={describeCodeExpiry(expiresAt, now, formatters)}
      control={
        <RemoveButton
          name={email}
          message={t('team.revokeMessage')}
          onRemove={() => deleteInvitation.mutateAsync({ studyId, id })}
        />
      }
    />
  );
};

const TeamLists = ({ studyId, members, invitations }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('team.members')} />
      <CardGroup>
        {members.map(member => (
          <MemberRow
            key={member.id}
            studyId={studyId}
            member={member}
            isRemovable={members.length > 1}
          />
        ))}
      </CardGroup>
      {invitations.length > 0 && (
        <>
          <SectionHeader title={t('team.invitations')} />
          <CardGroup>
            {invitations.map(invitation => (
              <InvitationRow
                key={invitation.id}
                studyId={studyId}
                invitation={invitation}
              />
            ))}
          </CardGroup>
        </>
      )}
    </>
  );
};

export default TeamLists;

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  CardGroup,
  ListRow,
  Notice,
  Screen,
  SectionHeader,
} from '../../components/common';
import QueryView from '../../components/query/QueryView';
import InviteDialog from '../../components/team/InviteDialog';
import RemoveButton from '../../components/team/RemoveButton';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import {
  useDeleteInvitation,
  useRemoveMember,
  useTeam,
} from '../../hooks/useTeam';
import { toEpochMs } from '../../utils/timeZones';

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
  const { formatDayDistance } = useFormatters();
  const now = useNow();
  const deleteInvitation = useDeleteInvitation();
  return (
    <ListRow
      icon="mail-outline"
      tone="warning"
      title={email}
      subtitle={
        toEpochMs(expiresAt) <= now
          ? t('errors.code_expired')
          : t('coordinator.code.expiresIn', {
              distance: formatDayDistance(expiresAt, now),
            })
      }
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

const TeamScreen = ({ route }) => {
  const { t } = useTranslation();
  const { studyId } = route.params;
  const teamQuery = useTeam(studyId);
  const refreshProps = usePullToRefresh(teamQuery.refetch);
  const isOffline = useIsOffline();
  const isMailAvailable = useMe().channels.mail;
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen
      title={t('coordinator.study.team')}
      footer={
        <Button
          icon="person-add-outline"
          label={t('team.invite')}
          disabled={isOffline || !isMailAvailable}
          onPress={() => setIsInviting(true)}
        />
      }
      {...refreshProps}
    >
      <QueryView query={teamQuery} rowCount={2}>
        {team => <TeamLists studyId={studyId} {...team} />}
      </QueryView>
      {!isMailAvailable && <Notice message={t('errors.mail_unavailable')} />}
      {isInviting && (
        <InviteDialog
          studyId={studyId}
          onDismiss={() => setIsInviting(false)}
        />
      )}
    </Screen>
  );
};

export default TeamScreen;

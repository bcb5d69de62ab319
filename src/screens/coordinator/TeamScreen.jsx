import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Screen } from '../../components/common';
import QueryView from '../../components/query/QueryView';
import InviteDialog from '../../components/team/InviteDialog';
import TeamLists from '../../components/team/TeamLists';
import { useMe } from '../../hooks/account/useMe';
import { useTeam } from '../../hooks/studies/useTeam';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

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

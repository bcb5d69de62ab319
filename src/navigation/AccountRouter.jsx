import DocumentSync from '../components/documents/DocumentSync';
import DeviceSync from '../components/reminders/DeviceSync';
import { useMeQuery } from '../hooks/account/useMe';
import { useProfileLanguageSync } from '../hooks/account/useProfileLanguageSync';
import { useLiveUpdates } from '../hooks/sync/useLiveUpdates';
import ProfileLoadingScreen from '../screens/auth/ProfileLoadingScreen';
import { getAccountPhase } from './accountPhase';
import RootStack from './RootStack';
import { SCREENS_BY_PHASE } from './screenMaps';

/** Shows the screens of the signed-in account's role and enrolment status. */
const AccountRouter = () => {
  useLiveUpdates();
  useProfileLanguageSync();
  const { data: me } = useMeQuery();

  if (!me) {
    return <RootStack screens={{ ProfileLoading: ProfileLoadingScreen }} />;
  }

  const phase = getAccountPhase(me);
  return (
    <RootStack key={phase} screens={SCREENS_BY_PHASE[phase]}>
      <DeviceSync />
      {phase !== 'coordinator' && <DocumentSync />}
    </RootStack>
  );
};

export default AccountRouter;

import { Screen } from '../../components/common';
import QueryPlaceholder from '../../components/query/QueryPlaceholder';
import { useMeQuery } from '../../hooks/account/useMe';

/** Shown when a stored session has no cached profile. */
const ProfileLoadingScreen = () => (
  <Screen hasBackButton={false}>
    <QueryPlaceholder query={useMeQuery()} hasHero />
  </Screen>
);

export default ProfileLoadingScreen;

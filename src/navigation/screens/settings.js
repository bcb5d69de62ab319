import ChangePasswordScreen from '../../screens/settings/ChangePasswordScreen';
import DeleteAccountScreen from '../../screens/settings/DeleteAccountScreen';
import LicencesScreen from '../../screens/settings/LicencesScreen';
import PrivacyScreen from '../../screens/settings/PrivacyScreen';
import RedeemInvitationScreen from '../../screens/settings/RedeemInvitationScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  Privacy: PrivacyScreen,
  Licences: LicencesScreen,
  RedeemInvitation: RedeemInvitationScreen,
};

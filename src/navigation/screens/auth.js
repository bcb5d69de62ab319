import AcceptInvitationScreen from '../../screens/auth/AcceptInvitationScreen';
import CreateAccountScreen from '../../screens/auth/CreateAccountScreen';
import ForgotPasswordScreen from '../../screens/auth/ForgotPasswordScreen';
import ResetPasswordScreen from '../../screens/auth/ResetPasswordScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import WelcomeScreen from '../../screens/auth/WelcomeScreen';

export const AUTH_SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  CreateAccount: CreateAccountScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  AcceptInvitation: AcceptInvitationScreen,
};

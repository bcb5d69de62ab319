import WelcomeScreen from '../../screens/auth/WelcomeScreen';

export const AUTH_SCREENS = {
  Welcome: WelcomeScreen,
};

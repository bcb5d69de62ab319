import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useReducedMotion } from '../components/common';
import { useNavigationTheme } from '../theme';

const Stack = createNativeStackNavigator();

/**
 * @param {Object<string, Function>} props.screens Components by route name; the first opens first.
 * @param props.children Components that need navigation but belong to no screen.
 */
const RootStack = ({ screens, children }) => {
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
};

export default RootStack;

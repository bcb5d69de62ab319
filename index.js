import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import App from './src/App';
import { createNativePlatform } from './src/platform';
import { registerBackgroundSync } from './src/services/sync/backgroundSync';

const platform = createNativePlatform();

registerBackgroundSync(platform);

const Root = () => <App platform={platform} />;

AppRegistry.registerComponent(appName, () => Root);

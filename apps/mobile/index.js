// The entry point of release builds. Babel inlines the variables that releaseConfig.js lists.
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createApp } from './src/App';
import { createOpenIdProvider } from './src/native/adapters/openIdProvider';
import { createPhoneDependencies } from './src/native/adapters/phoneDependencies';

const App = createApp({
  ...createPhoneDependencies(process.env.SAIDSO_SERVER_URL),
  identityProvider: createOpenIdProvider({
    issuer: process.env.SAIDSO_OIDC_ISSUER,
    clientId: process.env.SAIDSO_OIDC_CLIENT_ID,
  }),
});

AppRegistry.registerComponent(appName, () => App);

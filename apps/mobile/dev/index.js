// The entry point of debug builds: the phone's real adapters, with test accounts for sign-in.
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { name as appName } from '../app.json';
import { createPhoneDependencies } from '../src/native/adapters/phoneDependencies';
import { createDevApp } from './createDevApp';

const serverUrl = `http://${getServerHost()}:${process.env.PORT ?? 3000}`;
const DevApp = createDevApp(createPhoneDependencies(serverUrl));

AppRegistry.registerComponent(appName, () => DevApp);

/** Android reaches the computer through `adb reverse`; iOS uses the host that runs Metro. */
function getServerHost() {
  if (Platform.OS === 'android') return 'localhost';
  return new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
}

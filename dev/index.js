import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { browserFileSharing } from './browserFileSharing';
import { setUpBrowserPreview } from './browserPreview';
import { consoleCrashReporter } from './crashReporter';
import { fakeBilling, FakeStoreDialog } from './fakeBilling';
import { createFakePush } from './fakePush';
import { devSignInProvider } from './signInProvider';
import { App } from '../src/App';
import { fileSharing } from '../src/services/fileSharing';

const isBrowser = Platform.OS === 'web';
// A phone cannot reach `localhost`, so it uses the host that served its bundle.
const apiHost = isBrowser ? location.hostname : Constants.expoConfig.hostUri.split(':')[0];
const apiUrl = `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;

const services = {
  billing: fakeBilling,
  crashReporter: consoleCrashReporter,
  fileSharing: isBrowser ? browserFileSharing : fileSharing,
  push: createFakePush(),
  signInProviders: [devSignInProvider],
};

// For the browser's console and React Native DevTools.
globalThis.emitPush = services.push.emit;

if (isBrowser) setUpBrowserPreview();
registerRootComponent(() => (
  <>
    <App apiUrl={apiUrl} services={services} />
    <FakeStoreDialog />
  </>
));

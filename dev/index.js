import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { browserFileSharing } from './browserFileSharing';
import { setUpBrowserPreview } from './browserPreview';
import { fakeBilling, FakeStoreDialog } from './fakeBilling';
import { devSignInProvider } from './signInProvider';
import { App } from '../src/App';
import { fileSharing } from '../src/services/fileSharing';

const isBrowser = Platform.OS === 'web';
// A phone cannot reach `localhost`, so it uses the host that served its bundle.
const apiHost = isBrowser ? location.hostname : Constants.expoConfig.hostUri.split(':')[0];
const apiUrl = `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;

const services = {
  billing: fakeBilling,
  fileSharing: isBrowser ? browserFileSharing : fileSharing,
  signInProviders: [devSignInProvider],
};

if (isBrowser) setUpBrowserPreview();
registerRootComponent(() => (
  <>
    <App apiUrl={apiUrl} services={services} />
    <FakeStoreDialog />
  </>
));

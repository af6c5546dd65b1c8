import { registerRootComponent } from 'expo';

import { storeBilling } from './modules/store-billing';
import { App } from './src/App';
import { listSignInProviders } from './src/components/account/listSignInProviders';
import { createBilling } from './src/services/billing';
import { fileSharing } from './src/services/fileSharing';

const services = {
  billing: createBilling(storeBilling),
  fileSharing,
  signInProviders: listSignInProviders(),
};

registerRootComponent(() => <App apiUrl={process.env.EXPO_PUBLIC_API_URL} services={services} />);

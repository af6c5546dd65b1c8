import { registerRootComponent } from 'expo';

import { storeBilling } from './modules/store-billing';
import { App } from './src/App';
import { listSignInProviders } from './src/components/account/listSignInProviders';
import { SENTRY_DSN } from './src/config/environment';
import { createBilling } from './src/services/billing';
import { createCrashReporter } from './src/services/crashReporter';
import { fileSharing } from './src/services/fileSharing';
import { createSocketPush } from './src/services/push';

const services = {
  billing: createBilling(storeBilling),
  crashReporter: createCrashReporter(SENTRY_DSN),
  fileSharing,
  push: createSocketPush(),
  signInProviders: listSignInProviders(),
};

registerRootComponent(() => <App apiUrl={process.env.EXPO_PUBLIC_API_URL} services={services} />);

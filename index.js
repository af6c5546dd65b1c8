import { registerRootComponent } from 'expo';

import { App } from './src/App';

const services = { signInProviders: [] };

registerRootComponent(() => <App apiUrl={process.env.EXPO_PUBLIC_API_URL} services={services} />);

import { refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { watchConnectivity } from './networkStore';

test('the connection is checked again when the app returns to the foreground', () => {
  watchConnectivity();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildMatch, buildProfile, SAM } from '../../../test/fixtures';
import {
  advanceTime,
  pressControl,
  pressLastButton,
  renderApp,
  server,
} from '../../../test/renderApp';
import { useAuthStore } from '../../stores/authStore';
import { enqueueRack } from '../../stores/rackQueue';

jest.mock('../../config/environment', () => ({
  ...jest.requireActual('../../config/environment'),
  LEGAL_LINKS: [{ label: 'Privacy policy', url: 'https://example.com/privacy' }],
}));

async function renderWithUnsentRack() {
  server.onGet('/profile/open-matches').reply(200, [buildMatch()]);
  server.onPost('/matches/match/racks').networkError();
  await renderApp({ path: 'settings' });
  await act(() => enqueueRack('match', { winnerId: SAM.id, kind: 'normal', seq: 1 }));
}

test('a free plan shows the matches that are left', async () => {
  server.onGet('/profile').reply(200, buildProfile({ plan: 'free', free_matches_left: 1 }));

  await renderApp({ path: 'settings' });

  expect(screen.getByText('Free · 1 match left')).toBeOnTheScreen();
});

test('a legal link opens its configured address', async () => {
  await renderApp({ path: 'settings' });

  await pressControl('link', 'Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
});

test('a name that is too short is refused beside its field', async () => {
  await renderApp({ path: 'settings' });
  await pressLastButton(/^Display name/);

  fireEvent.changeText(screen.getByLabelText('Display name'), ' S ');
  await pressLastButton('Save');

  expect(screen.getByText('Use 2 to 24 characters.')).toBeOnTheScreen();
});

test('signing out warns about an unsent rack', async () => {
  await renderWithUnsentRack();

  await pressLastButton('Sign out');

  expect(screen.getByText('1 rack not sent yet')).toBeOnTheScreen();
});

test('signing out erases the stored groups and matches', async () => {
  await renderWithUnsentRack();

  await pressLastButton('Sign out');
  await pressLastButton('Sign out anyway');
  await advanceTime(2000);

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toMatch(/Thursday Pool|Sam Carter|Priya Shah/);
});

test('deletion warns that a subscription keeps renewing', async () => {
  const subscription = { store: 'app_store', will_renew: true };
  server.onGet('/profile').reply(200, buildProfile({ subscription }));
  await renderApp({ path: 'settings' });

  await pressLastButton('Delete account');

  expect(screen.getByText('Your subscription keeps renewing')).toBeOnTheScreen();
});

test('a failed deletion shows its error and keeps the session', async () => {
  server.onDelete('/profile').networkError();
  await renderApp({ path: 'settings' });

  await pressLastButton('Delete account');
  await pressLastButton('Delete my account');
  await pressLastButton('Delete for good');

  expect(await screen.findByText(/^Can’t reach Chalkup/)).toBeOnTheScreen();
  expect(useAuthStore.getState().token).not.toBeNull();
});

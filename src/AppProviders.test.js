import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { LIST_POLLING_INTERVAL_MS } from './config/timing';
import { setServerReachable } from './stores/networkStore';
import { updatePreferences } from './stores/preferencesStore';
import { darkTheme } from './styles/themes';
import { FakeSocket } from '../test/FakeSocket';
import { buildMatch, PRIYA, SAM } from '../test/fixtures';
import { advanceTime, renderApp, server } from '../test/renderApp';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

describe('an unusable match record', () => {
  const STORAGE_KEY = `chalkup.matches.${SAM.id}`;
  const queue = { operations: [], refusalMessage: 'Refused', mergedRacks: [] };

  test.each([
    ['is truncated', '{"version":1,"snapsh'],
    ['lacks its queues', JSON.stringify({ version: 1, snapshots: {} })],
    ['lacks a queue’s snapshot', JSON.stringify({ version: 1, snapshots: {}, queues: { queue } })],
  ])('opens Home if it %s', async (_, text) => {
    await AsyncStorage.setItem(STORAGE_KEY, text);

    await renderApp();

    expect(screen.getByText('Your groups')).toBeOnTheScreen();
  });

  test('is reported to the player', async () => {
    await AsyncStorage.setItem(STORAGE_KEY, '{');

    await renderApp();

    expect(screen.getByText('Saved scores couldn’t be read')).toBeOnTheScreen();
  });
});

describe('the profile socket', () => {
  test('is not needed for the offline banner to clear', async () => {
    await renderApp();
    act(() => setServerReachable(false));

    await advanceTime(LIST_POLLING_INTERVAL_MS + 1);

    expect(screen.queryByText('Offline – scoring paused')).toBeNull();
  });

  test('is not needed for a request to arrive', async () => {
    await renderApp();
    const request = buildMatch({ state: 'pending_start', player_a: PRIYA, player_b: SAM });
    server.onGet('/profile/open-matches').reply(200, [request]);

    await advanceTime(LIST_POLLING_INTERVAL_MS + 1);

    expect(screen.getByText('Priya wants a Race to 3')).toBeOnTheScreen();
  });

  test('replaces polling while it is open', async () => {
    await renderApp();
    act(() => FakeSocket.findByPath('/ws/profile').emitOpen());
    server.resetHistory();

    await advanceTime(LIST_POLLING_INTERVAL_MS + 1);

    expect(server.history.get).toEqual([]);
  });
});

describe('the theme override', () => {
  test('sets the appearance of system views', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderApp();

    act(() => updatePreferences({ themeMode: 'dark' }));

    expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
  });

  test('sets the background of the window', async () => {
    await renderApp();

    act(() => updatePreferences({ themeMode: 'dark' }));

    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(darkTheme.colors.background);
  });
});

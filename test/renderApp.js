import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { Linking } from 'react-native';

import { buildBilling } from './billing';
import { FakeSocket } from './FakeSocket';
import { buildGroup, buildProfile } from './fixtures';
import { configureApiClient, httpClient } from '../src/api/client';
import { AppProviders } from '../src/AppProviders';
import { createQueryClient } from '../src/hooks/queries/queryClient';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { createSocketPush } from '../src/services/push';
import { endSession, useAuthStore } from '../src/stores/authStore';
import { setServerReachable, useNetworkStore } from '../src/stores/networkStore';
import { usePreferencesStore } from '../src/stores/preferencesStore';

/** The API's stand-in. Registering a route again replaces its default reply. */
export const server = new MockAdapter(httpClient);

export const crashReporter = { reportError: jest.fn(), reportFailedRequest: jest.fn() };

beforeEach(() => {
  jest.useFakeTimers();
  server.reset();
  server.onGet('/auth/providers').reply(200, { providers: [] });
  server.onGet('/profile').reply(200, buildProfile());
  server.onGet('/groups').reply(200, [buildGroup()]);
  server.onGet('/profile/open-matches').reply(200, []);
  server.onGet('/profile/tournament-prompts').reply(200, []);
  useNetworkStore.setState(useNetworkStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
});

afterEach(() => jest.clearAllTimers());

export const buildError = (code, message, fields) => ({ error: { code, message, fields } });

/** Runs the timers and promises that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app at the deep link `path`, signed in as `profileId` unless that is null. */
export async function renderApp({ path = '', profileId = 'sam', services } = {}) {
  configureApiClient({
    baseUrl: 'http://api.test',
    getToken: () => useAuthStore.getState().token,
    onUnauthorized: endSession,
    onReachabilityChange: setServerReachable,
    crashReporter,
  });
  useAuthStore.setState({ token: profileId && 'token', profileId });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`chalkup://${path}`);

  render(
    <AppProviders
      queryClient={createQueryClient()}
      services={{
        billing: buildBilling(),
        crashReporter,
        push: createSocketPush(),
        signInProviders: [],
        ...services,
      }}
    >
      <RootNavigator />
    </AppProviders>,
  );
  // Storage, the deep link, the screen's queries and their dependants each take one pass.
  for (let passIndex = 0; passIndex < 4; passIndex += 1) await advanceTime(1);
}

export async function emitFrame(path, type, data) {
  act(() => FakeSocket.findByPath(path).emitFrame(type, data));
  await advanceTime(1);
}

export const getButton = (name) => screen.getByRole('button', { name });

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(1);
}

export function pressControl(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

/** Presses the last button named `name`, which is the dialog's if the screen has one too. */
export function pressLastButton(name) {
  return pressElement(screen.getAllByRole('button', { name }).at(-1));
}

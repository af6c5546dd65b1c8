import { fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/fixtures';
import { advanceTime, renderApp, server } from '../../../test/renderApp';
import { createSignInProvider } from '../../components/account/createSignInProvider';
import { GoogleSignInButton } from '../../components/account/GoogleSignInButton';

const GOOGLE_BUTTON = { name: 'Continue with Google' };

function renderSignIn({ requestCredentials, serverProviders = ['google'] }) {
  server.onGet('/auth/providers').reply(200, { providers: serverProviders });
  const options = { id: 'google', Button: GoogleSignInButton, requestCredentials };
  return renderApp({
    profileId: null,
    services: { signInProviders: [createSignInProvider(options)] },
  });
}

async function signInWithGoogle(requestCredentials) {
  await renderSignIn({ requestCredentials });
  fireEvent.press(screen.getByRole('button', GOOGLE_BUTTON));
  await advanceTime(10);
}

test('a provider’s credentials start a session', async () => {
  const body = { provider: 'google', id_token: 'id-token' };
  server.onPost('/auth/social', body).reply(200, { token: 'token', profile: buildProfile() });

  await signInWithGoogle(async () => ({ id_token: 'id-token' }));

  expect(await screen.findByText('Thursday Pool')).toBeOnTheScreen();
});

test('cancelling the provider’s sheet sends nothing', async () => {
  await signInWithGoogle(async () => null);

  expect(server.history.post).toEqual([]);
});

test('a provider’s failure is shown in the player’s words', async () => {
  await signInWithGoogle(() => Promise.reject(new Error('DEVELOPER_ERROR')));

  expect(screen.getByText(/That sign-in didn’t work/)).toBeOnTheScreen();
});

test('a provider that the server lacks is hidden', async () => {
  await renderSignIn({ serverProviders: ['apple'] });

  expect(screen.queryByRole('button', GOOGLE_BUTTON)).toBeNull();
});

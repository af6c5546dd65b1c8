import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildProfile } from '../../test/fixtures';
import { advanceTime, renderApp, server } from '../../test/renderApp';
import { endSession, startSession } from '../stores/authStore';

const findCodeField = () => screen.findByLabelText('Join code');

async function signIn() {
  act(() => startSession({ token: 'token', profile: buildProfile() }));
  await advanceTime(1);
}

function openLink(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
}

test('a join link that launched the app opens after sign-in', async () => {
  await renderApp({ path: 'join/K7M4QX', profileId: null });

  await signIn();

  expect(await findCodeField()).toHaveDisplayValue('K7M 4QX');
});

test('a join link that arrives on the sign-in screen opens after sign-in', async () => {
  await renderApp({ profileId: null });
  openLink('chalkup://join/K7M4QX');

  await signIn();

  expect(await findCodeField()).toHaveDisplayValue('K7M 4QX');
});

test('a join link that arrives while choosing a name opens afterwards', async () => {
  server.onGet('/profile').reply(200, buildProfile({ display_name: '' }));
  server.onPatch('/profile').reply(200, buildProfile());
  await renderApp();
  openLink('chalkup://join/K7M4QX');
  server.onGet('/profile').reply(200, buildProfile());

  fireEvent.changeText(screen.getByLabelText('Display name'), 'Sam Carter');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await findCodeField()).toHaveDisplayValue('K7M 4QX');
});

test('a second join link replaces the code on screen', async () => {
  await renderApp({ path: 'join/K7M4QX' });

  openLink('chalkup://join/ABCDEF');

  expect(await findCodeField()).toHaveDisplayValue('ABC DEF');
});

test('a link does not open again at the next sign-in', async () => {
  await renderApp({ path: 'join/K7M4QX' });
  act(endSession);
  await advanceTime(1);

  await signIn();

  expect(await screen.findByText('Your groups')).toBeOnTheScreen();
});

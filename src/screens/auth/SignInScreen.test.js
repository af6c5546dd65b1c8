import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildProfile } from '../../../test/fixtures';
import { advanceTime, buildError, pressButton, renderApp, server } from '../../../test/renderApp';

async function requestCode(email = 'sam@example.com') {
  server.onPost('/auth/code').reply(204);
  await renderApp({ profileId: null });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await pressButton('Send code');
}

test('an invalid address is refused beside the field', async () => {
  await requestCode('sam');

  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

test('an error is read to screen readers', async () => {
  await requestCode('sam');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Enter an e-mail address'),
  );
});

test('a pasted code signs in without another tap', async () => {
  server.onPost('/auth/verify').reply(200, { token: 'token', profile: buildProfile() });
  await requestCode();

  fireEvent.changeText(screen.getByLabelText('6-digit code'), 'Your code is 123 456');

  expect(await screen.findByText('Your groups')).toBeOnTheScreen();
});

test('a wrong code shows the reason beside the field', async () => {
  const message = 'That code isn’t right.';
  server
    .onPost('/auth/verify')
    .reply(400, buildError('invalid_input', message, { code: [message] }));
  await requestCode();

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '000000');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the code can be resent after 30 seconds', async () => {
  await requestCode();
  for (let secondCount = 0; secondCount < 30; secondCount += 1) await advanceTime(1000);

  await pressButton('Resend code');

  expect(server.history.post).toHaveLength(2);
});

test('time in the background counts toward the resend delay', async () => {
  await requestCode();

  jest.setSystemTime(Date.now() + 30_000);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('a profile without a name is asked for one', async () => {
  server.onGet('/profile').reply(200, buildProfile({ display_name: '' }));

  await renderApp();

  expect(screen.getByLabelText('Display name')).toBeOnTheScreen();
});

import { capture, expect, goOffline, test } from '../support';
import { API_URL } from '../support/environment';
import { getButton } from '../support/locators';
import { createMatchInGroup } from '../support/matches';
import { scoreRack } from '../support/scoreboard';

test('Settings', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.signIn('sam@example.com'), { path: '/settings' });
  await expect(phone.getByText('sam@example.com')).toBeVisible();
  await capture(phone, 'settings');

  await phone.getByRole('button', { name: 'Display name' }).tap();
  await capture(phone, 'settings-name');
  await getButton(phone, 'Cancel').tap();

  await getButton(phone, 'Sign out').tap();
  await capture(phone, 'settings-sign-out');
  await getButton(phone, 'Cancel').tap();

  await phone.getByRole('button', { name: 'How scoring works' }).tap();
  await capture(phone, 'settings-guide');
  await getButton(phone, 'Back').tap();

  await getButton(phone, 'Delete account').tap();
  await capture(phone, 'settings-delete');
  await getButton(phone, 'Delete my account').tap();
  await capture(phone, 'settings-delete-dialog');
});

test('signing out with an unsent rack', async ({ openPhone }) => {
  const { sam, path } = await createMatchInGroup();
  const phone = await openPhone(sam, { path });
  await expect(getButton(phone, 'Undo last rack')).toBeVisible();
  await goOffline(phone);
  await scoreRack(phone, sam);
  await getButton(phone, 'Back').tap();
  await getButton(phone, 'Settings').tap();
  await getButton(phone, 'Sign out').tap();
  await expect(phone.getByText('1 rack not sent yet')).toBeVisible();
  await capture(phone, 'settings-sign-out-unsent');
});

test('the error boundary', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createPlayer(), { path: 'about:blank' });
  await phone.route(`${API_URL}/groups`, (route) =>
    route.fulfill({ json: [{ id: 'malformed', name: {} }] }),
  );
  await phone.goto('/');
  await expect(getButton(phone, 'Restart Chalkup')).toBeVisible();
  await capture(phone, 'error-boundary');
});

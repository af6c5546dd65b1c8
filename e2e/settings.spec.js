import { expect, test } from './support';
import { getButton } from './support/locators';
import { createMatchInGroup } from './support/matches';

test('a new display name reaches the other members', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers();
  const phone = await openPhone(players[0]);

  await getButton(phone, 'Settings').tap();
  await phone.getByRole('button', { name: 'Display name' }).tap();
  await phone.getByRole('textbox', { name: 'Display name' }).fill('  Sámi  🎱 ');
  await getButton(phone, 'Save').tap();
  await expect(getButton(phone, 'Display name, Sámi 🎱')).toBeVisible();

  const otherPhone = await openPhone(players[1], { path: `/groups/${group.id}/members` });
  await expect(otherPhone.getByText('Sámi 🎱')).toBeVisible();
});

test('the chosen theme overrides the system’s, also after a restart', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone(await api.createPlayer(), { path: '/settings' });

  await phone.getByRole('tab', { name: 'Light' }).tap();
  await expect(phone.getByRole('tab', { name: 'Light', selected: true })).toBeVisible();
  await phone.reload();

  await expect(phone.getByRole('heading', { name: 'Theme' })).toHaveCSS('color', 'rgb(14, 23, 38)');
});

test('signing out revokes the token', async ({ api, openPhone }) => {
  const player = await api.createPlayer();
  const phone = await openPhone(player, { path: '/settings' });

  await getButton(phone, 'Sign out').tap();
  await getButton(phone.getByRole('dialog'), 'Sign out').tap();

  await expect(getButton(phone, 'Send code')).toBeVisible();
  await expect(() =>
    expect(api.request(player, 'GET', '/profile')).rejects.toThrow('401'),
  ).toPass();
});

test('a deleted account is signed out, and its opponent keeps the result', async ({
  openPhone,
}) => {
  const { group, sam, priya } = await createMatchInGroup(() => ({ state: 'confirmed' }));
  const samPhone = await openPhone(sam, { path: `/groups/${group.id}` });
  const priyaPhone = await openPhone(priya, { path: '/settings' });

  await getButton(priyaPhone, 'Delete account').tap();
  await getButton(priyaPhone, 'Delete my account').tap();
  await getButton(priyaPhone, 'Delete for good').tap();

  await expect(getButton(priyaPhone, 'Send code')).toBeVisible();
  await expect(samPhone.getByText('beat Former member')).toBeVisible();
});

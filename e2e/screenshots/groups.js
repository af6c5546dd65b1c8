import { randomUUID } from 'node:crypto';

import { capture, expect, test } from '../support';

test('Create group', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createPlayer(), { path: '/create-group' });
  await phone.getByRole('textbox', { name: 'Group name' }).fill('Thursday Pool');
  await capture(phone, 'create-group');

  await phone.getByRole('button', { name: 'Create group' }).tap();
  await expect(phone.getByText('It takes two')).toBeVisible();
  await capture(phone, 'group-empty');
});

test('Join group', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createPlayer(), { path: '/join' });
  const codeField = phone.getByRole('textbox', { name: 'Join code' });
  await expect(codeField).toBeVisible();
  await capture(phone, 'join-group');

  await codeField.fill('k7m4qx');
  await phone.getByRole('button', { name: 'Join group' }).tap();
  await expect(phone.getByText('Code not found')).toBeVisible();
  await capture(phone, 'join-group-code-not-found');
});

test('the Matches tab', async ({ api, openPhone }) => {
  const priya = await api.signIn('priya@example.com');
  const group = await api.findGroup(priya, 'Thursday Pool');
  const phone = await openPhone(priya, { path: `/groups/${group.id}` });
  await expect(phone.getByText('Live now')).toBeVisible();
  await expect(phone.getByText('beat').first()).toBeVisible();
  await capture(phone, 'group-matches');

  await phone.getByText('beat').nth(3).scrollIntoViewIfNeeded();
  await capture(phone, 'group-recent-matches');
});

test('the group of other players', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createPlayer(), { path: `/groups/${randomUUID()}` });
  await expect(phone.getByText('You’re not in this group')).toBeVisible();
  await capture(phone, 'group-unavailable');
});

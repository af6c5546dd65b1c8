import { expect, test } from './support';
import { getButton } from './support/locators';
import { tapWhenSettled } from './support/sheets';
import { signUp } from './support/signUp';

const getMembersPath = (group) => `/groups/${group.id}/members`;

async function tapButtons(phone, ...names) {
  for (const name of names) await tapWhenSettled(getButton(phone, name));
}

async function openMembersOnTwoPhones({ api, openPhone }) {
  const { group, players } = await api.createGroupWithPlayers();
  const samPhone = await openPhone(players[0], { path: getMembersPath(group) });
  const priyaPhone = await openPhone(players[1], { path: getMembersPath(group) });
  return { group, players, samPhone, priyaPhone };
}

test('acceptance check 7: a format that an admin unticks is disabled in New match, with the reason', async ({
  api,
  openPhone,
}) => {
  const { samPhone, priyaPhone } = await openMembersOnTwoPhones({ api, openPhone });

  await tapButtons(samPhone, 'Manage Priya Shah');
  await tapWhenSettled(samPhone.getByRole('checkbox', { name: 'Race to 9' }));
  await expect(priyaPhone.getByText('You · All but Race 9')).toBeVisible();
  await tapButtons(priyaPhone, 'New match', 'Sam Carter');

  const format = priyaPhone.getByRole('radio', { name: 'Race to 9' });
  await expect(format).toBeDisabled();
  await expect(format).toContainText('You aren’t allowed to play this format');
});

test('a member’s row opens their stats', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers();
  const phone = await openPhone(players[0], { path: getMembersPath(group) });

  await phone.getByRole('button', { name: /^Priya Shah, Member/ }).tap();

  await expect(phone.getByRole('heading', { name: 'Player stats' })).toBeVisible();
});

test('a promoted member gets the admin controls at once', async ({ api, openPhone }) => {
  const { samPhone, priyaPhone } = await openMembersOnTwoPhones({ api, openPhone });

  await tapButtons(samPhone, 'Manage Priya Shah', 'Promote to admin', 'Promote');

  await expect(getButton(priyaPhone, 'Manage Sam Carter')).toBeVisible();
});

test('a member who is removed with a new code loses the group and cannot rejoin', async ({
  api,
  openPhone,
}) => {
  const { group, players, samPhone, priyaPhone } = await openMembersOnTwoPhones({ api, openPhone });

  await tapButtons(samPhone, 'Manage Priya Shah', 'Remove from group');
  await samPhone.getByRole('checkbox', { name: 'Change the join code too' }).tap();
  await tapButtons(samPhone, 'Remove');

  await expect(samPhone.getByRole('heading', { name: '1 member' })).toBeVisible();
  await expect(priyaPhone.getByText('You’re not in this group')).toBeVisible();
  await expect(api.joinGroup(players[1], group)).rejects.toThrow('Code not found');
});

test('the owner transfers the group and leaves it', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers();
  const phone = await openPhone(players[0], { path: getMembersPath(group) });

  await tapButtons(phone, 'Manage Priya Shah', 'Transfer ownership', 'Transfer');
  await tapButtons(phone, 'Group settings', 'Leave group', 'Leave');

  await expect(phone.getByText('No groups yet')).toBeVisible();
});

test('a renamed group has its new name on another phone', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers();
  const samPhone = await openPhone(players[0], { path: getMembersPath(group) });
  const priyaPhone = await openPhone(players[1]);

  await tapButtons(samPhone, 'Group settings', 'Rename group');
  await samPhone.getByRole('textbox', { name: 'Group name' }).fill('Friday Pool');
  await tapButtons(samPhone, 'Save');

  await expect(priyaPhone.getByText('Friday Pool')).toBeVisible();
});

test('a regenerated code replaces the old one', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers();
  const phone = await openPhone(players[0], { path: getMembersPath(group) });

  await tapButtons(phone, 'Group settings', 'Regenerate join code', 'Regenerate');

  await expect(phone.getByText(/^The new code is/)).toBeVisible();
  await expect(api.joinGroup(players[1], group)).rejects.toThrow('Code not found');
});

test('a join link survives signing in and choosing a name', async ({ api, openPhone }) => {
  const group = await api.createGroup(await api.createPlayer());
  const phone = await openPhone(null, { path: `/join/${group.join_code}` });

  await signUp(phone, 'Priya Shah');
  await tapButtons(phone, 'Join group');

  await expect(phone.getByRole('heading', { name: 'Thursday Pool' })).toBeVisible();
});

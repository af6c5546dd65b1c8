import { capture, expect, runManagementCommand, test } from '../support';
import { getButton } from '../support/locators';
import { waitUntilSettled } from '../support/sheets';

async function openMembers({ api, openPhone }, email) {
  const player = await api.signIn(email);
  const group = await api.findGroup(player, 'Thursday Pool');
  const phone = await openPhone(player, { path: `/groups/${group.id}/members` });
  await expect(phone.getByRole('button', { name: /^Ava Cole/ })).toBeVisible();
  return phone;
}

async function openSheet(phone, menu) {
  await getButton(phone, menu).tap();
  await waitUntilSettled(phone.getByRole('dialog'));
}

/** Captures the dialog that `option` opens from the sheet of `menu`. */
async function captureDialog(phone, { menu, option, name }) {
  await openSheet(phone, menu);
  await getButton(phone, option).tap();
  await expect(getButton(phone, 'Cancel')).toBeVisible();
  await capture(phone, name);
  await getButton(phone, 'Cancel').tap();
}

async function captureSheet(phone, { menu, name }) {
  await openSheet(phone, menu);
  await capture(phone, name);
  await getButton(phone, 'Close').tap({ position: { x: 8, y: 8 } });
  await expect(phone.getByRole('dialog')).toBeHidden();
}

test('Members as the owner', async ({ api, openPhone }) => {
  const phone = await openMembers({ api, openPhone }, 'sam@example.com');
  await capture(phone, 'members');
  await captureSheet(phone, { menu: 'Invite', name: 'members-invite' });

  const groupMenu = { menu: 'Group settings' };
  await captureSheet(phone, { ...groupMenu, name: 'members-group-settings' });
  await captureDialog(phone, { ...groupMenu, option: 'Rename group', name: 'members-rename' });
  await captureDialog(phone, {
    ...groupMenu,
    option: 'Regenerate join code',
    name: 'members-code',
  });

  await phone.getByRole('searchbox').fill('raj');
  const menu = 'Manage Raj Patel';
  await captureSheet(phone, { menu, name: 'members-manage' });
  await captureDialog(phone, { menu, option: 'Promote to admin', name: 'members-promote' });
  await captureDialog(phone, { menu, option: 'Transfer ownership', name: 'members-transfer' });
  await captureDialog(phone, { menu, option: 'Remove from group', name: 'members-remove' });

  await phone.getByRole('searchbox').fill('Ronnie');
  await capture(phone, 'members-no-results');
});

test('Members as a member', async ({ api, openPhone }) => {
  const phone = await openMembers({ api, openPhone }, 'priya@example.com');
  await capture(phone, 'members-as-member');
  const menu = 'Group settings';
  await captureDialog(phone, { menu, option: 'Leave group', name: 'members-leave' });
});

test('a group of 200 members', async ({ api, openPhone }) => {
  const parameters = JSON.stringify({ member_count: 200, match_count: 2000 });
  const scenario = JSON.parse(
    await runManagementCommand('load_scenario', 'group_history', parameters),
  );
  const path = `/groups/${scenario.group_id}`;
  const phone = await openPhone(await api.signIn(scenario.members[0].email), { path });

  for (const [screenPath, text] of [
    ['members', 'All formats'],
    ['leaderboard', 'Amateur'],
    ['new-match', 'Player 10'],
  ]) {
    await phone.goto(`${path}/${screenPath}`);
    await expect(phone.getByText(text).first()).toBeVisible();
    await capture(phone, `largest-group-${screenPath}`);
  }
});

import { expect, test } from './support';
import { signUp } from './support/signUp';

test('acceptance check 1: a new player creates a group, and Home lists its code and their admin role', async ({
  openPhone,
}) => {
  const phone = await openPhone(null);
  await signUp(phone, 'Sam Carter');

  await phone.getByRole('button', { name: 'Create group' }).tap();
  await phone.getByRole('textbox', { name: 'Group name' }).fill('Thursday Pool');
  await phone.getByRole('button', { name: 'Create group' }).tap();
  await expect(phone.getByRole('heading', { name: 'Thursday Pool' })).toBeVisible();
  await phone.getByRole('button', { name: 'Back' }).tap();

  await expect(phone.getByRole('button', { name: 'Thursday Pool' })).toContainText(
    /Admin · [A-HJ-NP-Z2-9]{6}/,
  );
});

test('acceptance check 2: a lowercase code joins the group, and both players see each other', async ({
  api,
  openPhone,
}) => {
  const sam = await api.createPlayer({ name: 'Sam Carter' });
  const priya = await api.createPlayer({ name: 'Priya Shah', plan: 'player' });
  const group = await api.createGroup(sam);
  const samPhone = await openPhone(sam, { path: `/groups/${group.id}/members` });
  const priyaPhone = await openPhone(priya);

  await priyaPhone.getByRole('button', { name: 'Join with code' }).tap();
  await priyaPhone.getByRole('textbox', { name: 'Join code' }).fill(group.join_code.toLowerCase());
  await priyaPhone.getByRole('button', { name: 'Join group' }).tap();
  await priyaPhone.getByRole('tab', { name: 'Members' }).tap();

  await expect(priyaPhone.getByText('Sam Carter')).toBeVisible();
  await expect(samPhone.getByText('Priya Shah')).toBeVisible();
});

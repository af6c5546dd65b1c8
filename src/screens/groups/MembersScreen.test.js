import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { buildGroup, buildMember, PRIYA, SAM } from '../../../test/fixtures';
import {
  advanceTime,
  buildError,
  pressButton,
  pressControl,
  renderApp,
  server,
} from '../../../test/renderApp';
import { parseJoinCode } from '../../utils/joinCodes';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('../../config/environment', () => ({
  ...jest.requireActual('../../config/environment'),
  DOWNLOAD_URL: 'https://example.com/download',
}));

const ZOE = { id: 'zoe', display_name: 'Zoë O’Brien' };
const PRIYA_PATH = '/groups/thursday/members/priya';

async function renderMembers({ group, priya } = {}) {
  const members = [
    buildMember(SAM, { role: 'admin' }),
    buildMember(PRIYA, priya),
    buildMember(ZOE),
  ];
  server.onGet('/groups').reply(200, [buildGroup({ member_count: 3, ...group })]);
  server.onGet('/groups/thursday/members').reply(200, members);
  await renderApp({ path: 'groups/thursday/members' });
}

const listPatchBodies = () => server.history.patch.map(({ data }) => JSON.parse(data));

test('search ignores case and accents', async () => {
  await renderMembers();

  fireEvent.changeText(screen.getByLabelText('Search members'), ' ZOE ');

  expect(screen.getByText('Zoë O’Brien')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Shah')).toBeNull();
});

test('a row names the formats that its member may not play', async () => {
  await renderMembers({ priya: { allowed_formats: ['r3', 'r5', 'r7', 'single'] } });

  expect(screen.getByText('All but Race 9')).toBeOnTheScreen();
});

test('a plain member gets no controls for other members', async () => {
  await renderMembers({ group: { role: 'member', owner_id: PRIYA.id } });

  expect(screen.getByText('Zoë O’Brien')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Manage/ })).toBeNull();
});

test('an admin who is not the owner cannot remove another admin', async () => {
  await renderMembers({ group: { owner_id: ZOE.id }, priya: { role: 'admin' } });

  await pressButton('Manage Priya Shah');

  expect(screen.getByText('Only the owner can demote or remove another admin.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove from group' })).toBeNull();
});

test('a second checkbox keeps the change that is still being saved', async () => {
  let finishFirstSave;
  server.onPatch(PRIYA_PATH).replyOnce(() => new Promise((resolve) => (finishFirstSave = resolve)));
  await renderMembers();
  await pressButton('Manage Priya Shah');

  await pressControl('checkbox', 'Race to 9');
  await pressControl('checkbox', 'Race to 7');
  finishFirstSave([200, buildMember(PRIYA)]);
  await advanceTime(1);

  expect(listPatchBodies().at(-1)).toEqual({ allowed_formats: ['r3', 'r5', 'single'] });
});

test('a checkbox returns to the stored value when its save fails', async () => {
  server.onPatch(PRIYA_PATH).reply(403, buildError('admin_required', 'Admins only.'));
  await renderMembers();
  await pressButton('Manage Priya Shah');

  await pressControl('checkbox', 'Race to 9');

  expect(await screen.findByText('Admins only.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Race to 9' })).toBeChecked();
});

test('demoting an admin sends the member role', async () => {
  server.onPatch(PRIYA_PATH).reply(200, buildMember(PRIYA));
  await renderMembers({ priya: { role: 'admin' } });

  await pressButton('Manage Priya Shah');
  await pressButton('Demote to member');
  await pressButton('Demote');

  expect(listPatchBodies()).toEqual([{ role: 'member' }]);
});

test('removal keeps the join code unless the admin asks', async () => {
  server.onDelete(PRIYA_PATH).reply(204);
  await renderMembers();

  await pressButton('Manage Priya Shah');
  await pressButton('Remove from group');
  await pressButton('Remove');

  expect(server.history.delete[0].params).toEqual({ change_join_code: false });
});

test('the owner must transfer ownership before leaving', async () => {
  await renderMembers();

  await pressButton('Group settings');

  expect(screen.getByRole('button', { name: 'Leave group' })).toBeDisabled();
});

test('a refusal to leave shows in the dialog', async () => {
  const message = 'Finish your live match before you leave.';
  server.onDelete('/groups/thursday/members/sam').reply(409, buildError('invalid', message));
  await renderMembers({ group: { owner_id: PRIYA.id } });

  await pressButton('Group settings');
  await pressButton('Leave group');
  await pressButton('Leave');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

describe('the invite sheet', () => {
  async function shareInvite(group) {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderMembers({ group });
    await pressButton('Invite');
    await pressButton('Share invite');
    return shareSpy.mock.calls[0][0].message;
  }

  test('copies the code', async () => {
    await renderMembers();

    await pressButton('Invite');
    await pressButton('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith('K7M4QX');
  });

  test('shares the name, the code and the download address', async () => {
    expect(await shareInvite()).toMatch(/Thursday Pool.*K7M4QX.*example\.com\/download/s);
  });

  test('shares a message whose code can be pasted, even if the name looks like a code', async () => {
    expect(parseJoinCode(await shareInvite({ name: 'SHARKS' }))).toBe('K7M4QX');
  });
});

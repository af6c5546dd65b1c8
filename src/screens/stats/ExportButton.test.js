import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup } from '../../../test/fixtures';
import { advanceTime, renderApp, server } from '../../../test/renderApp';

const GROUP_URL = '/groups/thursday';
const EXPORT_BUTTON = { name: 'Export standings' };
const BYTES = Uint8Array.of(0xef, 0xbb, 0xbf, 0x41);

const renderLeaderboard = (shareCsv) =>
  renderApp({ path: 'groups/thursday/leaderboard', services: { fileSharing: { shareCsv } } });

async function exportStandings(shareCsv) {
  await renderLeaderboard(shareCsv);
  fireEvent.press(screen.getByRole('button', EXPORT_BUTTON));
  await advanceTime(10);
}

beforeEach(() => {
  const selection = { format: 'r5', division: 'pro' };
  server.onGet(`${GROUP_URL}/leaderboard/default-selection`).reply(200, selection);
  server.onGet(`${GROUP_URL}/leaderboard`).reply(200, { pro: [], amateur: [] });
  server
    .onPost(`${GROUP_URL}/exports`, { format: 'r5' })
    .reply(201, { id: 'e1', file_name: 'r5.csv' });
  server.onGet(`${GROUP_URL}/exports/e1`).reply(200, BYTES.buffer);
});

test('shares the selected format’s file byte for byte', async () => {
  const shareCsv = jest.fn(async () => {});

  await exportStandings(shareCsv);

  expect(shareCsv).toHaveBeenCalledWith({ fileName: 'r5.csv', bytes: BYTES });
});

test('a failure of the share sheet is shown', async () => {
  await exportStandings(() => Promise.reject(new Error('ENOSPC')));

  expect(screen.getByText('The file couldn’t be shared. Try again.')).toBeOnTheScreen();
});

test('a member who is not an admin has no export button', async () => {
  server.onGet('/groups').reply(200, [buildGroup({ role: 'member' })]);

  await renderLeaderboard();

  expect(screen.getByText('No confirmed matches in this format yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', EXPORT_BUTTON)).toBeNull();
});

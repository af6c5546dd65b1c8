import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildMatch, buildRack, SAM } from '../../../test/fixtures';
import { getButton, renderApp, server } from '../../../test/renderApp';

const FINISHED_MATCH = buildMatch({ racks: [1, 2, 3].map((seq) => buildRack(seq, SAM)) });

function renderMatchWithLargeText(match) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  server.onGet('/matches/match').reply(200, match);
  return renderApp({ path: 'matches/match' });
}

function getScrollViewAround(element) {
  return element.type === 'RCTScrollView' ? element : getScrollViewAround(element.parent);
}

test('the scoring controls scroll with the halves', async () => {
  await renderMatchWithLargeText(buildMatch());

  const scrollView = getScrollViewAround(getButton('Sam Carter, 0 racks'));

  expect(scrollView).toContainElement(getButton('Loss by Default'));
});

test('Confirm scrolls with the result', async () => {
  await renderMatchWithLargeText(FINISHED_MATCH);

  const scrollView = getScrollViewAround(screen.getByText('Sam wins'));

  expect(scrollView).toContainElement(getButton('Confirm'));
});

test('a result gives each player’s score beside their name', async () => {
  await renderMatchWithLargeText(FINISHED_MATCH);

  expect(within(getButton('Sam Carter, 3 racks')).getByText('3')).toBeOnTheScreen();
  expect(within(getButton('Priya Shah, 0 racks')).getByText('0')).toBeOnTheScreen();
});

test('a request links to both players’ stats', async () => {
  await renderMatchWithLargeText(buildMatch({ state: 'pending_start', started_at: null }));

  expect(getButton('Sam Carter’s stats')).toBeOnTheScreen();
  expect(getButton('Priya Shah’s stats')).toBeOnTheScreen();
});

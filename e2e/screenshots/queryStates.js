// The loading, error and offline states of each screen that shows one route's response.
import { capture, expect, goOffline, test } from '../support';
import { API_URL } from '../support/environment';
import { expectText, getButton } from '../support/locators';
import { createClub, startTournament } from '../support/tournaments';

const SCREENS = [
  { name: 'matches', path: '/groups/GROUP', route: '/groups/*/matches*' },
  { name: 'members', path: '/groups/GROUP/members', route: '/groups/*/members' },
  { name: 'new-match', path: '/groups/GROUP/new-match', route: '/groups/*/members' },
  { name: 'tournaments', path: '/groups/GROUP/tournaments', route: '/groups/*/tournaments*' },
  { name: 'tournament', path: '/tournaments/TOURNAMENT', route: '/tournaments/*' },
  { name: 'player-stats', path: '/groups/GROUP/players/PLAYER', route: '/groups/**/stats' },
  { name: 'settings', path: '/settings', route: '/profile' },
  { name: 'subscription', path: '/subscription', route: '/billing/plans' },
];

for (const { name, path, route } of SCREENS) {
  test(`${name} while loading, after a failure and offline`, async ({ openPhone }) => {
    const club = await createClub(4);
    const tournament = await startTournament(club);
    const idByPlaceholder = {
      GROUP: club.group.id,
      PLAYER: club.owner.id,
      TOURNAMENT: tournament.id,
    };
    const routeUrl = `${API_URL}${route}`;
    const phone = await openPhone(club.owner, { path: 'about:blank' });

    await phone.route(routeUrl, () => {});
    await phone.goto(path.replace(/[A-Z]+/g, (placeholder) => idByPlaceholder[placeholder]));
    const skeleton = phone.getByRole('progressbar', { name: 'Loading' });
    await expect(skeleton.getByRole('progressbar', { includeHidden: true })).toBeVisible();
    await capture(phone, `${name}-loading`);

    await phone.route(routeUrl, (request) => request.fulfill({ status: 500 }));
    await phone.reload();
    await expect(getButton(phone, 'Retry')).toBeVisible();
    await capture(phone, `${name}-error`);

    await phone.unroute(routeUrl);
    await getButton(phone, 'Retry').tap();
    await expect(phone.getByText('This didn’t load')).toBeHidden();
    await expect(phone.getByRole('progressbar')).toBeHidden();
    await goOffline(phone);
    await expectText(phone, 'Offline – scoring paused');
    await capture(phone, `${name}-offline`);
  });
}

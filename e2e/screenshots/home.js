import { capture, expect, goOffline, test } from '../support';
import { API_URL } from '../support/environment';

test('Home with a live match and a request', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.signIn('sam@example.com'));
  await expect(phone.getByText('You lead Priya 3–2')).toBeVisible();
  await capture(phone, 'home');

  await goOffline(phone);
  await expect(phone.getByText('Offline – scoring paused')).toBeVisible();
  await capture(phone, 'home-offline');
});

test('Home with a result to confirm', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.signIn('tom@example.com'));
  await expect(phone.getByText('Needs you')).toBeVisible();
  await capture(phone, 'home-result-to-confirm');

  await phone.getByRole('button', { name: 'Join with code' }).scrollIntoViewIfNeeded();
  await capture(phone, 'home-groups');
});

test('Home without groups', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createPlayer());
  await expect(phone.getByText('No groups yet')).toBeVisible();
  await capture(phone, 'home-empty');
});

test('Home while loading and after a failure', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createPlayer(), { path: 'about:blank' });
  await phone.route(`${API_URL}/groups`, () => {});
  await phone.goto('/');
  await expect(phone.getByRole('progressbar').last()).toBeVisible();
  await capture(phone, 'home-loading');

  await phone.route(`${API_URL}/groups`, (route) => route.fulfill({ status: 500 }));
  await phone.reload();
  await expect(phone.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(phone, 'home-error');
});

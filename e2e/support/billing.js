import { api } from './api';

const FREE_MATCH_COUNT = 3;

export function tapButton(phone, name) {
  return phone.getByRole('button', { name, exact: true }).tap();
}

/** Returns the phone of a free player who has no match left and has just requested one. */
export async function openPaywallFromNewMatch(openPhone) {
  const playerA = await api.createPlayer({ name: 'Tom Reid', plan: 'free' });
  const playerB = await api.createPlayer({ name: 'Priya Shah' });
  const group = await api.createGroup(playerB, { members: [playerA] });
  for (let matchIndex = 0; matchIndex < FREE_MATCH_COUNT; matchIndex += 1) {
    await api.createMatch({ group, playerA, playerB, format: 'single', state: 'confirmed' });
  }

  const phone = await openPhone(playerA, { path: `/groups/${group.id}` });
  await tapButton(phone, 'New match');
  await tapButton(phone, 'Priya Shah');
  await tapButton(phone, 'Send request');
  return phone;
}

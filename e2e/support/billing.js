import { api } from './api';
import { getButton } from './locators';

const FREE_MATCH_COUNT = 3;

/** Returns the phone of a free player who has no match left and has just requested one. */
export async function openPaywallFromNewMatch(openPhone) {
  const playerA = await api.createPlayer({ name: 'Tom Reid', plan: 'free' });
  const playerB = await api.createPlayer({ name: 'Priya Shah' });
  const group = await api.createGroup(playerB, { members: [playerA] });
  for (let matchIndex = 0; matchIndex < FREE_MATCH_COUNT; matchIndex += 1) {
    await api.createMatch({ group, playerA, playerB, format: 'single', state: 'confirmed' });
  }

  const phone = await openPhone(playerA, { path: `/groups/${group.id}` });
  await getButton(phone, 'New match').tap();
  await getButton(phone, 'Priya Shah').tap();
  await getButton(phone, 'Send request').tap();
  return phone;
}

import { expect } from '@playwright/test';

import { api } from './api';

export const getButton = (phone, name) => phone.getByRole('button', { name, exact: true });

export function getScoreHalf(phone, player) {
  return phone.getByRole('button', { name: new RegExp(`^${player.display_name}, \\d racks?$`) });
}

export function expectRackCount(phone, player, rackCount, options) {
  const label = new RegExp(`^${player.display_name}, ${rackCount} racks?$`);
  return expect(phone.getByLabel(label)).toBeVisible(options);
}

/** Records a rack with two taps, or three just after a rack from the other phone. */
export async function scoreRack(phone, winner, optionLabel = 'Won rack') {
  await getScoreHalf(phone, winner).tap();
  const option = getButton(phone, optionLabel);
  const acknowledgement = getButton(phone, 'Yes, add another rack');
  await expect(option.or(acknowledgement)).toBeVisible();
  if (await acknowledgement.isVisible()) await acknowledgement.tap();
  await option.tap();
  await expect(option).toBeHidden();
}

/**
 * Creates a group that Mia owns, with a match between Sam and Priya. `getOptions({sam, priya})`
 * returns the other options of `api.createMatch`.
 */
export async function createMatchInGroup(getOptions = () => ({})) {
  const { group, players } = await api.createGroupWithPlayers([
    'Mia Wong',
    'Sam Carter',
    'Priya Shah',
  ]);
  const [mia, sam, priya] = players;
  const options = { group, playerA: sam, playerB: priya, ...getOptions({ sam, priya }) };
  const match = await api.createMatch(options);
  return { group, mia, sam, priya, match, path: `/matches/${match.id}` };
}

import { expect } from '@playwright/test';

import { getButton } from './locators';
import { tapWhenSettled } from './sheets';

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
  if (await acknowledgement.isVisible()) await tapWhenSettled(acknowledgement);
  await tapWhenSettled(option);
  await expect(option).toBeHidden();
}

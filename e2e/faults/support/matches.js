import { randomUUID } from 'node:crypto';

import { api, expect, runManagementCommand } from '../../support';
import { createMatchInGroup } from '../../support/matches';
import { expectRackCount, scoreRack } from '../../support/scoreboard';

const BACKDATE_SCRIPT = `
from datetime import timedelta
from django.db.models import F
from chalkup.matches.models import Match
Match.objects.filter(id="MATCH_ID").update(ended_at=F("ended_at") - timedelta(hours=49))
`;

export const createRaceTo9 = () => createMatchInGroup(() => ({ format: 'r9' }));

/** Opens a Race to 9 on both players' phones, and has Sam win the first rack. */
export async function startMatchOnTwoPhones(openPhone) {
  const { sam, priya, match, path } = await createRaceTo9();
  const samPhone = await openPhone(sam, { path });
  const priyaPhone = await openPhone(priya, { path });
  await expectRackCount(priyaPhone, sam, 0);
  await scoreRack(samPhone, sam);
  await expectRackCount(priyaPhone, sam, 1);

  /** Waits until both phones and the server show exactly these rack winners, in this order. */
  async function expectRackWinners(winners) {
    await expect
      .poll(() => listRacks(sam, match, 'winner_id').catch(String))
      .toEqual(winners.map(({ id }) => id));
    for (const phone of [samPhone, priyaPhone]) {
      for (const player of [sam, priya]) {
        await expectRackCount(phone, player, winners.filter((winner) => winner === player).length);
      }
      await expect(phone.getByRole('alert').getByText('Offline – scoring paused')).toBeHidden();
    }
  }

  return { sam, priya, match, samPhone, priyaPhone, expectRackWinners };
}

export async function listRacks(player, match, fieldName) {
  return (await api.getMatch(player, match)).racks.map((rack) => rack[fieldName]);
}

/** Sends one rack until the server acknowledges it, as the app does, and returns its client id. */
export async function addRackWithRetries(winner, match) {
  const rack = { client_id: randomUUID(), winner_id: winner.id };
  await expect(() => api.postMatchAction(winner, match, 'racks', rack)).toPass({ timeout: 90_000 });
  return rack.client_id;
}

/** Moves the match's end back beyond the 48 hours. This does not go through the proxies. */
export function makeConfirmationOverdue(match) {
  return runManagementCommand('shell', '--command', BACKDATE_SCRIPT.replace('MATCH_ID', match.id));
}

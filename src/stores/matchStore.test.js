import { applyMatchSnapshot, closeMatchStore, openMatchStore, useMatchStore } from './matchStore';
import { enqueueRack } from './rackQueue';
import { buildMatch, SAM } from '../../test/fixtures';

function applyLiveMatches(matchCount) {
  for (let day = 1; day <= matchCount; day += 1) {
    const startedAt = new Date(2026, 0, day).toISOString();
    applyMatchSnapshot(buildMatch({ id: `match-${day}`, started_at: startedAt }));
  }
}

async function listRestoredMatchIds() {
  await openMatchStore(SAM.id);
  return Object.keys(useMatchStore.getState().snapshots);
}

beforeEach(() => openMatchStore(SAM.id));

afterEach(() => closeMatchStore());

test('only the 20 latest open matches are stored', async () => {
  applyLiveMatches(21);

  const matchIds = await listRestoredMatchIds();

  expect(matchIds).toHaveLength(20);
  expect(matchIds).not.toContain('match-1');
});

test('a match with a queued rack is stored however old it is', async () => {
  applyLiveMatches(21);

  await enqueueRack('match-1', { winnerId: SAM.id, kind: 'normal', seq: 1 });

  expect(await listRestoredMatchIds()).toContain('match-1');
});

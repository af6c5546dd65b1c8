"""Values derived from a bracket: champion, ranks, progress and lives."""

from collections import Counter
from dataclasses import dataclass, replace

from chalkup.tournaments.engine.advancement import is_group_stage_open, list_moves, record_result
from chalkup.tournaments.engine.types import (
    DECIDER_KEY,
    FINAL_KEY,
    Bracket,
    Decision,
    Fixture,
    Section,
)

DOUBLE_LIFE_COUNT = 2

# An elimination round, as a value that sorts from the earliest to the latest.
Stage = tuple[int, int]
GROUP_STAGE: Stage = (0, 0)
CHAMPION_STAGE: Stage = (len(Section), 0)


@dataclass(frozen=True)
class Standings:
    is_complete: bool
    # None while incomplete, and when the last fixture yields a bye or a withdrawn seed.
    champion_seed: int | None
    # Holds the champion and the seeds that are already eliminated.
    final_ranks: dict[int, int]
    played_match_count: int
    # Excludes a deciding match until it exists.
    total_match_count: int


def compute_standings(bracket: Bracket) -> Standings:
    """A rank counts those who go further, so an incomplete bracket is ranked by a play-out."""
    last_fixture = _get_last_fixture(bracket)
    winner = last_fixture.winner
    has_champion = isinstance(winner, int) and winner not in bracket.withdrawn_seeds
    projection = _play_out_copy(bracket)
    projected_stages = _get_stages(projection).values()
    return Standings(
        is_complete=last_fixture.decision is not None,
        champion_seed=int(winner) if has_champion else None,
        final_ranks={
            seed: 1 + sum(other_stage > stage for other_stage in projected_stages)
            for seed, stage in _get_stages(bracket).items()
        },
        played_match_count=_count_played_matches(bracket),
        total_match_count=_count_played_matches(projection),
    )


def count_lives(bracket: Bracket) -> dict[int, int]:
    """Return the lives that each seed has left in a Double-Life bracket."""
    loss_counts = Counter(
        seed for fixture in bracket.fixtures.values() for seed in fixture.losing_seeds
    )
    return {
        seed: 0 if seed in bracket.withdrawn_seeds else DOUBLE_LIFE_COUNT - loss_counts[seed]
        for seed in range(1, bracket.layout.entrant_count + 1)
    }


def _get_last_fixture(bracket: Bracket) -> Fixture:
    decider = bracket.fixtures.get(DECIDER_KEY)
    return decider if decider and decider.seeds else bracket.fixtures[FINAL_KEY]


def _play_out_copy(bracket: Bracket) -> Bracket:
    """Return a completed copy of `bracket` in which slot 0 wins every remaining match."""
    fixtures = {key: replace(fixture) for key, fixture in bracket.fixtures.items()}
    projection = replace(bracket, fixtures=fixtures)
    for key, fixture in fixtures.items():
        if fixture.is_ready:
            record_result(projection, key, (1, 0))
    return projection


def _count_played_matches(bracket: Bracket) -> int:
    return sum(fixture.decision == Decision.PLAYED for fixture in bracket.fixtures.values())


def _get_stages(bracket: Bracket) -> dict[int, Stage]:
    """Return the stage of the champion and of each eliminated seed."""
    if is_group_stage_open(bracket):
        return {}
    stages = dict.fromkeys(range(1, bracket.layout.entrant_count + 1), GROUP_STAGE)
    for key, fixture in bracket.fixtures.items():
        if key.section == Section.GROUP:
            continue
        for seed in fixture.seeds:
            stages.pop(seed, None)
        advancing_slots = [slot for _, slot in list_moves(fixture)]
        for seed in fixture.losing_seeds:
            if seed not in advancing_slots:
                stages[seed] = _get_elimination_stage(fixture)
    if isinstance(winner := _get_last_fixture(bracket).winner, int):
        stages[winner] = CHAMPION_STAGE
    return stages


def _get_elimination_stage(fixture: Fixture) -> Stage:
    """Two withdrawn seeds that meet in the upper bracket rank with the round that they skip."""
    key, next_loss = fixture.spec.key, fixture.spec.next_loss
    if next_loss and key.section == Section.UPPER:
        key = next_loss.fixture_key
    return list(Section).index(key.section), key.round

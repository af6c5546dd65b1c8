"""The advancement mechanism of all tournament types. Functions change `bracket` in place."""

from collections.abc import Iterable, Iterator

from chalkup.tournaments.engine.layout import list_first_round_slot_keys
from chalkup.tournaments.engine.tables import draw_knockout
from chalkup.tournaments.engine.types import (
    FINAL_KEY,
    Bracket,
    Decision,
    Fixture,
    FixtureKey,
    Layout,
    Placeholder,
    Slot,
    SlotKey,
)


def create_bracket(layout: Layout) -> Bracket:
    bracket = Bracket(
        layout, {spec.key: Fixture(spec, spec.initial_slots) for spec in layout.specs}
    )
    _decide_uncontested_fixtures(bracket)
    return bracket


def record_result(bracket: Bracket, key: FixtureKey, scores: tuple[int, int]) -> None:
    """Decide the fixture at `key` by `scores`, in slot order, and advance both players."""
    fixture = bracket.fixtures[key]
    if not fixture.is_ready:
        raise ValueError(f"fixture {key} is not ready: slots={fixture.slots}")
    if scores[0] == scores[1]:
        raise ValueError(f"scores must differ, got {scores}")
    fixture.scores = scores
    _decide_fixture(bracket, fixture, Decision.PLAYED, fixture.slots[scores.index(max(scores))])


def withdraw_seeds(bracket: Bracket, seeds: Iterable[int]) -> None:
    bracket.withdrawn_seeds.update(seeds)
    _decide_uncontested_fixtures(bracket)


def reset_result(bracket: Bracket, key: FixtureKey) -> None:
    """Undo the result at `key` and everything that followed from it."""
    dependent_slot_keys = list(_iterate_dependent_slot_keys(bracket, bracket.fixtures[key]))
    _clear_decision(bracket.fixtures[key])
    for slot_key in dependent_slot_keys:
        _clear_decision(_set_slot(bracket, slot_key, Placeholder.PENDING))
    _decide_uncontested_fixtures(bracket)


def list_dependent_keys(bracket: Bracket, key: FixtureKey) -> list[FixtureKey]:
    """Return the fixtures that `reset_result` would change besides `key`, in topological order."""
    slot_keys = _iterate_dependent_slot_keys(bracket, bracket.fixtures[key])
    dependent_keys = {slot_key.fixture_key for slot_key in slot_keys}
    return [fixture_key for fixture_key in bracket.fixtures if fixture_key in dependent_keys]


def is_group_stage_open(bracket: Bracket) -> bool:
    return any(
        bracket.fixtures[key].decision is None for key in reversed(bracket.layout.group_keys)
    )


def list_moves(fixture: Fixture) -> list[tuple[SlotKey, Slot]]:
    """Return the slots that `fixture` has filled, each with its content."""
    if fixture.decision is None or (fixture.spec.key == FINAL_KEY and not _needs_decider(fixture)):
        return []
    losing_seeds = fixture.losing_seeds
    loser = losing_seeds[0] if len(losing_seeds) == 1 else Placeholder.BYE
    moves = [(fixture.spec.next_win, fixture.winner), (fixture.spec.next_loss, loser)]
    return [(slot_key, slot) for slot_key, slot in moves if slot_key]


def _needs_decider(final: Fixture) -> bool:
    """Slot 0 holds the upper bracket's winner, who has a second life."""
    return len(final.seeds) == 2 and final.winner == final.slots[1]


def _decide_uncontested_fixtures(bracket: Bracket) -> None:
    if is_group_stage_open(bracket):
        bracket.excluded_seeds = set(bracket.withdrawn_seeds)
    for fixture in bracket.fixtures.values():
        _decide_if_uncontested(bracket, fixture)


def _decide_if_uncontested(bracket: Bracket, fixture: Fixture) -> None:
    if not fixture.is_ready:
        return
    active_seeds = [seed for seed in fixture.seeds if seed not in bracket.withdrawn_seeds]
    if len(active_seeds) < 2:
        decision = Decision.BYE if active_seeds == fixture.seeds else Decision.WALKOVER
        winner = active_seeds[0] if active_seeds else Placeholder.BYE
        _decide_fixture(bracket, fixture, decision, winner)


def _decide_fixture(bracket: Bracket, fixture: Fixture, decision: Decision, winner: Slot) -> None:
    fixture.decision = decision
    fixture.winner = winner
    moves = list_moves(fixture)
    if fixture.spec.group_label and not is_group_stage_open(bracket):
        slot_keys = list_first_round_slot_keys(bracket.layout.bracket_size)
        moves = list(zip(slot_keys, draw_knockout(bracket), strict=True))
    for slot_key, slot in moves:
        _decide_if_uncontested(bracket, _set_slot(bracket, slot_key, slot))


def _iterate_dependent_slot_keys(bracket: Bracket, fixture: Fixture) -> Iterator[SlotKey]:
    if fixture.spec.group_label and not is_group_stage_open(bracket):
        slot_keys = list_first_round_slot_keys(bracket.layout.bracket_size)
    else:
        slot_keys = [slot_key for slot_key, _ in list_moves(fixture)]
    for slot_key in slot_keys:
        yield slot_key
        yield from _iterate_dependent_slot_keys(bracket, bracket.fixtures[slot_key.fixture_key])


def _set_slot(bracket: Bracket, slot_key: SlotKey, slot: Slot) -> Fixture:
    fixture = bracket.fixtures[slot_key.fixture_key]
    slot_a, slot_b = fixture.slots
    fixture.slots = (slot, slot_b) if slot_key.slot_index == 0 else (slot_a, slot)
    return fixture


def _clear_decision(fixture: Fixture) -> None:
    fixture.decision = None
    fixture.winner = Placeholder.PENDING
    fixture.scores = (0, 0)

"""Builds the fixture graph of each tournament type."""

from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import replace
from functools import cache

from chalkup.tournaments.engine.seeding import assign_groups, get_seed_order, schedule_round_robin
from chalkup.tournaments.engine.sizes import (
    DEFAULT_GROUP_SIZE,
    QUALIFIERS_PER_GROUP,
    get_bracket_size,
    get_round_count,
)
from chalkup.tournaments.engine.types import (
    DECIDER_KEY,
    FINAL_KEY,
    FixtureKey,
    FixtureSpec,
    Layout,
    Placeholder,
    Section,
    Slot,
    SlotKey,
    TournamentType,
)

# Per bracket size, from upper round 2 on: the loser of `fixture_index` drops to the lower fixture
# `fixture_index ^ mask`, which delays rematches.
DROP_MASKS = {4: [0], 8: [1, 0], 16: [3, 0, 0], 32: [2, 3, 0, 0]}


@cache
def build_layout(
    tournament_type: TournamentType, entrant_count: int, group_size: int | None = None
) -> Layout:
    if tournament_type == TournamentType.GROUP_CHAMP:
        groups = assign_groups(entrant_count, group_size or DEFAULT_GROUP_SIZE)
        bracket_size = get_bracket_size(QUALIFIERS_PER_GROUP * len(groups))
        specs = (*_build_group_specs(groups), *_build_knockout_specs(bracket_size))
        return Layout(tournament_type, entrant_count, bracket_size, groups, specs)

    bracket_size = get_bracket_size(entrant_count)
    is_double_life = tournament_type == TournamentType.DOUBLE_LIFE
    build_specs = _build_double_life_specs if is_double_life else _build_knockout_specs
    specs = tuple(_seed_first_round(list(build_specs(bracket_size)), entrant_count))
    return Layout(tournament_type, entrant_count, bracket_size, {}, specs)


def list_first_round_slot_keys(bracket_size: int) -> list[SlotKey]:
    """Return the first-round slots of a single-elimination tree, from the top."""
    section = Section.FINAL if bracket_size == 2 else Section.UPPER
    return [_get_paired_slot_key(section, 1, index) for index in range(bracket_size)]


def _get_paired_slot_key(section: Section, round_number: int, source_index: int) -> SlotKey:
    """Return the slot that `source_index` feeds in a round that pairs adjacent sources."""
    return SlotKey(FixtureKey(section, round_number, source_index // 2), source_index % 2)


def _seed_first_round(specs: list[FixtureSpec], entrant_count: int) -> Iterator[FixtureSpec]:
    slots: list[Slot] = [
        seed if seed <= entrant_count else Placeholder.BYE
        for seed in get_seed_order(get_bracket_size(entrant_count))
    ]
    pairs = list(zip(slots[::2], slots[1::2], strict=True))
    for spec, pair in zip(specs, pairs, strict=False):
        yield replace(spec, initial_slots=pair)
    yield from specs[len(pairs) :]


def _build_knockout_specs(bracket_size: int) -> Iterator[FixtureSpec]:
    semi_final_round = get_round_count(bracket_size) - 1
    for round_number in range(1, semi_final_round + 1):
        for index in range(bracket_size >> round_number):
            if round_number == semi_final_round:
                next_win = SlotKey(FINAL_KEY, index)
            else:
                next_win = _get_paired_slot_key(Section.UPPER, round_number + 1, index)
            yield FixtureSpec(FixtureKey(Section.UPPER, round_number, index), next_win=next_win)
    yield FixtureSpec(FINAL_KEY)


def _build_double_life_specs(bracket_size: int) -> Iterator[FixtureSpec]:
    yield from _build_upper_specs(bracket_size)
    yield from _build_lower_specs(bracket_size)
    yield FixtureSpec(
        FINAL_KEY, next_win=SlotKey(DECIDER_KEY, 1), next_loss=SlotKey(DECIDER_KEY, 0)
    )
    yield FixtureSpec(DECIDER_KEY)


def _build_upper_specs(bracket_size: int) -> Iterator[FixtureSpec]:
    round_count = get_round_count(bracket_size)
    for round_number in range(1, round_count + 1):
        for index in range(bracket_size >> round_number):
            if round_number == round_count:
                next_win = SlotKey(FINAL_KEY, 0)
            else:
                next_win = _get_paired_slot_key(Section.UPPER, round_number + 1, index)
            yield FixtureSpec(
                FixtureKey(Section.UPPER, round_number, index),
                next_win=next_win,
                next_loss=_get_drop_slot_key(bracket_size, round_number, index),
            )


def _get_drop_slot_key(bracket_size: int, upper_round: int, fixture_index: int) -> SlotKey:
    if upper_round == 1:
        return _get_paired_slot_key(Section.LOWER, 1, fixture_index)
    mask = DROP_MASKS[bracket_size][upper_round - 2]
    return SlotKey(FixtureKey(Section.LOWER, 2 * (upper_round - 1), fixture_index ^ mask), 0)


def _build_lower_specs(bracket_size: int) -> Iterator[FixtureSpec]:
    """Odd rounds pair lower-bracket players; even rounds add the losers of an upper round."""
    round_count = 2 * (get_round_count(bracket_size) - 1)
    for round_number in range(1, round_count + 1):
        for index in range(bracket_size >> ((round_number + 3) // 2)):
            if round_number == round_count:
                next_win = SlotKey(FINAL_KEY, 1)
            elif round_number % 2:
                next_win = SlotKey(FixtureKey(Section.LOWER, round_number + 1, index), 1)
            else:
                next_win = _get_paired_slot_key(Section.LOWER, round_number + 1, index)
            yield FixtureSpec(FixtureKey(Section.LOWER, round_number, index), next_win=next_win)


def _build_group_specs(groups: Mapping[str, tuple[int, ...]]) -> Iterator[FixtureSpec]:
    """`fixture_index` runs across all groups, so that it is unique within a round."""
    pairs_by_round: dict[int, list[tuple[str, tuple[int, int]]]] = defaultdict(list)
    for label, seeds in groups.items():
        for round_number, pairs in enumerate(schedule_round_robin(seeds), start=1):
            pairs_by_round[round_number] += [(label, pair) for pair in pairs]
    for round_number, labelled_pairs in pairs_by_round.items():
        for index, (label, pair) in enumerate(labelled_pairs):
            key = FixtureKey(Section.GROUP, round_number, index)
            yield FixtureSpec(key, initial_slots=pair, group_label=label)

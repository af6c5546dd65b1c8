"""The names that players read for rounds, fixtures and undecided slots."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

from chalkup.tournaments.engine.layout import list_first_round_slot_keys
from chalkup.tournaments.engine.seeding import get_seed_order
from chalkup.tournaments.engine.sizes import QUALIFIERS_PER_GROUP
from chalkup.tournaments.engine.types import (
    DECIDER_KEY,
    FINAL_KEY,
    FixtureKey,
    FixtureSpec,
    Layout,
    Section,
    SlotKey,
    TournamentType,
)

# The name and abbreviation of an upper round, by its fixture count.
NAMED_ROUNDS = {2: ("semi-final", "SF"), 4: ("quarter-final", "QF")}


@dataclass(frozen=True, slots=True)
class FixtureNames:
    round_name: str  # A column heading: "Semi-finals".
    label: str  # The round of one match: "Upper semi-final".
    code: str  # A reference to one fixture: "SF2".


@dataclass(frozen=True, slots=True)
class SlotSource:
    label: str
    fixture_key: FixtureKey | None = None


@cache
def get_fixture_names(layout: Layout) -> Mapping[FixtureKey, FixtureNames]:
    round_sizes = Counter((spec.key.section, spec.key.round) for spec in layout.specs)
    return {spec.key: _build_names(layout, spec, round_sizes) for spec in layout.specs}


@cache
def get_slot_sources(layout: Layout) -> Mapping[SlotKey, SlotSource]:
    """Return the source of every slot that is pending in the layout."""
    names = get_fixture_names(layout)
    sources = _build_draw_sources(layout) if layout.groups else {}
    for spec in layout.specs:
        for role, slot_key in (("Winner", spec.next_win), ("Loser", spec.next_loss)):
            if slot_key:
                sources[slot_key] = SlotSource(f"{role} of {names[spec.key].code}", spec.key)
    return sources


def _build_names(
    layout: Layout, spec: FixtureSpec, round_sizes: Counter[tuple[Section, int]]
) -> FixtureNames:
    section, round_number, fixture_index = spec.key
    number = fixture_index + 1
    round_name = f"Round {round_number}"
    if spec.key == FINAL_KEY:
        return FixtureNames("Final", "Final", "Final")
    if spec.key == DECIDER_KEY:
        return FixtureNames("Deciding match", "Deciding match", "Decider")
    if section == Section.GROUP:
        label = f"Group {spec.group_label}, round {round_number}"
        return FixtureNames(round_name, label, f"G{round_number}.{number}")

    is_double_life = layout.type == TournamentType.DOUBLE_LIFE
    if is_double_life and (section, round_number + 1) not in round_sizes:
        name = f"{section} final".capitalize()
        return FixtureNames(name, name, name)
    if section == Section.LOWER:
        return FixtureNames(round_name, f"Lower round {round_number}", f"L{round_number}.{number}")

    prefix = "upper " if is_double_life else ""
    if named_round := NAMED_ROUNDS.get(round_sizes[section, round_number]):
        name, abbreviation = named_round
        label = f"{prefix}{name}".capitalize()
        return FixtureNames(f"{name}s".capitalize(), label, f"{abbreviation}{number}")
    prefix = "knockout " if layout.groups else prefix
    label = f"{prefix}round {round_number}".capitalize()
    return FixtureNames(round_name, label, f"R{round_number}.{number}")


def _build_draw_sources(layout: Layout) -> dict[SlotKey, SlotSource]:
    group_count = len(layout.groups)
    labels = ["Group winner"] * group_count + ["Group runner-up"] * group_count
    labels += ["Bye"] * (layout.bracket_size - QUALIFIERS_PER_GROUP * group_count)
    slot_keys = list_first_round_slot_keys(layout.bracket_size)
    return {
        slot_key: SlotSource(labels[seed - 1])
        for slot_key, seed in zip(slot_keys, get_seed_order(layout.bracket_size), strict=True)
    }

import pytest

from chalkup.tournaments.engine.labels import get_fixture_names, get_slot_sources
from chalkup.tournaments.engine.layout import build_layout
from chalkup.tournaments.engine.types import Placeholder
from chalkup.tournaments.tests.engine.helpers import DOUBLE_LIFE, GROUP_CHAMP, KNOCKOUT


def list_labels(layout):
    return list(dict.fromkeys(names.label for names in get_fixture_names(layout).values()))


def test_knockout_rounds_are_named_from_the_final_backwards():
    assert list_labels(build_layout(KNOCKOUT, 9)) == [
        "Round 1",
        "Quarter-final",
        "Semi-final",
        "Final",
    ]


def test_double_life_labels_name_their_bracket():
    assert list_labels(build_layout(DOUBLE_LIFE, 4)) == [
        "Upper semi-final",
        "Upper final",
        "Lower round 1",
        "Lower final",
        "Final",
        "Deciding match",
    ]


def test_a_lower_slot_names_the_fixture_whose_loser_fills_it():
    sources = get_slot_sources(build_layout(DOUBLE_LIFE, 8))

    assert sources[("lower", 2, 0), 0].label == "Loser of SF2"


@pytest.mark.parametrize("tournament_type", [KNOCKOUT, DOUBLE_LIFE, GROUP_CHAMP])
def test_every_pending_slot_has_a_source(tournament_type):
    layout = build_layout(tournament_type, 21)

    assert set(get_slot_sources(layout)) == {
        (spec.key, slot_index)
        for spec in layout.specs
        for slot_index, slot in enumerate(spec.initial_slots)
        if slot == Placeholder.PENDING
    }

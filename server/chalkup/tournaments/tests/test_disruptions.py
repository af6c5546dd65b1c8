"""Mixes results with withdrawals, voids and reopens, through the real services."""

from contextlib import suppress
from random import Random

import pytest

from chalkup.core.errors import ConflictError
from chalkup.matches.models import OPEN_STATES, Match
from chalkup.matches.services.scoring import declare_default
from chalkup.tournaments.services.lifecycle import withdraw_entrant
from chalkup.tournaments.tests.helpers import get_state
from chalkup.workflows.match_results import admin_confirm_match, reopen_match, void_match
from testing.tournaments import add_entrants, create_running_tournament

MAX_STEP_COUNT = 200


def apply_random_step(generator, tournament, entrants):
    admin = tournament.group.owner
    matches = Match.objects.filter(tournament_id=tournament.id).order_by("created_at")
    (step,) = generator.choices(["result", "correction", "withdrawal"], [12, 6, 1])
    if step == "result":
        match = generator.choice(matches.filter(state__in=OPEN_STATES))
        loser_id = generator.choice(match.player_ids)
        declare_default(match_id=match.id, profile=admin, loser_id=loser_id)
        admin_confirm_match(match_id=match.id, profile=admin)
    elif step == "correction":
        correct_match = generator.choice([void_match, reopen_match])
        with suppress(ConflictError):
            correct_match(
                match_id=generator.choice(matches.exclude(state="void")).id, profile=admin
            )
    else:
        entrant_id = generator.choice(entrants).id
        withdraw_entrant(tournament_id=tournament.id, profile=admin, entrant_id=entrant_id)


def assert_open_matches_equal_ready_fixtures(tournament):
    open_matches = Match.objects.filter(tournament_id=tournament.id, state__in=OPEN_STATES)
    ready_fixtures = tournament.fixtures.filter(
        decision="", slot_a_state="player", slot_b_state="player"
    )
    assert set(open_matches.values_list("id", "player_a", "player_b")) == set(
        ready_fixtures.values_list("match", "slot_a", "slot_b")
    )


@pytest.mark.parametrize("random_seed", range(2))
@pytest.mark.parametrize("tournament_type", ["knockout", "double_life", "group_champ"])
def test_disrupted_tournament_ends_without_a_stray_match(group, tournament_type, random_seed):
    generator = Random(random_seed)
    entrants = add_entrants(group, 7)
    tournament = create_running_tournament(group, entrants, tournament_type)

    for _ in range(MAX_STEP_COUNT):
        if get_state(tournament) != "running":
            break
        apply_random_step(generator, tournament, entrants)
        assert_open_matches_equal_ready_fixtures(tournament)

    assert tournament.state in ("finished", "cancelled")

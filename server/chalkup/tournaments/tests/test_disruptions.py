"""Mixes results with disputes, corrections, withdrawals and removals, through the services."""

from contextlib import suppress
from random import Random

import pytest

from chalkup.core.errors import ConflictError, NotFoundError
from chalkup.matches.models import OPEN_STATES, Match
from chalkup.matches.services.disputes import dispute_match
from chalkup.matches.services.scoring import declare_default
from chalkup.tournaments.services.withdrawals import withdraw_entrant
from chalkup.tournaments.tests.helpers import get_state
from chalkup.workflows.match_results import admin_confirm_match, reopen_match, void_match
from chalkup.workflows.member_removal import remove_member
from testing.tournaments import add_entrants, create_running_tournament

MAX_STEP_COUNT = 200


def choose_match(generator, tournament, states):
    matches = Match.objects.filter(tournament_id=tournament.id, state__in=states)
    return generator.choice(matches.order_by("created_at"))


def confirm_result(generator, tournament, admin):
    match = choose_match(generator, tournament, OPEN_STATES)
    if match.state == "disputed":
        reopen_match(match_id=match.id, profile=admin)
    declare_default(match_id=match.id, profile=admin, loser_id=generator.choice(match.player_ids))
    admin_confirm_match(match_id=match.id, profile=admin)


def dispute_result(generator, tournament, admin):
    match = choose_match(generator, tournament, OPEN_STATES)
    declare_default(match_id=match.id, profile=admin, loser_id=match.player_a_id)
    dispute_match(match_id=match.id, profile=match.player_a, reason="")


def correct_result(generator, tournament, admin):
    match = choose_match(generator, tournament, [*OPEN_STATES, "confirmed"])
    generator.choice([void_match, reopen_match])(match_id=match.id, profile=admin)


def remove_entrant(generator, tournament, admin):
    entrant_id = generator.choice(tournament.invitations.order_by("seed")).profile_id
    if generator.random() < 0.5:
        withdraw_entrant(tournament_id=tournament.id, profile=admin, entrant_id=entrant_id)
    else:
        remove_member(group_id=tournament.group_id, profile=admin, member_id=entrant_id)


def apply_random_step(generator, tournament, admin):
    steps = [confirm_result, correct_result, dispute_result, remove_entrant]
    (apply_step,) = generator.choices(steps, weights=[12, 6, 2, 1])
    # The rules refuse some steps, which must then change nothing.
    with suppress(ConflictError, NotFoundError):
        apply_step(generator, tournament, admin)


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
def test_disrupted_tournament_ends_without_an_orphaned_match(
    group, admin, tournament_type, random_seed
):
    generator = Random(random_seed)
    tournament = create_running_tournament(group, add_entrants(group, 7), tournament_type)

    for _ in range(MAX_STEP_COUNT):
        if get_state(tournament) != "running":
            break
        apply_random_step(generator, tournament, admin)
        assert_open_matches_equal_ready_fixtures(tournament)

    assert tournament.state in ("finished", "cancelled")

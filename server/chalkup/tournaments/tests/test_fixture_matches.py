"""Where a fixture's match differs from one that a player requested."""

from datetime import timedelta

import pytest

from chalkup.matches.tasks import expire_match_requests
from chalkup.tournaments.tests.helpers import get_state, update_membership
from testing.api import post_action, post_rack
from testing.clients import get_error
from testing.tournaments import finish_fixture, get_pending_match


@pytest.fixture
def match(knockout, entrants):
    """Seed 1 v seed 4, in `pending_start`."""
    return get_pending_match(knockout, entrants[0], entrants[3])


@pytest.mark.parametrize("entrant_index", [0, 3])
def test_either_participant_starts_the_match(match, entrants, entrant_index):
    assert post_action(match, entrants[entrant_index], "accept").json()["state"] == "live"


def test_other_entrant_cannot_start_the_match(match, entrants):
    assert post_action(match, entrants[1], "accept").status_code == 403


def test_match_does_not_expire(match, time_machine):
    time_machine.move_to(match.created_at + timedelta(days=30))

    expire_match_requests()

    assert get_state(match) == "pending_start"


def test_match_cannot_be_declined(match, entrants):
    assert get_error(post_action(match, entrants[3], "decline")) == (409, "invalid_match_state")


def test_live_match_cannot_be_abandoned(match, entrants):
    post_action(match, entrants[0], "accept")

    assert get_error(post_action(match, entrants[0], "abandon")) == (409, "invalid_match_state")


def test_match_can_be_conceded_before_it_starts(match, entrants):
    body = post_action(match, entrants[3], "default", loser_id=entrants[3].id).json()

    assert (body["state"], body["winner_id"]) == ("awaiting_confirm", str(entrants[0].id))


def test_admin_starts_the_match(match, admin):
    body = post_action(match, admin, "accept").json()

    assert (body["state"], body["admin"]["id"]) == ("live", str(admin.id))


def test_admin_scores_the_match(match, admin, entrants):
    post_action(match, admin, "accept")

    response = post_rack(match, admin, winner=entrants[3])

    assert response.json()["score_b"] == 1


def test_admin_defaults_an_absent_player(match, admin, entrants):
    response = post_action(match, admin, "default", loser_id=entrants[0].id)

    assert response.json()["winner_id"] == str(entrants[3].id)


def test_playing_admin_can_void_their_own_match(knockout, entrants):
    update_membership(entrants[0], role="admin")
    match = finish_fixture(knockout, entrants[0], entrants[3])

    assert post_action(match, entrants[0], "void").json()["state"] == "void"

from chalkup.tournaments.tests.helpers import get_state
from testing.api import post_action, post_tournament_action
from testing.clients import get_error
from testing.tournaments import (
    decide_fixture,
    get_pending_match,
    list_pending_matches,
)


def test_cancelling_voids_an_unfinished_match(knockout, admin, entrants):
    match = get_pending_match(knockout, entrants[0], entrants[3])

    post_tournament_action(knockout, admin, "cancel")

    assert get_state(match) == "void"


def test_cancelling_keeps_a_confirmed_match(knockout, admin, entrants):
    match = decide_fixture(knockout, entrants[0], entrants[3])

    post_tournament_action(knockout, admin, "cancel")

    assert get_state(match) == "confirmed"


def test_void_after_cancelling_creates_no_match(knockout, admin, entrants):
    match = decide_fixture(knockout, entrants[0], entrants[3])
    post_tournament_action(knockout, admin, "cancel")

    post_action(match, admin, "void")

    assert (get_state(match), get_state(knockout)) == ("void", "cancelled")
    assert not list_pending_matches(knockout).exists()


def test_reopen_after_cancelling_is_refused(knockout, admin, entrants):
    match = decide_fixture(knockout, entrants[0], entrants[3])
    post_tournament_action(knockout, admin, "cancel")

    assert get_error(post_action(match, admin, "reopen")) == (409, "invalid_match_state")


def test_cancelled_tournament_cannot_start(inviting_tournament, admin):
    post_tournament_action(inviting_tournament, admin, "cancel")

    response = post_tournament_action(inviting_tournament, admin, "start")

    assert get_error(response) == (409, "invalid_tournament_state")

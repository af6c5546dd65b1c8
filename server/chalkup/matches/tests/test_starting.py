from datetime import timedelta

import pytest

from chalkup.matches.tasks import expire_match_requests
from testing.api import get_match, list_message_keys, patch_member, post_action, post_match_request
from testing.clients import get_error, get_message
from testing.factories import ProfileFactory


@pytest.mark.parametrize(
    ("match_format", "target"), [("r3", 3), ("r5", 5), ("r7", 7), ("r9", 9), ("single", 1)]
)
def test_format_sets_the_target(group, player_a, player_b, match_format, target):
    match = post_match_request(group, player_a, player_b, match_format).json()

    assert match["target"] == target


def test_request_is_pending_with_the_challenger_as_player_a(group, player_a, player_b):
    match = post_match_request(group, player_a, player_b).json()

    assert (match["state"], match["player_a"]["id"]) == ("pending_start", str(player_a.id))


def test_request_notifies_only_the_opponent(pending_match, player_a, player_b):
    assert list_message_keys(player_b) == ["match_requested"]
    assert list_message_keys(player_a) == []


def test_repeated_request_returns_the_pending_one(group, pending_match, player_a, player_b):
    match = post_match_request(group, player_a, player_b).json()

    assert match["id"] == str(pending_match.id)
    assert list_message_keys(player_b) == ["match_requested"]


def test_player_cannot_challenge_themselves(group, player_a):
    response = post_match_request(group, player_a, player_a)

    assert get_error(response) == (400, "invalid_input")


def test_opponent_must_be_a_member(group, player_a):
    response = post_match_request(group, player_a, ProfileFactory())

    assert get_error(response) == (400, "invalid_input")


def test_acceptance_starts_the_match(pending_match, player_b):
    match = post_action(pending_match, player_b, "accept").json()

    assert match["state"] == "live"
    assert match["started_at"] is not None


def test_repeated_acceptance_changes_nothing(live_match, player_b):
    match = post_action(live_match, player_b, "accept").json()

    assert match["revision"] == live_match.revision


def test_challenger_cannot_accept(pending_match, player_a):
    response = post_action(pending_match, player_a, "accept")

    assert get_error(response) == (403, "participant_required")


def test_opponent_declines(pending_match, player_b):
    match = post_action(pending_match, player_b, "decline").json()

    assert (match["state"], match["close_reason"]) == ("declined", "declined")


def test_challenger_cancels(pending_match, player_a):
    match = post_action(pending_match, player_a, "decline").json()

    assert (match["state"], match["close_reason"]) == ("declined", "cancelled")


def test_cancelled_request_cannot_be_accepted(pending_match, player_a, player_b):
    post_action(pending_match, player_a, "decline")

    response = post_action(pending_match, player_b, "accept")

    assert get_error(response) == (409, "invalid_match_state")


def test_live_match_cannot_be_declined(live_match, player_b):
    response = post_action(live_match, player_b, "decline")

    assert get_error(response) == (409, "invalid_match_state")


@pytest.mark.parametrize(
    ("age", "expected_state"),
    [(timedelta(hours=23, minutes=59), "pending_start"), (timedelta(hours=24), "declined")],
)
def test_request_expires_after_24_hours(pending_match, time_machine, age, expected_state):
    time_machine.move_to(pending_match.created_at + age)

    expire_match_requests()

    assert get_match(pending_match)["state"] == expected_state


def test_accepted_request_never_expires(live_match, time_machine):
    time_machine.move_to(live_match.created_at + timedelta(days=2))

    expire_match_requests()

    assert get_match(live_match)["state"] == "live"


@pytest.mark.parametrize("restricted_player", ["player_a", "player_b"])
def test_request_needs_the_format_for_both_players(
    request, group, admin, player_a, player_b, restricted_player
):
    player = request.getfixturevalue(restricted_player)
    patch_member(group, admin, player, allowed_formats=["r3"])

    response = post_match_request(group, player_a, player_b, "r9")

    assert get_error(response) == (403, "format_not_allowed")
    assert player.display_name in get_message(response)
    assert not group.matches.exists()


@pytest.mark.parametrize("restricted_player", ["player_a", "player_b"])
def test_acceptance_needs_the_format_for_both_players(
    request, group, admin, pending_match, player_b, restricted_player
):
    patch_member(group, admin, request.getfixturevalue(restricted_player), allowed_formats=[])

    response = post_action(pending_match, player_b, "accept")

    assert get_error(response) == (403, "format_not_allowed")

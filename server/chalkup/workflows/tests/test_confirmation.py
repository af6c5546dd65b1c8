from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from chalkup.workflows.tasks import confirm_overdue_matches
from testing.api import delete_rack, get_match, list_message_keys, post_action
from testing.clients import get_error
from testing.matches import finish_match, start_match


def test_one_players_repeated_confirmation_leaves_the_result_unconfirmed(finished_match, player_b):
    post_action(finished_match, player_b, "confirm")

    match = post_action(finished_match, player_b, "confirm").json()

    assert match["state"] == "awaiting_confirm"
    assert (match["confirmed_a"], match["confirmed_b"]) == (False, True)


def test_both_confirmations_confirm_the_match(finished_match, player_a, player_b):
    score_revision = finished_match.score_revision
    post_action(finished_match, player_a, "confirm", score_revision=score_revision)

    match = post_action(finished_match, player_b, "confirm", score_revision=score_revision).json()

    assert match["state"] == "confirmed"


def test_repeated_confirmation_changes_nothing(confirmed_match, player_b):
    match = post_action(confirmed_match, player_b, "confirm").json()

    assert match["revision"] == confirmed_match.revision


def test_confirmation_of_an_earlier_score_is_refused(finished_match, player_a, player_b):
    stale_revision = finished_match.score_revision
    delete_rack(finished_match, player_a)
    finish_match(finished_match)

    response = post_action(finished_match, player_b, "confirm", score_revision=stale_revision)

    assert get_error(response) == (409, "stale_score_revision")


@pytest.mark.parametrize(
    ("action", "match_fixture"),
    [
        ("confirm", "live_match"),
        ("confirm", "disputed_match"),
        ("dispute", "live_match"),
        ("dispute", "confirmed_match"),
    ],
)
def test_confirm_and_dispute_need_an_unconfirmed_result(request, player_a, action, match_fixture):
    response = post_action(request.getfixturevalue(match_fixture), player_a, action)

    assert get_error(response) == (409, "invalid_match_state")


def test_dispute_overrides_the_other_players_confirmation(finished_match, player_a, player_b):
    post_action(finished_match, player_a, "confirm")

    match = post_action(finished_match, player_b, "dispute").json()

    assert (match["state"], match["disputed_by_id"]) == ("disputed", str(player_b.id))


def test_dispute_keeps_a_reason_of_200_characters(finished_match, player_b):
    match = post_action(finished_match, player_b, "dispute", reason="🎱" * 200).json()

    assert match["dispute_reason"] == "🎱" * 200


def test_dispute_refuses_a_longer_reason(finished_match, player_b):
    response = post_action(finished_match, player_b, "dispute", reason="x" * 201)

    assert get_error(response) == (400, "invalid_input")


def test_dispute_notifies_every_admin_and_the_opponent_once(
    finished_match, admin, second_admin, player_a, player_b
):
    post_action(finished_match, player_b, "dispute")
    post_action(finished_match, player_b, "dispute")

    for recipient in (admin, second_admin, player_a):
        assert list_message_keys(recipient) == ["match_disputed"]


@pytest.mark.parametrize(
    ("age", "expected_state"),
    [(timedelta(hours=47, minutes=59), "awaiting_confirm"), (timedelta(hours=48), "confirmed")],
)
def test_result_is_confirmed_after_48_hours(finished_match, time_machine, age, expected_state):
    time_machine.move_to(finished_match.ended_at + age)

    confirm_overdue_matches()

    assert get_match(finished_match)["state"] == expected_state


def test_48_hours_run_from_the_latest_result(finished_match, player_a, time_machine):
    time_machine.move_to(finished_match.ended_at + timedelta(hours=40))
    delete_rack(finished_match, player_a)
    finish_match(finished_match)
    time_machine.shift(timedelta(hours=40))

    confirm_overdue_matches()

    assert get_match(finished_match)["state"] == "awaiting_confirm"


def test_disputed_result_is_never_confirmed_automatically(disputed_match, time_machine):
    time_machine.move_to(disputed_match.ended_at + timedelta(days=7))

    confirm_overdue_matches()

    assert get_match(disputed_match)["state"] == "disputed"


def test_failing_overdue_match_does_not_block_a_later_one(
    finished_match, group, admin, player_a, time_machine
):
    later_match = finish_match(start_match(group, admin, player_a))

    time_machine.move_to(timezone.now() + timedelta(hours=49))

    with patch(
        "chalkup.workflows.match_results.add_result_to_stats", side_effect=[ValueError, None]
    ):
        confirm_overdue_matches()

    later_match.refresh_from_db()
    assert later_match.state == "confirmed"

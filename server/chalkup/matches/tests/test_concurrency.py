"""Simultaneous requests, each in its own thread with its own PostgreSQL connection."""

from functools import partial

import pytest

from chalkup.accounts.models import Plan
from chalkup.matches.services.requests import request_match
from testing.api import (
    delete_member,
    delete_rack,
    get_match,
    get_score,
    post_action,
    post_match_request,
    post_rack,
)
from testing.clients import get_error
from testing.concurrency import list_status_codes, run_behind_row_lock, run_concurrently
from testing.factories import create_test_group
from testing.matches import add_rack

pytestmark = pytest.mark.django_db(transaction=True)


def test_same_entry_sent_20_times_counts_once(live_match, player_a):
    send_entry = partial(post_rack, live_match, player_a, winner=player_a, client_id="first")

    responses = run_concurrently([send_entry] * 20)

    assert list_status_codes(responses) == [200] * 20
    assert get_score(get_match(live_match)) == (1, 0)


def test_both_players_entering_the_same_rack_counts_once(live_match, player_a, player_b):
    responses = run_concurrently(
        [
            partial(post_rack, live_match, scorer, winner=player_a, seq=1)
            for scorer in (player_a, player_b)
        ]
    )

    assert list_status_codes(responses) == [200, 200]
    assert get_score(get_match(live_match)) == (1, 0)


def test_two_undos_remove_one_rack(live_match, player_a, player_b):
    add_rack(live_match, winner=player_a)
    add_rack(live_match, winner=player_a, client_id="second")

    first_response, second_response = run_behind_row_lock(
        live_match,
        [
            partial(delete_rack, live_match, scorer, client_id="second")
            for scorer in (player_a, player_b)
        ],
    )

    assert second_response.json() == first_response.json()
    assert get_score(get_match(live_match)) == (1, 0)


def test_no_score_passes_the_target(live_match, player_a):
    responses = run_concurrently([partial(post_rack, live_match, player_a, winner=player_a)] * 8)

    assert list_status_codes(responses) == [200] * 3 + [409] * 5
    assert get_score(get_match(live_match)) == (3, 0)


class TestConfirmThatRacesAnUndo:
    @pytest.fixture
    def undo(self, finished_match, player_a):
        post_action(finished_match, player_a, "confirm")
        return partial(delete_rack, finished_match, player_a)

    @pytest.fixture
    def confirm(self, finished_match, player_b):
        revision = finished_match.score_revision
        return partial(post_action, finished_match, player_b, "confirm", score_revision=revision)

    def test_earlier_undo_makes_the_confirmation_stale(self, finished_match, undo, confirm):
        _, response = run_behind_row_lock(finished_match, [undo, confirm])

        match = get_match(finished_match)
        assert get_error(response) == (409, "stale_score_revision")
        assert (match["state"], get_score(match)) == ("live", (2, 0))

    def test_earlier_confirmation_blocks_the_undo(self, finished_match, undo, confirm):
        _, response = run_behind_row_lock(finished_match, [confirm, undo])

        match = get_match(finished_match)
        assert get_error(response) == (409, "match_not_live")
        assert (match["state"], get_score(match)) == ("confirmed", (3, 0))


@pytest.mark.parametrize(
    ("is_undo_first", "expected_state"), [(True, "void"), (False, "awaiting_confirm")]
)
def test_undo_that_races_a_removal_never_leaves_a_live_match(
    group, finished_match, admin, player_a, player_b, is_undo_first, expected_state
):
    undo = partial(delete_rack, finished_match, player_a)
    remove = partial(delete_member, group, admin, player_b)

    run_behind_row_lock(finished_match, [undo, remove] if is_undo_first else [remove, undo])

    assert get_match(finished_match)["state"] == expected_state


def test_simultaneous_confirmations_both_count(finished_match, player_a, player_b):
    run_behind_row_lock(
        finished_match,
        [
            partial(post_action, finished_match, player, "confirm")
            for player in (player_a, player_b)
        ],
    )

    assert get_match(finished_match)["state"] == "confirmed"


def test_simultaneous_requests_create_one_match(group, player_a, player_b):
    responses = run_concurrently([partial(post_match_request, group, player_a, player_b)] * 5)

    assert len({response.json()["id"] for response in responses}) == 1


def test_free_player_cannot_start_more_than_three_matches_across_groups(player_a):
    def request_match_in_new_group():
        group = create_test_group()
        group.memberships.create(profile=player_a)
        return request_match(
            group_id=group.id, profile=group.owner, opponent_id=player_a.id, match_format="r3"
        )

    matches = [request_match_in_new_group() for _ in range(7)]
    player_a.plan = Plan.FREE
    player_a.save()

    responses = run_concurrently(
        [partial(post_action, match, player_a, "accept") for match in matches]
    )

    assert list_status_codes(responses) == [200] * 3 + [403] * 4

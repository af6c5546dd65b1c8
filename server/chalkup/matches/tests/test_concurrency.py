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
from testing.concurrency import list_status_codes, run_concurrently
from testing.factories import add_member, create_test_group
from testing.matches import add_rack, finish_match, start_match

pytestmark = pytest.mark.django_db(transaction=True)

# A race has two outcomes, so each of those tests runs it several times.
RACE_COUNT = 4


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

    responses = run_concurrently(
        [
            partial(delete_rack, live_match, scorer, client_id="second")
            for scorer in (player_a, player_b)
        ]
    )

    assert list_status_codes(responses) == [200, 200]
    assert get_score(get_match(live_match)) == (1, 0)


def test_no_score_passes_the_target(live_match, player_a):
    responses = run_concurrently([partial(post_rack, live_match, player_a, winner=player_a)] * 8)

    assert list_status_codes(responses) == [200] * 3 + [409] * 5
    assert get_score(get_match(live_match)) == (3, 0)


def test_confirm_that_races_an_undo_never_confirms_the_changed_score(group, player_a, player_b):
    def undo_and_win(match):
        delete_rack(match, player_a)
        post_rack(match, player_a, winner=player_a, seq=1)
        post_action(match, player_a, "confirm")

    for _ in range(RACE_COUNT):
        match = finish_match(start_match(group, player_a, player_b, "single"), winner=player_b)
        post_action(match, player_a, "confirm")

        run_concurrently(
            [
                partial(undo_and_win, match),
                partial(
                    post_action, match, player_b, "confirm", score_revision=match.score_revision
                ),
            ]
        )

        result = get_match(match)
        assert (result["state"], get_score(result), result["confirmed_b"]) in [
            ("confirmed", (0, 1), True),
            ("awaiting_confirm", (1, 0), False),
        ]


def test_undo_that_races_a_removal_never_leaves_a_live_match(group, admin, player_a):
    for _ in range(RACE_COUNT):
        opponent = add_member(group)
        match = finish_match(start_match(group, player_a, opponent, "single"))

        run_concurrently(
            [partial(delete_rack, match, player_a), partial(delete_member, group, admin, opponent)]
        )

        assert get_match(match)["state"] in ("void", "awaiting_confirm")


def test_simultaneous_confirmations_use_one_free_match(group, player_b):
    free_player = add_member(group, plan=Plan.FREE)
    match = finish_match(start_match(group, free_player, player_b, "single"))

    run_concurrently(
        [partial(post_action, match, player, "confirm") for player in [free_player, player_b] * 3]
    )

    free_player.refresh_from_db()
    assert (get_match(match)["state"], free_player.free_matches_used) == ("confirmed", 1)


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

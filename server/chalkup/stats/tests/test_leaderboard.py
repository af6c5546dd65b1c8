import pytest

from chalkup.groups.services.groups import join_group
from chalkup.stats.leaderboards import list_ranked_tiers
from chalkup.workflows.member_removal import remove_member
from testing.clients import create_client
from testing.factories import add_member, create_test_group
from testing.stats import fetch_leaderboard, list_ranks, play_match, play_series


@pytest.fixture
def cycle(group, player_a, player_b, spectator):
    """Sam beat Priya, Priya beat Tom and Tom beat Sam."""
    for winner, loser in [(player_a, player_b), (player_b, spectator), (spectator, player_a)]:
        play_match(group, winner=winner, loser=loser)


def fetch_default_selection(group, profile):
    return create_client(profile).get(f"/groups/{group.id}/leaderboard/default-selection").json()


def test_row_holds_the_rank_name_and_counts(group, player_a, player_b):
    play_match(group, winner=player_a, loser=player_b, kind="golden_break")

    assert fetch_leaderboard(group)["amateur"][0] == {
        "rank": 1,
        "profile_id": str(player_a.id),
        "display_name": "Sam Carter",
        "played": 1,
        "won": 1,
        "golden_breaks": 1,
        "whitewashes": 0,
        "black_ball_losses": 0,
        "defaults": 0,
        "current_streak": 1,
    }


def test_format_without_matches_has_two_empty_divisions(group, cycle):
    assert fetch_leaderboard(group, "r9") == {"pro": [], "amateur": []}


@pytest.mark.parametrize("query", ["", "?format=r4"])
def test_missing_or_unknown_format_is_refused(query, group, admin):
    response = create_client(admin).get(f"/groups/{group.id}/leaderboard{query}")

    assert list(response.json()["error"]["fields"]) == ["format"]


def test_each_division_is_ranked_separately(group, player_a, player_b):
    play_series(group, player_a, player_b, "W" * 10)

    assert list_ranks(group, division="pro") == [(1, "Sam Carter")]
    assert list_ranks(group, division="amateur") == [(1, "Priya Shah")]


def test_head_to_head_breaks_a_tie_that_later_matches_create(group, player_a, player_b, spectator):
    play_match(group, winner=player_a, loser=player_b)
    play_match(group, winner=player_b, loser=add_member(group))
    play_match(group, winner=spectator, loser=player_a)

    assert list_ranks(group)[1:3] == [(2, "Sam Carter"), (3, "Priya Shah")]


def test_players_who_share_a_rank_are_in_name_order(group, cycle):
    assert list_ranks(group) == [(1, "Priya Shah"), (1, "Sam Carter"), (1, "Tom Reid")]


def test_former_member_leaves_the_table_and_its_ties(group, admin, spectator, cycle):
    remove_member(group_id=group.id, profile=admin, member_id=spectator.id)

    assert list_ranks(group) == [(1, "Sam Carter"), (2, "Priya Shah")]


def test_matches_against_a_former_member_still_count(group, admin, spectator, cycle):
    remove_member(group_id=group.id, profile=admin, member_id=spectator.id)

    assert [row["played"] for row in fetch_leaderboard(group)["amateur"]] == [2, 2]


def test_rejoining_restores_the_row(group, admin, spectator, cycle):
    remove_member(group_id=group.id, profile=admin, member_id=spectator.id)

    join_group(profile=spectator, code=group.join_code)

    assert (1, "Tom Reid") in list_ranks(group)


def test_membership_of_another_group_does_not_list_a_former_member(group, admin, spectator, cycle):
    join_group(profile=spectator, code=create_test_group().join_code)

    remove_member(group_id=group.id, profile=admin, member_id=spectator.id)

    assert len(list_ranks(group)) == 2


def test_ranked_tiers_put_pro_first_and_group_shared_ranks(group, player_a, player_b, spectator):
    play_series(group, player_a, player_b, "W" * 8)
    play_series(group, player_a, spectator, "WW")

    tiers = list_ranked_tiers(group_id=group.id, match_format="single")

    assert tiers == [[player_a.id], [player_b.id, spectator.id]]


def test_default_selection_is_the_callers_most_played_table(group, admin, player_a, cycle):
    play_match(group, winner=admin, loser=player_a, match_format="r3")

    assert fetch_default_selection(group, admin) == {"format": "r3", "division": "amateur"}


def test_default_selection_for_a_newcomer_has_players(group, admin, cycle):
    assert fetch_default_selection(group, admin) == {"format": "single", "division": "amateur"}


def test_default_selection_exists_before_any_match(group, admin):
    assert fetch_default_selection(group, admin) == {"format": "r3", "division": "amateur"}

import pytest

from testing.api import delete_rack, get_match, get_score, post_action
from testing.clients import create_client, get_error
from testing.matches import add_rack


@pytest.fixture
def defaulted_match(live_match, player_a, player_b):
    """Player B led 1-0 with a Golden Break, then lost by default."""
    add_rack(live_match, winner=player_b, kind="golden_break")
    post_action(live_match, player_a, "default", loser_id=player_b.id)
    return live_match


def delete_default(match, scorer):
    return create_client(scorer).delete(f"/matches/{match.id}/default")


def test_default_ends_the_match_for_confirmation(defaulted_match, player_a):
    match = get_match(defaulted_match)

    assert match["by_default"] is True
    assert (match["state"], match["winner_id"]) == ("awaiting_confirm", str(player_a.id))


def test_default_gives_the_winner_the_target_and_keeps_the_losers_score(defaulted_match):
    assert get_score(get_match(defaulted_match)) == (3, 1)


def test_default_keeps_special_events(defaulted_match):
    assert [rack["kind"] for rack in get_match(defaulted_match)["racks"]] == ["golden_break"]


def test_player_concedes_by_naming_themselves(live_match, player_a):
    match = post_action(live_match, player_a, "default", loser_id=player_a.id).json()

    assert get_score(match) == (0, 3)


def test_loser_must_be_one_of_the_players(live_match, player_a, admin):
    response = post_action(live_match, player_a, "default", loser_id=admin.id)

    assert get_error(response) == (400, "invalid_input")


def test_repeated_default_changes_nothing(defaulted_match, player_a, player_b):
    expected_match = get_match(defaulted_match)

    match = post_action(defaulted_match, player_a, "default", loser_id=player_b.id).json()

    assert match == expected_match


@pytest.mark.parametrize("match_fixture", ["pending_match", "finished_match", "defaulted_match"])
def test_default_needs_a_live_match(request, player_a, player_b, match_fixture):
    match = request.getfixturevalue(match_fixture)

    response = post_action(match, player_b, "default", loser_id=player_a.id)

    assert get_error(response) == (409, "match_not_live")


def test_rack_cannot_be_undone_while_a_default_stands(defaulted_match, player_a):
    response = delete_rack(defaulted_match, player_a)

    assert get_error(response) == (409, "rack_conflict")


def test_removing_the_default_resumes_play_at_the_earlier_score(defaulted_match, player_b):
    match = delete_default(defaulted_match, player_b).json()

    assert (match["state"], match["by_default"], get_score(match)) == ("live", False, (0, 1))


def test_removing_the_default_clears_confirmations(defaulted_match, player_a, player_b):
    post_action(defaulted_match, player_a, "confirm")

    match = delete_default(defaulted_match, player_b).json()

    assert match["confirmed_a"] is False


def test_repeated_removal_of_the_default_keeps_the_racks(defaulted_match, player_b):
    delete_default(defaulted_match, player_b)

    match = delete_default(defaulted_match, player_b).json()

    assert get_score(match) == (0, 1)


def test_reopening_removes_the_default_and_no_rack(defaulted_match, player_b, admin):
    post_action(defaulted_match, player_b, "dispute")

    match = post_action(defaulted_match, admin, "reopen").json()

    assert (match["state"], match["by_default"], get_score(match)) == ("live", False, (0, 1))

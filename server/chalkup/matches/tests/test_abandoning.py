from testing.api import post_action
from testing.clients import get_error
from testing.matches import add_rack


def test_one_player_abandons_at_0_0(live_match, player_b):
    match = post_action(live_match, player_b, "abandon").json()

    assert (match["state"], match["close_reason"]) == ("void", "abandoned")


def test_one_player_cannot_abandon_after_a_rack(live_match, player_a, player_b):
    add_rack(live_match, winner=player_a)
    post_action(live_match, player_b, "abandon")

    match = post_action(live_match, player_b, "abandon").json()

    assert (match["state"], match["abandon_requested_by_id"]) == ("live", str(player_b.id))


def test_both_players_abandon_after_a_rack(live_match, player_a, player_b):
    add_rack(live_match, winner=player_a)
    post_action(live_match, player_b, "abandon")

    match = post_action(live_match, player_a, "abandon").json()

    assert match["state"] == "void"


def test_further_rack_clears_a_request_to_abandon(live_match, player_a, player_b):
    add_rack(live_match, winner=player_a)
    post_action(live_match, player_b, "abandon")
    add_rack(live_match, winner=player_b)

    match = post_action(live_match, player_a, "abandon").json()

    assert match["state"] == "live"


def test_finished_match_cannot_be_abandoned(finished_match, player_b):
    response = post_action(finished_match, player_b, "abandon")

    assert get_error(response) == (409, "invalid_match_state")

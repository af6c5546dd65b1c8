import pytest

from testing.api import delete_rack, get_score, post_action, post_rack
from testing.clients import get_error
from testing.matches import add_rack


@pytest.fixture
def tied_match(live_match, player_a, player_b):
    add_rack(live_match, winner=player_a, client_id="first")
    return add_rack(live_match, winner=player_b, client_id="second")


@pytest.mark.parametrize("query", [{"client_id": "second"}, {}])
def test_undo_removes_the_last_rack(tied_match, player_a, query):
    match = delete_rack(tied_match, player_a, **query).json()

    assert get_score(match) == (1, 0)


def test_match_names_the_undone_rack_and_who_undid_it(tied_match, player_b):
    rack = delete_rack(tied_match, player_b).json()["last_undone_rack"]

    assert (rack["client_id"], rack["undone_by"]) == ("second", str(player_b.id))


def test_repeated_undo_removes_one_rack(tied_match, player_a, player_b):
    delete_rack(tied_match, player_a, client_id="second")

    match = delete_rack(tied_match, player_b, client_id="second").json()

    assert get_score(match) == (1, 0)


def test_undo_of_a_merged_entry_changes_nothing(tied_match, player_b):
    post_rack(tied_match, player_b, winner=player_b, client_id="merged", seq=2)

    match = delete_rack(tied_match, player_b, client_id="merged").json()

    assert get_score(match) == (1, 1)


@pytest.mark.parametrize("client_id", ["first", "unknown"])
def test_undo_of_another_rack_than_the_last_is_a_conflict(tied_match, player_a, client_id):
    response = delete_rack(tied_match, player_a, client_id=client_id)

    assert get_error(response) == (409, "rack_conflict")


def test_undo_without_racks_is_a_conflict(live_match, player_a):
    response = delete_rack(live_match, player_a)

    assert get_error(response) == (409, "rack_conflict")


def test_undone_seq_can_be_recorded_again(tied_match, player_a):
    delete_rack(tied_match, player_a)

    match = post_rack(tied_match, player_a, winner=player_a, seq=2).json()

    assert get_score(match) == (2, 0)


def test_undo_of_the_deciding_rack_resumes_play(finished_match, player_b):
    match = delete_rack(finished_match, player_b).json()

    assert (match["state"], match["winner_id"], get_score(match)) == ("live", None, (2, 0))


def test_undo_clears_confirmations(finished_match, player_a, player_b):
    post_action(finished_match, player_a, "confirm")

    match = delete_rack(finished_match, player_b).json()

    assert match["confirmed_a"] is False


@pytest.mark.parametrize("match_fixture", ["disputed_match", "confirmed_match"])
def test_undo_is_refused_after_a_dispute_or_confirmation(request, player_a, match_fixture):
    response = delete_rack(request.getfixturevalue(match_fixture), player_a)

    assert get_error(response) == (409, "match_not_live")

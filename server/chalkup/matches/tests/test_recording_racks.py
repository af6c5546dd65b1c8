import pytest

from testing.clients import create_client, get_error


@pytest.fixture
def post_rack(live_match):
    def post(*, scorer, winner, **fields):
        body = {"client_id": "first", "winner_id": winner.id, "kind": "normal", **fields}
        return create_client(scorer).post(f"/matches/{live_match.id}/racks", body)

    return post


def test_rack_raises_the_winners_score(post_rack, player_a, player_b):
    match = post_rack(scorer=player_a, winner=player_b, seq=1).json()

    assert (match["score_a"], match["score_b"]) == (0, 1)


def test_repeated_client_id_counts_once(post_rack, player_a):
    post_rack(scorer=player_a, winner=player_a)

    match = post_rack(scorer=player_a, winner=player_a).json()

    assert match["score_a"] == 1


def test_seq_taken_by_the_other_winner_is_a_conflict(post_rack, player_a, player_b):
    post_rack(scorer=player_a, winner=player_a, seq=1)

    response = post_rack(scorer=player_b, winner=player_b, seq=1, client_id="second")

    assert get_error(response) == (409, "rack_conflict")

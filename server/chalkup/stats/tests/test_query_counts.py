import pytest

from testing.clients import create_client
from testing.factories import add_member
from testing.queries import count_queries
from testing.stats import create_result, play_match


def add_history(group, player, *, opponent_count):
    for _ in range(opponent_count):
        play_match(group, winner=player, loser=add_member(group), kind="golden_break")


@pytest.mark.parametrize(
    "path",
    [
        "leaderboard?format=single",
        "leaderboard/default-selection",
        "records",
        "members/{profile_id}/stats",
        "members/{profile_id}/event-matches?event=golden_breaks",
    ],
)
def test_read_query_count_does_not_grow_with_members_or_matches(path, group, player_a):
    client = create_client(player_a)
    url = f"/groups/{group.id}/{path.format(profile_id=player_a.id)}"
    add_history(group, player_a, opponent_count=1)
    expected_count = count_queries(client.get, url)

    add_history(group, player_a, opponent_count=4)

    assert count_queries(client.get, url) == expected_count


def test_confirmation_query_count_does_not_grow_with_members_or_matches(group, player_a, player_b):
    def count_confirmation_queries():
        match = create_result(group, winner=player_a, loser=player_b)
        return count_queries(create_client(player_b).post, f"/matches/{match.id}/confirm")

    expected_count = count_confirmation_queries()

    add_history(group, player_a, opponent_count=4)

    assert count_confirmation_queries() == expected_count

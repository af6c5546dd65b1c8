import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from chalkup.workflows.match_results import confirm_match
from testing.clients import create_client
from testing.factories import add_member
from testing.matches import finish_match, start_match
from testing.stats import play_match


def count_queries(function):
    with CaptureQueriesContext(connection) as queries:
        function()
    return len(queries)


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

    def fetch_path():
        response = client.get(f"/groups/{group.id}/{path.format(profile_id=player_a.id)}")
        assert response.status_code == 200

    add_history(group, player_a, opponent_count=1)
    expected_count = count_queries(fetch_path)

    add_history(group, player_a, opponent_count=4)

    assert count_queries(fetch_path) == expected_count


def test_confirmation_query_count_does_not_grow_with_members_or_matches(group, player_a, player_b):
    def count_confirmation_queries():
        match = finish_match(start_match(group, player_a, player_b, "single"))
        confirm_match(match_id=match.id, profile=player_a)
        return count_queries(lambda: confirm_match(match_id=match.id, profile=player_b))

    expected_count = count_confirmation_queries()

    add_history(group, player_a, opponent_count=4)

    assert count_confirmation_queries() == expected_count

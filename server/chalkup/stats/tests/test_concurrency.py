from functools import partial

import pytest
from django.db import connection

from chalkup.stats.models import StatLine
from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import add_member
from testing.stats import create_result

MATCH_COUNT = 16
PLAYER_COUNT = 4


@pytest.fixture
def large_pool():
    """One connection for each thread, so that every transaction is open at the same time."""
    default_size = connection.pool.max_size
    connection.pool.resize(1, MATCH_COUNT + 1)
    yield
    connection.pool.resize(1, default_size)


@pytest.mark.django_db(transaction=True)
def test_16_simultaneous_confirmations_with_shared_players_all_count(group, large_pool):
    players = [add_member(group) for _ in range(PLAYER_COUNT)]
    requests = []
    for index in range(MATCH_COUNT):
        winner, loser = players[index % PLAYER_COUNT], players[(index + 1) % PLAYER_COUNT]
        match = create_result(group, winner=winner, loser=loser, kind="golden_break")
        requests.append(partial(create_client(loser).post, f"/matches/{match.id}/confirm"))

    responses = run_concurrently(requests)

    assert [response.status_code for response in responses] == [200] * MATCH_COUNT
    totals = StatLine.objects.values_list("played", "won", "golden_breaks")
    assert list(totals) == [(8, 4, 4)] * PLAYER_COUNT

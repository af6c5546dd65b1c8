from django.utils import timezone

from chalkup.matches.models import Match
from testing.api import post_join
from testing.clients import create_client
from testing.factories import add_member, create_test_group
from testing.matches import add_rack, finish_and_confirm_match, start_match
from testing.queries import count_queries


def test_query_counts_of_lists_do_not_grow(group, player_a):
    client = create_client(player_a)
    urls = [
        "/groups",
        "/notifications",
        "/profile/open-matches",
        f"/groups/{group.id}/members",
        f"/groups/{group.id}/matches",
        f"/groups/{group.id}/live-matches",
    ]

    def add_rows_to_every_list():
        opponent = add_member(group)
        post_join(player_a, create_test_group().join_code)
        add_rack(start_match(group, opponent, player_a), winner=player_a)
        finish_and_confirm_match(start_match(group, opponent, player_a, "single"))

    add_rows_to_every_list()
    expected_counts = {url: count_queries(client.get, url) for url in urls}

    add_rows_to_every_list()
    add_rows_to_every_list()

    assert {url: count_queries(client.get, url) for url in urls} == expected_counts


def test_pages_hold_every_match_once_when_end_times_are_equal(group, player_a, player_b):
    now = timezone.now()
    fields = {"format": "r3", "target": 3, "state": "void", "started_at": now, "ended_at": now}
    matches = Match.objects.bulk_create(
        Match(group=group, player_a=player_a, player_b=player_b, **fields) for _ in range(65)
    )
    client = create_client(player_a)

    pages = [client.get(f"/groups/{group.id}/matches").json()]
    while pages[-1]["next"]:
        pages.append(client.get(pages[-1]["next"]).json())

    listed_ids = [match["id"] for page in pages for match in page["results"]]
    assert [len(page["results"]) for page in pages] == [20, 20, 20, 5]
    assert sorted(listed_ids) == sorted(str(match.id) for match in matches)

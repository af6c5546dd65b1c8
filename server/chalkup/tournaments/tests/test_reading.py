import json
from unittest import mock

import pytest

from chalkup.api.tournaments.serializers import (
    TournamentOptionsSerializer,
    TournamentPromptSerializer,
    TournamentSerializer,
)
from chalkup.tournaments.tests.helpers import get_tournament
from testing.api import list_ids, post_tournament_action
from testing.clients import create_client
from testing.queries import count_queries
from testing.tournaments import (
    add_entrants,
    create_accepted_tournament,
    create_running_tournament,
    decide_all_fixtures,
    decide_fixture,
    decide_pending_fixtures,
)

LARGEST_SIZES = [("knockout", 64), ("double_life", 32), ("group_champ", 64)]


def render_with_schema(serializer_class, body):
    """Differs from `body` if a field is missing from it, undeclared or of another type."""
    return json.loads(json.dumps(serializer_class(body).data))


def test_list_separates_active_from_ended_tournaments(group, admin, inviting_tournament, knockout):
    post_tournament_action(inviting_tournament, admin, "cancel")
    url = f"/groups/{group.id}/tournaments"

    assert list_ids(admin, f"{url}?is_active=true") == [str(knockout.id)]
    assert list_ids(admin, f"{url}?is_active=false") == [str(inviting_tournament.id)]
    assert list_ids(admin, url) == [str(knockout.id), str(inviting_tournament.id)]


def test_list_shows_progress(group, admin, double_life, entrants):
    decide_fixture(double_life, entrants[0], entrants[3])

    (summary,) = create_client(admin).get(f"/groups/{group.id}/tournaments").json()["results"]

    assert summary["progress"] == {"played": 1, "total": 6}


def test_titles_are_the_tournaments_that_a_member_won(group, admin, knockout, entrants):
    decide_all_fixtures(knockout, entrants)

    title_ids = [
        list_ids(admin, f"/groups/{group.id}/members/{entrant.id}/titles")
        for entrant in entrants[:2]
    ]

    assert title_ids == [[str(knockout.id)], []]


def test_advancement_tells_the_group_that_the_tournament_changed(knockout, group, entrants):
    with mock.patch("chalkup.tournaments.publishing.publish_frame") as publish_frame:
        decide_fixture(knockout, entrants[0], entrants[3])

    publish_frame.assert_called_once_with(
        topics=[f"group.{group.id}"],
        frame_type="tournament_changed",
        data={"group_id": group.id, "tournament_id": knockout.id},
    )


def test_tournament_matches_its_schema(group_champ, group_entrants):
    decide_pending_fixtures(group_champ, group_entrants)
    decide_fixture(group_champ, group_entrants[0], group_entrants[2])

    body = get_tournament(group_champ, group_entrants[0])

    assert render_with_schema(TournamentSerializer, body) == body


def test_prompt_matches_its_schema(knockout, entrants):
    (body,) = create_client(entrants[0]).get("/profile/tournament-prompts").json()

    assert render_with_schema(TournamentPromptSerializer, body) == body


def test_options_match_their_schema(group, player_a):
    body = create_client(player_a).get(f"/groups/{group.id}/tournament-options").json()

    assert render_with_schema(TournamentOptionsSerializer, body) == body


@pytest.mark.parametrize(("tournament_type", "entrant_count"), LARGEST_SIZES)
def test_query_counts_do_not_grow_with_the_size(group, admin, tournament_type, entrant_count):
    entrants = add_entrants(group, entrant_count)
    client = create_client(entrants[0])

    small_count, large_count = (
        count_queries(client.get, f"/tournaments/{tournament.id}")
        for tournament in (
            create_running_tournament(group, entrants[:6], tournament_type),
            create_running_tournament(group, entrants, tournament_type),
        )
    )

    assert small_count == large_count


def test_list_query_counts_do_not_grow_with_the_tournaments(group, knockout, entrants):
    client = create_client(entrants[0])
    urls = [f"/groups/{group.id}/tournaments", "/profile/tournament-prompts"]
    expected = [count_queries(client.get, url) for url in urls]

    create_running_tournament(group, entrants, "double_life")
    create_accepted_tournament(group, entrants)

    assert [count_queries(client.get, url) for url in urls] == expected

from functools import partial

import pytest

from chalkup.tournaments.services.lifecycle import start_tournament
from chalkup.workflows.match_results import admin_confirm_match
from testing.concurrency import run_concurrently
from testing.tournaments import create_accepted_tournament, finish_fixture, list_pending_matches

pytestmark = pytest.mark.django_db(transaction=True)


def test_two_feeders_confirmed_at_once_create_one_next_match(knockout, admin, entrants):
    matches = [
        finish_fixture(knockout, entrants[0], entrants[3]),
        finish_fixture(knockout, entrants[1], entrants[2]),
    ]

    run_concurrently(
        [partial(admin_confirm_match, match_id=match.id, profile=admin) for match in matches]
    )

    assert list_pending_matches(knockout).get().player_ids == (entrants[0].id, entrants[1].id)


def test_two_simultaneous_starts_create_one_bracket(group, admin, entrants):
    tournament = create_accepted_tournament(group, entrants, seeding="random")

    run_concurrently([partial(start_tournament, tournament_id=tournament.id, profile=admin)] * 2)

    assert (tournament.fixtures.count(), list_pending_matches(tournament).count()) == (3, 2)

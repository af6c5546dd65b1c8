from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from chalkup.tournaments.tests.helpers import (
    get_entrant,
    get_fixture,
    get_slot_labels,
    get_state,
    get_tournament,
    list_notified_ids,
    update_membership,
)
from chalkup.workflows.tasks import confirm_overdue_matches
from testing.api import post_action
from testing.clients import get_error
from testing.factories import update_profile
from testing.matches import finish_and_confirm_match
from testing.tournaments import (
    add_entrants,
    create_running_tournament,
    decide_all_fixtures,
    decide_fixture,
    decide_pending_fixtures,
    finish_fixture,
    get_pending_match,
)


def test_result_confirmed_by_both_players_advances_the_winner(knockout, entrants):
    match = get_pending_match(knockout, entrants[0], entrants[3])
    post_action(match, entrants[0], "accept")

    finish_and_confirm_match(match, winner=entrants[3])

    assert get_slot_labels(get_fixture(knockout, "final")) == ("Seed 4", "Winner of SF2")


def test_unconfirmed_result_advances_nobody(knockout, entrants):
    match = finish_fixture(knockout, entrants[0], entrants[3])

    post_action(match, entrants[0], "confirm")

    assert get_fixture(knockout, "final")["slot_a"]["state"] == "pending"


def test_automatic_confirmation_advances_the_winner(knockout, entrants):
    finish_fixture(knockout, entrants[0], entrants[3])

    with time_machine.travel(timezone.now() + timedelta(hours=48)):
        confirm_overdue_matches()

    assert get_fixture(knockout, "final")["slot_a"]["label"] == "Seed 1"


def test_admin_confirms_for_both_players(knockout, admin, entrants):
    match = finish_fixture(knockout, entrants[0], entrants[3])

    body = post_action(match, admin, "admin-confirm").json()

    assert (body["state"], body["admin_action"]) == ("confirmed", "confirmed")


def test_repeated_admin_confirmation_succeeds(knockout, admin, entrants):
    match = decide_fixture(knockout, entrants[0], entrants[3])

    assert post_action(match, admin, "admin-confirm").status_code == 200


def test_admin_cannot_confirm_an_older_score(knockout, admin, entrants):
    match = finish_fixture(knockout, entrants[0], entrants[3])

    response = post_action(match, admin, "admin-confirm", score_revision=0)

    assert get_error(response) == (409, "stale_score_revision")


def test_admin_cannot_confirm_a_match_outside_a_tournament(finished_match, admin):
    response = post_action(finished_match, admin, "admin-confirm")

    assert get_error(response) == (409, "invalid_match_state")


def test_running_tournament_shows_no_paywall(knockout, entrants):
    update_profile(entrants[0], plan="free", free_matches_used=3)
    match = get_pending_match(knockout, entrants[0], entrants[3])

    assert post_action(match, entrants[0], "accept").json()["state"] == "live"


def test_running_tournament_ignores_a_lost_format(knockout, entrants):
    update_membership(entrants[0], allowed_formats=[])
    match = get_pending_match(knockout, entrants[0], entrants[3])

    assert post_action(match, entrants[0], "accept").json()["state"] == "live"


def test_players_are_notified_when_their_next_fixture_is_ready(knockout, entrants):
    decide_pending_fixtures(knockout, entrants)

    final = get_pending_match(knockout, entrants[0], entrants[1])
    assert list_notified_ids(entrants[0], "fixture_ready")[1:] == [final.id]


def test_first_loss_drops_to_the_lower_bracket_without_elimination(double_life, entrants):
    decide_fixture(double_life, entrants[0], entrants[3])

    assert get_slot_labels(get_fixture(double_life, "lower")) == ("Seed 4", "Loser of SF2")
    assert get_entrant(double_life, entrants[3])["final_rank"] is None


def test_deciding_match_is_not_listed_when_the_upper_winner_wins(double_life, entrants):
    decide_all_fixtures(double_life, entrants)

    assert not any(fixture["is_decider"] for fixture in get_tournament(double_life)["fixtures"])


def test_deciding_match_follows_a_final_won_from_the_lower_bracket(double_life, entrants):
    for _ in range(3):
        decide_pending_fixtures(double_life, entrants)

    decide_fixture(double_life, entrants[1], entrants[0])

    assert get_fixture(double_life, "final", 2)["match"]["state"] == "pending_start"
    assert get_state(double_life) == "running"


def test_group_table_counts_a_confirmed_result(group_champ, group_entrants):
    decide_fixture(group_champ, group_entrants[4], group_entrants[0])

    rows = get_tournament(group_champ)["group_tables"][0]["rows"]

    assert [
        (row["display_name"], row["points"], row["rack_difference"], row["is_qualifying"])
        for row in rows
    ] == [("Seed 5", 2, 3, True), ("Seed 4", 0, 0, True), ("Seed 1", 0, -3, False)]


@pytest.mark.parametrize(
    ("tournament_type", "match_count", "final_ranks"),
    [
        ("knockout", 5, [1, 2, 3, 3, 5, 5]),
        ("double_life", 10, [1, 2, 3, 4, 5, 5]),
        ("group_champ", 9, [1, 2, 3, 3, 5, 5]),
    ],
)
def test_each_type_plays_to_its_champion(group, tournament_type, match_count, final_ranks):
    entrants = add_entrants(group, 6)
    tournament = create_running_tournament(group, entrants, tournament_type)

    decide_all_fixtures(tournament, entrants)

    body = get_tournament(tournament)
    assert (body["state"], body["champion_name"]) == ("finished", "Seed 1")
    assert body["progress"] == {"played": match_count, "total": match_count}
    assert [entrant["final_rank"] for entrant in body["entrants"]] == final_ranks


def test_player_is_not_notified_of_a_next_match_that_has_started(
    group_champ, admin, group_entrants
):
    player, last_opponent, first_opponent = (group_entrants[index] for index in (0, 3, 4))
    match = get_pending_match(group_champ, player, last_opponent)
    post_action(match, admin, "accept")

    decide_fixture(group_champ, player, first_opponent)

    assert match.id not in list_notified_ids(player, "fixture_ready")

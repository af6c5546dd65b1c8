import pytest

from chalkup.tournaments.tests.helpers import (
    get_entrant,
    get_fixture,
    get_slot_labels,
    get_state,
    get_tournament,
    list_notified_ids,
)
from chalkup.workflows.member_removal import remove_member
from testing.api import post_action
from testing.clients import get_error, get_message
from testing.tournaments import (
    decide_all_fixtures,
    decide_fixture,
    decide_pending_fixtures,
    finish_fixture,
    get_pending_match,
    list_pending_matches,
)


@pytest.fixture
def semi_final(knockout, entrants):
    """Seed 1's confirmed win. The other semi-final is confirmed too."""
    return decide_pending_fixtures(knockout, entrants)[0]


@pytest.fixture
def final(knockout, entrants, semi_final):
    return get_pending_match(knockout, entrants[0], entrants[1])


def test_voided_fixture_match_is_replaced(knockout, admin, entrants):
    match = get_pending_match(knockout, entrants[0], entrants[3])

    post_action(match, admin, "void")

    replacement = get_pending_match(knockout, entrants[0], entrants[3])
    assert get_fixture(knockout, "upper")["match"]["id"] == str(replacement.id) != str(match.id)


def test_reopened_match_stays_on_its_fixture(knockout, admin, semi_final):
    post_action(semi_final, admin, "reopen")

    match = get_fixture(knockout, "upper")["match"]
    assert (match["id"], match["state"]) == (str(semi_final.id), "live")


def test_disputed_fixture_match_can_be_reopened(knockout, admin, entrants):
    match = finish_fixture(knockout, entrants[0], entrants[3])
    post_action(match, entrants[3], "dispute")

    assert post_action(match, admin, "reopen").json()["state"] == "live"


@pytest.mark.parametrize("action", ["reopen", "void"])
def test_correction_voids_the_dependent_pending_match(admin, semi_final, final, action):
    post_action(semi_final, admin, action)

    final.refresh_from_db()
    assert (final.state, final.close_reason) == ("void", "fixture_reset")


def test_correction_clears_only_the_slot_that_it_filled(knockout, admin, semi_final):
    post_action(semi_final, admin, "void")

    assert get_slot_labels(get_fixture(knockout, "final")) == ("Winner of SF1", "Seed 2")


def test_correction_clears_the_losers_rank(knockout, admin, entrants, semi_final):
    post_action(semi_final, admin, "void")

    assert get_entrant(knockout, entrants[3])["final_rank"] is None


def test_corrected_result_advances_the_other_player(knockout, admin, entrants, semi_final):
    post_action(semi_final, admin, "void")

    decide_fixture(knockout, entrants[3], entrants[0])

    assert get_slot_labels(get_fixture(knockout, "final")) == ("Seed 4", "Seed 2")


@pytest.mark.parametrize("action", ["reopen", "void"])
def test_started_dependent_match_blocks_a_correction(admin, semi_final, final, action):
    post_action(final, admin, "accept")

    response = post_action(semi_final, admin, action)

    assert get_error(response) == (409, "dependent_match_started")
    assert get_message(response).startswith("Seed 1 v Seed 2 (Final)")
    assert get_state(semi_final) == "confirmed"


def test_voiding_the_dependent_match_allows_the_correction(admin, semi_final, final):
    post_action(final, admin, "accept")
    post_action(final, admin, "void")

    assert post_action(semi_final, admin, "reopen").status_code == 200


def test_correction_reopens_a_finished_tournament(knockout, admin, entrants):
    final = decide_all_fixtures(knockout, entrants)[-1]

    post_action(final, admin, "reopen")

    tournament = get_tournament(knockout)
    assert (tournament["state"], tournament["champion_id"]) == ("running", None)


def test_voided_final_of_a_former_member_is_a_walkover(knockout, group, admin, entrants):
    final = decide_all_fixtures(knockout, entrants)[-1]
    remove_member(group_id=group.id, profile=admin, member_id=entrants[0].id)

    post_action(final, admin, "void")

    assert get_tournament(knockout)["champion_name"] == "Seed 2"


def test_group_correction_resets_the_whole_draw(group_champ, admin, group_entrants):
    match = decide_pending_fixtures(group_champ, group_entrants)[0]

    post_action(match, admin, "reopen")

    assert not list_pending_matches(group_champ).exists()
    assert get_slot_labels(get_fixture(group_champ, "upper")) == ("Group winner", "Group runner-up")


def test_players_are_notified_of_a_replacement_match(knockout, admin, entrants):
    post_action(get_pending_match(knockout, entrants[0], entrants[3]), admin, "void")

    replacement = get_pending_match(knockout, entrants[0], entrants[3])
    assert list_notified_ids(entrants[0], "fixture_ready")[-1] == replacement.id

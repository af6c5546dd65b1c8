from chalkup.stats.models import StatLine
from chalkup.tournaments.tests.helpers import get_fixture, get_state, get_tournament
from chalkup.workflows.account_deletion import delete_account
from chalkup.workflows.member_removal import remove_member
from testing.api import post_action, post_tournament_action
from testing.clients import get_error
from testing.tournaments import (
    decide_all_fixtures,
    decide_fixture,
    decide_pending_fixtures,
    finish_fixture,
    get_pending_match,
)


def post_withdrawal(tournament, entrant, caller=None):
    return post_tournament_action(
        tournament, caller or entrant, "withdrawals", profile_id=entrant.id
    )


def test_withdrawal_is_a_walkover_without_a_match(knockout, entrants):
    post_withdrawal(knockout, entrants[0])

    fixture = get_fixture(knockout, "upper")
    assert (fixture["decision"], fixture["match"]) == ("walkover", None)
    assert fixture["winner_id"] == str(entrants[3].id)


def test_withdrawal_voids_an_unconfirmed_result(knockout, admin, entrants):
    match = finish_fixture(knockout, entrants[0], entrants[3])

    post_withdrawal(knockout, entrants[0], admin)

    match.refresh_from_db()
    assert (match.state, match.close_reason) == ("void", "entrant_withdrawn")


def test_walkover_counts_in_no_stats(knockout, entrants):
    post_withdrawal(knockout, entrants[0])

    assert not StatLine.objects.exists()


def test_entrant_cannot_withdraw_another(knockout, entrants):
    assert get_error(post_withdrawal(knockout, entrants[0], entrants[1])) == (403, "admin_required")


def test_withdrawing_someone_who_is_not_invited_is_refused(knockout, admin, player_a):
    assert get_error(post_withdrawal(knockout, player_a, admin)) == (400, "invalid_input")


def test_withdrawal_from_a_finished_tournament_is_refused(knockout, entrants):
    decide_all_fixtures(knockout, entrants)

    assert get_error(post_withdrawal(knockout, entrants[0])) == (409, "invalid_tournament_state")


def test_leaving_the_group_withdraws_the_entrant(knockout, group, entrants):
    remove_member(group_id=group.id, profile=entrants[0], member_id=entrants[0].id)

    slot = get_fixture(knockout, "upper")["slot_a"]
    assert (slot["label"], slot["is_withdrawn"]) == ("Former member", True)


def test_account_deletion_gives_the_opponent_a_walkover(knockout, entrants):
    post_action(get_pending_match(knockout, entrants[0], entrants[3]), entrants[0], "accept")

    delete_account(profile=entrants[0])

    assert get_fixture(knockout, "upper")["winner_id"] == str(entrants[3].id)


def test_removal_voids_a_fixture_result_that_awaits_confirmation(knockout, group, admin, entrants):
    match = finish_fixture(knockout, entrants[0], entrants[3])

    remove_member(group_id=group.id, profile=admin, member_id=entrants[0].id)

    assert get_state(match) == "void"


def test_match_of_a_withdrawn_entrant_cannot_be_reopened(knockout, admin, entrants):
    match = decide_fixture(knockout, entrants[0], entrants[3])
    post_withdrawal(knockout, entrants[0])

    assert get_error(post_action(match, admin, "reopen")) == (409, "invalid_match_state")


def test_tournament_whose_final_yields_a_bye_is_cancelled(knockout, group, admin, entrants):
    final = decide_all_fixtures(knockout, entrants)[-1]
    for finalist in entrants[:2]:
        remove_member(group_id=group.id, profile=admin, member_id=finalist.id)

    post_action(final, admin, "void")

    assert get_state(knockout) == "cancelled"


def test_withdrawal_before_the_draw_removes_results_from_the_table(group_champ, group_entrants):
    decide_fixture(group_champ, group_entrants[3], group_entrants[0])

    post_withdrawal(group_champ, group_entrants[0])

    rows = get_tournament(group_champ)["group_tables"][0]["rows"]
    assert [row["played"] for row in rows] == [0, 0, 0]


def test_withdrawal_after_the_draw_changes_no_table(group_champ, group_entrants):
    decide_pending_fixtures(group_champ, group_entrants)

    post_withdrawal(group_champ, group_entrants[0])

    rows = get_tournament(group_champ)["group_tables"][0]["rows"]
    assert [row["points"] for row in rows] == [4, 2, 0]

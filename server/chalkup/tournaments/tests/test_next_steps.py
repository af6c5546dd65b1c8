from chalkup.tournaments.tests.helpers import get_slot_labels, get_tournament
from testing.api import post_action, post_tournament_action
from testing.clients import create_client
from testing.tournaments import (
    decide_all_fixtures,
    decide_fixture,
    finish_fixture,
    get_pending_match,
)


def get_step(tournament, viewer):
    return get_tournament(tournament, viewer)["next_step"]


def list_prompts(viewer):
    return create_client(viewer).get("/profile/tournament-prompts").json()


def test_spectator_has_no_step(knockout, admin):
    assert get_step(knockout, admin) is None


def test_invitee_is_asked_to_answer(inviting_tournament, entrants):
    assert get_step(inviting_tournament, entrants[0])["kind"] == "invited"


def test_accepted_entrant_waits_for_start(inviting_tournament, entrants):
    post_tournament_action(inviting_tournament, entrants[0], "accept")

    assert get_step(inviting_tournament, entrants[0])["kind"] == "wait_for_start"


def test_ready_fixture_names_the_opponent(knockout, entrants):
    step = get_step(knockout, entrants[3])

    assert (step["kind"], step["opponent"]["label"]) == ("play", "Seed 1")


def test_live_group_match_comes_before_an_earlier_round(group_champ, group_entrants):
    match = get_pending_match(group_champ, group_entrants[0], group_entrants[3])
    post_action(match, group_entrants[3], "accept")

    step = get_step(group_champ, group_entrants[3])

    assert (step["kind"], step["fixture"]["match"]["id"]) == ("live", str(match.id))


def test_only_the_player_who_has_not_confirmed_is_asked_to(knockout, entrants):
    match = finish_fixture(knockout, entrants[0], entrants[3])

    post_action(match, entrants[0], "confirm")

    assert get_step(knockout, entrants[0])["kind"] == "wait_for_confirmation"
    assert get_step(knockout, entrants[3])["kind"] == "confirm"


def test_disputed_result_waits_for_an_admin(knockout, entrants):
    match = finish_fixture(knockout, entrants[0], entrants[3])

    post_action(match, entrants[3], "dispute")

    assert get_step(knockout, entrants[0])["kind"] == "disputed"


def test_winner_waits_for_the_match_that_supplies_the_opponent(knockout, entrants):
    decide_fixture(knockout, entrants[0], entrants[3])

    step = get_step(knockout, entrants[0])

    assert step["kind"] == "wait_for_match"
    assert get_slot_labels(step["awaited_fixture"]) == ("Seed 2", "Seed 3")


def test_player_with_no_group_match_left_waits_for_the_groups(group_champ, group_entrants):
    decide_fixture(group_champ, group_entrants[0], group_entrants[3])
    decide_fixture(group_champ, group_entrants[0], group_entrants[4])

    assert get_step(group_champ, group_entrants[0])["kind"] == "wait_for_groups"


def test_double_life_counts_the_lives_left(double_life, entrants):
    decide_fixture(double_life, entrants[0], entrants[3])

    assert [get_step(double_life, entrants[index])["lives_left"] for index in (0, 3)] == [2, 1]


def test_eliminated_player_sees_their_final_rank(knockout, entrants):
    decide_fixture(knockout, entrants[0], entrants[3])

    step = get_step(knockout, entrants[3])

    assert (step["kind"], step["final_rank"]) == ("eliminated", 3)


def test_withdrawn_player_is_told_so(double_life, entrants):
    post_tournament_action(double_life, entrants[0], "withdrawals", profile_id=entrants[0].id)

    assert get_step(double_life, entrants[0])["kind"] == "withdrawn"


def test_winner_of_the_final_is_champion(knockout, entrants):
    decide_all_fixtures(knockout, entrants)

    assert get_step(knockout, entrants[0])["kind"] == "champion"


def test_prompts_carry_the_step_of_each_tournament(inviting_tournament, knockout, entrants):
    steps = {prompt["id"]: prompt["next_step"] for prompt in list_prompts(entrants[0])}

    assert steps == {
        str(item.id): get_step(item, entrants[0]) for item in (inviting_tournament, knockout)
    }


def test_eliminated_player_has_no_prompt(knockout, entrants):
    decide_fixture(knockout, entrants[0], entrants[3])

    assert list_prompts(entrants[3]) == []

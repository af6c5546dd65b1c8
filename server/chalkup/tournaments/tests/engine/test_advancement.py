import pytest

from chalkup.tournaments.engine.advancement import (
    list_dependent_keys,
    record_result,
    reset_result,
    withdraw_seeds,
)
from chalkup.tournaments.engine.standings import compute_standings, count_lives
from chalkup.tournaments.engine.types import (
    DECIDER_KEY,
    FINAL_KEY,
    Decision,
    FixtureKey,
    Section,
)
from chalkup.tournaments.tests.engine.helpers import (
    BYE,
    DOUBLE_LIFE,
    KNOCKOUT,
    PENDING,
    build_bracket,
    list_round_slots,
    play_by_seed,
    record_win,
)


def build_double_life_final():
    return play_by_seed(build_bracket(DOUBLE_LIFE, 4), [Section.UPPER, Section.LOWER])


def test_byes_advance_without_a_match():
    bracket = build_bracket(KNOCKOUT, 5)

    assert list_round_slots(bracket, Section.UPPER, 2) == [(1, PENDING), (2, 3)]


def test_two_byes_produce_a_bye_as_their_winner():
    bracket = build_bracket(DOUBLE_LIFE, 5)

    assert list_round_slots(bracket, Section.LOWER, 1)[1] == (BYE, BYE)
    assert list_round_slots(bracket, Section.LOWER, 2)[1] == (PENDING, BYE)


def test_a_fixture_with_a_pending_slot_takes_no_result():
    with pytest.raises(ValueError, match="is not ready"):
        record_result(build_bracket(KNOCKOUT, 4), FINAL_KEY, (3, 0))


def test_equal_scores_are_rejected():
    with pytest.raises(ValueError, match="scores must differ"):
        record_result(build_bracket(KNOCKOUT, 4), FixtureKey(Section.UPPER, 1, 0), (2, 2))


def test_a_first_loss_drops_to_the_lower_bracket_with_one_life():
    bracket = build_bracket(DOUBLE_LIFE, 4)

    record_win(bracket, 1, 4)

    assert list_round_slots(bracket, Section.LOWER, 1) == [(4, PENDING)]
    assert count_lives(bracket) == {1: 2, 2: 2, 3: 2, 4: 1}


@pytest.mark.parametrize(
    ("size", "upper_round", "expected"),
    [
        (8, 2, [1, 0]),
        (16, 2, [3, 2, 1, 0]),
        (16, 3, [0, 1]),
        (32, 2, [2, 3, 0, 1, 6, 7, 4, 5]),
        (32, 3, [3, 2, 1, 0]),
        (32, 4, [0, 1]),
    ],
)
def test_upper_losers_drop_to_the_masked_index(size, upper_round, expected):
    specs = build_bracket(DOUBLE_LIFE, size).layout.specs

    targets = [spec.next_loss for spec in specs if spec.key[:2] == (Section.UPPER, upper_round)]

    assert [target.fixture_key.fixture_index for target in targets] == expected


def test_the_upper_winner_needs_no_deciding_match():
    bracket = build_double_life_final()

    record_win(bracket, 1, 2)

    assert bracket.fixtures[DECIDER_KEY].seeds == []
    assert compute_standings(bracket).champion_seed == 1


def test_the_lower_winner_forces_a_deciding_match():
    bracket = build_double_life_final()

    record_win(bracket, 2, 1)

    assert bracket.fixtures[DECIDER_KEY].is_ready
    assert compute_standings(bracket).final_ranks == {3: 3, 4: 4}


def test_the_deciding_match_adds_one_to_the_total():
    bracket = build_double_life_final()

    record_win(bracket, 2, 1)

    assert compute_standings(bracket).total_match_count == 7


def test_an_eliminated_seed_is_ranked_before_its_round_ends():
    bracket = build_bracket(KNOCKOUT, 8)

    record_win(bracket, 1, 8)

    assert compute_standings(bracket).final_ranks == {8: 5}


def test_a_withdrawn_seed_loses_by_walkover():
    bracket = build_bracket(KNOCKOUT, 4)

    withdraw_seeds(bracket, [1])

    fixture = bracket.fixtures[FixtureKey(Section.UPPER, 1, 0)]
    assert (fixture.decision, fixture.winner) == (Decision.WALKOVER, 4)


def test_a_walkover_leaves_the_total_match_count():
    bracket = build_bracket(KNOCKOUT, 8)

    withdraw_seeds(bracket, [1])

    assert compute_standings(bracket).total_match_count == 6


def test_a_withdrawn_seed_loses_even_against_a_bye():
    bracket = build_bracket(DOUBLE_LIFE, 5)

    withdraw_seeds(bracket, [5])

    fixture = bracket.fixtures[FixtureKey(Section.LOWER, 1, 0)]
    assert (fixture.slots, fixture.winner) == ((BYE, 5), BYE)


def test_two_withdrawn_seeds_send_a_bye_both_ways():
    bracket = build_bracket(DOUBLE_LIFE, 4)

    withdraw_seeds(bracket, [1, 4])

    assert list_round_slots(bracket, Section.UPPER, 2) == [(BYE, PENDING)]
    assert list_round_slots(bracket, Section.LOWER, 1) == [(BYE, PENDING)]


def test_two_withdrawn_seeds_rank_with_the_losers_of_their_round():
    bracket = build_bracket(KNOCKOUT, 8)
    withdraw_seeds(bracket, [1, 8])

    ranks = compute_standings(play_by_seed(bracket)).final_ranks

    assert ranks[1] == ranks[8] == ranks[5] == 4


def test_two_withdrawn_seeds_in_the_upper_bracket_rank_with_the_lower_round():
    bracket = build_bracket(DOUBLE_LIFE, 8)
    withdraw_seeds(bracket, [1, 8])

    ranks = compute_standings(play_by_seed(bracket)).final_ranks

    assert ranks[1] == ranks[8] == ranks[7] == 6


def test_a_withdrawal_changes_no_decided_fixture():
    bracket = build_bracket(KNOCKOUT, 4)
    key = record_win(bracket, 1, 4)

    withdraw_seeds(bracket, [1])

    assert bracket.fixtures[key].winner == 1


def test_a_last_fixture_that_yields_a_bye_has_no_champion():
    bracket = build_bracket(KNOCKOUT, 4)

    withdraw_seeds(bracket, [1, 2, 3, 4])

    standings = compute_standings(bracket)
    assert (standings.is_complete, standings.champion_seed) == (True, None)


def test_a_reset_restores_the_state_before_the_result():
    bracket = build_bracket(DOUBLE_LIFE, 5)
    key = record_win(bracket, 4, 5)

    reset_result(bracket, key)

    assert bracket == build_bracket(DOUBLE_LIFE, 5)


def test_dependents_include_the_fixtures_behind_a_bye():
    bracket = build_bracket(DOUBLE_LIFE, 5)
    key = record_win(bracket, 4, 5)

    assert list_dependent_keys(bracket, key) == [
        (Section.UPPER, 2, 0),
        (Section.LOWER, 1, 0),
        (Section.LOWER, 2, 0),
    ]


def test_a_reset_result_of_a_withdrawn_winner_becomes_a_walkover():
    bracket = build_bracket(KNOCKOUT, 4)
    key = record_win(bracket, 1, 4)
    withdraw_seeds(bracket, [1])

    reset_result(bracket, key)

    assert bracket.fixtures[FINAL_KEY].slots == (4, PENDING)


def test_a_reset_final_removes_the_deciding_match():
    bracket = build_double_life_final()
    record_win(bracket, 2, 1)

    reset_result(bracket, FINAL_KEY)

    assert bracket == build_double_life_final()

import pytest

from chalkup.tournaments.engine.advancement import reset_result, withdraw_seeds
from chalkup.tournaments.engine.seeding import assign_groups
from chalkup.tournaments.engine.standings import compute_standings
from chalkup.tournaments.engine.tables import build_group_tables
from chalkup.tournaments.engine.types import FINAL_KEY, FixtureKey, Section
from chalkup.tournaments.tests.engine.helpers import (
    BYE,
    GROUP_CHAMP,
    PENDING,
    build_bracket,
    list_round_slots,
    play_by_seed,
    record_win,
)


def build_single_group(*results):
    bracket = build_bracket(GROUP_CHAMP, 6, 6)
    for winner, loser, scores in results:
        record_win(bracket, winner, loser, scores)
    return bracket


def list_table_seeds(bracket, label="A"):
    return [row.seed for row in build_group_tables(bracket)[label]]


def play_group_stage(bracket):
    return play_by_seed(bracket, [Section.GROUP])


def test_groups_fill_in_snake_order():
    assert assign_groups(10, 4) == {"A": (1, 6, 7), "B": (2, 5, 8), "C": (3, 4, 9, 10)}


@pytest.mark.parametrize(
    ("entrant_count", "group_size", "expected"), [(6, 6, 1), (7, 3, 2), (7, 6, 2), (64, 3, 21)]
)
def test_group_count_keeps_three_players_in_a_group(entrant_count, group_size, expected):
    assert len(assign_groups(entrant_count, group_size)) == expected


def test_points_come_before_rack_difference():
    bracket = build_single_group((6, 1, (5, 4)), (6, 2, (5, 4)), (5, 3, (5, 0)))

    assert list_table_seeds(bracket)[:2] == [6, 5]


def test_rack_difference_breaks_equal_points():
    bracket = build_single_group((5, 1, (5, 4)), (6, 2, (5, 0)))

    assert list_table_seeds(bracket)[:2] == [6, 5]


def test_points_among_the_tied_come_before_racks_won():
    bracket = build_single_group(
        (6, 5, (5, 4)),
        (1, 6, (5, 3)),
        (5, 2, (5, 4)),
        (6, 3, (5, 4)),
        (5, 4, (5, 4)),
        (3, 5, (5, 4)),
    )

    seeds = list_table_seeds(bracket)

    assert seeds.index(6) + 1 == seeds.index(5)


def test_racks_won_come_before_the_seed():
    bracket = build_single_group((5, 1, (5, 0)), (2, 5, (5, 0)), (6, 3, (5, 4)), (4, 6, (5, 4)))

    assert list_table_seeds(bracket)[2:4] == [6, 5]


def test_the_seed_breaks_a_full_tie():
    assert list_table_seeds(build_single_group()) == [1, 2, 3, 4, 5, 6]


def test_results_of_a_withdrawn_seed_leave_the_table():
    bracket = build_single_group((2, 1, (5, 0)), (1, 3, (5, 0)))

    withdraw_seeds(bracket, [1])

    assert {row.played for row in build_group_tables(bracket)["A"]} == {0}


def test_a_withdrawn_seed_cannot_qualify():
    bracket = build_bracket(GROUP_CHAMP, 6, 3)

    withdraw_seeds(bracket, [1, 4])

    assert list_round_slots(play_group_stage(bracket), Section.UPPER, 1) == [(2, BYE), (5, 3)]


def test_the_knockout_is_not_drawn_before_the_last_group_result():
    bracket = build_single_group((1, 2, (5, 0)))

    assert bracket.fixtures[FINAL_KEY].slots == (PENDING, PENDING)


def test_the_top_two_of_a_single_group_play_the_final():
    assert play_group_stage(build_single_group()).fixtures[FINAL_KEY].slots == (1, 2)


def test_runners_up_take_the_best_free_seed_in_the_opposite_half():
    bracket = play_group_stage(build_bracket(GROUP_CHAMP, 9, 3))

    assert list_round_slots(bracket, Section.UPPER, 1) == [(1, BYE), (4, 5), (2, BYE), (3, 6)]


def test_group_winners_are_compared_per_match():
    bracket = build_bracket(GROUP_CHAMP, 7, 4)  # A: 1, 4, 5. B: 2, 3, 6, 7.
    record_win(bracket, 2, 3, (3, 1))

    play_group_stage(bracket)

    assert list_round_slots(bracket, Section.UPPER, 1) == [(1, 3), (2, 4)]


def test_tables_freeze_at_the_draw():
    bracket = play_group_stage(build_bracket(GROUP_CHAMP, 6, 3))
    tables = build_group_tables(bracket)

    withdraw_seeds(bracket, [1])

    assert build_group_tables(bracket) == tables


def test_a_reset_group_result_clears_the_whole_draw():
    bracket = play_group_stage(build_bracket(GROUP_CHAMP, 9, 3))

    reset_result(bracket, FixtureKey(Section.GROUP, 1, 0))

    assert not any(
        fixture.seeds for fixture in bracket.fixtures.values() if not fixture.spec.group_label
    )


def test_a_reset_group_result_excludes_a_seed_that_withdrew_after_the_draw():
    bracket = play_group_stage(build_bracket(GROUP_CHAMP, 6, 3))
    withdraw_seeds(bracket, [1])

    reset_result(bracket, FixtureKey(Section.GROUP, 1, 1))

    assert list_table_seeds(bracket) == [4, 5, 1]


def test_seeds_that_do_not_leave_their_group_share_the_last_rank():
    ranks = compute_standings(play_by_seed(build_bracket(GROUP_CHAMP, 8, 4))).final_ranks

    assert [ranks[seed] for seed in range(1, 9)] == [1, 2, 3, 3, 5, 5, 5, 5]

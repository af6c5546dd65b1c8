from itertools import product

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from chalkup.stats.divisions import (
    PromotionTarget,
    calculate_division,
    calculate_promotion_target,
    count_losses_to_relegation,
)

result_lists = st.lists(st.booleans(), min_size=5, max_size=45)


def parse_results(outcomes):
    return [outcome == "W" for outcome in outcomes]


def get_division(outcomes):
    return calculate_division(parse_results(outcomes))


def test_nine_matches_at_100_percent_is_amateur():
    assert get_division("W" * 9) == "amateur"


def test_six_wins_of_ten_is_pro():
    assert get_division("L" * 4 + "W" * 6) == "pro"


def test_five_wins_of_ten_is_amateur():
    assert get_division("W" * 5 + "L" * 5) == "amateur"


def test_pro_at_exactly_50_percent_stays_pro():
    assert get_division("W" * 10 + "L" * 10) == "pro"


def test_pro_at_45_percent_is_relegated():
    assert get_division("W" * 9 + "L" * 11) == "amateur"


def test_amateur_at_55_percent_stays_amateur():
    assert get_division("L" * 9 + "W" * 11) == "amateur"


def test_relegated_player_at_55_percent_stays_amateur():
    assert get_division("W" * 10 + "L" * 11 + "W" * 11) == "amateur"


def test_21st_match_pushes_the_first_out_of_the_window():
    # 12 of 21 is 57%, but without the first loss it is 12 of 20.
    assert get_division("L" * 9 + "W" * 12) == "pro"


@pytest.mark.parametrize(
    ("outcomes", "expected_target"),
    [
        ("WLWLWLWL", PromotionTarget(match_count=2, win_count=2)),
        ("WWWWWW", PromotionTarget(match_count=4, win_count=0)),
        ("WWL", PromotionTarget(match_count=7, win_count=4)),
        ("L" * 20, PromotionTarget(match_count=12, win_count=12)),
    ],
)
def test_promotion_target_is_the_shortest_path_to_pro(outcomes, expected_target):
    assert calculate_promotion_target(parse_results(outcomes)) == expected_target


@settings(derandomize=True, deadline=None, max_examples=50)
@given(result_lists)
def test_promotion_target_promotes_with_its_win_count_and_no_fewer(results):
    assume(calculate_division(results) == "amateur")
    target = calculate_promotion_target(results)
    assume(target.match_count <= 6)

    for future_results in product([True, False], repeat=target.match_count):
        is_promoted = calculate_division([*results, *future_results]) == "pro"
        assert is_promoted == (sum(future_results) >= target.win_count)


@settings(derandomize=True, deadline=None, max_examples=50)
@given(result_lists)
def test_relegation_happens_at_the_stated_loss_and_not_before(later_results):
    results = [True] * 10 + later_results
    assume(calculate_division(results) == "pro")

    loss_count = count_losses_to_relegation(results)

    assert calculate_division(results + [False] * (loss_count - 1)) == "pro"
    assert calculate_division(results + [False] * loss_count) == "amateur"

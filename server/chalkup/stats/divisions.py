"""Division rules. `results` is one player's outcomes in one format, oldest first; True is a win."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from fractions import Fraction
from math import ceil

MIN_PRO_MATCH_COUNT = 10
WINDOW_SIZE = 20
PROMOTION_WIN_RATE = Fraction(3, 5)
RELEGATION_WIN_RATE = Fraction(1, 2)


class Division(StrEnum):
    PRO = "pro"
    AMATEUR = "amateur"


@dataclass(frozen=True)
class PromotionTarget:
    """The shortest path to Pro: `win_count` wins in the next `match_count` matches."""

    match_count: int
    win_count: int


def get_window(results: Sequence[bool], match_count: int) -> Sequence[bool]:
    """Return the last `WINDOW_SIZE` of the first `match_count` results."""
    return results[max(0, match_count - WINDOW_SIZE) : match_count]


def calculate_division(results: Sequence[bool]) -> Division:
    """Replay `results`, because between the two thresholds a player keeps their division."""
    division = Division.AMATEUR
    for match_count in range(MIN_PRO_MATCH_COUNT, len(results) + 1):
        win_rate = _calculate_win_rate(get_window(results, match_count))
        if win_rate >= PROMOTION_WIN_RATE:
            division = Division.PRO
        elif win_rate < RELEGATION_WIN_RATE:
            division = Division.AMATEUR
    return division


def calculate_promotion_target(results: Sequence[bool]) -> PromotionTarget:
    """Return the shortest path to Pro for an Amateur."""
    match_count = max(1, MIN_PRO_MATCH_COUNT - len(results))
    while _project_win_rate(results, [True] * match_count) < PROMOTION_WIN_RATE:
        match_count += 1

    window = [*results, *[False] * match_count][-WINDOW_SIZE:]
    win_count = ceil(PROMOTION_WIN_RATE * len(window)) - sum(window)
    return PromotionTarget(match_count=match_count, win_count=max(0, win_count))


def count_losses_to_relegation(results: Sequence[bool]) -> int:
    """Return the number of consecutive losses that relegates a Pro."""
    loss_count = 1
    while _project_win_rate(results, [False] * loss_count) >= RELEGATION_WIN_RATE:
        loss_count += 1
    return loss_count


def _project_win_rate(results: Sequence[bool], future_results: Sequence[bool]) -> Fraction:
    return _calculate_win_rate([*results, *future_results][-WINDOW_SIZE:])


def _calculate_win_rate(window: Sequence[bool]) -> Fraction:
    return Fraction(sum(window), len(window))

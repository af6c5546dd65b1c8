"""Division rules. `results` is one player's outcomes in one format, oldest first; True is a win."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from math import ceil

MIN_PRO_MATCH_COUNT = 10
WINDOW_SIZE = 20
PROMOTION_PERCENT = 60
RELEGATION_PERCENT = 50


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
        window = get_window(results, match_count)
        if _has_win_percent(window, PROMOTION_PERCENT):
            division = Division.PRO
        elif not _has_win_percent(window, RELEGATION_PERCENT):
            division = Division.AMATEUR
    return division


def calculate_promotion_target(results: Sequence[bool]) -> PromotionTarget:
    """Return the shortest path to Pro for an Amateur."""
    match_count = max(1, MIN_PRO_MATCH_COUNT - len(results))
    while not _has_win_percent(_project_window(results, [True] * match_count), PROMOTION_PERCENT):
        match_count += 1

    window = _project_window(results, [False] * match_count)
    win_count = ceil(PROMOTION_PERCENT * len(window) / 100) - sum(window)
    return PromotionTarget(match_count=match_count, win_count=max(0, win_count))


def count_losses_to_relegation(results: Sequence[bool]) -> int:
    """Return the number of consecutive losses that relegates a Pro."""
    loss_count = 1
    while _has_win_percent(_project_window(results, [False] * loss_count), RELEGATION_PERCENT):
        loss_count += 1
    return loss_count


def _project_window(results: Sequence[bool], future_results: Sequence[bool]) -> Sequence[bool]:
    return [*results, *future_results][-WINDOW_SIZE:]


def _has_win_percent(window: Sequence[bool], min_percent: int) -> bool:
    return 100 * sum(window) >= min_percent * len(window)

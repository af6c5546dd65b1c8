"""Streaks. `results` is one player's outcomes, oldest first; True is a win."""

from collections.abc import Sequence
from itertools import groupby


def calculate_current_streak(results: Sequence[bool]) -> int:
    """Return the length of the last run of equal results: negative for losses, 0 for no results."""
    streaks = _list_streaks(results)
    return streaks[-1] if streaks else 0


def calculate_best_streak(results: Sequence[bool]) -> int:
    """Return the length of the longest run of wins."""
    return max([0, *_list_streaks(results)])


def _list_streaks(results: Sequence[bool]) -> list[int]:
    return [len(list(run)) * (1 if is_win else -1) for is_win, run in groupby(results)]

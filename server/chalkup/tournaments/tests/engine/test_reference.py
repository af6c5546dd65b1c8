"""Compares the engine with brackets-manager 1.11.1 (inner_outer seeding, better seed wins)."""

import pytest

from chalkup.tournaments.engine.standings import compute_standings
from chalkup.tournaments.engine.types import Placeholder, Section
from chalkup.tournaments.tests.engine.helpers import (
    DOUBLE_LIFE,
    KNOCKOUT,
    build_bracket,
    list_round_slots,
    play_by_seed,
)

# By entrant count, the same for both types. "-" is a bye.
FIRST_ROUND_PAIRS = {
    4: "1:4 2:3",
    5: "1:- 4:5 2:- 3:-",
    6: "1:- 4:5 2:- 3:6",
    8: "1:8 4:5 2:7 3:6",
    12: "1:- 8:9 4:- 5:12 2:- 7:10 3:- 6:11",
    16: "1:16 8:9 4:13 5:12 2:15 7:10 3:14 6:11",
    32: ("1:32 16:17 8:25 9:24 4:29 13:20 5:28 12:21 2:31 15:18 7:26 10:23 3:30 14:19 6:27 11:22"),
    33: (
        "1:- 32:33 16:- 17:- 8:- 25:- 9:- 24:- 4:- 29:- 13:- 20:- 5:- 28:- 12:- 21:- 2:- 31:- "
        "15:- 18:- 7:- 26:- 10:- 23:- 3:- 30:- 14:- 19:- 6:- 27:- 11:- 22:-"
    ),
    64: (
        "1:64 32:33 16:49 17:48 8:57 25:40 9:56 24:41 4:61 29:36 13:52 20:45 5:60 28:37 12:53 "
        "21:44 2:63 31:34 15:50 18:47 7:58 26:39 10:55 23:42 3:62 30:35 14:51 19:46 6:59 27:38 "
        "11:54 22:43"
    ),
}

# Type, entrant count, played match count, and the distinct final ranks. Rank r is shared by the
# seeds from r up to the next rank.
CASES = [
    (KNOCKOUT, 4, 3, [1, 2, 3]),
    (KNOCKOUT, 5, 4, [1, 2, 3, 5]),
    (KNOCKOUT, 6, 5, [1, 2, 3, 5]),
    (KNOCKOUT, 8, 7, [1, 2, 3, 5]),
    (KNOCKOUT, 12, 11, [1, 2, 3, 5, 9]),
    (KNOCKOUT, 16, 15, [1, 2, 3, 5, 9]),
    (KNOCKOUT, 33, 32, [1, 2, 3, 5, 9, 17, 33]),
    (KNOCKOUT, 64, 63, [1, 2, 3, 5, 9, 17, 33]),
    (DOUBLE_LIFE, 4, 6, [1, 2, 3, 4]),
    (DOUBLE_LIFE, 5, 8, [1, 2, 3, 4, 5]),
    (DOUBLE_LIFE, 8, 14, [1, 2, 3, 4, 5, 7]),
    (DOUBLE_LIFE, 12, 22, [1, 2, 3, 4, 5, 7, 9]),
    (DOUBLE_LIFE, 16, 30, [1, 2, 3, 4, 5, 7, 9, 13]),
    (DOUBLE_LIFE, 32, 62, [1, 2, 3, 4, 5, 7, 9, 13, 17, 25]),
]


@pytest.mark.parametrize(("tournament_type", "entrant_count"), [case[:2] for case in CASES])
def test_first_round_pairs_equal_the_reference(tournament_type, entrant_count):
    bracket = build_bracket(tournament_type, entrant_count)

    pairs = " ".join(f"{a}:{b}" for a, b in list_round_slots(bracket, Section.UPPER, 1))

    assert pairs.replace(Placeholder.BYE, "-") == FIRST_ROUND_PAIRS[entrant_count]


@pytest.mark.parametrize(
    ("tournament_type", "entrant_count", "expected"), [case[:3] for case in CASES]
)
def test_match_count_equals_the_reference(tournament_type, entrant_count, expected):
    bracket = play_by_seed(build_bracket(tournament_type, entrant_count))

    assert compute_standings(bracket).played_match_count == expected


@pytest.mark.parametrize(
    ("tournament_type", "entrant_count", "ranks"), [(*case[:2], case[3]) for case in CASES]
)
def test_final_ranks_equal_the_reference(tournament_type, entrant_count, ranks):
    bracket = play_by_seed(build_bracket(tournament_type, entrant_count))

    assert compute_standings(bracket).final_ranks == {
        seed: max(rank for rank in ranks if rank <= seed) for seed in range(1, entrant_count + 1)
    }

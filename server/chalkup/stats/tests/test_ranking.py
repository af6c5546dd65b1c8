from collections import Counter

from chalkup.stats.ranking import Record, rank_players

EVEN_RECORD = Record(played=10, won=5)


def count_margins(*winner_loser_pairs):
    margin_by_pair = Counter()
    for winner, loser in winner_loser_pairs:
        margin_by_pair[winner, loser] += 1
        margin_by_pair[loser, winner] -= 1
    return margin_by_pair


def test_higher_win_rate_beats_more_wins():
    ranks = rank_players({"a": Record(20, 12), "b": Record(3, 2)}, {})

    assert ranks == {"b": 1, "a": 2}


def test_four_of_six_beats_two_of_three_whatever_their_head_to_head():
    ranks = rank_players({"a": Record(3, 2), "b": Record(6, 4)}, count_margins("ab"))

    assert ranks == {"b": 1, "a": 2}


def test_win_rates_that_round_to_the_same_percentage_are_not_tied():
    ranks = rank_players({"a": Record(1000, 666), "b": Record(3, 2)}, {})

    assert ranks == {"b": 1, "a": 2}


def test_two_tied_players_are_ordered_by_head_to_head():
    ranks = rank_players(dict.fromkeys("ab", EVEN_RECORD), count_margins("ba"))

    assert ranks == {"b": 1, "a": 2}


def test_three_players_in_a_cycle_share_a_rank():
    ranks = rank_players(dict.fromkeys("abc", EVEN_RECORD), count_margins("ab", "bc", "ca"))

    assert ranks == {"a": 1, "b": 1, "c": 1}


def test_head_to_head_is_reapplied_to_a_subset_that_is_still_tied():
    # Among all four, b and c both have a margin of 0. Between the two, c leads.
    margins = count_margins("cb", "ac", "bd")

    ranks = rank_players(dict.fromkeys("abcd", EVEN_RECORD), margins)

    assert ranks == {"a": 1, "c": 2, "b": 3, "d": 4}


def test_results_against_players_outside_the_tie_do_not_break_it():
    records = {"a": EVEN_RECORD, "b": EVEN_RECORD, "c": Record(10, 1)}

    assert rank_players(records, count_margins("ac")) == {"a": 1, "b": 1, "c": 3}


def test_shared_rank_skips_the_next_rank():
    records = {"a": Record(10, 9), "b": EVEN_RECORD, "c": EVEN_RECORD, "d": Record(10, 1)}

    assert list(rank_players(records, {}).values()) == [1, 2, 2, 4]

"""Plays every legal type, entrant count and group size with seeded random results."""

from collections import Counter
from itertools import combinations
from random import Random

import pytest

from chalkup.tournaments.engine.advancement import (
    list_dependent_keys,
    reset_result,
    withdraw_seeds,
)
from chalkup.tournaments.engine.preview import build_preview
from chalkup.tournaments.engine.standings import compute_standings
from chalkup.tournaments.engine.types import FINAL_KEY, Decision
from chalkup.tournaments.tests.engine.helpers import (
    DOUBLE_LIFE,
    GROUP_CHAMP,
    KNOCKOUT,
    build_bracket,
    list_played_fixtures,
    list_ready_fixtures,
    play_at_random,
    record_random_result,
)

SIZES = {
    KNOCKOUT: [(count, None) for count in range(4, 65)],
    DOUBLE_LIFE: [(count, None) for count in range(4, 33)],
    GROUP_CHAMP: [(count, group_size) for count in range(6, 65) for group_size in range(3, 7)],
}
# Group Championships have four times as many sizes, so each needs fewer play-outs.
PLAY_OUT_COUNTS = {KNOCKOUT: 3, DOUBLE_LIFE: 10, GROUP_CHAMP: 1}


def play_every_size(tournament_type, play_bracket):
    generator = Random(tournament_type)
    return [
        play_bracket(build_bracket(tournament_type, *size), generator)
        for size in SIZES[tournament_type]
        for _ in range(PLAY_OUT_COUNTS[tournament_type])
    ]


def play_with_disruptions(bracket, generator):
    """Mix results with withdrawals and with the corrections that no played match depends on."""
    withdrawal_rate = generator.choice([0.02, 0.1, 0.5])
    while ready_fixtures := list_ready_fixtures(bracket):
        if generator.random() < withdrawal_rate:
            withdraw_seeds(bracket, [generator.randint(1, bracket.layout.entrant_count)])
            continue
        record_random_result(bracket, generator.choice(ready_fixtures), generator)
        if generator.random() < 0.2:
            key = generator.choice(list_played_fixtures(bracket)).spec.key
            dependents = [bracket.fixtures[other] for other in list_dependent_keys(bracket, key)]
            if all(fixture.decision != Decision.PLAYED for fixture in dependents):
                reset_result(bracket, key)
    return bracket


@pytest.fixture(scope="module")
def played_brackets():
    return {key: play_every_size(key, play_at_random) for key in SIZES}


@pytest.fixture(scope="module")
def disrupted_standings():
    """The entrant count and the final standings of each play-out."""
    return [
        (bracket.layout.entrant_count, compute_standings(bracket))
        for key in SIZES
        for bracket in play_every_size(key, play_with_disruptions)
    ]


@pytest.mark.parametrize("tournament_type", SIZES)
def test_there_is_exactly_one_champion(played_brackets, tournament_type):
    for bracket in played_brackets[tournament_type]:
        standings = compute_standings(bracket)

        first_seeds = [seed for seed, rank in standings.final_ranks.items() if rank == 1]
        assert first_seeds == [standings.champion_seed]


@pytest.mark.parametrize("tournament_type", [KNOCKOUT, GROUP_CHAMP])
def test_the_preview_states_the_matches_that_are_played(played_brackets, tournament_type):
    for bracket in played_brackets[tournament_type]:
        assert build_preview(bracket.layout).match_count == len(list_played_fixtures(bracket))


def test_a_knockout_has_one_match_fewer_than_entrants(played_brackets):
    for bracket in played_brackets[KNOCKOUT]:
        assert len(list_played_fixtures(bracket)) == bracket.layout.entrant_count - 1


def test_double_life_has_2n_minus_2_or_2n_minus_1_matches(played_brackets):
    differences = {
        2 * bracket.layout.entrant_count - len(list_played_fixtures(bracket))
        for bracket in played_brackets[DOUBLE_LIFE]
    }

    assert differences == {1, 2}


def test_everyone_but_the_double_life_champion_loses_exactly_twice(played_brackets):
    for bracket in played_brackets[DOUBLE_LIFE]:
        losses = Counter(
            seed for fixture in list_played_fixtures(bracket) for seed in fixture.losing_seeds
        )

        assert losses.pop(compute_standings(bracket).champion_seed, 0) < 2
        assert list(losses.values()) == [2] * (bracket.layout.entrant_count - 1)


def test_groups_have_three_to_six_players(played_brackets):
    sizes = {
        len(seeds)
        for bracket in played_brackets[GROUP_CHAMP]
        for seeds in bracket.layout.groups.values()
    }

    assert sizes == {3, 4, 5, 6}


def test_group_mates_meet_exactly_once_before_the_final(played_brackets):
    for bracket in played_brackets[GROUP_CHAMP]:
        meeting_counts = Counter(
            frozenset(fixture.seeds)
            for fixture in list_played_fixtures(bracket)
            if fixture.spec.key != FINAL_KEY
        )

        for seeds in bracket.layout.groups.values():
            assert {meeting_counts[frozenset(pair)] for pair in combinations(seeds, 2)} == {1}


def test_nobody_plays_twice_in_one_group_round(played_brackets):
    for bracket in played_brackets[GROUP_CHAMP]:
        appearances = [
            (key.round, seed)
            for key, fixture in bracket.fixtures.items()
            for seed in fixture.seeds
            if fixture.spec.group_label
        ]

        assert len(appearances) == len(set(appearances))


def test_a_disrupted_tournament_still_ends(disrupted_standings):
    assert all(standings.is_complete for _, standings in disrupted_standings)


def test_a_disrupted_tournament_ranks_every_entrant(disrupted_standings):
    for entrant_count, standings in disrupted_standings:
        assert len(standings.final_ranks) == entrant_count

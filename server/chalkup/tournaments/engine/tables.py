"""Group tables and the knockout draw that follows from them."""

from collections import Counter
from dataclasses import dataclass, field
from fractions import Fraction

from chalkup.tournaments.engine.seeding import get_seed_order
from chalkup.tournaments.engine.sizes import QUALIFIERS_PER_GROUP
from chalkup.tournaments.engine.types import Bracket, Decision, Placeholder, Slot

POINTS_PER_WIN = 2


@dataclass(slots=True)
class TableRow:
    seed: int
    is_excluded: bool
    played: int = 0
    racks_won: int = 0
    rack_difference: int = 0
    beaten_seeds: list[int] = field(default_factory=list)

    @property
    def won(self) -> int:
        return len(self.beaten_seeds)

    @property
    def points(self) -> int:
        return POINTS_PER_WIN * self.won


def build_group_tables(bracket: Bracket) -> dict[str, list[TableRow]]:
    """Return the ordered rows of each group label. An excluded seed is last, with no results."""
    groups = bracket.layout.groups
    rows = {
        seed: TableRow(seed, is_excluded=seed in bracket.excluded_seeds)
        for seeds in groups.values()
        for seed in seeds
    }
    for fixture in bracket.fixtures.values():
        if fixture.spec.group_label and fixture.decision == Decision.PLAYED:
            seed_a, seed_b = fixture.seeds
            if bracket.excluded_seeds.isdisjoint(fixture.slots):
                score_a, score_b = fixture.scores
                _add_result(rows[seed_a], seed_b, score_a, score_b)
                _add_result(rows[seed_b], seed_a, score_b, score_a)
    return {label: _sort_rows([rows[seed] for seed in seeds]) for label, seeds in groups.items()}


def list_qualifying_rows(table: list[TableRow]) -> list[TableRow]:
    return [row for row in table[:QUALIFIERS_PER_GROUP] if not row.is_excluded]


def draw_knockout(bracket: Bracket) -> list[Slot]:
    """Return the content of each first-round slot, from the top."""
    qualifiers = [list_qualifying_rows(table) for table in build_group_tables(bracket).values()]
    seed_order = get_seed_order(bracket.layout.bracket_size)
    top_half = set(seed_order[: len(seed_order) // 2])
    free_knockout_seeds = sorted(seed_order)
    knockout_seeds: dict[int, int] = {}

    for winner in sorted((rows[0] for rows in qualifiers if rows), key=_get_draw_sort_key):
        knockout_seeds[winner.seed] = free_knockout_seeds.pop(0)

    pairs = [rows for rows in qualifiers if len(rows) == QUALIFIERS_PER_GROUP]
    for winner, runner_up in sorted(pairs, key=lambda rows: _get_draw_sort_key(rows[1])):
        is_winner_in_top_half = knockout_seeds[winner.seed] in top_half
        knockout_seed = next(
            seed for seed in free_knockout_seeds if (seed in top_half) != is_winner_in_top_half
        )
        free_knockout_seeds.remove(knockout_seed)
        knockout_seeds[runner_up.seed] = knockout_seed

    slots: dict[int, Slot] = {knockout_seed: seed for seed, knockout_seed in knockout_seeds.items()}
    return [slots.get(knockout_seed, Placeholder.BYE) for knockout_seed in seed_order]


def _add_result(row: TableRow, opponent_seed: int, score: int, opponent_score: int) -> None:
    row.played += 1
    row.racks_won += score
    row.rack_difference += score - opponent_score
    if score > opponent_score:
        row.beaten_seeds.append(opponent_seed)


def _sort_rows(rows: list[TableRow]) -> list[TableRow]:
    """Sort by points, rack difference, points among the tied rows, racks won, then seed."""
    totals = {row.seed: (row.points, row.rack_difference) for row in rows}
    tied_win_counts = Counter(
        row.seed for row in rows for seed in row.beaten_seeds if totals[seed] == totals[row.seed]
    )
    return sorted(
        rows,
        key=lambda row: (
            row.is_excluded,
            -row.points,
            -row.rack_difference,
            -tied_win_counts[row.seed],
            -row.racks_won,
            row.seed,
        ),
    )


def _get_draw_sort_key(row: TableRow) -> tuple[Fraction, Fraction, int]:
    """Compare per match, because groups differ in size."""
    match_count = row.played or 1
    return -Fraction(row.points, match_count), -Fraction(row.rack_difference, match_count), row.seed

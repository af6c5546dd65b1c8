from dataclasses import dataclass

from chalkup.tournaments.engine.advancement import create_bracket
from chalkup.tournaments.engine.sizes import QUALIFIERS_PER_GROUP
from chalkup.tournaments.engine.standings import compute_standings
from chalkup.tournaments.engine.types import Layout, TournamentType


@dataclass(frozen=True)
class Preview:
    match_count: int
    has_possible_decider: bool
    bracket_size: int
    bye_count: int
    group_sizes: list[int]
    qualifier_count: int


def build_preview(layout: Layout) -> Preview:
    qualifier_count = QUALIFIERS_PER_GROUP * len(layout.groups)
    return Preview(
        match_count=compute_standings(create_bracket(layout)).total_match_count,
        has_possible_decider=layout.type == TournamentType.DOUBLE_LIFE,
        bracket_size=layout.bracket_size,
        bye_count=layout.bracket_size - (qualifier_count or layout.entrant_count),
        group_sizes=[len(seeds) for seeds in layout.groups.values()],
        qualifier_count=qualifier_count,
    )

"""The order within one division: win rate, then wins, then head-to-head."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping, Sequence
from typing import NamedTuple, TypeVar

# Two different win rates over at most 2**32 matches differ by at least 2**-64, so at this scale
# integers order exactly as the fractions do. `Fraction` keys are much slower to compare.
WIN_RATE_SCALE = 2**64

Key = TypeVar("Key", int, tuple[int, int])


class Record(NamedTuple):
    played: int
    won: int

    @classmethod
    def from_results(cls, results: Sequence[bool]) -> "Record":
        return cls(played=len(results), won=sum(results))

    def get_sort_key(self) -> tuple[int, int]:
        return self.won * WIN_RATE_SCALE // self.played, self.won


def rank_players(
    record_by_player_id: Mapping[str, Record], margin_by_pair: Mapping[tuple[str, str], int]
) -> dict[str, int]:
    """Return each player's rank, best first. Tied players share a rank and keep the input order.

    `margin_by_pair[a, b]` is a's wins minus losses against b. A missing pair has a margin of 0.
    """
    rank_by_player_id: dict[str, int] = {}
    for tier in _partition_descending(
        record_by_player_id, lambda player_id: record_by_player_id[player_id].get_sort_key()
    ):
        for tied_ids in _break_tie(tier, margin_by_pair):
            rank_by_player_id |= dict.fromkeys(tied_ids, len(rank_by_player_id) + 1)
    return rank_by_player_id


def _break_tie(
    tied_ids: list[str], margin_by_pair: Mapping[tuple[str, str], int]
) -> list[list[str]]:
    """Partition by the total margin among `tied_ids`, then recurse into each smaller tie."""
    if len(tied_ids) == 1:
        return [tied_ids]

    tiers = _partition_descending(
        tied_ids,
        lambda player_id: sum(margin_by_pair.get((player_id, other), 0) for other in tied_ids),
    )
    if len(tiers) == 1:
        return tiers
    return [subset for tier in tiers for subset in _break_tie(tier, margin_by_pair)]


def _partition_descending(
    player_ids: Iterable[str], get_key: Callable[[str], Key]
) -> list[list[str]]:
    player_ids_by_key = defaultdict(list)
    for player_id in player_ids:
        player_ids_by_key[get_key(player_id)].append(player_id)
    return [player_ids_by_key[key] for key in sorted(player_ids_by_key, reverse=True)]

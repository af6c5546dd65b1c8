from typing import Any, TypedDict, cast
from uuid import UUID

from django.db.models import CharField, QuerySet, Value
from django.db.models.functions import Cast, Coalesce, NullIf

from chalkup.groups.models import UNNAMED_MEMBER_NAME
from chalkup.stats.divisions import Division
from chalkup.stats.models import SpecialEvent, StatLine
from chalkup.stats.ranking import Record, rank_players


class LeaderboardRow(TypedDict):
    rank: int
    profile_id: str
    display_name: str
    played: int
    won: int
    golden_breaks: int
    whitewashes: int
    black_ball_losses: int
    defaults: int
    current_streak: int


Leaderboard = dict[Division, list[LeaderboardRow]]


def list_member_stat_lines(group_id: UUID) -> QuerySet[StatLine, Any]:
    """Return the current members' stat lines, annotated with `display_name`."""
    return StatLine.objects.filter(
        group_id=group_id,
        profile__memberships__group_id=group_id,
        profile__memberships__left_at=None,
    ).annotate(
        display_name=Coalesce(
            NullIf("profile__display_name", Value("")), Value(UNNAMED_MEMBER_NAME)
        )
    )


def get_leaderboard(*, group_id: UUID, match_format: str) -> Leaderboard:
    """Return each division's rows, best first and Pro first. Shared ranks are in name order."""
    stat_lines = (
        list_member_stat_lines(group_id)
        .filter(format=match_format)
        .order_by("display_name", "profile_id")
        .values(
            "display_name",
            "division",
            "played",
            "won",
            *SpecialEvent.values,
            "current_streak",
            "tie_margins",
            player_id=Cast("profile_id", CharField()),
        )
    )

    rows_by_division: dict[Division, dict[str, Any]] = {division: {} for division in Division}
    margin_by_pair = {}
    for row in stat_lines:
        player_id = row["profile_id"] = row.pop("player_id")
        rows_by_division[row.pop("division")][player_id] = row
        for opponent_id, margin in row.pop("tie_margins").items():
            margin_by_pair[player_id, opponent_id] = margin
            margin_by_pair[opponent_id, player_id] = -margin

    return {
        division: _rank_rows(row_by_player_id, margin_by_pair)
        for division, row_by_player_id in rows_by_division.items()
    }


def list_ranked_tiers(*, group_id: UUID, match_format: str) -> list[list[UUID]]:
    """Return the listed profile ids, best first and Pro first, in one list per shared rank."""
    tiers: dict[tuple[Division, int], list[UUID]] = {}
    for division, rows in get_leaderboard(group_id=group_id, match_format=match_format).items():
        for row in rows:
            tiers.setdefault((division, row["rank"]), []).append(UUID(row["profile_id"]))
    return list(tiers.values())


def _rank_rows(
    row_by_player_id: dict[str, Any], margin_by_pair: dict[tuple[str, str], int]
) -> list[LeaderboardRow]:
    record_by_player_id = {
        player_id: Record(row["played"], row["won"]) for player_id, row in row_by_player_id.items()
    }
    return [
        cast(LeaderboardRow, {"rank": rank, **row_by_player_id[player_id]})
        for player_id, rank in rank_players(record_by_player_id, margin_by_pair).items()
    ]

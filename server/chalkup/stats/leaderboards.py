from collections.abc import Collection
from typing import Any, NamedTuple, TypedDict
from uuid import UUID

from django.db.models import CharField, JSONField, Q, QuerySet, Sum, Value
from django.db.models.functions import Cast, Coalesce, NullIf

from chalkup.core.formats import MatchFormat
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


class Standing(NamedTuple):
    division: Division
    rank: int


class LeaderboardSelection(NamedTuple):
    format: str
    division: str


DISPLAY_NAME = Coalesce(NullIf("profile__display_name", Value("")), Value(UNNAMED_MEMBER_NAME))
PROFILE_ID_TEXT = Cast("profile_id", CharField())
# Most rows have no margins, and NULL needs no JSON decoding.
TIE_MARGINS = NullIf("tie_margins", Value({}, JSONField()))
EMPTY_GROUP_SELECTION = LeaderboardSelection(MatchFormat.RACE_TO_3, Division.AMATEUR)


def list_member_stat_lines(group_id: UUID) -> QuerySet[StatLine]:
    """Return the stat lines of the group's current members."""
    return StatLine.objects.filter(
        group_id=group_id,
        profile__memberships__group_id=group_id,
        profile__memberships__left_at=None,
    )


def get_leaderboard(*, group_id: UUID, match_format: str) -> Leaderboard:
    """Return each division's rows, best first and Pro first. Shared ranks are in name order."""
    stat_lines = (
        list_member_stat_lines(group_id)
        .filter(format=match_format)
        .annotate(display_name=DISPLAY_NAME)
        .order_by("display_name", "profile_id")
    )
    return _rank_stat_lines(stat_lines, "display_name", *SpecialEvent.values, "current_streak")


def list_ranked_tiers(*, group_id: UUID, match_format: str) -> list[list[UUID]]:
    """Return the listed profile ids, best first and Pro first, in one list per shared rank."""
    tiers: dict[tuple[Division, int], list[UUID]] = {}
    for division, rows in get_leaderboard(group_id=group_id, match_format=match_format).items():
        for row in rows:
            tiers.setdefault((division, row["rank"]), []).append(UUID(row["profile_id"]))
    return list(tiers.values())


def get_standings(
    *, group_id: UUID, match_format: str, profile_ids: Collection[UUID]
) -> dict[UUID, Standing]:
    """Return the standing of each of `profile_ids` that the leaderboard lists."""
    leaderboard = _rank_stat_lines(list_member_stat_lines(group_id).filter(format=match_format))
    profile_id_by_text = {str(profile_id): profile_id for profile_id in profile_ids}
    return {
        profile_id_by_text[row["profile_id"]]: Standing(division, row["rank"])
        for division, rows in leaderboard.items()
        for row in rows
        if row["profile_id"] in profile_id_by_text
    }


def get_default_selection(*, group_id: UUID, profile_id: UUID) -> LeaderboardSelection:
    """Return the table in which the profile has played most, else the group's most played one."""
    selection = (
        list_member_stat_lines(group_id)
        .values_list("format", "division")
        .annotate(
            own_played=Sum("played", filter=Q(profile_id=profile_id), default=0),
            total_played=Sum("played"),
        )
        .order_by("-own_played", "-total_played", "format", "-division")
        .first()
    )
    return LeaderboardSelection(*selection[:2]) if selection else EMPTY_GROUP_SELECTION


def _rank_stat_lines(
    stat_lines: QuerySet[StatLine], *field_names: str
) -> dict[Division, list[Any]]:
    """Return each division's rows with `rank`, `profile_id`, `played`, `won` and `field_names`."""
    rows_by_division: dict[Division, dict[str, Any]] = {division: {} for division in Division}
    margin_by_pair = {}
    for row in stat_lines.values(
        "division", "played", "won", *field_names, player_id=PROFILE_ID_TEXT, margins=TIE_MARGINS
    ):
        player_id = row["profile_id"] = row.pop("player_id")
        rows_by_division[row.pop("division")][player_id] = row
        for opponent_id, margin in (row.pop("margins") or {}).items():
            margin_by_pair[player_id, opponent_id] = margin
            margin_by_pair[opponent_id, player_id] = -margin

    leaderboard = {}
    for division, rows in rows_by_division.items():
        records = {player_id: Record(row["played"], row["won"]) for player_id, row in rows.items()}
        ranks = rank_players(records, margin_by_pair)
        leaderboard[division] = [
            {"rank": rank, **rows[player_id]} for player_id, rank in ranks.items()
        ]
    return leaderboard

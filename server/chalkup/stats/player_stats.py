"""One player's statistics across every format of a group."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet

from chalkup.groups.models import Membership
from chalkup.matches.models import Match
from chalkup.stats.divisions import (
    Division,
    PromotionTarget,
    calculate_promotion_target,
    count_losses_to_relegation,
    get_window,
)
from chalkup.stats.history import list_confirmed_matches
from chalkup.stats.leaderboards import get_standings
from chalkup.stats.models import SpecialEvent, StandingChange, StatLine
from chalkup.stats.ranking import Record
from chalkup.stats.streaks import calculate_best_streak, calculate_current_streak

RECENT_RESULT_COUNT = 10
TREND_POINT_COUNT = 30


@dataclass(frozen=True)
class RecentResult:
    match_id: UUID
    format: str
    is_win: bool
    opponent_name: str
    score: int
    opponent_score: int
    confirmed_at: datetime | None


@dataclass(frozen=True)
class FormatStats:
    format: str
    division: str
    rank: int | None
    played: int
    won: int
    special_events: dict[str, int]
    # The division window after each of the latest matches, oldest first.
    trend: list[Record]
    promotion_target: PromotionTarget | None
    losses_to_relegation: int | None


@dataclass(frozen=True)
class PlayerStats:
    profile_id: UUID
    display_name: str
    played: int
    won: int
    special_events: dict[str, int]
    current_streak: int
    best_streak: int
    # The viewer's record against the player; None when they are the same profile.
    head_to_head: Record | None
    recent_results: list[RecentResult]
    formats: list[FormatStats]


def get_player_stats(*, member: Membership, viewer_id: UUID) -> PlayerStats:
    player_id = member.profile_id
    stat_lines = list(
        StatLine.objects.filter(group_id=member.group_id, profile_id=player_id).order_by(
            "-played", "format"
        )
    )
    matches = list_confirmed_matches(group_id=member.group_id, profile_ids=[player_id])

    results: list[bool] = []
    viewer_results: list[bool] = []
    results_by_format: defaultdict[str, list[bool]] = defaultdict(list)
    for match_format, winner_id, *player_ids in matches.values_list(
        "format", "winner_id", "player_a_id", "player_b_id"
    ):
        results.append(winner_id == player_id)
        results_by_format[match_format].append(winner_id == player_id)
        if viewer_id in player_ids:
            viewer_results.append(winner_id == viewer_id)

    return PlayerStats(
        profile_id=player_id,
        display_name=member.display_name,
        played=len(results),
        won=sum(results),
        special_events=_sum_special_events(stat_lines),
        current_streak=calculate_current_streak(results),
        best_streak=calculate_best_streak(results),
        head_to_head=None if viewer_id == player_id else Record.from_results(viewer_results),
        recent_results=_list_recent_results(matches, member),
        formats=[
            _describe_format(stat_line, results_by_format[stat_line.format])
            for stat_line in stat_lines
            # A format's first confirmation can commit between the two queries.
            if stat_line.format in results_by_format
        ],
    )


def list_standing_changes(match_id: UUID) -> list[StandingChange]:
    return list(StandingChange.objects.filter(match_id=match_id).order_by("profile_id"))


def _sum_special_events(stat_lines: Collection[StatLine]) -> dict[str, int]:
    return {
        event: sum(getattr(stat_line, event) for stat_line in stat_lines)
        for event in SpecialEvent.values
    }


def _list_recent_results(matches: QuerySet[Match], member: Membership) -> list[RecentResult]:
    recent_matches = list(matches.reverse()[:RECENT_RESULT_COUNT])
    opponents = Membership.objects.select_related("profile").filter(
        group_id=member.group_id,
        profile_id__in=[match.get_opponent_id(member.profile_id) for match in recent_matches],
    )
    name_by_profile_id = {opponent.profile_id: opponent.display_name for opponent in opponents}
    return [
        _describe_result(match, member.profile_id, name_by_profile_id) for match in recent_matches
    ]


def _describe_result(
    match: Match, player_id: UUID, name_by_profile_id: dict[UUID, str]
) -> RecentResult:
    score_by_player_id = dict(zip(match.player_ids, [match.score_a, match.score_b], strict=True))
    opponent_id = match.get_opponent_id(player_id)
    return RecentResult(
        match_id=match.id,
        format=match.format,
        is_win=match.winner_id == player_id,
        opponent_name=name_by_profile_id[opponent_id],
        score=score_by_player_id[player_id],
        opponent_score=score_by_player_id[opponent_id],
        confirmed_at=match.confirmed_at,
    )


def _describe_format(stat_line: StatLine, results: list[bool]) -> FormatStats:
    standings = get_standings(
        group_id=stat_line.group_id,
        match_format=stat_line.format,
        profile_ids=[stat_line.profile_id],
    )
    standing = standings.get(stat_line.profile_id)
    is_pro = stat_line.division == Division.PRO
    match_counts = range(1, len(results) + 1)[-TREND_POINT_COUNT:]
    return FormatStats(
        format=stat_line.format,
        division=stat_line.division,
        rank=standing.rank if standing else None,
        played=stat_line.played,
        won=stat_line.won,
        special_events=_sum_special_events([stat_line]),
        trend=[Record.from_results(get_window(results, count)) for count in match_counts],
        promotion_target=None if is_pro else calculate_promotion_target(results),
        losses_to_relegation=count_losses_to_relegation(results) if is_pro else None,
    )

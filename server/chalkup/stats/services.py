"""Writes of derived statistics. Except for `rebuild_group_stats`, the caller locks the group."""

from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from django.db import transaction

from chalkup.core.formats import MatchFormat
from chalkup.core.publishing import get_group_topic, publish_frame
from chalkup.groups.access import lock_groups
from chalkup.groups.models import Membership
from chalkup.matches.models import Match, RackKind
from chalkup.stats.divisions import Division, calculate_division
from chalkup.stats.history import EVENT_BY_RACK_KIND, list_confirmed_matches, list_special_racks
from chalkup.stats.leaderboards import Standing, get_standings
from chalkup.stats.models import SpecialEvent, StandingChange, StatLine
from chalkup.stats.ranking import Record
from chalkup.stats.streaks import calculate_current_streak


@dataclass
class PlayerHistory:
    results: list[bool] = field(default_factory=list)
    count_by_event: Counter[str] = field(default_factory=Counter)
    margin_by_opponent_id: Counter[UUID] = field(default_factory=Counter)

    @property
    def record(self) -> Record:
        return Record.from_results(self.results)


def add_result_to_stats(match: Match) -> None:
    """Count a match that was just saved as `confirmed`, and store what it changed."""
    previous_standings = _get_player_standings(match)
    _rebuild_player_stat_lines(match)

    changes = []
    for profile_id, (division, rank) in _get_player_standings(match).items():
        previous_division, previous_rank = previous_standings.get(
            profile_id, (Division.AMATEUR, None)
        )
        changes.append(
            StandingChange(
                match=match,
                profile_id=profile_id,
                previous_division=previous_division,
                previous_rank=previous_rank,
                division=division,
                rank=rank,
            )
        )
    StandingChange.objects.bulk_create(changes)


def remove_result_from_stats(match: Match) -> None:
    """Discount a match that was `confirmed` and was just saved in another state."""
    StandingChange.objects.filter(match=match).delete()
    _rebuild_player_stat_lines(match)


@transaction.atomic
def rebuild_group_stats(*, group_id: UUID) -> None:
    lock_groups([group_id])
    memberships = Membership.objects.filter(group_id=group_id)
    profile_ids = list(memberships.values_list("profile_id", flat=True))
    for match_format in MatchFormat.values:
        rebuild_stat_lines(group_id=group_id, match_format=match_format, profile_ids=profile_ids)


def rebuild_stat_lines(*, group_id: UUID, match_format: str, profile_ids: Collection[UUID]) -> None:
    """Replace the players' stat lines and divisions with a recount of their confirmed matches."""
    histories = _load_histories(group_id, match_format, profile_ids)
    stat_lines = StatLine.objects.filter(group_id=group_id, format=match_format)
    stat_lines.filter(profile_id__in=profile_ids).delete()

    records = {
        profile_id: Record(played, won)
        for profile_id, played, won in stat_lines.values_list("profile_id", "played", "won")
    } | {profile_id: history.record for profile_id, history in histories.items()}
    sort_keys = {profile_id: record.get_sort_key() for profile_id, record in records.items()}

    rebuilt_lines = StatLine.objects.bulk_create(
        StatLine(
            group_id=group_id,
            profile_id=profile_id,
            format=match_format,
            division=calculate_division(history.results),
            played=history.record.played,
            won=history.record.won,
            current_streak=calculate_current_streak(history.results),
            tie_margins={
                str(opponent_id): margin
                for opponent_id, margin in history.margin_by_opponent_id.items()
                if margin and sort_keys.get(opponent_id) == sort_keys[profile_id]
            },
            **{event: history.count_by_event[event] for event in SpecialEvent.values},
        )
        for profile_id, history in histories.items()
    )

    divisions = {stat_line.profile_id: stat_line.division for stat_line in rebuilt_lines}
    for membership in Membership.objects.filter(group_id=group_id, profile_id__in=profile_ids):
        division = divisions.get(membership.profile_id, Division.AMATEUR)
        if membership.division.get(match_format, Division.AMATEUR) != division:
            membership.division[match_format] = division
            membership.save(update_fields=["division"])

    publish_frame(
        topics=[get_group_topic(group_id)],
        frame_type="stats_changed",
        data={"group_id": group_id, "format": match_format},
    )


def _rebuild_player_stat_lines(match: Match) -> None:
    rebuild_stat_lines(
        group_id=match.group_id, match_format=match.format, profile_ids=match.player_ids
    )


def _load_histories(
    group_id: UUID, match_format: str, profile_ids: Collection[UUID]
) -> dict[UUID, PlayerHistory]:
    """Return the history of each of `profile_ids` that has a confirmed match."""
    matches = list_confirmed_matches(group_id=group_id, profile_ids=profile_ids).filter(
        format=match_format
    )
    histories: defaultdict[UUID, PlayerHistory] = defaultdict(PlayerHistory)

    for player_a_id, player_b_id, winner_id, by_default in matches.values_list(
        "player_a_id", "player_b_id", "winner_id", "by_default"
    ):
        for player_id, opponent_id in [(player_a_id, player_b_id), (player_b_id, player_a_id)]:
            history, is_win = histories[player_id], player_id == winner_id
            history.results.append(is_win)
            history.margin_by_opponent_id[opponent_id] += 1 if is_win else -1
            if by_default and not is_win:
                history.count_by_event[SpecialEvent.DEFAULTS] += 1

    racks = list_special_racks().filter(match__in=matches)
    for kind, winner_id, player_a_id, player_b_id in racks.values_list(
        "kind", "winner_id", "match__player_a_id", "match__player_b_id"
    ):
        loser_id = player_b_id if winner_id == player_a_id else player_a_id
        player_id = loser_id if kind == RackKind.BLACK_BALL_LOSS else winner_id
        histories[player_id].count_by_event[EVENT_BY_RACK_KIND[kind]] += 1

    return {
        profile_id: histories[profile_id] for profile_id in profile_ids if profile_id in histories
    }


def _get_player_standings(match: Match) -> dict[UUID, Standing]:
    return get_standings(
        group_id=match.group_id, match_format=match.format, profile_ids=match.player_ids
    )

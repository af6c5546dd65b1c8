"""Writes of derived statistics. Except for `rebuild_group_stats`, the caller locks the group."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from chalkup.core.formats import MatchFormat
from chalkup.core.publishing import get_group_topic, publish_frame
from chalkup.groups.access import lock_groups
from chalkup.groups.models import Membership
from chalkup.matches.models import Match
from chalkup.stats.divisions import Division, calculate_division
from chalkup.stats.history import PlayerHistory, load_histories
from chalkup.stats.leaderboards import Standing, get_standings
from chalkup.stats.models import SpecialEvent, StandingChange, StatLine
from chalkup.stats.ranking import Record
from chalkup.stats.streaks import calculate_current_streak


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
    histories = load_histories(
        group_id=group_id, match_format=match_format, profile_ids=profile_ids
    )
    stat_lines = StatLine.objects.filter(group_id=group_id, format=match_format)
    stat_lines.filter(profile_id__in=profile_ids).delete()
    sort_keys = _load_sort_keys(stat_lines, histories)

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

    memberships = Membership.objects.filter(group_id=group_id, profile_id__in=profile_ids)
    _copy_divisions_to_memberships(memberships, match_format, rebuilt_lines)
    publish_frame(
        topics=[get_group_topic(group_id)],
        frame_type="stats_changed",
        data={"group_id": group_id, "format": match_format},
    )


def _rebuild_player_stat_lines(match: Match) -> None:
    rebuild_stat_lines(
        group_id=match.group_id, match_format=match.format, profile_ids=match.player_ids
    )


def _load_sort_keys(
    stat_lines: QuerySet[StatLine], histories: dict[UUID, PlayerHistory]
) -> dict[UUID, tuple[int, int]]:
    """Return the sort keys of `histories`, and of the `stat_lines` that can tie with them."""
    records = {profile_id: history.record for profile_id, history in histories.items()}
    candidates = stat_lines.filter(won__in=[record.won for record in records.values()])
    for profile_id, played, won in candidates.values_list("profile_id", "played", "won"):
        records[profile_id] = Record(played, won)
    return {profile_id: record.get_sort_key() for profile_id, record in records.items()}


def _copy_divisions_to_memberships(
    memberships: QuerySet[Membership], match_format: str, stat_lines: list[StatLine]
) -> None:
    division_by_profile_id = {line.profile_id: line.division for line in stat_lines}
    for membership in memberships:
        division = division_by_profile_id.get(membership.profile_id, Division.AMATEUR)
        if membership.division.get(match_format, Division.AMATEUR) != division:
            membership.division[match_format] = division
            membership.save(update_fields=["division"])


def _get_player_standings(match: Match) -> dict[UUID, Standing]:
    return get_standings(
        group_id=match.group_id, match_format=match.format, profile_ids=match.player_ids
    )

"""Queries over confirmed matches, the source of every statistic."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import Q, QuerySet

from chalkup.matches.models import Match, MatchState, RackEvent, RackKind
from chalkup.stats.models import SpecialEvent

EVENT_BY_RACK_KIND: dict[str, SpecialEvent] = {
    RackKind.GOLDEN_BREAK: SpecialEvent.GOLDEN_BREAKS,
    RackKind.WHITEWASH: SpecialEvent.WHITEWASHES,
    RackKind.BLACK_BALL_LOSS: SpecialEvent.BLACK_BALL_LOSSES,
}


def list_confirmed_matches(*, group_id: UUID, profile_ids: Collection[UUID]) -> QuerySet[Match]:
    """Return the matches of any of `profile_ids`, in confirmation order."""
    return Match.objects.filter(
        Q(player_a_id__in=profile_ids) | Q(player_b_id__in=profile_ids),
        group_id=group_id,
        state=MatchState.CONFIRMED,
    ).order_by("confirmed_at", "created_at")


def list_special_racks() -> QuerySet[RackEvent]:
    """Return the counted racks that are special events."""
    return RackEvent.objects.filter(
        kind__in=EVENT_BY_RACK_KIND, merged_into_id=None, undone_at=None
    )

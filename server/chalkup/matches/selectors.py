from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from django.db.models import Q, QuerySet

from chalkup.groups.models import Membership, Role
from chalkup.groups.selectors import list_memberships
from chalkup.matches.models import OPEN_STATES, Match, MatchState, RackEvent


def load_match_details(matches: Iterable[Match], *, caller_id: UUID | None = None) -> list[Match]:
    """Set `rack_entries` and `membership_by_profile_id` on every match, in two queries."""
    matches = list(matches)

    entries_by_match_id = defaultdict(list)
    for entry in RackEvent.objects.filter(match__in=matches).order_by("created_at"):
        entries_by_match_id[entry.match_id].append(entry)

    profile_ids = {
        profile_id
        for match in matches
        for profile_id in (*match.player_ids, match.admin_id, caller_id)
        if profile_id is not None
    }
    memberships_by_group_id: dict[UUID, dict[UUID, Membership]] = defaultdict(dict)
    for membership in Membership.objects.select_related("profile").filter(
        group_id__in={match.group_id for match in matches}, profile_id__in=profile_ids
    ):
        memberships_by_group_id[membership.group_id][membership.profile_id] = membership

    for match in matches:
        match.rack_entries = entries_by_match_id[match.id]
        match.membership_by_profile_id = memberships_by_group_id[match.group_id]
    return matches


def list_player_matches(profile_id: UUID) -> QuerySet[Match]:
    return Match.objects.filter(Q(player_a_id=profile_id) | Q(player_b_id=profile_id))


def list_open_matches(profile_id: UUID) -> QuerySet[Match]:
    """Return the profile's own open matches, and the disputes in the groups that it administers."""
    memberships = list_memberships(profile_id)
    own_matches = list_player_matches(profile_id).filter(
        state__in=OPEN_STATES, group_id__in=memberships.values("group_id")
    )
    disputed_matches = Match.objects.filter(
        state=MatchState.DISPUTED,
        group_id__in=memberships.filter(role=Role.ADMIN).values("group_id"),
    )
    return (own_matches | disputed_matches).order_by("-created_at")


def list_live_matches(group_id: UUID) -> QuerySet[Match]:
    return Match.objects.filter(group_id=group_id, state=MatchState.LIVE).order_by("-started_at")


def list_ended_matches(group_id: UUID) -> QuerySet[Match]:
    """Return the group's matches that started and are no longer live."""
    return Match.objects.filter(group_id=group_id, started_at__isnull=False, ended_at__isnull=False)

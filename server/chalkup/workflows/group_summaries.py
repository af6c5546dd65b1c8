from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, Model, QuerySet

from chalkup.groups.access import get_membership
from chalkup.groups.models import Group, Membership, Role
from chalkup.groups.selectors import list_memberships
from chalkup.matches.models import Match, MatchState
from chalkup.notifications.models import Notification


@dataclass(frozen=True)
class GroupSummary:
    """A group as one of its members sees it."""

    group: Group
    role: str
    admin_ids: list[UUID]
    member_count: int
    match_count: int
    unread_count: int


def list_group_summaries(profile_id: UUID) -> list[GroupSummary]:
    memberships = list(list_memberships(profile_id).select_related("group"))
    return _summarize_groups(memberships, profile_id=profile_id)


def get_group_summary(*, group_id: UUID, profile_id: UUID) -> GroupSummary:
    membership = get_membership(group_id=group_id, profile_id=profile_id)
    return _summarize_groups([membership], profile_id=profile_id)[0]


def _summarize_groups(memberships: list[Membership], *, profile_id: UUID) -> list[GroupSummary]:
    group_ids = [membership.group_id for membership in memberships]

    def count_by_group_id(rows: QuerySet[Model]) -> dict[UUID, int]:
        group_rows = rows.filter(group_id__in=group_ids).values_list("group_id")
        return dict(group_rows.annotate(row_count=Count("*")))

    admins = Membership.objects.active().filter(group_id__in=group_ids, role=Role.ADMIN)
    admin_rows = list(admins.values_list("group_id", "profile_id"))
    member_counts = count_by_group_id(Membership.objects.active())
    match_counts = count_by_group_id(Match.objects.filter(state=MatchState.CONFIRMED))
    unread_counts = count_by_group_id(Notification.objects.filter(profile=profile_id, read=False))
    return [
        GroupSummary(
            group=membership.group,
            role=membership.role,
            admin_ids=[
                admin_id for group_id, admin_id in admin_rows if group_id == membership.group_id
            ],
            member_count=member_counts.get(membership.group_id, 0),
            match_count=match_counts.get(membership.group_id, 0),
            unread_count=unread_counts.get(membership.group_id, 0),
        )
        for membership in memberships
    ]

from uuid import UUID

from chalkup.groups.models import Membership, MembershipQuerySet, Role


def list_members(group_id: UUID) -> MembershipQuerySet:
    memberships = Membership.objects.active().filter(group_id=group_id)
    return memberships.select_related("profile").order_by("joined_at")


def list_admin_ids(group_id: UUID) -> list[UUID]:
    return list(list_members(group_id).filter(role=Role.ADMIN).values_list("profile_id", flat=True))


def list_memberships(profile_id: UUID) -> MembershipQuerySet:
    return Membership.objects.active().filter(profile_id=profile_id).order_by("joined_at")


def list_group_ids(profile_id: UUID) -> list[UUID]:
    return list(list_memberships(profile_id).values_list("group_id", flat=True))

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from chalkup.accounts.models import Profile
from chalkup.core.formats import MatchFormat
from chalkup.core.publishing import publish_access_change
from chalkup.groups.access import get_membership, lock_group_for_admin, require_owner
from chalkup.groups.errors import OwnershipTransferRequiredError
from chalkup.groups.models import Membership, Role
from chalkup.groups.publishing import publish_group_change
from chalkup.groups.selectors import list_members


@transaction.atomic
def update_member(
    *,
    group_id: UUID,
    profile: Profile,
    member_id: UUID,
    role: str | None = None,
    allowed_formats: list[str] | None = None,
) -> Membership:
    admin = lock_group_for_admin(group_id=group_id, profile=profile)
    member = get_membership(group_id=group_id, profile_id=member_id)

    if role == Role.MEMBER and member.is_admin:
        if member != admin:
            require_owner(admin)
        if member.is_owner:
            raise OwnershipTransferRequiredError
    if role is not None:
        member.role = role
    if allowed_formats is not None:
        member.allowed_formats = [value for value in MatchFormat.values if value in allowed_formats]

    member.save(update_fields=["role", "allowed_formats"])
    publish_group_change(group_id)
    return member


@transaction.atomic
def transfer_ownership(*, group_id: UUID, profile: Profile, member_id: UUID) -> None:
    require_owner(lock_group_for_admin(group_id=group_id, profile=profile))
    assign_owner(membership=get_membership(group_id=group_id, profile_id=member_id))


def assign_owner(*, membership: Membership) -> None:
    """Make the member the owner, and so an admin. The caller holds the group lock."""
    membership.role = Role.ADMIN
    membership.save(update_fields=["role"])
    membership.group.owner_id = membership.profile_id
    membership.group.save(update_fields=["owner"])
    publish_group_change(membership.group_id)


def deactivate_membership(*, membership: Membership) -> None:
    """End the member's access, and close the group if it is empty. The caller holds its lock."""
    membership.left_at = timezone.now()
    membership.save(update_fields=["left_at"])
    if not list_members(membership.group_id).exists():
        membership.group.closed_at = membership.left_at
        membership.group.save(update_fields=["closed_at"])

    publish_access_change(membership.profile_id)
    publish_group_change(membership.group_id)

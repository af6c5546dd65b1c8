"""Group lookups and permission checks. A non-member gets `NotFoundError`."""

from collections.abc import Iterable
from uuid import UUID

from chalkup.accounts.models import Profile
from chalkup.core.errors import NotFoundError
from chalkup.core.formats import MatchFormat
from chalkup.groups.errors import AdminRequiredError, FormatNotAllowedError, OwnerRequiredError
from chalkup.groups.models import Group, Membership


def lock_groups(group_ids: Iterable[UUID]) -> list[Group]:
    """Lock group rows in id order, before any match or profile row."""
    groups = Group.objects.filter(id__in=group_ids).order_by("id")
    return list(groups.select_for_update(no_key=True))


def get_membership(*, group_id: UUID, profile_id: UUID) -> Membership:
    """Return the active membership, with its group and profile."""
    memberships = Membership.objects.active().select_related("group", "profile")
    try:
        return memberships.get(group_id=group_id, profile_id=profile_id)
    except Membership.DoesNotExist:
        raise NotFoundError from None


def require_membership(*, group_id: UUID, profile_id: UUID) -> None:
    """Check access without the cost of loading the membership."""
    if not Membership.objects.active().filter(group_id=group_id, profile_id=profile_id).exists():
        raise NotFoundError


def lock_group_for_member(*, group_id: UUID, profile: Profile) -> Membership:
    lock_groups([group_id])
    return get_membership(group_id=group_id, profile_id=profile.id)


def lock_group_for_admin(*, group_id: UUID, profile: Profile) -> Membership:
    membership = lock_group_for_member(group_id=group_id, profile=profile)
    require_admin(membership)
    return membership


def require_admin(membership: Membership) -> None:
    if not membership.is_admin:
        raise AdminRequiredError


def require_owner(membership: Membership) -> None:
    if not membership.is_owner:
        raise OwnerRequiredError


def require_format_allowed(membership: Membership, match_format: str) -> None:
    if match_format not in membership.allowed_formats:
        format_label = MatchFormat(match_format).label
        raise FormatNotAllowedError(
            f"{membership.display_name} isn’t allowed to play {format_label} in this group."
        )

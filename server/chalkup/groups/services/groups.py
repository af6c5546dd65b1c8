from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import get_random_string

from chalkup.accounts.models import Plan, Profile
from chalkup.accounts.profiles import lock_active_profile
from chalkup.billing.errors import LimitReason, SubscriptionRequiredError
from chalkup.billing.limits import get_plan_limits
from chalkup.core.publishing import publish_access_change
from chalkup.groups.access import lock_group_for_admin
from chalkup.groups.errors import GroupFullError, JoinCodeNotFoundError
from chalkup.groups.models import JOIN_CODE_LENGTH, Group, Membership, Role
from chalkup.groups.publishing import publish_group_change
from chalkup.groups.selectors import list_members, list_memberships

JOIN_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"


@transaction.atomic
def create_group(*, profile: Profile, name: str) -> Group:
    _require_group_allowance(lock_active_profile(profile.id))
    group = Group.objects.create(name=name, join_code=_generate_join_code(), owner=profile)
    Membership.objects.create(group=group, profile=profile, role=Role.ADMIN)
    publish_access_change(profile.id)
    return group


@transaction.atomic
def join_group(*, profile: Profile, code: str) -> Group:
    groups = Group.objects.filter(join_code=code, closed_at=None)
    group = groups.select_for_update(no_key=True).first()
    if group is None:
        raise JoinCodeNotFoundError

    profile = lock_active_profile(profile.id)
    if list_members(group.id).filter(profile=profile).exists():
        return group

    _require_capacity(group)
    _require_group_allowance(profile)
    Membership.objects.update_or_create(
        group=group,
        profile=profile,
        defaults={"role": Role.MEMBER, "joined_at": timezone.now(), "left_at": None},
    )
    publish_access_change(profile.id)
    publish_group_change(group.id)
    return group


@transaction.atomic
def rename_group(*, group_id: UUID, profile: Profile, name: str) -> None:
    group = lock_group_for_admin(group_id=group_id, profile=profile).group
    group.name = name
    group.save(update_fields=["name"])
    publish_group_change(group.id)


@transaction.atomic
def regenerate_join_code(*, group_id: UUID, profile: Profile) -> None:
    group = lock_group_for_admin(group_id=group_id, profile=profile).group
    group.join_code = _generate_join_code()
    group.save(update_fields=["join_code"])
    publish_group_change(group.id)


def _generate_join_code() -> str:
    while True:
        join_code = get_random_string(JOIN_CODE_LENGTH, JOIN_CODE_ALPHABET)
        if not Group.objects.filter(join_code=join_code).exists():
            return join_code


def _require_capacity(group: Group) -> None:
    max_member_count = get_plan_limits(group.owner).max_member_count
    if list_members(group.id).count() < max_member_count:
        return
    if group.owner.plan == Plan.CLUB:
        raise GroupFullError(f"Group full ({max_member_count} members)")
    raise GroupFullError


def _require_group_allowance(profile: Profile) -> None:
    max_group_count = get_plan_limits(profile).max_group_count
    if max_group_count is not None and list_memberships(profile.id).count() >= max_group_count:
        raise SubscriptionRequiredError(reason=LimitReason.GROUPS)

from django.db import transaction

from chalkup.accounts.erasure import erase_profile
from chalkup.accounts.models import Profile
from chalkup.accounts.profiles import lock_active_profile
from chalkup.billing.services import delete_subscriptions
from chalkup.exports.models import Export
from chalkup.exports.services import delete_exports
from chalkup.groups.access import lock_groups
from chalkup.groups.models import Group, Membership
from chalkup.groups.selectors import list_members, list_memberships
from chalkup.groups.services.members import assign_owner
from chalkup.matches.models import Match
from chalkup.workflows.member_removal import end_membership

CLOSED_GROUP_NAME = "Closed group"


@transaction.atomic
def delete_account(*, profile: Profile) -> None:
    """Leave every group and erase the personal data. Opponents keep their results."""
    _leave_groups(profile)
    profile = lock_active_profile(profile.id)
    # The lock order puts groups first, so a join may have committed before the profile lock.
    _leave_groups(profile)

    # These can hold the person's name as text.
    delete_exports(Export.objects.filter(group__memberships__profile=profile))
    Match.objects.filter(disputed_by_id=profile.id).update(dispute_reason="")
    Group.objects.filter(owner=profile).update(name=CLOSED_GROUP_NAME)

    profile.notifications.all().delete()
    delete_subscriptions(profile=profile)
    erase_profile(profile=profile)


def _leave_groups(profile: Profile) -> None:
    lock_groups(profile.memberships.values_list("group_id", flat=True))
    for membership in list_memberships(profile.id).select_related("group"):
        if membership.is_owner:
            _assign_successor(owner=membership)
        end_membership(membership=membership)


def _assign_successor(*, owner: Membership) -> None:
    """Pass ownership to the longest-serving admin, else member. A sole member has no successor."""
    candidates = list_members(owner.group_id).exclude(id=owner.id)
    successor = max(candidates, key=lambda member: member.is_admin, default=None)
    if successor is not None:
        assign_owner(membership=successor)

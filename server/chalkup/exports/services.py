from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.text import slugify

from chalkup.accounts.models import Profile
from chalkup.billing.errors import LimitReason, SubscriptionRequiredError
from chalkup.billing.limits import get_plan_limits
from chalkup.core.errors import NotFoundError
from chalkup.core.formats import MatchFormat
from chalkup.exports.models import Export
from chalkup.exports.standings_csv import build_standings_csv
from chalkup.groups.access import get_membership, lock_group_for_member, require_admin
from chalkup.groups.models import GROUP_NAME_MAX_LENGTH, Membership
from chalkup.stats.leaderboards import get_leaderboard


@transaction.atomic
def create_export(*, group_id: UUID, profile: Profile, match_format: str) -> Export:
    # With the lock, a concurrent account deletion either precedes the export or deletes it.
    membership = lock_group_for_member(group_id=group_id, profile=profile)
    _require_can_export(membership)

    export = Export(group_id=group_id, file_name=_build_file_name(membership, match_format))
    leaderboard = get_leaderboard(group_id=group_id, match_format=match_format)
    export.file.save(f"{export.id}.csv", ContentFile(build_standings_csv(leaderboard)))
    return export


def get_export(*, group_id: UUID, export_id: UUID, profile: Profile) -> Export:
    _require_can_export(get_membership(group_id=group_id, profile_id=profile.id))
    export = Export.objects.filter(id=export_id, group_id=group_id).first()
    if export is None:
        raise NotFoundError("That export has expired. Export the standings again.")
    return export


def delete_exports(exports: QuerySet[Export]) -> None:
    for export in exports:
        export.file.delete(save=False)
        export.delete()


def _require_can_export(membership: Membership) -> None:
    require_admin(membership)
    plan_holders = (membership.profile, membership.group.owner)
    if not any(get_plan_limits(profile).can_export_standings for profile in plan_holders):
        raise SubscriptionRequiredError(reason=LimitReason.EXPORT)


def _build_file_name(membership: Membership, match_format: str) -> str:
    # Normalization can lengthen the name.
    group_slug = slugify(membership.group.name, allow_unicode=True)[:GROUP_NAME_MAX_LENGTH]
    title = f"{group_slug} {MatchFormat(match_format).label} {timezone.localdate()}"
    return f"{slugify(title, allow_unicode=True)}.csv"

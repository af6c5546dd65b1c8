from uuid import UUID

from django.db.models import QuerySet

from chalkup.groups.selectors import list_memberships
from chalkup.notifications.models import Notification


def list_notifications(profile_id: UUID) -> QuerySet[Notification]:
    """Return the profile's notifications from the groups that it still belongs to."""
    group_ids = list_memberships(profile_id).values("group_id")
    return Notification.objects.filter(profile_id=profile_id, group_id__in=group_ids)

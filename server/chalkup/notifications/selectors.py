from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from chalkup.core.errors import NotFoundError
from chalkup.groups.selectors import list_memberships
from chalkup.notifications.models import Notification


def list_notifications(profile_id: UUID) -> QuerySet[Notification]:
    """Return the profile's notifications from the groups that it still belongs to."""
    group_ids = list_memberships(profile_id).values("group_id")
    later_repeats = Notification.objects.filter(
        profile_id=profile_id,
        ref_id=OuterRef("ref_id"),
        message_key=OuterRef("message_key"),
        created_at__gt=OuterRef("created_at"),
    )
    return (
        Notification.objects.filter(profile_id=profile_id, group_id__in=group_ids)
        .select_related("group")
        .annotate(is_superseded=Exists(later_repeats))  # type: ignore[no-redef]
    )


def get_notification(*, notification_id: UUID, profile_id: UUID) -> Notification:
    notification = list_notifications(profile_id).filter(id=notification_id).first()
    if notification is None:
        raise NotFoundError
    return notification

from celery import shared_task
from django.db.models import Exists, OuterRef, QuerySet

from chalkup.core.publishing import get_profile_topic, publish_frame
from chalkup.groups.models import Membership
from chalkup.notifications.models import Notification

FRAME_FIELD_NAMES = ["id", "type", "message_key", "ref_id", "group_id", "read", "created_at"]


@shared_task
def deliver_notifications(notification_ids: list[str]) -> None:
    """Send each recipient the stored fields. `GET /notifications/:id` has the details."""
    notifications = Notification.objects.filter(id__in=notification_ids)
    _mark_superseded_notifications_read(notifications)

    memberships = Membership.objects.active().filter(
        group=OuterRef("group"), profile=OuterRef("profile")
    )
    for notification in notifications.filter(Exists(memberships)):
        publish_frame(
            topics=[get_profile_topic(notification.profile_id)],
            frame_type="notification",
            data={name: getattr(notification, name) for name in FRAME_FIELD_NAMES},
        )


def _mark_superseded_notifications_read(notifications: QuerySet[Notification]) -> None:
    """Leave each recipient one unread notification for each subject: the latest."""
    later_notifications = notifications.filter(
        profile=OuterRef("profile"),
        ref_id=OuterRef("ref_id"),
        created_at__gt=OuterRef("created_at"),
    )
    Notification.objects.filter(Exists(later_notifications), read=False).update(read=True)

from celery import shared_task

from chalkup.core.publishing import get_profile_topic, publish_frame
from chalkup.groups.selectors import list_members
from chalkup.notifications.models import Notification

FRAME_FIELD_NAMES = ["id", "type", "message_key", "ref_id", "group_id", "read", "created_at"]


@shared_task
def deliver_notifications(notification_ids: list[str]) -> None:
    """Send each recipient the stored fields. `GET /notifications/:id` has the details."""
    for notification in Notification.objects.filter(id__in=notification_ids):
        if list_members(notification.group_id).filter(profile_id=notification.profile_id).exists():
            publish_frame(
                topics=[get_profile_topic(notification.profile_id)],
                frame_type="notification",
                data={name: getattr(notification, name) for name in FRAME_FIELD_NAMES},
            )

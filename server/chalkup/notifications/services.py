from collections.abc import Iterable
from uuid import UUID

from chalkup.core.publishing import get_profile_topic, publish_frame, publish_on_commit
from chalkup.notifications.models import TYPE_BY_MESSAGE_KEY, MessageKey, Notification
from chalkup.notifications.tasks import deliver_notifications


def build_notifications(
    *,
    recipient_ids: Iterable[UUID],
    group_id: UUID,
    message_key: MessageKey,
    ref_id: UUID,
    actor_id: UUID | None,
) -> list[Notification]:
    """Return one unsaved notification for each distinct recipient other than the actor."""
    return [
        Notification(
            profile_id=recipient_id,
            group_id=group_id,
            type=TYPE_BY_MESSAGE_KEY[message_key],
            message_key=message_key,
            ref_id=ref_id,
            actor_id=actor_id,
        )
        for recipient_id in set(recipient_ids) - {actor_id}
    ]


def send_notifications(notifications: list[Notification]) -> None:
    """Store the rows in the current transaction, and queue their delivery when it commits."""
    if not notifications:
        return
    Notification.objects.bulk_create(notifications)
    notification_ids = [str(notification.id) for notification in notifications]
    publish_on_commit(lambda: deliver_notifications.delay(notification_ids))


def mark_notifications_read(*, profile_id: UUID, ref_id: UUID | None = None) -> None:
    """Mark the profile's notifications about `ref_id`, or all of them, and tell its devices."""
    notifications = Notification.objects.filter(profile_id=profile_id, read=False)
    if ref_id is not None:
        notifications = notifications.filter(ref_id=ref_id)
    if notifications.update(read=True):
        publish_frame(
            topics=[get_profile_topic(profile_id)], frame_type="notifications_read", data={}
        )

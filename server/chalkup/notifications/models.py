from django.db import models

from chalkup.accounts.models import Profile
from chalkup.core.models import BaseModel
from chalkup.groups.models import Group


class NotificationType(models.TextChoices):
    INVITE = "invite"
    MATCH_REQUEST = "match_request"
    CONFIRM = "confirm"
    DISPUTE = "dispute"


class MessageKey(models.TextChoices):
    """Selects a notification's wording."""

    TOURNAMENT_INVITATION = "tournament_invitation"
    MATCH_REQUESTED = "match_requested"
    FIXTURE_READY = "fixture_ready"
    CONFIRMATION_REQUESTED = "confirmation_requested"
    MATCH_DISPUTED = "match_disputed"
    ADMIN_STARTED = "admin_started"
    ADMIN_CONFIRMED = "admin_confirmed"
    ADMIN_REOPENED = "admin_reopened"
    ADMIN_VOIDED = "admin_voided"


TYPE_BY_MESSAGE_KEY = {
    MessageKey.TOURNAMENT_INVITATION: NotificationType.INVITE,
    MessageKey.MATCH_REQUESTED: NotificationType.MATCH_REQUEST,
    MessageKey.FIXTURE_READY: NotificationType.MATCH_REQUEST,
    MessageKey.ADMIN_STARTED: NotificationType.MATCH_REQUEST,
    MessageKey.CONFIRMATION_REQUESTED: NotificationType.CONFIRM,
    MessageKey.ADMIN_CONFIRMED: NotificationType.CONFIRM,
    MessageKey.MATCH_DISPUTED: NotificationType.DISPUTE,
    MessageKey.ADMIN_REOPENED: NotificationType.DISPUTE,
    MessageKey.ADMIN_VOIDED: NotificationType.DISPUTE,
}


class Notification(BaseModel):
    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="notifications")
    group = models.ForeignKey(Group, on_delete=models.CASCADE, related_name="notifications")
    type = models.CharField(max_length=16, choices=NotificationType)
    message_key = models.CharField(max_length=32, choices=MessageKey)
    # The tournament's id for an invite, otherwise the match's.
    ref_id = models.UUIDField(db_index=True)
    # Who caused the notification. Names are resolved on reading and never stored here.
    actor = models.ForeignKey(Profile, on_delete=models.PROTECT, null=True, related_name="+")
    read = models.BooleanField(default=False)

    # Annotated by `selectors.list_notifications`: a later row has the same subject and wording.
    is_superseded: bool

    class Meta:
        indexes = [
            models.Index(fields=["profile", "-created_at"], name="notification_by_profile"),
            models.Index(
                fields=["profile", "group"],
                condition=models.Q(read=False),
                name="notification_unread",
            ),
        ]

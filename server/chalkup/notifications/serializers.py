from rest_framework import serializers

from chalkup.core.serializers import Serializer
from chalkup.notifications.models import MessageKey, NotificationType


class NotificationSerializer(Serializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(NotificationType.choices)
    message_key = serializers.ChoiceField(MessageKey.choices)
    ref_id = serializers.UUIDField()
    group_id = serializers.UUIDField()
    read = serializers.BooleanField()
    created_at = serializers.DateTimeField()

from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import ApiView, CursorQuerySerializer, build_page_schema
from chalkup.core.formats import MatchFormat
from chalkup.core.serializers import Serializer
from chalkup.matches.serializers import MatchSerializer
from chalkup.notifications.models import MessageKey, Notification, NotificationType
from chalkup.notifications.selectors import get_notification, list_notifications
from chalkup.notifications.services import mark_notifications_read
from chalkup.tournaments.models import TYPE_CHOICES
from chalkup.workflows.notification_details import Outcome, load_notification_details


class NotificationActorSerializer(Serializer):
    id = serializers.UUIDField(source="profile_id")
    display_name = serializers.CharField()


class NotificationTournamentSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    type = serializers.ChoiceField(TYPE_CHOICES)
    format = serializers.ChoiceField(MatchFormat.choices)


class NotificationSerializer(Serializer):
    id = serializers.UUIDField(source="notification.id")
    type = serializers.ChoiceField(NotificationType.choices, source="notification.type")
    message_key = serializers.ChoiceField(MessageKey.choices, source="notification.message_key")
    ref_id = serializers.UUIDField(source="notification.ref_id")
    group_id = serializers.UUIDField(source="notification.group_id")
    group_name = serializers.CharField(source="notification.group.name")
    read = serializers.BooleanField(source="notification.read")
    created_at = serializers.DateTimeField(source="notification.created_at")
    actor = NotificationActorSerializer(allow_null=True)
    match = MatchSerializer(allow_null=True)
    tournament = NotificationTournamentSerializer(allow_null=True)
    outcome = serializers.ChoiceField(
        Outcome.choices, allow_null=True, help_text="Null when there is nothing to resolve."
    )


class MarkReadSerializer(Serializer):
    ref_id = serializers.UUIDField(help_text="The id of a match or a tournament.")


class NotificationListView(ApiView):
    @extend_schema(
        operation_id="list_notifications",
        parameters=[CursorQuerySerializer],
        responses=build_page_schema("NotificationPage", NotificationSerializer),
    )
    def get(self, request: Request) -> Response:
        notifications = list_notifications(self.profile.id)
        return self.build_page_response(
            notifications, ordering="-created_at", serialize=self.serialize_page
        )

    def serialize_page(self, notifications: list[Notification]) -> Any:
        details = load_notification_details(notifications, profile_id=self.profile.id)
        return NotificationSerializer(details, many=True).data


class NotificationView(ApiView):
    @extend_schema(operation_id="get_notification", responses=NotificationSerializer)
    def get(self, request: Request, notification_id: UUID) -> Response:
        notification = get_notification(notification_id=notification_id, profile_id=self.profile.id)
        (details,) = load_notification_details([notification], profile_id=self.profile.id)
        return Response(NotificationSerializer(details).data)


class MarkReadView(ApiView):
    @extend_schema(
        operation_id="mark_notifications_read", request=MarkReadSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Mark the caller's notifications about one subject as read."""
        body = self.validate_body(MarkReadSerializer)
        mark_notifications_read(profile_id=self.profile.id, **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class MarkAllReadView(ApiView):
    @extend_schema(operation_id="mark_all_notifications_read", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        mark_notifications_read(profile_id=self.profile.id)
        return Response(status=HTTPStatus.NO_CONTENT)


urlpatterns = [
    path("notifications", NotificationListView.as_view()),
    path("notifications/read", MarkReadView.as_view()),
    path("notifications/read-all", MarkAllReadView.as_view()),
    path("notifications/<uuid:notification_id>", NotificationView.as_view()),
]

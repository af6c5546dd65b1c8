from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import ApiView, CursorQuerySerializer
from chalkup.api.match_lists import MATCH_PAGE_SCHEMA, serialize_matches
from chalkup.core.formats import MatchFormat
from chalkup.core.serializers import Serializer
from chalkup.groups.access import require_membership
from chalkup.stats.models import SpecialEvent
from chalkup.stats.special_events import list_event_matches, list_event_records


class EventLeaderSerializer(Serializer):
    rank = serializers.IntegerField()
    profile_id = serializers.UUIDField()
    display_name = serializers.CharField()
    count = serializers.IntegerField()


class EventRecordSerializer(Serializer):
    event = serializers.ChoiceField(SpecialEvent.choices)
    total = serializers.IntegerField()
    leaders = EventLeaderSerializer(many=True)


class FormatFilterSerializer(Serializer):
    format = serializers.ChoiceField(
        MatchFormat.choices, required=False, help_text="Omitted: every format."
    )


class EventMatchQuerySerializer(FormatFilterSerializer, CursorQuerySerializer):
    event = serializers.ChoiceField(SpecialEvent.choices)


class EventRecordListView(ApiView):
    @extend_schema(
        operation_id="list_event_records",
        parameters=[FormatFilterSerializer],
        responses=EventRecordSerializer(many=True),
    )
    def get(self, request: Request, group_id: UUID) -> Response:
        require_membership(group_id=group_id, profile_id=self.profile.id)
        query = self.validate_query(FormatFilterSerializer)
        records = list_event_records(group_id=group_id, match_format=query.get("format"))
        return Response(EventRecordSerializer(records, many=True).data)


class EventMatchListView(ApiView):
    @extend_schema(
        operation_id="list_event_matches",
        parameters=[EventMatchQuerySerializer],
        responses=MATCH_PAGE_SCHEMA,
    )
    def get(self, request: Request, group_id: UUID, profile_id: UUID) -> Response:
        """List the matches behind a member's total for one special event, newest first."""
        require_membership(group_id=group_id, profile_id=self.profile.id)
        require_membership(group_id=group_id, profile_id=profile_id)
        query = self.validate_query(EventMatchQuerySerializer)
        matches = list_event_matches(
            group_id=group_id,
            profile_id=profile_id,
            event=query["event"],
            match_format=query.get("format"),
        )
        return self.build_page_response(
            matches, ordering="-confirmed_at", serialize=serialize_matches
        )


urlpatterns = [
    path("groups/<uuid:group_id>/records", EventRecordListView.as_view()),
    path(
        "groups/<uuid:group_id>/members/<uuid:profile_id>/event-matches",
        EventMatchListView.as_view(),
    ),
]

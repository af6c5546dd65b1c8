from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import ApiView, CursorQuerySerializer, build_page_schema
from chalkup.groups.access import require_membership
from chalkup.matches.models import Match
from chalkup.matches.selectors import (
    list_ended_matches,
    list_live_matches,
    list_open_matches,
    load_match_details,
)
from chalkup.matches.serializers import MatchSerializer

MATCH_PAGE_SCHEMA = build_page_schema("MatchPage", MatchSerializer)


def serialize_matches(matches: Iterable[Match]) -> Any:
    return MatchSerializer(load_match_details(matches), many=True).data


class OpenMatchListView(ApiView):
    @extend_schema(operation_id="list_open_matches", responses=MatchSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the caller's unfinished matches, and the disputes that they can rule on."""
        return Response(serialize_matches(list_open_matches(self.profile.id)))


class LiveMatchListView(ApiView):
    @extend_schema(operation_id="list_live_matches", responses=MatchSerializer(many=True))
    def get(self, request: Request, group_id: UUID) -> Response:
        require_membership(group_id=group_id, profile_id=self.profile.id)
        return Response(serialize_matches(list_live_matches(group_id)))


class RecentMatchListView(ApiView):
    @extend_schema(
        operation_id="list_recent_matches",
        parameters=[CursorQuerySerializer],
        responses=MATCH_PAGE_SCHEMA,
    )
    def get(self, request: Request, group_id: UUID) -> Response:
        require_membership(group_id=group_id, profile_id=self.profile.id)
        return self.build_page_response(
            list_ended_matches(group_id), ordering="-ended_at", serialize=serialize_matches
        )


urlpatterns = [
    path("profile/open-matches", OpenMatchListView.as_view()),
    path("groups/<uuid:group_id>/live-matches", LiveMatchListView.as_view()),
    path("groups/<uuid:group_id>/matches", RecentMatchListView.as_view()),
]

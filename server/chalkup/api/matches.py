from http import HTTPStatus
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.action_routes import ActionResource
from chalkup.api.base import ApiView
from chalkup.core.formats import MatchFormat
from chalkup.core.serializers import Serializer
from chalkup.matches.access import get_match_for_member
from chalkup.matches.models import DISPUTE_REASON_MAX_LENGTH
from chalkup.matches.serializers import MatchSerializer, serialize_match
from chalkup.matches.services.disputes import dispute_match
from chalkup.matches.services.requests import (
    abandon_match,
    accept_match,
    decline_match,
    request_match,
)
from chalkup.workflows.match_results import (
    admin_confirm_match,
    confirm_match,
    reopen_match,
    void_match,
)


class CreateMatchSerializer(Serializer):
    group_id = serializers.UUIDField()
    opponent_id = serializers.UUIDField()
    format = serializers.ChoiceField(MatchFormat.choices, source="match_format")


class ConfirmMatchSerializer(Serializer):
    score_revision = serializers.IntegerField(
        min_value=0, required=False, help_text="Omit it to confirm the current result."
    )


class DisputeMatchSerializer(Serializer):
    reason = serializers.CharField(
        max_length=DISPUTE_REASON_MAX_LENGTH, allow_blank=True, default=""
    )


class MatchListView(ApiView):
    @extend_schema(
        operation_id="request_match",
        request=CreateMatchSerializer,
        responses={201: MatchSerializer},
    )
    def post(self, request: Request) -> Response:
        match = request_match(profile=self.profile, **self.validate_body(CreateMatchSerializer))
        return Response(serialize_match(match), status=HTTPStatus.CREATED)


class MatchView(ApiView):
    @extend_schema(operation_id="get_match", responses=MatchSerializer)
    def get(self, request: Request, match_id: UUID) -> Response:
        match = get_match_for_member(match_id=match_id, profile=self.profile)
        return Response(serialize_match(match))


MATCH_RESOURCE = ActionResource(
    path_prefix="matches/<uuid:match_id>",
    response_serializer=MatchSerializer,
    serialize=lambda match, profile: serialize_match(match),
)

urlpatterns = [
    path("matches", MatchListView.as_view()),
    path("matches/<uuid:match_id>", MatchView.as_view()),
    MATCH_RESOURCE.build_route("accept", accept_match),
    MATCH_RESOURCE.build_route("decline", decline_match),
    MATCH_RESOURCE.build_route("abandon", abandon_match),
    MATCH_RESOURCE.build_route("confirm", confirm_match, ConfirmMatchSerializer),
    MATCH_RESOURCE.build_route("admin-confirm", admin_confirm_match, ConfirmMatchSerializer),
    MATCH_RESOURCE.build_route("dispute", dispute_match, DisputeMatchSerializer),
    MATCH_RESOURCE.build_route("reopen", reopen_match),
    MATCH_RESOURCE.build_route("void", void_match),
]

from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import ApiView
from chalkup.api.matches import MATCH_RESOURCE
from chalkup.core.serializers import Serializer
from chalkup.matches.models import CLIENT_ID_MAX_LENGTH, RackKind
from chalkup.matches.serializers import MatchSerializer, serialize_match
from chalkup.matches.services.scoring import declare_default, record_rack, remove_default, undo_rack


class RecordRackSerializer(Serializer):
    client_id = serializers.CharField(max_length=CLIENT_ID_MAX_LENGTH)
    winner_id = serializers.UUIDField()
    kind = serializers.ChoiceField(RackKind.choices, default=RackKind.NORMAL.value)
    seq = serializers.IntegerField(
        min_value=1,
        required=False,
        allow_null=True,
        help_text="The rack number that the phone showed. Omit it to append the rack.",
    )


class UndoRackQuerySerializer(Serializer):
    client_id = serializers.CharField(max_length=CLIENT_ID_MAX_LENGTH, required=False)


class DeclareDefaultSerializer(Serializer):
    loser_id = serializers.UUIDField()


class LastRackView(ApiView):
    @extend_schema(
        operation_id="undo_rack",
        parameters=[UndoRackQuerySerializer],
        responses={200: MatchSerializer},
    )
    def delete(self, request: Request, match_id: UUID) -> Response:
        query = self.validate_query(UndoRackQuerySerializer)
        match = undo_rack(match_id=match_id, profile=self.profile, **query)
        return Response(serialize_match(match))


class DefaultView(ApiView):
    @extend_schema(
        operation_id="declare_default", request=DeclareDefaultSerializer, responses=MatchSerializer
    )
    def post(self, request: Request, match_id: UUID) -> Response:
        body = self.validate_body(DeclareDefaultSerializer)
        match = declare_default(match_id=match_id, profile=self.profile, **body)
        return Response(serialize_match(match))

    @extend_schema(operation_id="remove_default", responses={200: MatchSerializer})
    def delete(self, request: Request, match_id: UUID) -> Response:
        match = remove_default(match_id=match_id, profile=self.profile)
        return Response(serialize_match(match))


urlpatterns = [
    MATCH_RESOURCE.build_route("racks", record_rack, RecordRackSerializer),
    path("matches/<uuid:match_id>/racks/last", LastRackView.as_view()),
    path("matches/<uuid:match_id>/default", DefaultView.as_view()),
]

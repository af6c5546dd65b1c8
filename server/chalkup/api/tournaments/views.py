from http import HTTPStatus
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.action_routes import ActionResource
from chalkup.api.base import ApiView
from chalkup.api.tournaments.presenters import describe_tournament
from chalkup.api.tournaments.serializers import TournamentPreviewSerializer, TournamentSerializer
from chalkup.core.formats import MatchFormat
from chalkup.core.serializers import NameField, Serializer
from chalkup.tournaments.access import get_tournament_for_member
from chalkup.tournaments.engine.sizes import MAX_GROUP_SIZE, MIN_GROUP_SIZE
from chalkup.tournaments.models import (
    TOURNAMENT_NAME_MAX_LENGTH,
    TOURNAMENT_NAME_MIN_LENGTH,
    TYPE_CHOICES,
    Seeding,
)
from chalkup.tournaments.selectors import get_preview
from chalkup.tournaments.services.invitations import (
    accept_invitation,
    create_tournament,
    decline_invitation,
    invite_members,
)
from chalkup.tournaments.services.lifecycle import cancel_tournament, start_tournament
from chalkup.tournaments.services.withdrawals import withdraw_entrant

GROUP_SIZE_MESSAGE = f"A group has {MIN_GROUP_SIZE} to {MAX_GROUP_SIZE} players."


class TournamentShapeSerializer(Serializer):
    type = serializers.ChoiceField(TYPE_CHOICES, source="tournament_type")
    group_size = serializers.IntegerField(
        min_value=MIN_GROUP_SIZE,
        max_value=MAX_GROUP_SIZE,
        required=False,
        allow_null=True,
        error_messages={"min_value": GROUP_SIZE_MESSAGE, "max_value": GROUP_SIZE_MESSAGE},
        help_text="Only for `group_champ`, where it defaults to 4.",
    )


class CreateTournamentSerializer(TournamentShapeSerializer):
    group_id = serializers.UUIDField()
    name = NameField(min_length=TOURNAMENT_NAME_MIN_LENGTH, max_length=TOURNAMENT_NAME_MAX_LENGTH)
    format = serializers.ChoiceField(MatchFormat.choices, source="match_format")
    entrant_ids = serializers.ListField(
        child=serializers.UUIDField(), help_text="In seed order, if `seeding` is `manual`."
    )
    seeding = serializers.ChoiceField(Seeding.choices, default=Seeding.RANDOM)


class PreviewQuerySerializer(TournamentShapeSerializer):
    entrant_count = serializers.IntegerField()


class InviteMembersSerializer(Serializer):
    entrant_ids = serializers.ListField(
        child=serializers.UUIDField(),
        allow_empty=False,
        error_messages={"empty": "Choose at least one player."},
    )


class WithdrawEntrantSerializer(Serializer):
    profile_id = serializers.UUIDField(source="entrant_id")


class TournamentListView(ApiView):
    @extend_schema(
        operation_id="create_tournament",
        request=CreateTournamentSerializer,
        responses={201: TournamentSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(CreateTournamentSerializer)
        tournament = create_tournament(profile=self.profile, **body)
        return Response(describe_tournament(tournament, self.profile), status=HTTPStatus.CREATED)


class TournamentView(ApiView):
    @extend_schema(operation_id="get_tournament", responses=TournamentSerializer)
    def get(self, request: Request, tournament_id: UUID) -> Response:
        tournament = get_tournament_for_member(tournament_id=tournament_id, profile=self.profile)
        return Response(describe_tournament(tournament, self.profile))


class TournamentPreviewView(ApiView):
    @extend_schema(
        operation_id="get_tournament_preview",
        parameters=[PreviewQuerySerializer],
        responses=TournamentPreviewSerializer,
    )
    def get(self, request: Request) -> Response:
        """State the matches, byes and groups that a type and an entrant count produce."""
        preview = get_preview(**self.validate_query(PreviewQuerySerializer))
        return Response(TournamentPreviewSerializer(preview).data)


TOURNAMENT_RESOURCE = ActionResource(
    path_prefix="tournaments/<uuid:tournament_id>",
    response_serializer=TournamentSerializer,
    serialize=describe_tournament,
)

urlpatterns = [
    path("tournaments", TournamentListView.as_view()),
    path("tournaments/preview", TournamentPreviewView.as_view()),
    path("tournaments/<uuid:tournament_id>", TournamentView.as_view()),
    TOURNAMENT_RESOURCE.build_route("accept", accept_invitation),
    TOURNAMENT_RESOURCE.build_route("decline", decline_invitation),
    TOURNAMENT_RESOURCE.build_route("invitations", invite_members, InviteMembersSerializer),
    TOURNAMENT_RESOURCE.build_route("start", start_tournament),
    TOURNAMENT_RESOURCE.build_route("cancel", cancel_tournament),
    TOURNAMENT_RESOURCE.build_route("withdrawals", withdraw_entrant, WithdrawEntrantSerializer),
]

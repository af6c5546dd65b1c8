from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import ApiView, CursorQuerySerializer, build_page_schema
from chalkup.api.tournaments.presenters import (
    describe_options,
    describe_prompts,
    describe_summaries,
)
from chalkup.api.tournaments.serializers import (
    TournamentOptionsSerializer,
    TournamentPromptSerializer,
    TournamentSummarySerializer,
)
from chalkup.groups.access import get_membership, require_membership
from chalkup.tournaments.models import Tournament
from chalkup.tournaments.selectors import list_entered_tournaments, list_titles, list_tournaments

TOURNAMENT_PAGE_SCHEMA = build_page_schema("TournamentPage", TournamentSummarySerializer)


class TournamentListQuerySerializer(CursorQuerySerializer):
    is_active = serializers.BooleanField(
        allow_null=True,
        default=None,
        help_text="True: inviting and running. False: finished and cancelled. Omitted: all.",
    )


class BaseTournamentPageView(ApiView):
    def build_response(self, tournaments: QuerySet[Tournament]) -> Response:
        return self.build_page_response(
            tournaments,
            ordering="-created_at",
            serialize=lambda page: describe_summaries(page, self.profile),
        )


class GroupTournamentListView(BaseTournamentPageView):
    @extend_schema(
        operation_id="list_tournaments",
        parameters=[TournamentListQuerySerializer],
        responses=TOURNAMENT_PAGE_SCHEMA,
    )
    def get(self, request: Request, group_id: UUID) -> Response:
        require_membership(group_id=group_id, profile_id=self.profile.id)
        is_active = self.validate_query(TournamentListQuerySerializer)["is_active"]
        return self.build_response(list_tournaments(group_id, is_active=is_active))


class TitleListView(BaseTournamentPageView):
    @extend_schema(
        operation_id="list_titles",
        parameters=[CursorQuerySerializer],
        responses=TOURNAMENT_PAGE_SCHEMA,
    )
    def get(self, request: Request, group_id: UUID, profile_id: UUID) -> Response:
        """List the group's tournaments that the member has won."""
        require_membership(group_id=group_id, profile_id=self.profile.id)
        require_membership(group_id=group_id, profile_id=profile_id)
        return self.build_response(list_titles(group_id=group_id, profile_id=profile_id))


class TournamentOptionsView(ApiView):
    @extend_schema(operation_id="get_tournament_options", responses=TournamentOptionsSerializer)
    def get(self, request: Request, group_id: UUID) -> Response:
        """State whether the caller may create a tournament, and each type's limits."""
        membership = get_membership(group_id=group_id, profile_id=self.profile.id)
        return Response(describe_options(membership))


class TournamentPromptListView(ApiView):
    @extend_schema(
        operation_id="list_tournament_prompts", responses=TournamentPromptSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """List the caller's next step in each tournament that they are invited to or still in."""
        tournaments = list_entered_tournaments(self.profile.id).select_related("group")
        return Response(describe_prompts(list(tournaments), self.profile))


urlpatterns = [
    path("profile/tournament-prompts", TournamentPromptListView.as_view()),
    path("groups/<uuid:group_id>/tournaments", GroupTournamentListView.as_view()),
    path("groups/<uuid:group_id>/tournament-options", TournamentOptionsView.as_view()),
    path("groups/<uuid:group_id>/members/<uuid:profile_id>/titles", TitleListView.as_view()),
]

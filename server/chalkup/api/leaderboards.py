from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import ApiView
from chalkup.core.formats import MatchFormat
from chalkup.core.serializers import Serializer
from chalkup.groups.access import require_membership
from chalkup.stats.leaderboards import get_default_selection, get_leaderboard
from chalkup.stats.models import DIVISION_CHOICES


class RecordSerializer(Serializer):
    played = serializers.IntegerField()
    won = serializers.IntegerField()


class SpecialEventCountsSerializer(Serializer):
    golden_breaks = serializers.IntegerField()
    whitewashes = serializers.IntegerField()
    black_ball_losses = serializers.IntegerField()
    defaults = serializers.IntegerField()


class LeaderboardRowSerializer(RecordSerializer, SpecialEventCountsSerializer):
    rank = serializers.IntegerField()
    profile_id = serializers.UUIDField()
    display_name = serializers.CharField()
    current_streak = serializers.IntegerField(help_text="Negative for consecutive losses.")


class LeaderboardSerializer(Serializer):
    pro = LeaderboardRowSerializer(many=True)
    amateur = LeaderboardRowSerializer(many=True)


class LeaderboardQuerySerializer(Serializer):
    format = serializers.ChoiceField(MatchFormat.choices)


class LeaderboardSelectionSerializer(LeaderboardQuerySerializer):
    division = serializers.ChoiceField(DIVISION_CHOICES)


class LeaderboardView(ApiView):
    @extend_schema(
        operation_id="get_leaderboard",
        parameters=[LeaderboardQuerySerializer],
        responses=LeaderboardSerializer,
    )
    def get(self, request: Request, group_id: UUID) -> Response:
        require_membership(group_id=group_id, profile_id=self.profile.id)
        match_format = self.validate_query(LeaderboardQuerySerializer)["format"]
        # The rows are already JSON values, so the serializer only documents them.
        return Response(get_leaderboard(group_id=group_id, match_format=match_format))


class DefaultSelectionView(ApiView):
    @extend_schema(
        operation_id="get_default_leaderboard_selection", responses=LeaderboardSelectionSerializer
    )
    def get(self, request: Request, group_id: UUID) -> Response:
        """Return the format and division to open first: one that has players, if any does."""
        require_membership(group_id=group_id, profile_id=self.profile.id)
        selection = get_default_selection(group_id=group_id, profile_id=self.profile.id)
        return Response(LeaderboardSelectionSerializer(selection).data)


urlpatterns = [
    path("groups/<uuid:group_id>/leaderboard", LeaderboardView.as_view()),
    path("groups/<uuid:group_id>/leaderboard/default-selection", DefaultSelectionView.as_view()),
]

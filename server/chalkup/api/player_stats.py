from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import ApiView
from chalkup.api.leaderboards import RecordSerializer, SpecialEventCountsSerializer
from chalkup.core.formats import MatchFormat
from chalkup.core.serializers import Serializer
from chalkup.groups.access import get_membership, require_membership
from chalkup.matches.access import get_match_for_member
from chalkup.stats.models import DIVISION_CHOICES
from chalkup.stats.player_stats import get_player_stats, list_standing_changes


class RecentResultSerializer(Serializer):
    match_id = serializers.UUIDField()
    format = serializers.ChoiceField(MatchFormat.choices)
    is_win = serializers.BooleanField()
    opponent_name = serializers.CharField()
    score = serializers.IntegerField()
    opponent_score = serializers.IntegerField()
    confirmed_at = serializers.DateTimeField()


class PromotionTargetSerializer(Serializer):
    """The shortest path to Pro: `win_count` wins in the next `match_count` matches."""

    match_count = serializers.IntegerField()
    win_count = serializers.IntegerField()


class FormatStatsSerializer(RecordSerializer):
    format = serializers.ChoiceField(MatchFormat.choices)
    division = serializers.ChoiceField(DIVISION_CHOICES)
    rank = serializers.IntegerField(allow_null=True)
    special_events = SpecialEventCountsSerializer()
    trend = RecordSerializer(
        many=True, help_text="The last 20 results after each of the latest matches, oldest first."
    )
    promotion_target = PromotionTargetSerializer(allow_null=True)
    losses_to_relegation = serializers.IntegerField(allow_null=True)


class PlayerStatsSerializer(RecordSerializer):
    profile_id = serializers.UUIDField()
    display_name = serializers.CharField()
    special_events = SpecialEventCountsSerializer()
    current_streak = serializers.IntegerField(help_text="Negative for consecutive losses.")
    best_streak = serializers.IntegerField()
    head_to_head = RecordSerializer(
        allow_null=True, help_text="The caller's record against the player."
    )
    recent_results = RecentResultSerializer(many=True, help_text="Newest first.")
    formats = FormatStatsSerializer(many=True, help_text="Most played first.")


class StandingChangeSerializer(Serializer):
    profile_id = serializers.UUIDField()
    previous_division = serializers.ChoiceField(DIVISION_CHOICES)
    previous_rank = serializers.IntegerField(allow_null=True)
    division = serializers.ChoiceField(DIVISION_CHOICES)
    rank = serializers.IntegerField()


class PlayerStatsView(ApiView):
    @extend_schema(operation_id="get_player_stats", responses=PlayerStatsSerializer)
    def get(self, request: Request, group_id: UUID, profile_id: UUID) -> Response:
        require_membership(group_id=group_id, profile_id=self.profile.id)
        member = get_membership(group_id=group_id, profile_id=profile_id)
        stats = get_player_stats(member=member, viewer_id=self.profile.id)
        return Response(PlayerStatsSerializer(stats).data)


class StandingChangeListView(ApiView):
    @extend_schema(
        operation_id="list_standing_changes", responses=StandingChangeSerializer(many=True)
    )
    def get(self, request: Request, match_id: UUID) -> Response:
        """List what the confirmation changed for each player. Empty for an unconfirmed match."""
        match = get_match_for_member(match_id=match_id, profile=self.profile)
        return Response(StandingChangeSerializer(list_standing_changes(match.id), many=True).data)


urlpatterns = [
    path("groups/<uuid:group_id>/members/<uuid:profile_id>/stats", PlayerStatsView.as_view()),
    path("matches/<uuid:match_id>/standing-changes", StandingChangeListView.as_view()),
]

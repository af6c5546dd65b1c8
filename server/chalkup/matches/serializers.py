from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chalkup.core.formats import MatchFormat
from chalkup.core.serializers import Serializer
from chalkup.matches.models import AdminAction, CloseReason, Match, MatchState, RackEvent, RackKind


class PlayerSerializer(Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    is_member = serializers.BooleanField()


class RackSerializer(Serializer):
    id = serializers.UUIDField()
    seq = serializers.IntegerField()
    winner_id = serializers.UUIDField()
    kind = serializers.ChoiceField(RackKind.choices)
    entered_by = serializers.UUIDField()
    client_id = serializers.CharField()
    merged_client_ids = serializers.ListField(child=serializers.CharField())
    undone_by = serializers.UUIDField(allow_null=True)
    created_at = serializers.DateTimeField()


class MatchSerializer(Serializer):
    """A match with its counted racks. It is the same for every member of the group."""

    id = serializers.UUIDField()
    group_id = serializers.UUIDField()
    player_a = serializers.SerializerMethodField()
    player_b = serializers.SerializerMethodField()
    format = serializers.ChoiceField(MatchFormat.choices)
    target = serializers.IntegerField()
    state = serializers.ChoiceField(MatchState.choices)
    close_reason = serializers.ChoiceField(CloseReason.choices, allow_blank=True)
    score_a = serializers.IntegerField()
    score_b = serializers.IntegerField()
    winner_id = serializers.UUIDField(allow_null=True)
    by_default = serializers.BooleanField()
    racks = serializers.SerializerMethodField()
    last_undone_rack = serializers.SerializerMethodField()
    confirmed_a = serializers.BooleanField()
    confirmed_b = serializers.BooleanField()
    abandon_requested_by_id = serializers.UUIDField(allow_null=True)
    disputed_by_id = serializers.UUIDField(allow_null=True)
    dispute_reason = serializers.CharField(allow_blank=True)
    admin_action = serializers.ChoiceField(AdminAction.choices, allow_blank=True)
    admin = serializers.SerializerMethodField()
    tournament_id = serializers.UUIDField(allow_null=True)
    tournament_fixture_id = serializers.UUIDField(allow_null=True)
    tournament_name = serializers.CharField(allow_blank=True)
    fixture_label = serializers.CharField(allow_blank=True)
    revision = serializers.IntegerField()
    score_revision = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField(allow_null=True)
    started_at = serializers.DateTimeField(allow_null=True)
    ended_at = serializers.DateTimeField(allow_null=True)
    auto_confirm_at = serializers.DateTimeField(allow_null=True)
    confirmed_at = serializers.DateTimeField(allow_null=True)

    @extend_schema_field(PlayerSerializer)
    def get_player_a(self, match: Match) -> dict[str, Any]:
        return _describe_player(match, match.player_a_id)

    @extend_schema_field(PlayerSerializer)
    def get_player_b(self, match: Match) -> dict[str, Any]:
        return _describe_player(match, match.player_b_id)

    @extend_schema_field(PlayerSerializer(allow_null=True))
    def get_admin(self, match: Match) -> dict[str, Any] | None:
        return _describe_player(match, match.admin_id) if match.admin_id else None

    @extend_schema_field(RackSerializer(many=True))
    def get_racks(self, match: Match) -> list[dict[str, Any]]:
        return [_describe_rack(match, rack) for rack in match.racks]

    @extend_schema_field(RackSerializer(allow_null=True))
    def get_last_undone_rack(self, match: Match) -> dict[str, Any] | None:
        rack_by_undo_time = {
            entry.undone_at: entry for entry in match.rack_entries if entry.undone_at
        }
        if not rack_by_undo_time:
            return None
        return _describe_rack(match, rack_by_undo_time[max(rack_by_undo_time)])


# DRF copies every field for each new serializer instance, which takes longer than the output does.
_match_serializer = MatchSerializer()


def serialize_match(match: Match) -> dict[str, Any]:
    return _match_serializer.to_representation(match)


def _describe_player(match: Match, profile_id: UUID) -> dict[str, Any]:
    membership = match.membership_by_profile_id[profile_id]
    return {
        "id": str(profile_id),
        "display_name": membership.display_name,
        "is_member": membership.left_at is None,
    }


def _describe_rack(match: Match, rack: RackEvent) -> dict[str, Any]:
    return {
        "id": str(rack.id),
        "seq": rack.seq,
        "winner_id": str(rack.winner_id),
        "kind": rack.kind,
        "entered_by": str(rack.entered_by),
        "client_id": rack.client_id,
        "merged_client_ids": [
            entry.client_id for entry in match.rack_entries if entry.merged_into_id == rack.id
        ],
        "undone_by": str(rack.undone_by) if rack.undone_by else None,
        "created_at": rack.created_at.isoformat(),
    }

from http import HTTPStatus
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
from chalkup.groups.models import Role
from chalkup.groups.selectors import list_members
from chalkup.groups.services.members import update_member
from chalkup.workflows.member_removal import remove_member


class MemberSerializer(Serializer):
    profile_id = serializers.UUIDField()
    display_name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    allowed_formats = serializers.ListField(child=serializers.ChoiceField(MatchFormat.choices))
    division = serializers.DictField(child=serializers.CharField())
    joined_at = serializers.DateTimeField()


class UpdateMemberSerializer(Serializer):
    role = serializers.ChoiceField(Role.choices, required=False)
    allowed_formats = serializers.ListField(
        child=serializers.ChoiceField(MatchFormat.choices), required=False
    )


class RemoveMemberQuerySerializer(Serializer):
    change_join_code = serializers.BooleanField(
        default=False, help_text="Also regenerate the join code. Admins only."
    )


class MemberListView(ApiView):
    @extend_schema(operation_id="list_members", responses=MemberSerializer(many=True))
    def get(self, request: Request, group_id: UUID) -> Response:
        require_membership(group_id=group_id, profile_id=self.profile.id)
        return Response(MemberSerializer(list_members(group_id), many=True).data)


class MemberView(ApiView):
    @extend_schema(
        operation_id="update_member", request=UpdateMemberSerializer, responses=MemberSerializer
    )
    def patch(self, request: Request, group_id: UUID, profile_id: UUID) -> Response:
        body = self.validate_body(UpdateMemberSerializer)
        member = update_member(
            group_id=group_id, profile=self.profile, member_id=profile_id, **body
        )
        return Response(MemberSerializer(member).data)

    @extend_schema(
        operation_id="remove_member",
        parameters=[RemoveMemberQuerySerializer],
        responses={204: None},
    )
    def delete(self, request: Request, group_id: UUID, profile_id: UUID) -> Response:
        """Remove a member or, with the caller's own id, leave the group."""
        query = self.validate_query(RemoveMemberQuerySerializer)
        remove_member(group_id=group_id, profile=self.profile, member_id=profile_id, **query)
        return Response(status=HTTPStatus.NO_CONTENT)


urlpatterns = [
    path("groups/<uuid:group_id>/members", MemberListView.as_view()),
    path("groups/<uuid:group_id>/members/<uuid:profile_id>", MemberView.as_view()),
]

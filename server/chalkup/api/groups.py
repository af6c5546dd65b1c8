from http import HTTPStatus
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import ApiView
from chalkup.core.rate_limits import enforce_rate_limit
from chalkup.core.serializers import CodeField, NameField, Serializer
from chalkup.groups.models import GROUP_NAME_MAX_LENGTH, GROUP_NAME_MIN_LENGTH, Role
from chalkup.groups.services.groups import (
    create_group,
    join_group,
    regenerate_join_code,
    rename_group,
)
from chalkup.groups.services.members import transfer_ownership
from chalkup.workflows.group_summaries import get_group_summary, list_group_summaries


class GroupSerializer(Serializer):
    id = serializers.UUIDField(source="group.id")
    name = serializers.CharField(source="group.name")
    join_code = serializers.CharField(source="group.join_code")
    owner_id = serializers.UUIDField(source="group.owner_id")
    admin_ids = serializers.ListField(child=serializers.UUIDField())
    role = serializers.ChoiceField(Role.choices)
    member_count = serializers.IntegerField()
    match_count = serializers.IntegerField(help_text="Confirmed matches.")
    unread_count = serializers.IntegerField(help_text="The caller's unread notifications.")


class GroupNameSerializer(Serializer):
    name = NameField(min_length=GROUP_NAME_MIN_LENGTH, max_length=GROUP_NAME_MAX_LENGTH)


class JoinGroupSerializer(Serializer):
    code = CodeField()


class TransferOwnershipSerializer(Serializer):
    profile_id = serializers.UUIDField()


class BaseGroupView(ApiView):
    def build_response(self, group_id: UUID, status: HTTPStatus = HTTPStatus.OK) -> Response:
        summary = get_group_summary(group_id=group_id, profile_id=self.profile.id)
        return Response(GroupSerializer(summary).data, status=status)


class GroupListView(BaseGroupView):
    @extend_schema(operation_id="list_groups", responses=GroupSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(GroupSerializer(list_group_summaries(self.profile.id), many=True).data)

    @extend_schema(
        operation_id="create_group", request=GroupNameSerializer, responses={201: GroupSerializer}
    )
    def post(self, request: Request) -> Response:
        group = create_group(profile=self.profile, **self.validate_body(GroupNameSerializer))
        return self.build_response(group.id, HTTPStatus.CREATED)


class JoinGroupView(BaseGroupView):
    @extend_schema(
        operation_id="join_group", request=JoinGroupSerializer, responses=GroupSerializer
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(JoinGroupSerializer)
        enforce_rate_limit(scope="join_per_profile", key=str(self.profile.id))
        enforce_rate_limit(scope="join_per_ip_address", key=self.ip_address)
        return self.build_response(join_group(profile=self.profile, **body).id)


class GroupView(BaseGroupView):
    @extend_schema(operation_id="get_group", responses=GroupSerializer)
    def get(self, request: Request, group_id: UUID) -> Response:
        return self.build_response(group_id)

    @extend_schema(
        operation_id="rename_group", request=GroupNameSerializer, responses=GroupSerializer
    )
    def patch(self, request: Request, group_id: UUID) -> Response:
        body = self.validate_body(GroupNameSerializer)
        rename_group(group_id=group_id, profile=self.profile, **body)
        return self.build_response(group_id)


class JoinCodeView(BaseGroupView):
    @extend_schema(operation_id="regenerate_join_code", request=None, responses=GroupSerializer)
    def post(self, request: Request, group_id: UUID) -> Response:
        regenerate_join_code(group_id=group_id, profile=self.profile)
        return self.build_response(group_id)


class GroupOwnerView(BaseGroupView):
    @extend_schema(
        operation_id="transfer_ownership",
        request=TransferOwnershipSerializer,
        responses=GroupSerializer,
    )
    def post(self, request: Request, group_id: UUID) -> Response:
        member_id = self.validate_body(TransferOwnershipSerializer)["profile_id"]
        transfer_ownership(group_id=group_id, profile=self.profile, member_id=member_id)
        return self.build_response(group_id)


urlpatterns = [
    path("groups", GroupListView.as_view()),
    path("groups/join", JoinGroupView.as_view()),
    path("groups/<uuid:group_id>", GroupView.as_view()),
    path("groups/<uuid:group_id>/join-code", JoinCodeView.as_view()),
    path("groups/<uuid:group_id>/owner", GroupOwnerView.as_view()),
]

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.accounts.models import DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH, Plan
from chalkup.accounts.profiles import rename_profile
from chalkup.api.base import ApiView
from chalkup.core.serializers import NameField, Serializer


class ProfileSerializer(Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField(allow_blank=True)
    email = serializers.CharField(allow_blank=True)
    plan = serializers.ChoiceField(Plan.choices)
    free_matches_used = serializers.IntegerField()


class UpdateProfileSerializer(Serializer):
    display_name = NameField(min_length=DISPLAY_NAME_MIN_LENGTH, max_length=DISPLAY_NAME_MAX_LENGTH)


class ProfileView(ApiView):
    @extend_schema(operation_id="get_profile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(self.profile).data)

    @extend_schema(
        operation_id="update_profile", request=UpdateProfileSerializer, responses=ProfileSerializer
    )
    def patch(self, request: Request) -> Response:
        body = self.validate_body(UpdateProfileSerializer)
        return Response(ProfileSerializer(rename_profile(profile=self.profile, **body)).data)


urlpatterns = [path("profile", ProfileView.as_view())]

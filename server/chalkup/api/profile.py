from http import HTTPStatus
from typing import Any

from django.urls import path
from drf_spectacular.utils import extend_schema, extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.accounts.models import DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH, Plan, Profile
from chalkup.api.base import ApiView
from chalkup.billing.selectors import find_current_subscription
from chalkup.core.serializers import NameField, Serializer
from chalkup.matches.services.allowance import count_free_matches_left
from chalkup.workflows.account_deletion import delete_account
from chalkup.workflows.profile_renaming import rename_profile


class SubscriptionSerializer(Serializer):
    store = serializers.CharField()
    expires_at = serializers.DateTimeField()
    will_renew = serializers.BooleanField()


class ProfileSerializer(Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField(allow_blank=True)
    email = serializers.CharField(allow_blank=True)
    plan = serializers.ChoiceField(Plan.choices)
    free_matches_used = serializers.IntegerField()
    free_matches_left = serializers.SerializerMethodField(
        help_text="Null on a paid plan. A started, unconfirmed match counts as used."
    )
    subscription = serializers.SerializerMethodField()

    def get_free_matches_left(self, profile: Profile) -> int | None:
        return count_free_matches_left(profile)

    @extend_schema_field(SubscriptionSerializer(allow_null=True))
    def get_subscription(self, profile: Profile) -> dict[str, Any] | None:
        subscription = find_current_subscription(profile.id)
        return None if subscription is None else SubscriptionSerializer(subscription).data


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

    @extend_schema(operation_id="delete_account", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Erase the account and leave every group. A store subscription is not cancelled."""
        delete_account(profile=self.profile)
        return Response(status=HTTPStatus.NO_CONTENT)


urlpatterns = [path("profile", ProfileView.as_view())]

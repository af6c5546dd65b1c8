from http import HTTPStatus
from typing import cast

from django.conf import settings
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.accounts.identities import ProviderCredentials, sign_in_with_provider
from chalkup.accounts.models import DeviceToken, Profile
from chalkup.accounts.sign_in_codes import sign_in_with_code
from chalkup.accounts.tasks import send_sign_in_code
from chalkup.accounts.tokens import issue_token, revoke_token
from chalkup.api.base import ApiView, PublicApiView
from chalkup.api.profile import ProfileSerializer
from chalkup.core.rate_limits import enforce_rate_limit
from chalkup.core.serializers import CodeField, EmailAddressField, Serializer


class SendCodeSerializer(Serializer):
    email = EmailAddressField()


class VerifyCodeSerializer(SendCodeSerializer):
    code = CodeField()


class SocialSignInSerializer(Serializer):
    provider = serializers.CharField(max_length=16)
    id_token = serializers.CharField(max_length=8192)
    nonce = serializers.CharField(max_length=256, required=False, help_text="Required by Apple.")
    authorization_code = serializers.CharField(
        max_length=1024, required=False, help_text="Required by Apple."
    )


class SessionSerializer(Serializer):
    token = serializers.CharField()
    profile = ProfileSerializer()


class ProviderListSerializer(Serializer):
    providers = serializers.ListField(child=serializers.CharField())


class SignInView(PublicApiView):
    def check_throttles(self, request: Request) -> None:
        enforce_rate_limit(scope="sign_in_per_ip_address", key=self.ip_address)

    def start_session(self, profile: Profile) -> Response:
        session = {"token": issue_token(profile=profile), "profile": profile}
        return Response(SessionSerializer(session).data)


class SendCodeView(SignInView):
    @extend_schema(operation_id="send_code", request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        email = self.validate_body(SendCodeSerializer)["email"]
        enforce_rate_limit(scope="sign_in_code_per_email", key=email)
        enforce_rate_limit(scope="sign_in_code_per_email_daily", key=email)
        send_sign_in_code.delay(email)
        return Response(status=HTTPStatus.NO_CONTENT)


class VerifyCodeView(SignInView):
    @extend_schema(
        operation_id="verify_code", request=VerifyCodeSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        return self.start_session(sign_in_with_code(**self.validate_body(VerifyCodeSerializer)))


class SocialSignInView(SignInView):
    @extend_schema(
        operation_id="sign_in_with_provider",
        request=SocialSignInSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(SocialSignInSerializer)
        provider = body.pop("provider")
        profile = sign_in_with_provider(provider=provider, credentials=ProviderCredentials(**body))
        return self.start_session(profile)


class ProviderListView(PublicApiView):
    @extend_schema(operation_id="list_providers", responses=ProviderListSerializer)
    def get(self, request: Request) -> Response:
        return Response({"providers": list(settings.IDENTITY_PROVIDERS)})


class SignOutView(ApiView):
    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_token(device_token=cast(DeviceToken, request.auth))
        return Response(status=HTTPStatus.NO_CONTENT)


urlpatterns = [
    path("auth/code", SendCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/social", SocialSignInView.as_view()),
    path("auth/providers", ProviderListView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
]

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request

from chalkup.accounts.models import DeviceToken, Profile
from chalkup.accounts.tokens import find_device_token, renew_token


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate(self, request: Request) -> tuple[Profile, DeviceToken] | None:
        credentials = super().authenticate(request)
        # Only reads renew the token, which keeps that write off the scoring routes.
        if credentials is not None and request.method in SAFE_METHODS:
            renew_token(device_token=credentials[1])
        return credentials

    def authenticate_credentials(self, key: str) -> tuple[Profile, DeviceToken]:
        device_token = find_device_token(key)
        if device_token is None:
            raise AuthenticationFailed
        return device_token.profile, device_token

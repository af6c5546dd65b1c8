import hashlib
from functools import cache
from http import HTTPStatus
from typing import Any

import jwt
from django.conf import settings

from chalkup.accounts.identities import (
    CLOCK_SKEW_SECONDS,
    InvalidIdentityError,
    ProviderCredentials,
    UnverifiedEmailError,
    VerifiedIdentity,
)
from chalkup.core.apple_jwt import sign_apple_jwt
from chalkup.core.external_services import (
    REQUEST_TIMEOUT_SECONDS,
    ExternalServiceError,
    call_service,
)

SERVICE_NAME = "Apple"
ISSUER = "https://appleid.apple.com"


def verify_apple_identity(credentials: ProviderCredentials) -> VerifiedIdentity:
    claims = _decode_id_token(credentials.id_token)
    # The app gives Apple only the digest, so the token does not reveal `credentials.nonce`.
    if claims.get("nonce") != hashlib.sha256(credentials.nonce.encode()).hexdigest():
        raise InvalidIdentityError
    # A managed Apple account may have no address. `email_verified` is a boolean or a string.
    email = claims.get("email", "")
    if email and claims.get("email_verified") not in (True, "true"):
        raise UnverifiedEmailError

    refresh_token = _exchange_code(credentials.authorization_code, subject=claims["sub"])
    return VerifiedIdentity(
        subject=claims["sub"], verified_email=email, refresh_token=refresh_token
    )


def revoke_refresh_token(refresh_token: str) -> None:
    form = {"token": refresh_token, "token_type_hint": "refresh_token", **_build_client_fields()}
    call_service(SERVICE_NAME, "POST", f"{settings.APPLE_ID_URL}/auth/revoke", data=form)


@cache
def _get_key_client(apple_id_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(f"{apple_id_url}/auth/keys", timeout=REQUEST_TIMEOUT_SECONDS)


def _decode_id_token(id_token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            id_token,
            _get_key_client(settings.APPLE_ID_URL).get_signing_key_from_jwt(id_token),
            algorithms=["RS256"],
            audience=settings.APPLE_BUNDLE_ID,
            issuer=ISSUER,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise ExternalServiceError(SERVICE_NAME, cause=error) from None
    except jwt.PyJWTError:
        raise InvalidIdentityError from None


def _exchange_code(authorization_code: str, *, subject: str) -> str:
    """Return the refresh token that account deletion revokes. Apple accepts each code once."""
    status_code, body = call_service(
        SERVICE_NAME,
        "POST",
        f"{settings.APPLE_ID_URL}/auth/token",
        data={
            "grant_type": "authorization_code",
            "code": authorization_code,
            **_build_client_fields(),
        },
        expected_error_statuses=[HTTPStatus.BAD_REQUEST],
    )
    if status_code != HTTPStatus.OK or _decode_id_token(body["id_token"])["sub"] != subject:
        raise InvalidIdentityError
    return str(body["refresh_token"])


def _build_client_fields() -> dict[str, str]:
    client_secret = sign_apple_jwt(
        {
            "iss": settings.APPLE_TEAM_ID,
            "sub": settings.APPLE_BUNDLE_ID,
            "aud": ISSUER,
        },
        private_key=settings.APPLE_SIGN_IN_PRIVATE_KEY,
        key_id=settings.APPLE_SIGN_IN_KEY_ID,
    )
    return {"client_id": settings.APPLE_BUNDLE_ID, "client_secret": client_secret}

from typing import Any

from django.conf import settings
from django.core.cache import cache
from google.auth import jwt

from chalkup.accounts.identities import (
    CLOCK_SKEW_SECONDS,
    InvalidIdentityError,
    ProviderCredentials,
    UnverifiedEmailError,
    VerifiedIdentity,
)
from chalkup.core.external_services import call_service

ISSUERS = ("accounts.google.com", "https://accounts.google.com")
GMAIL_SUFFIXES = ("@gmail.com", "@googlemail.com")
CERTIFICATE_CACHE_SECONDS = 15 * 60


def verify_google_identity(credentials: ProviderCredentials) -> VerifiedIdentity:
    claims = _decode_id_token(credentials.id_token)
    if claims.get("iss") not in ISSUERS:
        raise InvalidIdentityError
    # Optional, because the app's Google sign-in library cannot set a nonce.
    if credentials.nonce and claims.get("nonce") != credentials.nonce:
        raise InvalidIdentityError
    if claims.get("email_verified") is not True:
        raise UnverifiedEmailError

    # Google verified any other address only once, and it may since have a new owner.
    is_authoritative = claims["email"].lower().endswith(GMAIL_SUFFIXES) or "hd" in claims
    return VerifiedIdentity(
        subject=claims["sub"], verified_email=claims["email"] if is_authoritative else ""
    )


def _decode_id_token(id_token: str) -> dict[str, Any]:
    certificates = cache.get_or_set(
        f"certificates:{settings.GOOGLE_CERTIFICATES_URL}",
        lambda: call_service("Google", "GET", settings.GOOGLE_CERTIFICATES_URL)[1],
        CERTIFICATE_CACHE_SECONDS,
    )
    try:
        claims: dict[str, Any] = jwt.decode(  # type: ignore[no-untyped-call]
            id_token,
            certs=certificates,
            audience=settings.GOOGLE_CLIENT_IDS,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except (TypeError, ValueError):
        raise InvalidIdentityError from None
    return claims

"""Sign-in through the providers that `settings.IDENTITY_PROVIDERS` names."""

from dataclasses import dataclass

from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from chalkup.accounts.models import Identity, Profile
from chalkup.accounts.profiles import get_or_create_profile, lock_active_profile
from chalkup.core.errors import InvalidInputError

# Allowed difference between a provider's clock and ours, for a token's `iat` and `exp`.
CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True)
class ProviderCredentials:
    id_token: str
    nonce: str = ""
    authorization_code: str = ""


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    # Empty unless the provider is authoritative for the address, because it selects the profile.
    verified_email: str
    refresh_token: str = ""


class InvalidIdentityError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("id_token", "We couldn’t confirm that sign-in. Try again.")


class UnverifiedEmailError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__(
            "id_token", "That account’s e-mail address isn’t verified. Sign in by e-mail instead."
        )


def sign_in_with_provider(*, provider: str, credentials: ProviderCredentials) -> Profile:
    if provider not in settings.IDENTITY_PROVIDERS:
        raise InvalidInputError("provider", "That way of signing in isn’t available.")

    verify_identity = import_string(settings.IDENTITY_PROVIDERS[provider])
    return _link_identity(provider=provider, verified_identity=verify_identity(credentials))


@transaction.atomic
def _link_identity(*, provider: str, verified_identity: VerifiedIdentity) -> Profile:
    def get_profile() -> Profile:
        auth_subject = f"{provider}:{verified_identity.subject}"
        if not verified_identity.verified_email:
            return Profile.objects.create(auth_subject=auth_subject)
        return get_or_create_profile(
            email=verified_identity.verified_email.lower(), auth_subject=auth_subject
        )

    identity, _ = Identity.objects.get_or_create(
        provider=provider, subject=verified_identity.subject, defaults={"profile": get_profile}
    )
    profile = lock_active_profile(identity.profile_id)
    identity.refresh_token = verified_identity.refresh_token
    identity.save(update_fields=["refresh_token"])
    return profile

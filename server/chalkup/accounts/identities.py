"""Sign-in through the providers that `settings.IDENTITY_PROVIDERS` names."""

from dataclasses import dataclass

from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from chalkup.accounts.models import Identity, Profile
from chalkup.accounts.profiles import get_or_create_profile
from chalkup.core.errors import InvalidInputError


@dataclass(frozen=True)
class ProviderCredentials:
    id_token: str


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    verified_email: str


def sign_in_with_provider(*, provider: str, credentials: ProviderCredentials) -> Profile:
    if provider not in settings.IDENTITY_PROVIDERS:
        raise InvalidInputError("provider", "That way of signing in isn’t available.")

    verify_identity = import_string(settings.IDENTITY_PROVIDERS[provider])
    return _link_identity(provider=provider, verified_identity=verify_identity(credentials))


@transaction.atomic
def _link_identity(*, provider: str, verified_identity: VerifiedIdentity) -> Profile:
    def get_profile() -> Profile:
        return get_or_create_profile(
            email=verified_identity.verified_email,
            auth_subject=f"{provider}:{verified_identity.subject}",
        )

    identity, _ = Identity.objects.get_or_create(
        provider=provider, subject=verified_identity.subject, defaults={"profile": get_profile}
    )
    return identity.profile

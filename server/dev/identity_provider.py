from chalkup.accounts.identities import ProviderCredentials, VerifiedIdentity
from chalkup.core.serializers import EmailAddressField


def verify_dev_identity(credentials: ProviderCredentials) -> VerifiedIdentity:
    """Accept the e-mail address given as `id_token` without any proof."""
    email = EmailAddressField().run_validation(credentials.id_token)
    return VerifiedIdentity(subject=email, verified_email=email)

from django.utils import timezone

from chalkup.accounts.models import PendingRevocation, Profile, SignInCode
from chalkup.accounts.tasks import revoke_apple_tokens
from chalkup.core.publishing import publish_access_change, publish_on_commit


def erase_profile(*, profile: Profile) -> None:
    """Erase the personal data and credentials of a locked profile. Matches refer to its row."""
    for identity in profile.identities.exclude(refresh_token=""):
        PendingRevocation.objects.create(refresh_token=identity.refresh_token)
        publish_on_commit(revoke_apple_tokens.delay)

    profile.identities.all().delete()
    profile.device_tokens.all().delete()
    SignInCode.objects.filter(email=profile.email).delete()

    profile.auth_subject = profile.email = profile.display_name = ""
    profile.deleted_at = timezone.now()
    profile.save(update_fields=["auth_subject", "email", "display_name", "deleted_at"])
    publish_access_change(profile.id)

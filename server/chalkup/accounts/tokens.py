import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from chalkup.accounts.models import TOKEN_IDLE_LIFETIME, DeviceToken, Profile
from chalkup.core.publishing import publish_access_change

TOKEN_RENEWAL_INTERVAL = timedelta(days=1)


def issue_token(*, profile: Profile) -> str:
    # The URL-safe alphabet is also valid in a WebSocket subprotocol name.
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(profile=profile, digest=_hash_token(token))
    return token


def find_device_token(token: str) -> DeviceToken | None:
    """Return the stored token with its profile, or None if it is unknown, revoked or expired."""
    try:
        device_token = DeviceToken.objects.select_related("profile").get(digest=_hash_token(token))
    except DeviceToken.DoesNotExist:
        return None
    is_expired = timezone.now() - device_token.last_used_at > TOKEN_IDLE_LIFETIME
    return None if is_expired or device_token.profile.deleted_at else device_token


def renew_token(*, device_token: DeviceToken) -> None:
    """Restart the idle lifetime, with at most one write per `TOKEN_RENEWAL_INTERVAL`."""
    now = timezone.now()
    if now - device_token.last_used_at > TOKEN_RENEWAL_INTERVAL:
        DeviceToken.objects.filter(id=device_token.id).update(last_used_at=now)


def revoke_token(*, device_token: DeviceToken) -> None:
    device_token.delete()
    publish_access_change(device_token.profile_id)


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()

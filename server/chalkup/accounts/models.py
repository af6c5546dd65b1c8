from datetime import timedelta

from django.db import models
from django.utils import timezone

from chalkup.core.models import BaseModel

DISPLAY_NAME_MIN_LENGTH = 2
DISPLAY_NAME_MAX_LENGTH = 24
SIGN_IN_CODE_LIFETIME = timedelta(minutes=10)
TOKEN_IDLE_LIFETIME = timedelta(days=90)


class Plan(models.TextChoices):
    FREE = "free"
    PLAYER = "player"
    CLUB = "club"


class Profile(BaseModel):
    # `<provider>:<subject>` of the sign-in that created the profile.
    auth_subject = models.CharField(max_length=300)
    email = models.EmailField(blank=True)
    # Empty until the player chooses one after the first sign-in.
    display_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)
    plan = models.CharField(max_length=8, choices=Plan, default=Plan.FREE)
    free_matches_used = models.PositiveIntegerField(default=0)
    deleted_at = models.DateTimeField(null=True)

    # Read by DRF's `IsAuthenticated` permission.
    is_authenticated = True

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["email"], condition=~models.Q(email=""), name="profile_unique_email"
            )
        ]


class Identity(BaseModel):
    """An account at a sign-in provider that is linked to a profile."""

    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="identities")
    provider = models.CharField(max_length=16)
    subject = models.CharField(max_length=255)
    # Only Apple issues one. It is kept so that account deletion can revoke it.
    refresh_token = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["provider", "subject"], name="identity_unique_subject")
        ]


class PendingRevocation(BaseModel):
    """A deleted account's Apple refresh token, kept until Apple confirms its revocation."""

    refresh_token = models.TextField()


class SignInCode(BaseModel):
    """The latest code sent to an e-mail address."""

    email = models.EmailField(unique=True)
    digest = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class DeviceToken(BaseModel):
    """One device's bearer token, stored as its SHA-256 digest."""

    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="device_tokens")
    digest = models.CharField(max_length=64, unique=True)
    last_used_at = models.DateTimeField(default=timezone.now)

from datetime import datetime

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from chalkup.accounts.models import Profile
from chalkup.core.formats import MatchFormat
from chalkup.core.models import BaseModel

GROUP_NAME_MIN_LENGTH = 3
GROUP_NAME_MAX_LENGTH = 40
JOIN_CODE_LENGTH = 6
FORMER_MEMBER_NAME = "Former member"
UNNAMED_MEMBER_NAME = "New player"


class Role(models.TextChoices):
    ADMIN = "admin"
    MEMBER = "member"


class Group(BaseModel):
    name = models.CharField(max_length=GROUP_NAME_MAX_LENGTH)
    join_code = models.CharField(max_length=JOIN_CODE_LENGTH, unique=True)
    owner = models.ForeignKey(Profile, on_delete=models.PROTECT, related_name="owned_groups")
    # Set when the last member leaves.
    closed_at = models.DateTimeField(null=True)


def get_member_name(profile_name: str, *, left_at: datetime | None) -> str:
    if left_at is not None:
        return FORMER_MEMBER_NAME
    return profile_name or UNNAMED_MEMBER_NAME


def list_all_formats() -> list[str]:
    return list(MatchFormat.values)


class MembershipQuerySet(models.QuerySet["Membership"]):
    def active(self) -> "MembershipQuerySet":
        return self.filter(left_at=None)


class Membership(BaseModel):
    """The row outlives a departure, so that rejoining restores `allowed_formats`."""

    group = models.ForeignKey(Group, on_delete=models.CASCADE, related_name="memberships")
    profile = models.ForeignKey(Profile, on_delete=models.PROTECT, related_name="memberships")
    role = models.CharField(max_length=8, choices=Role, default=Role.MEMBER)
    allowed_formats = ArrayField(
        models.CharField(max_length=8, choices=MatchFormat), default=list_all_formats
    )
    # Format -> "pro" or "amateur". A missing format is "amateur".
    division = models.JSONField(default=dict)
    joined_at = models.DateTimeField(default=timezone.now)
    left_at = models.DateTimeField(null=True)

    objects = MembershipQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["group", "profile"], name="membership_unique_profile")
        ]

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    @property
    def is_owner(self) -> bool:
        return self.profile_id == self.group.owner_id

    @property
    def display_name(self) -> str:
        return get_member_name(self.profile.display_name, left_at=self.left_at)

from collections.abc import Iterable
from uuid import UUID

from chalkup.accounts.models import Profile
from chalkup.core.errors import NotFoundError


def lock_profiles(profile_ids: Iterable[UUID]) -> list[Profile]:
    """Lock profile rows in id order. Lock groups and matches first."""
    profiles = Profile.objects.filter(id__in=profile_ids).order_by("id")
    return list(profiles.select_for_update(no_key=True))


def lock_active_profile(profile_id: UUID) -> Profile:
    (profile,) = lock_profiles([profile_id])
    if profile.deleted_at is not None:
        raise NotFoundError("This account has been deleted.")
    return profile


def get_or_create_profile(*, email: str, auth_subject: str) -> Profile:
    profile, _ = Profile.objects.get_or_create(email=email, defaults={"auth_subject": auth_subject})
    return profile

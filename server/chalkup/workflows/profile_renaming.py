from django.db import transaction

from chalkup.accounts.models import Profile
from chalkup.accounts.profiles import lock_active_profile
from chalkup.groups.publishing import publish_group_change
from chalkup.groups.selectors import list_group_ids


@transaction.atomic
def rename_profile(*, profile: Profile, display_name: str) -> Profile:
    profile = lock_active_profile(profile.id)
    profile.display_name = display_name
    profile.save(update_fields=["display_name"])
    for group_id in list_group_ids(profile.id):
        publish_group_change(group_id)
    return profile

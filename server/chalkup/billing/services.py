from django.conf import settings
from django.utils.module_loading import import_string

from chalkup.accounts.models import Profile
from chalkup.core.errors import InvalidInputError


def record_purchase(*, profile: Profile, store: str, purchase_token: str) -> Profile:
    if store not in settings.BILLING_STORES:
        raise InvalidInputError("store", "Purchases from that store aren’t available.")

    verify_purchase = import_string(settings.BILLING_STORES[store])
    profile.plan = verify_purchase(profile=profile, purchase_token=purchase_token)
    profile.save(update_fields=["plan"])
    return profile

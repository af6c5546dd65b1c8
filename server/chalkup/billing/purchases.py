"""What a store reports about a purchase. `settings.BILLING_STORES` names the stores."""

from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from chalkup.accounts.models import Plan
from chalkup.core.errors import InvalidInputError

# The product ids in App Store Connect and the Play Console.
PLAN_BY_PRODUCT_ID = {"chalkup_player": Plan.PLAYER, "chalkup_club": Plan.CLUB}


@dataclass(frozen=True)
class StorePurchase:
    external_id: str
    # The profile id that the app attached to the purchase.
    buyer_id: UUID | None
    plan: Plan
    is_active: bool
    will_renew: bool
    expires_at: datetime | None
    replaced_external_id: str | None = None
    # Set while the store waits for confirmation that the plan was granted.
    acknowledge: Callable[[], object] | None = None


def fetch_purchase(*, store: str, purchase_token: str, profile_id: UUID) -> StorePurchase:
    """Ask the store. Raise `UnknownPurchaseError` or `ExternalServiceError` if it has no answer."""
    if store not in settings.BILLING_STORES:
        raise InvalidInputError("store", "Purchases from that store aren’t available.")

    fetch_from_store = import_string(settings.BILLING_STORES[store])
    purchase: StorePurchase = fetch_from_store(purchase_token=purchase_token, profile_id=profile_id)
    return purchase


def parse_buyer_id(account_token: str | None) -> UUID | None:
    with suppress(ValueError):
        return UUID(account_token or "")
    return None

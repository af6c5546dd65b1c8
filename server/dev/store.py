from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from chalkup.accounts.models import Plan
from chalkup.billing.errors import UnknownPurchaseError
from chalkup.billing.purchases import StorePurchase

PLAN_BY_PURCHASE_TOKEN = {"player": Plan.PLAYER, "club": Plan.CLUB, "expired": Plan.FREE}
BILLING_PERIOD = timedelta(days=30)


def fetch_dev_purchase(*, purchase_token: str, profile_id: UUID) -> StorePurchase:
    """Give each profile one subscription, whose plan is the latest `purchase_token`."""
    if purchase_token not in PLAN_BY_PURCHASE_TOKEN:
        raise UnknownPurchaseError

    plan = PLAN_BY_PURCHASE_TOKEN[purchase_token]
    is_active = plan != Plan.FREE
    return StorePurchase(
        external_id=str(profile_id),
        buyer_id=profile_id,
        plan=plan,
        is_active=is_active,
        will_renew=is_active,
        expires_at=timezone.now() + BILLING_PERIOD if is_active else None,
    )

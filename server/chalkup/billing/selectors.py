from uuid import UUID

from chalkup.accounts.models import Plan
from chalkup.billing.models import Subscription


def find_current_subscription(profile_id: UUID) -> Subscription | None:
    """Return the active subscription with the highest plan."""
    subscriptions = Subscription.objects.filter(
        profile_id=profile_id, is_active=True, is_replaced=False
    )
    return max(
        subscriptions.order_by("-expires_at"),
        key=lambda subscription: Plan.values.index(subscription.plan),
        default=None,
    )

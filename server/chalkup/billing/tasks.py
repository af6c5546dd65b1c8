from celery import shared_task
from django.conf import settings
from django.utils import timezone

from chalkup.billing.models import Subscription
from chalkup.billing.services import RETRY_INTERVAL, recheck_subscription


@shared_task
def queue_due_subscription_checks() -> None:
    now = timezone.now()
    due_subscriptions = Subscription.objects.filter(
        next_check_at__lte=now, is_replaced=False, store__in=settings.BILLING_STORES
    )
    for subscription_id in due_subscriptions.values_list("id", flat=True):
        # A successful check overwrites this time; a failed or lost one is repeated then.
        due_subscriptions.filter(id=subscription_id).update(next_check_at=now + RETRY_INTERVAL)
        check_subscription.delay(str(subscription_id))


@shared_task
def check_subscription(subscription_id: str) -> None:
    # Empty if the account was deleted since the scan.
    for subscription in Subscription.objects.filter(id=subscription_id):
        recheck_subscription(subscription=subscription)

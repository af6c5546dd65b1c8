"""The only code that sets `Profile.plan`. Stores are called before any row is locked."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from chalkup.accounts.models import Plan, Profile
from chalkup.accounts.profiles import lock_active_profile, lock_profiles
from chalkup.billing.errors import PurchaseOwnershipError, UnknownPurchaseError
from chalkup.billing.models import Subscription
from chalkup.billing.purchases import StorePurchase, fetch_purchase
from chalkup.billing.selectors import find_current_subscription
from chalkup.core.external_services import ExternalServiceError
from chalkup.core.publishing import get_profile_topic, publish_frame

CHECK_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=30)
# The stores retry a failed renewal for up to 60 days.
RECOVERY_PERIOD = timedelta(days=60)


def record_purchase(*, profile: Profile, store: str, purchase_token: str) -> Profile:
    """Store what `store` reports about `purchase_token`, and return the updated profile."""
    _sync_purchase(profile_id=profile.id, store=store, purchase_token=purchase_token)
    return Profile.objects.get(id=profile.id)


def recheck_subscription(*, subscription: Subscription) -> None:
    try:
        purchase = _sync_purchase(
            profile_id=subscription.profile_id,
            store=subscription.store,
            purchase_token=subscription.purchase_token,
        )
    except ExternalServiceError:
        # An outage changes no plan, and the subscription stays due.
        return
    except PurchaseOwnershipError:
        _end_subscription(subscription)
    except UnknownPurchaseError:
        _end_subscription_if_expired(subscription)
    else:
        # The App Store can answer with another of the same customer's subscriptions.
        if purchase.external_id != subscription.external_id:
            _end_subscription_if_expired(subscription)


def delete_subscriptions(*, profile: Profile) -> None:
    """Release a locked profile's purchases, so that a new profile can restore them."""
    profile.subscriptions.all().delete()
    _update_plan(profile)


def _sync_purchase(*, profile_id: UUID, store: str, purchase_token: str) -> StorePurchase:
    requested_at = timezone.now()
    purchase = fetch_purchase(store=store, purchase_token=purchase_token, profile_id=profile_id)
    _save_purchase(
        purchase,
        profile_id=profile_id,
        store=store,
        purchase_token=purchase_token,
        requested_at=requested_at,
    )
    if purchase.acknowledge is not None:
        # The check after `RETRY_INTERVAL` repeats a failed acknowledgement.
        with suppress(ExternalServiceError):
            purchase.acknowledge()
    return purchase


@transaction.atomic
def _save_purchase(
    purchase: StorePurchase,
    *,
    profile_id: UUID,
    store: str,
    purchase_token: str,
    requested_at: datetime,
) -> None:
    related_subscriptions = Subscription.objects.filter(
        store=store, external_id__in=[purchase.external_id, purchase.replaced_external_id]
    )
    holder_ids = related_subscriptions.values_list("profile_id", flat=True)
    # The buyer's lock serializes the claims to a deleted profile's purchase.
    profiles = lock_profiles([profile_id, purchase.buyer_id or profile_id, *holder_ids])
    lock_active_profile(profile_id)

    subscription = related_subscriptions.filter(external_id=purchase.external_id).first()
    _require_ownership(purchase, profile_id=profile_id, subscription=subscription)
    if subscription is not None and subscription.checked_at > requested_at:
        return

    related_subscriptions.exclude(external_id=purchase.external_id).update(is_replaced=True)
    Subscription.objects.update_or_create(
        store=store,
        external_id=purchase.external_id,
        defaults={
            "profile_id": profile_id,
            "purchase_token": purchase_token,
            "plan": purchase.plan,
            "is_active": purchase.is_active,
            "will_renew": purchase.will_renew,
            "expires_at": purchase.expires_at,
            "checked_at": requested_at,
            "next_check_at": _get_next_check_time(purchase, subscription=subscription),
        },
    )
    for profile in profiles:
        _update_plan(profile)


def _require_ownership(
    purchase: StorePurchase, *, profile_id: UUID, subscription: Subscription | None
) -> None:
    """A purchase belongs to its buyer or, after the buyer's deletion, to its first claimant."""
    if purchase.buyer_id == profile_id:
        return
    buyer = Profile.objects.filter(id=purchase.buyer_id).first() if purchase.buyer_id else None
    if buyer is not None and buyer.deleted_at is None:
        raise PurchaseOwnershipError

    is_holder = subscription is not None and subscription.profile_id == profile_id
    is_released = subscription is None and buyer is not None
    if not (is_holder or is_released):
        raise PurchaseOwnershipError


def _get_next_check_time(
    purchase: StorePurchase, *, subscription: Subscription | None
) -> datetime | None:
    now = timezone.now()
    # A purchase that was never paid has no expiry.
    expires_at = purchase.expires_at or (subscription.created_at if subscription else now)
    if not purchase.is_active:
        return now + CHECK_INTERVAL if now < expires_at + RECOVERY_PERIOD else None
    if purchase.acknowledge is not None or expires_at <= now:
        return now + RETRY_INTERVAL
    return min(now + CHECK_INTERVAL, expires_at)


def _end_subscription_if_expired(subscription: Subscription) -> None:
    if subscription.expires_at is None or subscription.expires_at <= timezone.now():
        _end_subscription(subscription)


@transaction.atomic
def _end_subscription(subscription: Subscription) -> None:
    (profile,) = lock_profiles([subscription.profile_id])
    unchanged_rows = Subscription.objects.filter(
        id=subscription.id, checked_at=subscription.checked_at
    )
    unchanged_rows.update(is_active=False, next_check_at=None)
    _update_plan(profile)


def _update_plan(profile: Profile) -> None:
    subscription = find_current_subscription(profile.id)
    plan = Plan.FREE if subscription is None else subscription.plan
    if plan == profile.plan:
        return
    profile.plan = plan
    profile.save(update_fields=["plan"])
    publish_frame(topics=[get_profile_topic(profile.id)], frame_type="profile_changed", data={})

from datetime import timedelta

import pytest
from django.utils import timezone

from chalkup.billing.tasks import queue_due_subscription_checks
from testing.factories import ProfileFactory


@pytest.fixture
def run_checks_after(time_machine):
    def run_checks(**duration):
        time_machine.move_to(timezone.now() + timedelta(**duration))
        queue_due_subscription_checks()

    return run_checks


@pytest.fixture
def purchase(store, buyer, submit_purchase):
    purchase = store.sell(buyer)
    submit_purchase(purchase)
    return purchase


def test_daily_check_ends_a_refunded_plan(store, purchase, run_checks_after, get_plan):
    store.expire(purchase)

    run_checks_after(days=1)

    assert get_plan() == "free"


def test_store_is_not_asked_before_a_check_is_due(
    app_store, buyer, submit_purchase, run_checks_after, get_plan
):
    purchase = app_store.sell(buyer)
    submit_purchase(purchase)
    app_store.expire(purchase)

    run_checks_after(hours=23)

    assert get_plan() == "player"


def test_subscription_is_checked_at_its_expiry(
    app_store, buyer, submit_purchase, run_checks_after, get_plan
):
    purchase = app_store.sell(buyer, period=timedelta(hours=2))
    submit_purchase(purchase)
    app_store.expire(purchase)

    run_checks_after(hours=2)

    assert get_plan() == "free"


def test_renewal_extends_the_subscription(store, purchase, buyer, run_checks_after):
    store.sell(buyer, period=timedelta(days=60))

    run_checks_after(days=30)

    assert buyer.subscriptions.get().expires_at > timezone.now() + timedelta(days=29)


def test_outage_past_the_expiry_downgrades_nobody(store, purchase, run_checks_after, get_plan):
    store.is_down = True

    run_checks_after(days=45)

    assert get_plan() == "player"


def test_check_is_repeated_after_an_outage(store, purchase, run_checks_after, get_plan):
    store.expire(purchase)
    store.is_down = True
    run_checks_after(days=31)
    store.is_down = False

    run_checks_after(minutes=30)

    assert get_plan() == "free"


def test_recovered_payment_restores_the_plan(store, purchase, buyer, run_checks_after, get_plan):
    store.expire(purchase)
    run_checks_after(days=31)
    store.sell(buyer)

    run_checks_after(days=1)

    assert get_plan() == "player"


def test_checks_stop_after_the_recovery_period(store, purchase, buyer, run_checks_after):
    store.expire(purchase)

    run_checks_after(days=91)

    assert buyer.subscriptions.get().next_check_at is None


@pytest.mark.parametrize(("day_count", "expected_plan"), [(1, "player"), (31, "free")])
def test_purchase_that_the_store_forgot_lasts_until_its_expiry(
    store, purchase, run_checks_after, get_plan, day_count, expected_plan
):
    store.items.clear()

    run_checks_after(days=day_count)

    assert get_plan() == expected_plan


def test_plan_ends_when_another_profile_becomes_the_buyer(
    store, purchase, run_checks_after, get_plan
):
    store.sell(ProfileFactory())

    run_checks_after(days=1)

    assert get_plan() == "free"


def test_pending_payment_grants_the_plan_once_paid(
    google_play, buyer, submit_purchase, run_checks_after, get_plan
):
    submit_purchase(google_play.sell(buyer, state="PENDING"))
    google_play.sell(buyer)

    run_checks_after(days=1)

    assert get_plan() == "player"


def test_failed_acknowledgement_is_repeated(google_play, buyer, submit_purchase, run_checks_after):
    purchase = google_play.sell(buyer)
    google_play.can_acknowledge = False
    assert submit_purchase(purchase).json()["plan"] == "player"
    google_play.can_acknowledge = True

    run_checks_after(minutes=30)

    assert google_play.is_acknowledged(purchase)


def test_app_store_subscription_ends_when_the_response_lists_only_another(
    app_store, buyer, submit_purchase, run_checks_after, get_plan
):
    submit_purchase(app_store.sell(buyer, "chalkup_club", token="1001"))
    app_store.sell(buyer, token="2002", period=timedelta(days=90))
    app_store.items["production", "1001"] = app_store.items["production", "2002"]

    run_checks_after(days=31)

    assert get_plan() == "player"

from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest
from django.utils import timezone

from chalkup.workflows.account_deletion import delete_account
from testing.clients import get_error
from testing.concurrency import list_status_codes, run_concurrently
from testing.factories import ProfileFactory

OWNERSHIP_ERROR = (409, "purchase_owned_by_other_profile")


@pytest.mark.parametrize("plan", ["player", "club"])
def test_purchase_grants_its_products_plan(store, buyer, submit_purchase, plan):
    assert submit_purchase(store.sell(buyer, f"chalkup_{plan}")).json()["plan"] == plan


def test_profile_names_the_store_and_the_renewal(store, buyer, submit_purchase):
    purchase = store.sell(buyer)

    subscription = submit_purchase(purchase).json()["subscription"]

    assert (subscription["store"], subscription["will_renew"]) == (purchase["store"], True)


def test_repeated_purchase_is_stored_once(store, buyer, submit_purchase):
    purchase = store.sell(buyer)
    submit_purchase(purchase)

    assert submit_purchase(purchase).json()["plan"] == "player"
    assert buyer.subscriptions.count() == 1


def test_expired_purchase_grants_nothing(store, buyer, submit_purchase):
    purchase = store.sell(buyer)
    store.expire(purchase)

    assert submit_purchase(purchase).json()["plan"] == "free"


@pytest.mark.parametrize("purchase_token", ["9999", "not a token", "٣"])
def test_unknown_token_is_refused(store, buyer, submit_purchase, purchase_token):
    response = submit_purchase({**store.sell(buyer), "purchase_token": purchase_token})

    assert get_error(response) == (400, "invalid_input")


def test_unknown_product_is_refused(store, buyer, submit_purchase):
    response = submit_purchase(store.sell(buyer, "another_product"))

    assert get_error(response) == (400, "invalid_input")


def test_another_profiles_purchase_is_refused(store, submit_purchase, get_plan):
    response = submit_purchase(store.sell(ProfileFactory()))

    assert get_error(response) == OWNERSHIP_ERROR
    assert get_plan() == "free"


def test_purchase_without_a_buyer_is_refused(store, submit_purchase):
    assert get_error(submit_purchase(store.sell(None))) == OWNERSHIP_ERROR


def test_deleted_accounts_purchase_can_be_restored(store, submit_purchase):
    deleted_profile = ProfileFactory()
    purchase = store.sell(deleted_profile)
    submit_purchase(purchase, deleted_profile)
    delete_account(profile=deleted_profile)

    assert submit_purchase(purchase).json()["plan"] == "player"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_claims_bind_a_purchase_to_one_profile(app_store, buyer, submit_purchase):
    purchase = app_store.sell(buyer)
    delete_account(profile=buyer)
    claimants = ProfileFactory.create_batch(4, plan="free")

    responses = run_concurrently(
        [partial(submit_purchase, purchase, claimant) for claimant in claimants]
    )

    assert list_status_codes(responses) == [200, 409, 409, 409]


def test_store_outage_is_reported_as_unavailable(store, buyer, submit_purchase):
    store.is_down = True

    assert get_error(submit_purchase(store.sell(buyer))) == (503, "service_unavailable")


def test_highest_active_plan_applies(app_store, google_play, buyer, submit_purchase):
    submit_purchase(app_store.sell(buyer, "chalkup_club"))

    assert submit_purchase(google_play.sell(buyer, "chalkup_player")).json()["plan"] == "club"


def test_plan_change_is_published_to_the_profile(app_store, buyer, submit_purchase):
    with patch("chalkup.billing.services.publish_frame") as publish_frame:
        submit_purchase(app_store.sell(buyer))
        submit_purchase(app_store.sell(buyer))

    publish_frame.assert_called_once_with(
        topics=[f"profile.{buyer.id}"], frame_type="profile_changed", data={}
    )


@pytest.mark.parametrize(
    ("status", "expected_plan"),
    [(1, "player"), (2, "free"), (3, "free"), (4, "player"), (5, "free")],
)
def test_app_store_grants_only_active_and_grace_statuses(
    app_store, buyer, submit_purchase, status, expected_plan
):
    assert submit_purchase(app_store.sell(buyer, status=status)).json()["plan"] == expected_plan


def test_app_store_purchase_in_another_app_is_refused(app_store, buyer, submit_purchase):
    response = submit_purchase(app_store.sell(buyer, bundle_id="com.example.other"))

    assert get_error(response) == (400, "invalid_input")


@pytest.mark.parametrize("unauthorized_environments", [set(), {"production"}])
def test_app_store_falls_back_to_the_sandbox(
    app_store, buyer, submit_purchase, unauthorized_environments
):
    app_store.unauthorized_environments = unauthorized_environments

    assert submit_purchase(app_store.sell(buyer, environment="sandbox")).json()["plan"] == "player"


def test_app_store_refusing_our_key_counts_as_an_outage(app_store, buyer, submit_purchase):
    app_store.unauthorized_environments = {"production"}

    assert get_error(submit_purchase(app_store.sell(buyer))) == (503, "service_unavailable")


def test_app_store_subscription_moves_to_its_new_buyer(app_store, buyer, submit_purchase, get_plan):
    submit_purchase(app_store.sell(buyer))
    new_buyer = ProfileFactory(plan="free")

    submit_purchase(app_store.sell(new_buyer, "chalkup_club"), new_buyer)

    assert (get_plan(buyer), get_plan(new_buyer)) == ("free", "club")


@pytest.mark.parametrize(
    ("state", "day_count", "expected_plan"),
    [
        ("IN_GRACE_PERIOD", 3, "player"),
        ("CANCELED", 3, "player"),
        ("CANCELED", -1, "free"),
        ("ON_HOLD", -1, "free"),
        ("PAUSED", -1, "free"),
        ("PENDING", 0, "free"),
    ],
)
def test_google_play_state_decides_the_plan(
    google_play, buyer, submit_purchase, state, day_count, expected_plan
):
    purchase = google_play.sell(buyer, state=state, period=timedelta(days=day_count))

    assert submit_purchase(purchase).json()["plan"] == expected_plan


def test_google_play_purchase_is_acknowledged(google_play, buyer, submit_purchase):
    purchase = google_play.sell(buyer)

    submit_purchase(purchase)

    assert google_play.is_acknowledged(purchase)


def test_refused_google_play_purchase_is_not_acknowledged(google_play, submit_purchase):
    purchase = google_play.sell(ProfileFactory())

    submit_purchase(purchase)

    assert not google_play.is_acknowledged(purchase)


def test_google_play_linked_purchase_never_grants_again(google_play, buyer, submit_purchase):
    club_purchase = google_play.sell(buyer, "chalkup_club", token="old")
    submit_purchase(club_purchase)
    submit_purchase(google_play.sell(buyer, token="new", linkedPurchaseToken="old"))

    assert submit_purchase(club_purchase).json()["plan"] == "player"


def test_google_play_pending_upgrade_keeps_the_current_plan(google_play, buyer, submit_purchase):
    submit_purchase(google_play.sell(buyer, token="old"))
    upgrade = google_play.sell(
        buyer, "chalkup_club", token="new", state="PENDING", linkedPurchaseToken="old"
    )

    assert submit_purchase(upgrade).json()["plan"] == "player"


def test_app_store_grace_period_postpones_the_expiry(app_store, buyer, submit_purchase):
    grace_end_seconds = int((timezone.now() + timedelta(days=15)).timestamp())
    purchase = app_store.sell(
        buyer, status=4, period=timedelta(days=-1), gracePeriodExpiresDate=grace_end_seconds * 1000
    )

    submit_purchase(purchase)

    assert buyer.subscriptions.get().expires_at.timestamp() == grace_end_seconds


def test_google_play_plan_change_may_carry_a_deleted_buyers_id(google_play, buyer, submit_purchase):
    purchase = google_play.sell(buyer, token="old")
    delete_account(profile=buyer)
    claimant = ProfileFactory(plan="free")
    submit_purchase(purchase, claimant)
    upgrade = google_play.sell(buyer, "chalkup_club", token="new", linkedPurchaseToken="old")

    assert submit_purchase(upgrade, claimant).json()["plan"] == "club"

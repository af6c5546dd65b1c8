import pytest

from testing.api import get_profile, post_group
from testing.clients import create_client
from testing.factories import add_member
from testing.matches import finish_and_confirm_match, start_match


def test_plan_list_holds_every_plans_limits(buyer):
    plans = create_client(buyer).get("/billing/plans").json()

    assert [list(plan.values()) for plan in plans] == [
        ["free", 3, 1, 16, 16, False, False],
        ["player", None, None, 16, 16, True, False],
        ["club", None, None, 200, 64, True, True],
    ]


def test_free_matches_left_counts_confirmed_and_live_matches(group, player_a):
    free_player = add_member(group, plan="free")
    finish_and_confirm_match(start_match(group, free_player, player_a))
    start_match(group, free_player, player_a)

    assert get_profile(free_player)["free_matches_left"] == 1


def test_paid_plan_has_no_match_count(player_a):
    assert get_profile(player_a)["free_matches_left"] is None


def test_refusal_names_the_limit_that_was_reached(group):
    response = post_group(add_member(group, plan="free"))

    assert response.json()["error"] == {
        "code": "subscription_required",
        "message": "Subscription required",
        "reason": "groups",
    }


def test_purchase_request_cannot_choose_the_plan(app_store, buyer, submit_purchase):
    assert submit_purchase({**app_store.sell(buyer), "plan": "club"}).json()["plan"] == "player"


@pytest.mark.parametrize(
    ("purchase_token", "expected_plan"), [("player", "player"), ("expired", "free")]
)
def test_dev_store_replaces_the_plan(submit_purchase, purchase_token, expected_plan):
    submit_purchase({"store": "dev", "purchase_token": "club"})

    response = submit_purchase({"store": "dev", "purchase_token": purchase_token})

    assert response.json()["plan"] == expected_plan

from functools import partial

import pytest

from chalkup.accounts.models import Plan, Profile
from chalkup.groups.models import Membership
from testing.api import delete_member, post_group, post_join
from testing.clients import create_client, get_error
from testing.concurrency import list_status_codes, run_concurrently
from testing.factories import ProfileFactory, add_member, create_test_group, update_profile

pytestmark = pytest.mark.django_db


def create_group_of_size(member_count, *, owner_plan=Plan.PLAYER):
    group = create_test_group(plan=owner_plan)
    profiles = Profile.objects.bulk_create(ProfileFactory.build_batch(member_count - 1))
    Membership.objects.bulk_create(Membership(group=group, profile=profile) for profile in profiles)
    return group


def test_free_member_cannot_create_a_second_group(group):
    response = post_group(add_member(group, plan=Plan.FREE))

    assert get_error(response) == (403, "subscription_required")


def test_free_owner_cannot_join_a_second_group(group):
    response = post_join(create_test_group(plan=Plan.FREE).owner, group.join_code)

    assert get_error(response) == (403, "subscription_required")


def test_free_player_can_join_another_group_after_leaving(group):
    free_player = add_member(group, plan=Plan.FREE)
    delete_member(group, free_player, free_player)

    assert post_join(free_player, create_test_group().join_code).status_code == 200


def test_paid_player_holds_several_groups(player_a):
    assert post_group(player_a).status_code == 201


@pytest.mark.parametrize(
    ("owner_plan", "max_member_count", "expected_message"),
    [
        (Plan.FREE, 16, "Group full (Club needed)"),
        (Plan.PLAYER, 16, "Group full (Club needed)"),
        (Plan.CLUB, 200, "Group full (200 members)"),
    ],
)
def test_owners_plan_sets_the_capacity(owner_plan, max_member_count, expected_message):
    group = create_group_of_size(max_member_count - 1, owner_plan=owner_plan)
    add_member(group)

    error = post_join(ProfileFactory(plan=Plan.CLUB), group.join_code).json()["error"]

    assert error == {"code": "group_full", "message": expected_message}


def test_existing_membership_is_checked_before_capacity_and_plan():
    group = create_group_of_size(16, owner_plan=Plan.FREE)

    assert post_join(group.owner, group.join_code).status_code == 200


def test_capacity_is_checked_before_the_plan(group):
    response = post_join(add_member(group, plan=Plan.FREE), create_group_of_size(16).join_code)

    assert get_error(response) == (403, "group_full")


def test_former_member_does_not_count_toward_capacity():
    group = create_group_of_size(15)
    delete_member(group, group.owner, add_member(group))

    assert post_join(ProfileFactory(), group.join_code).status_code == 200


@pytest.fixture
def lapsed_group():
    """A group of 20 whose owner no longer has the Club plan."""
    group = create_group_of_size(20, owner_plan=Plan.CLUB)
    update_profile(group.owner, plan=Plan.FREE)
    return group


def test_lapsed_club_plan_blocks_joins(lapsed_group):
    assert get_error(post_join(ProfileFactory(), lapsed_group.join_code)) == (403, "group_full")


def test_lapsed_club_plan_keeps_every_member(lapsed_group):
    response = create_client(lapsed_group.owner).get(f"/groups/{lapsed_group.id}/members")

    assert len(response.json()) == 20


@pytest.mark.django_db(transaction=True)
def test_ten_simultaneous_joins_for_the_last_vacancy_admit_one():
    group = create_group_of_size(15)

    responses = run_concurrently(
        [partial(post_join, ProfileFactory(), group.join_code) for _ in range(10)]
    )

    assert list_status_codes(responses) == [200] + [403] * 9


@pytest.mark.django_db(transaction=True)
def test_simultaneous_joins_and_creations_give_a_free_player_one_group():
    free_player = ProfileFactory(plan=Plan.FREE)
    joins = [partial(post_join, free_player, create_test_group().join_code) for _ in range(4)]

    responses = run_concurrently(joins + [partial(post_group, free_player)] * 4)

    assert list_status_codes(responses).count(403) == 7
    assert free_player.memberships.count() == 1

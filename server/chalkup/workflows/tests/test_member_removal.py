from datetime import timedelta

import pytest

from chalkup.workflows.tasks import confirm_overdue_matches
from testing.api import (
    delete_member,
    delete_rack,
    get_match,
    get_member,
    patch_member,
    post_action,
    post_join,
)
from testing.clients import get_error
from testing.factories import ProfileFactory, create_test_group
from testing.matches import start_match


def test_admin_removes_a_member(group, admin, player_a):
    delete_member(group, admin, player_a)

    assert get_member(group, player_a) is None


def test_removal_can_replace_the_join_code(group, admin, player_a):
    delete_member(group, admin, player_a, change_join_code="true")

    assert get_error(post_join(player_a, group.join_code)) == (404, "code_not_found")


def test_refused_removal_keeps_the_join_code(group, admin, second_admin):
    delete_member(group, second_admin, admin, change_join_code="true")

    assert post_join(ProfileFactory(), group.join_code).status_code == 200


def test_leaving_member_cannot_replace_the_join_code(group, player_a):
    response = delete_member(group, player_a, player_a, change_join_code="true")

    assert get_error(response) == (403, "admin_required")


def test_member_leaves(group, player_a):
    delete_member(group, player_a, player_a)

    assert get_member(group, player_a) is None


def test_owner_cannot_be_removed(group, admin, second_admin):
    assert get_error(delete_member(group, second_admin, admin)) == (403, "admin_required")


def test_only_the_owner_removes_another_admin(group, admin, second_admin, player_a):
    patch_member(group, admin, player_a, role="admin")

    assert get_error(delete_member(group, second_admin, player_a)) == (403, "admin_required")
    assert delete_member(group, admin, player_a).status_code == 204


def test_owner_cannot_leave_while_others_remain(group, admin, player_a):
    assert get_error(delete_member(group, admin, admin)) == (409, "ownership_transfer_required")


def test_sole_members_leaving_closes_the_group(group, admin):
    delete_member(group, admin, admin)

    assert get_error(post_join(ProfileFactory(), group.join_code)) == (404, "code_not_found")


def test_leaving_is_refused_during_ones_own_live_match(group, live_match, player_a):
    assert get_error(delete_member(group, player_a, player_a)) == (409, "invalid_match_state")


@pytest.mark.parametrize(
    ("match_fixture", "expected_state"),
    [
        ("pending_match", "void"),
        ("live_match", "void"),
        ("finished_match", "awaiting_confirm"),
        ("disputed_match", "disputed"),
        ("confirmed_match", "confirmed"),
    ],
)
def test_removal_voids_only_matches_without_a_result(
    request, group, admin, player_b, match_fixture, expected_state
):
    match = request.getfixturevalue(match_fixture)

    delete_member(group, admin, player_b)

    assert get_match(match)["state"] == expected_state


def test_removal_leaves_matches_in_other_groups_live(group, admin, player_a):
    other_group = create_test_group()
    post_join(player_a, other_group.join_code)
    match = start_match(other_group, other_group.owner, player_a)

    delete_member(group, admin, player_a)

    assert get_match(match)["state"] == "live"


def test_removed_members_result_is_still_confirmed_after_48_hours(
    group, finished_match, admin, player_b, time_machine
):
    delete_member(group, admin, player_b)
    time_machine.move_to(finished_match.ended_at + timedelta(hours=48))

    confirm_overdue_matches()

    assert get_match(finished_match)["state"] == "confirmed"


def test_past_match_shows_a_former_member(group, confirmed_match, admin, player_b):
    delete_member(group, admin, player_b)

    assert get_match(confirmed_match)["player_b"]["display_name"] == "Former member"


def test_undo_cannot_resume_a_match_with_a_former_member(
    group, finished_match, admin, player_a, player_b
):
    delete_member(group, admin, player_b)

    response = delete_rack(finished_match, player_a)

    assert get_error(response) == (409, "invalid_match_state")
    assert len(get_match(finished_match)["racks"]) == 3


def test_match_with_a_former_member_cannot_be_reopened(group, disputed_match, admin, player_b):
    delete_member(group, admin, player_b)

    assert get_error(post_action(disputed_match, admin, "reopen")) == (409, "invalid_match_state")


def test_rejoining_restores_the_name_in_past_matches(group, confirmed_match, admin, player_b):
    delete_member(group, admin, player_b)

    post_join(player_b, group.join_code)

    assert get_match(confirmed_match)["player_b"]["display_name"] == "Priya Shah"


def test_rejoining_restores_format_permissions_as_a_plain_member(group, admin, player_a):
    patch_member(group, admin, player_a, role="admin", allowed_formats=["r3"])
    delete_member(group, admin, player_a)

    post_join(player_a, group.join_code)

    member = get_member(group, player_a)
    assert (member["role"], member["allowed_formats"]) == ("member", ["r3"])

from testing.api import delete_member, get_member, patch_member
from testing.clients import create_client, get_error
from testing.factories import ProfileFactory


def post_owner(group, caller, new_owner):
    return create_client(caller).post(f"/groups/{group.id}/owner", {"profile_id": new_owner.id})


def test_new_member_may_play_every_format(group, player_a):
    assert get_member(group, player_a)["allowed_formats"] == ["r3", "r5", "r7", "r9", "single"]


def test_allowed_formats_are_stored_once_and_in_order(group, admin, player_a):
    patch_member(group, admin, player_a, allowed_formats=["single", "r3", "r3"])

    assert get_member(group, player_a)["allowed_formats"] == ["r3", "single"]


def test_any_admin_promotes_a_member(group, second_admin, player_a):
    assert patch_member(group, second_admin, player_a, role="admin").json()["role"] == "admin"


def test_member_cannot_promote_themselves(group, player_a):
    response = patch_member(group, player_a, player_a, role="admin")

    assert get_error(response) == (403, "admin_required")


def test_only_the_owner_demotes_another_admin(group, admin, second_admin, player_a):
    patch_member(group, admin, player_a, role="admin")

    assert patch_member(group, second_admin, player_a, role="member").status_code == 403
    assert patch_member(group, admin, player_a, role="member").json()["role"] == "member"


def test_admin_may_demote_themselves(group, second_admin):
    assert patch_member(group, second_admin, second_admin, role="member").json()["role"] == "member"


def test_owner_is_always_an_admin(group, admin):
    response = patch_member(group, admin, admin, role="member")

    assert get_error(response) == (409, "ownership_transfer_required")


def test_new_owner_becomes_an_admin(group, admin, player_a):
    updated_group = post_owner(group, admin, player_a).json()

    assert updated_group["owner_id"] == str(player_a.id)
    assert get_member(group, player_a)["role"] == "admin"


def test_former_owner_can_leave(group, admin, player_a):
    post_owner(group, admin, player_a)

    assert delete_member(group, admin, admin).status_code == 204


def test_only_the_owner_transfers_ownership(group, second_admin):
    assert get_error(post_owner(group, second_admin, second_admin)) == (403, "admin_required")


def test_ownership_cannot_pass_to_a_non_member(group, admin):
    assert get_error(post_owner(group, admin, ProfileFactory())) == (404, "not_found")

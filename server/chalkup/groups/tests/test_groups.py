import re

import pytest

from testing.api import post_group, post_join
from testing.clients import create_client, get_error
from testing.factories import ProfileFactory

pytestmark = pytest.mark.django_db


def test_creator_is_the_groups_admin():
    client = create_client(ProfileFactory())
    client.post("/groups", {"name": "Thursday Pool"})

    (group,) = client.get("/groups").json()

    assert (group["name"], group["role"]) == ("Thursday Pool", "admin")


def test_join_code_has_six_unambiguous_characters():
    join_code = post_group(ProfileFactory()).json()["join_code"]

    assert re.fullmatch("[A-HJ-NP-Z2-9]{6}", join_code)


@pytest.mark.parametrize("name", ["ab", "x" * 41])
def test_name_needs_3_to_40_characters(name):
    error = post_group(ProfileFactory(), name).json()["error"]

    assert error["fields"] == {"name": ["Use 3 to 40 characters."]}


def test_admin_renames_the_group(group, admin):
    response = create_client(admin).patch(f"/groups/{group.id}", {"name": "Friday Pool"})

    assert response.json()["name"] == "Friday Pool"


def test_summary_counts_members_confirmed_matches_and_unread_notifications(
    confirmed_match, player_b
):
    (group,) = create_client(player_b).get("/groups").json()

    assert (group["member_count"], group["match_count"], group["unread_count"]) == (3, 1, 1)


def test_join_code_ignores_case_spaces_and_hyphens(group):
    typed_code = f" {group.join_code[:3]} - {group.join_code[3:]}\n".lower()

    joined_group = post_join(ProfileFactory(), typed_code).json()

    assert (joined_group["id"], joined_group["role"]) == (str(group.id), "member")


def test_unknown_join_code_is_not_found():
    error = post_join(ProfileFactory(), "000000").json()["error"]

    assert error == {"code": "code_not_found", "message": "Code not found"}


def test_joining_again_keeps_the_role(group, admin):
    assert post_join(admin, group.join_code).json()["role"] == "admin"


def test_regeneration_replaces_the_join_code_at_once(group, admin):
    new_code = create_client(admin).post(f"/groups/{group.id}/join-code").json()["join_code"]

    assert get_error(post_join(ProfileFactory(), group.join_code)) == (404, "code_not_found")
    assert post_join(ProfileFactory(), new_code).status_code == 200


@pytest.mark.usefixtures("production_rate_limits")
class TestJoinRateLimit:
    @pytest.fixture
    def limited_profile(self):
        profile = ProfileFactory()
        for _ in range(10):
            assert post_join(profile, "000000").status_code == 404
        return profile

    def test_even_the_right_code_is_refused_after_ten_guesses(self, group, limited_profile):
        response = post_join(limited_profile, group.join_code)

        assert get_error(response) == (429, "rate_limited")
        assert 0 < int(response["Retry-After"]) <= 600

    def test_another_profile_on_the_same_address_can_join(self, group, limited_profile):
        assert post_join(ProfileFactory(), group.join_code).status_code == 200

    def test_profiles_share_the_limit_of_their_ip_address(self, settings):
        _, window = settings.RATE_LIMITS["join_per_ip_address"]
        settings.RATE_LIMITS["join_per_ip_address"] = (2, window)

        status_codes = [post_join(ProfileFactory(), "000000").status_code for _ in range(3)]

        assert status_codes == [404, 404, 429]

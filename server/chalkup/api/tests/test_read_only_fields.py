"""A request body cannot set a field that the server controls."""

from testing.api import get_member, post_social_sign_in
from testing.clients import create_client
from testing.factories import ProfileFactory


def test_profile_update_cannot_set_the_plan_or_the_allowance(db):
    client = create_client(ProfileFactory(plan="free", free_matches_used=3))

    client.patch("/profile", {"display_name": "Sam", "plan": "club", "free_matches_used": 0})

    profile = client.get("/profile").json()
    assert (profile["plan"], profile["free_matches_used"]) == ("free", 3)


def test_sign_in_cannot_set_the_plan(db):
    body = {"provider": "dev", "id_token": "sam@example.com", "plan": "club"}

    assert post_social_sign_in(body).json()["profile"]["plan"] == "free"


def test_join_cannot_set_the_role(group):
    profile = ProfileFactory()

    create_client(profile).post("/groups/join", {"code": group.join_code, "role": "admin"})

    assert get_member(group, profile)["role"] == "member"


def test_match_request_cannot_set_the_state_or_the_score(group, player_a, player_b):
    body = {"group_id": group.id, "opponent_id": player_b.id, "format": "r3"}

    response = create_client(player_a).post("/matches", {**body, "state": "live", "score_a": 2})

    assert (response.json()["state"], response.json()["score_a"]) == ("pending_start", 0)

"""Requests that many tests send. `get_` and `list_` functions return data, others the response."""

from uuid import uuid4

from testing.clients import create_client


def post_social_sign_in(credentials):
    return create_client().post("/auth/social", credentials)


def get_profile(profile):
    return create_client(profile).get("/profile").json()


def post_group(profile, name="Friday Pool"):
    return create_client(profile).post("/groups", {"name": name})


def post_join(profile, code):
    return create_client(profile).post("/groups/join", {"code": code})


def patch_member(group, caller, member, **body):
    return create_client(caller).patch(f"/groups/{group.id}/members/{member.id}", body)


def delete_member(group, caller, member, **query):
    return create_client(caller).delete(
        f"/groups/{group.id}/members/{member.id}", query_params=query
    )


def post_match_request(group, challenger, opponent, match_format="r3"):
    body = {"group_id": group.id, "opponent_id": opponent.id, "format": match_format}
    return create_client(challenger).post("/matches", body)


def post_action(match, caller, action, **body):
    return create_client(caller).post(f"/matches/{match.id}/{action}", body)


def post_rack(match, scorer, *, winner, **fields):
    body = {"client_id": str(uuid4()), "winner_id": winner.id, "kind": "normal", **fields}
    return post_action(match, scorer, "racks", **body)


def delete_rack(match, scorer, **query):
    return create_client(scorer).delete(f"/matches/{match.id}/racks/last", query_params=query)


def get_match(match):
    """Return the match's JSON as the group's owner reads it."""
    return create_client(match.group.owner).get(f"/matches/{match.id}").json()


def get_score(match_data):
    return match_data["score_a"], match_data["score_b"]


def get_member(group, profile):
    """Return the profile's row in the group's member list, or None."""
    members = create_client(group.owner).get(f"/groups/{group.id}/members").json()
    return next((member for member in members if member["profile_id"] == str(profile.id)), None)


def list_notifications(profile):
    """Return the first page of the profile's notifications, newest first."""
    return create_client(profile).get("/notifications").json()["results"]


def list_message_keys(profile):
    return [notification["message_key"] for notification in list_notifications(profile)]


def post_tournament_action(tournament, caller, action, **body):
    return create_client(caller).post(f"/tournaments/{tournament.id}/{action}", body)


def list_ids(profile, url):
    """Return the ids in a plain list, or on the first page of a paginated one."""
    data = create_client(profile).get(url).json()
    return [item["id"] for item in (data["results"] if isinstance(data, dict) else data)]

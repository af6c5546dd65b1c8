"""Tables of well-formed requests.

The access and input tests run against each row of `GROUP_ROUTES`. Add a row with every route that
reads or changes a group's data, and add a new `{placeholder}` to the `route_ids` fixture.
"""

import json
from dataclasses import dataclass, field
from urllib.parse import urlsplit

from django.db import transaction


@dataclass(frozen=True)
class Route:
    method: str
    url: str
    body: dict = field(default_factory=dict)
    # Whether a plain member who does not play in the match may call it.
    is_open_to_members: bool = False
    # Whether its id belongs to the admin alone, and so is unknown to every other member.
    is_personal: bool = False

    def __str__(self):
        return f"{self.method.upper()} {self.url}"

    @property
    def path(self):
        return urlsplit(self.url).path

    def send_request(self, client, ids, **body_overrides):
        body = {**fill_placeholders(self.body, ids), **body_overrides}
        return self.send_text(client, ids, json.dumps(body) if body else "")

    def send_text(self, client, ids, text):
        """Send `text` as the body, then roll back, so that no request affects the next."""
        url = fill_placeholders(self.url, ids)
        with transaction.atomic():
            response = client.generic(self.method, url, text, "application/json")
            transaction.set_rollback(True)
        return response


def fill_placeholders(value, ids):
    if isinstance(value, dict):
        return {name: fill_placeholders(item, ids) for name, item in value.items()}
    if isinstance(value, list):
        return [fill_placeholders(item, ids) for item in value]
    return value.format(**ids) if isinstance(value, str) else value


GROUP_ROUTES = [
    # Groups
    Route("get", "/groups/{group_id}", is_open_to_members=True),
    Route("patch", "/groups/{group_id}", {"name": "Friday Pool"}),
    Route("post", "/groups/{group_id}/join-code"),
    Route("post", "/groups/{group_id}/owner", {"profile_id": "{profile_id}"}),
    # Members
    Route("get", "/groups/{group_id}/members", is_open_to_members=True),
    Route(
        "patch",
        "/groups/{group_id}/members/{profile_id}",
        {"role": "admin", "allowed_formats": ["r3"]},
    ),
    Route("delete", "/groups/{group_id}/members/{profile_id}"),
    # Matches
    Route("get", "/groups/{group_id}/live-matches", is_open_to_members=True),
    Route("get", "/groups/{group_id}/matches", is_open_to_members=True),
    Route(
        "post",
        "/matches",
        {"group_id": "{group_id}", "opponent_id": "{profile_id}", "format": "r3"},
        is_open_to_members=True,
    ),
    Route("get", "/matches/{match_id}", is_open_to_members=True),
    Route("post", "/matches/{match_id}/accept"),
    Route("post", "/matches/{match_id}/decline"),
    Route("post", "/matches/{match_id}/abandon"),
    Route("post", "/matches/{match_id}/confirm", {"score_revision": 0}),
    Route("post", "/matches/{match_id}/dispute", {"reason": "Rack 2 was mine."}),
    Route("post", "/matches/{match_id}/reopen"),
    Route("post", "/matches/{match_id}/void"),
    # Stats
    Route("get", "/groups/{group_id}/leaderboard?format=r3", is_open_to_members=True),
    Route("get", "/groups/{group_id}/leaderboard/default-selection", is_open_to_members=True),
    Route("get", "/groups/{group_id}/records", is_open_to_members=True),
    Route("get", "/groups/{group_id}/members/{profile_id}/stats", is_open_to_members=True),
    Route(
        "get",
        "/groups/{group_id}/members/{profile_id}/event-matches?event=golden_breaks",
        is_open_to_members=True,
    ),
    Route("get", "/matches/{match_id}/standing-changes", is_open_to_members=True),
    # Notifications
    Route("get", "/notifications/{notification_id}", is_personal=True),
    # Exports
    Route("post", "/groups/{group_id}/exports", {"format": "r3"}),
    Route("get", "/groups/{group_id}/exports/{export_id}"),
    # Scoring
    Route(
        "post",
        "/matches/{match_id}/racks",
        {"client_id": "first", "winner_id": "{profile_id}", "kind": "normal", "seq": 1},
    ),
    Route("delete", "/matches/{match_id}/racks/last"),
    Route("post", "/matches/{match_id}/default", {"loser_id": "{profile_id}"}),
    Route("delete", "/matches/{match_id}/default"),
    # Tournaments
    Route("get", "/groups/{group_id}/tournaments", is_open_to_members=True),
    Route("get", "/groups/{group_id}/tournament-options", is_open_to_members=True),
    Route("get", "/groups/{group_id}/members/{profile_id}/titles", is_open_to_members=True),
    Route(
        "post",
        "/tournaments",
        {
            "group_id": "{group_id}",
            "name": "Winter Cup",
            "type": "knockout",
            "format": "r3",
            "entrant_ids": ["{profile_id}", "{opponent_id}", "{admin_id}", "{entrant_id}"],
            "seeding": "manual",
            "group_size": 4,
        },
    ),
    Route("get", "/tournaments/{tournament_id}", is_open_to_members=True),
    Route("post", "/tournaments/{tournament_id}/accept"),
    Route("post", "/tournaments/{tournament_id}/decline"),
    Route("post", "/tournaments/{tournament_id}/invitations", {"entrant_ids": ["{profile_id}"]}),
    Route("post", "/tournaments/{tournament_id}/start"),
    Route("post", "/tournaments/{tournament_id}/cancel"),
    Route("post", "/tournaments/{tournament_id}/withdrawals", {"profile_id": "{profile_id}"}),
    Route("post", "/matches/{match_id}/admin-confirm", {"score_revision": 0}),
]


ACCOUNT_ROUTES = [
    Route("post", "/auth/code", {"email": "sam@example.com"}),
    Route("post", "/auth/verify", {"email": "sam@example.com", "code": "123456"}),
    Route("post", "/auth/social", {"provider": "dev", "id_token": "sam@example.com"}),
    Route("patch", "/profile", {"display_name": "Sam"}),
    Route("post", "/billing/purchases", {"store": "dev", "purchase_token": "club"}),
    Route("post", "/groups", {"name": "Friday Pool"}),
    Route("post", "/groups/join", {"code": "000000"}),
]
ALL_ROUTES = GROUP_ROUTES + ACCOUNT_ROUTES

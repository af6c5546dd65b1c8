import json
from base64 import b64encode
from dataclasses import replace
from itertools import product
from urllib.parse import quote
from uuid import UUID

import pytest

from testing.api import get_match
from testing.clients import create_client, get_error, get_message
from testing.factories import ProfileFactory
from testing.routes import ALL_ROUTES, GROUP_ROUTES

# No field accepts any of these.
INVALID_VALUES = [{"a": 1}, [["a"]], "a\x00b", "a\ud800b", "x" * 10_000]
# Some fields accept some of these.
UNUSUAL_VALUES = [None, True, -1, 10**40, 1.5, "", []]


def send_field_values(caller, ids, values):
    """Yield the responses to each valid body with one field replaced by each of `values`."""
    client = create_client(caller)
    for route in ALL_ROUTES:
        for name, value in product(route.body, values):
            yield route, name, route.send_request(client, ids, **{name: value})


def test_invalid_value_gets_400_that_names_its_field(route_ids, admin):
    for route, name, response in send_field_values(admin, route_ids, INVALID_VALUES):
        assert get_error(response) == (400, "invalid_input"), f"{route}: {name}"
        assert list(response.json()["error"]["fields"]) == [name]


@pytest.mark.parametrize("caller_fixture", ["admin", "player_b"])
def test_unusual_value_never_gets_500(request, route_ids, caller_fixture):
    caller = request.getfixturevalue(caller_fixture)

    for route, name, response in send_field_values(caller, route_ids, UNUSUAL_VALUES):
        assert response.status_code < 500, f"{route}: {name}"


@pytest.mark.parametrize(
    "text",
    ["{", "null", "[]", '"text"', '{"seq": NaN}', b"\xff\xfe", "[" * 20_000, "9" * 5_000],
    ids=lambda text: repr(text[:12]),
)
def test_body_that_is_not_a_json_object_gets_400(db, text):
    response = create_client().generic("POST", "/auth/code", text, "application/json")

    assert get_error(response) == (400, "invalid_input")
    assert get_message(response) == "Chalkup couldn’t read that request."


def test_form_body_gets_415(db):
    response = create_client().post("/auth/code", {"email": "sam@example.com"}, format="multipart")

    assert get_error(response) == (415, "unsupported_media_type")


def test_body_over_64_kb_gets_413_from_every_route(route_ids, admin):
    client = create_client(admin)
    text = json.dumps({"padding": "x" * 64 * 1024})

    for route in ALL_ROUTES:
        assert get_error(route.send_text(client, route_ids, text)) == (413, "body_too_large"), route


@pytest.mark.parametrize("invalid_id", ["not-a-uuid", "%00", str(UUID(int=0))])
def test_malformed_or_unknown_id_gets_404_from_every_route(route_ids, admin, invalid_id):
    client = create_client(admin)

    for route, name in product(GROUP_ROUTES, route_ids):
        if f"{{{name}}}" in route.path:
            invalid_route = replace(route, url=route.url.replace(f"{{{name}}}", invalid_id))
            response = invalid_route.send_request(client, route_ids)
            assert get_error(response) == (404, "not_found"), str(invalid_route)


@pytest.mark.parametrize("client_id", ["", "%00", "x" * 65])
def test_undo_with_an_invalid_client_id_removes_nothing(finished_match, player_a, client_id):
    url = f"/matches/{finished_match.id}/racks/last?client_id={client_id}"

    assert get_error(create_client(player_a).delete(url)) == (400, "invalid_input")
    assert len(get_match(finished_match)["racks"]) == 3


def encode_cursor(text):
    return b64encode(text.encode()).decode()


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64",
        "é",
        encode_cursor("o=-1"),
        encode_cursor("p=yesterday"),
        encode_cursor("p=%00"),
        encode_cursor("p=2026-13-45T00:00:00"),
        encode_cursor(f"p={quote('2026-01-01T00:00:00+23:59')}"),
    ],
)
def test_invalid_cursor_gets_400(db, cursor):
    response = create_client(ProfileFactory()).get("/notifications", {"cursor": cursor})

    assert get_error(response) == (400, "invalid_input")


def test_unsupported_method_gets_405(db):
    assert get_error(create_client().put("/auth/code")) == (405, "method_not_allowed")

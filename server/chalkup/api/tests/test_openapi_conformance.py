"""Schemathesis against `openapi.yaml`: no server error, and every response matches its schema.

Each operation first gets a valid request for every stored match or tournament. Generated requests
then use the ids for which it succeeded, so that they reach the services instead of a 404 or a 409.
"""

from urllib.parse import parse_qsl, urlsplit
from uuid import UUID

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from chalkup.accounts.sign_in_codes import create_sign_in_code
from chalkup.accounts.tokens import issue_token
from chalkup.matches.services.disputes import dispute_match
from chalkup.matches.services.requests import request_match
from testing.factories import add_member, create_test_group
from testing.matches import add_rack, finish_and_confirm_match, finish_match, start_match
from testing.routes import ALL_ROUTES, Route, fill_placeholders
from testing.tournaments import (
    add_entrants,
    create_accepted_tournament,
    create_running_tournament,
    decide_all_fixtures,
    finish_fixture,
    invite_entrants,
)

EXAMPLE_COUNT = 30
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Valid requests for the operations that need input and have no row in `ALL_ROUTES`, or one
# that does not succeed.
OTHER_ROUTES = [
    Route("post", "/auth/verify", {"email": "sam@example.com", "code": "{sign_in_code}"}),
    Route("post", "/groups/join", {"code": "{join_code}"}),
    Route("post", "/matches/{match_id}/confirm"),
    Route("post", "/matches/{match_id}/admin-confirm"),
    Route("post", "/notifications/read", {"ref_id": "{match_id}"}),
    Route("get", "/tournaments/preview?type=group_champ&entrant_count=22"),
]


@pytest.fixture
def application():
    """The WSGI application, which leaves the test's connection open as Django's client does."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield get_wsgi_application()
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def ids(route_ids):
    return {
        **{name: str(value) for name, value in route_ids.items()},
        "join_code": create_test_group().join_code,
        "sign_in_code": create_sign_in_code(email="sam@example.com"),
    }


@pytest.fixture
def stored_ids(group, admin, player_a, ids):
    """Placeholder -> the ids of matches or tournaments in every state, all with the admin."""
    entrants = [admin, player_a, *add_entrants(group, 4)]
    opponents = [add_member(group) for _ in range(4)]
    finished_tournament = create_running_tournament(group, entrants, "group_champ", group_size=3)
    decide_all_fixtures(finished_tournament, entrants)
    running_tournament = create_running_tournament(group, entrants[:4], "double_life")
    inviting_tournament = invite_entrants(group, entrants[2:])
    inviting_tournament.invitations.create(profile=admin, pick_index=4)
    tournaments = [
        finished_tournament,
        running_tournament,
        inviting_tournament,
        create_accepted_tournament(group, entrants),
    ]

    disputed_match = finish_match(start_match(group, opponents[0], admin))
    matches = [
        finish_and_confirm_match(start_match(group, player_a, admin)),
        dispute_match(match_id=disputed_match.id, profile=admin, reason="Rack 2 was mine."),
        finish_match(start_match(group, opponents[1], admin)),
        request_match(
            group_id=group.id, profile=opponents[2], opponent_id=admin.id, match_format="r3"
        ),
        add_rack(start_match(group, player_a, admin), winner=player_a, kind="golden_break"),
        finish_fixture(running_tournament, entrants[1], entrants[2]),
    ]
    return {
        "match_id": [str(match.id) for match in matches],
        "tournament_id": [str(tournament.id) for tournament in tournaments],
    }


def build_valid_cases(operation, ids, stored_ids):
    route = next(
        (
            route
            for route in [*OTHER_ROUTES, *ALL_ROUTES]
            if (route.method, route.path) == (operation.method, operation.path)
        ),
        Route(operation.method, operation.path),
    )
    options = {"query": dict(parse_qsl(urlsplit(route.url).query))}
    if route.body:
        options |= {"body": fill_placeholders(route.body, ids), "media_type": "application/json"}

    path_ids = {name: value for name, value in ids.items() if f"{{{name}}}" in operation.path}
    variants = [{name: value} for name in path_ids for value in stored_ids.get(name, [])] or [{}]
    return [operation.Case(path_parameters=path_ids | variant, **options) for variant in variants]


def replace_generated_ids(body, valid_body):
    """Replace each well-formed UUID in `body` with the stored id that `valid_body` has there."""
    if not isinstance(body, dict) or not isinstance(valid_body, dict):
        return body
    return {
        name: valid_body.get(name, value) if is_uuid(value) else value
        for name, value in body.items()
    }


def is_uuid(value):
    if isinstance(value, list):
        return bool(value) and all(is_uuid(item) for item in value)
    try:
        return bool(UUID(str(value)))
    except ValueError:
        return False


def check_operation(operation, valid_cases, send_case):
    successful_cases = [case for case in valid_cases if send_case(case).status_code < 300]
    assert successful_cases, "No valid request succeeded. Add one to ALL_ROUTES or OTHER_ROUTES."
    valid_case = successful_cases[0]

    strategies = [
        operation.as_strategy(generation_mode=mode, path_parameters=valid_case.path_parameters)
        for mode in GenerationMode
    ]

    @settings(
        derandomize=True,
        deadline=None,
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(strategies))
    def send_generated_case(case):
        case.body = replace_generated_ids(case.body, valid_case.body)
        send_case(case)

    if operation.body or operation.query:
        send_generated_case()


def test_every_operation_conforms(application, admin, ids, stored_ids, settings, subtests):
    schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
    headers = {"Authorization": f"Bearer {issue_token(profile=admin)}"}

    def send_case(case):
        with transaction.atomic():
            response = case.call(app=application, headers=headers)
            transaction.set_rollback(True)
        case.validate_response(response, checks=CHECKS)
        return response

    for result in schema.get_all_operations():
        operation = result.ok()
        with subtests.test(operation.label):
            check_operation(operation, build_valid_cases(operation, ids, stored_ids), send_case)

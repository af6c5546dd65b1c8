"""Each test sends every request in the route table, and lists the routes that answer wrongly."""

import yaml
from django.conf import settings

from chalkup.workflows.member_removal import remove_member
from testing.clients import create_client
from testing.factories import create_test_group
from testing.routes import GROUP_ROUTES


def find_unexpected_statuses(routes, ids, *, caller, expected_statuses):
    client = create_client(caller)
    status_by_route = {str(route): route.send_request(client, ids).status_code for route in routes}
    return {
        route: status
        for route, status in status_by_route.items()
        if status not in expected_statuses
    }


def test_every_documented_route_with_an_id_is_in_the_route_table():
    document = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())
    documented_routes = {
        (method, path)
        for path, operations in document["paths"].items()
        for method in operations
        if "{" in path
    }

    missing_routes = documented_routes - {(route.method, route.path) for route in GROUP_ROUTES}

    assert not missing_routes, "Add these to GROUP_ROUTES in testing/routes.py."


def test_route_table_holds_valid_requests(route_ids, admin):
    assert not find_unexpected_statuses(
        GROUP_ROUTES, route_ids, caller=admin, expected_statuses=[200, 201, 202, 204, 403, 409]
    )


def test_request_without_a_token_gets_401(route_ids):
    assert not find_unexpected_statuses(
        GROUP_ROUTES, route_ids, caller=None, expected_statuses=[401]
    )


def test_admin_of_another_group_gets_404(route_ids):
    assert not find_unexpected_statuses(
        GROUP_ROUTES, route_ids, caller=create_test_group().owner, expected_statuses=[404]
    )


def test_removed_member_gets_404(route_ids, group, admin, player_b):
    remove_member(group_id=group.id, profile=admin, member_id=player_b.id)

    assert not find_unexpected_statuses(
        GROUP_ROUTES, route_ids, caller=player_b, expected_statuses=[404]
    )


def test_spectator_cannot_write(route_ids, spectator):
    routes = [
        route for route in GROUP_ROUTES if not route.is_open_to_members and not route.is_personal
    ]

    assert not find_unexpected_statuses(
        routes, route_ids, caller=spectator, expected_statuses=[403]
    )


def test_spectator_can_use_the_routes_that_are_open_to_members(route_ids, spectator):
    routes = [route for route in GROUP_ROUTES if route.is_open_to_members]

    assert not find_unexpected_statuses(
        routes, route_ids, caller=spectator, expected_statuses=[200, 201]
    )


def test_spectator_gets_404_from_personal_routes(route_ids, spectator):
    routes = [route for route in GROUP_ROUTES if route.is_personal]

    assert not find_unexpected_statuses(
        routes, route_ids, caller=spectator, expected_statuses=[404]
    )

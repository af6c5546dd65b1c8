import yaml
from django.conf import settings

from chalkup.workflows.member_removal import remove_member
from testing.clients import create_client, get_error
from testing.factories import create_test_group
from testing.routes import GROUP_ROUTES, parametrize_routes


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


@parametrize_routes(GROUP_ROUTES)
def test_route_table_holds_a_valid_request(route, route_ids, admin):
    response = route.send_request(create_client(admin), route_ids)

    assert response.status_code in (200, 201, 202, 204, 403, 409)


@parametrize_routes(GROUP_ROUTES)
def test_request_without_a_token_gets_401(route, route_ids):
    response = route.send_request(create_client(), route_ids)

    assert get_error(response) == (401, "not_authenticated")


@parametrize_routes(GROUP_ROUTES)
def test_admin_of_another_group_gets_404(route, route_ids):
    response = route.send_request(create_client(create_test_group().owner), route_ids)

    assert get_error(response) == (404, "not_found")


@parametrize_routes(GROUP_ROUTES)
def test_removed_member_gets_404(route, route_ids, group, admin, player_b):
    remove_member(group_id=group.id, profile=admin, member_id=player_b.id)

    response = route.send_request(create_client(player_b), route_ids)

    assert get_error(response) == (404, "not_found")


@parametrize_routes([route for route in GROUP_ROUTES if not route.is_open_to_members])
def test_spectator_gets_403(route, route_ids, spectator):
    response = route.send_request(create_client(spectator), route_ids)

    assert response.status_code == 403


def test_spectator_can_watch_a_match(live_match, spectator):
    response = create_client(spectator).get(f"/matches/{live_match.id}")

    assert response.json()["state"] == "live"

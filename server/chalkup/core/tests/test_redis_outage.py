"""The channel layer, the cache and the broker all point at a local Redis that has failed."""

import socket

import pytest
from kombu.exceptions import OperationalError

from chalkup.core.circuit_breaker import CircuitBreaker
from testing.api import post_join, post_rack
from testing.clients import create_client, get_error
from testing.matches import start_match

pytestmark = pytest.mark.django_db


@pytest.fixture
def redis_socket(settings, monkeypatch):
    """A socket that refuses connections or, after `listen()`, accepts them and never replies."""

    def raise_broker_error(*args, **kwargs):
        raise OperationalError("Connection refused")

    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        url = f"redis://127.0.0.1:{server_socket.getsockname()[1]}/0"
        settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": url}}
        settings.CHANNEL_LAYERS = {
            "default": {**settings.CHANNEL_LAYERS["default"], "CONFIG": {"hosts": [url]}}
        }
        monkeypatch.setattr("celery.app.task.Task.apply_async", raise_broker_error)
        monkeypatch.setattr(
            "chalkup.core.publishing.redis_circuit_breaker", CircuitBreaker(timeout_seconds=0)
        )
        yield server_socket


@pytest.mark.parametrize("accepts_connections", [False, True])
def test_deciding_rack_succeeds(
    group, player_a, player_b, redis_socket, django_capture_on_commit_callbacks, accepts_connections
):
    match = start_match(group, player_a, player_b, "single")
    if accepts_connections:
        redis_socket.listen()

    with django_capture_on_commit_callbacks(execute=True):
        response = post_rack(match, player_a, winner=player_a)

    assert response.json()["state"] == "awaiting_confirm"


def test_health_reports_redis(redis_socket):
    assert create_client().get("/health").json() == {"database": "ok", "redis": "unavailable"}


def test_code_request_gets_503(redis_socket):
    response = create_client().post("/auth/code", {"email": "sam@example.com"})

    assert get_error(response) == (503, "service_unavailable")


def test_join_gets_503_instead_of_skipping_its_limit(admin, production_rate_limits, redis_socket):
    assert get_error(post_join(admin, "000000")) == (503, "service_unavailable")

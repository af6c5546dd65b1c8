from unittest.mock import ANY, AsyncMock
from uuid import uuid4

import pytest
from autobahn.exception import Disconnected
from channels.layers import channel_layers
from django.utils import timezone

from chalkup.accounts.tokens import issue_token
from chalkup.api.consumers import MatchConsumer
from chalkup.core.publishing import get_match_topic
from testing.api import (
    delete_member,
    get_match,
    get_score,
    post_join,
    post_match_request,
    post_rack,
)
from testing.clients import create_client
from testing.factories import create_test_group
from testing.matches import start_match
from testing.sockets import TIMEOUT_SECONDS, SocketClient, run_sync

pytestmark = pytest.mark.django_db(transaction=True)

ACCESS_DENIED_CLOSE_CODE = 4403
PROFILE_PATH = "/ws/profile"


@pytest.fixture
def match_path(live_match):
    return f"/ws/matches/{live_match.id}"


@pytest.fixture(autouse=True)
async def channel_layer(settings, monkeypatch):
    """Give the test a Redis channel layer of its own, bound to its event loop."""
    # On a busy machine, the production timeout would drop frames.
    monkeypatch.setattr("chalkup.core.publishing.PUBLISH_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    settings.CHANNEL_LAYERS = dict(settings.CHANNEL_LAYERS)
    yield
    await channel_layers["default"].close_pools()


@pytest.fixture
async def open_socket(channel_layer):
    """Return a function that connects and stores the first frame as `initial_frame`."""
    sockets = []

    async def connect(path, profile):
        token = await run_sync(issue_token, profile=profile)
        socket = SocketClient(path, subprotocols=["bearer", token])
        socket.token = token
        sockets.append(socket)
        assert await socket.connect(TIMEOUT_SECONDS) == (True, "bearer")
        socket.initial_frame = await socket.receive_frame()
        return socket

    yield connect
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


async def is_refused(path, subprotocols):
    socket = SocketClient(path, subprotocols=subprotocols)
    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)
    await socket.disconnect(timeout=TIMEOUT_SECONDS)
    return not is_connected


async def test_both_sockets_refuse_invalid_credentials(match_path, player_a):
    token = await run_sync(issue_token, profile=player_a)

    for path in (match_path, PROFILE_PATH, f"{PROFILE_PATH}?token={token}"):
        for subprotocols in ([], ["bearer"], ["bearer", "unknown"], ["basic", token], [token]):
            assert await is_refused(path, subprotocols), (path, subprotocols)


async def test_match_socket_refuses_a_non_member(match_path):
    other_group = await run_sync(create_test_group)
    token = await run_sync(issue_token, profile=other_group.owner)

    assert await is_refused(match_path, ["bearer", token])


async def test_unknown_path_or_match_is_refused(admin):
    token = await run_sync(issue_token, profile=admin)

    for path in ("/ws/unknown", "/ws/matches/not-a-uuid", f"/ws/matches/{uuid4()}"):
        assert await is_refused(path, ["bearer", token]), path


async def test_match_socket_sends_the_whole_match_on_connect(
    open_socket, match_path, live_match, player_b
):
    socket = await open_socket(match_path, player_b)

    assert socket.initial_frame == {"type": "match", "data": await run_sync(get_match, live_match)}


async def test_rack_reaches_the_opponent_a_spectator_and_the_profile_socket(
    open_socket, match_path, live_match, player_a, player_b, spectator
):
    sockets = [
        await open_socket(match_path, player_b),
        await open_socket(match_path, spectator),
        await open_socket(PROFILE_PATH, spectator),
    ]

    response = await run_sync(post_rack, live_match, player_a, winner=player_a)

    for socket in sockets:
        assert await socket.receive_frame() == {"type": "match", "data": response.json()}


async def test_match_socket_omits_other_matches(
    open_socket, match_path, group, live_match, admin, player_a
):
    socket = await open_socket(match_path, player_a)

    await run_sync(start_match, group, admin, player_a)
    await run_sync(post_rack, live_match, player_a, winner=player_a)

    match = (await socket.receive_frame())["data"]
    assert (match["id"], get_score(match)) == (str(live_match.id), (1, 0))


async def test_heartbeat_reports_the_stored_revision(open_socket, match_path, group, player_a):
    socket = await open_socket(match_path, player_a)
    await run_sync(group.matches.update, revision=41)

    await socket.send_heartbeat()

    assert await socket.receive_frame() == {"type": "pong", "data": {"revision": 41}}


async def test_any_message_is_a_heartbeat(open_socket, admin):
    socket = await open_socket(PROFILE_PATH, admin)

    await socket.send_to(bytes_data=b"\x00not json")

    assert await socket.receive_frame() == {"type": "pong", "data": {}}


async def test_request_reaches_the_opponent_as_a_notification(
    open_socket, group, player_a, player_b
):
    socket = await open_socket(PROFILE_PATH, player_b)

    match = (await run_sync(post_match_request, group, player_a, player_b)).json()

    notification = (await socket.receive_until("notification"))[-1]["data"]
    assert (notification["type"], notification["ref_id"]) == ("match_request", match["id"])


async def test_open_profile_socket_follows_a_newly_joined_group(open_socket, player_a):
    other_group = await run_sync(create_test_group)
    socket = await open_socket(PROFILE_PATH, player_a)
    await run_sync(post_join, player_a, other_group.join_code)
    await socket.receive_until("memberships_changed")

    await run_sync(post_match_request, other_group, player_a, other_group.owner)

    assert (await socket.receive_until("match"))[-1]["data"]["group_id"] == str(other_group.id)


async def test_removal_closes_the_match_socket_before_any_further_frame(
    open_socket, match_path, group, admin, player_b
):
    socket = await open_socket(match_path, player_b)

    await run_sync(delete_member, group, admin, player_b)

    assert await socket.receive_close_code() == ACCESS_DENIED_CLOSE_CODE


async def test_removed_members_profile_socket_gets_nothing_more_from_the_group(
    open_socket, group, live_match, admin, player_a, player_b
):
    other_group = await run_sync(create_test_group)
    socket = await open_socket(PROFILE_PATH, player_b)

    await run_sync(delete_member, group, admin, player_b)
    await run_sync(start_match, group, admin, player_a)
    first_frame = await socket.receive_frame()
    # Frames arrive in order, so this join's frame follows any frame from the earlier changes.
    await run_sync(post_join, player_b, other_group.join_code)

    assert [first_frame["type"], (await socket.receive_frame())["type"]] == [
        "memberships_changed",
        "memberships_changed",
    ]


async def test_heartbeat_closes_a_socket_that_missed_its_removal(open_socket, match_path, player_b):
    socket = await open_socket(match_path, player_b)
    await run_sync(player_b.memberships.update, left_at=timezone.now())

    await socket.send_heartbeat()

    assert await socket.receive_close_code() == ACCESS_DENIED_CLOSE_CODE


async def test_sign_out_closes_only_that_devices_socket(open_socket, admin):
    socket = await open_socket(PROFILE_PATH, admin)
    other_socket = await open_socket(PROFILE_PATH, admin)
    headers = {"Authorization": f"Bearer {socket.token}"}

    await run_sync(create_client().post, "/auth/sign-out", headers=headers)

    assert await socket.receive_close_code() == ACCESS_DENIED_CLOSE_CODE
    await other_socket.send_heartbeat()
    assert (await other_socket.receive_frame())["type"] == "pong"


async def test_socket_that_closes_during_a_send_ends_its_subscriptions(
    open_socket, match_path, live_match, player_a, monkeypatch
):
    socket = await open_socket(match_path, player_a)
    group_discard = AsyncMock()
    monkeypatch.setattr(channel_layers["default"], "group_discard", group_discard)
    monkeypatch.setattr(MatchConsumer, "send", AsyncMock(side_effect=Disconnected))

    await socket.send_heartbeat()
    await socket.wait(TIMEOUT_SECONDS)

    group_discard.assert_any_await(get_match_topic(live_match.id), ANY)


async def test_closed_socket_releases_its_channel(open_socket, admin):
    socket = await open_socket(PROFILE_PATH, admin)

    await socket.disconnect(timeout=TIMEOUT_SECONDS)

    assert channel_layers["default"].queue_by_channel == {}


@pytest.mark.parametrize(("renewal_seconds", "is_renewed"), [(0, True), (120, False)])
async def test_heartbeat_renews_subscriptions_only_when_due(
    open_socket, admin, monkeypatch, renewal_seconds, is_renewed
):
    monkeypatch.setattr("chalkup.api.consumers.SUBSCRIPTION_RENEWAL_SECONDS", renewal_seconds)
    socket = await open_socket(PROFILE_PATH, admin)
    group_add = AsyncMock()
    monkeypatch.setattr(channel_layers["default"], "group_add", group_add)

    await socket.send_heartbeat()
    await socket.receive_until("pong")

    assert group_add.called == is_renewed

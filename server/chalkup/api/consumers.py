"""WebSocket endpoints. The client offers the subprotocols `bearer` and `<token>`.

Every message from the client is a heartbeat. It repeats the access check, which repairs the
subscriptions after a lost message.
"""

import asyncio
import logging
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from functools import cached_property
from typing import Any, TypeVar
from uuid import UUID

from asgiref.sync import sync_to_async
from autobahn.exception import Disconnected
from channels.consumer import get_handler_name
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError, close_old_connections
from django.db.models import QuerySet
from django.urls import path, re_path
from redis.exceptions import RedisError

from chalkup.accounts.models import DeviceToken
from chalkup.accounts.tokens import find_device_token
from chalkup.core.channel_layer import SingleReaderChannelLayer
from chalkup.core.publishing import (
    encode_frame,
    get_access_topic,
    get_group_topic,
    get_match_topic,
    get_profile_topic,
)
from chalkup.matches.access import get_match_for_member
from chalkup.matches.models import Match
from chalkup.matches.serializers import serialize_match

logger = logging.getLogger(__name__)

BEARER_SUBPROTOCOL = "bearer"
ACCESS_DENIED_CLOSE_CODE = 4403
SERVICE_UNAVAILABLE_CLOSE_CODE = 4503
# Shorter than the 5 seconds for which the app and Daphne wait for a handshake.
HANDLER_TIMEOUT_SECONDS = 4
# The channel layer's `group_expiry` is this plus the 5 minutes for which a client may be silent.
SUBSCRIPTION_RENEWAL_SECONDS = 120
BACKING_SERVICE_ERRORS = (OperationalError, RedisError, TimeoutError)

Result = TypeVar("Result")

# By default, all consumers of a process share one thread, and one slow query delays them all.
database_executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="consumer-database")


async def run_query(function: Callable[[], Result]) -> Result:
    def call_and_release_connection() -> Result:
        try:
            return function()
        finally:
            close_old_connections()

    return await sync_to_async(
        call_and_release_connection, thread_sensitive=False, executor=database_executor
    )()


class AuthenticatedConsumer(AsyncWebsocketConsumer):
    channel_layer: SingleReaderChannelLayer
    device_token: DeviceToken
    topics: frozenset[str] = frozenset()
    renewal_deadline = 0.0

    def list_topics(self) -> set[str]:
        """Return the topics to subscribe to, or none if the token or the membership has ended.

        Every heartbeat calls this, so it makes one query.
        """
        raise NotImplementedError

    def build_initial_frame(self) -> str:
        raise NotImplementedError

    def build_heartbeat_frame(self) -> str:
        return encode_frame("pong", {})

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except BACKING_SERVICE_ERRORS as error:
            # The app polls while its socket is closed, which needs no Redis.
            logger.warning("Closing the socket, because a backing service failed: %r", error)
            await self.close(SERVICE_UNAVAILABLE_CLOSE_CODE)
        except Disconnected:
            # Daphne raises this for a frame that is sent during the closing handshake.
            logger.debug("The socket closed before a frame was sent.")
        finally:
            self.channel_layer.close_channel(self.channel_name)

        # After a failure here, the subscriptions end at the channel layer's `group_expiry`.
        with suppress(*BACKING_SERVICE_ERRORS):
            async with asyncio.timeout(HANDLER_TIMEOUT_SECONDS):
                await self.set_topics(frozenset())

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method switches threads for every frame to close old database connections, which
        # `run_query` already does.
        async with asyncio.timeout(HANDLER_TIMEOUT_SECONDS):
            await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        device_token = await run_query(self.find_offered_token)
        if device_token is None:
            await self.close(ACCESS_DENIED_CLOSE_CODE)
            return

        self.device_token = device_token
        # Subscribing before the first read means that no change falls between the two.
        if await self.update_subscriptions():
            await self.accept(BEARER_SUBPROTOCOL)
            await self.send(await run_query(self.build_initial_frame))

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if await self.update_subscriptions():
            await self.send(self.build_heartbeat_frame())

    async def forward_frame(self, message: dict[str, str]) -> None:
        # A frame can already be queued for this consumer when its subscription ends.
        if message["topic"] in self.topics:
            await self.send(message["text"])

    async def recheck_access(self, message: dict[str, str]) -> None:
        await self.update_subscriptions()

    async def update_subscriptions(self) -> bool:
        """Subscribe to the permitted topics. Close the socket and return False if there is none."""
        await self.set_topics(await run_query(self.list_permitted_topics))
        if not self.topics:
            await self.close(ACCESS_DENIED_CLOSE_CODE)
        return bool(self.topics)

    async def set_topics(self, topics: frozenset[str]) -> None:
        removed_topics, added_topics = self.topics - topics, topics - self.topics
        self.topics = topics
        if time.monotonic() >= self.renewal_deadline:
            self.renewal_deadline = time.monotonic() + SUBSCRIPTION_RENEWAL_SECONDS
            added_topics = topics
        for topic in removed_topics:
            await self.channel_layer.group_discard(topic, self.channel_name)
        for topic in added_topics:
            await self.channel_layer.group_add(topic, self.channel_name)

    def list_permitted_topics(self) -> frozenset[str]:
        topics = self.list_topics()
        access_topic = get_access_topic(self.device_token.profile_id)
        return frozenset({access_topic, *topics}) if topics else frozenset()

    def find_offered_token(self) -> DeviceToken | None:
        scheme, *tokens = self.scope.get("subprotocols") or [""]
        is_bearer = scheme == BEARER_SUBPROTOCOL and len(tokens) == 1
        return find_device_token(tokens[0]) if is_bearer else None


class MatchConsumer(AuthenticatedConsumer):
    """Sends the whole match on connect and after every change."""

    revision: int

    @property
    def match_id(self) -> UUID:
        match_id: UUID = self.scope["url_route"]["kwargs"]["match_id"]
        return match_id

    @cached_property
    def revision_query(self) -> QuerySet[Match, int]:
        """Built once, because building a queryset costs as much as running it."""
        return Match.objects.filter(
            id=self.match_id,
            group__memberships__left_at=None,
            group__memberships__profile__device_tokens=self.device_token,
        ).values_list("revision", flat=True)

    def list_topics(self) -> set[str]:
        revisions = list(self.revision_query.all())
        if not revisions:
            return set()
        self.revision = revisions[0]
        return {get_match_topic(self.match_id)}

    def build_initial_frame(self) -> str:
        match = get_match_for_member(match_id=self.match_id, profile=self.device_token.profile)
        return encode_frame("match", serialize_match(match))

    def build_heartbeat_frame(self) -> str:
        return encode_frame("pong", {"revision": self.revision})


class ProfileConsumer(AuthenticatedConsumer):
    """Sends the profile's notifications and the changes in its groups."""

    def list_topics(self) -> set[str]:
        # The outer join gives a profile without memberships one row of nulls.
        rows = DeviceToken.objects.filter(id=self.device_token.id).values_list(
            "profile__memberships__group_id", "profile__memberships__left_at"
        )
        if not rows:
            return set()
        group_topics = {
            get_group_topic(group_id) for group_id, left_at in rows if group_id and not left_at
        }
        return {get_profile_topic(self.device_token.profile_id), *group_topics}

    def build_initial_frame(self) -> str:
        return encode_frame("subscribed", {})

    async def update_subscriptions(self) -> bool:
        previous_topics = self.topics
        has_access = await super().update_subscriptions()
        if has_access and previous_topics and previous_topics != self.topics:
            await self.send(encode_frame("memberships_changed", {}))
        return has_access


async def refuse_socket(scope: Any, receive: Any, send: Any) -> None:
    await receive()
    await send({"type": "websocket.close"})


websocket_urlpatterns: list[Any] = [
    path("ws/matches/<uuid:match_id>", MatchConsumer.as_asgi()),
    path("ws/profile", ProfileConsumer.as_asgi()),
    re_path("", refuse_socket),
]

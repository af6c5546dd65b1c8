"""Messages to WebSocket consumers and Celery, sent when the current transaction commits.

Delivery is at most once, and a failure is logged without failing the request. Clients detect a
lost frame through the heartbeat.
"""

import asyncio
import json
import logging
from collections.abc import Callable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.core.serializers.json import DjangoJSONEncoder
from django.db import transaction
from kombu.exceptions import OperationalError as BrokerOperationalError
from redis.exceptions import RedisError

from chalkup.core.circuit_breaker import CircuitBreaker

logger = logging.getLogger(__name__)

# Bounds the delay that a Redis which never replies adds to a request. Python 3.11 can discard a
# cancellation that coincides with a write; the layer's `socket_timeout` then ends the call.
PUBLISH_TIMEOUT_SECONDS = 1

# A request holds its database connection while it publishes. If every request waited for the
# timeout, a Redis that never replies would exhaust the pool.
redis_circuit_breaker = CircuitBreaker(timeout_seconds=PUBLISH_TIMEOUT_SECONDS)


def get_match_topic(match_id: UUID) -> str:
    return f"match.{match_id}"


def get_group_topic(group_id: UUID) -> str:
    return f"group.{group_id}"


def get_profile_topic(profile_id: UUID) -> str:
    return f"profile.{profile_id}"


def get_access_topic(profile_id: UUID) -> str:
    return f"access.{profile_id}"


def encode_frame(frame_type: str, data: Any) -> str:
    return json.dumps({"type": frame_type, "data": data}, cls=DjangoJSONEncoder)


def publish_frame(*, topics: list[str], frame_type: str, data: Any) -> None:
    """Send `{type, data}` to every socket that subscribes to one of `topics`."""
    _send_on_commit(topics, {"type": "forward.frame", "text": encode_frame(frame_type, data)})


def publish_access_change(profile_id: UUID) -> None:
    """Make the profile's open sockets check their token and memberships again."""
    _send_on_commit([get_access_topic(profile_id)], {"type": "recheck.access"})


def publish_on_commit(publish: Callable[[], object]) -> None:
    """Call `publish`, which writes to Redis, after the commit, unless Redis has just failed."""

    def publish_or_log() -> None:
        try:
            redis_circuit_breaker.call(publish)
        except (RedisError, BrokerOperationalError, TimeoutError) as error:
            logger.error("Publishing to Redis failed: %r", error)

    transaction.on_commit(publish_or_log, robust=True)


def _send_on_commit(topics: list[str], message: dict[str, str]) -> None:
    async def send_message() -> None:
        channel_layer = channel_layers["default"]
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            for topic in topics:
                await channel_layer.group_send(topic, {**message, "topic": topic})

    publish_on_commit(lambda: async_to_sync(send_message)())

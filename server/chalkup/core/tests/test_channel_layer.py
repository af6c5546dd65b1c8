import asyncio
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from channels.layers import channel_layers
from redis.asyncio.client import Pipeline
from redis.exceptions import RedisError

from chalkup.core.channel_layer import MAX_BATCH_SIZE
from testing.sockets import TIMEOUT_SECONDS


@pytest.fixture
async def layer():
    layer = channel_layers.make_backend("default")
    yield layer
    await layer.close_pools()


@pytest.fixture
def topic():
    return uuid4().hex


async def subscribe_channel(layer, topic):
    channel = await layer.new_channel()
    await layer.group_add(topic, channel)
    return channel


async def receive_message(layer, channel):
    return await asyncio.wait_for(layer.receive(channel), TIMEOUT_SECONDS)


async def test_message_reaches_every_subscriber(layer, topic):
    channels = [await subscribe_channel(layer, topic) for _ in range(2)]

    await layer.group_send(topic, {"type": "test"})

    assert [await receive_message(layer, channel) for channel in channels] == [{"type": "test"}] * 2


async def test_backlog_longer_than_a_batch_arrives_in_order(layer, topic):
    channel = await layer.new_channel()
    # The messages wait in Redis until the next new channel restarts the reader.
    layer.reader.cancel()
    await layer.group_add(topic, channel)
    indexes = list(range(2 * MAX_BATCH_SIZE))
    for index in indexes:
        await layer.group_send(topic, {"index": index})

    await layer.new_channel()

    assert [(await receive_message(layer, channel))["index"] for _ in indexes] == indexes


async def test_direct_message_reaches_its_channel(layer):
    channel = await layer.new_channel()

    await layer.send(channel, {"type": "test"})

    assert await receive_message(layer, channel) == {"type": "test"}


async def test_message_for_a_closed_channel_is_discarded(layer, topic):
    closed_channel = await subscribe_channel(layer, topic)
    open_channel = await subscribe_channel(layer, topic)
    layer.close_channel(closed_channel)

    await layer.group_send(topic, {"type": "test"})
    await receive_message(layer, open_channel)

    assert list(layer.queue_by_channel) == [open_channel]


async def test_redis_failure_reaches_every_channel(layer, monkeypatch):
    monkeypatch.setattr(Pipeline, "execute", AsyncMock(side_effect=RedisError))
    channels = [await layer.new_channel() for _ in range(2)]

    for channel in channels:
        with pytest.raises(RedisError):
            await receive_message(layer, channel)


async def test_new_channel_receives_after_a_redis_failure(layer, topic, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(Pipeline, "execute", AsyncMock(side_effect=RedisError))
        await layer.new_channel()
        await layer.reader
    channel = await subscribe_channel(layer, topic)

    await layer.group_send(topic, {"type": "test"})

    assert await receive_message(layer, channel) == {"type": "test"}

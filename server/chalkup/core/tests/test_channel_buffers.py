import asyncio
from unittest.mock import patch

from chalkup.core.channel_layer import CancellableChannelLayer


async def test_cancelled_receive_releases_the_channels_buffer():
    layer = CancellableChannelLayer()
    is_reading = asyncio.Event()

    async def block_on_redis(channel):
        is_reading.set()
        await asyncio.Future()

    with patch.object(layer, "receive_single", block_on_redis):
        task = asyncio.create_task(layer.receive(await layer.new_channel()))
        await is_reading.wait()
        task.cancel()
        await asyncio.wait([task])

    assert layer.receive_buffer == {}

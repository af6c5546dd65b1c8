import asyncio

from channels.layers import channel_layers

from testing.sockets import TIMEOUT_SECONDS

# Enough event loop iterations for `receive` to connect and write its commands.
MAX_ITERATION_COUNT = 60


async def test_receive_ends_whenever_it_is_cancelled():
    channel_layer = channel_layers.make_backend("default")
    channel_name = await channel_layer.new_channel()

    for iteration_count in range(MAX_ITERATION_COUNT):
        # This leaves an open connection in the pool, as a running server has.
        await channel_layer.group_discard("unused", channel_name)
        task = asyncio.create_task(channel_layer.receive(channel_name))
        for _ in range(iteration_count):
            await asyncio.sleep(0)

        task.cancel()
        await asyncio.wait([task], timeout=TIMEOUT_SECONDS)

        assert task.cancelled(), f"iteration_count={iteration_count}"
    await channel_layer.close_pools()

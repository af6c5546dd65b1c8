"""The Redis channel layer, with calls that end and release their memory when they are cancelled.

redis-py writes each command inside `asyncio.wait_for`. Before Python 3.12, that function discards
a cancellation which arrives just as the write completes, and the call continues. A consumer that
closes at that moment would wait in `receive` until Daphne kills it.
"""

import asyncio
from collections.abc import Coroutine
from typing import Any, TypeVar

from channels_redis.core import RedisChannelLayer

CANCEL_INTERVAL_SECONDS = 0.05

Result = TypeVar("Result")


class CancellableChannelLayer(RedisChannelLayer):
    async def receive(self, channel: str) -> Any:
        try:
            return await run_cancellably(super().receive(channel))
        except asyncio.CancelledError:
            # The consumer has closed. The base class would keep its buffer for ever, and creates
            # it again for a message that is already in Redis, for up to `expiry` seconds.
            self.receive_buffer.pop(channel, None)
            loop = asyncio.get_running_loop()
            loop.call_later(self.expiry, self.receive_buffer.pop, channel, None)
            raise

    async def group_send(self, group: str, message: dict[str, Any]) -> None:
        await run_cancellably(super().group_send(group, message))


async def run_cancellably(coroutine: Coroutine[Any, Any, Result]) -> Result:
    """Await `coroutine`. If the caller is cancelled, cancel `coroutine` until it ends."""
    task = asyncio.create_task(coroutine)
    try:
        return await asyncio.shield(task)
    finally:
        while task.cancel():
            await asyncio.wait([task], timeout=CANCEL_INTERVAL_SECONDS)

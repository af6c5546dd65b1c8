"""The Redis channel layer, with one reader for all the consumers of a process.

In the base class the consumers take turns to read, at four Redis commands a message, which
limits the throughput of a loaded process.
"""

import asyncio
from typing import Any

from channels_redis.core import RedisChannelLayer

# Shorter than the `socket_timeout` in the settings, which detects a Redis that does not reply.
BLOCKING_READ_TIMEOUT_SECONDS = 2
MAX_BATCH_SIZE = 100


class SingleReaderChannelLayer(RedisChannelLayer):
    """Supports one Redis host. The owner of a channel must call `close_channel`."""

    def __init__(self, **config: Any) -> None:
        super().__init__(**config)
        self.queue_by_channel: dict[str, asyncio.Queue[Any]] = {}
        self.reader: asyncio.Task[None] | None = None

    async def new_channel(self, prefix: str = "specific") -> str:
        channel: str = await super().new_channel(prefix)
        self.queue_by_channel[channel] = asyncio.Queue()
        if self.reader is None or self.reader.done():
            redis_key = self.prefix + self.non_local_name(channel)
            self.reader = asyncio.create_task(self._distribute_messages(redis_key))
        return channel

    def close_channel(self, channel: str) -> None:
        del self.queue_by_channel[channel]

    async def receive(self, channel: str) -> Any:
        """Return the channel's next message, or raise the error that stopped the reader."""
        item = await self.queue_by_channel[channel].get()
        if isinstance(item, Exception):
            raise item
        return item

    async def _distribute_messages(self, redis_key: str) -> None:
        try:
            while self.queue_by_channel:
                for message in await self._pop_messages(redis_key):
                    self._enqueue_message(message)
        except Exception as error:
            # Messages and subscriptions may be lost, so every consumer has to reconnect.
            for queue in self.queue_by_channel.values():
                queue.put_nowait(error)

    def _enqueue_message(self, message: dict[str, Any]) -> None:
        # `group_send` addresses a list of channels, and `send` a single one.
        recipients = message.pop("__asgi_channel__")
        for channel in recipients if isinstance(recipients, list) else [recipients]:
            if channel in self.queue_by_channel:
                self.queue_by_channel[channel].put_nowait(message)

    async def _pop_messages(self, redis_key: str) -> list[dict[str, Any]]:
        """Wait for a message, and take the backlog behind it in the same round trip."""
        pipeline = self.connection(0).pipeline(transaction=False)
        pipeline.bzpopmin(redis_key, timeout=BLOCKING_READ_TIMEOUT_SECONDS)
        pipeline.zpopmin(redis_key, MAX_BATCH_SIZE)
        first_entry, backlog = await pipeline.execute()
        entries = [first_entry[1:], *backlog] if first_entry else backlog
        return [self.deserialize(content) for content, _score in entries]

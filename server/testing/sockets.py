"""A WebSocket client for the real ASGI application and the Redis channel layer."""

from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application

TIMEOUT_SECONDS = 10


async def run_sync(function, *args, **kwargs):
    """Call a function that uses the database from an async test."""
    return await database_sync_to_async(function)(*args, **kwargs)


class SocketClient(WebsocketCommunicator):
    def __init__(self, path, *, subprotocols):
        super().__init__(application, path, subprotocols=subprotocols)

    async def receive_frame(self):
        return await self.receive_json_from(TIMEOUT_SECONDS)

    async def receive_until(self, frame_type):
        """Return the frames up to and including the first one of `frame_type`."""
        frames = [await self.receive_frame()]
        while frames[-1]["type"] != frame_type:
            frames.append(await self.receive_frame())
        return frames

    async def receive_close_code(self):
        """Return the close code. The next message must be the close, and not a frame."""
        message = await self.receive_output(TIMEOUT_SECONDS)
        assert message["type"] == "websocket.close", message
        return message["code"]

    async def send_heartbeat(self):
        await self.send_json_to({"type": "ping"})

"""ASGI middleware that gives each HTTP request and WebSocket an id, and logs its outcome."""

import logging
import re
import time
from typing import Any
from urllib.parse import quote
from uuid import uuid4

from chalkup.core.logs import current_request_id

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = b"x-request-id"
REQUEST_ID_PATTERN = re.compile(rb"[A-Za-z0-9-]{8,64}")


class RequestLoggingMiddleware:
    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        request_id = _get_request_id(scope)
        start_time = time.perf_counter()

        def log_outcome(outcome: object) -> None:
            duration_ms = (time.perf_counter() - start_time) * 1000
            # The query string is left out, because it holds the caller's input.
            method, path = scope.get("method", "WS"), quote(scope["path"], safe="/@")
            logger.info("%s %s %s %.0f ms", method, path, outcome, duration_ms)

        async def send_and_log(message: dict[str, Any]) -> None:
            match message["type"]:
                case "http.response.start":
                    headers = [*message["headers"], (REQUEST_ID_HEADER, request_id.encode())]
                    message = {**message, "headers": headers}
                    log_outcome(message["status"])
                case "websocket.accept":
                    log_outcome("accepted")
                case "websocket.close":
                    log_outcome(f"closed with {message.get('code', 1000)}")
            await send(message)

        context_token = current_request_id.set(request_id)
        try:
            await self.application(scope, receive, send_and_log)
        finally:
            current_request_id.reset(context_token)


def _get_request_id(scope: dict[str, Any]) -> str:
    """Return the id that the proxy assigned if it is well formed, and otherwise a new one."""
    header_value: bytes = dict(scope["headers"]).get(REQUEST_ID_HEADER, b"")
    return header_value.decode() if REQUEST_ID_PATTERN.fullmatch(header_value) else uuid4().hex

"""Log lines that carry the request id and no personal data."""

import logging
import re
from contextvars import ContextVar

# The id of the HTTP request or WebSocket that is being served, or that queued the running task.
current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")

# Exception messages quote input: SMTP errors name the recipient, and the DETAIL line of a
# PostgreSQL error lists the values of a row.
SENSITIVE_TEXT_PATTERN = re.compile(r"[^\s@<>\"(]{1,64}@[\w.-]+|(?<=DETAIL:  ).*")


class LogFormatter(logging.Formatter):
    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s")

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        return SENSITIVE_TEXT_PATTERN.sub("[redacted]", super().format(record))

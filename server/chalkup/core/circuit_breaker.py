import time
from collections.abc import Callable


class CircuitBreaker:
    """Skips calls for `open_seconds` after one fails, then lets a single call try again."""

    def __init__(self, *, open_seconds: float, clock: Callable[[], float] = time.monotonic) -> None:
        self.open_seconds = open_seconds
        self.clock = clock
        self.retry_time: float | None = None

    def call(self, function: Callable[[], object]) -> None:
        if self.retry_time is not None:
            if self.clock() < self.retry_time:
                return
            self._open()

        try:
            function()
        except Exception:
            self._open()
            raise
        self.retry_time = None

    def _open(self) -> None:
        self.retry_time = self.clock() + self.open_seconds

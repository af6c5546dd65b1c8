import time
from collections.abc import Callable


class CircuitBreaker:
    """Stops callers from each waiting for a service that does not reply.

    After a call that took `timeout_seconds` or more to fail, calls are skipped for as long again,
    and then a single call tries again. A call that fails at once costs nothing, and skips none.
    """

    def __init__(
        self, *, timeout_seconds: float, clock: Callable[[], float] = time.monotonic
    ) -> None:
        self.timeout_seconds = timeout_seconds
        self.clock = clock
        self.retry_time: float | None = None

    def call(self, function: Callable[[], object]) -> None:
        start_time = self.clock()
        if self.retry_time is not None:
            if start_time < self.retry_time:
                return
            self.retry_time = start_time + self.timeout_seconds

        try:
            function()
        except Exception:
            end_time = self.clock()
            has_timed_out = end_time - start_time >= self.timeout_seconds
            self.retry_time = end_time + self.timeout_seconds if has_timed_out else None
            raise
        self.retry_time = None

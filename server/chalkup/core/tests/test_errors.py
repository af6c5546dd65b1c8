import pytest

from chalkup.core.errors import RateLimitedError


@pytest.mark.parametrize(
    ("seconds", "expected_duration"),
    [(1, "a minute"), (60, "a minute"), (61, "2 minutes"), (900, "15 minutes"), (7200, "2 hours")],
)
def test_rate_limit_message_rounds_the_delay_up(seconds, expected_duration):
    error = RateLimitedError(retry_after_seconds=seconds)

    assert error.message == f"Too many tries. Try again in {expected_duration}."

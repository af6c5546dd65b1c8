from unittest.mock import Mock

import pytest

from chalkup.core.circuit_breaker import CircuitBreaker


@pytest.fixture
def breaker():
    """A breaker that opened at time 0, for 5 seconds."""
    breaker = CircuitBreaker(open_seconds=5, clock=Mock(return_value=0))
    with pytest.raises(TimeoutError):
        breaker.call(Mock(side_effect=TimeoutError))
    return breaker


def test_open_breaker_skips_calls(breaker):
    function = Mock()
    breaker.clock.return_value = 4

    breaker.call(function)

    function.assert_not_called()


def test_other_calls_are_skipped_during_the_trial_call(breaker):
    concurrent_function = Mock()
    breaker.clock.return_value = 5

    breaker.call(lambda: breaker.call(concurrent_function))

    concurrent_function.assert_not_called()


def test_successful_trial_call_closes_the_breaker(breaker):
    function = Mock()
    breaker.clock.return_value = 5

    breaker.call(function)
    breaker.call(function)

    assert function.call_count == 2

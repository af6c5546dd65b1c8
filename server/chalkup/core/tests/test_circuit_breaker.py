from unittest.mock import Mock

import pytest

from chalkup.core.circuit_breaker import CircuitBreaker


@pytest.fixture
def breaker():
    return CircuitBreaker(timeout_seconds=5, clock=Mock(return_value=0))


def fail_call(breaker, *, duration_seconds):
    def raise_error():
        breaker.clock.return_value += duration_seconds
        raise ConnectionError

    with pytest.raises(ConnectionError):
        breaker.call(raise_error)


def is_call_skipped(breaker):
    function = Mock()
    breaker.call(function)
    return not function.called


def test_calls_are_skipped_after_a_timeout(breaker):
    fail_call(breaker, duration_seconds=5)
    breaker.clock.return_value += 4

    assert is_call_skipped(breaker)


def test_immediate_failure_skips_no_call(breaker):
    fail_call(breaker, duration_seconds=0)

    assert not is_call_skipped(breaker)


def test_other_calls_are_skipped_during_the_trial_call(breaker):
    concurrent_results = []
    fail_call(breaker, duration_seconds=5)
    breaker.clock.return_value += 5

    breaker.call(lambda: concurrent_results.append(is_call_skipped(breaker)))

    assert concurrent_results == [True]


def test_calls_resume_after_a_successful_trial_call(breaker):
    fail_call(breaker, duration_seconds=5)
    breaker.clock.return_value += 5

    breaker.call(Mock())

    assert not is_call_skipped(breaker)

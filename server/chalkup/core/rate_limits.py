import time

from django.conf import settings
from django.core.cache import cache
from django.utils.crypto import salted_hmac

from chalkup.core.errors import RateLimitedError


def enforce_rate_limit(*, scope: str, key: str) -> None:
    """Count one request for `key` in the current fixed window of `settings.RATE_LIMITS[scope]`."""
    if scope not in settings.RATE_LIMITS:
        return

    max_request_count, window = settings.RATE_LIMITS[scope]
    window_seconds = int(window.total_seconds())
    window_index, elapsed_seconds = divmod(int(time.time()), window_seconds)
    # The digest keeps e-mail and IP addresses out of Redis.
    cache_key = f"rate-limit:{window_index}:{salted_hmac(scope, key).hexdigest()}"

    cache.add(cache_key, 0, timeout=window_seconds)
    if cache.incr(cache_key) > max_request_count:
        raise RateLimitedError(retry_after_seconds=window_seconds - elapsed_seconds)

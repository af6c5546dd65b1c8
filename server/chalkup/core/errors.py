"""Refusals that the API reports as `{"error": {"code", "message"}}`. Players read `message`."""

import math
from http import HTTPStatus


class DomainError(Exception):
    status_code: HTTPStatus
    code: str
    message: str

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.message)


class InvalidInputError(DomainError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "invalid_input"

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message)
        self.field_name = field_name


class ForbiddenError(DomainError):
    """Base class of refusals that depend on the caller's role or plan."""

    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "This isn’t available. It may have been removed, or you may have left its group."


class ConflictError(DomainError):
    """Base class of refusals that depend on the current state of a resource."""

    status_code = HTTPStatus.CONFLICT


class RateLimitedError(DomainError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(f"Too many tries. Try again in {_format_delay(retry_after_seconds)}.")
        self.retry_after_seconds = retry_after_seconds


class ServiceUnavailableError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "Chalkup can’t do that right now. Try again in a moment."


def _format_delay(seconds: int) -> str:
    minute_count = math.ceil(seconds / 60)
    if minute_count > 60:
        return f"{math.ceil(minute_count / 60)} hours"
    return "a minute" if minute_count == 1 else f"{minute_count} minutes"

"""Refusals that the API reports as `{"error": {"code", "message"}}`. Players read `message`."""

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
        minute_count = retry_after_seconds // 60 + 1
        duration = "a minute" if minute_count == 1 else f"{minute_count} minutes"
        super().__init__(f"Too many tries. Try again in {duration}.")
        self.retry_after_seconds = retry_after_seconds


class ServiceUnavailableError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "Chalkup can’t do that right now. Try again in a moment."

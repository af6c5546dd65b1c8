"""HTTP calls to the stores and the sign-in providers."""

import logging
from collections.abc import Collection
from http import HTTPStatus
from typing import Any

import requests

from chalkup.core.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

# Two calls in sequence must end before the app's 10-second timeout.
REQUEST_TIMEOUT_SECONDS = 4


class ExternalServiceError(ServiceUnavailableError):
    """The service gave no usable response, so nothing is known about the request's subject."""

    def __init__(self, service_name: str, *, cause: object) -> None:
        logger.warning("A call to %s failed: %s", service_name, cause)
        super().__init__(f"Chalkup can’t reach {service_name} right now. Try again in a moment.")


def call_service(
    service_name: str,
    method: str,
    url: str,
    *,
    expected_error_statuses: Collection[HTTPStatus] = (),
    **request_options: Any,
) -> tuple[int, dict[str, Any]]:
    """Return the status code and JSON body of a success or of one of `expected_error_statuses`."""
    try:
        response = requests.request(method, url, timeout=REQUEST_TIMEOUT_SECONDS, **request_options)
        if response.status_code in expected_error_statuses:
            return response.status_code, {}
        if not response.ok:
            raise ExternalServiceError(service_name, cause=f"status {response.status_code}")
        return response.status_code, response.json() if response.content else {}
    except requests.RequestException as error:
        # The exception's text holds the URL, which can hold a purchase token.
        raise ExternalServiceError(service_name, cause=type(error).__name__) from None

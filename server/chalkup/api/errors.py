"""Turns every failure into `{"error": {"code", "message", "fields"?, "reason"?}}`."""

import logging
from http import HTTPStatus
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import OperationalError as DatabaseOperationalError
from django.http import HttpRequest, JsonResponse
from kombu.exceptions import OperationalError as BrokerOperationalError
from redis.exceptions import RedisError
from rest_framework import exceptions

from chalkup.billing.errors import SubscriptionRequiredError
from chalkup.core.errors import (
    DomainError,
    InvalidInputError,
    NotFoundError,
    RateLimitedError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)

MALFORMED_REQUEST_MESSAGE = "Chalkup couldn’t read that request."


def handle_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    match exception:
        case InvalidInputError():
            return _build_validation_response({exception.field_name: [exception.message]})
        case RateLimitedError():
            response = _build_domain_response(exception)
            response["Retry-After"] = exception.retry_after_seconds
            return response
        case SubscriptionRequiredError():
            return _build_domain_response(exception, reason=exception.reason)
        case DomainError():
            return _build_domain_response(exception)
        case exceptions.ValidationError():
            return _build_validation_response(exception.detail)
        case exceptions.ParseError() | DjangoValidationError():
            return _build_validation_response([MALFORMED_REQUEST_MESSAGE])
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            response = _build_response(
                HTTPStatus.UNAUTHORIZED, "not_authenticated", "Sign in to continue."
            )
            response["WWW-Authenticate"] = "Bearer"
            return response
        case exceptions.APIException():
            return _build_response(exception.status_code, exception.default_code, str(exception))
        case RequestDataTooBig():
            return _build_response(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", "That is too much to send."
            )
        case DatabaseOperationalError() | RedisError() | BrokerOperationalError():
            logger.error("A backing service failed: %r", exception)
            return _build_domain_response(ServiceUnavailableError())
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_validation_response([MALFORMED_REQUEST_MESSAGE])


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_domain_response(NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _build_response(
        HTTPStatus.INTERNAL_SERVER_ERROR, "server_error", "Something went wrong. Try again."
    )


def _build_response(status_code: int, code: str, message: str, **extra: Any) -> JsonResponse:
    return JsonResponse({"error": {"code": code, "message": message, **extra}}, status=status_code)


def _build_domain_response(error: DomainError, **extra: Any) -> JsonResponse:
    return _build_response(error.status_code, error.code, error.message, **extra)


def _build_validation_response(detail: Any) -> JsonResponse:
    detail_by_field = detail if isinstance(detail, dict) else {"non_field_errors": detail}
    fields = {name: _flatten_messages(messages) for name, messages in detail_by_field.items()}
    first_message = _flatten_messages(fields)[0]
    return _build_response(
        HTTPStatus.BAD_REQUEST, InvalidInputError.code, first_message, fields=fields
    )


def _flatten_messages(detail: Any) -> list[str]:
    if isinstance(detail, str):
        return [detail]
    children = detail.values() if isinstance(detail, dict) else detail
    return [message for child in children for message in _flatten_messages(child)]

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.urls import URLPattern, path
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.accounts.models import Profile
from chalkup.api.base import ApiView
from chalkup.core.serializers import Serializer


@dataclass(frozen=True)
class ActionResource:
    """A resource whose actions each call one service and answer with the changed resource."""

    path_prefix: str
    response_serializer: type[Serializer]
    # Returns the response body for the service's result and the caller.
    serialize: Callable[[Any, Profile], Any]

    def build_route(
        self,
        action: str,
        service: Callable[..., Any],
        body_serializer: type[Serializer] | None = None,
    ) -> URLPattern:
        """Return `POST <path_prefix>/<action>`, which passes its path ids and body to `service`."""
        serialize = self.serialize

        class ActionView(ApiView):
            @extend_schema(
                operation_id=service.__name__,
                request=body_serializer,
                responses=self.response_serializer,
            )
            def post(self, request: Request, **path_ids: UUID) -> Response:
                body = self.validate_body(body_serializer) if body_serializer else {}
                result = service(profile=self.profile, **path_ids, **body)
                return Response(serialize(result, self.profile))

        return path(f"{self.path_prefix}/{action}", ActionView.as_view())

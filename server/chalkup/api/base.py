from collections.abc import Callable
from typing import Any, cast

from django.db import DataError
from django.db.models import Model, QuerySet
from drf_spectacular.utils import inline_serializer
from rest_framework import serializers
from rest_framework.exceptions import NotFound, ParseError
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from chalkup.accounts.models import Profile
from chalkup.core.serializers import Serializer

PAGE_SIZE = 20


class ApiView(APIView):
    """A view validates its input, calls one service or selector, and serializes the result."""

    @property
    def profile(self) -> Profile:
        return cast(Profile, self.request.user)

    @property
    def ip_address(self) -> str:
        return BaseThrottle().get_ident(self.request) or ""

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        # Reading `body` enforces `DATA_UPLOAD_MAX_MEMORY_SIZE`, also where a route ignores it.
        _ = request.body
        super().initial(request, *args, **kwargs)

    def validate_body(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        if not isinstance(self.request.data, dict):
            raise ParseError("The body is not a JSON object.")
        return _validate_data(serializer_class, self.request.data)

    def validate_query(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        return _validate_data(serializer_class, self.request.query_params.dict())

    def build_page_response(
        self, queryset: QuerySet[Model], *, ordering: str, serialize: Callable[[list[Any]], Any]
    ) -> Response:
        """Respond with the page that `?cursor=` selects, and the URL of the next page."""
        paginator = CursorPagination()
        paginator.page_size = PAGE_SIZE
        # `id` keeps the order of equal values the same on every page.
        paginator.ordering = (ordering, "id")
        try:
            page = paginator.paginate_queryset(queryset, self.request) or []
        except (NotFound, DataError):
            raise ParseError("The cursor is malformed or out of range.") from None
        return Response({"results": serialize(page), "next": paginator.get_next_link()})


class PublicApiView(ApiView):
    authentication_classes = []
    permission_classes = []


class CursorQuerySerializer(Serializer):
    cursor = serializers.CharField(required=False)


def build_page_schema(name: str, item_serializer: type[Serializer]) -> Any:
    fields: dict[str, Any] = {
        "results": item_serializer(many=True),
        "next": serializers.URLField(allow_null=True),
    }
    return inline_serializer(name, fields)


def _validate_data(serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)

from django.core.cache import cache
from django.db import connection
from django.urls import path
from drf_spectacular.utils import extend_schema
from redis.exceptions import RedisError
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chalkup.api.base import PublicApiView
from chalkup.core.serializers import Serializer


class HealthSerializer(Serializer):
    database = serializers.ChoiceField(["ok"])
    redis = serializers.ChoiceField(["ok", "unavailable"])


class HealthView(PublicApiView):
    @extend_schema(operation_id="get_health", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answer 200 while PostgreSQL answers, and report Redis in the body."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"database": "ok", "redis": _get_redis_status()})


def _get_redis_status() -> str:
    try:
        cache.get("health")
    except RedisError:
        return "unavailable"
    return "ok"


urlpatterns = [path("health", HealthView.as_view())]

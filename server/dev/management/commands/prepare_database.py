import os
import re
from typing import Any

import psycopg
from django.core.cache import cache
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from redis.exceptions import RedisError

from dev.databases import create_database_if_missing

# A password in the URL's user information or in its query.
PASSWORD_PATTERNS = [r"(://[^:/@]*:).*(?=@)", r"([?&]password=)[^&]*"]


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, and migrate it."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database_if_missing()
        except psycopg.Error as error:
            raise CommandError(describe_failure("PostgreSQL", "DATABASE_URL", error)) from error
        try:
            cache.get("health")
        except RedisError as error:
            raise CommandError(describe_failure("Redis", "REDIS_URL", error)) from error
        call_command("migrate", verbosity=0)


def describe_failure(service_name: str, variable_name: str, error: Exception) -> str:
    url = os.environ[variable_name]
    for pattern in PASSWORD_PATTERNS:
        url = re.sub(pattern, r"\1***", url)
    reason = str(error).partition("\n")[0]
    return f"Cannot use {service_name} at {variable_name}={url} ({reason})"

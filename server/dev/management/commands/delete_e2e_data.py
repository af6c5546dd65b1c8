from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError
from redis import Redis

from dev.databases import drop_database, get_database_name

DATABASE_NAME_SUFFIX = "_e2e"
# The keys of Channels and Celery. FLUSHDB could delete another program's data.
REDIS_KEY_PATTERNS = ["asgi*", "celery*", "_kombu*", "unacked*"]


class Command(BaseCommand):
    help = "Drop the end-to-end database, and delete its queued tasks and socket subscriptions."

    def handle(self, *args: Any, **options: Any) -> None:
        name = get_database_name()
        if not name.endswith(DATABASE_NAME_SUFFIX):
            raise CommandError(f"Database name {name!r} must end with {DATABASE_NAME_SUFFIX!r}.")

        drop_database()
        with Redis.from_url(settings.REDIS_URL) as redis:
            for pattern in REDIS_KEY_PATTERNS:
                for key in redis.scan_iter(pattern):
                    redis.delete(key)

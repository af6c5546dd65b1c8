from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.core.management.base import BaseCommand, CommandError

from config import celery_app
from dev.databases import drop_database, get_database_name

DATABASE_NAME_SUFFIX = "_e2e"


class Command(BaseCommand):
    help = "Drop the end-to-end database, and delete its queued tasks and socket subscriptions."

    def handle(self, *args: Any, **options: Any) -> None:
        name = get_database_name()
        if not name.endswith(DATABASE_NAME_SUFFIX):
            raise CommandError(f"Database name {name!r} must end with {DATABASE_NAME_SUFFIX!r}.")

        drop_database()
        celery_app.control.purge()
        async_to_sync(channel_layers["default"].flush)()

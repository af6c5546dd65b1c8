from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from chalkup.groups.models import Group
from chalkup.stats.services import rebuild_group_stats


class Command(BaseCommand):
    help = "Rebuild a group's stat lines and divisions from its confirmed matches."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("group_id", type=UUID)

    def handle(self, *args: Any, group_id: UUID, **options: Any) -> None:
        if not Group.objects.filter(id=group_id).exists():
            raise CommandError(f"No group has group_id={group_id}.")
        rebuild_group_stats(group_id=group_id)
        self.stdout.write(f"Rebuilt the stats of group {group_id}.")

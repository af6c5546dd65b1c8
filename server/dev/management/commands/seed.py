from datetime import timedelta
from typing import Any
from unittest import mock

from django.core.management.base import BaseCommand
from django.db import transaction
from django.utils import timezone

from chalkup.accounts.models import Profile
from chalkup.notifications.models import Notification
from dev.seed.groups import create_riverside_club, create_thursday_pool
from dev.seed.open_matches import create_open_matches
from dev.seed.players import create_players, get_email
from dev.seed.timeline import open_timeline
from dev.seed.tournaments import create_tournaments

UNREAD_NOTIFICATION_MAX_AGE = timedelta(hours=2)


class Command(BaseCommand):
    help = "Create the sample players, groups, matches and tournaments, unless they exist."

    def handle(self, *args: Any, **options: Any) -> None:
        # Dan has no test login, so only the seed creates his profile.
        if Profile.objects.filter(email=get_email("dan")).exists():
            return

        self.stdout.write("Seeding the sample groups…")
        # On-commit hooks publish socket frames and queue tasks, which past events do not need.
        with mock.patch.object(transaction, "on_commit"), transaction.atomic():
            with open_timeline() as timeline:
                timeline.move_before_present(timedelta(weeks=16))
                create_players()
                thursday_pool = create_thursday_pool(timeline)
                riverside_club = create_riverside_club(timeline)
                create_open_matches(timeline, thursday_pool)
                create_tournaments(
                    timeline, thursday_pool=thursday_pool, riverside_club=riverside_club
                )

            read_before = timezone.now() - UNREAD_NOTIFICATION_MAX_AGE
            Notification.objects.filter(created_at__lt=read_before).update(read=True)

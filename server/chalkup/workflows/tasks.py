import logging

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from chalkup.groups.access import lock_groups
from chalkup.matches.access import lock_matches
from chalkup.matches.models import AUTO_CONFIRM_DELAY, Match, MatchState
from chalkup.workflows.match_results import finalize_result

logger = logging.getLogger(__name__)


@shared_task
def confirm_overdue_matches() -> None:
    overdue_matches = Match.objects.filter(
        state=MatchState.AWAITING_CONFIRM, ended_at__lte=timezone.now() - AUTO_CONFIRM_DELAY
    )
    for match_id, group_id in overdue_matches.order_by("ended_at").values_list("id", "group_id"):
        try:
            with transaction.atomic():
                lock_groups([group_id])
                # Empty if the match was disputed or changed since the scan.
                for match in lock_matches(overdue_matches.filter(id=match_id)):
                    finalize_result(match)
        except Exception:
            # The oldest match comes first in every run, so its failure must not block the rest.
            logger.exception("Automatic confirmation failed for match_id=%s", match_id)

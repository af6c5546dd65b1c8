from celery import shared_task
from django.db import transaction
from django.utils import timezone

from chalkup.groups.access import lock_groups
from chalkup.matches.access import lock_matches
from chalkup.matches.models import REQUEST_LIFETIME, CloseReason, Match, MatchState
from chalkup.matches.services.transitions import close_match


@shared_task
def expire_match_requests() -> None:
    expired_requests = Match.objects.filter(
        state=MatchState.PENDING_START,
        tournament_fixture_id=None,
        created_at__lte=timezone.now() - REQUEST_LIFETIME,
    )
    for group_id in set(expired_requests.values_list("group_id", flat=True)):
        with transaction.atomic():
            lock_groups([group_id])
            for match in lock_matches(expired_requests.filter(group_id=group_id)):
                close_match(match, reason=CloseReason.EXPIRED)

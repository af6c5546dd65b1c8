from datetime import timedelta
from unittest.mock import patch

import time_machine
from django.utils import timezone

from chalkup.workflows.tasks import confirm_overdue_matches
from testing.matches import finish_match, start_match


def test_failing_overdue_match_does_not_block_a_later_one(finished_match, group, admin, player_a):
    later_match = finish_match(start_match(group, admin, player_a))

    with (
        time_machine.travel(timezone.now() + timedelta(hours=49)),
        patch(
            "chalkup.workflows.match_results.add_result_to_stats", side_effect=[ValueError, None]
        ),
    ):
        confirm_overdue_matches()

    later_match.refresh_from_db()
    assert later_match.state == "confirmed"

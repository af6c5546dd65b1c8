"""Tells each player about their next fixture only."""

from typing import NamedTuple
from uuid import UUID

from chalkup.matches.models import MatchState
from chalkup.notifications.models import MessageKey
from chalkup.notifications.services import build_notifications, send_notifications
from chalkup.tournaments.engine.types import FixtureKey
from chalkup.tournaments.storage import StoredBracket


class NextMatch(NamedTuple):
    player_id: UUID
    match_id: UUID
    fixture_key: FixtureKey


def list_next_matches(stored: StoredBracket) -> set[NextMatch]:
    """Return each player's earliest undecided match, according to the rows."""
    next_match_by_player_id: dict[UUID, NextMatch] = {}
    for key, row in stored.row_by_key.items():
        if row.match_id and not row.decision:
            for player_id in row.player_ids:
                if player_id not in next_match_by_player_id:
                    next_match_by_player_id[player_id] = NextMatch(player_id, row.match_id, key)
    return set(next_match_by_player_id.values())


def notify_next_matches(stored: StoredBracket, next_matches: set[NextMatch]) -> None:
    """Notify the players of those `next_matches` that have not started."""
    notifications = []
    for player_id, match_id, key in next_matches:
        match = stored.match_by_key.get(key)
        if match is None or match.state == MatchState.PENDING_START:
            notifications += build_notifications(
                recipient_ids=[player_id],
                group_id=stored.tournament.group_id,
                message_key=MessageKey.FIXTURE_READY,
                ref_id=match_id,
                actor_id=None,
            )
    send_notifications(notifications)

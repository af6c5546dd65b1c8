"""What a notification says now: its actor, its subject and how it was resolved."""

from dataclasses import dataclass
from uuid import UUID

from django.db import models

from chalkup.groups.models import Membership
from chalkup.matches.models import CloseReason, Match, MatchState
from chalkup.matches.selectors import load_match_details
from chalkup.notifications.models import MessageKey, Notification
from chalkup.tournaments.models import Invitation, InvitationState, Tournament, TournamentState


class Outcome(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    CLOSED = "closed"
    WITHDRAWN = "withdrawn"
    STARTED = "started"
    CONFIRMED = "confirmed"
    DISPUTED = "disputed"
    REOPENED = "reopened"
    VOID = "void"
    SUPERSEDED = "superseded"


OUTCOME_BY_CLOSE_REASON: dict[str, Outcome] = {
    CloseReason.DECLINED: Outcome.DECLINED,
    CloseReason.EXPIRED: Outcome.EXPIRED,
}
OUTCOME_BY_RESULT_STATE: dict[str, Outcome] = {
    MatchState.CONFIRMED: Outcome.CONFIRMED,
    MatchState.DISPUTED: Outcome.DISPUTED,
    MatchState.VOID: Outcome.VOID,
}


@dataclass(frozen=True)
class NotificationDetails:
    """Exactly one of `match` and `tournament` is set. An admin's action has no `outcome`."""

    notification: Notification
    actor: Membership | None
    match: Match | None
    tournament: Tournament | None
    outcome: Outcome | None


def load_notification_details(
    notifications: list[Notification], *, profile_id: UUID
) -> list[NotificationDetails]:
    """Describe rows of `list_notifications(profile_id)`, in a constant number of queries."""
    ref_ids = {notification.ref_id for notification in notifications}
    matches = load_match_details(Match.objects.filter(id__in=ref_ids))
    invitations = Invitation.objects.select_related("tournament").filter(
        tournament_id__in=ref_ids, profile_id=profile_id
    )
    actors = Membership.objects.select_related("profile").filter(
        group_id__in={notification.group_id for notification in notifications},
        profile_id__in={notification.actor_id for notification in notifications},
    )
    match_by_id = {match.id: match for match in matches}
    invitation_by_ref_id = {invitation.tournament_id: invitation for invitation in invitations}
    actor_by_key: dict[tuple[UUID, UUID | None], Membership] = {
        (actor.group_id, actor.profile_id): actor for actor in actors
    }

    def describe_notification(notification: Notification) -> NotificationDetails:
        match, tournament = None, None
        outcome: Outcome | None
        if notification.message_key == MessageKey.TOURNAMENT_INVITATION:
            invitation = invitation_by_ref_id[notification.ref_id]
            tournament, outcome = invitation.tournament, _get_invitation_outcome(invitation)
        else:
            match = match_by_id[notification.ref_id]
            outcome = _get_match_outcome(notification, match)
        return NotificationDetails(
            notification=notification,
            actor=actor_by_key.get((notification.group_id, notification.actor_id)),
            match=match,
            tournament=tournament,
            outcome=Outcome.SUPERSEDED if outcome and notification.is_superseded else outcome,
        )

    return [describe_notification(notification) for notification in notifications]


def _get_invitation_outcome(invitation: Invitation) -> Outcome:
    if invitation.tournament.state == TournamentState.CANCELLED:
        return Outcome.CANCELLED
    if invitation.is_withdrawn:
        return Outcome.WITHDRAWN
    if invitation.is_closed:
        return Outcome.CLOSED
    return Outcome(InvitationState(invitation.state).value)


def _get_match_outcome(notification: Notification, match: Match) -> Outcome | None:
    match notification.message_key:
        case MessageKey.MATCH_REQUESTED:
            return _get_start_outcome(match, started_outcome=Outcome.ACCEPTED)
        case MessageKey.FIXTURE_READY:
            return _get_start_outcome(match, started_outcome=Outcome.STARTED)
        case MessageKey.CONFIRMATION_REQUESTED if match.state == MatchState.AWAITING_CONFIRM:
            is_player_a = notification.profile_id == match.player_a_id
            has_confirmed = match.confirmed_a if is_player_a else match.confirmed_b
            return Outcome.CONFIRMED if has_confirmed else Outcome.PENDING
        case MessageKey.MATCH_DISPUTED if match.state == MatchState.DISPUTED:
            return Outcome.PENDING
        case MessageKey.CONFIRMATION_REQUESTED | MessageKey.MATCH_DISPUTED:
            return OUTCOME_BY_RESULT_STATE.get(match.state, Outcome.REOPENED)
    return None


def _get_start_outcome(match: Match, *, started_outcome: Outcome) -> Outcome:
    if match.state == MatchState.PENDING_START:
        return Outcome.PENDING
    if match.started_at is not None:
        return started_outcome
    return OUTCOME_BY_CLOSE_REASON.get(match.close_reason, Outcome.CANCELLED)

from chalkup.core.errors import ConflictError, ForbiddenError
from chalkup.tournaments.models import TournamentState

MESSAGE_BY_STATE: dict[str, str] = {
    TournamentState.INVITING: "This tournament hasn’t started yet.",
    TournamentState.RUNNING: "This tournament has already started.",
    TournamentState.FINISHED: "This tournament has finished.",
    TournamentState.CANCELLED: "This tournament has been cancelled.",
}


class InvalidTournamentStateError(ConflictError):
    code = "invalid_tournament_state"


class EntrantCountBelowMinimumError(ConflictError):
    code = "entrant_count_below_minimum"


class DependentMatchStartedError(ConflictError):
    code = "dependent_match_started"


class InvitationRequiredError(ForbiddenError):
    code = "invitation_required"
    message = "You aren’t invited to this tournament. An admin can invite you."


class OwnerSubscriptionRequiredError(ForbiddenError):
    code = "owner_subscription_required"

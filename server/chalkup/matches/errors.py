from chalkup.core.errors import ConflictError, ForbiddenError
from chalkup.matches.models import MatchState

MESSAGE_BY_STATE: dict[str, str] = {
    MatchState.PENDING_START: "This match hasn’t started yet.",
    MatchState.LIVE: "This match is still being played.",
    MatchState.AWAITING_CONFIRM: "This match is over and waiting to be confirmed.",
    MatchState.CONFIRMED: "This result has already been confirmed.",
    MatchState.DISPUTED: "This result is disputed and is with the admins.",
    MatchState.VOID: "This match has been voided.",
    MatchState.DECLINED: "This match request is no longer open.",
}


class ParticipantRequiredError(ForbiddenError):
    code = "participant_required"
    message = "Only the two players can do that."


class InvalidMatchStateError(ConflictError):
    code = "invalid_match_state"


class MatchNotLiveError(ConflictError):
    code = "match_not_live"


class RackConflictError(ConflictError):
    code = "rack_conflict"


class StaleScoreRevisionError(ConflictError):
    code = "stale_score_revision"
    message = "The score has just changed. Check it before you confirm."

"""What one entrant has to do next."""

from dataclasses import dataclass, replace

from django.db import models

from chalkup.matches.models import MatchState
from chalkup.tournaments.engine.labels import get_slot_sources
from chalkup.tournaments.engine.standings import count_lives
from chalkup.tournaments.engine.types import FixtureKey, Placeholder, SlotKey, TournamentType
from chalkup.tournaments.models import Invitation, InvitationState, TournamentState
from chalkup.tournaments.selectors import TournamentDetails
from chalkup.tournaments.storage import MatchSummary, StoredBracket


class StepKind(models.TextChoices):
    INVITED = "invited"
    WAIT_FOR_START = "wait_for_start"
    PLAY = "play"
    LIVE = "live"
    CONFIRM = "confirm"
    WAIT_FOR_CONFIRMATION = "wait_for_confirmation"
    DISPUTED = "disputed"
    WAIT_FOR_MATCH = "wait_for_match"
    WAIT_FOR_GROUPS = "wait_for_groups"
    WITHDRAWN = "withdrawn"
    ELIMINATED = "eliminated"
    CHAMPION = "champion"


KIND_BY_MATCH_STATE: dict[str, StepKind] = {
    MatchState.PENDING_START: StepKind.PLAY,
    MatchState.LIVE: StepKind.LIVE,
    MatchState.DISPUTED: StepKind.DISPUTED,
}
# A group stage has several open matches for each entrant. The first kind here is the next step.
KIND_PRIORITY = [
    StepKind.LIVE,
    StepKind.CONFIRM,
    StepKind.PLAY,
    StepKind.WAIT_FOR_CONFIRMATION,
    StepKind.DISPUTED,
]


@dataclass(frozen=True)
class NextStep:
    kind: StepKind
    fixture_key: FixtureKey | None = None
    # A fixture with two players that has to be decided before `fixture_key` can be played.
    awaited_key: FixtureKey | None = None
    lives_left: int | None = None


def get_next_step(details: TournamentDetails, invitation: Invitation) -> NextStep | None:
    """Return None if the invitation is declined or the tournament is cancelled."""
    tournament, stored = details.tournament, details.stored_bracket
    if (
        invitation.state == InvitationState.DECLINED
        or tournament.state == TournamentState.CANCELLED
    ):
        return None
    if stored is None or invitation.seed is None:
        is_pending = invitation.state == InvitationState.PENDING
        return NextStep(StepKind.INVITED if is_pending else StepKind.WAIT_FOR_START)
    if invitation.profile_id == tournament.champion_id:
        return NextStep(StepKind.CHAMPION)
    if invitation.is_withdrawn:
        return NextStep(StepKind.WITHDRAWN)
    if invitation.final_rank:
        return NextStep(StepKind.ELIMINATED)

    step = _get_fixture_step(stored, invitation.seed)
    if tournament.type == TournamentType.DOUBLE_LIFE:
        return replace(step, lives_left=count_lives(stored.bracket)[invitation.seed])
    return step


def _get_fixture_step(stored: StoredBracket, seed: int) -> NextStep:
    fixtures = stored.bracket.fixtures
    keys = [key for key, item in fixtures.items() if item.decision is None and seed in item.slots]
    if not keys:
        return NextStep(StepKind.WAIT_FOR_GROUPS)
    if not fixtures[keys[0]].is_ready:
        return NextStep(StepKind.WAIT_FOR_MATCH, keys[0], _find_awaited_key(stored, keys[0]))

    kind_by_key = {
        key: _get_match_kind(stored.match_by_key[key], fixtures[key].slots.index(seed))
        for key in keys
    }
    key = min(keys, key=lambda key: KIND_PRIORITY.index(kind_by_key[key]))
    return NextStep(kind_by_key[key], key)


def _get_match_kind(match: MatchSummary, slot_index: int) -> StepKind:
    if match.state in KIND_BY_MATCH_STATE:
        return KIND_BY_MATCH_STATE[match.state]
    has_confirmed = (match.confirmed_a, match.confirmed_b)[slot_index]
    return StepKind.WAIT_FOR_CONFIRMATION if has_confirmed else StepKind.CONFIRM


def _find_awaited_key(stored: StoredBracket, key: FixtureKey | None) -> FixtureKey | None:
    """Follow pending slots back to the first fixture that has both of its players."""
    if key is None or stored.bracket.fixtures[key].is_ready:
        return key
    slot_key = SlotKey(key, stored.bracket.fixtures[key].slots.index(Placeholder.PENDING))
    return _find_awaited_key(stored, get_slot_sources(stored.bracket.layout)[slot_key].fixture_key)

"""The bracket's side of a fixture match's result.

The caller holds the group lock and has saved the match in the current transaction, which a
refusal here rolls back.
"""

from chalkup.matches.access import lock_matches
from chalkup.matches.errors import InvalidMatchStateError
from chalkup.matches.models import Match, MatchState
from chalkup.tournaments.engine.advancement import (
    list_dependent_keys,
    record_result,
    reset_result,
    withdraw_seeds,
)
from chalkup.tournaments.engine.types import FixtureKey
from chalkup.tournaments.errors import MESSAGE_BY_STATE, DependentMatchStartedError
from chalkup.tournaments.models import Tournament, TournamentState
from chalkup.tournaments.selectors import load_stored_bracket
from chalkup.tournaments.services.persistence import save_bracket
from chalkup.tournaments.storage import StoredBracket


def advance_fixture(match: Match) -> None:
    """Advance the players of a match that has become `confirmed`."""
    stored, key = _load_fixture(match)
    record_result(stored.bracket, key, (match.score_a, match.score_b))
    save_bracket(stored)


def reset_fixture(match: Match) -> None:
    """Undo what followed from a match that an admin has reopened or voided."""
    stored, key = _load_fixture(match)
    if match.state == MatchState.LIVE:
        _require_can_resume(stored, key)
    if stored.bracket.fixtures[key].decision:
        _require_dependents_unstarted(stored, key)
        if stored.tournament.state == TournamentState.FINISHED:
            # Leaving the group withdraws nobody from a finished tournament, so it happens here.
            entrants = stored.entrant_by_seed.items()
            withdraw_seeds(stored.bracket, [seed for seed, entrant in entrants if entrant.left_at])
        reset_result(stored.bracket, key)
    save_bracket(stored)


def _load_fixture(match: Match) -> tuple[StoredBracket, FixtureKey]:
    stored = load_stored_bracket(Tournament.objects.get(fixtures=match.tournament_fixture_id))
    return stored, stored.get_key(match.tournament_fixture_id)


def _require_can_resume(stored: StoredBracket, key: FixtureKey) -> None:
    if stored.tournament.state == TournamentState.CANCELLED:
        raise InvalidMatchStateError(MESSAGE_BY_STATE[TournamentState.CANCELLED])
    if not stored.bracket.withdrawn_seeds.isdisjoint(stored.bracket.fixtures[key].seeds):
        raise InvalidMatchStateError("A player has withdrawn, so this match can’t continue.")


def _require_dependents_unstarted(stored: StoredBracket, key: FixtureKey) -> None:
    """The lock keeps a player from conceding a dependent match after this check."""
    rows = [stored.row_by_key[other] for other in list_dependent_keys(stored.bracket, key)]
    match_ids = [row.match_id for row in rows if row.match_id]
    started_matches = [
        match
        for match in lock_matches(Match.objects.filter(id__in=match_ids))
        if match.state not in (MatchState.PENDING_START, MatchState.VOID)
    ]
    if started_matches:
        # The last one in bracket order has no started dependent of its own, so it can be voided.
        match = max(started_matches, key=lambda match: match_ids.index(match.id))
        name_a, name_b = (
            match.membership_by_profile_id[player_id].display_name for player_id in match.player_ids
        )
        raise DependentMatchStartedError(
            f"{name_a} v {name_b} ({match.fixture_label}) has already started and depends on "
            "this result. Void that match first."
        )

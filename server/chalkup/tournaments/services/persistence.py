"""Saves a changed bracket with all that follows from it. The caller holds the group lock."""

from collections import defaultdict
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone

from chalkup.core.formats import TARGET_BY_FORMAT
from chalkup.matches.access import lock_matches
from chalkup.matches.models import OPEN_STATES, CloseReason, Match
from chalkup.matches.services.transitions import close_match
from chalkup.tournaments.engine.labels import get_fixture_names
from chalkup.tournaments.engine.standings import Standings, compute_standings
from chalkup.tournaments.engine.types import Decision, FixtureKey
from chalkup.tournaments.models import Fixture, Invitation, TournamentState
from chalkup.tournaments.publishing import publish_tournament_change
from chalkup.tournaments.services.notifications import list_next_matches, notify_next_matches
from chalkup.tournaments.storage import StoredBracket

FIXTURE_STATE_FIELDS = [
    "slot_a_state",
    "slot_a",
    "slot_b_state",
    "slot_b",
    "decision",
    "winner_id",
    "match",
]
INVITATION_STATE_FIELDS = [
    "state",
    "is_closed",
    "pick_index",
    "seed",
    "is_withdrawn",
    "is_excluded_from_table",
    "final_rank",
]


def save_bracket(stored: StoredBracket) -> None:
    standings = compute_standings(stored.bracket)
    previous_next_matches = list_next_matches(stored)
    _save_tournament(stored, standings)
    _save_entrants(stored, standings)
    _save_fixtures(stored)
    notify_next_matches(stored, list_next_matches(stored) - previous_next_matches)


def save_invitations(invitations: list[Invitation]) -> None:
    """Insert or update the rows in one statement."""
    Invitation.objects.bulk_create(
        invitations,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=INVITATION_STATE_FIELDS,
    )


def void_open_matches(matches: QuerySet[Match], *, reason: CloseReason) -> None:
    for match in lock_matches(matches.filter(state__in=OPEN_STATES)):
        close_match(match, reason=reason)


def _save_tournament(stored: StoredBracket, standings: Standings) -> None:
    tournament = stored.tournament
    tournament.played_match_count = standings.played_match_count
    tournament.total_match_count = standings.total_match_count
    if tournament.state != TournamentState.CANCELLED:
        tournament.champion_id = None
        tournament.ended_at = timezone.now() if standings.is_complete else None
        if standings.champion_seed:
            tournament.state = TournamentState.FINISHED
            tournament.champion_id = stored.get_profile_id(standings.champion_seed)
        elif standings.is_complete:
            tournament.state = TournamentState.CANCELLED
        else:
            tournament.state = TournamentState.RUNNING
    tournament.save()
    publish_tournament_change(tournament)


def _save_entrants(stored: StoredBracket, standings: Standings) -> None:
    is_cancelled = stored.tournament.state == TournamentState.CANCELLED
    changed_entrants = []
    for seed, entrant in stored.entrant_by_seed.items():
        columns = {
            "is_withdrawn": seed in stored.bracket.withdrawn_seeds,
            "is_excluded_from_table": seed in stored.bracket.excluded_seeds,
            "final_rank": None if is_cancelled else standings.final_ranks.get(seed),
        }
        if _set_columns(entrant, columns):
            changed_entrants.append(entrant)
    save_invitations(changed_entrants)


def _save_fixtures(stored: StoredBracket) -> None:
    """Write the changed rows, and give exactly the ready fixtures an open match."""
    is_running = stored.tournament.state == TournamentState.RUNNING
    changed_rows, new_matches = [], []
    obsolete_match_ids = defaultdict(list)

    for key, fixture in stored.bracket.fixtures.items():
        row, match = stored.row_by_key[key], stored.match_by_key.get(key)
        columns = stored.get_columns(key)
        has_same_players = (row.slot_a, row.slot_b) == (columns["slot_a"], columns["slot_b"])
        is_match_open = match is not None and match.state in OPEN_STATES
        is_match_current = fixture.is_ready and has_same_players and is_match_open

        if fixture.decision != Decision.PLAYED and not is_match_current:
            columns["match_id"] = None
            stored.match_by_key.pop(key, None)
            if is_match_open:
                is_walkover = has_same_players and fixture.decision == Decision.WALKOVER
                reason = CloseReason.ENTRANT_WITHDRAWN if is_walkover else CloseReason.FIXTURE_RESET
                obsolete_match_ids[reason].append(row.match_id)
            if fixture.is_ready and is_running:
                new_matches.append(_build_match(stored, key))
                columns["match_id"] = new_matches[-1].id
        if _set_columns(row, columns) or stored.is_new:
            changed_rows.append(row)

    for reason, match_ids in obsolete_match_ids.items():
        void_open_matches(Match.objects.filter(id__in=match_ids), reason=reason)
    Match.objects.bulk_create(new_matches)
    Fixture.objects.bulk_create(
        changed_rows,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=FIXTURE_STATE_FIELDS,
    )


def _set_columns(row: Fixture | Invitation, columns: dict[str, Any]) -> bool:
    """Assign `columns` to `row`, and return whether any value changed."""
    changes = {name: value for name, value in columns.items() if getattr(row, name) != value}
    for name, value in changes.items():
        setattr(row, name, value)
    return bool(changes)


def _build_match(stored: StoredBracket, key: FixtureKey) -> Match:
    tournament = stored.tournament
    seed_a, seed_b = stored.bracket.fixtures[key].seeds
    return Match(
        group_id=tournament.group_id,
        player_a_id=stored.entrant_by_seed[seed_a].profile_id,
        player_b_id=stored.entrant_by_seed[seed_b].profile_id,
        format=tournament.format,
        target=TARGET_BY_FORMAT[tournament.format],
        tournament_id=tournament.id,
        tournament_fixture_id=stored.row_by_key[key].id,
        tournament_name=tournament.name,
        fixture_label=get_fixture_names(stored.bracket.layout)[key].label,
    )

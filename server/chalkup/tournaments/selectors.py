from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, Q, QuerySet

from chalkup.groups.selectors import list_memberships
from chalkup.tournaments.engine.layout import build_layout
from chalkup.tournaments.engine.preview import Preview, build_preview
from chalkup.tournaments.engine.types import TournamentType
from chalkup.tournaments.limits import require_max_entrant_count, require_min_entrant_count
from chalkup.tournaments.models import (
    ACTIVE_STATES,
    Fixture,
    Invitation,
    InvitationState,
    Tournament,
)
from chalkup.tournaments.storage import MatchSummary, StoredBracket, restore_bracket

FIXTURE_COLUMNS = [field.attname for field in Fixture._meta.fields]
MATCH_COLUMNS = [f"match__{name}" for name in MatchSummary._fields]


@dataclass(frozen=True)
class TournamentDetails:
    tournament: Tournament
    invitations: list[Invitation]
    # None until Start.
    stored_bracket: StoredBracket | None


def get_preview(
    *, tournament_type: str, entrant_count: int, group_size: int | None = None
) -> Preview:
    require_min_entrant_count(tournament_type, entrant_count, "entrant_count")
    require_max_entrant_count(tournament_type, entrant_count, "entrant_count")
    return build_preview(build_layout(TournamentType(tournament_type), entrant_count, group_size))


def list_tournaments(group_id: UUID, *, is_active: bool | None) -> QuerySet[Tournament]:
    tournaments = Tournament.objects.filter(group_id=group_id)
    if is_active is None:
        return tournaments
    condition = Q(state__in=ACTIVE_STATES)
    return tournaments.filter(condition if is_active else ~condition)


def list_titles(*, group_id: UUID, profile_id: UUID) -> QuerySet[Tournament]:
    return Tournament.objects.filter(group_id=group_id, champion_id=profile_id)


def list_entered_tournaments(profile_id: UUID) -> QuerySet[Tournament]:
    """Return the active tournaments to which the profile is invited or in which it still plays."""
    return Tournament.objects.filter(
        state__in=ACTIVE_STATES,
        group_id__in=list_memberships(profile_id).values("group_id"),
        invitations__profile_id=profile_id,
        invitations__state__in=[InvitationState.PENDING, InvitationState.ACCEPTED],
        invitations__is_withdrawn=False,
        invitations__final_rank=None,
    ).order_by("-created_at")


def list_starting_entrants(invitations: list[Invitation]) -> list[Invitation]:
    """Return those who would take part if the tournament started now."""
    return [
        invitation
        for invitation in invitations
        if invitation.state == InvitationState.ACCEPTED and invitation.is_eligible
    ]


def load_invitations(tournaments: Iterable[Tournament]) -> dict[UUID, list[Invitation]]:
    """Return each tournament's annotated invitations, by seed and then pick order, in one query."""
    invitations = Invitation.objects.filter(
        tournament__in=tournaments, profile__memberships__group=F("tournament__group")
    ).annotate(  # type: ignore[no-redef]
        profile_name=F("profile__display_name"),
        left_at=F("profile__memberships__left_at"),
        is_format_allowed=Q(
            profile__memberships__allowed_formats__contains=[F("tournament__format")]
        ),
    )
    invitations_by_tournament_id = defaultdict(list)
    for invitation in invitations.order_by("seed", "pick_index"):
        invitations_by_tournament_id[invitation.tournament_id].append(invitation)
    return invitations_by_tournament_id


def load_tournament_details(tournaments: list[Tournament]) -> list[TournamentDetails]:
    """Load the invitations, fixtures and match summaries of all `tournaments`, in two queries."""
    invitations_by_tournament_id = load_invitations(tournaments)
    rows_by_tournament_id = _load_fixture_rows([item for item in tournaments if item.started_at])
    details = []
    for tournament in tournaments:
        invitations = invitations_by_tournament_id[tournament.id]
        rows = rows_by_tournament_id.get(tournament.id)
        stored_bracket = restore_bracket(tournament, invitations, rows) if rows else None
        details.append(TournamentDetails(tournament, invitations, stored_bracket))
    return details


def load_stored_bracket(tournament: Tournament) -> StoredBracket:
    """Load the bracket of a tournament that has started."""
    invitations = load_invitations([tournament])[tournament.id]
    return restore_bracket(tournament, invitations, _load_fixture_rows([tournament])[tournament.id])


def _load_fixture_rows(
    tournaments: list[Tournament],
) -> dict[UUID, list[tuple[Fixture, MatchSummary | None]]]:
    """Read a few match columns, since `select_related` would build a whole `Match` for each row."""
    fixtures = Fixture.objects.filter(tournament__in=tournaments)
    rows_by_tournament_id = defaultdict(list)
    for values in fixtures.values_list(*FIXTURE_COLUMNS, *MATCH_COLUMNS):
        row = Fixture(*values[: len(FIXTURE_COLUMNS)])
        match = MatchSummary(*values[len(FIXTURE_COLUMNS) :]) if row.match_id else None
        rows_by_tournament_id[row.tournament_id].append((row, match))
    return rows_by_tournament_id

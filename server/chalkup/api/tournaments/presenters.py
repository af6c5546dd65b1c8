"""Builds the responses whose schemas are in `serializers`."""

from chalkup.accounts.models import Profile
from chalkup.api.tournaments.bracket_presenter import BracketPresenter, Json
from chalkup.core.errors import DomainError
from chalkup.groups.models import Membership
from chalkup.tournaments.engine.sizes import (
    DEFAULT_GROUP_SIZE,
    MAX_ENTRANT_COUNTS,
    MAX_GROUP_SIZE,
    MIN_ENTRANT_COUNTS,
    MIN_GROUP_SIZE,
)
from chalkup.tournaments.engine.types import TournamentType
from chalkup.tournaments.limits import find_create_error, find_start_error, get_max_entrant_count
from chalkup.tournaments.models import (
    NAME_BY_TYPE,
    Invitation,
    InvitationState,
    Tournament,
    TournamentState,
)
from chalkup.tournaments.next_steps import get_next_step
from chalkup.tournaments.selectors import (
    TournamentDetails,
    list_starting_entrants,
    load_invitations,
    load_tournament_details,
)


def describe_tournament(tournament: Tournament, viewer: Profile) -> Json:
    (details,) = load_tournament_details([tournament])
    summary = _describe_summary(tournament, details.invitations, viewer)
    presenter = _build_presenter(details)
    start_error = None
    if tournament.state == TournamentState.INVITING:
        entrant_count = summary["entrant_count"]
        start_error = find_start_error(tournament, entrant_count=entrant_count, caller=viewer)
    return {
        **summary,
        "next_step": _describe_next_step(details, presenter, viewer),
        "start_blocker": _describe_blocker(start_error),
        "entrants": [_describe_entrant(invitation) for invitation in details.invitations],
        "fixtures": presenter.describe_fixtures() if presenter else [],
        "group_tables": presenter.describe_group_tables() if presenter else [],
    }


def describe_summaries(tournaments: list[Tournament], viewer: Profile) -> list[Json]:
    invitations_by_tournament_id = load_invitations(tournaments)
    return [
        _describe_summary(tournament, invitations_by_tournament_id[tournament.id], viewer)
        for tournament in tournaments
    ]


def describe_prompts(tournaments: list[Tournament], viewer: Profile) -> list[Json]:
    return [
        {
            **_describe_summary(details.tournament, details.invitations, viewer),
            "group_name": details.tournament.group.name,
            "next_step": _describe_next_step(details, _build_presenter(details), viewer),
        }
        for details in load_tournament_details(tournaments)
    ]


def describe_options(membership: Membership) -> Json:
    return {
        "create_blocker": _describe_blocker(find_create_error(membership)),
        "types": [
            {
                "type": tournament_type,
                "name": NAME_BY_TYPE[tournament_type],
                "min_entrant_count": MIN_ENTRANT_COUNTS[tournament_type],
                "max_entrant_count": get_max_entrant_count(tournament_type, membership.group),
                "club_max_entrant_count": MAX_ENTRANT_COUNTS[tournament_type],
            }
            for tournament_type in TournamentType
        ],
        "group_sizes": list(range(MIN_GROUP_SIZE, MAX_GROUP_SIZE + 1)),
        "default_group_size": DEFAULT_GROUP_SIZE,
    }


def _build_presenter(details: TournamentDetails) -> BracketPresenter | None:
    return BracketPresenter(details.stored_bracket) if details.stored_bracket else None


def _describe_summary(
    tournament: Tournament, invitations: list[Invitation], viewer: Profile
) -> Json:
    invitation_by_profile_id = {invitation.profile_id: invitation for invitation in invitations}
    champion = tournament.champion_id and invitation_by_profile_id[tournament.champion_id]
    own_invitation = invitation_by_profile_id.get(viewer.id)
    seeded_count = sum(invitation.seed is not None for invitation in invitations)
    return {
        "id": tournament.id,
        "group_id": tournament.group_id,
        "name": tournament.name,
        "type": tournament.type,
        "format": tournament.format,
        "state": tournament.state,
        "seeding": tournament.seeding,
        "group_size": tournament.group_size,
        "champion_id": tournament.champion_id,
        "champion_name": champion and champion.display_name,
        "entrant_count": seeded_count or len(list_starting_entrants(invitations)),
        "pending_count": sum(item.state == InvitationState.PENDING for item in invitations),
        "progress": {
            "played": tournament.played_match_count,
            "total": tournament.total_match_count,
        },
        "viewer": own_invitation and _describe_entrant(own_invitation),
        "created_at": tournament.created_at,
        "started_at": tournament.started_at,
        "ended_at": tournament.ended_at,
    }


def _describe_entrant(invitation: Invitation) -> Json:
    return {
        "profile_id": str(invitation.profile_id),
        "display_name": invitation.display_name,
        "is_member": invitation.left_at is None,
        "invitation_state": invitation.state,
        "is_closed": invitation.is_closed,
        "is_eligible": invitation.is_eligible,
        "seed": invitation.seed,
        "is_withdrawn": invitation.is_withdrawn,
        "final_rank": invitation.final_rank,
    }


def _describe_next_step(
    details: TournamentDetails, presenter: BracketPresenter | None, viewer: Profile
) -> Json | None:
    invitation = next((item for item in details.invitations if item.profile_id == viewer.id), None)
    if invitation is None or (step := get_next_step(details, invitation)) is None:
        return None

    fixture = opponent = awaited_fixture = None
    if presenter and step.fixture_key:
        fixture = presenter.describe_fixture(step.fixture_key)
        opponent = fixture["slot_b" if fixture["slot_a"]["seed"] == invitation.seed else "slot_a"]
        awaited_fixture = step.awaited_key and presenter.describe_fixture(step.awaited_key)
    return {
        "kind": step.kind,
        "fixture": fixture,
        "opponent": opponent,
        "awaited_fixture": awaited_fixture,
        "lives_left": step.lives_left,
        "final_rank": invitation.final_rank,
    }


def _describe_blocker(error: DomainError | None) -> Json | None:
    return {"code": error.code, "message": error.message} if error else None

"""Tournament lookups. A non-member of the tournament's group gets `NotFoundError`."""

from uuid import UUID

from chalkup.accounts.models import Profile
from chalkup.core.errors import NotFoundError
from chalkup.groups.access import lock_group_for_member, require_admin
from chalkup.groups.models import Membership
from chalkup.tournaments.errors import MESSAGE_BY_STATE, InvalidTournamentStateError
from chalkup.tournaments.models import Tournament, TournamentState


def get_tournament_for_member(*, tournament_id: UUID, profile: Profile) -> Tournament:
    try:
        return Tournament.objects.get(
            id=tournament_id, group__memberships__profile=profile, group__memberships__left_at=None
        )
    except Tournament.DoesNotExist:
        raise NotFoundError from None


def lock_tournament_for_member(
    *, tournament_id: UUID, profile: Profile
) -> tuple[Tournament, Membership]:
    """Lock the group, whose lock guards all of its tournaments."""
    tournament = get_tournament_for_member(tournament_id=tournament_id, profile=profile)
    membership = lock_group_for_member(group_id=tournament.group_id, profile=profile)
    tournament.refresh_from_db()
    return tournament, membership


def lock_tournament_for_admin(*, tournament_id: UUID, profile: Profile) -> Tournament:
    tournament, membership = lock_tournament_for_member(
        tournament_id=tournament_id, profile=profile
    )
    require_admin(membership)
    return tournament


def require_state(tournament: Tournament, *expected_states: TournamentState) -> None:
    if tournament.state not in expected_states:
        raise InvalidTournamentStateError(MESSAGE_BY_STATE[tournament.state])

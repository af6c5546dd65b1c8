"""Who may create a tournament, and how many may enter it."""

from chalkup.accounts.models import Profile
from chalkup.billing.errors import LimitReason, SubscriptionRequiredError
from chalkup.billing.limits import get_plan_limits
from chalkup.core.errors import DomainError, InvalidInputError
from chalkup.groups.errors import AdminRequiredError
from chalkup.groups.models import Group, Membership
from chalkup.tournaments.engine.sizes import MAX_ENTRANT_COUNTS, MIN_ENTRANT_COUNTS
from chalkup.tournaments.engine.types import TournamentType
from chalkup.tournaments.errors import (
    EntrantCountBelowMinimumError,
    OwnerSubscriptionRequiredError,
)
from chalkup.tournaments.models import NAME_BY_TYPE, Tournament


def get_max_entrant_count(tournament_type: str, group: Group) -> int:
    type_max_count = MAX_ENTRANT_COUNTS[TournamentType(tournament_type)]
    return min(type_max_count, get_plan_limits(group.owner).max_entrant_count)


def find_create_error(membership: Membership) -> DomainError | None:
    if not membership.is_admin:
        return AdminRequiredError("Only a group admin can create a tournament.")
    if not get_plan_limits(membership.profile).can_create_tournaments:
        return SubscriptionRequiredError(
            "Creating a tournament needs the Player or Club plan.", reason=LimitReason.TOURNAMENTS
        )
    return None


def find_start_error(
    tournament: Tournament, *, entrant_count: int, caller: Profile
) -> DomainError | None:
    min_count = MIN_ENTRANT_COUNTS[TournamentType(tournament.type)]
    if entrant_count < min_count:
        return EntrantCountBelowMinimumError(
            f"A {NAME_BY_TYPE[tournament.type]} needs at least {min_count} players to accept. "
            f"{min_count - entrant_count} more to go."
        )
    return _find_plan_error(tournament.group, entrant_count=entrant_count, caller=caller)


def require_min_entrant_count(tournament_type: str, entrant_count: int, field_name: str) -> None:
    min_count = MIN_ENTRANT_COUNTS[TournamentType(tournament_type)]
    if entrant_count < min_count:
        message = f"A {NAME_BY_TYPE[tournament_type]} needs at least {min_count} players."
        raise InvalidInputError(field_name, message)


def require_max_entrant_count(tournament_type: str, entrant_count: int, field_name: str) -> None:
    max_count = MAX_ENTRANT_COUNTS[TournamentType(tournament_type)]
    if entrant_count > max_count:
        message = f"A {NAME_BY_TYPE[tournament_type]} takes at most {max_count} players."
        raise InvalidInputError(field_name, message)


def require_capacity(tournament: Tournament, *, entrant_count: int, caller: Profile) -> None:
    """Check `entrant_count` against the maximum of the type and of the owner's plan."""
    require_max_entrant_count(tournament.type, entrant_count, "entrant_ids")
    if error := _find_plan_error(tournament.group, entrant_count=entrant_count, caller=caller):
        raise error


def _find_plan_error(group: Group, *, entrant_count: int, caller: Profile) -> DomainError | None:
    max_count = get_plan_limits(group.owner).max_entrant_count
    if entrant_count <= max_count:
        return None
    message = f"A tournament of more than {max_count} players needs"
    if caller.id == group.owner_id:
        return SubscriptionRequiredError(f"{message} the Club plan.", reason=LimitReason.ENTRANTS)
    return OwnerSubscriptionRequiredError(f"{message} the group’s owner to have the Club plan.")

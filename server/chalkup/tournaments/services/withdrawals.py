"""Taking an invitee or an entrant out of an active tournament."""

from uuid import UUID

from django.db import transaction

from chalkup.accounts.models import Profile
from chalkup.core.errors import InvalidInputError
from chalkup.groups.access import require_admin
from chalkup.groups.models import Membership
from chalkup.tournaments.access import (
    lock_tournament_for_member,
    require_state,
)
from chalkup.tournaments.engine.advancement import withdraw_seeds
from chalkup.tournaments.models import (
    ACTIVE_STATES,
    Invitation,
    InvitationState,
    Tournament,
)
from chalkup.tournaments.publishing import publish_tournament_change
from chalkup.tournaments.selectors import (
    load_stored_bracket,
)
from chalkup.tournaments.services.persistence import (
    save_bracket,
)


@transaction.atomic
def withdraw_entrant(*, tournament_id: UUID, profile: Profile, entrant_id: UUID) -> Tournament:
    """Withdraw oneself or, as an admin, anyone. Before Start this closes the invitation."""
    tournament, membership = lock_tournament_for_member(
        tournament_id=tournament_id, profile=profile
    )
    if entrant_id != profile.id:
        require_admin(membership)
    invitation = tournament.invitations.filter(profile_id=entrant_id).first()
    if invitation is None:
        raise InvalidInputError("profile_id", "That player isn’t in this tournament.")
    if invitation.is_withdrawn or invitation.state == InvitationState.DECLINED:
        return tournament
    require_state(tournament, *ACTIVE_STATES)

    _withdraw_invitation(tournament, invitation, is_voluntary=entrant_id == profile.id)
    return tournament


def withdraw_former_member(membership: Membership) -> None:
    """Withdraw the member from the group's active tournaments. The caller holds its lock."""
    invitations = Invitation.objects.filter(
        profile_id=membership.profile_id,
        is_withdrawn=False,
        tournament__group_id=membership.group_id,
        tournament__state__in=ACTIVE_STATES,
    ).exclude(state=InvitationState.DECLINED)
    for invitation in invitations.select_related("tournament"):
        _withdraw_invitation(invitation.tournament, invitation, is_voluntary=False)


def _withdraw_invitation(
    tournament: Tournament, invitation: Invitation, *, is_voluntary: bool
) -> None:
    if invitation.seed is None:
        invitation.state = InvitationState.DECLINED
        invitation.is_closed = not is_voluntary
        invitation.save(update_fields=["state", "is_closed"])
        publish_tournament_change(tournament)
    else:
        stored = load_stored_bracket(tournament)
        withdraw_seeds(stored.bracket, [invitation.seed])
        save_bracket(stored)

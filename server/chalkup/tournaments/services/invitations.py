"""A tournament before Start."""

from uuid import UUID, uuid4

from django.db import transaction

from chalkup.accounts.models import Profile
from chalkup.core.errors import InvalidInputError
from chalkup.groups.access import lock_group_for_member, require_format_allowed
from chalkup.groups.selectors import list_members
from chalkup.matches.services.allowance import require_own_allowance
from chalkup.notifications.models import MessageKey
from chalkup.notifications.services import (
    build_notifications,
    mark_notifications_read,
    send_notifications,
)
from chalkup.tournaments.access import (
    lock_tournament_for_admin,
    lock_tournament_for_member,
    require_state,
)
from chalkup.tournaments.engine.sizes import DEFAULT_GROUP_SIZE
from chalkup.tournaments.engine.types import TournamentType
from chalkup.tournaments.errors import InvalidTournamentStateError, InvitationRequiredError
from chalkup.tournaments.limits import (
    find_create_error,
    get_max_entrant_count,
    require_capacity,
    require_min_entrant_count,
)
from chalkup.tournaments.models import (
    Invitation,
    InvitationState,
    Seeding,
    Tournament,
    TournamentState,
)
from chalkup.tournaments.publishing import publish_tournament_change
from chalkup.tournaments.services.persistence import save_invitations


@transaction.atomic
def create_tournament(
    *,
    group_id: UUID,
    profile: Profile,
    name: str,
    tournament_type: str,
    match_format: str,
    entrant_ids: list[UUID],
    seeding: str = Seeding.RANDOM,
    group_size: int | None = None,
) -> Tournament:
    membership = lock_group_for_member(group_id=group_id, profile=profile)
    if error := find_create_error(membership):
        raise error
    require_min_entrant_count(tournament_type, len(entrant_ids), "entrant_ids")

    has_groups = tournament_type == TournamentType.GROUP_CHAMP
    tournament = Tournament.objects.create(
        group=membership.group,
        name=name,
        type=tournament_type,
        format=match_format,
        seeding=seeding,
        group_size=(group_size or DEFAULT_GROUP_SIZE) if has_groups else None,
    )
    _send_invitations(tournament, admin=membership.profile, entrant_ids=entrant_ids)
    return tournament


@transaction.atomic
def invite_members(*, tournament_id: UUID, profile: Profile, entrant_ids: list[UUID]) -> Tournament:
    """Invite more members. A declined invitation is sent again; an open one stays as it is."""
    tournament = lock_tournament_for_admin(tournament_id=tournament_id, profile=profile)
    require_state(tournament, TournamentState.INVITING)
    _send_invitations(tournament, admin=profile, entrant_ids=entrant_ids)
    return tournament


@transaction.atomic
def accept_invitation(*, tournament_id: UUID, profile: Profile) -> Tournament:
    tournament, membership = lock_tournament_for_member(
        tournament_id=tournament_id, profile=profile
    )
    invitation = _get_own_invitation(tournament, profile)
    if invitation.state == InvitationState.ACCEPTED:
        return tournament
    require_state(tournament, TournamentState.INVITING)
    if invitation.is_closed:
        raise InvitationRequiredError

    require_format_allowed(membership, tournament.format)
    require_own_allowance(membership.profile)
    if invitation.state == InvitationState.DECLINED:
        open_count = tournament.invitations.exclude(state=InvitationState.DECLINED).count()
        if open_count >= get_max_entrant_count(tournament.type, membership.group):
            raise InvalidTournamentStateError("This tournament is now full.")
    _answer_invitation(tournament, invitation, InvitationState.ACCEPTED)
    return tournament


@transaction.atomic
def decline_invitation(*, tournament_id: UUID, profile: Profile) -> Tournament:
    """Decline the invitation, also after accepting it."""
    tournament, _ = lock_tournament_for_member(tournament_id=tournament_id, profile=profile)
    invitation = _get_own_invitation(tournament, profile)
    if invitation.state != InvitationState.DECLINED:
        require_state(tournament, TournamentState.INVITING)
        _answer_invitation(tournament, invitation, InvitationState.DECLINED)
    return tournament


def _send_invitations(tournament: Tournament, *, admin: Profile, entrant_ids: list[UUID]) -> None:
    if len(set(entrant_ids)) < len(entrant_ids):
        raise InvalidInputError("entrant_ids", "Choose each player only once.")
    existing_invitations = list(tournament.invitations.all())
    open_ids = {
        item.profile_id for item in existing_invitations if item.state != InvitationState.DECLINED
    }
    new_ids = [profile_id for profile_id in entrant_ids if profile_id not in open_ids]
    require_capacity(tournament, entrant_count=len(open_ids) + len(new_ids), caller=admin)
    _require_eligible_members(tournament, new_ids)
    if admin.id in new_ids:
        require_own_allowance(admin)

    id_by_profile_id = {invitation.profile_id: invitation.id for invitation in existing_invitations}
    first_index = 1 + max(
        (invitation.pick_index for invitation in existing_invitations), default=-1
    )
    invitations = [
        Invitation(
            id=id_by_profile_id.get(profile_id) or uuid4(),
            tournament=tournament,
            profile_id=profile_id,
            state=InvitationState.ACCEPTED if profile_id == admin.id else InvitationState.PENDING,
            pick_index=pick_index,
        )
        for pick_index, profile_id in enumerate(new_ids, start=first_index)
    ]
    save_invitations(invitations)
    notifications = build_notifications(
        recipient_ids=new_ids,
        group_id=tournament.group_id,
        message_key=MessageKey.TOURNAMENT_INVITATION,
        ref_id=tournament.id,
        actor_id=admin.id,
    )
    send_notifications(notifications)
    publish_tournament_change(tournament)


def _require_eligible_members(tournament: Tournament, profile_ids: list[UUID]) -> None:
    members = list(list_members(tournament.group_id).filter(profile_id__in=profile_ids))
    if len(members) < len(profile_ids):
        raise InvalidInputError("entrant_ids", "Every player has to be a member of this group.")
    for member in members:
        require_format_allowed(member, tournament.format)


def _get_own_invitation(tournament: Tournament, profile: Profile) -> Invitation:
    invitation = tournament.invitations.filter(profile=profile).first()
    if invitation is None:
        raise InvitationRequiredError
    return invitation


def _answer_invitation(
    tournament: Tournament, invitation: Invitation, state: InvitationState
) -> None:
    invitation.state = state
    invitation.save(update_fields=["state"])
    publish_tournament_change(tournament)
    mark_notifications_read(profile_id=invitation.profile_id, ref_id=tournament.id)

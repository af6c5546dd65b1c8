"""Starting and cancelling a tournament."""

import random
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from chalkup.accounts.models import Profile
from chalkup.matches.models import CloseReason, Match
from chalkup.stats.leaderboards import list_ranked_tiers
from chalkup.tournaments.access import (
    lock_tournament_for_admin,
    require_state,
)
from chalkup.tournaments.limits import find_start_error
from chalkup.tournaments.models import (
    ACTIVE_STATES,
    Invitation,
    InvitationState,
    Seeding,
    Tournament,
    TournamentState,
)
from chalkup.tournaments.publishing import publish_tournament_change
from chalkup.tournaments.selectors import (
    list_starting_entrants,
    load_invitations,
)
from chalkup.tournaments.services.persistence import (
    save_bracket,
    save_invitations,
    void_open_matches,
)
from chalkup.tournaments.storage import create_stored_bracket

CLOSED_INVITATION = {"state": InvitationState.DECLINED, "is_closed": True}


@transaction.atomic
def start_tournament(*, tournament_id: UUID, profile: Profile) -> Tournament:
    tournament = lock_tournament_for_admin(tournament_id=tournament_id, profile=profile)
    if tournament.state in (TournamentState.RUNNING, TournamentState.FINISHED):
        return tournament
    require_state(tournament, TournamentState.INVITING)

    entrants = list_starting_entrants(load_invitations([tournament])[tournament.id])
    if error := find_start_error(tournament, entrant_count=len(entrants), caller=profile):
        raise error

    for seed, entrant in enumerate(_order_by_seeding(tournament, entrants), start=1):
        entrant.seed = seed
    save_invitations(entrants)
    unseeded_invitations = tournament.invitations.filter(seed=None)
    unseeded_invitations.exclude(state=InvitationState.DECLINED).update(**CLOSED_INVITATION)

    tournament.started_at = timezone.now()
    save_bracket(create_stored_bracket(tournament, entrants))
    return tournament


@transaction.atomic
def cancel_tournament(*, tournament_id: UUID, profile: Profile) -> Tournament:
    tournament = lock_tournament_for_admin(tournament_id=tournament_id, profile=profile)
    if tournament.state == TournamentState.CANCELLED:
        return tournament
    require_state(tournament, *ACTIVE_STATES)

    tournament.state = TournamentState.CANCELLED
    tournament.ended_at = timezone.now()
    tournament.save(update_fields=["state", "ended_at"])
    tournament.invitations.filter(state=InvitationState.PENDING).update(**CLOSED_INVITATION)
    tournament.invitations.update(final_rank=None)
    publish_tournament_change(tournament)
    void_open_matches(
        Match.objects.filter(tournament_id=tournament.id), reason=CloseReason.TOURNAMENT_CANCELLED
    )
    return tournament


def _order_by_seeding(tournament: Tournament, entrants: list[Invitation]) -> list[Invitation]:
    """`entrants` is in pick order. The sort is stable, so a shuffle first breaks its ties."""
    if tournament.seeding == Seeding.MANUAL:
        return entrants
    shuffled_entrants = random.sample(entrants, len(entrants))
    if tournament.seeding == Seeding.RANDOM:
        return shuffled_entrants
    tiers = list_ranked_tiers(group_id=tournament.group_id, match_format=tournament.format)
    tier_indexes = {profile_id: index for index, tier in enumerate(tiers) for profile_id in tier}
    return sorted(
        shuffled_entrants, key=lambda entrant: tier_indexes.get(entrant.profile_id, len(tiers))
    )

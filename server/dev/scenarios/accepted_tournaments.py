"""Tournaments that every member of one group has accepted, ready for Start.

The rows are inserted directly, so that no invitation is being delivered during a measurement.
"""

from typing import Any

from chalkup.core.formats import MatchFormat
from chalkup.tournaments.models import Invitation, InvitationState, Seeding, Tournament
from dev.scenarios import group_history


def create_scenario(
    *,
    tournament_count: int,
    tournament_type: str,
    entrant_count: int,
    group_size: int | None = None,
) -> dict[str, Any]:
    scenario = group_history.create_scenario(member_count=entrant_count)
    tournaments = Tournament.objects.bulk_create(
        Tournament(
            group_id=scenario["group_id"],
            name="Benchmark Cup",
            type=tournament_type,
            format=MatchFormat.RACE_TO_3,
            seeding=Seeding.RANDOM,
            group_size=group_size,
        )
        for _ in range(tournament_count)
    )
    Invitation.objects.bulk_create(
        Invitation(
            tournament=tournament,
            profile_id=member["id"],
            state=InvitationState.ACCEPTED,
            pick_index=pick_index,
        )
        for tournament in tournaments
        for pick_index, member in enumerate(scenario["members"])
    )
    return {**scenario, "tournament_ids": [tournament.id for tournament in tournaments]}

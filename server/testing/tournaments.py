"""Moves tournaments through their states with the real services."""

from chalkup.groups.models import Membership
from chalkup.matches.models import Match
from chalkup.matches.services.scoring import declare_default
from chalkup.tournaments.services.invitations import create_tournament
from chalkup.tournaments.services.lifecycle import start_tournament
from chalkup.workflows.match_results import admin_confirm_match
from testing.factories import ProfileFactory


def add_entrants(group, entrant_count):
    """Add members named "Seed 1", "Seed 2" and so on."""
    profiles = [ProfileFactory(display_name=f"Seed {index + 1}") for index in range(entrant_count)]
    Membership.objects.bulk_create(Membership(group=group, profile=profile) for profile in profiles)
    return profiles


def invite_entrants(group, entrants, tournament_type="knockout", **fields):
    """Create a Race to 3 as the group's owner. By default the seeds follow `entrants`."""
    return create_tournament(
        group_id=group.id,
        profile=group.owner,
        name="Winter Cup",
        tournament_type=tournament_type,
        match_format="r3",
        entrant_ids=[entrant.id for entrant in entrants],
        **{"seeding": "manual", **fields},
    )


def create_accepted_tournament(group, entrants, tournament_type="knockout", **fields):
    tournament = invite_entrants(group, entrants, tournament_type, **fields)
    tournament.invitations.update(state="accepted")
    return tournament


def create_running_tournament(group, entrants, tournament_type="knockout", **fields):
    tournament = create_accepted_tournament(group, entrants, tournament_type, **fields)
    return start_tournament(tournament_id=tournament.id, profile=group.owner)


def list_pending_matches(tournament):
    return Match.objects.filter(tournament_id=tournament.id, state="pending_start")


def get_pending_match(tournament, *players):
    return list_pending_matches(tournament).get(player_a__in=players, player_b__in=players)


def finish_fixture(tournament, winner, loser):
    """Bring the pending match of two players to `awaiting_confirm`, by default."""
    match = get_pending_match(tournament, winner, loser)
    return declare_default(match_id=match.id, profile=loser, loser_id=loser.id)


def decide_fixture(tournament, winner, loser):
    match = finish_fixture(tournament, winner, loser)
    return admin_confirm_match(match_id=match.id, profile=tournament.group.owner)


def decide_pending_fixtures(tournament, entrants):
    """Decide the matches that are pending now: the player earlier in `entrants` wins."""
    return [
        decide_fixture(tournament, *sorted([match.player_a, match.player_b], key=entrants.index))
        for match in list_pending_matches(tournament).order_by("created_at")
    ]


def decide_all_fixtures(tournament, entrants):
    """Play the tournament to its end, and return the matches in the order played."""
    matches = decide_pending_fixtures(tournament, entrants)
    return matches + decide_all_fixtures(tournament, entrants) if matches else []

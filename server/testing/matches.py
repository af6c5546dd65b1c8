"""Moves matches through their states with the real services."""

from uuid import uuid4

from chalkup.matches.services.requests import accept_match, request_match
from chalkup.matches.services.scoring import record_rack
from chalkup.workflows.match_results import confirm_match


def start_match(group, player_a, player_b, match_format="r3"):
    match = request_match(
        group_id=group.id, profile=player_a, opponent_id=player_b.id, match_format=match_format
    )
    return accept_match(match_id=match.id, profile=player_b)


def add_rack(match, *, winner, kind="normal", client_id=None):
    return record_rack(
        match_id=match.id,
        profile=match.player_a,
        client_id=client_id or str(uuid4()),
        winner_id=winner.id,
        kind=kind,
    )


def finish_match(match, *, winner=None):
    """Give `winner` (by default player A) every remaining rack."""
    match.refresh_from_db()
    while match.state == "live":
        match = add_rack(match, winner=winner or match.player_a)
    return match


def finish_and_confirm_match(match, *, winner=None):
    finish_match(match, winner=winner)
    confirm_match(match_id=match.id, profile=match.player_a)
    return confirm_match(match_id=match.id, profile=match.player_b)

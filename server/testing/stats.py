"""Builds confirmed history, and reads it back through the API."""

from django.db import transaction
from django.utils import timezone

from chalkup.core.formats import TARGET_BY_FORMAT
from chalkup.matches.models import Match, RackEvent
from chalkup.matches.selectors import load_match_details
from chalkup.workflows.match_results import finalize_result
from testing.clients import create_client


def create_result(group, *, winner, loser, match_format="single", kind="normal"):
    """Insert a match in which `winner` took every rack, the first as `kind`, and has confirmed.

    Playing it through the services would take several times as long.
    """
    target = TARGET_BY_FORMAT[match_format]
    match = Match.objects.create(
        group=group,
        player_a=winner,
        player_b=loser,
        format=match_format,
        target=target,
        state="awaiting_confirm",
        score_a=target,
        winner_id=winner.id,
        confirmed_a=True,
        started_at=timezone.now(),
        ended_at=timezone.now(),
    )
    RackEvent.objects.bulk_create(
        RackEvent(
            match=match,
            seq=seq,
            winner_id=winner.id,
            kind=kind if seq == 1 else "normal",
            entered_by=winner.id,
            client_id=str(seq),
        )
        for seq in range(1, target + 1)
    )
    return match


@transaction.atomic
def play_match(group, **options):
    """Confirm a match from `create_result`."""
    (match,) = load_match_details([create_result(group, **options)])
    finalize_result(match)
    return match


def play_series(group, player, opponent, outcomes):
    """Confirm one Single Rack match for each "W" or "L" of `player` in `outcomes`."""
    return [
        play_match(group, winner=player, loser=opponent)
        if outcome == "W"
        else play_match(group, winner=opponent, loser=player)
        for outcome in outcomes
    ]


def fetch_leaderboard(group, match_format="single"):
    url = f"/groups/{group.id}/leaderboard?format={match_format}"
    return create_client(group.owner).get(url).json()


def list_ranks(group, match_format="single", division="amateur"):
    rows = fetch_leaderboard(group, match_format)[division]
    return [(row["rank"], row["display_name"]) for row in rows]

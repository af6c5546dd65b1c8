"""Builds confirmed history with the real services, and reads it back through the API."""

from testing.clients import create_client
from testing.matches import add_rack, finish_and_confirm_match, start_match


def play_match(group, *, winner, loser, match_format="single", kind="normal"):
    """Confirm a match in which `winner` takes every rack, the first of them as `kind`."""
    match = start_match(group, winner, loser, match_format)
    add_rack(match, winner=winner, kind=kind)
    return finish_and_confirm_match(match, winner=winner)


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

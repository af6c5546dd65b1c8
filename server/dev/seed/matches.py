"""Plays sample matches through the real services."""

from datetime import timedelta
from random import Random
from uuid import uuid4

from chalkup.accounts.models import Profile
from chalkup.groups.models import Group
from chalkup.groups.selectors import list_members
from chalkup.matches.models import Match, MatchState, RackKind
from chalkup.matches.services.requests import accept_match, request_match
from chalkup.matches.services.scoring import declare_default, record_rack
from chalkup.workflows.match_results import confirm_match
from dev.seed.players import get_player, get_sample_player
from dev.seed.timeline import Timeline

RACK_DURATION = timedelta(minutes=3)
DEFAULT_PROBABILITY = 0.04
WEIGHT_BY_RACK_KIND = {
    RackKind.NORMAL: 86,
    RackKind.GOLDEN_BREAK: 3,
    RackKind.WHITEWASH: 5,
    RackKind.BLACK_BALL_LOSS: 6,
}


def draw_rack_kind(random: Random) -> str:
    return random.choices(list(WEIGHT_BY_RACK_KIND), list(WEIGHT_BY_RACK_KIND.values()))[0]


def send_request(group: Group, *, challenger: str, opponent: str, match_format: str) -> Match:
    """`challenger` and `opponent` are usernames."""
    return request_match(
        group_id=group.id,
        profile=get_player(challenger),
        opponent_id=get_player(opponent).id,
        match_format=match_format,
    )


def start_match(match: Match) -> Match:
    return accept_match(match_id=match.id, profile=match.player_b)


def play_rack(timeline: Timeline, match: Match, *, winner: Profile, kind: str) -> Match:
    timeline.advance(RACK_DURATION)
    return record_rack(
        match_id=match.id, profile=winner, client_id=str(uuid4()), winner_id=winner.id, kind=kind
    )


def play_to_result(timeline: Timeline, match: Match) -> Match:
    """Play a live match to `awaiting_confirm`, drawing each rack's winner by skill."""
    players = [match.player_a, match.player_b]
    skills = [get_sample_player(player).skill for player in players]
    while match.state == MatchState.LIVE:
        (winner,) = timeline.random.choices(players, skills)
        match = play_rack(timeline, match, winner=winner, kind=draw_rack_kind(timeline.random))
    return match


def confirm_result(match: Match) -> Match:
    confirm_match(match_id=match.id, profile=match.player_a)
    return confirm_match(match_id=match.id, profile=match.player_b)


def play_session(timeline: Timeline, group: Group, *, match_formats: list[str]) -> None:
    """Play and confirm one match for each of `match_formats`, between members drawn at random."""
    members = list(list_members(group.id).order_by("profile__email"))
    for match_format in timeline.random.sample(match_formats, len(match_formats)):
        candidates = [
            member.profile for member in members if match_format in member.allowed_formats
        ]
        challenger = _draw_player(timeline, candidates)
        candidates.remove(challenger)
        opponent = _draw_player(timeline, candidates)
        request = request_match(
            group_id=group.id,
            profile=challenger,
            opponent_id=opponent.id,
            match_format=match_format,
        )
        match = start_match(request)
        if timeline.random.random() < DEFAULT_PROBABILITY:
            declare_default(match_id=match.id, profile=challenger, loser_id=opponent.id)
        else:
            play_to_result(timeline, match)
        confirm_result(request)


def _draw_player(timeline: Timeline, candidates: list[Profile]) -> Profile:
    weights = [get_sample_player(candidate).match_weight for candidate in candidates]
    return timeline.random.choices(candidates, weights)[0]

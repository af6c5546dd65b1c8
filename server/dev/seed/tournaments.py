"""One running tournament of each type, one that is inviting and one that has finished."""

from calendar import SATURDAY, THURSDAY
from datetime import timedelta

from chalkup.groups.models import Group
from chalkup.matches.models import Match, MatchState
from chalkup.tournaments.engine.types import TournamentType
from chalkup.tournaments.models import Seeding, Tournament
from chalkup.tournaments.services.invitations import (
    accept_invitation,
    create_tournament,
    decline_invitation,
)
from chalkup.tournaments.services.lifecycle import start_tournament
from chalkup.tournaments.services.withdrawals import withdraw_entrant
from dev.seed.matches import confirm_result, draw_rack_kind, play_rack, play_to_result, start_match
from dev.seed.players import get_player
from dev.seed.timeline import Timeline


def create_tournaments(timeline: Timeline, *, thursday_pool: Group, riverside_club: Group) -> None:
    _create_autumn_open(timeline, thursday_pool)
    _create_club_league(timeline, riverside_club)
    _create_riverside_cup(timeline, riverside_club)
    _create_winter_championship(timeline, thursday_pool)
    _create_spring_cup(timeline, thursday_pool)


def _create_autumn_open(timeline: Timeline, group: Group) -> None:
    """A finished Group Championship that Mia won, beating Sam in the final."""
    timeline.move_to_evening(weekday=THURSDAY, week_offset=3)
    usernames = ["mia", "sam", "priya", "jo", "leo", "tom", "ava", "raj"]
    tournament = _create_running_tournament(
        group, "Autumn Open", TournamentType.GROUP_CHAMP, "r3", usernames
    )
    while matches := _list_pending_matches(tournament):
        for match in matches:
            winner, loser = (name for name in usernames if get_player(name).id in match.player_ids)
            _play_fixture(
                timeline, tournament, winner, loser, loser_score=timeline.random.randrange(3)
            )


def _create_club_league(timeline: Timeline, group: Group) -> None:
    """A Group Championship of three groups, after the first of its three rounds."""
    timeline.move_to_evening(weekday=SATURDAY, week_offset=0)
    usernames = [
        *["mia", "kofi", "grace", "nikos", "sam", "lukasz"],
        *["minh", "hana", "alexandra", "finn", "ines", "ben"],
    ]
    tournament = _create_running_tournament(
        group, "Club League", TournamentType.GROUP_CHAMP, "r3", usernames
    )
    for match in _list_pending_matches(tournament)[:6]:
        play_to_result(timeline, start_match(match))
        confirm_result(match)


def _create_riverside_cup(timeline: Timeline, group: Group) -> None:
    """A Knockout Cup of 13 with a walkover and an unconfirmed result. Sam waits for that."""
    timeline.move_before_present(timedelta(hours=5))
    usernames = [
        *["mia", "sam", "priya", "jo", "kofi", "grace", "nikos"],
        *["lukasz", "minh", "yuki", "olena", "alexandra", "carmen"],
    ]
    tournament = _create_running_tournament(
        group, "Riverside Cup", TournamentType.KNOCKOUT, "r3", usernames
    )
    carmen = get_player("carmen")
    withdraw_entrant(tournament_id=tournament.id, profile=carmen, entrant_id=carmen.id)
    _play_fixture(timeline, tournament, "minh", "lukasz", loser_score=2)
    _play_fixture(timeline, tournament, "kofi", "alexandra", loser_score=0)
    play_to_result(timeline, start_match(_get_match(tournament, "nikos", "yuki")))


def _create_winter_championship(timeline: Timeline, group: Group) -> None:
    """A Double-Life Championship of seven. Mia plays Jo now, and Sam is up against Leo."""
    timeline.move_before_present(timedelta(minutes=100))
    usernames = ["mia", "sam", "priya", "jo", "tom", "leo", "ava"]
    tournament = _create_running_tournament(
        group, "Winter Championship", TournamentType.DOUBLE_LIFE, "r5", usernames
    )
    _play_fixture(timeline, tournament, "jo", "tom", loser_score=3)
    _play_fixture(timeline, tournament, "sam", "ava", loser_score=1)
    _play_fixture(timeline, tournament, "leo", "priya", loser_score=4)
    match = start_match(_get_match(tournament, "mia", "jo"))
    _play_racks(timeline, match, ["mia", "jo", "jo", "mia", "mia"])


def _create_spring_cup(timeline: Timeline, group: Group) -> None:
    """Mia's Knockout Cup, one acceptance short of Start. Sam has yet to answer."""
    timeline.move_before_present(timedelta(minutes=30))
    usernames = ["mia", "sam", "priya", "tom", "jo", "yuki", "olena", "zoe"]
    tournament = create_tournament(
        group_id=group.id,
        profile=get_player("mia"),
        name="Spring Cup",
        tournament_type=TournamentType.KNOCKOUT,
        match_format="r7",
        entrant_ids=[get_player(username).id for username in usernames],
    )
    for username in ["jo", "yuki"]:
        accept_invitation(tournament_id=tournament.id, profile=get_player(username))
    decline_invitation(tournament_id=tournament.id, profile=get_player("zoe"))


def _create_running_tournament(
    group: Group, name: str, tournament_type: str, match_format: str, usernames: list[str]
) -> Tournament:
    """`usernames` is in seed order."""
    players = [get_player(username) for username in usernames]
    tournament = create_tournament(
        group_id=group.id,
        profile=group.owner,
        name=name,
        tournament_type=tournament_type,
        match_format=match_format,
        entrant_ids=[player.id for player in players],
        seeding=Seeding.MANUAL,
    )
    for player in players:
        accept_invitation(tournament_id=tournament.id, profile=player)
    return start_tournament(tournament_id=tournament.id, profile=group.owner)


def _list_pending_matches(tournament: Tournament) -> list[Match]:
    fixtures = tournament.fixtures.filter(match__state=MatchState.PENDING_START)
    ordered_fixtures = fixtures.select_related("match").order_by("round", "fixture_index")
    return [fixture.match for fixture in ordered_fixtures if fixture.match]


def _get_match(tournament: Tournament, *usernames: str) -> Match:
    player_ids = {get_player(username).id for username in usernames}
    return next(
        match for match in _list_pending_matches(tournament) if set(match.player_ids) == player_ids
    )


def _play_fixture(
    timeline: Timeline, tournament: Tournament, winner: str, loser: str, *, loser_score: int
) -> None:
    match = start_match(_get_match(tournament, winner, loser))
    rack_winners = [winner] * (match.target - 1) + [loser] * loser_score
    timeline.random.shuffle(rack_winners)
    _play_racks(timeline, match, [*rack_winners, winner])
    confirm_result(match)


def _play_racks(timeline: Timeline, match: Match, usernames: list[str]) -> None:
    for username in usernames:
        play_rack(
            timeline, match, winner=get_player(username), kind=draw_rack_kind(timeline.random)
        )

from chalkup.tournaments.engine.advancement import create_bracket, record_result
from chalkup.tournaments.engine.layout import build_layout
from chalkup.tournaments.engine.types import Decision, Placeholder, Section, TournamentType

KNOCKOUT = TournamentType.KNOCKOUT
DOUBLE_LIFE = TournamentType.DOUBLE_LIFE
GROUP_CHAMP = TournamentType.GROUP_CHAMP
BYE = Placeholder.BYE
PENDING = Placeholder.PENDING


def build_bracket(tournament_type, entrant_count, group_size=None):
    return create_bracket(build_layout(tournament_type, entrant_count, group_size))


def list_ready_fixtures(bracket):
    return [fixture for fixture in bracket.fixtures.values() if fixture.is_ready]


def list_played_fixtures(bracket):
    return [fixture for fixture in bracket.fixtures.values() if fixture.decision == Decision.PLAYED]


def list_round_slots(bracket, section, round_number):
    return [
        fixture.slots
        for key, fixture in bracket.fixtures.items()
        if (key.section, key.round) == (section, round_number)
    ]


def record_win(bracket, winner, loser, scores=(3, 0)):
    """Record the ready fixture between two seeds and return its key. `scores` is winner first."""
    fixture = next(
        candidate
        for candidate in list_ready_fixtures(bracket)
        if set(candidate.slots) == {winner, loser}
    )
    record_result(bracket, fixture.spec.key, scores if fixture.slots[0] == winner else scores[::-1])
    return fixture.spec.key


def play_by_seed(bracket, sections=tuple(Section)):
    """Play every remaining match in `sections`; the better seed wins."""
    for key, fixture in bracket.fixtures.items():
        if fixture.is_ready and key.section in sections:
            record_win(bracket, min(fixture.seeds), max(fixture.seeds))
    return bracket


def record_random_result(bracket, fixture, generator):
    scores = (3, generator.randrange(3))
    record_result(bracket, fixture.spec.key, generator.choice([scores, scores[::-1]]))


def play_at_random(bracket, generator):
    for fixture in bracket.fixtures.values():
        if fixture.is_ready:
            record_random_result(bracket, fixture, generator)
    return bracket

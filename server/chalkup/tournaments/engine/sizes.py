from math import ceil

from chalkup.tournaments.engine.types import TournamentType

MIN_ENTRANT_COUNTS = {
    TournamentType.KNOCKOUT: 4,
    TournamentType.DOUBLE_LIFE: 4,
    TournamentType.GROUP_CHAMP: 6,
}
MAX_ENTRANT_COUNTS = {
    TournamentType.KNOCKOUT: 64,
    TournamentType.DOUBLE_LIFE: 32,
    TournamentType.GROUP_CHAMP: 64,
}
MIN_GROUP_SIZE = 3
MAX_GROUP_SIZE = 6
DEFAULT_GROUP_SIZE = 4
QUALIFIERS_PER_GROUP = 2


def get_bracket_size(player_count: int) -> int:
    """Return the smallest power of two that is at least `player_count`."""
    return 1 << (player_count - 1).bit_length()


def get_round_count(bracket_size: int) -> int:
    return bracket_size.bit_length() - 1


def get_group_count(entrant_count: int, group_size: int) -> int:
    return min(ceil(entrant_count / group_size), entrant_count // MIN_GROUP_SIZE)

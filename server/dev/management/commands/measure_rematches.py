import json
from random import Random
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from chalkup.tournaments.engine.advancement import create_bracket, record_result
from chalkup.tournaments.engine.layout import build_layout
from chalkup.tournaments.engine.types import Section, TournamentType


class Command(BaseCommand):
    help = "Print the mean count of rematches before a Double-Life final, over even play-outs."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("entrant_count", type=int)
        parser.add_argument("play_out_count", type=int)

    def handle(self, *args: Any, entrant_count: int, play_out_count: int, **options: Any) -> None:
        random = Random(entrant_count)
        total = sum(_count_rematches(random, entrant_count) for _ in range(play_out_count))
        self.stdout.write(json.dumps(total / play_out_count))


def _count_rematches(random: Random, entrant_count: int) -> int:
    bracket = create_bracket(build_layout(TournamentType.DOUBLE_LIFE, entrant_count))
    pairs = []
    for key, fixture in bracket.fixtures.items():
        if fixture.is_ready and key.section != Section.FINAL:
            pairs.append(frozenset(fixture.slots))
            record_result(bracket, key, random.choice([(1, 0), (0, 1)]))
    return len(pairs) - len(set(pairs))

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from random import Random

import time_machine
from django.utils import timezone

SESSION_START_HOUR = 18


class Timeline:
    """The seed's clock and its source of random numbers. Every run draws the same sequence."""

    def __init__(self, traveller: time_machine.Traveller, *, present: datetime) -> None:
        self.random = Random(8)
        self._traveller = traveller
        self._present = present

    def move_before_present(self, age: timedelta) -> None:
        self._traveller.move_to(self._present - age)

    def move_to_evening(self, *, weekday: int, week_offset: int) -> None:
        """Move to `week_offset` weeks before the latest `weekday` that precedes today."""
        day_count = (self._present.weekday() - weekday - 1) % 7 + 1
        date = self._present - timedelta(days=day_count, weeks=week_offset)
        self._traveller.move_to(date.replace(hour=SESSION_START_HOUR, minute=0))

    def advance(self, duration: timedelta) -> None:
        self._traveller.shift(duration)


@contextmanager
def open_timeline() -> Iterator[Timeline]:
    present = timezone.now()
    with time_machine.travel(present) as traveller:
        yield Timeline(traveller, present=present)

from django.db import models
from django.db.models import F, Q

from chalkup.accounts.models import Profile
from chalkup.core.formats import MatchFormat
from chalkup.core.models import BaseModel
from chalkup.groups.models import Group
from chalkup.matches.models import Match
from chalkup.stats.divisions import Division

DIVISION_CHOICES = [(division.value, division.name.title()) for division in Division]


class SpecialEvent(models.TextChoices):
    """Each value is the name of the `StatLine` field that counts the event."""

    GOLDEN_BREAKS = "golden_breaks"
    WHITEWASHES = "whitewashes"
    BLACK_BALL_LOSSES = "black_ball_losses"
    DEFAULTS = "defaults"


class StatLine(BaseModel):
    """Derived from confirmed matches, and written only by `services.rebuild_stat_lines`."""

    # The `stat_line_unique_player` index serves lookups by group and format.
    group = models.ForeignKey(Group, on_delete=models.CASCADE, related_name="+", db_index=False)
    profile = models.ForeignKey(Profile, on_delete=models.PROTECT, related_name="+")
    format = models.CharField(max_length=8, choices=MatchFormat)
    division = models.CharField(max_length=8, choices=DIVISION_CHOICES)
    played = models.PositiveIntegerField()
    won = models.PositiveIntegerField()
    golden_breaks = models.PositiveIntegerField()
    whitewashes = models.PositiveIntegerField()
    black_ball_losses = models.PositiveIntegerField()
    defaults = models.PositiveIntegerField()
    # Consecutive wins, or consecutive losses as a negative number.
    current_streak = models.IntegerField()
    # Opponent id -> wins minus losses, for the opponents who were tied with this player at the
    # rebuild. Of two tied players, the one rebuilt last holds their margin, so ranking reads no
    # matches. A margin is never stale: a match between the two rebuilds both rows.
    tie_margins = models.JSONField(default=dict)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["group", "format", "profile"], name="stat_line_unique_player"
            ),
            models.CheckConstraint(
                condition=Q(played__gte=1, won__lte=F("played")), name="stat_line_valid_record"
            ),
        ]


class StandingChange(BaseModel):
    """A player's division and rank just before and just after a match was confirmed."""

    match = models.ForeignKey(Match, on_delete=models.CASCADE, related_name="+", db_index=False)
    profile = models.ForeignKey(Profile, on_delete=models.PROTECT, related_name="+")
    previous_division = models.CharField(max_length=8, choices=DIVISION_CHOICES)
    # Null for the player's first confirmed match in the format.
    previous_rank = models.PositiveSmallIntegerField(null=True)
    division = models.CharField(max_length=8, choices=DIVISION_CHOICES)
    rank = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["match", "profile"], name="standing_change_unique_player"
            )
        ]

from datetime import datetime
from uuid import UUID

from django.db import models
from django.db.models import Q

from chalkup.accounts.models import Profile
from chalkup.core.formats import MatchFormat
from chalkup.core.models import BaseModel
from chalkup.groups.models import Group, get_member_name
from chalkup.matches.models import Match
from chalkup.tournaments.engine.types import Decision, FixtureKey, Section, TournamentType

TOURNAMENT_NAME_MIN_LENGTH = 3
TOURNAMENT_NAME_MAX_LENGTH = 40

NAME_BY_TYPE: dict[str, str] = {
    TournamentType.KNOCKOUT.value: "Knockout Cup",
    TournamentType.DOUBLE_LIFE.value: "Double-Life Championship",
    TournamentType.GROUP_CHAMP.value: "Group Championship",
}
TYPE_CHOICES = list(NAME_BY_TYPE)
SECTION_CHOICES = [(section.value, section.value) for section in Section]
DECISION_CHOICES = [(decision.value, decision.value) for decision in Decision]


class TournamentState(models.TextChoices):
    INVITING = "inviting"
    RUNNING = "running"
    FINISHED = "finished"
    CANCELLED = "cancelled"


ACTIVE_STATES = [TournamentState.INVITING, TournamentState.RUNNING]


class Seeding(models.TextChoices):
    RANDOM = "random"
    RANKED = "ranked"
    MANUAL = "manual"


class InvitationState(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class SlotState(models.TextChoices):
    PENDING = "pending"
    PLAYER = "player"
    BYE = "bye"


class Tournament(BaseModel):
    group = models.ForeignKey(Group, on_delete=models.CASCADE, related_name="tournaments")
    name = models.CharField(max_length=TOURNAMENT_NAME_MAX_LENGTH)
    type = models.CharField(max_length=16, choices=NAME_BY_TYPE)
    format = models.CharField(max_length=8, choices=MatchFormat)
    seeding = models.CharField(max_length=8, choices=Seeding)
    group_size = models.PositiveSmallIntegerField(null=True)
    state = models.CharField(
        max_length=16, choices=TournamentState, default=TournamentState.INVITING
    )
    champion = models.ForeignKey(Profile, on_delete=models.PROTECT, null=True, related_name="+")
    played_match_count = models.PositiveSmallIntegerField(default=0)
    total_match_count = models.PositiveSmallIntegerField(default=0)
    started_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(state=TournamentState.FINISHED, champion__isnull=False)
                | (~Q(state=TournamentState.FINISHED) & Q(champion__isnull=True)),
                name="tournament_champion_when_finished",
            )
        ]


class Invitation(BaseModel):
    """A member's invitation and, once it has a `seed`, their entry."""

    # The `invitation_unique_profile` index serves lookups by tournament.
    tournament = models.ForeignKey(
        Tournament, on_delete=models.CASCADE, related_name="invitations", db_index=False
    )
    profile = models.ForeignKey(Profile, on_delete=models.PROTECT, related_name="+")
    state = models.CharField(max_length=8, choices=InvitationState, default=InvitationState.PENDING)
    # `state` is `declined` because of Start, a cancellation, an admin or leaving the group.
    is_closed = models.BooleanField(default=False)
    # The order in which the members were picked, which is the `manual` seeding.
    pick_index = models.PositiveSmallIntegerField()
    seed = models.PositiveSmallIntegerField(null=True)
    is_withdrawn = models.BooleanField(default=False)
    is_excluded_from_table = models.BooleanField(default=False)
    final_rank = models.PositiveSmallIntegerField(null=True)

    # Annotated by `selectors.load_invitations`, from the profile and its membership.
    profile_name: str
    left_at: datetime | None
    is_format_allowed: bool

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["tournament", "profile"], name="invitation_unique_profile"
            ),
            models.UniqueConstraint(fields=["tournament", "seed"], name="invitation_unique_seed"),
        ]

    @property
    def display_name(self) -> str:
        return get_member_name(self.profile_name, left_at=self.left_at)

    @property
    def is_eligible(self) -> bool:
        return self.left_at is None and self.is_format_allowed


class Fixture(models.Model):
    # `storage.create_stored_bracket` assigns the ids, because the rows refer to each other.
    id = models.UUIDField(primary_key=True)
    # The `fixture_unique_key` index serves lookups by tournament.
    tournament = models.ForeignKey(
        Tournament, on_delete=models.CASCADE, related_name="fixtures", db_index=False
    )
    bracket = models.CharField(max_length=8, choices=SECTION_CHOICES)
    round = models.PositiveSmallIntegerField()
    fixture_index = models.PositiveSmallIntegerField()
    group_label = models.CharField(max_length=1, blank=True)
    next_win_fixture = models.UUIDField(null=True)
    next_loss_fixture = models.UUIDField(null=True)

    slot_a_state = models.CharField(max_length=8, choices=SlotState, default=SlotState.PENDING)
    slot_a = models.UUIDField(null=True)
    slot_b_state = models.CharField(max_length=8, choices=SlotState, default=SlotState.PENDING)
    slot_b = models.UUIDField(null=True)
    # Blank while undecided. A decided fixture without `winner_id` sends a bye onward.
    decision = models.CharField(max_length=8, choices=DECISION_CHOICES, blank=True)
    winner_id = models.UUIDField(null=True)
    # The current match. Its `player_a` is `slot_a`.
    match = models.OneToOneField(Match, on_delete=models.RESTRICT, null=True, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["tournament", "bracket", "round", "fixture_index"],
                name="fixture_unique_key",
            )
        ]

    @property
    def key(self) -> FixtureKey:
        return FixtureKey(Section(self.bracket), self.round, self.fixture_index)

    @property
    def player_ids(self) -> list[UUID]:
        return [profile_id for profile_id in (self.slot_a, self.slot_b) if profile_id]

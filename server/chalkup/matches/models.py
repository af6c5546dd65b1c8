from datetime import datetime, timedelta
from uuid import UUID

from django.db import models
from django.db.models import F, Q

from chalkup.accounts.models import Profile
from chalkup.core.formats import MatchFormat
from chalkup.core.models import BaseModel
from chalkup.groups.models import Group, Membership

REQUEST_LIFETIME = timedelta(hours=24)
AUTO_CONFIRM_DELAY = timedelta(hours=48)
CLIENT_ID_MAX_LENGTH = 64
DISPUTE_REASON_MAX_LENGTH = 200


class MatchState(models.TextChoices):
    PENDING_START = "pending_start"
    LIVE = "live"
    AWAITING_CONFIRM = "awaiting_confirm"
    CONFIRMED = "confirmed"
    DISPUTED = "disputed"
    VOID = "void"
    DECLINED = "declined"


# Started, but neither confirmed nor void.
UNSETTLED_STATES = [MatchState.LIVE, MatchState.AWAITING_CONFIRM, MatchState.DISPUTED]
OPEN_STATES = [MatchState.PENDING_START, *UNSETTLED_STATES]


class CloseReason(models.TextChoices):
    """Why a match is `declined` or `void`."""

    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    ABANDONED = "abandoned"
    ADMIN_VOIDED = "admin_voided"
    MEMBER_LEFT = "member_left"
    ENTRANT_WITHDRAWN = "entrant_withdrawn"
    FIXTURE_RESET = "fixture_reset"
    TOURNAMENT_CANCELLED = "tournament_cancelled"


class AdminAction(models.TextChoices):
    STARTED = "started"
    SCORED = "scored"
    CONFIRMED = "confirmed"
    REOPENED = "reopened"
    VOIDED = "voided"


class RackKind(models.TextChoices):
    NORMAL = "normal"
    GOLDEN_BREAK = "golden_break"
    WHITEWASH = "whitewash"
    BLACK_BALL_LOSS = "black_ball_loss"


class Match(BaseModel):
    group = models.ForeignKey(Group, on_delete=models.CASCADE, related_name="matches")
    player_a = models.ForeignKey(Profile, on_delete=models.PROTECT, related_name="+")
    player_b = models.ForeignKey(Profile, on_delete=models.PROTECT, related_name="+")
    format = models.CharField(max_length=8, choices=MatchFormat)
    target = models.PositiveSmallIntegerField()
    state = models.CharField(max_length=16, choices=MatchState, default=MatchState.PENDING_START)
    close_reason = models.CharField(max_length=24, choices=CloseReason, blank=True)

    score_a = models.PositiveSmallIntegerField(default=0)
    score_b = models.PositiveSmallIntegerField(default=0)
    winner_id = models.UUIDField(null=True)
    by_default = models.BooleanField(default=False)
    confirmed_a = models.BooleanField(default=False)
    confirmed_b = models.BooleanField(default=False)
    # The players whose free allowance the confirmation used, for returning it later.
    used_free_match_a = models.BooleanField(default=False)
    used_free_match_b = models.BooleanField(default=False)

    abandon_requested_by_id = models.UUIDField(null=True)
    disputed_by_id = models.UUIDField(null=True)
    dispute_reason = models.CharField(max_length=DISPUTE_REASON_MAX_LENGTH, blank=True)
    admin_action = models.CharField(max_length=16, choices=AdminAction, blank=True)
    admin_id = models.UUIDField(null=True)

    # Plain columns, because this app must not depend on the tournaments app.
    tournament_id = models.UUIDField(null=True, db_index=True)
    tournament_fixture_id = models.UUIDField(null=True)
    tournament_name = models.CharField(max_length=40, blank=True)
    fixture_label = models.CharField(max_length=40, blank=True)

    # `revision` rises with every change; `score_revision` when the racks or the default change.
    revision = models.PositiveIntegerField(default=0)
    score_revision = models.PositiveIntegerField(default=0)
    started_at = models.DateTimeField(null=True)
    # The latest entry into `awaiting_confirm`, or the time at which an unfinished match closed.
    ended_at = models.DateTimeField(null=True)
    confirmed_at = models.DateTimeField(null=True)

    # Set by `selectors.load_match_details`: every rack entry in creation order, and the
    # memberships, active or not, of the players, the acting admin and the caller.
    rack_entries: list["RackEvent"]
    membership_by_profile_id: dict[UUID, Membership]

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~Q(player_a=F("player_b")), name="match_distinct_players"
            ),
            models.CheckConstraint(
                condition=Q(score_a__lte=F("target"), score_b__lte=F("target")),
                name="match_scores_within_target",
            ),
        ]
        indexes = [
            models.Index(fields=["group", "state"], name="match_by_group_state"),
            models.Index(fields=["group", "-ended_at"], name="match_by_group_end"),
            models.Index(fields=["state"], condition=Q(state__in=OPEN_STATES), name="match_open"),
        ]

    @property
    def player_ids(self) -> tuple[UUID, UUID]:
        return (self.player_a_id, self.player_b_id)

    @property
    def is_fixture(self) -> bool:
        return self.tournament_fixture_id is not None

    @property
    def racks(self) -> list["RackEvent"]:
        """The counted racks, in `seq` order."""
        return sorted(
            (entry for entry in self.rack_entries if entry.is_counted), key=lambda rack: rack.seq
        )

    @property
    def expires_at(self) -> datetime | None:
        is_request = self.state == MatchState.PENDING_START and not self.is_fixture
        return self.created_at + REQUEST_LIFETIME if is_request else None

    @property
    def auto_confirm_at(self) -> datetime | None:
        if self.state != MatchState.AWAITING_CONFIRM or self.ended_at is None:
            return None
        return self.ended_at + AUTO_CONFIRM_DELAY

    def get_opponent_id(self, player_id: UUID) -> UUID:
        return self.player_b_id if player_id == self.player_a_id else self.player_a_id


class RackEvent(BaseModel):
    """A rack entry. Merged and undone entries stay stored, so that a retry changes nothing."""

    # The `rack_unique_client_id` index serves lookups by match.
    match = models.ForeignKey(
        Match, on_delete=models.CASCADE, related_name="rack_events", db_index=False
    )
    seq = models.PositiveSmallIntegerField()
    winner_id = models.UUIDField()
    kind = models.CharField(max_length=16, choices=RackKind, default=RackKind.NORMAL)
    entered_by = models.UUIDField()
    client_id = models.CharField(max_length=CLIENT_ID_MAX_LENGTH)
    # The id of the entry that had already recorded the same rack.
    merged_into_id = models.UUIDField(null=True)
    undone_by = models.UUIDField(null=True)
    undone_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["match", "client_id"], name="rack_unique_client_id"),
            models.UniqueConstraint(
                fields=["match", "seq"],
                condition=Q(merged_into_id=None, undone_at=None),
                name="rack_unique_counted_seq",
            ),
        ]

    @property
    def is_counted(self) -> bool:
        return self.merged_into_id is None and self.undone_at is None

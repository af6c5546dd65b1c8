"""Queries over confirmed matches, the source of every statistic."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet

from chalkup.matches.models import Match, MatchState, RackEvent, RackKind
from chalkup.stats.models import SpecialEvent
from chalkup.stats.ranking import Record

EVENT_BY_RACK_KIND: dict[str, SpecialEvent] = {
    RackKind.GOLDEN_BREAK: SpecialEvent.GOLDEN_BREAKS,
    RackKind.WHITEWASH: SpecialEvent.WHITEWASHES,
    RackKind.BLACK_BALL_LOSS: SpecialEvent.BLACK_BALL_LOSSES,
}


@dataclass
class PlayerHistory:
    results: list[bool] = field(default_factory=list)
    count_by_event: Counter[str] = field(default_factory=Counter)
    margin_by_opponent_id: Counter[UUID] = field(default_factory=Counter)

    @property
    def record(self) -> Record:
        return Record.from_results(self.results)

    def add_result(self, opponent_id: UUID, *, is_win: bool, by_default: bool) -> None:
        self.results.append(is_win)
        self.margin_by_opponent_id[opponent_id] += 1 if is_win else -1
        if by_default and not is_win:
            self.count_by_event[SpecialEvent.DEFAULTS] += 1

    def add_special_racks(self, *, won_kinds: list[str], lost_kinds: list[str]) -> None:
        for kind in won_kinds:
            if kind != RackKind.BLACK_BALL_LOSS:
                self.count_by_event[EVENT_BY_RACK_KIND[kind]] += 1
        for kind in lost_kinds:
            if kind == RackKind.BLACK_BALL_LOSS:
                self.count_by_event[EVENT_BY_RACK_KIND[kind]] += 1


def list_confirmed_matches(*, group_id: UUID, profile_ids: Collection[UUID]) -> QuerySet[Match]:
    """Return the matches of any of `profile_ids`, in confirmation order."""
    return Match.objects.filter(
        Q(player_a_id__in=profile_ids) | Q(player_b_id__in=profile_ids),
        group_id=group_id,
        state=MatchState.CONFIRMED,
    ).order_by("confirmed_at", "created_at")


def list_special_racks() -> QuerySet[RackEvent]:
    """Return the counted racks that are special events."""
    return RackEvent.objects.filter(
        kind__in=EVENT_BY_RACK_KIND, merged_into_id=None, undone_at=None
    )


def load_histories(
    *, group_id: UUID, match_format: str, profile_ids: Collection[UUID]
) -> dict[UUID, PlayerHistory]:
    """Return the history of each of `profile_ids` that has a confirmed match."""
    matches = list_confirmed_matches(group_id=group_id, profile_ids=profile_ids)
    rows = matches.filter(format=match_format).values_list(
        "player_a_id",
        "player_b_id",
        "winner_id",
        "by_default",
        _select_special_kinds_won_by("player_a_id"),
        _select_special_kinds_won_by("player_b_id"),
    )

    histories = {profile_id: PlayerHistory() for profile_id in profile_ids}
    for player_a_id, player_b_id, winner_id, by_default, kinds_a, kinds_b in rows:
        if history := histories.get(player_a_id):
            history.add_result(player_b_id, is_win=winner_id == player_a_id, by_default=by_default)
            history.add_special_racks(won_kinds=kinds_a, lost_kinds=kinds_b)
        if history := histories.get(player_b_id):
            history.add_result(player_a_id, is_win=winner_id == player_b_id, by_default=by_default)
            history.add_special_racks(won_kinds=kinds_b, lost_kinds=kinds_a)
    return {profile_id: history for profile_id, history in histories.items() if history.results}


def _select_special_kinds_won_by(player_field_name: str) -> ArraySubquery:
    """A subquery for each match, because PostgreSQL plans a join as a scan of all racks."""
    racks = list_special_racks().filter(match=OuterRef("id"), winner_id=OuterRef(player_field_name))
    return ArraySubquery(racks.values("kind"))

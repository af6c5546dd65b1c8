from dataclasses import dataclass
from operator import itemgetter
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery, Sum

from chalkup.matches.models import Match
from chalkup.stats.history import EVENT_BY_RACK_KIND, list_confirmed_matches, list_special_racks
from chalkup.stats.leaderboards import DISPLAY_NAME, list_member_stat_lines
from chalkup.stats.models import SpecialEvent

MAX_LEADER_COUNT = 5

RACK_KIND_BY_EVENT: dict[str, str] = {event: kind for kind, event in EVENT_BY_RACK_KIND.items()}


@dataclass(frozen=True)
class EventLeader:
    rank: int
    profile_id: UUID
    display_name: str
    count: int


@dataclass(frozen=True)
class EventRecord:
    event: str
    total: int
    leaders: list[EventLeader]


def list_event_records(*, group_id: UUID, match_format: str | None) -> list[EventRecord]:
    """Return each event's leaders among current members. `match_format=None` sums all formats."""
    stat_lines = list_member_stat_lines(group_id)
    if match_format is not None:
        stat_lines = stat_lines.filter(format=match_format)
    players = (
        stat_lines.values("profile_id", display_name=DISPLAY_NAME)
        .annotate(**{f"total_{event}": Sum(event) for event in SpecialEvent.values})
        .order_by("display_name", "profile_id")
    )

    records = []
    for event in SpecialEvent.values:
        key = f"total_{event}"
        ordered_players = sorted(players, key=itemgetter(key), reverse=True)
        counts = [player[key] for player in ordered_players]
        leaders = [
            EventLeader(
                rank=counts.index(player[key]) + 1,
                profile_id=player["profile_id"],
                display_name=player["display_name"],
                count=player[key],
            )
            for player in ordered_players[:MAX_LEADER_COUNT]
            if player[key]
        ]
        records.append(EventRecord(event=event, total=sum(counts), leaders=leaders))
    return records


def list_event_matches(
    *, group_id: UUID, profile_id: UUID, event: str, match_format: str | None
) -> QuerySet[Match]:
    """Return the confirmed matches in which `event` counted for, or against, the player."""
    matches = list_confirmed_matches(group_id=group_id, profile_ids=[profile_id])
    if match_format is not None:
        matches = matches.filter(format=match_format)

    is_winner = Q(winner_id=profile_id)
    if event == SpecialEvent.DEFAULTS:
        return matches.filter(~is_winner, by_default=True)
    racks = list_special_racks().filter(
        ~is_winner if event == SpecialEvent.BLACK_BALL_LOSSES else is_winner,
        match=OuterRef("id"),
        kind=RACK_KIND_BY_EVENT[event],
    )
    # PostgreSQL plans `Exists` as a scan of every group's racks. `Subquery` probes each match's.
    return matches.alias(rack_id=Subquery(racks.values("id")[:1])).filter(rack_id__isnull=False)

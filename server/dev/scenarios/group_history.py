"""A group with a long history, inserted in bulk because the services would take many minutes."""

from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import uuid4

from django.utils import timezone

from chalkup.accounts.models import Plan, Profile
from chalkup.core.formats import TARGET_BY_FORMAT
from chalkup.groups.models import Group, Membership
from chalkup.groups.services.groups import create_group
from chalkup.matches.models import Match, MatchState, RackEvent
from chalkup.stats.services import rebuild_group_stats
from dev.seed.matches import draw_rack_kind

MATCH_INTERVAL = timedelta(minutes=20)
BATCH_MATCH_COUNT = 1000


def create_scenario(
    *, member_count: int, match_count: int = 0, match_format: str = "r3"
) -> dict[str, Any]:
    """Every member has the Club plan, and the first one owns the group."""
    profiles = _create_profiles(member_count)
    group = create_group(profile=profiles[0], name="Benchmark Club")
    Membership.objects.bulk_create(
        Membership(group=group, profile=profile) for profile in profiles[1:]
    )

    random = Random(8)
    now = timezone.now()
    end_times = [now - MATCH_INTERVAL * index for index in range(match_count, 0, -1)]
    for start_index in range(0, match_count, BATCH_MATCH_COUNT):
        matches = Match.objects.bulk_create(
            _build_match(random, group, profiles, match_format=match_format, ended_at=ended_at)
            for ended_at in end_times[start_index : start_index + BATCH_MATCH_COUNT]
        )
        RackEvent.objects.bulk_create(
            rack for match in matches for rack in _build_racks(random, match)
        )
    rebuild_group_stats(group_id=group.id)

    return {
        "group_id": group.id,
        "members": [{"id": profile.id, "email": profile.email} for profile in profiles],
    }


def _create_profiles(profile_count: int) -> list[Profile]:
    emails = [f"{uuid4().hex}@example.com" for _ in range(profile_count)]
    return Profile.objects.bulk_create(
        Profile(
            email=email, auth_subject=f"dev:{email}", display_name=f"Player {index}", plan=Plan.CLUB
        )
        for index, email in enumerate(emails, start=1)
    )


def _build_match(
    random: Random, group: Group, profiles: list[Profile], *, match_format: str, ended_at: datetime
) -> Match:
    """Return an unsaved confirmed match that player A won."""
    player_a, player_b = random.sample(profiles, 2)
    target = TARGET_BY_FORMAT[match_format]
    return Match(
        group=group,
        player_a=player_a,
        player_b=player_b,
        format=match_format,
        target=target,
        state=MatchState.CONFIRMED,
        score_a=target,
        score_b=random.randrange(target),
        winner_id=player_a.id,
        confirmed_a=True,
        confirmed_b=True,
        created_at=ended_at - MATCH_INTERVAL,
        started_at=ended_at - MATCH_INTERVAL,
        ended_at=ended_at,
        confirmed_at=ended_at,
    )


def _build_racks(random: Random, match: Match) -> list[RackEvent]:
    winner_ids = [match.player_b_id] * match.score_b + [match.player_a_id] * match.score_a
    return [
        RackEvent(
            match=match,
            seq=seq,
            winner_id=winner_id,
            kind=draw_rack_kind(random),
            entered_by=winner_id,
            client_id=str(seq),
        )
        for seq, winner_id in enumerate(winner_ids, start=1)
    ]

"""Live Race to 9 matches at 0-0, in groups in which every member is playing."""

from typing import Any

from django.utils import timezone

from chalkup.accounts.models import Profile
from chalkup.accounts.tokens import issue_token
from chalkup.core.formats import TARGET_BY_FORMAT, MatchFormat
from chalkup.matches.models import Match, MatchState
from dev.scenarios import group_history


def create_scenario(*, group_count: int, matches_per_group: int) -> list[dict[str, Any]]:
    descriptions = []
    for _ in range(group_count):
        scenario = group_history.create_scenario(member_count=2 * matches_per_group)
        profiles = list(Profile.objects.filter(memberships__group_id=scenario["group_id"]))
        for player_a, player_b in zip(profiles[::2], profiles[1::2], strict=True):
            match = Match.objects.create(
                group_id=scenario["group_id"],
                player_a=player_a,
                player_b=player_b,
                format=MatchFormat.RACE_TO_9,
                target=TARGET_BY_FORMAT[MatchFormat.RACE_TO_9],
                state=MatchState.LIVE,
                started_at=timezone.now(),
            )
            players = [
                {"id": profile.id, "token": issue_token(profile=profile)}
                for profile in (player_a, player_b)
            ]
            descriptions.append({"id": match.id, "players": players})
    return descriptions

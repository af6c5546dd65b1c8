"""The free plan's match allowance."""

from chalkup.accounts.models import Plan, Profile
from chalkup.accounts.profiles import lock_profiles
from chalkup.billing.errors import (
    LimitReason,
    OpponentSubscriptionRequiredError,
    SubscriptionRequiredError,
)
from chalkup.billing.limits import get_plan_limits
from chalkup.matches.models import UNSETTLED_STATES, Match
from chalkup.matches.selectors import list_player_matches


def count_free_matches_left(profile: Profile) -> int | None:
    """Return how many more matches the profile may start, or None if its plan has no limit."""
    max_match_count = get_plan_limits(profile).max_match_count
    if max_match_count is None:
        return None
    unsettled_count = list_player_matches(profile.id).filter(state__in=UNSETTLED_STATES).count()
    return max(0, max_match_count - profile.free_matches_used - unsettled_count)


def require_own_allowance(profile: Profile) -> None:
    if count_free_matches_left(profile) == 0:
        raise SubscriptionRequiredError(reason=LimitReason.MATCHES)


def require_match_allowance(match: Match, *, caller: Profile) -> None:
    player_by_id = {player.id: player for player in lock_profiles(match.player_ids)}
    opponent_id = match.get_opponent_id(caller.id)
    require_own_allowance(player_by_id[caller.id])
    if count_free_matches_left(player_by_id[opponent_id]) == 0:
        opponent_name = match.membership_by_profile_id[opponent_id].display_name
        raise OpponentSubscriptionRequiredError(opponent_name=opponent_name)


def use_free_matches(match: Match) -> None:
    """Count the match against each free player's allowance, without saving the match."""
    free_players = [
        player for player in lock_profiles(match.player_ids) if player.plan == Plan.FREE
    ]
    for player in free_players:
        player.free_matches_used += 1
        player.save(update_fields=["free_matches_used"])

    free_player_ids = [player.id for player in free_players]
    match.used_free_match_a = match.player_a_id in free_player_ids
    match.used_free_match_b = match.player_b_id in free_player_ids


def return_free_matches(match: Match) -> None:
    """Reverse `use_free_matches`, without saving the match."""
    is_used_by_player_id = {
        match.player_a_id: match.used_free_match_a,
        match.player_b_id: match.used_free_match_b,
    }
    for player in lock_profiles(match.player_ids):
        if is_used_by_player_id[player.id]:
            player.free_matches_used -= 1
            player.save(update_fields=["free_matches_used"])

    match.used_free_match_a = match.used_free_match_b = False

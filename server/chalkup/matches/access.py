"""Match lookups and permission checks. A non-member of the match's group gets `NotFoundError`."""

from uuid import UUID

from django.db.models import QuerySet

from chalkup.accounts.models import Profile
from chalkup.core.errors import NotFoundError
from chalkup.groups.models import Group
from chalkup.matches.errors import (
    MESSAGE_BY_STATE,
    InvalidMatchStateError,
    ParticipantRequiredError,
)
from chalkup.matches.models import Match, MatchState
from chalkup.matches.selectors import load_match_details


def get_match_for_member(*, match_id: UUID, profile: Profile) -> Match:
    return _load_match_for_member(Match.objects.filter(id=match_id), profile)


def lock_match_for_member(*, match_id: UUID, profile: Profile) -> Match:
    """Lock the match row alone: for racks, undo, default and dispute."""
    matches = Match.objects.filter(id=match_id).select_for_update(no_key=True)
    return _load_match_for_member(matches, profile)


def lock_group_and_match_for_member(*, match_id: UUID, profile: Profile) -> Match:
    list(Group.objects.filter(matches=match_id).select_for_update(no_key=True, of=["self"]))
    return lock_match_for_member(match_id=match_id, profile=profile)


def lock_matches(matches: QuerySet[Match]) -> list[Match]:
    """Lock the rows in id order and load their details. The caller holds their group's lock."""
    return load_match_details(matches.order_by("id").select_for_update(no_key=True))


def require_participant(match: Match, profile: Profile) -> None:
    if profile.id not in match.player_ids:
        raise ParticipantRequiredError


def require_scorer(match: Match, profile: Profile) -> None:
    """Allow the participants and, in a fixture match, the group's admins."""
    if not (match.is_fixture and match.membership_by_profile_id[profile.id].is_admin):
        require_participant(match, profile)


def require_state(match: Match, *expected_states: MatchState) -> None:
    if match.state not in expected_states:
        raise InvalidMatchStateError(MESSAGE_BY_STATE[match.state])


def _load_match_for_member(matches: QuerySet[Match], profile: Profile) -> Match:
    for match in load_match_details(matches, caller_id=profile.id):
        membership = match.membership_by_profile_id.get(profile.id)
        if membership is not None and membership.left_at is None:
            return match
    raise NotFoundError

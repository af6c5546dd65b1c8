from uuid import uuid4

import pytest
from django.utils import timezone

from chalkup.matches.services.disputes import dispute_match
from chalkup.matches.services.requests import request_match
from config import settings as production_settings
from testing.factories import add_admin, add_member, create_test_group
from testing.matches import finish_and_confirm_match, finish_match, start_match
from testing.tournaments import add_entrants, invite_entrants

pytest_plugins = ["testing.mock_services.fixtures"]


@pytest.fixture
def production_rate_limits(settings, time_machine):
    """Switch the limits on, with empty counters and a stopped clock that stays in one window."""
    settings.RATE_LIMITS = dict(production_settings.RATE_LIMITS)
    settings.CACHES = {"default": {**settings.CACHES["default"], "KEY_PREFIX": str(uuid4())}}
    time_machine.move_to(timezone.now(), tick=False)


@pytest.fixture
def group(db):
    return create_test_group()


@pytest.fixture
def admin(group):
    """The group's owner, who plays in none of the fixtures' matches."""
    return group.owner


@pytest.fixture
def second_admin(group):
    """An admin who is not the owner."""
    return add_admin(group)


@pytest.fixture
def player_a(group):
    return add_member(group, display_name="Sam Carter")


@pytest.fixture
def player_b(group):
    return add_member(group, display_name="Priya Shah")


@pytest.fixture
def spectator(group):
    """A plain member who plays in none of the fixtures' matches."""
    return add_member(group, display_name="Tom Reid")


@pytest.fixture
def pending_match(group, player_a, player_b):
    """Player A's request for a Race to 3."""
    return request_match(
        group_id=group.id, profile=player_a, opponent_id=player_b.id, match_format="r3"
    )


@pytest.fixture
def live_match(group, player_a, player_b):
    """A Race to 3 at 0-0."""
    return start_match(group, player_a, player_b)


@pytest.fixture
def finished_match(live_match):
    """A Race to 3 that player A won 3-0, in `awaiting_confirm`."""
    return finish_match(live_match)


@pytest.fixture
def disputed_match(finished_match, player_b):
    return dispute_match(match_id=finished_match.id, profile=player_b, reason="")


@pytest.fixture
def confirmed_match(finished_match):
    return finish_and_confirm_match(finished_match)


@pytest.fixture
def entrants(group):
    """Four members, in seed order."""
    return add_entrants(group, 4)


@pytest.fixture
def inviting_tournament(group, entrants):
    """A Knockout Cup with four pending invitations."""
    return invite_entrants(group, entrants)

import pytest

from testing.factories import add_member, create_test_group
from testing.matches import finish_match, start_match


@pytest.fixture
def group(db):
    return create_test_group()


@pytest.fixture
def admin(group):
    """The group's owner, who plays in none of the fixtures' matches."""
    return group.owner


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
def live_match(group, player_a, player_b):
    """A Race to 3 at 0-0."""
    return start_match(group, player_a, player_b)


@pytest.fixture
def finished_match(live_match):
    """A Race to 3 that player A won 3-0, in `awaiting_confirm`."""
    return finish_match(live_match)

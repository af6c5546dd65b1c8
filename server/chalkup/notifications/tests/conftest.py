import pytest

from testing.tournaments import add_entrants, invite_entrants


@pytest.fixture
def entrants(group):
    return add_entrants(group, 5)


@pytest.fixture
def tournament(group, entrants):
    """A Knockout Cup whose five invitations are pending."""
    return invite_entrants(group, entrants)

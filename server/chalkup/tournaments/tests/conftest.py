import pytest

from testing.tournaments import add_entrants, create_running_tournament


@pytest.fixture
def knockout(group, entrants):
    """A running Knockout Cup: seed 1 v 4 and seed 2 v 3."""
    return create_running_tournament(group, entrants)


@pytest.fixture
def double_life(group, entrants):
    return create_running_tournament(group, entrants, "double_life")


@pytest.fixture
def group_entrants(group):
    return add_entrants(group, 6)


@pytest.fixture
def group_champ(group, group_entrants):
    """A running Group Championship. Group A has seeds 1, 4 and 5; group B has 2, 3 and 6."""
    return create_running_tournament(group, group_entrants, "group_champ", group_size=3)

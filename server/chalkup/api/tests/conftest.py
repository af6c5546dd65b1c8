import pytest


@pytest.fixture
def route_ids(group, live_match, player_a):
    """The values of the placeholders in `GROUP_ROUTES`."""
    return {"group_id": group.id, "match_id": live_match.id, "profile_id": player_a.id}

import pytest

from chalkup.exports.services import create_export
from testing.matches import start_match
from testing.tournaments import add_entrants, invite_entrants


@pytest.fixture
def route_ids(group, admin, live_match, player_a, player_b):
    """The values of the placeholders in `GROUP_ROUTES`."""
    (entrant,) = add_entrants(group, 1)
    tournament = invite_entrants(group, [player_a, player_b, admin, entrant])
    start_match(group, entrant, admin)
    return {
        "group_id": group.id,
        "match_id": live_match.id,
        "tournament_id": tournament.id,
        "profile_id": player_a.id,
        "opponent_id": player_b.id,
        "admin_id": admin.id,
        "entrant_id": entrant.id,
        "notification_id": admin.notifications.get().id,
        "export_id": create_export(group_id=group.id, profile=admin, match_format="r3").id,
    }

from chalkup.core.publishing import get_group_topic, publish_frame
from chalkup.tournaments.models import Tournament


def publish_tournament_change(tournament: Tournament) -> None:
    """Tell the group that the tournament changed. Scores travel in `match` frames instead."""
    publish_frame(
        topics=[get_group_topic(tournament.group_id)],
        frame_type="tournament_changed",
        data={"group_id": tournament.group_id, "tournament_id": tournament.id},
    )

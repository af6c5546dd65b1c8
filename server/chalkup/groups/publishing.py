from uuid import UUID

from chalkup.core.publishing import get_group_topic, publish_frame


def publish_group_change(group_id: UUID) -> None:
    """Tell the group's members that its name, code, owner or members changed."""
    publish_frame(
        topics=[get_group_topic(group_id)], frame_type="group_changed", data={"group_id": group_id}
    )

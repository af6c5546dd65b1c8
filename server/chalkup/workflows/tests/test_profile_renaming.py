from unittest.mock import patch

from testing.clients import create_client


def test_new_display_name_is_published_to_the_group(group, player_a):
    with patch("chalkup.workflows.profile_renaming.publish_group_change") as publish_group_change:
        create_client(player_a).patch("/profile", {"display_name": "Sammy"})

    publish_group_change.assert_called_once_with(group.id)

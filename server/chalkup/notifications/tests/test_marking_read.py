import pytest

from testing.api import list_notifications, post_action, post_match_request, post_tournament_action
from testing.clients import create_client, get_error


def get_unread_count(profile):
    (group,) = create_client(profile).get("/groups").json()
    return group["unread_count"]


def post_read(profile, ref_id):
    return create_client(profile).post("/notifications/read", {"ref_id": ref_id})


def test_reading_a_subject_marks_all_its_notifications(disputed_match, player_a, admin):
    post_action(disputed_match, admin, "void")
    assert get_unread_count(player_a) == 2

    post_read(player_a, disputed_match.id)

    assert get_unread_count(player_a) == 0


def test_reading_a_subject_leaves_other_subjects_unread(pending_match, group, spectator, player_b):
    post_match_request(group, spectator, player_b)

    post_read(player_b, pending_match.id)

    assert get_unread_count(player_b) == 1


def test_reading_a_subject_leaves_other_recipients_unread(disputed_match, player_a, admin):
    post_read(player_a, disputed_match.id)

    assert get_unread_count(admin) == 1


def test_reading_needs_a_subject(player_b):
    response = create_client(player_b).post("/notifications/read", {})

    assert get_error(response)[0] == 400


def test_read_all_marks_every_subject(pending_match, group, spectator, player_b):
    post_match_request(group, spectator, player_b)

    create_client(player_b).post("/notifications/read-all")

    assert get_unread_count(player_b) == 0


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_answering_a_request_marks_it_read(pending_match, player_b, action):
    post_action(pending_match, player_b, action)

    assert get_unread_count(player_b) == 0


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_answering_an_invitation_marks_it_read(inviting_tournament, entrants, action):
    post_tournament_action(inviting_tournament, entrants[0], action)

    assert get_unread_count(entrants[0]) == 0


def test_delivery_marks_earlier_notifications_about_the_subject(
    disputed_match, player_a, admin, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        post_action(disputed_match, admin, "void")

    notifications = list_notifications(player_a)

    assert [notification["read"] for notification in notifications] == [False, True]

from testing.api import delete_member, list_ids, post_action
from testing.matches import finish_match, start_match


def test_live_list_has_only_live_matches(group, finished_match, admin, player_a):
    live_match = start_match(group, admin, player_a)

    assert list_ids(admin, f"/groups/{group.id}/live-matches") == [str(live_match.id)]


def test_recent_list_is_ordered_by_latest_end(group, live_match, admin, player_a):
    earlier_result = finish_match(start_match(group, admin, player_a, "single"))
    later_result = finish_match(live_match)

    match_ids = list_ids(admin, f"/groups/{group.id}/matches")

    assert match_ids == [str(later_result.id), str(earlier_result.id)]


def test_recent_list_omits_a_declined_request(group, pending_match, player_b):
    post_action(pending_match, player_b, "decline")

    assert list_ids(player_b, f"/groups/{group.id}/matches") == []


def test_open_list_has_only_the_callers_matches(pending_match, admin, player_b):
    assert list_ids(player_b, "/profile/open-matches") == [str(pending_match.id)]
    assert list_ids(admin, "/profile/open-matches") == []


def test_open_list_shows_a_dispute_only_to_admins(disputed_match, admin, spectator):
    assert list_ids(admin, "/profile/open-matches") == [str(disputed_match.id)]
    assert list_ids(spectator, "/profile/open-matches") == []


def test_open_list_omits_a_group_that_the_caller_left(group, finished_match, player_a):
    delete_member(group, player_a, player_a)

    assert list_ids(player_a, "/profile/open-matches") == []

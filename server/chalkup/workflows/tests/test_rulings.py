import pytest

from testing.api import get_score, list_message_keys, patch_member, post_action
from testing.clients import get_error
from testing.matches import finish_and_confirm_match, start_match


@pytest.mark.parametrize("match_fixture", ["disputed_match", "confirmed_match"])
def test_reopening_removes_the_deciding_rack(request, admin, match_fixture):
    match = post_action(request.getfixturevalue(match_fixture), admin, "reopen").json()

    assert (match["state"], match["winner_id"], get_score(match)) == ("live", None, (2, 0))


def test_reopening_clears_both_confirmations(confirmed_match, admin):
    match = post_action(confirmed_match, admin, "reopen").json()

    assert (match["confirmed_a"], match["confirmed_b"]) == (False, False)


def test_reopened_match_can_have_another_winner(confirmed_match, admin, player_b):
    post_action(confirmed_match, admin, "reopen")

    match = finish_and_confirm_match(confirmed_match, winner=player_b)

    assert (match.state, match.score_a, match.score_b) == ("confirmed", 2, 3)


@pytest.mark.parametrize("match_fixture", ["live_match", "finished_match"])
def test_reopening_needs_a_disputed_or_confirmed_match(request, admin, match_fixture):
    response = post_action(request.getfixturevalue(match_fixture), admin, "reopen")

    assert get_error(response) == (409, "invalid_match_state")


@pytest.mark.parametrize(
    "match_fixture",
    ["pending_match", "live_match", "finished_match", "disputed_match", "confirmed_match"],
)
def test_admin_voids_a_match(request, admin, match_fixture):
    match = post_action(request.getfixturevalue(match_fixture), admin, "void").json()

    assert (match["state"], match["winner_id"]) == ("void", None)


def test_declined_match_cannot_be_voided(pending_match, admin, player_b):
    post_action(pending_match, player_b, "decline")

    response = post_action(pending_match, admin, "void")

    assert get_error(response) == (409, "invalid_match_state")


@pytest.mark.parametrize(("action", "expected"), [("void", "voided"), ("reopen", "reopened")])
class TestRuling:
    def test_match_shows_who_acted(self, disputed_match, admin, action, expected):
        match = post_action(disputed_match, admin, action).json()

        assert (match["admin"]["id"], match["admin_action"]) == (str(admin.id), expected)

    def test_both_players_are_notified(
        self, disputed_match, admin, player_a, player_b, action, expected
    ):
        post_action(disputed_match, admin, action)

        for player in (player_a, player_b):
            assert list_message_keys(player)[0] == f"admin_{expected}"


@pytest.mark.parametrize("action", ["void", "reopen"])
def test_playing_admin_cannot_rule_while_another_admin_is_uninvolved(
    group, disputed_match, admin, player_b, action
):
    patch_member(group, admin, player_b, role="admin")

    response = post_action(disputed_match, player_b, action)

    assert get_error(response) == (403, "admin_required")


def test_playing_admin_can_rule_when_every_admin_plays(group, admin, player_a):
    patch_member(group, admin, player_a, role="admin")
    match = start_match(group, admin, player_a)

    assert post_action(match, admin, "void").json()["state"] == "void"

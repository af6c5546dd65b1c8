from chalkup.groups.services.groups import join_group
from chalkup.tournaments.tests.helpers import (
    get_entrant,
    get_tournament,
    list_notified_ids,
    update_membership,
)
from chalkup.workflows.member_removal import remove_member
from testing.api import post_tournament_action
from testing.clients import get_error, get_message
from testing.factories import update_profile
from testing.tournaments import add_entrants, create_accepted_tournament, invite_entrants


def test_accepting_counts_the_entrant(inviting_tournament, entrants):
    tournament = post_tournament_action(inviting_tournament, entrants[0], "accept").json()

    assert (tournament["entrant_count"], tournament["pending_count"]) == (1, 3)


def test_accepted_invitation_can_be_declined_before_start(inviting_tournament, entrants):
    post_tournament_action(inviting_tournament, entrants[0], "accept")

    tournament = post_tournament_action(inviting_tournament, entrants[0], "decline").json()

    assert tournament["viewer"]["invitation_state"] == "declined"


def test_declined_invitation_can_be_accepted_before_start(inviting_tournament, entrants):
    post_tournament_action(inviting_tournament, entrants[0], "decline")

    tournament = post_tournament_action(inviting_tournament, entrants[0], "accept").json()

    assert tournament["viewer"]["invitation_state"] == "accepted"


def test_declined_invitation_cannot_be_accepted_once_the_tournament_is_full(group, admin):
    update_profile(admin, plan="player")
    *entrants, replacement = add_entrants(group, 17)
    tournament = invite_entrants(group, entrants)
    post_tournament_action(tournament, entrants[0], "decline")
    post_tournament_action(tournament, admin, "invitations", entrant_ids=[replacement.id])

    response = post_tournament_action(tournament, entrants[0], "accept")

    assert get_message(response) == "This tournament is now full."


def test_declining_after_start_is_refused(knockout, entrants):
    response = post_tournament_action(knockout, entrants[0], "decline")

    assert get_error(response) == (409, "invalid_tournament_state")


def test_accepting_needs_the_format(inviting_tournament, entrants):
    update_membership(entrants[0], allowed_formats=["r5"])

    response = post_tournament_action(inviting_tournament, entrants[0], "accept")

    assert get_error(response) == (403, "format_not_allowed")


def test_free_player_with_an_unused_match_can_accept(inviting_tournament, entrants):
    update_profile(entrants[0], plan="free", free_matches_used=2)

    assert post_tournament_action(inviting_tournament, entrants[0], "accept").status_code == 200


def test_free_player_with_no_match_left_cannot_accept(inviting_tournament, entrants):
    update_profile(entrants[0], plan="free", free_matches_used=3)

    response = post_tournament_action(inviting_tournament, entrants[0], "accept")

    assert get_error(response) == (403, "subscription_required")


def test_admin_invites_more_members(inviting_tournament, admin, player_a):
    post_tournament_action(inviting_tournament, admin, "invitations", entrant_ids=[player_a.id])

    assert get_tournament(inviting_tournament)["entrants"][-1]["profile_id"] == str(player_a.id)


def test_inviting_again_renews_a_declined_invitation(inviting_tournament, admin, entrants):
    post_tournament_action(inviting_tournament, entrants[0], "decline")

    post_tournament_action(inviting_tournament, admin, "invitations", entrant_ids=[entrants[0].id])

    assert get_entrant(inviting_tournament, entrants[0])["invitation_state"] == "pending"


def test_inviting_again_sends_nothing_for_an_open_invitation(inviting_tournament, admin, entrants):
    post_tournament_action(inviting_tournament, admin, "invitations", entrant_ids=[entrants[0].id])

    assert list_notified_ids(entrants[0], "tournament_invitation") == [inviting_tournament.id]


def test_further_invitations_count_toward_the_maximum(inviting_tournament, group, admin):
    update_profile(admin, plan="player")
    entrant_ids = [entrant.id for entrant in add_entrants(group, 13)]

    response = post_tournament_action(
        inviting_tournament, admin, "invitations", entrant_ids=entrant_ids
    )

    assert get_error(response) == (403, "subscription_required")


def test_inviting_after_start_is_refused(knockout, admin, player_a):
    response = post_tournament_action(knockout, admin, "invitations", entrant_ids=[player_a.id])

    assert get_error(response) == (409, "invalid_tournament_state")


def test_invitee_removed_by_an_admin_cannot_accept(inviting_tournament, admin, entrants):
    post_tournament_action(inviting_tournament, admin, "withdrawals", profile_id=entrants[0].id)

    response = post_tournament_action(inviting_tournament, entrants[0], "accept")

    assert get_error(response) == (403, "invitation_required")


def test_rejoining_member_cannot_take_a_tournament_past_its_maximum(group, admin):
    *entrants, replacement = add_entrants(group, 33)
    tournament = create_accepted_tournament(group, entrants, "double_life")
    remove_member(group_id=group.id, profile=admin, member_id=entrants[0].id)
    post_tournament_action(tournament, admin, "invitations", entrant_ids=[replacement.id])
    post_tournament_action(tournament, replacement, "accept")
    join_group(profile=entrants[0], code=group.join_code)

    response = post_tournament_action(tournament, admin, "start")

    assert (response.status_code, response.json()["entrant_count"]) == (200, 32)


def test_rejoining_member_can_be_invited_again(inviting_tournament, group, admin, entrants):
    remove_member(group_id=group.id, profile=admin, member_id=entrants[0].id)
    join_group(profile=entrants[0], code=group.join_code)

    post_tournament_action(inviting_tournament, admin, "invitations", entrant_ids=[entrants[0].id])

    response = post_tournament_action(inviting_tournament, entrants[0], "accept")

    assert response.json()["entrant_count"] == 1

from chalkup.tournaments.tests.helpers import (
    get_entrant,
    get_fixture,
    get_slot_labels,
    get_tournament,
    list_notified_ids,
    update_membership,
)
from chalkup.workflows.member_removal import remove_member
from testing.api import post_tournament_action
from testing.clients import get_error
from testing.factories import update_profile
from testing.matches import finish_and_confirm_match, start_match
from testing.tournaments import (
    add_entrants,
    create_accepted_tournament,
    create_running_tournament,
    get_pending_match,
    list_pending_matches,
)


def list_seeded_names(tournament):
    return [entrant["display_name"] for entrant in get_tournament(tournament)["entrants"]]


def test_five_entrants_get_an_eight_slot_bracket_with_three_byes(group, admin):
    tournament = create_accepted_tournament(group, add_entrants(group, 5))

    fixtures = post_tournament_action(tournament, admin, "start").json()["fixtures"]

    assert [(*get_slot_labels(fixture), fixture["decision"]) for fixture in fixtures] == [
        ("Seed 1", "Bye", "bye"),
        ("Seed 4", "Seed 5", None),
        ("Seed 2", "Bye", "bye"),
        ("Seed 3", "Bye", "bye"),
        ("Seed 1", "Winner of QF2", None),
        ("Seed 2", "Seed 3", None),
        ("Winner of SF1", "Winner of SF2", None),
    ]


def test_only_a_fixture_with_two_players_has_a_match(group):
    tournament = create_running_tournament(group, add_entrants(group, 5))

    assert list_pending_matches(tournament).count() == 2


def test_fixture_match_names_its_tournament_and_round(knockout, entrants):
    match = get_pending_match(knockout, entrants[0], entrants[3])

    assert (match.tournament_name, match.fixture_label) == ("Winter Cup", "Semi-final")


def test_fixtures_link_to_where_their_players_go(double_life):
    fixture = get_fixture(double_life, "upper")

    assert fixture["next_win_fixture"] == get_fixture(double_life, "upper", 2)["id"]
    assert fixture["next_loss_fixture"] == get_fixture(double_life, "lower")["id"]


def test_start_below_the_minimum_is_refused(inviting_tournament, admin):
    response = post_tournament_action(inviting_tournament, admin, "start")

    assert get_error(response) == (409, "entrant_count_below_minimum")


def test_inviting_tournament_states_why_start_is_blocked(inviting_tournament, entrants):
    tournament = post_tournament_action(inviting_tournament, entrants[0], "accept").json()

    assert tournament["start_blocker"] == {
        "code": "entrant_count_below_minimum",
        "message": "A Knockout Cup needs at least 4 players to accept. 3 more to go.",
    }


def test_start_closes_pending_invitations(group, admin, entrants, player_a):
    tournament = create_accepted_tournament(group, entrants)
    post_tournament_action(tournament, admin, "invitations", entrant_ids=[player_a.id])

    post_tournament_action(tournament, admin, "start")

    entrant = get_entrant(tournament, player_a)
    assert (entrant["invitation_state"], entrant["is_closed"]) == ("declined", True)


def test_start_drops_an_entrant_who_lost_the_format(group, admin, entrants, player_a):
    tournament = create_accepted_tournament(group, [player_a, *entrants])
    update_membership(player_a, allowed_formats=["r5"])

    post_tournament_action(tournament, admin, "start")

    assert get_entrant(tournament, player_a)["seed"] is None


def test_former_member_does_not_count_toward_the_minimum(group, admin, entrants):
    tournament = create_accepted_tournament(group, entrants)
    remove_member(group_id=group.id, profile=admin, member_id=entrants[0].id)

    response = post_tournament_action(tournament, admin, "start")

    assert get_error(response) == (409, "entrant_count_below_minimum")


def test_lapsed_plan_blocks_a_start_above_sixteen(group, admin):
    tournament = create_accepted_tournament(group, add_entrants(group, 17))
    update_profile(admin, plan="free")

    response = post_tournament_action(tournament, admin, "start")

    assert get_error(response) == (403, "subscription_required")


def test_second_start_changes_nothing(knockout, admin):
    expected = get_tournament(knockout)

    assert post_tournament_action(knockout, admin, "start").json() == expected


def test_random_seeding_does_not_follow_the_order_picked(group):
    entrants = add_entrants(group, 16)

    tournament = create_running_tournament(group, entrants, seeding="random")

    assert list_seeded_names(tournament) != [entrant.display_name for entrant in entrants]


def test_ranked_seeding_follows_the_leaderboard_with_unlisted_entrants_last(group, entrants):
    finish_and_confirm_match(start_match(group, entrants[3], entrants[2]))

    tournament = create_running_tournament(group, entrants, seeding="ranked")

    assert list_seeded_names(tournament)[:2] == ["Seed 4", "Seed 3"]


def test_ranked_seeding_breaks_ties_at_random(group):
    entrants = add_entrants(group, 16)

    tournament = create_running_tournament(group, entrants, seeding="ranked")

    assert list_seeded_names(tournament) != [entrant.display_name for entrant in entrants]


def test_group_player_is_notified_of_their_next_fixture_only(group_champ, group_entrants):
    first_match = get_pending_match(group_champ, group_entrants[3], group_entrants[4])

    assert list_notified_ids(group_entrants[3], "fixture_ready") == [first_match.id]

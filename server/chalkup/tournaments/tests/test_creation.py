import pytest

from chalkup.tournaments.models import Tournament
from chalkup.tournaments.tests.helpers import list_notified_ids, update_membership
from testing.clients import create_client, get_error, get_message
from testing.factories import ProfileFactory, update_profile
from testing.tournaments import add_entrants


@pytest.fixture
def post_tournament(group, admin):
    def post(entrants, *, caller=admin, **fields):
        body = {
            "group_id": group.id,
            "name": "Winter Cup",
            "type": "knockout",
            "format": "r3",
            "entrant_ids": [entrant.id for entrant in entrants],
            **fields,
        }
        return create_client(caller).post("/tournaments", body)

    return post


def test_new_tournament_invites_its_entrants(post_tournament, entrants):
    tournament = post_tournament(entrants).json()

    assert tournament["state"] == "inviting"
    assert [entrant["invitation_state"] for entrant in tournament["entrants"]] == ["pending"] * 4


def test_invitee_is_notified(post_tournament, entrants):
    post_tournament(entrants)

    assert list_notified_ids(entrants[0], "tournament_invitation") == [Tournament.objects.get().id]


def test_creator_who_enters_is_accepted_at_once(post_tournament, admin, entrants):
    tournament = post_tournament([admin, *entrants]).json()

    assert tournament["viewer"]["invitation_state"] == "accepted"


def test_defaults_are_random_seeding_and_groups_of_four(post_tournament, group_entrants):
    tournament = post_tournament(group_entrants, type="group_champ").json()

    assert (tournament["seeding"], tournament["group_size"]) == ("random", 4)


@pytest.mark.parametrize(
    ("tournament_type", "entrant_count", "expected"),
    [
        ("knockout", 3, "A Knockout Cup needs at least 4 players."),
        ("double_life", 3, "A Double-Life Championship needs at least 4 players."),
        ("group_champ", 5, "A Group Championship needs at least 6 players."),
        ("knockout", 65, "A Knockout Cup takes at most 64 players."),
        ("double_life", 33, "A Double-Life Championship takes at most 32 players."),
    ],
)
def test_entrant_count_outside_the_type_limits_names_the_limit(
    post_tournament, group, tournament_type, entrant_count, expected
):
    response = post_tournament(add_entrants(group, entrant_count), type=tournament_type)

    assert response.json()["error"]["fields"] == {"entrant_ids": [expected]}


def test_repeated_entrant_is_refused(post_tournament, entrants):
    response = post_tournament([*entrants[:3], entrants[0]])

    assert get_message(response) == "Choose each player only once."


def test_non_member_entrant_is_refused(post_tournament, entrants):
    response = post_tournament([*entrants, ProfileFactory()])

    assert get_message(response) == "Every player has to be a member of this group."


def test_refusal_stores_nothing(post_tournament, entrants):
    post_tournament([*entrants, ProfileFactory()])

    assert not Tournament.objects.exists()


def test_entrant_without_the_format_is_refused(post_tournament, entrants):
    update_membership(entrants[0], allowed_formats=["r5"])

    assert get_error(post_tournament(entrants)) == (403, "format_not_allowed")


def test_group_size_outside_three_to_six_is_refused(post_tournament, group_entrants):
    response = post_tournament(group_entrants, type="group_champ", group_size=7)

    assert get_message(response) == "A group has 3 to 6 players."


def test_free_admin_cannot_create(post_tournament, admin, entrants):
    update_profile(admin, plan="free")

    assert get_error(post_tournament(entrants)) == (403, "subscription_required")


def test_player_plan_allows_sixteen_entrants(post_tournament, group, admin):
    update_profile(admin, plan="player")

    assert post_tournament(add_entrants(group, 16)).status_code == 201


def test_player_plan_refuses_seventeen_entrants(post_tournament, group, admin):
    update_profile(admin, plan="player")

    response = post_tournament(add_entrants(group, 17))

    assert get_error(response) == (403, "subscription_required")
    assert get_message(response) == "A tournament of more than 16 players needs the Club plan."


def test_sizes_follow_the_owners_plan_and_not_the_admins(post_tournament, group, admin, player_a):
    update_profile(admin, plan="free")
    update_profile(player_a, plan="club")
    update_membership(player_a, role="admin")

    response = post_tournament(add_entrants(group, 17), caller=player_a)

    assert get_error(response) == (403, "owner_subscription_required")


@pytest.mark.parametrize(("plan", "expected"), [("free", [16, 16, 16]), ("club", [64, 32, 64])])
def test_options_state_the_maximum_under_the_owners_plan(group, admin, plan, expected):
    update_profile(admin, plan=plan)

    options = create_client(admin).get(f"/groups/{group.id}/tournament-options").json()

    assert [option["max_entrant_count"] for option in options["types"]] == expected


def test_options_state_why_a_member_cannot_create(group, player_a):
    options = create_client(player_a).get(f"/groups/{group.id}/tournament-options").json()

    assert options["create_blocker"]["code"] == "admin_required"


def test_preview_states_matches_byes_and_groups(admin):
    query = {"type": "group_champ", "entrant_count": 10, "group_size": 4}

    assert create_client(admin).get("/tournaments/preview", query).json() == {
        "match_count": 17,
        "has_possible_decider": False,
        "bracket_size": 8,
        "bye_count": 2,
        "group_sizes": [3, 3, 4],
        "qualifier_count": 6,
    }


@pytest.mark.parametrize("entrant_count", [3, 33])
def test_preview_refuses_an_illegal_entrant_count(admin, entrant_count):
    query = {"type": "double_life", "entrant_count": entrant_count}

    response = create_client(admin).get("/tournaments/preview", query)

    assert get_error(response) == (400, "invalid_input")

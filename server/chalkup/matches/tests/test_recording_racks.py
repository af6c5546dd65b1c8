from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from testing.api import delete_rack, get_score, list_message_keys, post_action, post_rack
from testing.clients import create_client, get_error
from testing.matches import add_rack, finish_and_confirm_match


@pytest.mark.parametrize("kind", ["normal", "golden_break", "whitewash", "black_ball_loss"])
def test_rack_of_any_kind_scores_for_its_winner(live_match, player_a, player_b, kind):
    match = post_rack(live_match, player_a, winner=player_b, kind=kind, seq=1).json()

    assert get_score(match) == (0, 1)
    assert [rack["kind"] for rack in match["racks"]] == [kind]


def test_rack_without_seq_is_appended(live_match, player_a, player_b):
    add_rack(live_match, winner=player_a)

    match = post_rack(live_match, player_b, winner=player_a).json()

    assert [rack["seq"] for rack in match["racks"]] == [1, 2]


def test_rack_raises_both_revisions(live_match, player_a):
    match = post_rack(live_match, player_a, winner=player_a).json()

    assert match["revision"] > live_match.revision
    assert match["score_revision"] > live_match.score_revision


def test_winner_must_be_one_of_the_players(live_match, player_a, admin):
    response = post_rack(live_match, player_a, winner=admin)

    assert get_error(response) == (400, "invalid_input")


def test_admin_cannot_score_a_match_outside_a_tournament(live_match, player_a, admin):
    response = post_rack(live_match, admin, winner=player_a)

    assert get_error(response) == (403, "participant_required")


def test_reaching_the_target_ends_play(live_match, player_a, player_b):
    for winner in (player_a, player_b, player_a, player_b):
        add_rack(live_match, winner=winner)

    match = post_rack(live_match, player_a, winner=player_b, kind="golden_break").json()

    assert get_score(match) == (2, 3)
    assert (match["state"], match["winner_id"]) == ("awaiting_confirm", str(player_b.id))


def test_deciding_rack_asks_the_other_player_to_confirm(finished_match, player_b):
    assert list_message_keys(player_b)[0] == "confirmation_requested"


def test_repeated_client_id_changes_nothing(live_match, player_a):
    first_response = post_rack(live_match, player_a, winner=player_a, client_id="first")

    second_response = post_rack(live_match, player_a, winner=player_a, client_id="first")

    assert second_response.json() == first_response.json()


def test_admins_repeated_client_id_does_not_name_them_on_a_fixture_match(
    group, live_match, admin, player_a
):
    group.matches.update(tournament_fixture_id=uuid4())
    first_response = post_rack(live_match, player_a, winner=player_a, client_id="first")

    second_response = post_rack(live_match, admin, winner=player_a, client_id="first")

    assert second_response.json() == first_response.json()


def test_repeated_client_id_of_an_undone_rack_changes_nothing(live_match, player_a):
    add_rack(live_match, winner=player_a, client_id="first")
    delete_rack(live_match, player_a)

    match = post_rack(live_match, player_a, winner=player_a, client_id="first", seq=1).json()

    assert get_score(match) == (0, 0)


def test_repeated_client_id_of_a_merged_rack_changes_nothing(live_match, player_a, player_b):
    add_rack(live_match, winner=player_a)
    post_rack(live_match, player_b, winner=player_a, client_id="merged", seq=1)
    delete_rack(live_match, player_a)

    match = post_rack(live_match, player_b, winner=player_a, client_id="merged", seq=1).json()

    assert get_score(match) == (0, 0)


def test_repeated_client_id_succeeds_after_confirmation(live_match, player_a):
    add_rack(live_match, winner=player_a, client_id="first")
    confirmed_match = finish_and_confirm_match(live_match)

    match = post_rack(live_match, player_a, winner=player_a, client_id="first").json()

    assert match["revision"] == confirmed_match.revision


def test_same_seq_and_winner_is_merged(live_match, player_a, player_b):
    add_rack(live_match, winner=player_a)

    match = post_rack(live_match, player_b, winner=player_a, client_id="second", seq=1).json()

    (rack,) = match["racks"]
    assert (rack["entered_by"], rack["merged_client_ids"]) == (str(player_a.id), ["second"])


@pytest.mark.parametrize(
    ("stored_kind", "sent_kind", "expected_kind"),
    [
        ("normal", "golden_break", "golden_break"),
        ("golden_break", "normal", "golden_break"),
        ("whitewash", "golden_break", "whitewash"),
    ],
)
def test_merge_replaces_only_a_normal_kind(
    live_match, player_a, player_b, stored_kind, sent_kind, expected_kind
):
    add_rack(live_match, winner=player_a, kind=stored_kind)

    match = post_rack(live_match, player_b, winner=player_a, kind=sent_kind, seq=1).json()

    assert match["racks"][0]["kind"] == expected_kind


@pytest.mark.parametrize(("kind", "keeps_confirmation"), [("normal", True), ("whitewash", False)])
def test_merge_clears_confirmations_only_if_it_changes_the_kind(
    finished_match, player_a, player_b, kind, keeps_confirmation
):
    post_action(finished_match, player_a, "confirm")

    match = post_rack(finished_match, player_b, winner=player_a, kind=kind, seq=3).json()

    assert match["confirmed_a"] is keeps_confirmation


def test_merge_leaves_a_confirmed_rack_unchanged(confirmed_match, player_a, player_b):
    match = post_rack(confirmed_match, player_b, winner=player_a, kind="whitewash", seq=3).json()

    assert (match["state"], match["racks"][2]["kind"]) == ("confirmed", "normal")


def test_seq_taken_by_the_other_winner_is_a_conflict(live_match, player_a, player_b):
    add_rack(live_match, winner=player_a)

    response = post_rack(live_match, player_b, winner=player_b, seq=1)

    assert get_error(response) == (409, "rack_conflict")


def test_conflict_is_reported_before_the_match_state(finished_match, player_b):
    response = post_rack(finished_match, player_b, winner=player_b, seq=3)

    assert get_error(response) == (409, "rack_conflict")


@pytest.mark.parametrize(
    "match_fixture", ["pending_match", "finished_match", "disputed_match", "confirmed_match"]
)
def test_rack_needs_a_live_match(request, player_a, match_fixture):
    match = request.getfixturevalue(match_fixture)

    response = post_rack(match, player_a, winner=player_a, seq=4)

    assert get_error(response) == (409, "match_not_live")


def test_seq_that_skips_a_number_is_a_conflict(live_match, player_a):
    response = post_rack(live_match, player_a, winner=player_a, seq=2)

    assert get_error(response) == (409, "rack_conflict")


def test_non_deciding_rack_makes_at_most_6_sql_statements(
    live_match, player_a, django_capture_on_commit_callbacks
):
    add_rack(live_match, winner=player_a)
    client = create_client(player_a)
    body = {"client_id": "second", "winner_id": player_a.id, "kind": "normal", "seq": 2}

    with (
        CaptureQueriesContext(connection) as queries,
        django_capture_on_commit_callbacks(execute=True),
    ):
        response = client.post(f"/matches/{live_match.id}/racks", body)

    assert get_score(response.json()) == (2, 0)
    assert len([query for query in queries if "SAVEPOINT" not in query["sql"]]) <= 6

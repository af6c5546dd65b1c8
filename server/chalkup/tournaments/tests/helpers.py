from chalkup.groups.models import Membership
from chalkup.notifications.models import Notification
from testing.clients import create_client


def get_tournament(tournament, viewer=None):
    client = create_client(viewer or tournament.group.owner)
    return client.get(f"/tournaments/{tournament.id}").json()


def get_fixture(tournament, bracket, round_number=1, fixture_index=0):
    return next(
        fixture
        for fixture in get_tournament(tournament)["fixtures"]
        if (fixture["bracket"], fixture["round"], fixture["fixture_index"])
        == (bracket, round_number, fixture_index)
    )


def get_slot_labels(fixture):
    return fixture["slot_a"]["label"], fixture["slot_b"]["label"]


def get_entrant(tournament, profile):
    entrants = get_tournament(tournament)["entrants"]
    return next(entrant for entrant in entrants if entrant["profile_id"] == str(profile.id))


def get_state(row):
    row.refresh_from_db()
    return row.state


def list_notified_ids(profile, message_key):
    notifications = Notification.objects.filter(profile=profile, message_key=message_key)
    return list(notifications.order_by("created_at").values_list("ref_id", flat=True))


def update_membership(profile, **fields):
    Membership.objects.filter(profile=profile).update(**fields)

import pytest

from testing.clients import create_client
from testing.factories import ProfileFactory


@pytest.fixture(params=["app_store", "google_play"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def buyer(db):
    return ProfileFactory(plan="free")


@pytest.fixture
def submit_purchase(buyer):
    def submit(purchase, profile=buyer):
        return create_client(profile).post("/billing/purchases", purchase)

    return submit


@pytest.fixture
def get_plan(buyer):
    def get(profile=buyer):
        profile.refresh_from_db()
        return profile.plan

    return get

import hashlib
from datetime import timedelta

import pytest
from django.utils import timezone

from chalkup.accounts.tasks import delete_expired_credentials
from chalkup.accounts.tokens import issue_token
from testing.api import post_social_sign_in
from testing.clients import create_client, get_error
from testing.factories import ProfileFactory


@pytest.fixture
def profile(db):
    return ProfileFactory()


def test_token_is_stored_as_its_digest(profile):
    token = issue_token(profile=profile)

    assert profile.device_tokens.get().digest == hashlib.sha256(token.encode()).hexdigest()


@pytest.mark.parametrize(
    "header", ["Bearer unknown", "Bearer", "Bearer a b", "Bearer é", "Basic a"]
)
def test_invalid_authorization_header_gets_401(db, header):
    response = create_client().get("/profile", headers={"Authorization": header})

    assert get_error(response) == (401, "not_authenticated")


def test_sign_out_revokes_only_that_devices_token(profile):
    client, other_client = create_client(profile), create_client(profile)

    client.post("/auth/sign-out")

    assert client.get("/profile").status_code == 401
    assert other_client.get("/profile").status_code == 200


@pytest.mark.parametrize(("idle_days", "expected_status"), [(89, 200), (91, 401)])
def test_token_expires_after_90_idle_days(profile, time_machine, idle_days, expected_status):
    client = create_client(profile)

    time_machine.move_to(timezone.now() + timedelta(days=idle_days))

    assert client.get("/profile").status_code == expected_status


def test_use_renews_the_token(profile, time_machine):
    client = create_client(profile)
    time_machine.move_to(timezone.now() + timedelta(days=60))
    client.get("/profile")

    time_machine.shift(timedelta(days=60))

    assert client.get("/profile").status_code == 200


def test_cleanup_deletes_only_expired_tokens(profile, time_machine):
    create_client(profile)
    time_machine.move_to(timezone.now() + timedelta(days=91))
    client = create_client(profile)

    delete_expired_credentials()

    assert profile.device_tokens.count() == 1
    assert client.get("/profile").status_code == 200


def test_revoked_token_does_not_block_signing_in(db):
    response = create_client().post(
        "/auth/code", {"email": "sam@example.com"}, headers={"Authorization": "Bearer revoked"}
    )

    assert response.status_code == 204


def test_dev_provider_signs_in_the_profile_with_that_address(profile):
    body = {"provider": "dev", "id_token": profile.email.upper()}

    session = post_social_sign_in(body).json()

    assert session["profile"]["id"] == str(profile.id)

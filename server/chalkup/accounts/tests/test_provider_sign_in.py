import time

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from chalkup.accounts.models import Profile
from testing.api import post_social_sign_in
from testing.clients import create_client, get_error
from testing.factories import ProfileFactory


@pytest.fixture(params=["google", "apple"])
def provider(request):
    return request.getfixturevalue(request.param)


def get_profile_id(credentials):
    return post_social_sign_in(credentials).json()["profile"]["id"]


def test_valid_token_starts_a_session(provider):
    token = post_social_sign_in(provider.create_credentials()).json()["token"]

    response = create_client().get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "sam@gmail.com"


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"iss": "https://issuer.example.com"}, id="wrong issuer"),
        pytest.param({"key": rsa.generate_private_key(65537, 2048)}, id="wrong signature"),
        pytest.param({"nonce": "another-nonce"}, id="wrong nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"exp": int(time.time()) - 3600}, id="expired"),
        pytest.param({"email_verified": False}, id="unverified address"),
        pytest.param({"email_verified": "false"}, id="unverified address as a string"),
    ],
)
def test_invalid_token_is_refused(provider, overrides):
    response = post_social_sign_in(provider.create_credentials(**overrides))

    assert get_error(response) == (400, "invalid_input")
    assert not Profile.objects.exists()


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "e30.e30.", "W10.W10.W10", "é.é.é"])
def test_malformed_token_is_refused(provider, id_token):
    response = post_social_sign_in({**provider.create_credentials(), "id_token": id_token})

    assert get_error(response) == (400, "invalid_input")


def test_subject_keeps_its_profile_when_the_address_changes(provider):
    profile_id = get_profile_id(provider.create_credentials())

    assert get_profile_id(provider.create_credentials(email="carter@gmail.com")) == profile_id


def test_verified_address_links_to_its_existing_profile(provider):
    profile = ProfileFactory(email="sam@gmail.com")

    assert get_profile_id(provider.create_credentials(email="Sam@Gmail.com")) == str(profile.id)


def test_provider_outage_is_reported_as_unavailable(provider):
    provider.is_down = True

    response = post_social_sign_in(provider.create_credentials())

    assert get_error(response) == (503, "service_unavailable")


def test_google_does_not_link_an_address_that_it_does_not_host(google):
    profile = ProfileFactory(email="sam@example.com")

    assert get_profile_id(google.create_credentials(email="sam@example.com")) != str(profile.id)


def test_google_links_a_googlemail_address(google):
    profile = ProfileFactory(email="sam@googlemail.com")

    assert get_profile_id(google.create_credentials(email="sam@googlemail.com")) == str(profile.id)


def test_google_links_a_workspace_address(google):
    profile = ProfileFactory(email="sam@example.com")
    credentials = google.create_credentials(email="sam@example.com", hd="example.com")

    assert get_profile_id(credentials) == str(profile.id)


def test_google_accepts_a_request_without_a_nonce(google):
    credentials = google.create_credentials()
    del credentials["nonce"]

    assert post_social_sign_in(credentials).status_code == 200


@pytest.mark.parametrize("field_name", ["nonce", "authorization_code"])
def test_apple_requires_its_extra_fields(apple, field_name):
    credentials = apple.create_credentials()
    del credentials[field_name]

    assert get_error(post_social_sign_in(credentials)) == (400, "invalid_input")


def test_apple_accepts_email_verified_as_a_string(apple):
    assert post_social_sign_in(apple.create_credentials(email_verified="true")).status_code == 200


def test_apple_accounts_without_an_address_get_separate_profiles(apple):
    first_id = get_profile_id(apple.create_credentials(sub="first", email=None))

    assert get_profile_id(apple.create_credentials(sub="second", email=None)) != first_id


def test_apple_credentials_work_once(apple):
    credentials = apple.create_credentials()
    post_social_sign_in(credentials)

    assert get_error(post_social_sign_in(credentials)) == (400, "invalid_input")


def test_apple_code_of_another_account_is_refused(apple):
    other_code = apple.create_credentials(sub="other")["authorization_code"]

    response = post_social_sign_in({**apple.create_credentials(), "authorization_code": other_code})

    assert get_error(response) == (400, "invalid_input")


def test_unconfigured_provider_is_not_listed(google):
    assert create_client().get("/auth/providers").json() == {"providers": ["dev", "google"]}


def test_unconfigured_provider_is_refused(google):
    response = post_social_sign_in({**google.create_credentials(), "provider": "apple"})

    assert list(response.json()["error"]["fields"]) == ["provider"]

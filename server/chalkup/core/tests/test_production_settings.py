import os
import runpy
import secrets
import subprocess
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string

from testing.api import post_social_sign_in
from testing.clients import create_client
from testing.factories import ProfileFactory

REQUIRED_VARIABLES = ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL", "EMAIL_URL"]
EXTERNAL_SERVICE_VARIABLES = [
    "GOOGLE_CLIENT_IDS",
    "APPLE_SIGN_IN_KEY_ID",
    "APPLE_SIGN_IN_PRIVATE_KEY",
    "APPLE_TEAM_ID",
    "APPLE_BUNDLE_ID",
    "APP_STORE_KEY_ID",
    "APP_STORE_PRIVATE_KEY",
    "APP_STORE_ISSUER_ID",
    "GOOGLE_PLAY_SERVICE_ACCOUNT",
    "ANDROID_PACKAGE_NAME",
]


@pytest.fixture
def load_production_settings(settings):
    return lambda: runpy.run_path(str(settings.BASE_DIR / "config" / "settings.py"))


@pytest.mark.parametrize("variable", REQUIRED_VARIABLES)
def test_missing_variable_is_named(load_production_settings, monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(ImproperlyConfigured, match=variable):
        load_production_settings()


@pytest.mark.parametrize("variable", REQUIRED_VARIABLES)
def test_empty_variable_is_named(load_production_settings, monkeypatch, variable):
    monkeypatch.setenv(variable, "")

    with pytest.raises(ImproperlyConfigured, match=variable):
        load_production_settings()


@pytest.mark.django_db
def test_dev_provider_is_refused(load_production_settings, settings):
    settings.IDENTITY_PROVIDERS = load_production_settings()["IDENTITY_PROVIDERS"]
    body = {"provider": "dev", "id_token": "sam@example.com"}

    error = post_social_sign_in(body).json()["error"]

    assert list(error["fields"]) == ["provider"]


@pytest.mark.django_db
def test_dev_store_is_refused(load_production_settings, settings):
    settings.BILLING_STORES = load_production_settings()["BILLING_STORES"]
    body = {"store": "dev", "purchase_token": "club"}

    error = create_client(ProfileFactory()).post("/billing/purchases", body).json()["error"]

    assert list(error["fields"]) == ["store"]


def test_plain_http_is_redirected(load_production_settings, settings):
    settings.SECURE_SSL_REDIRECT = load_production_settings()["SECURE_SSL_REDIRECT"]

    assert create_client().get("/profile")["Location"] == "https://testserver/profile"


def test_deployment_check_is_clean(settings):
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "api.example.com",
    }
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = subprocess.run(command, cwd=settings.BASE_DIR, env=environment, capture_output=True)

    assert result.returncode == 0, result.stderr.decode()


def test_every_scheduled_name_is_a_registered_task(load_production_settings):
    schedule = load_production_settings()["CELERY_BEAT_SCHEDULE"]
    task_names = [entry["task"] for entry in schedule.values()]

    assert [import_string(name).name for name in task_names] == task_names


def test_documented_variables_enable_every_provider_and_store(
    load_production_settings, monkeypatch
):
    for variable in EXTERNAL_SERVICE_VARIABLES:
        monkeypatch.setenv(variable, "value")

    loaded_settings = load_production_settings()

    paths = {**loaded_settings["IDENTITY_PROVIDERS"], **loaded_settings["BILLING_STORES"]}
    enabled_names = [name for name, path in paths.items() if callable(import_string(path))]
    assert enabled_names == ["google", "apple", "app_store", "google_play"]

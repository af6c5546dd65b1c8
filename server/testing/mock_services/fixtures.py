"""Each fixture starts a mock and points the service's settings at it."""

import pytest

from testing.mock_services.sign_in import MockAppleSignIn, MockGoogleSignIn
from testing.mock_services.stores import MockAppStore, MockGooglePlay


def run_mock(mock_class, settings):
    with mock_class() as mock:
        mock.configure(settings)
        yield mock


@pytest.fixture
def google(db, settings):
    yield from run_mock(MockGoogleSignIn, settings)


@pytest.fixture
def apple(db, settings):
    yield from run_mock(MockAppleSignIn, settings)


@pytest.fixture
def app_store(db, settings):
    yield from run_mock(MockAppStore, settings)


@pytest.fixture
def google_play(db, settings):
    yield from run_mock(MockGooglePlay, settings)

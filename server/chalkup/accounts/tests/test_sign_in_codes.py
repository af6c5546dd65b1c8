import email
import email.policy
import re
import socket
from datetime import timedelta
from functools import partial

import pytest
from aiosmtpd.controller import Controller
from django.utils import timezone

from chalkup.accounts.models import SignInCode
from chalkup.accounts.tasks import delete_expired_credentials
from testing.clients import create_client, get_error, get_message
from testing.concurrency import list_status_codes, run_concurrently
from testing.factories import ProfileFactory

pytestmark = pytest.mark.django_db

ADDRESS = "sam@example.com"


class RecordingSmtpHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_envelopes(settings):
    """Deliver e-mail to a local SMTP server, and return the list of what it receives."""
    with socket.create_server(("127.0.0.1", 0)) as probe:
        host, port = probe.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = host, port
    controller = Controller(RecordingSmtpHandler(), hostname=host, port=port)
    controller.start()
    yield controller.handler.envelopes
    controller.stop()


@pytest.fixture
def request_code(mailoutbox):
    def request(address=ADDRESS):
        post_code(address)
        return extract_code(mailoutbox[-1].body)

    return request


def extract_code(text):
    return re.search(r"\b\d{6}\b", text).group()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def post_code(address=ADDRESS):
    return create_client().post("/auth/code", {"email": address})


def post_verify(code, address=ADDRESS):
    return create_client().post("/auth/verify", {"email": address, "code": code})


def test_code_delivered_over_smtp_signs_in(smtp_envelopes):
    post_code()
    (envelope,) = smtp_envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)

    token = post_verify(extract_code(message.get_content())).json()["token"]

    profile = create_client().get("/profile", headers={"Authorization": f"Bearer {token}"}).json()
    assert envelope.rcpt_tos == [profile["email"]] == [ADDRESS]


def test_known_and_unknown_addresses_get_the_same_response():
    responses = [post_code(ProfileFactory().email), post_code("unknown@example.com")]

    assert list_status_codes(responses) == [204, 204]


def test_first_sign_in_creates_a_free_profile_without_a_name(request_code):
    profile = post_verify(request_code()).json()["profile"]

    assert (profile["display_name"], profile["plan"]) == ("", "free")


def test_address_ignores_case_and_surrounding_spaces(request_code):
    profile = ProfileFactory(email=ADDRESS)

    session = post_verify(request_code(" Sam@Example.com "), "SAM@example.COM\n").json()

    assert session["profile"]["id"] == str(profile.id)


def test_code_may_contain_spaces(request_code):
    code = request_code()

    assert post_verify(f" {code[:3]} {code[3:]} ").status_code == 200


@pytest.mark.parametrize("address", ["", "sam", "sam@example.com\nBcc: tom@example.com"])
def test_invalid_address_is_refused(address):
    error = post_code(address).json()["error"]

    assert error["fields"] == {"email": ["Enter an e-mail address like name@example.com."]}


def test_code_is_not_stored_in_plaintext(request_code):
    code = request_code()

    digest = SignInCode.objects.get().digest

    assert re.fullmatch("[0-9a-f]{64}", digest)
    assert code not in digest


def test_code_works_once(request_code):
    code = request_code()
    post_verify(code)

    assert get_error(post_verify(code)) == (400, "invalid_input")


def test_code_works_only_for_its_address(request_code):
    code = request_code()

    assert post_verify(code, "tom@example.com").status_code == 400


def test_new_code_replaces_the_previous_one(request_code, monkeypatch):
    random_numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(random_numbers))
    previous_code, new_code = request_code(), request_code()

    assert post_verify(previous_code).status_code == 400
    assert post_verify(new_code).status_code == 200


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_10_minutes(request_code, time_machine, age_seconds, expected_status):
    time_machine.move_to(timezone.now(), tick=False)
    code = request_code()

    time_machine.shift(age_seconds)

    assert post_verify(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_5_attempts(request_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        post_verify(get_wrong_code(code))

    assert post_verify(code).status_code == expected_status


def test_new_code_allows_further_attempts(request_code):
    wrong_code = get_wrong_code(request_code())
    for _ in range(5):
        post_verify(wrong_code)

    assert post_verify(request_code()).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_simultaneous_guesses_cannot_exceed_5_attempts(request_code):
    wrong_code = get_wrong_code(request_code())

    responses = run_concurrently([partial(post_verify, wrong_code)] * 10)

    assert sum("isn’t right" in get_message(response) for response in responses) == 5


@pytest.mark.django_db(transaction=True)
def test_simultaneous_uses_of_a_code_sign_in_once(request_code):
    responses = run_concurrently([partial(post_verify, request_code())] * 4)

    assert list_status_codes(responses) == [200, 400, 400, 400]


def test_cleanup_deletes_only_expired_codes(time_machine):
    post_code("tom@example.com")
    time_machine.move_to(timezone.now() + timedelta(minutes=11))
    post_code()

    delete_expired_credentials()

    assert SignInCode.objects.get().email == ADDRESS


@pytest.mark.usefixtures("production_rate_limits")
class TestRateLimit:
    @pytest.fixture
    def refusal(self):
        for _ in range(5):
            assert post_code().status_code == 204
        return post_code(ADDRESS.upper())

    def test_sixth_request_for_an_address_sends_nothing(self, mailoutbox, refusal):
        assert get_error(refusal) == (429, "rate_limited")
        assert len(mailoutbox) == 5

    def test_limit_ends_exactly_at_retry_after(self, refusal, time_machine):
        time_machine.shift(int(refusal["Retry-After"]) - 1)
        assert post_code().status_code == 429

        time_machine.shift(1)
        assert post_code().status_code == 204

    def test_another_address_is_not_limited(self, refusal):
        assert post_code("tom@example.com").status_code == 204

    def test_address_gets_20_codes_a_day(self, time_machine):
        time_machine.move_to(timezone.now().replace(hour=0, minute=0))
        for _ in range(20):
            assert post_code().status_code == 204
            time_machine.shift(timedelta(minutes=15))

        assert get_message(post_code()) == "Too many tries. Try again in 19 hours."

    def test_sign_in_routes_share_the_limit_of_an_ip_address(self, settings):
        _, window = settings.RATE_LIMITS["sign_in_per_ip_address"]
        settings.RATE_LIMITS["sign_in_per_ip_address"] = (1, window)
        post_code("tom@example.com")

        assert get_error(post_verify("123456")) == (429, "rate_limited")

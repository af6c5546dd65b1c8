import json
import logging
import re
from contextvars import Context
from smtplib import SMTPRecipientsRefused

import pytest
from celery.signals import before_task_publish
from channels.testing import HttpCommunicator
from django.core import mail
from django.db import IntegrityError, transaction

from chalkup.core.logs import LogFormatter, current_request_id
from chalkup.notifications.tasks import deliver_notifications
from config.asgi import application
from testing.factories import ProfileFactory
from testing.sockets import TIMEOUT_SECONDS

logger = logging.getLogger("chalkup.test")


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO, logger="chalkup")
    caplog.handler.setFormatter(LogFormatter())
    return caplog


async def send_request(method, path, body=None, headers=()):
    """Send a request through the ASGI application, and return its request id and JSON body."""
    content = json.dumps(body).encode() if body else b""
    headers = [
        (b"host", b"testserver"),
        (b"content-type", b"application/json"),
        (b"content-length", str(len(content)).encode()),
        *headers,
    ]
    communicator = HttpCommunicator(application, method, path, content, headers)
    response = await communicator.get_response(TIMEOUT_SECONDS)
    await communicator.wait(TIMEOUT_SECONDS)
    request_id = dict(response["headers"])[b"x-request-id"].decode()
    return request_id, json.loads(response["body"] or "null")


@pytest.mark.django_db(transaction=True)
class TestRequests:
    async def test_request_is_logged_with_the_id_in_its_response(self, log):
        request_id, _ = await send_request("GET", "/profile?cursor=private")

        assert f"[{request_id}] chalkup.api.request_logging: GET /profile 401 " in log.text

    async def test_unhandled_error_is_logged_with_the_request_id(self, log, monkeypatch):
        monkeypatch.setattr("chalkup.api.health._get_redis_status", lambda: 1 / 0)

        request_id, _ = await send_request("GET", "/health")

        assert f"ERROR [{request_id}] django.request: Internal Server Error" in log.text

    async def test_proxys_request_id_is_kept(self):
        request_id, _ = await send_request(
            "GET", "/profile", headers=[(b"x-request-id", b"proxy-1234")]
        )

        assert request_id == "proxy-1234"

    async def test_malformed_request_id_is_replaced(self):
        request_id, _ = await send_request(
            "GET", "/profile", headers=[(b"x-request-id", b"] forged line")]
        )

        assert re.fullmatch("[0-9a-f]{32}", request_id)

    async def test_path_cannot_add_a_log_line(self, log):
        await send_request("GET", "/unknown%0Aforged")

        assert len(log.text.splitlines()) == 1

    async def test_sign_in_logs_no_address_code_or_token(self, log):
        email = "sam@example.com"
        await send_request("POST", "/auth/code", {"email": email})
        code = mail.outbox[0].subject[:6]
        _, session = await send_request("POST", "/auth/verify", {"email": email, "code": code})
        authorization = f"Bearer {session['token']}".encode()
        await send_request("GET", "/profile", headers=[(b"authorization", authorization)])

        messages = "\n".join(log.messages)
        assert "GET /profile 200" in messages
        assert [value for value in (email, code, session["token"]) if value in messages] == []


def test_address_in_an_exception_is_redacted(log):
    error = SMTPRecipientsRefused({"o'neil@example.com": (550, b"<o'neil@example.com> unknown")})

    logger.error("Sending failed", exc_info=error)

    assert "SMTPRecipientsRefused" in log.text
    assert not re.search("neil|example", log.text)


@pytest.mark.django_db
def test_row_values_in_a_database_error_are_redacted(log):
    profile = ProfileFactory()
    with pytest.raises(IntegrityError) as error, transaction.atomic():
        ProfileFactory(id=profile.id)

    logger.error("Saving failed", exc_info=error.value)

    assert "violates unique constraint" in log.text
    assert str(profile.id) not in log.text


@pytest.mark.django_db
def test_task_gets_the_id_of_the_request_that_queued_it():
    headers = {}

    def queue_task():
        current_request_id.set("request-1234")
        before_task_publish.send(sender=None, headers=headers)

    def run_task():
        deliver_notifications.apply(args=[[]], headers=headers)
        return current_request_id.get()

    Context().run(queue_task)

    assert Context().run(run_task) == "request-1234"

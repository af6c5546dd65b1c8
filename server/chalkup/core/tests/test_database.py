import psycopg
import pytest
from django.db import connection

from chalkup.core.database import TimeoutConnection


@pytest.fixture
def timeout_connection(db):
    with TimeoutConnection.connect(**connection.get_connection_params(), autocommit=True) as opened:
        yield opened


def test_connection_closes_when_no_reply_arrives(timeout_connection, settings):
    settings.DATABASE_TIMEOUT_SECONDS = 0.05
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(1)")

    with pytest.raises(psycopg.OperationalError, match="no reply"):
        timeout_connection.execute("SELECT pg_advisory_xact_lock(1)")

    assert timeout_connection.closed


def test_connection_stays_open_after_a_failed_statement(timeout_connection):
    with pytest.raises(psycopg.errors.DivisionByZero):
        timeout_connection.execute("SELECT 1 / 0")

    assert not timeout_connection.closed

"""Creates and drops the database that `DATABASE_URL` names."""

import psycopg
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def get_database_name() -> str:
    return str(connection.settings_dict["NAME"])


def create_database_if_missing() -> None:
    name = get_database_name()
    with _connect_to_maintenance_database() as maintenance_connection:
        rows = maintenance_connection.execute("SELECT FROM pg_database WHERE datname = %s", [name])
        if rows.rowcount == 0:
            maintenance_connection.execute(
                sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name))
            )


def drop_database() -> None:
    with _connect_to_maintenance_database() as maintenance_connection:
        maintenance_connection.execute(
            sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(
                sql.Identifier(get_database_name())
            )
        )


def _connect_to_maintenance_database() -> psycopg.Connection:
    parameters = {
        **connection.get_connection_params(),
        "dbname": "postgres",
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    }
    return psycopg.connect(**parameters, autocommit=True)

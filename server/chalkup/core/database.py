from typing import Any

import psycopg
from django.conf import settings
from psycopg.pq import TransactionStatus


class TimeoutConnection(psycopg.Connection[Any]):
    """Closes itself when PostgreSQL sends no reply within `DATABASE_TIMEOUT_SECONDS`.

    The server enforces `statement_timeout`, so that setting cannot end a call to a server that has
    stopped. libpq's TCP timeouts cannot either while the peer's kernel acknowledges packets.
    """

    def wait(self, *args: Any, **kwargs: Any) -> Any:
        kwargs.setdefault("timeout", settings.DATABASE_TIMEOUT_SECONDS or None)
        try:
            return super().wait(*args, **kwargs)
        except Exception as error:
            if self.pgconn.transaction_status != TransactionStatus.ACTIVE:
                raise
            # The command is still in progress, so the connection cannot be used again.
            self.close()
            raise psycopg.OperationalError(f"PostgreSQL sent no reply: {error}") from error

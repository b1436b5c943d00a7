"""The client's limit on its wait for a response from PostgreSQL.

The server enforces `statement_timeout` itself. A frozen server cannot, and TCP keepalives do not
detect it.
"""

from typing import Any, TypeVar, cast

import psycopg
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus
from sqlalchemy import Connection, Engine, event, text
from sqlalchemy.engine import Dialect
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

RESPONSE_TIMEOUT_MARGIN_SECONDS = 2

Result = TypeVar("Result")


class ResponseTimeoutConnection(psycopg.Connection):
    """Closes itself when a response takes longer than `response_timeout_seconds`."""

    response_timeout_seconds: float | None = None

    def wait(
        self, gen: PQGen[Result], interval: float = 0.1, timeout: float | None = None
    ) -> Result:
        try:
            return super().wait(
                gen, interval, self.response_timeout_seconds if timeout is None else timeout
            )
        except psycopg.OperationalError:
            # The response may still arrive, so the connection cannot run another statement.
            if self.pgconn.transaction_status == TransactionStatus.ACTIVE:
                self.close()
            raise


def enforce_response_timeout(engine: Engine, statement_timeout_seconds: int) -> None:
    timeout_seconds = statement_timeout_seconds + RESPONSE_TIMEOUT_MARGIN_SECONDS

    def open_connection(
        _dialect: Dialect, _entry: ConnectionPoolEntry, args: list[Any], kwargs: dict[str, Any]
    ) -> ResponseTimeoutConnection:
        connection = ResponseTimeoutConnection.connect(*args, **kwargs)
        # SQLAlchemy queries a new connection before its first checkout.
        connection.response_timeout_seconds = timeout_seconds
        return connection

    def restore_response_timeout(
        connection: ResponseTimeoutConnection,
        _entry: ConnectionPoolEntry,
        _proxy: PoolProxiedConnection,
    ) -> None:
        connection.response_timeout_seconds = timeout_seconds

    event.listen(engine, "do_connect", open_connection)
    event.listen(engine, "checkout", restore_response_timeout)


def disable_timeouts(connection: Connection) -> None:
    """Lift the statement timeout for the transaction, and the response timeout for the checkout."""
    connection.execute(text("SET LOCAL statement_timeout = 0"))
    driver_connection = cast(ResponseTimeoutConnection, connection.connection.driver_connection)
    driver_connection.response_timeout_seconds = None

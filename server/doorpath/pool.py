"""Replaces pooled connections that the database has closed, for example by a restart.

SQLAlchemy's `pool_pre_ping` adds a round trip to every request. An idle connection has input
only when the server or a TCP keepalive has ended it, so only such a connection is pinged.
"""

import select

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection


def has_pending_input(connection: DBAPIConnection) -> bool:
    # `select.select` refuses the descriptors above 1,023 that the socket process has.
    poller = select.poll()
    poller.register(connection.fileno(), select.POLLIN)
    return bool(poller.poll(0))


def replace_closed_connections(engine: Engine) -> None:
    def check_connection(
        connection: DBAPIConnection, _entry: ConnectionPoolEntry, _proxy: PoolProxiedConnection
    ) -> None:
        try:
            if has_pending_input(connection):
                engine.dialect.do_ping(connection)
        except psycopg.Error as error:
            raise InvalidatePoolError from error

    event.listen(engine, "checkout", check_connection)

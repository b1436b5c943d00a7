"""Replaces pooled connections that the database has closed, for example by a restart.

SQLAlchemy's `pool_pre_ping` adds a round trip to every request. A connection that worked a
moment ago needs no ping: if it fails anyway, that request gets 503 and the pool is renewed.
"""

import time

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

MAX_IDLE_SECONDS_WITHOUT_PING = 0.5
CHECKIN_TIME_KEY = "checkin_time"


def ping_idle_connections(engine: Engine) -> None:
    def record_checkin(_connection: DBAPIConnection | None, entry: ConnectionPoolEntry) -> None:
        entry.info[CHECKIN_TIME_KEY] = time.monotonic()

    def ping_if_idle(
        connection: DBAPIConnection, entry: ConnectionPoolEntry, _proxy: PoolProxiedConnection
    ) -> None:
        now = time.monotonic()
        if now - entry.info.get(CHECKIN_TIME_KEY, now) <= MAX_IDLE_SECONDS_WITHOUT_PING:
            return
        try:
            engine.dialect.do_ping(connection)
        except psycopg.Error as error:
            raise InvalidatePoolError from error

    event.listen(engine, "checkin", record_checkin)
    event.listen(engine, "checkout", ping_if_idle)

"""Checks PostgreSQL and Redis, and creates and deletes the development data in them."""

from collections.abc import Iterator
from contextlib import contextmanager

from click import ClickException
from psycopg import Connection, OperationalError, sql
from redis import Redis, RedisError
from sqlalchemy import make_url

from doorpath.config import REDIS_TIMEOUT_OPTIONS, Settings

CONNECT_TIMEOUT_SECONDS = 3


def _create_connection_error(service: str, variable: str, cause: Exception) -> ClickException:
    reason = str(cause).partition("\n")[0]
    return ClickException(f"Cannot connect to {service}. Start it, or set {variable}. ({reason})")


@contextmanager
def _connect_to_postgresql(settings: Settings) -> Iterator[Connection]:
    url = make_url(settings.database_url).set(drivername="postgresql", database="postgres")
    try:
        connection = Connection.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except OperationalError as error:
        raise _create_connection_error("PostgreSQL", "DATABASE_URL", error) from error
    with connection:
        yield connection


@contextmanager
def _connect_to_redis(settings: Settings) -> Iterator[Redis]:
    with Redis.from_url(settings.redis_url, **REDIS_TIMEOUT_OPTIONS) as redis:
        try:
            yield redis
        except RedisError as error:
            raise _create_connection_error("Redis", "REDIS_URL", error) from error


def _get_database_name(settings: Settings) -> str:
    name = make_url(settings.database_url).database
    if not name:
        raise ClickException("DATABASE_URL must name a database.")
    return name


def check_redis(settings: Settings) -> None:
    with _connect_to_redis(settings) as redis:
        redis.ping()


def delete_redis_keys(settings: Settings) -> None:
    with _connect_to_redis(settings) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)


def create_database_if_missing(settings: Settings) -> None:
    name = _get_database_name(settings)
    with _connect_to_postgresql(settings) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(settings: Settings) -> None:
    name = _get_database_name(settings)
    with _connect_to_postgresql(settings) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))

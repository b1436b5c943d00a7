"""Isolated resources on the PostgreSQL and Redis servers that the tests use."""

import os
import socket
from contextlib import contextmanager
from uuid import uuid4

from redis import Redis
from sqlalchemy import NullPool, create_engine, make_url, text

from doorpath.config import Settings

DATABASE_SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


def create_unique_name():
    return f"doorpath_test_{uuid4().hex[:12]}"


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def get_database_url(name):
    return DATABASE_SERVER_URL.set(database=name).render_as_string(hide_password=False)


def execute_on_server(statement):
    """Run `statement` in the maintenance database, and return its rows if it has any."""
    engine = create_engine(
        get_database_url("postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        result = connection.execute(text(statement))
        return result.all() if result.returns_rows else None


@contextmanager
def create_temporary_database(template="template0", synchronous_commit="off"):
    """Create a database, yield its URL, and drop it."""
    name = create_unique_name()
    execute_on_server(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE {template}")
    execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = {synchronous_commit}")
    try:
        yield get_database_url(name)
    finally:
        execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


def delete_redis_keys(key_prefix):
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{key_prefix}:*", count=1000):
            redis.delete(key)


def build_settings(**overrides):
    """Return settings that no environment variable changes."""
    fields = Settings.model_fields.items()
    return Settings(
        **{
            **{name: field.default for name, field in fields if not field.is_required()},
            "redis_url": REDIS_URL,
            "redis_key_prefix": create_unique_name(),
            "secret_key": uuid4().hex + uuid4().hex,
            "mail_server": "127.0.0.1",
            "mail_use_tls": False,
            "mail_default_sender": "Doorpath <doorpath@example.com>",
            "database_pool_size": 3,
            **overrides,
        }
    )

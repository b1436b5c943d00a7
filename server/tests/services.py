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


@contextmanager
def create_temporary_database():
    """Create an empty database, yield its URL, and drop it."""
    name = create_unique_name()
    engine = create_engine(
        DATABASE_SERVER_URL.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    try:
        yield DATABASE_SERVER_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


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

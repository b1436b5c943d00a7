import pytest
from sqlalchemy import create_engine, event, func, select
from sqlalchemy.exc import OperationalError

from doorpath import timeouts

SLOW_STATEMENT = select(func.pg_sleep(1.5))


@pytest.fixture
def engine(settings, monkeypatch):
    """An engine whose server, like a frozen one, never cancels a statement."""
    monkeypatch.setattr(timeouts, "RESPONSE_TIMEOUT_MARGIN_SECONDS", 0)
    engine = create_engine(settings.database_url, pool_size=1)
    timeouts.enforce_response_timeout(engine, statement_timeout_seconds=1)
    yield engine
    engine.dispose()


def test_a_connection_without_a_response_is_invalidated(engine):
    with engine.connect() as connection, pytest.raises(OperationalError) as raised:
        connection.execute(SLOW_STATEMENT)

    assert raised.value.connection_invalidated


def test_the_response_timeout_applies_before_the_first_checkout(engine):
    event.listen(engine, "connect", lambda connection, _: connection.execute("SELECT pg_sleep(2)"))

    with pytest.raises(OperationalError):
        engine.connect()


def test_disabled_timeouts_allow_a_slow_statement(engine):
    with engine.connect() as connection:
        timeouts.disable_timeouts(connection)

        assert len(connection.execute(SLOW_STATEMENT).all()) == 1


def test_the_response_timeout_returns_with_the_next_checkout(engine):
    with engine.connect() as connection:
        timeouts.disable_timeouts(connection)

    with engine.connect() as connection, pytest.raises(OperationalError):
        connection.execute(SLOW_STATEMENT)

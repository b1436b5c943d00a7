from sqlalchemy import NullPool, create_engine, func, select

from doorpath import pool


def test_an_idle_connection_that_the_database_closed_is_replaced(settings):
    engine = create_engine(settings.database_url)
    pool.replace_closed_connections(engine)
    with engine.connect() as connection:
        closed_process_id = connection.scalar(select(func.pg_backend_pid()))
    with create_engine(settings.database_url, poolclass=NullPool).connect() as connection:
        connection.execute(select(func.pg_terminate_backend(closed_process_id, 5000)))

    with engine.connect() as connection:
        process_id = connection.scalar(select(func.pg_backend_pid()))

    engine.dispose()
    assert process_id != closed_process_id

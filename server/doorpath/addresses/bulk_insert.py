"""Inserts many rows with PostgreSQL's COPY, which SQLAlchemy does not offer."""

from collections.abc import Iterable, Sequence

import psycopg
from psycopg.types.string import BytesBinaryDumper
from sqlalchemy import BigInteger, Double, Enum, Integer, Text, Uuid

from doorpath.database import Base, db

# The binary format, which neither side has to parse, needs the exact type of each column.
_POSTGRESQL_TYPES: dict[type, str] = {
    BigInteger: "bigint",
    Double: "double precision",
    Enum: "text",
    Integer: "integer",
    Text: "text",
    Uuid: "bytea",  # The same 16 bytes, without the cost of a `UUID` object for each row.
}


def copy_rows(model: type[Base], columns: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    """Insert `rows` in the session's transaction. A UUID value is given as its `bytes`."""
    connection = db.session.connection().connection.driver_connection
    assert isinstance(connection, psycopg.Connection)
    statement = f"COPY {model.__tablename__} ({', '.join(columns)}) FROM STDIN (FORMAT BINARY)"
    types = [_POSTGRESQL_TYPES[type(model.__table__.c[name].type)] for name in columns]
    with connection.cursor() as cursor:
        # The default dumper for the type bytea wraps this one in Python.
        cursor.adapters.register_dumper(bytes, BytesBinaryDumper)
        with cursor.copy(statement) as copy:
            copy.set_types(types)
            for row in rows:
                copy.write_row(row)

"""SQL building blocks that the address queries share."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Float,
    Row,
    Select,
    SQLColumnExpression,
    TableValuedAlias,
    Text,
    TextualSelect,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    func,
    literal,
    literal_column,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.dialects.postgresql.base import PGDialect
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.types import TypeEngine

from doorpath.addresses.address import METERS_PER_DEGREE

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

# Sorts after every other character in the "C" collation.
MAX_CHARACTER = "\U0010ffff"


def inline_number(value: float) -> ColumnElement[Any]:
    """Write a constant into the SQL, so that PostgreSQL can reuse one plan for the statement."""
    return literal_column(repr(value))


def build_record_set(name: str, **column_types: type[TypeEngine[Any]]) -> TableValuedAlias:
    """Return a table whose rows are the dictionaries in the bind parameter `name`.

    PostgreSQL estimates the length of an array parameter and then plans each execution anew.
    It does not for JSON.
    """
    columns = (column(key, column_type) for key, column_type in column_types.items())
    function = func.json_to_recordset(bindparam(name, type_=JSON))
    return function.table_valued(*columns).render_derived(name=name, with_types=True)


def is_any_of(key: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Return `key IN values` with one bind parameter, however many values there are."""
    texts = func.json_array_elements_text(literal(list(map(str, values)), JSON))
    item_type = Uuid if isinstance(key.type, Uuid) else Text
    return key == any_(func.array(select(cast(texts, item_type)).scalar_subquery()))


def build_distance(
    lat: SQLColumnExpression[Any],
    lng: SQLColumnExpression[Any],
    origin_lat: SQLColumnExpression[Any],
    origin_lng: SQLColumnExpression[Any],
) -> ColumnElement[float]:
    """Return the equirectangular distance in meters, which is exact enough at short range."""
    offset = func.point((lng - origin_lng) * func.cosd(origin_lat), lat - origin_lat)
    degrees = offset.op("<->", return_type=Float)(literal_column("'0,0'::point"))
    return degrees * inline_number(METERS_PER_DEGREE)


def precompile_query(query: AnySelect) -> TextualSelect:
    """Return `query` as text with typed parameters and columns.

    SQLAlchemy hashes a statement's whole expression tree on every execution, to find it in its
    cache. For the building query, that is about a sixth of the time of an execution.
    """
    compiled = query.compile(dialect=PGDialect(paramstyle="pyformat"))  # type: ignore[no-untyped-call]
    # `text` does not recognize a parameter that a cast follows directly.
    statement = compiled.string % {name: f"(:{name})" for name in compiled.binds}
    parameters = (bindparam(name, type_=bind.type) for name, bind in compiled.binds.items())
    columns = (column(name, item.type) for name, item in query.selected_columns.items())
    return text(statement).bindparams(*parameters).columns(*columns)

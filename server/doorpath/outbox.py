"""Processing of work that a request recorded in PostgreSQL.

The request enqueues the task and beat enqueues it again, so a lost message or a killed worker
only delays the work.
"""

from collections.abc import Callable
from typing import Any, TypeVar

import structlog
from sqlalchemy import ColumnElement, Select, func, inspect, select, tuple_

from doorpath.database import Base, db

Row = TypeVar("Row", bound=Base)
Key = tuple[object, ...]

logger = structlog.get_logger()


class DeferredError(Exception):
    """This row cannot be processed now, but the following rows can."""


def process_due_rows(due_rows: Select[Row], process: Callable[[Row], None]) -> None:
    """Call `process` on each row that `due_rows` selects, in a transaction of its own.

    `process` must change the row so that it is no longer due. The row is locked meanwhile, and
    concurrent workers skip it. Any error but `DeferredError` ends the run.
    """
    for key in _list_keys(due_rows):
        _process_row(due_rows, key, process)


def process_due_rows_exclusively(
    due_rows: Select[Row], process: Callable[[Row], None], lock_name: str
) -> None:
    """Like `process_due_rows`, in one worker at a time, so that a backlog leaves the others free.

    The worker that holds the lock also processes the rows of the runs that found it taken.
    """
    try_lock = select(func.pg_try_advisory_xact_lock(func.hashtext(lock_name)))
    attempted_keys: set[Key] = set()
    while keys := [key for key in _list_keys(due_rows) if key not in attempted_keys]:
        with db.engine.connect() as lock_connection:
            if not lock_connection.scalar(try_lock):
                return
            for key in keys:
                _process_row(due_rows, key, process)
        attempted_keys.update(keys)


def _get_key_columns(due_rows: Select[Row]) -> tuple[ColumnElement[Any], ...]:
    return tuple(inspect(due_rows.column_descriptions[0]["entity"]).primary_key)


def _list_keys(due_rows: Select[Row]) -> list[Key]:
    keys = db.session.execute(due_rows.with_only_columns(*_get_key_columns(due_rows)))
    return [tuple(key) for key in keys]


def _process_row(due_rows: Select[Row], key: Key, process: Callable[[Row], None]) -> None:
    due_row = due_rows.where(tuple_(*_get_key_columns(due_rows)) == key)
    row = db.session.scalar(due_row.with_for_update(skip_locked=True, key_share=True))
    try:
        if row is not None:
            process(row)
        db.session.commit()
    except DeferredError as error:
        db.session.rollback()
        logger.warning("work_deferred", reason=str(error))

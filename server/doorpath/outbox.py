"""Processing of work that a request recorded in PostgreSQL.

The request enqueues the task and beat enqueues it again, so a lost message or a killed worker
only delays the work.
"""

from collections.abc import Callable
from typing import TypeVar

import structlog
from sqlalchemy import Select, inspect, tuple_

from doorpath.database import Base, db

Row = TypeVar("Row", bound=Base)

logger = structlog.get_logger()


class DeferredError(Exception):
    """This row cannot be processed now, but the following rows can."""


def process_due_rows(due_rows: Select[Row], process: Callable[[Row], None]) -> None:
    """Call `process` on each row that `due_rows` selects, in a transaction of its own.

    `process` must change the row so that it is no longer due. The row is locked meanwhile, and
    concurrent workers skip it. Any error but `DeferredError` ends the run.
    """
    primary_key = inspect(due_rows.column_descriptions[0]["entity"]).primary_key
    for key in db.session.execute(due_rows.with_only_columns(*primary_key)).all():
        row = db.session.scalar(
            due_rows.where(tuple_(*primary_key) == tuple(key)).with_for_update(
                skip_locked=True, key_share=True
            )
        )
        try:
            if row is not None:
                process(row)
            db.session.commit()
        except DeferredError as error:
            db.session.rollback()
            logger.warning("work_deferred", reason=str(error))

"""The declarative base, the session, and helpers for transactions."""

import enum
from collections.abc import Callable
from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, event
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, mapped_column

from doorpath.timeouts import disable_timeouts

AFTER_COMMIT_CALLBACKS_KEY = "after_commit_callbacks"


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
        enum.StrEnum: Enum(enum.StrEnum, values_callable=get_enum_values),
    }


# Objects stay loaded after a commit, so building the response starts no second transaction.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def disable_statement_timeout() -> None:
    """Lift the statement and response timeouts for the transaction of an import or export."""
    disable_timeouts(db.session.connection())


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits; a rollback discards it."""
    db.session.info.setdefault(AFTER_COMMIT_CALLBACKS_KEY, []).append(callback)


@event.listens_for(db.session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(AFTER_COMMIT_CALLBACKS_KEY, []):
        callback()


@event.listens_for(db.session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(AFTER_COMMIT_CALLBACKS_KEY, None)

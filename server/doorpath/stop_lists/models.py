from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from doorpath.database import Base, CreationTime, UuidPrimaryKey, get_current_time
from doorpath.stop_lists.limits import MAX_NAME_LENGTH


class StopStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    SKIPPED = "skipped"


class StopList(Base):
    """A deleted list keeps its row, without a name or stops, so that no replay recreates it."""

    __tablename__ = "stop_lists"
    __table_args__ = (
        Index(None, "user_id", "organization_id", "created_at"),
        CheckConstraint("(name = '') = (deleted_at IS NOT NULL)", name="name"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE")
    )
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    created_at: Mapped[CreationTime]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    name_changed_at: Mapped[datetime | None]
    order_changed_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    stops: Mapped[list["Stop"]] = relationship(
        order_by="Stop.order", cascade="all, delete-orphan", passive_deletes=True
    )


ListIdPrimaryKey = Annotated[
    UUID, mapped_column(ForeignKey("stop_lists.id", ondelete="CASCADE"), primary_key=True)
]


class Stop(Base):
    """The address and the coordinates are read from the building, so they follow corrections."""

    __tablename__ = "stops"

    list_id: Mapped[ListIdPrimaryKey]
    id: Mapped[UuidPrimaryKey]
    order: Mapped[int]
    original_text: Mapped[str]
    unit_number: Mapped[str | None]
    building_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("buildings.id", ondelete="SET NULL"), index=True
    )
    note: Mapped[str | None]
    note_changed_at: Mapped[datetime | None]
    status: Mapped[StopStatus] = mapped_column(default=StopStatus.PENDING)
    skip_reason: Mapped[str | None]
    status_changed_at: Mapped[datetime | None]


class StopTombstone(Base):
    """The id of a deleted stop."""

    __tablename__ = "stop_tombstones"

    list_id: Mapped[ListIdPrimaryKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)


class AppliedMutation(Base):
    """The idempotency key of an update that a list has received."""

    __tablename__ = "stop_list_mutations"

    list_id: Mapped[ListIdPrimaryKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)

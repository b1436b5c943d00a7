from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from doorpath.database import Base, CreationTime, UuidPrimaryKey, get_current_time


class StopStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    SKIPPED = "skipped"


class StopList(Base):
    __tablename__ = "stop_lists"
    __table_args__ = (
        Index(None, "user_id", "organization_id", "created_at"),
        CheckConstraint("name <> ''", name="name"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE")
    )
    name: Mapped[str] = mapped_column(String(60))
    created_at: Mapped[CreationTime]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    stops: Mapped[list["Stop"]] = relationship(
        order_by="Stop.order", cascade="all, delete-orphan", passive_deletes=True
    )


class Stop(Base):
    __tablename__ = "stops"
    __table_args__ = (CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinate_pair"),)

    list_id: Mapped[UUID] = mapped_column(
        ForeignKey("stop_lists.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order: Mapped[int]
    original_text: Mapped[str]
    formatted_address: Mapped[str]
    unit_number: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    building_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("buildings.id", ondelete="SET NULL"), index=True
    )
    note: Mapped[str | None]
    status: Mapped[StopStatus] = mapped_column(default=StopStatus.PENDING)
    status_changed_at: Mapped[datetime | None]

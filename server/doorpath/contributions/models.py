from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from doorpath.database import Base, CreationTime, UuidPrimaryKey


class ContributionType(StrEnum):
    NEW_BUILDING = "new_building"
    EDIT = "edit"
    REQUEST = "request"


class ContributionStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class Contribution(Base):
    __tablename__ = "contributions"
    __table_args__ = (
        Index(None, "organization_id", "status", "created_at"),
        Index(None, "author_id", "organization_id", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE")
    )
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    building_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("buildings.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[ContributionType]
    base_version: Mapped[int | None]
    payload: Mapped[dict[str, Any] | None]
    author_note: Mapped[str | None]
    status: Mapped[ContributionStatus] = mapped_column(default=ContributionStatus.PENDING)
    reviewer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    review_note: Mapped[str | None]
    created_at: Mapped[CreationTime]
    reviewed_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None] = mapped_column(
        comment="For a request: when a change to its building was approved."
    )

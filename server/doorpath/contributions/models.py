from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from doorpath.auth.models import User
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
    """A proposal or a request. A building's approved proposals are its version history."""

    __tablename__ = "contributions"
    __table_args__ = (
        Index(None, "organization_id", "status", "created_at"),
        Index(None, "author_id", "organization_id", "created_at"),
        Index(
            "ix_contributions_unresolved_requests",
            "organization_id",
            "street_key",
            "number_key",
            postgresql_where="type = 'request' AND resolved_at IS NULL",
        ),
        UniqueConstraint("building_id", "approved_version"),
    )

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE")
    )
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    building_id: Mapped[UUID | None] = mapped_column(ForeignKey("buildings.id", ondelete="CASCADE"))
    type: Mapped[ContributionType]
    formatted_address: Mapped[str]
    base_version: Mapped[int] = mapped_column(
        default=0, comment="The building version that the author saw; 0 without directions."
    )
    payload: Mapped[dict[str, Any] | None]
    author_note: Mapped[str | None]
    status: Mapped[ContributionStatus] = mapped_column(default=ContributionStatus.PENDING)
    reviewer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    review_note: Mapped[str | None]
    created_at: Mapped[CreationTime]
    reviewed_at: Mapped[datetime | None]
    approved_version: Mapped[int | None] = mapped_column(
        comment="The building version that the approval created."
    )
    resolved_at: Mapped[datetime | None] = mapped_column(
        comment="For a request: when a change to its building was approved."
    )

    # Set only on a request for an address that has no record.
    typed_address_id: Mapped[UUID | None] = mapped_column(
        comment="Shared by the requests for one address that has no record."
    )
    street_key: Mapped[str | None]
    number_key: Mapped[str | None]
    postcode: Mapped[str | None]
    city: Mapped[str | None]

    author: Mapped[User | None] = relationship(foreign_keys=author_id)
    reviewer: Mapped[User | None] = relationship(foreign_keys=reviewer_id)


class ContributionPhoto(Base):
    """A photo in a contribution's payload. The row keeps the clean-up task from deleting it."""

    __tablename__ = "contribution_photos"

    contribution_id: Mapped[UUID] = mapped_column(
        ForeignKey("contributions.id", ondelete="CASCADE"), primary_key=True
    )
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id"), primary_key=True, index=True)

from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from doorpath.database import Base, CreationTime, UuidPrimaryKey


class PhotoPurpose(StrEnum):
    PHOTO = "photo"
    LOGO = "logo"


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (CheckConstraint("width > 0 AND height > 0", name="dimensions"),)

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), index=True
    )
    purpose: Mapped[PhotoPurpose] = mapped_column(default=PhotoPurpose.PHOTO)
    storage_key: Mapped[str] = mapped_column(unique=True)
    width: Mapped[int]
    height: Mapped[int]
    uploaded_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from doorpath.database import Base, CreationTime, UuidPrimaryKey

MAX_DISPLAY_NAME_LENGTH = 80


class NavigationApp(StrEnum):
    ASK = "ask"
    GOOGLE_MAPS = "google_maps"
    WAZE = "waze"
    APPLE_MAPS = "apple_maps"


class Units(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class User(Base):
    """An account. An invitation creates one before its owner first signs in."""

    __tablename__ = "users"
    __table_args__ = (
        # An address can sign up again while its former account awaits erasure.
        Index(None, "email", unique=True, postgresql_where="deletion_requested_at IS NULL"),
        Index(None, "deletion_requested_at", postgresql_where="deletion_requested_at IS NOT NULL"),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(comment="In lower case.")
    display_name: Mapped[str] = mapped_column(String(MAX_DISPLAY_NAME_LENGTH))
    google_subject: Mapped[str | None] = mapped_column(unique=True)
    preferred_nav_app: Mapped[NavigationApp] = mapped_column(default=NavigationApp.ASK)
    units: Mapped[Units] = mapped_column(default=Units.METRIC)
    created_at: Mapped[CreationTime]
    last_signed_in_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]


class UserSession(Base):
    """The row that a session token references. Deleting it revokes the token."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """A requested sign-in code. Only the latest one for an email address is valid."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (CheckConstraint("attempt_count >= 0", name="attempt_count"),)

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str | None] = mapped_column(comment="Null until the mail task draws it.")
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]

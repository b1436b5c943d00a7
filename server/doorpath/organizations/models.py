from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from doorpath.auth.models import User
from doorpath.database import Base, CreationTime, UuidPrimaryKey

MAX_NAME_LENGTH = 80
DEFAULT_PRIMARY_COLOR = "#CC0033"


class UnlockPolicy(StrEnum):
    UNLIMITED = "unlimited"
    QUOTA = "quota"


class Role(StrEnum):
    COURIER = "courier"
    CONTRIBUTOR = "contributor"
    ADMIN = "admin"


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Organization(Base):
    __tablename__ = "organizations"
    __table_args__ = (
        CheckConstraint("primary_color ~ '^#[0-9A-Fa-f]{6}$'", name="primary_color"),
        CheckConstraint("abs(default_lat) <= 90 AND abs(default_lng) <= 180", name="coordinates"),
        CheckConstraint("monthly_quota >= 0", name="monthly_quota"),
        CheckConstraint("unlock_policy <> 'quota' OR monthly_quota IS NOT NULL", name="policy"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    logo_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL", use_alter=True)
    )
    primary_color: Mapped[str] = mapped_column(String(7), default=DEFAULT_PRIMARY_COLOR)
    default_lat: Mapped[float]
    default_lng: Mapped[float]
    unlock_policy: Mapped[UnlockPolicy] = mapped_column(default=UnlockPolicy.UNLIMITED)
    monthly_quota: Mapped[int | None]
    time_zone: Mapped[str] = mapped_column(comment="An IANA time zone name.")
    country: Mapped[str] = mapped_column(String(2), comment="An ISO 3166-1 alpha-2 code.")
    created_at: Mapped[CreationTime]


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (
        Index(
            "ix_memberships_active_admins",
            "organization_id",
            postgresql_where="role = 'admin' AND status = 'active'",
        ),
        Index(None, "invitation_due_at", postgresql_where="invitation_due_at IS NOT NULL"),
    )

    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    created_at: Mapped[CreationTime]
    invitation_due_at: Mapped[datetime | None] = mapped_column(
        comment="When the unsent invitation mail was requested; null once it is sent."
    )

    organization: Mapped[Organization] = relationship()
    user: Mapped[User] = relationship()

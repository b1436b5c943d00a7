from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    String,
    UniqueConstraint,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from doorpath.addresses.address import Address
from doorpath.addresses.models import Key
from doorpath.database import Base, CreationTime, UuidPrimaryKey


class BuildingStatus(StrEnum):
    AVAILABLE = "available"
    DRAFT = "draft"


class MarkerType(StrEnum):
    PARKING = "parking"
    DOOR = "door"
    ACCESS = "access"
    ELEVATOR = "elevator"
    TROLLEY_RAMP = "trolley_ramp"


class StepKind(StrEnum):
    APPROACH = "approach"
    DOORBELL = "doorbell"
    DOOR = "door"
    ELEVATOR = "elevator"
    FLOOR = "floor"
    CORRIDOR = "corridor"
    HANDOVER = "handover"


class Building(Base):
    """An address record. It is a draft at version 0 until a contribution is approved.

    Set its address through `addresses.identity`, which maintains the search index.
    """

    __tablename__ = "buildings"
    __table_args__ = (
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinate_pair"),
        CheckConstraint("abs(lat) <= 90 AND abs(lng) <= 180", name="coordinates"),
        CheckConstraint("status = 'draft' OR lat IS NOT NULL", name="available_has_coordinates"),
        CheckConstraint("version >= 0", name="version"),
        ForeignKeyConstraint(
            ["street_section_id", "organization_id"],
            ["street_sections.id", "street_sections.organization_id"],
            ondelete="CASCADE",
        ),
        Index(None, "street_section_id", "number_key"),
        Index(
            "ix_buildings_available",
            "organization_id",
            "number_key",
            "lat",
            postgresql_where=text("status = 'available'"),
        ),
        Index(None, "organization_id", "geocoder_id"),
    )

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[UUID]
    formatted_address: Mapped[str]
    street: Mapped[str]
    house_number: Mapped[str]
    postcode: Mapped[str] = mapped_column(default="")
    city: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    street_section_id: Mapped[int] = mapped_column(BigInteger)
    number_key: Mapped[Key]
    geocoder_id: Mapped[Key | None] = mapped_column(comment="The id in the imported file.")
    status: Mapped[BuildingStatus] = mapped_column(default=BuildingStatus.DRAFT)
    version: Mapped[int] = mapped_column(default=0)
    last_verified_at: Mapped[datetime | None]

    markers: Mapped[list["Marker"]] = relationship(
        order_by="Marker.order", cascade="all, delete-orphan", passive_deletes=True
    )
    steps: Mapped[list["Step"]] = relationship(
        order_by="Step.order", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def address(self) -> Address:
        return Address(self.street, self.house_number, self.postcode, self.city, self.lat, self.lng)


# A constant and not a parameter, so that a prepared statement can use `ix_buildings_available`.
IS_AVAILABLE = Building.status == literal_column("'available'")


class Marker(Base):
    """A point on a building's map. Clients choose `id`, so it is unique only per building."""

    __tablename__ = "markers"
    __table_args__ = (CheckConstraint("abs(lat) <= 90 AND abs(lng) <= 180", name="coordinates"),)

    building_id: Mapped[UUID] = mapped_column(
        ForeignKey("buildings.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order: Mapped[int] = mapped_column(comment="The position in the contribution, from 1.")
    type: Mapped[MarkerType]
    lat: Mapped[float]
    lng: Mapped[float]
    label: Mapped[str] = mapped_column(String(60), default="")
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"), index=True)
    unit_ranges: Mapped[str | None]
    access_code: Mapped[str | None]
    access_hours: Mapped[str | None]


def _reference_marker(column_name: str) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["building_id", column_name],
        ["markers.building_id", "markers.id"],
        deferrable=True,
        initially="DEFERRED",
    )


class Step(Base):
    """One page of guidance. Without `door_marker_id` it belongs to the path to every door."""

    __tablename__ = "steps"
    __table_args__ = (
        UniqueConstraint("building_id", "order", deferrable=True, initially="DEFERRED"),
        CheckConstraint('"order" BETWEEN 1 AND 30', name="order"),
        _reference_marker("marker_id"),
        _reference_marker("door_marker_id"),
    )

    building_id: Mapped[UUID] = mapped_column(
        ForeignKey("buildings.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order: Mapped[int]
    kind: Mapped[StepKind]
    text: Mapped[str] = mapped_column(String(280))
    floor: Mapped[int | None]
    doorbell_name: Mapped[str | None] = mapped_column(String(60))
    elevator: Mapped[bool] = mapped_column(default=False)
    trolley_ok: Mapped[bool] = mapped_column(default=False)
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"), index=True)
    marker_id: Mapped[UUID | None]
    door_marker_id: Mapped[UUID | None]


class Unlock(Base):
    __tablename__ = "unlocks"
    __table_args__ = (
        Index(None, "user_id", "building_id", "expires_at"),
        Index(None, "user_id", "organization_id", "created_at"),
        CheckConstraint("expires_at > created_at", name="duration"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE")
    )
    building_id: Mapped[UUID] = mapped_column(
        ForeignKey("buildings.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]

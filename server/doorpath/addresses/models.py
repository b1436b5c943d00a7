"""The search index and the aliases of building records."""

from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from doorpath.database import Base, UuidPrimaryKey

# Keys compare bytewise, so that all keys with one prefix form one index range.
Key = Annotated[str, mapped_column(Text(collation="C"))]
OrganizationId = Annotated[UUID, mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))]
BuildingId = Annotated[
    UUID, mapped_column(ForeignKey("buildings.id", ondelete="CASCADE"), index=True)
]


class StreetSection(Base):
    """The part of a street that lies in one city, postcode and grid cell."""

    __tablename__ = "street_sections"
    __table_args__ = (
        # No index here serves `organization_id` alone. During a first import the planner has no
        # statistics, and chooses such an index for lookups that then read every section.
        UniqueConstraint(
            "street_key",
            "organization_id",
            "cell",
            "postcode_key",
            "city_key",
            name="uq_street_sections_keys",
        ),
        UniqueConstraint("id", "organization_id"),
        Index(None, "organization_id", "postcode_key", postgresql_where="postcode_key <> ''"),
        Index(None, "city_key", "organization_id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    organization_id: Mapped[OrganizationId]
    street_key: Mapped[Key]
    cell: Mapped[Key] = mapped_column(comment="Empty for addresses without coordinates.")
    postcode_key: Mapped[Key]
    city_key: Mapped[Key]
    lat: Mapped[float | None] = mapped_column(comment="The position of its first building.")
    lng: Mapped[float | None]


class StreetTerm(Base):
    """A search term that leads to a street name. `terms.py` defines the terms."""

    __tablename__ = "street_terms"

    # No foreign key: terms are derived data, and its check would double the time to write them.
    organization_id: Mapped[UUID] = mapped_column(primary_key=True)
    term: Mapped[Key] = mapped_column(primary_key=True)
    street: Mapped[Key] = mapped_column(primary_key=True)


class FormerAddress(Base):
    """An address that a building had before a correction. Imports map it to that building."""

    __tablename__ = "former_addresses"
    __table_args__ = (Index(None, "organization_id", "street_key"),)

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[OrganizationId]
    building_id: Mapped[BuildingId]
    street_key: Mapped[Key]
    street: Mapped[str]
    house_number: Mapped[str]
    postcode: Mapped[str]
    city: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]


class SourceIdAlias(Base):
    """A further source id of a building, whose first one is `Building.geocoder_id`."""

    __tablename__ = "source_id_aliases"

    organization_id: Mapped[OrganizationId] = mapped_column(primary_key=True)
    source_id: Mapped[Key] = mapped_column(primary_key=True)
    building_id: Mapped[BuildingId] = mapped_column(primary_key=True)

"""The availability rule: whose directions apply to an address, and whether they are unlocked."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import FromClause, bindparam, func, select, true
from sqlalchemy.orm import aliased

from doorpath.addresses.address import METERS_PER_DEGREE
from doorpath.addresses.models import StreetSection
from doorpath.addresses.sql import AnyRow, AnySelect, build_distance, inline_number
from doorpath.auth.identity import Member
from doorpath.buildings.models import IS_AVAILABLE, Building, Unlock
from doorpath.buildings.schemas import Availability
from doorpath.database import db, get_current_time

RADIUS_METERS = 25


class BuildingAvailability(NamedTuple):
    availability: Availability
    directions_building_id: UUID | None = None
    directions_address: str | None = None
    """The address of `directions_building_id` when that is a neighbour."""
    unlock_expires_at: datetime | None = None
    """When the member's unlock of `directions_building_id` ends, if they hold one."""


NO_DATA = BuildingAvailability(Availability.NO_DATA)


def select_with_availability(records: FromClause) -> AnySelect:
    """Select `records` together with the columns that `read_availability` needs.

    An address has the directions of an available building within 25 m that has the same house
    number: its own first, then one on the same street, then the nearest. `records` needs the
    columns id, street_key, number_key, lat and lng. Execute with `build_member_parameters`.
    """
    section = aliased(StreetSection, name="s")
    distance = build_distance(Building.lat, Building.lng, records.c.lat, records.c.lng)
    lat_margin = inline_number(RADIUS_METERS / METERS_PER_DEGREE)
    street_key = select(section.street_key).where(section.id == Building.street_section_id)
    unlock_expires_at = select(func.max(Unlock.expires_at)).where(
        Unlock.user_id == bindparam("user_id"),
        Unlock.building_id == Building.id,
        Unlock.expires_at > bindparam("now"),
    )
    directions = (
        select(
            Building.id.label("directions_building_id"),
            Building.formatted_address.label("directions_address"),
            unlock_expires_at.scalar_subquery().label("unlock_expires_at"),
        )
        .where(
            Building.organization_id == bindparam("organization_id"),
            IS_AVAILABLE,
            Building.number_key == records.c.number_key,
            Building.lat.between(records.c.lat - lat_margin, records.c.lat + lat_margin),
            distance <= inline_number(RADIUS_METERS),
        )
        .order_by(
            Building.id != records.c.id,
            street_key.scalar_subquery() != records.c.street_key,
            distance,
            Building.id,
        )
        .limit(inline_number(1))
        .lateral("directions")
    )
    return select(records, directions).select_from(records.outerjoin(directions, true()))


def build_member_parameters(member: Member) -> dict[str, object]:
    return {
        "organization_id": member.organization_id,
        "user_id": member.user_id,
        "now": get_current_time(),
    }


def read_availability(member: Member, row: AnyRow) -> BuildingAvailability:
    """Interpret a row of `select_with_availability`."""
    if row.directions_building_id is None:
        return NO_DATA
    is_unlocked = member.is_contributor or row.unlock_expires_at is not None
    return BuildingAvailability(
        availability=Availability.UNLOCKED if is_unlocked else Availability.AVAILABLE,
        directions_building_id=row.directions_building_id,
        directions_address=None if row.directions_building_id == row.id else row.directions_address,
        unlock_expires_at=row.unlock_expires_at,
    )


_AVAILABILITY_QUERY = select_with_availability(
    select(
        Building.id,
        Building.formatted_address,
        Building.number_key,
        Building.lat,
        Building.lng,
        StreetSection.street_key,
    )
    .join(StreetSection)
    .where(
        Building.organization_id == bindparam("organization_id"),
        Building.id.in_(bindparam("building_ids", expanding=True)),
    )
    .subquery("records")
)


def fetch_availability_rows(member: Member, building_ids: Iterable[UUID]) -> Sequence[AnyRow]:
    """Fetch those of `building_ids` that belong to the member's organization, in one query."""
    parameters = build_member_parameters(member) | {"building_ids": list(building_ids)}
    return db.session.execute(_AVAILABILITY_QUERY, parameters).all()

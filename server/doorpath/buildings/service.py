"""Reading, unlocking and verifying one building."""

from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import JSON, aggregate_order_by

from doorpath.addresses.models import StreetSection
from doorpath.auth.identity import Member
from doorpath.buildings import schemas
from doorpath.buildings.availability import (
    build_member_parameters,
    read_availability,
    select_with_availability,
)
from doorpath.buildings.models import Building, BuildingStatus, Marker, MarkerType, Step
from doorpath.buildings.schemas import Availability
from doorpath.buildings.unlocks import add_unlock
from doorpath.contributions.open_requests import build_is_requested
from doorpath.database import db, get_current_time
from doorpath.errors import ConflictError, ForbiddenError, NotFoundError


class NoDirectionsError(ConflictError):
    code = "no_directions"
    message = "This building has no directions yet"


def aggregate_rows(model: type[Marker] | type[Step]) -> ScalarSelect[Any]:
    """Build a subquery of the building's rows of `model`, as a JSON array or null."""
    rows = func.json_agg(
        aggregate_order_by(model.metadata.tables[model.__tablename__].table_valued(), model.order),
        type_=JSON,
    )
    return select(rows).where(model.building_id == Building.id).scalar_subquery()


# One statement reads one snapshot, so a response never mixes two versions of a building.
BUILDING_QUERY = select_with_availability(
    select(
        Building.id,
        Building.formatted_address,
        Building.street,
        Building.house_number,
        Building.postcode,
        Building.city,
        Building.lat,
        Building.lng,
        Building.status,
        Building.version,
        Building.last_verified_at,
        Building.number_key,
        StreetSection.street_key,
        aggregate_rows(Marker).label("markers"),
        aggregate_rows(Step).label("steps"),
        build_is_requested(Building.id, bindparam("user_id")).label("is_requested"),
    )
    .join(StreetSection)
    .where(
        Building.id == bindparam("building_id"),
        Building.organization_id == bindparam("organization_id"),
    )
    .subquery("records")
)


def count_directions(directions: schemas.Directions) -> schemas.DirectionsCounts:
    parts: list[schemas.Marker | schemas.Step] = [*directions.markers, *directions.steps]
    return schemas.DirectionsCounts(
        doors=sum(marker.type is MarkerType.DOOR for marker in directions.markers),
        markers=len(directions.markers),
        steps=len(directions.steps),
        photos=len({part.photo_id for part in parts if part.photo_id}),
    )


def get_building(member: Member, building_id: UUID) -> schemas.Building:
    """Return the building, with its directions only if `member` may read them."""
    parameters = build_member_parameters(member) | {"building_id": building_id}
    row = db.session.connection().execute(BUILDING_QUERY, parameters).first()
    if row is None:
        raise NotFoundError("This address no longer exists")

    access = read_availability(member, row)
    is_readable = (
        access.availability is Availability.UNLOCKED and access.directions_building_id == row.id
    )
    directions = schemas.Directions(markers=row.markers or [], steps=row.steps or [])
    return schemas.Building(
        **row._asdict() | access._asdict(),
        counts=count_directions(directions),
        directions=directions if is_readable else None,
    )


def unlock_building(member: Member, building_id: UUID) -> schemas.Building:
    building = get_building(member, building_id)
    if building.status is not BuildingStatus.AVAILABLE:
        raise NoDirectionsError
    if building.directions is not None:
        return building
    add_unlock(member, building_id)
    return get_building(member, building_id)


def verify_building(member: Member, building_id: UUID) -> schemas.Building:
    building = get_building(member, building_id)
    if building.status is not BuildingStatus.AVAILABLE:
        raise NoDirectionsError
    if building.directions is None:
        raise ForbiddenError("Unlock these directions first")
    building.last_verified_at = get_current_time()
    db.session.execute(
        update(Building)
        .where(Building.id == building_id)
        .values(last_verified_at=building.last_verified_at)
    )
    return building

"""Builds the `SearchResult` of a stored building and of an address as typed."""

from collections.abc import Iterable
from uuid import UUID

from doorpath.addresses.address import Position, create_position, measure_distance
from doorpath.addresses.schemas import SearchResult
from doorpath.addresses.sql import AnyRow
from doorpath.auth.identity import Member
from doorpath.buildings.availability import fetch_availability_rows, read_availability
from doorpath.buildings.schemas import Availability


def build_building_result(
    member: Member, row: AnyRow, unit: str | None, position: Position | None
) -> SearchResult:
    availability = read_availability(member, row)
    distance = measure_distance(position, create_position(row.lat, row.lng))
    return SearchResult(
        building_id=row.id,
        directions_building_id=availability.directions_building_id,
        directions_address=availability.directions_address,
        formatted_address=row.formatted_address,
        lat=row.lat,
        lng=row.lng,
        distance_meters=None if distance is None else round(distance),
        unit_number=unit,
        availability=availability.availability,
    )


def get_building_results(member: Member, building_ids: Iterable[UUID]) -> dict[UUID, SearchResult]:
    """Return a result for each of the organization's buildings, without unit or distance."""
    rows = fetch_availability_rows(member, building_ids)
    return {row.id: build_building_result(member, row, unit=None, position=None) for row in rows}


def build_typed_result(text: str, unit: str | None) -> SearchResult:
    return SearchResult(
        building_id=None,
        directions_building_id=None,
        directions_address=None,
        formatted_address=text,
        lat=None,
        lng=None,
        distance_meters=None,
        unit_number=unit,
        availability=Availability.NO_DATA,
    )

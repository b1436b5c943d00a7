"""Turns demo directions into what a contributor would submit."""

from uuid import UUID, uuid5

from doorpath.addresses.address import Address
from doorpath.contributions.payload import (
    BuildingInput,
    ContributionPayload,
    MarkerInput,
    StepInput,
)

from ..district.generate import get_houses_by_address
from ..district.geometry import project_point
from ..district.houses import House
from ..district.plan import CITY, POSTCODE
from .directions import DemoDirections, DemoMarker, DemoStep
from .photos import PhotoLibrary


def build_address(house: House) -> Address:
    return Address(house.street, str(house.house_number), POSTCODE, CITY, *house.position)


def build_payload(
    directions: DemoDirections, building_id: UUID, photos: PhotoLibrary
) -> ContributionPayload:
    """Ids follow from marker labels and step kinds, so they survive an edit."""
    house = get_houses_by_address()[directions.address]

    def get_marker_id(marker: DemoMarker) -> UUID:
        return uuid5(building_id, marker.label)

    def get_step_id(step: DemoStep) -> UUID:
        marker_label = step.marker.label if step.marker else ""
        return uuid5(building_id, f"{step.kind}/{marker_label}/{type(step.picture).__name__}")

    markers = [
        MarkerInput(
            id=get_marker_id(marker),
            type=marker.type,
            label=marker.label,
            photo_id=photos.get_photo_id(marker.picture),
            unit_ranges=marker.unit_ranges,
            access_code=marker.access_code,
            access_hours=marker.access_hours,
            **project_point(marker.get_grid_point(house))._asdict(),
        )
        for marker in directions.markers
    ]
    steps = [
        StepInput(
            id=get_step_id(step),
            order=order,
            kind=step.kind,
            text=step.text,
            floor=step.floor,
            doorbell_name=step.doorbell_name,
            elevator=step.elevator,
            trolley_ok=step.trolley_ok,
            photo_id=photos.get_photo_id(step.picture),
            marker_id=get_marker_id(step.marker) if step.marker else None,
            door_marker_id=get_marker_id(step.door) if step.door else None,
        )
        for order, step in enumerate(directions.steps, start=1)
    ]
    building = BuildingInput(**build_address(house)._asdict())
    return ContributionPayload(building=building, markers=markers, steps=steps)

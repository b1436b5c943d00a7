from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from doorpath.buildings.models import BuildingStatus, MarkerType, StepKind
from doorpath.schemas import ResponseModel


class Availability(StrEnum):
    AVAILABLE = "available"
    UNLOCKED = "unlocked"
    NO_DATA = "no_data"


class Marker(ResponseModel):
    id: UUID
    type: MarkerType
    lat: float
    lng: float
    label: str
    photo_id: UUID | None
    unit_ranges: str | None
    access_code: str | None
    access_hours: str | None


class Step(ResponseModel):
    id: UUID
    order: int
    kind: StepKind
    text: str
    floor: int | None
    doorbell_name: str | None
    elevator: bool
    trolley_ok: bool
    photo_id: UUID | None
    marker_id: UUID | None
    door_marker_id: UUID | None


class Directions(ResponseModel):
    markers: list[Marker]
    steps: list[Step]


class DirectionsCounts(ResponseModel):
    doors: int
    markers: int
    steps: int
    photos: int


class Building(ResponseModel):
    id: UUID
    formatted_address: str
    street: str
    house_number: str
    postcode: str
    city: str
    lat: float | None
    lng: float | None
    status: BuildingStatus
    version: int
    last_verified_at: datetime | None
    availability: Availability
    directions_building_id: UUID | None = Field(
        description="The building to fetch and unlock; null when `availability` is `no_data`."
    )
    directions_address: str | None = Field(
        description="The address of `directionsBuildingId` when that is a neighbour."
    )
    unlock_expires_at: datetime | None
    is_requested: bool = Field(description="Whether the caller has an open request for it.")
    counts: DirectionsCounts
    directions: Directions | None = Field(
        description="This building's own directions; null while locked or without data."
    )


class UnlockQuota(ResponseModel):
    limit: int | None = Field(description="Null when the caller's unlocks are unlimited.")
    used: int
    remaining: int | None
    resets_at: datetime

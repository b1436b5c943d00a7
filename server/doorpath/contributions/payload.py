"""The proposed building data and its rules. The app reads the limits from the OpenAPI file."""

from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints, field_validator, model_validator

from doorpath.addresses.address import Address
from doorpath.buildings.models import MarkerType, StepKind
from doorpath.schemas import Latitude, Longitude, RequestModel

MAX_MARKERS = 20
MAX_STEPS = 30

BlankAsNone = AfterValidator(lambda text: text or None)

Street = Annotated[str, StringConstraints(min_length=1, max_length=120)]
HouseNumber = Annotated[str, StringConstraints(min_length=1, max_length=20)]
Postcode = Annotated[str, StringConstraints(max_length=20)]
City = Annotated[str, StringConstraints(max_length=120)]


class AddressInput(RequestModel):
    street: Street
    house_number: HouseNumber
    postcode: Postcode | None = ""
    city: City | None = ""

    @field_validator("postcode", "city")
    @classmethod
    def replace_null_with_blank(cls, value: str | None) -> str:
        return value or ""

    @model_validator(mode="after")
    def require_searchable_address(self) -> Self:
        address = self.to_address()
        if not address.street_key or not address.number_key:
            raise ValueError("Enter a street and a house number")
        return self

    def to_address(self) -> Address:
        return Address(**self.model_dump())


class BuildingInput(AddressInput):
    lat: Latitude
    lng: Longitude


class MarkerInput(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    type: MarkerType
    lat: Latitude
    lng: Longitude
    label: str = Field("", max_length=60)
    photo_id: UUID | None = None
    unit_ranges: Annotated[str | None, Field(max_length=120), BlankAsNone] = None
    access_code: Annotated[str | None, Field(max_length=30), BlankAsNone] = None
    access_hours: Annotated[str | None, Field(max_length=120), BlankAsNone] = None

    @model_validator(mode="after")
    def restrict_door_fields(self) -> Self:
        has_door_fields = self.unit_ranges or self.access_code or self.access_hours
        if has_door_fields and self.type is not MarkerType.DOOR:
            raise ValueError("Only a door can have units, a code or hours")
        return self


class StepInput(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    order: int = Field(ge=1, le=MAX_STEPS)
    kind: StepKind
    text: str = Field(min_length=1, max_length=280)
    floor: int | None = Field(None, ge=-20, le=200)
    doorbell_name: Annotated[str | None, Field(max_length=60), BlankAsNone] = None
    elevator: bool = False
    trolley_ok: bool = False
    photo_id: UUID | None = None
    marker_id: UUID | None = None
    door_marker_id: UUID | None = Field(
        None, description="Without it, the step belongs to the path to every door."
    )


class ContributionPayload(RequestModel):
    building: BuildingInput
    markers: list[MarkerInput] = Field(max_length=MAX_MARKERS, json_schema_extra={"minItems": 1})
    steps: list[StepInput] = Field(max_length=MAX_STEPS, json_schema_extra={"minItems": 1})

    @property
    def door_ids(self) -> set[UUID]:
        return {marker.id for marker in self.markers if marker.type is MarkerType.DOOR}

    @property
    def photo_ids(self) -> set[UUID]:
        items: list[MarkerInput | StepInput] = [*self.markers, *self.steps]
        return {item.photo_id for item in items if item.photo_id}

    @model_validator(mode="after")
    def require_door_and_step(self) -> Self:
        if not self.door_ids:
            raise ValueError("Add at least one door")
        if not self.steps:
            raise ValueError("Add at least one step")
        return self

    @model_validator(mode="after")
    def require_unique_ids(self) -> Self:
        for items in (self.markers, self.steps):
            if len({item.id for item in items}) < len(items):
                raise ValueError("Each marker and step needs its own id")
        return self

    @model_validator(mode="after")
    def require_consecutive_steps(self) -> Self:
        self.steps.sort(key=lambda step: step.order)
        if any(step.order != order for order, step in enumerate(self.steps, start=1)):
            raise ValueError("Number the steps from 1 without gaps")
        return self

    @model_validator(mode="after")
    def require_valid_marker_links(self) -> Self:
        marker_ids = {marker.id for marker in self.markers}
        for step in self.steps:
            if step.marker_id and step.marker_id not in marker_ids:
                raise ValueError(f"Step {step.order} points to a marker that doesn't exist")
            if step.door_marker_id and step.door_marker_id not in self.door_ids:
                raise ValueError(f"Step {step.order} leads to a door that doesn't exist")
        path_door_ids = {step.door_marker_id for step in self.steps}
        if None not in path_door_ids and path_door_ids != self.door_ids:
            raise ValueError("Add at least one step for each door")
        return self

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from flask import request
from pydantic import Field, RootModel, StringConstraints, model_validator

from doorpath.buildings.schemas import Directions
from doorpath.contributions.cursor import CURSOR_PATTERN
from doorpath.contributions.models import ContributionStatus, ContributionType
from doorpath.contributions.payload import AddressInput, BlankAsNone, ContributionPayload
from doorpath.schemas import QueryModel, RequestModel, ResponseModel

MAX_NOTE_LENGTH = 500
MAX_VERSION = 2**31 - 1

Version = Annotated[int, Field(ge=0, le=MAX_VERSION)]
AddressText = Annotated[str, StringConstraints(min_length=3, max_length=300)]


class BaseSubmission(RequestModel):
    id: UUID = Field(
        default_factory=uuid4,
        description="Repeating a submission with its id returns the first one.",
    )
    building_id: UUID | None = None
    author_note: Annotated[str | None, Field(max_length=MAX_NOTE_LENGTH), BlankAsNone] = None


class DirectionsSubmission(BaseSubmission):
    """A new building or an edit, from a contributor or an admin."""

    type: Literal["new_building", "edit"]
    base_version: Version | None = Field(
        None, description="The version that an edit started from. Defaults to the current one."
    )
    payload: ContributionPayload

    @model_validator(mode="after")
    def require_building_for_edit(self) -> Self:
        if self.type == "edit" and self.building_id is None:
            raise ValueError("An edit needs a building")
        return self


class RequestPayload(RequestModel):
    building: AddressInput | None = None
    markers: list[object] = Field([], max_length=0)
    steps: list[object] = Field([], max_length=0)


class RequestSubmission(BaseSubmission):
    """A request for directions, or a report that they are wrong, from any member.

    Its subject is the first that is given of `buildingId`, `payload.building` and `addressText`.
    """

    type: Literal["request"]
    base_version: Version | None = Field(
        None,
        description="0 when the author saw no directions. "
        "Directions that exist when the request arrives then resolve it.",
    )
    address_text: AddressText | None = None
    payload: RequestPayload | None = None

    @property
    def address(self) -> AddressInput | None:
        return self.payload.building if self.payload else None

    @model_validator(mode="after")
    def require_subject(self) -> Self:
        if not (self.building_id or self.address or self.address_text):
            raise ValueError("A request needs a building or an address")
        return self


class Submission(RootModel[DirectionsSubmission | RequestSubmission]):
    root: DirectionsSubmission | RequestSubmission = Field(discriminator="type")


class Approval(RequestModel):
    expected_version: Version | None = Field(
        None, description="The building version that was reviewed. Defaults to `baseVersion`."
    )

    @model_validator(mode="before")
    @classmethod
    def allow_absent_body(cls, body: object) -> object:
        # flask-openapi passes None for malformed JSON too, which must stay an error.
        return {} if body is None and not request.data else body


class Rejection(RequestModel):
    note: str = Field(min_length=1, max_length=MAX_NOTE_LENGTH)


class ContributionScope(StrEnum):
    MINE = "mine"
    PENDING = "pending"


class ContributionListQuery(QueryModel):
    scope: ContributionScope = Field(
        ContributionScope.MINE,
        description="`mine` is newest first. `pending` is for admins, oldest first.",
    )
    cursor: str | None = Field(None, pattern=CURSOR_PATTERN)


class RequestStatusQuery(QueryModel):
    building_id: UUID | None = None
    address_text: AddressText | None = Field(None, description="For an address without a record.")

    @model_validator(mode="after")
    def require_subject(self) -> Self:
        if not (self.building_id or self.address_text):
            raise ValueError("Give a building or an address")
        return self


class BuildingAddress(ResponseModel):
    street: str
    house_number: str
    postcode: str
    city: str
    lat: float | None
    lng: float | None


class BuildingData(Directions):
    building: BuildingAddress


class BuildingVersion(BuildingData):
    version: int


class Person(ResponseModel):
    id: UUID
    display_name: str


class Contribution(ResponseModel):
    id: UUID
    type: ContributionType
    status: ContributionStatus
    building_id: UUID | None
    formatted_address: str
    base_version: int = Field(
        description="0 when there were no directions; a request above 0 reports a problem."
    )
    payload: BuildingData | None = Field(
        description="Null for a request, after withdrawal, and for an author who is now a courier."
    )
    author: Person | None = Field(description="Null once the account is deleted.")
    author_note: str | None
    reviewer: Person | None
    review_note: str | None
    created_at: datetime
    reviewed_at: datetime | None
    resolved_at: datetime | None = Field(
        description="For a request, when approved directions answered it."
    )


class ContributionListItem(Contribution):
    current: BuildingVersion | None = Field(
        description="In the `pending` scope, the data of `buildingId` that a proposal replaces."
    )


class ContributionDetail(Contribution):
    current: BuildingVersion | None = Field(
        description="For a pending proposal, the data that approval would replace."
    )
    base: BuildingVersion | None = Field(
        description="The data at `baseVersion`, when `current` has changed since."
    )


class ContributionPage(ResponseModel):
    contributions: list[ContributionListItem]
    next_cursor: str | None
    pending_count: int = Field(description="The pending contributions in the whole scope.")


class RequestStatus(ResponseModel):
    is_requested: bool
    rejection_note: str | None = Field(
        description="The note on the caller's latest request, for 30 days after its rejection."
    )


class RequestedAddress(ResponseModel):
    id: UUID
    building_id: UUID | None
    formatted_address: str
    has_directions: bool
    requester_count: int
    last_requested_at: datetime
    notes: list[str] = Field(description="The latest notes, newest first.")


class RequestedAddressList(ResponseModel):
    addresses: list[RequestedAddress]

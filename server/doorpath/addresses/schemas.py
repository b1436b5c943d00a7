from typing import Annotated
from uuid import UUID

from pydantic import Field

from doorpath.buildings.schemas import Availability
from doorpath.schemas import Latitude, Longitude, QueryModel, RequestModel, ResponseModel

MIN_QUERY_LENGTH = 3
MAX_TEXT_LENGTH = 300
MAX_LINE_COUNT = 200

AddressLine = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]


class SearchQuery(QueryModel):
    q: str = Field(min_length=MIN_QUERY_LENGTH, max_length=MAX_TEXT_LENGTH)
    lat: Latitude | None = None
    lng: Longitude | None = None


class SearchResult(ResponseModel):
    building_id: UUID | None = Field(description="Null for the address as it was typed.")
    directions_building_id: UUID | None = Field(
        description="The building to fetch and unlock; null when `availability` is `no_data`."
    )
    directions_address: str | None = Field(
        description="The address of `directionsBuildingId` when that is a neighbour."
    )
    formatted_address: str
    lat: float | None
    lng: float | None
    distance_meters: int | None = Field(description="Null unless both positions are known.")
    unit_number: str | None
    availability: Availability


class SearchResponse(ResponseModel):
    results: list[SearchResult]


class ResolveRequest(RequestModel):
    lines: list[AddressLine] = Field(max_length=MAX_LINE_COUNT)
    lat: Latitude | None = None
    lng: Longitude | None = None


class AddressParts(ResponseModel):
    """The parts of the text as it was typed. A part that it lacks is empty."""

    street: str
    house_number: str
    postcode: str
    city: str


class ResolvedAddress(ResponseModel):
    text: str
    result: SearchResult = Field(
        description="The address as typed, unless exactly one building matches."
    )
    is_ambiguous: bool = Field(description="Whether several buildings match equally well.")
    parts: AddressParts


class ResolveResponse(ResponseModel):
    results: list[ResolvedAddress]

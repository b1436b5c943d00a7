from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, Field

from doorpath.buildings.schemas import Availability
from doorpath.database import get_current_time
from doorpath.schemas import IdPath, RequestModel, ResponseModel
from doorpath.stop_lists.limits import (
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_SKIP_REASON_LENGTH,
    MAX_STOP_COUNT,
    MAX_STOP_TEXT_LENGTH,
)
from doorpath.stop_lists.models import StopStatus

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def clamp_device_time(device_time: datetime) -> datetime:
    return max(EPOCH, min(device_time, get_current_time()))


DeviceTime = Annotated[
    AwareDatetime,
    AfterValidator(clamp_device_time),
    Field(description="When the user acted. The server caps it at its own time."),
]
ListName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH)]
SkipReason = Annotated[str, Field(max_length=MAX_SKIP_REASON_LENGTH)]


class StopPath(IdPath):
    stop_id: UUID


class NewStopList(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    name: ListName
    created_at: DeviceTime = Field(default_factory=get_current_time)


class StopListUpdate(RequestModel):
    mutation_id: UUID | None = Field(
        default=None, description="An idempotency key: the list applies each one once."
    )


class StopListRename(StopListUpdate):
    name: ListName
    changed_at: DeviceTime = Field(default_factory=get_current_time)


class StopOrderUpdate(StopListUpdate):
    stop_ids: list[UUID] = Field(
        # An offline device can name stops that another device has since replaced.
        max_length=2 * MAX_STOP_COUNT,
        description="Unknown ids are ignored. A stop that is not named keeps its position.",
    )
    changed_at: DeviceTime = Field(default_factory=get_current_time)


class StopStatusUpdate(StopListUpdate):
    stop_ids: list[UUID] = Field(min_length=1, max_length=MAX_STOP_COUNT)
    status: StopStatus
    skip_reason: SkipReason | None = None
    status_changed_at: DeviceTime = Field(default_factory=get_current_time)


class StopNoteUpdate(StopListUpdate):
    note: Note | None
    changed_at: DeviceTime = Field(default_factory=get_current_time)


class NewStop(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    text: str = Field(min_length=1, max_length=MAX_STOP_TEXT_LENGTH)
    building_id: UUID | None = Field(
        default=None, description="The building that the user picked; otherwise `text` is matched."
    )
    unit_number: str | None = Field(default=None, max_length=MAX_STOP_TEXT_LENGTH)
    note: Note | None = None
    status: StopStatus = StopStatus.PENDING
    skip_reason: SkipReason | None = None
    status_changed_at: DeviceTime | None = None


class NewStops(RequestModel):
    stops: list[NewStop] = Field(min_length=1, max_length=MAX_STOP_COUNT)
    before_stop_id: UUID | None = Field(
        default=None, description="Without a stop of this id, the new stops go last."
    )


class Stop(ResponseModel):
    id: UUID
    order: int = Field(description="The position in the list, from 1.")
    text: str = Field(description="The address as it was entered.")
    formatted_address: str = Field(description="The building's address, else `text`.")
    unit_number: str | None
    lat: float | None
    lng: float | None
    building_id: UUID | None
    directions_building_id: UUID | None
    directions_address: str | None
    availability: Availability
    note: str | None
    status: StopStatus
    skip_reason: str | None
    status_changed_at: datetime | None


class StopListSummary(ResponseModel):
    id: UUID
    name: str
    created_at: datetime
    updated_at: datetime
    stop_count: int
    done_count: int
    skipped_count: int


class StopList(StopListSummary):
    stops: list[Stop]


class StopListSummaries(ResponseModel):
    lists: list[StopListSummary] = Field(description="The newest list comes first.")

"""Changes to the stops of a list, under the list's row lock."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from doorpath.auth.identity import Member
from doorpath.database import db
from doorpath.stop_lists.errors import StopLimitReachedError, StopNotFoundError
from doorpath.stop_lists.limits import MAX_STOP_COUNT
from doorpath.stop_lists.matching import match_addresses
from doorpath.stop_lists.models import Stop, StopStatus, StopTombstone
from doorpath.stop_lists.schemas import (
    NewStop,
    NewStops,
    StopNoteUpdate,
    StopOrderUpdate,
    StopStatusUpdate,
)
from doorpath.stop_lists.service import (
    is_latest_change,
    lock_stop_list,
    publish_change,
    register_mutation,
)

_STOPS_QUERY = select(Stop).where(
    Stop.list_id == bindparam("list_id"), Stop.id.in_(bindparam("stop_ids", expanding=True))
)


def add_stops(member: Member, list_id: UUID, request: NewStops) -> None:
    """Add the stops whose ids the list neither has nor has deleted."""
    stop_list = lock_stop_list(member, list_id)
    stops = list(stop_list.stops)
    requested = {stop.id: stop for stop in request.stops}
    used_ids = {stop.id for stop in stops} | _load_deleted_ids(list_id, requested.keys())
    new_stops = [stop for stop in requested.values() if stop.id not in used_ids]
    if not new_stops:
        return
    if len(stops) + len(new_stops) > MAX_STOP_COUNT:
        raise StopLimitReachedError
    index = next(
        (index for index, stop in enumerate(stops) if stop.id == request.before_stop_id), len(stops)
    )
    stops[index:index] = _build_stops(member, new_stops)
    _assign_order(stops)
    stop_list.stops = stops
    publish_change(stop_list)


def reorder_stops(member: Member, list_id: UUID, update: StopOrderUpdate) -> None:
    """Permute the stops that `update` names. Every other stop keeps its index."""
    stop_list = lock_stop_list(member, list_id)
    if not register_mutation(stop_list, update.mutation_id):
        return
    if not is_latest_change(update.changed_at, stop_list.order_changed_at):
        return
    stops_by_id = {stop.id: stop for stop in stop_list.stops}
    named = {id_: stops_by_id[id_] for id_ in update.stop_ids if id_ in stops_by_id}
    replacements = iter(named.values())
    _assign_order([next(replacements) if stop.id in named else stop for stop in stop_list.stops])
    stop_list.order_changed_at = update.changed_at
    publish_change(stop_list)


def set_stop_status(member: Member, list_id: UUID, update: StopStatusUpdate) -> None:
    stop_list = lock_stop_list(member, list_id)
    if not register_mutation(stop_list, update.mutation_id):
        return
    for stop in _load_stops(list_id, update.stop_ids):
        if is_latest_change(update.status_changed_at, stop.status_changed_at):
            stop.status = update.status
            stop.skip_reason = _get_skip_reason(update)
            stop.status_changed_at = update.status_changed_at
    publish_change(stop_list)


def set_stop_note(member: Member, list_id: UUID, stop_id: UUID, update: StopNoteUpdate) -> None:
    stop_list = lock_stop_list(member, list_id)
    if not register_mutation(stop_list, update.mutation_id):
        return
    for stop in _load_stops(list_id, [stop_id]):
        if is_latest_change(update.changed_at, stop.note_changed_at):
            stop.note = update.note or None
            stop.note_changed_at = update.changed_at
            publish_change(stop_list)


def delete_stop(member: Member, list_id: UUID, stop_id: UUID) -> None:
    stop_list = lock_stop_list(member, list_id)
    for stop in _load_stops(list_id, [stop_id]):
        db.session.delete(stop)
        db.session.add(StopTombstone(list_id=list_id, id=stop_id))
        publish_change(stop_list)


def _load_stops(list_id: UUID, stop_ids: Collection[UUID]) -> Sequence[Stop]:
    """Load the stops, leaving out deleted ones. An id that the list never had is an error."""
    stops = db.session.scalars(_STOPS_QUERY, {"list_id": list_id, "stop_ids": stop_ids}).all()
    missing_ids = set(stop_ids) - {stop.id for stop in stops}
    if missing_ids and missing_ids != _load_deleted_ids(list_id, missing_ids):
        raise StopNotFoundError
    return stops


def _load_deleted_ids(list_id: UUID, stop_ids: Collection[UUID]) -> set[UUID]:
    query = select(StopTombstone.id).filter_by(list_id=list_id)
    return set(db.session.scalars(query.where(StopTombstone.id.in_(list(stop_ids)))))


def _build_stops(member: Member, new_stops: Sequence[NewStop]) -> list[Stop]:
    return [
        Stop(
            id=stop.id,
            original_text=stop.text,
            unit_number=stop.unit_number or match.unit_number,
            building_id=match.building_id,
            note=stop.note or None,
            status=stop.status,
            skip_reason=_get_skip_reason(stop),
            status_changed_at=stop.status_changed_at,
        )
        for stop, match in zip(
            new_stops,
            match_addresses(member, [(stop.text, stop.building_id) for stop in new_stops]),
            strict=True,
        )
    ]


def _get_skip_reason(change: NewStop | StopStatusUpdate) -> str | None:
    return (change.skip_reason or None) if change.status is StopStatus.SKIPPED else None


def _assign_order(stops: Sequence[Stop]) -> None:
    for order, stop in enumerate(stops, start=1):
        stop.order = order

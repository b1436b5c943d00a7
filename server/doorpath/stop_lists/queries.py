"""Reads of stop lists. Every query is restricted to the member who owns the list."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, bindparam, func, select

from doorpath.addresses.schemas import SearchResult
from doorpath.auth.identity import Member
from doorpath.database import db
from doorpath.stop_lists import schemas
from doorpath.stop_lists.errors import StopListDeletedError, StopListNotFoundError
from doorpath.stop_lists.matching import match_addresses
from doorpath.stop_lists.models import Stop, StopList, StopStatus

IS_OWNED = and_(
    StopList.user_id == bindparam("user_id"),
    StopList.organization_id == bindparam("organization_id"),
)

_SUMMARIES_QUERY = (
    select(
        StopList.id,
        StopList.name,
        StopList.created_at,
        StopList.updated_at,
        func.count(Stop.id).label("stop_count"),
        func.count().filter(Stop.status == StopStatus.DONE).label("done_count"),
        func.count().filter(Stop.status == StopStatus.SKIPPED).label("skipped_count"),
    )
    .outerjoin(StopList.stops)
    .where(IS_OWNED, StopList.deleted_at.is_(None))
    .group_by(StopList.id)
    .order_by(StopList.created_at.desc(), StopList.id)
)

# One statement, and so one snapshot. An empty list gives one row whose `id` is null.
_LIST_QUERY = (
    select(
        StopList.name,
        StopList.created_at,
        StopList.updated_at,
        StopList.deleted_at,
        Stop.id,
        Stop.original_text,
        Stop.unit_number,
        Stop.building_id,
        Stop.note,
        Stop.status,
        Stop.skip_reason,
        Stop.status_changed_at,
    )
    .outerjoin(StopList.stops)
    .where(IS_OWNED, StopList.id == bindparam("list_id"))
    .order_by(Stop.order)
)


def build_owner_parameters(member: Member) -> dict[str, UUID]:
    """Return the parameters of `IS_OWNED`."""
    return {"user_id": member.user_id, "organization_id": member.organization_id}


def load_summaries(member: Member) -> list[schemas.StopListSummary]:
    rows = db.session.connection().execute(_SUMMARIES_QUERY, build_owner_parameters(member))
    return [schemas.StopListSummary.model_validate(row) for row in rows]


def load_stop_list(member: Member, list_id: UUID) -> schemas.StopList:
    parameters = build_owner_parameters(member) | {"list_id": list_id}
    rows = db.session.connection().execute(_LIST_QUERY, parameters).all()
    if not rows:
        raise StopListNotFoundError
    stop_list = rows[0]
    if stop_list.deleted_at is not None:
        raise StopListDeletedError
    stops = [row for row in rows if row.id is not None]
    matches = match_addresses(member, [(stop.original_text, stop.building_id) for stop in stops])
    return schemas.StopList(
        id=list_id,
        name=stop_list.name,
        created_at=stop_list.created_at,
        updated_at=stop_list.updated_at,
        stop_count=len(stops),
        done_count=sum(stop.status is StopStatus.DONE for stop in stops),
        skipped_count=sum(stop.status is StopStatus.SKIPPED for stop in stops),
        stops=[
            _describe_stop(stop, match, order)
            for order, (stop, match) in enumerate(zip(stops, matches, strict=True), start=1)
        ],
    )


def _describe_stop(stop: Row[*tuple[Any, ...]], match: SearchResult, order: int) -> schemas.Stop:
    return schemas.Stop(
        id=stop.id,
        order=order,
        text=stop.original_text,
        formatted_address=match.formatted_address if match.building_id else stop.original_text,
        unit_number=stop.unit_number or match.unit_number,
        lat=match.lat,
        lng=match.lng,
        building_id=match.building_id,
        directions_building_id=match.directions_building_id,
        directions_address=match.directions_address,
        availability=match.availability,
        note=stop.note,
        status=stop.status,
        skip_reason=stop.skip_reason,
        status_changed_at=stop.status_changed_at,
    )

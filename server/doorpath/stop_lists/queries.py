"""Reads of stop lists. Every query is restricted to the member who owns the list."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.orm import joinedload

from doorpath.addresses.schemas import SearchResult
from doorpath.auth.identity import Member
from doorpath.database import db
from doorpath.stop_lists import schemas
from doorpath.stop_lists.errors import StopListDeletedError, StopListNotFoundError
from doorpath.stop_lists.matching import match_addresses
from doorpath.stop_lists.models import Stop, StopList, StopStatus


def build_owner_filter(member: Member) -> ColumnElement[bool]:
    return and_(
        StopList.user_id == member.user_id, StopList.organization_id == member.organization_id
    )


def select_stop_list(member: Member, list_id: UUID) -> Select[StopList]:
    return select(StopList).where(build_owner_filter(member), StopList.id == list_id)


def require_stop_list(stop_list: StopList | None) -> StopList:
    if stop_list is None:
        raise StopListNotFoundError
    if stop_list.deleted_at is not None:
        raise StopListDeletedError
    return stop_list


def load_summaries(member: Member) -> list[schemas.StopListSummary]:
    query = (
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
        .where(build_owner_filter(member), StopList.deleted_at.is_(None))
        .group_by(StopList.id)
        .order_by(StopList.created_at.desc(), StopList.id)
    )
    return [schemas.StopListSummary.model_validate(row) for row in db.session.execute(query)]


def load_stop_list(member: Member, list_id: UUID) -> schemas.StopList:
    """Load the list and its stops in one statement, and so from one snapshot."""
    query = select_stop_list(member, list_id).options(joinedload(StopList.stops))
    stop_list = require_stop_list(db.session.scalars(query).unique().one_or_none())
    stops = stop_list.stops
    matches = match_addresses(member, [(stop.original_text, stop.building_id) for stop in stops])
    return schemas.StopList(
        id=stop_list.id,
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


def _describe_stop(stop: Stop, match: SearchResult, order: int) -> schemas.Stop:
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

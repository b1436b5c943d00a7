"""Lists and details of contributions, as the caller may see them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, tuple_
from sqlalchemy.orm import joinedload

from doorpath.auth.identity import Member
from doorpath.buildings.models import Building
from doorpath.contributions import schemas
from doorpath.contributions.cursor import decode_cursor, encode_cursor
from doorpath.contributions.models import Contribution, ContributionStatus
from doorpath.contributions.payload import ContributionPayload
from doorpath.contributions.targets import find_target_building
from doorpath.database import db
from doorpath.errors import ForbiddenError, NotFoundError

PAGE_SIZE = 20

IS_PENDING = Contribution.status == ContributionStatus.PENDING
WITH_PEOPLE = (joinedload(Contribution.author), joinedload(Contribution.reviewer))


def build_is_own(member: Member) -> ColumnElement[bool]:
    return and_(
        Contribution.organization_id == member.organization_id,
        Contribution.author_id == member.user_id,
    )


def serialize_contribution(member: Member, contribution: Contribution) -> schemas.Contribution:
    response = schemas.Contribution.model_validate(contribution)
    if not member.is_contributor:
        response.payload = None
    return response


def list_contributions(
    member: Member, query: schemas.ContributionListQuery
) -> schemas.ContributionPage:
    is_review_queue = query.scope is schemas.ContributionScope.PENDING
    if is_review_queue and not member.is_admin:
        raise ForbiddenError
    is_in_scope = (
        and_(Contribution.organization_id == member.organization_id, IS_PENDING)
        if is_review_queue
        else build_is_own(member)
    )

    rows = _load_page(is_in_scope, query.cursor, is_ascending=is_review_queue)
    page = rows[:PAGE_SIZE]
    edited_ids = [row.building_id for row in page if row.building_id and row.payload]
    versions = _load_current_versions(edited_ids) if is_review_queue else {}
    return schemas.ContributionPage(
        contributions=[
            schemas.ContributionListItem(
                **dict(serialize_contribution(member, row)),
                current=versions.get(row.building_id) if row.building_id and row.payload else None,
            )
            for row in page
        ],
        next_cursor=encode_cursor(page[-1].created_at, page[-1].id) if rows[PAGE_SIZE:] else None,
        pending_count=db.session.scalars(select(func.count()).where(is_in_scope, IS_PENDING)).one(),
    )


def get_contribution_detail(member: Member, contribution_id: UUID) -> schemas.ContributionDetail:
    is_visible = (
        Contribution.organization_id == member.organization_id
        if member.is_admin
        else build_is_own(member)
    )
    contribution = db.session.scalar(
        select(Contribution)
        .where(Contribution.id == contribution_id, is_visible)
        .options(*WITH_PEOPLE)
    )
    if contribution is None:
        raise NotFoundError

    response = serialize_contribution(member, contribution)
    current = base = None
    if response.payload and contribution.status is ContributionStatus.PENDING:
        payload = ContributionPayload.model_validate(contribution.payload)
        if building := find_target_building(contribution, payload.building.to_address()):
            current = _load_current_versions([building.id])[building.id]
            if current.version != contribution.base_version:
                base = _load_earlier_version(building.id, contribution.base_version)
    return schemas.ContributionDetail(**dict(response), current=current, base=base)


def _load_page(
    is_in_scope: ColumnElement[bool], cursor: str | None, *, is_ascending: bool
) -> list[Contribution]:
    """Load the page after `cursor`, and one more row if there is a further page."""
    columns = (Contribution.created_at, Contribution.id)
    statement = (
        select(Contribution)
        .where(is_in_scope)
        .options(*WITH_PEOPLE)
        .order_by(*(column.asc() if is_ascending else column.desc() for column in columns))
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        key, last_key = tuple_(*columns), decode_cursor(cursor)
        statement = statement.where(key > last_key if is_ascending else key < last_key)
    return list(db.session.scalars(statement))


def _load_current_versions(building_ids: Collection[UUID]) -> dict[UUID, schemas.BuildingVersion]:
    # One statement reads one snapshot, so no result mixes two versions.
    buildings = db.session.scalars(
        select(Building)
        .where(Building.id.in_(building_ids))
        .options(joinedload(Building.markers), joinedload(Building.steps))
        .execution_options(populate_existing=True)
    ).unique()
    return {
        building.id: schemas.BuildingVersion.model_validate(
            {
                "version": building.version,
                "building": building,
                "markers": building.markers,
                "steps": building.steps,
            }
        )
        for building in buildings
    }


def _load_earlier_version(building_id: UUID, version: int) -> schemas.BuildingVersion | None:
    payload = db.session.scalar(
        select(Contribution.payload).where(
            Contribution.building_id == building_id, Contribution.approved_version == version
        )
    )
    if payload is None:
        return None
    return schemas.BuildingVersion.model_validate({"version": version, **payload})

"""The admin's actions: approving, rejecting and dismissing."""

from uuid import UUID

from sqlalchemy import select

from doorpath.addresses.address import Address
from doorpath.addresses.identity import (
    change_address,
    create_building,
    find_building,
    is_same_address,
    lock_addresses,
    merge_draft,
)
from doorpath.auth.identity import Member
from doorpath.buildings.models import Building, BuildingStatus, Marker, Step
from doorpath.contributions.errors import (
    AddressTakenError,
    AlreadyReviewedError,
    VersionConflictError,
)
from doorpath.contributions.models import Contribution, ContributionStatus, ContributionType
from doorpath.contributions.open_requests import (
    IS_LISTED_REQUEST,
    REQUESTED_ADDRESS_ID,
    resolve_requests,
)
from doorpath.contributions.payload import ContributionPayload
from doorpath.contributions.targets import find_target_building
from doorpath.database import db, get_current_time
from doorpath.errors import NotFoundError
from doorpath.realtime.events import emit_to_admins, emit_to_organization


def approve_contribution(
    member: Member, contribution_id: UUID, expected_version: int | None
) -> Contribution:
    """Approve a contribution. A proposal becomes its building's next version."""
    # Every change of a building's version or address takes this lock before any row lock.
    lock_addresses(member.organization_id)
    contribution = _lock_pending_contribution(member, contribution_id)
    if contribution.type is not ContributionType.REQUEST:
        reviewed_version = (
            contribution.base_version if expected_version is None else expected_version
        )
        _apply_proposal(contribution, reviewed_version)
    _record_review(member, contribution, ContributionStatus.APPROVED)
    return contribution


def reject_contribution(member: Member, contribution_id: UUID, note: str) -> Contribution:
    contribution = _lock_pending_contribution(member, contribution_id)
    contribution.review_note = note
    _record_review(member, contribution, ContributionStatus.REJECTED)
    return contribution


def dismiss_requested_address(member: Member, requested_address_id: UUID, note: str) -> None:
    """Reject the approved requests for an address."""
    # An approval updates the same rows under this lock.
    lock_addresses(member.organization_id)
    requests = db.session.scalars(
        select(Contribution)
        .where(
            Contribution.organization_id == member.organization_id,
            IS_LISTED_REQUEST,
            REQUESTED_ADDRESS_ID == requested_address_id,  # noqa: SIM300
        )
        .with_for_update()
    ).all()
    if not requests:
        raise NotFoundError("This address is no longer requested")
    for request in requests:
        request.review_note = note
        _record_review(member, request, ContributionStatus.REJECTED)


def _lock_pending_contribution(member: Member, contribution_id: UUID) -> Contribution:
    contribution = db.session.scalar(
        select(Contribution)
        .where(
            Contribution.id == contribution_id,
            Contribution.organization_id == member.organization_id,
        )
        .with_for_update()
    )
    if contribution is None:
        raise NotFoundError
    if contribution.status is not ContributionStatus.PENDING:
        raise AlreadyReviewedError
    return contribution


def _record_review(member: Member, contribution: Contribution, status: ContributionStatus) -> None:
    contribution.status = status
    contribution.reviewer_id = member.user_id
    contribution.reviewed_at = get_current_time()
    emit_to_admins(
        member.organization_id, "contribution", contribution.id, also_to=contribution.author_id
    )


def _apply_proposal(contribution: Contribution, reviewed_version: int) -> None:
    payload = ContributionPayload.model_validate(contribution.payload)
    address = payload.building.to_address()
    building = find_target_building(contribution, address)
    if reviewed_version != (building.version if building else 0):
        raise VersionConflictError

    if building is None:
        building = create_building(contribution.organization_id, address)
    else:
        _correct_address(building, address)
    _replace_directions(building, payload)
    building.status = BuildingStatus.AVAILABLE
    building.version += 1
    building.last_verified_at = get_current_time()

    contribution.building_id = building.id
    contribution.approved_version = building.version
    resolve_requests(building)
    emit_to_organization(building.organization_id, "building", building.id)


def _correct_address(building: Building, address: Address) -> None:
    """Give `building` the address. A draft that already has it is merged into `building`."""
    if not is_same_address(building.address, address):
        other_building = find_building(building.organization_id, address)
        if other_building and other_building.status is BuildingStatus.AVAILABLE:
            raise AddressTakenError
        if other_building:
            merge_draft(other_building, building)
    change_address(building, address)


def _replace_directions(building: Building, payload: ContributionPayload) -> None:
    # Flushing the deletions first lets the new rows keep their ids.
    building.steps.clear()
    building.markers.clear()
    db.session.flush()
    building.markers.extend(
        Marker(order=order, **marker.model_dump())
        for order, marker in enumerate(payload.markers, start=1)
    )
    building.steps.extend(Step(**step.model_dump()) for step in payload.steps)

"""What a request is about: a building, or an address that has no record."""

from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import and_, or_, select

from doorpath.addresses.address import Address, format_address
from doorpath.addresses.identity import find_building
from doorpath.addresses.matching import resolve_addresses
from doorpath.auth.identity import Member
from doorpath.buildings.models import Building
from doorpath.contributions.models import Contribution, ContributionStatus
from doorpath.contributions.open_requests import (
    IS_OPEN_REQUEST,
    IS_UNRESOLVED_REQUEST,
    list_typed_requests,
)
from doorpath.contributions.reading import build_is_own
from doorpath.contributions.schemas import RequestStatus, RequestStatusQuery, RequestSubmission
from doorpath.contributions.targets import get_building
from doorpath.database import db, get_current_time

REJECTION_NOTE_LIFETIME = timedelta(days=30)


class TypedAddress(NamedTuple):
    text: str
    address: Address


def find_request_subject(member: Member, submission: RequestSubmission) -> Building | TypedAddress:
    if submission.building_id:
        return get_building(member.organization_id, submission.building_id)
    if submission.address:
        address = submission.address.to_address()
        return find_building(member.organization_id, address) or TypedAddress(
            format_address(address, member.country), address
        )
    return _resolve_text(member, submission.address_text or "")


def get_request_status(member: Member, query: RequestStatusQuery) -> RequestStatus:
    subject = (
        get_building(member.organization_id, query.building_id)
        if query.building_id
        else _resolve_text(member, query.address_text or "")
    )
    requests = _list_own_requests(member, subject)
    is_requested = any(request.status is not ContributionStatus.REJECTED for request in requests)
    return RequestStatus(
        is_requested=is_requested,
        rejection_note=requests[-1].review_note if requests else None,
    )


def _list_own_requests(member: Member, subject: Building | TypedAddress) -> list[Contribution]:
    """Return the open and the recently rejected requests for `subject`, oldest first."""
    version = subject.version if isinstance(subject, Building) else 0
    is_recently_rejected = and_(
        IS_UNRESOLVED_REQUEST,
        Contribution.status == ContributionStatus.REJECTED,
        Contribution.base_version == version,
        Contribution.reviewed_at > get_current_time() - REJECTION_NOTE_LIFETIME,
    )
    condition = and_(build_is_own(member), or_(IS_OPEN_REQUEST, is_recently_rejected))
    if isinstance(subject, TypedAddress):
        return list_typed_requests(member.organization_id, subject.address, condition)
    return list(
        db.session.scalars(
            select(Contribution)
            .where(Contribution.building_id == subject.id, condition)
            .order_by(Contribution.created_at)
        )
    )


def _resolve_text(member: Member, text: str) -> Building | TypedAddress:
    [resolved] = resolve_addresses(member, [text])
    if resolved.result.building_id:
        return get_building(member.organization_id, resolved.result.building_id)
    parts = resolved.parts
    address = Address(
        parts.street or text, parts.house_number or "", parts.postcode or "", parts.city or ""
    )
    return TypedAddress(text, address)

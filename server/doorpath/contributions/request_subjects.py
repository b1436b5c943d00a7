"""What a request is about: a building, or an address that has no record."""

from typing import NamedTuple

from sqlalchemy import select

from doorpath.addresses.address import Address, format_address
from doorpath.addresses.identity import find_building
from doorpath.addresses.matching import resolve_addresses
from doorpath.auth.identity import Member
from doorpath.buildings.models import Building
from doorpath.contributions.open_requests import build_is_requested, list_typed_requests
from doorpath.contributions.schemas import RequestSubmission
from doorpath.contributions.targets import get_building
from doorpath.database import db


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


def is_address_requested(member: Member, address_text: str) -> bool:
    """Return whether `member` has an open request for the address in `address_text`."""
    subject = _resolve_text(member, address_text)
    if isinstance(subject, Building):
        return db.session.scalars(select(build_is_requested(subject.id, member.user_id))).one()
    requests = list_typed_requests(member.organization_id, subject.address)
    return any(request.author_id == member.user_id for request in requests)


def _resolve_text(member: Member, text: str) -> Building | TypedAddress:
    [resolved] = resolve_addresses(member, [text])
    if resolved.result.building_id:
        return get_building(member.organization_id, resolved.result.building_id)
    parts = resolved.parts
    address = Address(
        parts.street or text, parts.house_number or "", parts.postcode or "", parts.city or ""
    )
    return TypedAddress(text, address)

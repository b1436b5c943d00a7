"""Finds the current building and availability of stops, in a fixed number of queries."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from doorpath.addresses.matching import resolve_addresses
from doorpath.addresses.models import StreetSection
from doorpath.addresses.results import build_building_result
from doorpath.addresses.schemas import SearchResult
from doorpath.auth.identity import Member
from doorpath.buildings.availability import build_member_parameters, select_with_availability
from doorpath.buildings.models import Building
from doorpath.database import db

_BUILDINGS_QUERY = select_with_availability(
    select(
        Building.id,
        Building.formatted_address,
        Building.number_key,
        Building.lat,
        Building.lng,
        StreetSection.street_key,
    )
    .join(StreetSection)
    .where(
        Building.organization_id == bindparam("organization_id"),
        Building.id.in_(bindparam("building_ids", expanding=True)),
    )
    .subquery("records")
)


def match_addresses(
    member: Member, addresses: Sequence[tuple[str, UUID | None]]
) -> list[SearchResult]:
    """Return a result for each pair of a stop's text and its building id.

    Without a building of the member's organization the text is matched, on every call, so a
    stop gains its building as soon as that exists.
    """
    results_by_id = _load_buildings(member, [id_ for _, id_ in addresses if id_ is not None])
    texts = [text for text, id_ in addresses if id_ not in results_by_id]
    resolved = resolve_addresses(member, texts) if texts else []
    results_by_text = {address.text: address.result for address in resolved}
    return [results_by_id.get(id_) or results_by_text[text] for text, id_ in addresses]


def _load_buildings(member: Member, building_ids: list[UUID]) -> dict[UUID | None, SearchResult]:
    if not building_ids:
        return {}
    parameters = build_member_parameters(member) | {"building_ids": building_ids}
    return {
        row.id: build_building_result(member, row, unit=None, position=None)
        for row in db.session.execute(_BUILDINGS_QUERY, parameters)
    }

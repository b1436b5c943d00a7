"""Finds, creates and corrects buildings so that each address has one record.

No function here commits. Those that write hold `lock_addresses` until the transaction ends.
"""

from collections.abc import Iterable
from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from doorpath.addresses.address import Address, format_address, measure_identity_distance
from doorpath.addresses.models import FormerAddress, SourceIdAlias, StreetSection
from doorpath.addresses.street_index import index_streets
from doorpath.buildings.models import Building
from doorpath.contributions.models import Contribution
from doorpath.database import db
from doorpath.organizations.models import Organization
from doorpath.stop_lists.models import Stop


class HasAddress(Protocol):
    @property
    def address(self) -> Address: ...


Record = TypeVar("Record", bound=HasAddress)


def lock_addresses(organization_id: UUID, *, shared: bool = False) -> None:
    """Serialize the changes to an organization's addresses until the transaction ends.

    The batches of one import have no street in common, so they take the lock as `shared`.
    """
    lock = func.pg_advisory_xact_lock_shared if shared else func.pg_advisory_xact_lock
    lock_id = func.hashtextextended(f"addresses:{organization_id}", 0)
    db.session.execute(select(lock(lock_id)))


def select_same_address(address: Address, records: Iterable[Record]) -> Record | None:
    """Return the nearest record that is the same building. Street and number keys must match."""
    nearest, nearest_distance = None, float("inf")
    for record in records:
        distance = measure_identity_distance(address, record.address)
        if distance is not None and distance < nearest_distance:
            nearest, nearest_distance = record, distance
    return nearest


def find_building(organization_id: UUID, address: Address) -> Building | None:
    """Return the building that has `address` now. Former addresses do not count."""
    query = (
        select(Building)
        .join(StreetSection)
        .where(
            StreetSection.organization_id == organization_id,
            StreetSection.street_key == address.street_key,
            Building.number_key == address.number_key,
        )
        .order_by(Building.version.desc(), Building.id)
    )
    return select_same_address(address, db.session.scalars(query))


def build_address_columns(
    address: Address, section_id: int, country: str
) -> dict[str, str | float | None]:
    """Return the value of each `Building` column that depends on the address."""
    return address._asdict() | {
        "formatted_address": format_address(address, country),
        "street_section_id": section_id,
        "number_key": address.number_key,
    }


def _index_address(organization_id: UUID, address: Address) -> dict[str, str | float | None]:
    lock_addresses(organization_id)
    [section_id] = index_streets(organization_id, [address])
    country = db.session.get_one(Organization, organization_id).country
    return build_address_columns(address, section_id, country)


def create_building(organization_id: UUID, address: Address) -> Building:
    """Add a draft at version 0. The caller has checked that `find_building` returns None."""
    building = Building(organization_id=organization_id, **_index_address(organization_id, address))
    db.session.add(building)
    db.session.flush()
    return building


def is_same_address(first: Address, second: Address) -> bool:
    return (
        first.street_key == second.street_key
        and first.number_key == second.number_key
        and measure_identity_distance(first, second) is not None
    )


def add_former_address(organization_id: UUID, building_id: UUID, address: Address) -> None:
    db.session.add(
        FormerAddress(
            organization_id=organization_id,
            building_id=building_id,
            street_key=address.street_key,
            **address._asdict(),
        )
    )


def change_address(building: Building, address: Address) -> None:
    """Give `building` a new address or position, and keep the previous one as an alias.

    The caller has checked that no other building has `address`.
    """
    if address == building.address:
        return
    columns = _index_address(building.organization_id, address)
    add_former_address(building.organization_id, building.id, building.address)
    for name, value in columns.items():
        setattr(building, name, value)
    db.session.flush()


def merge_draft(draft: Building, target: Building) -> None:
    """Delete `draft` and give its address, aliases, stops and contributions to `target`."""
    if draft.version > 0:
        raise ValueError(f"Building {draft.id} has version {draft.version} and is no draft")
    lock_addresses(target.organization_id)
    add_former_address(target.organization_id, target.id, draft.address)
    aliases = select(SourceIdAlias.source_id).where(SourceIdAlias.building_id == draft.id)
    for source_id in filter(None, [draft.geocoder_id, *db.session.scalars(aliases)]):
        alias = insert(SourceIdAlias).values(
            organization_id=target.organization_id, source_id=source_id, building_id=target.id
        )
        db.session.execute(alias.on_conflict_do_nothing())
    for model in (FormerAddress, Stop, Contribution):
        statement = update(model).where(model.building_id == draft.id)
        db.session.execute(statement.values(building_id=target.id))
    db.session.execute(delete(Building).where(Building.id == draft.id))

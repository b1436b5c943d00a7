"""Loads the stored buildings that imported rows can be."""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from doorpath.addresses.address import Address
from doorpath.addresses.models import FormerAddress, SourceIdAlias, StreetSection
from doorpath.addresses.sql import is_any_of
from doorpath.buildings.models import Building, BuildingStatus
from doorpath.database import db


@dataclass(slots=True)
class Record:
    """A building's present address or one of its former addresses."""

    building_id: UUID
    address: Address
    street_key: str
    number_key: str
    is_editable: bool = False
    """True for the present address of a draft at version 0."""
    source_id: str | None = None
    source_id_aliases: list[str] = field(default_factory=list)
    is_former: bool = False


def _load_records(
    organization_id: UUID, is_present: ColumnElement[bool], is_former: ColumnElement[bool]
) -> list[Record]:
    is_editable = (Building.version == 0) & (Building.status == BuildingStatus.DRAFT)
    aliases = select(SourceIdAlias.source_id).where(SourceIdAlias.building_id == Building.id)
    present_query = (
        select(
            Building.id,
            StreetSection.street_key,
            Building.number_key,
            is_editable,
            Building.geocoder_id,
            func.array(aliases.scalar_subquery()),
            *(getattr(Building, name) for name in Address._fields),
        )
        .join(StreetSection)
        .where(StreetSection.organization_id == organization_id, is_present)
        .order_by(Building.version.desc(), Building.id)
    )
    former_query = select(
        FormerAddress.building_id, *(getattr(FormerAddress, name) for name in Address._fields)
    ).where(FormerAddress.organization_id == organization_id, is_former)
    connection = db.session.connection()
    records = [
        Record(row[0], Address(*row[6:]), *row[1:6])
        for row in connection.execute(present_query).all()
    ]
    for building_id, *fields in connection.execute(former_query):
        address = Address(*fields)
        keys = address.street_key, address.number_key
        records.append(Record(building_id, address, *keys, is_former=True))
    return records


def load_street_records(
    organization_id: UUID, street_keys: list[str]
) -> dict[tuple[str, str], list[Record]]:
    """Return the records on the streets by street key and number key."""
    records = defaultdict(list)
    for record in _load_records(
        organization_id,
        is_any_of(StreetSection.street_key, street_keys),
        is_any_of(FormerAddress.street_key, street_keys),
    ):
        records[record.street_key, record.number_key].append(record)
    return records


def has_buildings(organization_id: UUID) -> bool:
    query = select(Building.id).where(Building.organization_id == organization_id).limit(1)
    return db.session.scalar(query) is not None


def load_source_records(organization_id: UUID, source_ids: list[str]) -> dict[str, list[Record]]:
    """Return, by source id, the present and former addresses of the buildings that have it."""
    own_ids = select(Building.geocoder_id, Building.id).where(
        Building.organization_id == organization_id, is_any_of(Building.geocoder_id, source_ids)
    )
    aliases = select(SourceIdAlias.source_id, SourceIdAlias.building_id).where(
        SourceIdAlias.organization_id == organization_id,
        is_any_of(SourceIdAlias.source_id, source_ids),
    )
    ids_by_building = defaultdict(list)
    for source_id, building_id in db.session.execute(own_ids.union_all(aliases)):
        ids_by_building[building_id].append(str(source_id))
    records = defaultdict(list)
    for record in _load_records(
        organization_id,
        is_any_of(Building.id, ids_by_building),
        is_any_of(FormerAddress.building_id, ids_by_building),
    ):
        for source_id in ids_by_building[record.building_id]:
            records[source_id].append(record)
    return records

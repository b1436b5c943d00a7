"""Decides which imported rows are new buildings, changes to drafts, or already stored."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from doorpath.addresses.address import Address, localities_agree, measure_distance
from doorpath.addresses.identity import is_same_address, select_same_address
from doorpath.addresses.importing.homonyms import Homonyms
from doorpath.addresses.importing.records import (
    Record,
    has_buildings,
    load_source_records,
    load_street_records,
)
from doorpath.addresses.importing.store import Row, RowStore

# A source id proves little alone, because unrelated files number their rows 1, 2, 3. It gives a
# draft another address only when the position stays within this distance.
RENAME_RADIUS_METERS = 5
# It moves a draft farther than this only when both name the same postcode or city.
MOVE_RADIUS_METERS = 2000


@dataclass(slots=True)
class ImportedBuilding:
    """The rows that are one building, such as the units of one address."""

    address: Address
    number_key: str
    source_ids: list[str]


class Update(NamedTuple):
    building_id: UUID
    previous: Address
    address: Address


@dataclass
class Plan:
    new_buildings: list[ImportedBuilding] = field(default_factory=list)
    updates: list[Update] = field(default_factory=list)
    new_aliases: set[tuple[UUID, str]] = field(default_factory=set)
    unchanged_count: int = 0


def _fill_blanks(address: Address, other: Address) -> Address:
    if address == other:
        return address
    located = address if address.lat is not None else other
    postcode, city = address.postcode or other.postcode, address.city or other.city
    return Address(address.street, address.house_number, postcode, city, located.lat, located.lng)


def _merge_rows(rows: Iterable[Row]) -> dict[str, list[ImportedBuilding]]:
    """Group the rows of one street into buildings, by number key. Earlier rows take precedence."""
    buildings: dict[str, list[ImportedBuilding]] = defaultdict(list)
    for _, number_key, source_id, fields in rows:
        building = ImportedBuilding(Address(*fields), number_key, [source_id] if source_id else [])
        buildings[number_key].append(building)
    for number_key, homonyms in buildings.items():
        if len(homonyms) > 1:
            buildings[number_key] = _merge_homonyms(homonyms)
    return buildings


def _merge_homonyms(buildings: list[ImportedBuilding]) -> list[ImportedBuilding]:
    merged: Homonyms[ImportedBuilding] = Homonyms()
    for building in buildings:
        same = merged.find_record(building.address)
        if same is None:
            merged.records.append(building)
            continue
        same.source_ids += building.source_ids
        if (address := _fill_blanks(same.address, building.address)) != same.address:
            same.address = address
            merged.index_record(same)
    return merged.records


def _is_revision(address: Address, stored: Address) -> bool:
    """Return whether `address`, which has the source id of `stored`, is that building."""
    distance = measure_distance(address.position, stored.position)
    if (address.street_key, address.number_key) != (stored.street_key, stored.number_key):
        return distance is not None and distance <= RENAME_RADIUS_METERS
    has_shared_field = bool(
        (address.postcode and stored.postcode) or (address.city and stored.city)
    )
    is_near = distance is None or distance <= MOVE_RADIUS_METERS
    return localities_agree(address, stored) and (has_shared_field or is_near)


class Planner:
    def __init__(self, organization_id: UUID, store: RowStore) -> None:
        self.organization_id = organization_id
        self.store = store
        self.has_stored_buildings = has_buildings(organization_id)
        self.revisions: dict[UUID, ImportedBuilding] = {}

    def plan_streets(self, street_keys: list[str]) -> Plan:
        plan = Plan()
        stored = load_street_records(self.organization_id, street_keys)
        unmatched = []
        for street_key in street_keys:
            for number_key, buildings in _merge_rows(self.store.read_street(street_key)).items():
                records = stored.get((street_key, number_key))
                if records is None:
                    unmatched += buildings
                    continue
                present = Homonyms([record for record in records if not record.is_former])
                former = [record for record in records if record.is_former]
                for building in buildings:
                    address = building.address
                    record = present.find_record(address) or select_same_address(address, former)
                    if record is None:
                        unmatched.append(building)
                    else:
                        _plan_match(plan, building, record)
        self._plan_unmatched(plan, unmatched)
        return plan

    def _plan_unmatched(self, plan: Plan, buildings: list[ImportedBuilding]) -> None:
        if not self.has_stored_buildings:
            plan.new_buildings += buildings
            return
        source_ids = [source_id for building in buildings for source_id in building.source_ids]
        records_by_id = load_source_records(self.organization_id, source_ids)
        for building in buildings:
            record = self._find_revised_record(building, records_by_id) if records_by_id else None
            # Of two addresses that revise one building, the second is a new building.
            if record and self.revisions.setdefault(record.building_id, building) is building:
                _plan_match(plan, building, record)
            else:
                plan.new_buildings.append(building)

    def _find_revised_record(
        self, building: ImportedBuilding, records_by_id: dict[str, list[Record]]
    ) -> Record | None:
        for source_id in building.source_ids:
            records = records_by_id.get(source_id, [])
            for record in records:
                if _is_revision(building.address, record.address) and not any(
                    self._is_imported(other.address)
                    for other in records
                    if other.building_id == record.building_id
                ):
                    return record
        return None

    def _is_imported(self, address: Address) -> bool:
        rows = self.store.read_street(address.street_key)
        return any(is_same_address(Address(*fields), address) for *_, fields in rows)


def _plan_match(plan: Plan, building: ImportedBuilding, record: Record) -> None:
    if not record.is_former:
        for source_id in building.source_ids:
            if source_id != record.source_id and source_id not in record.source_id_aliases:
                plan.new_aliases.add((record.building_id, source_id))
    # Rows from another source than the draft's own only fill its blank fields.
    is_own_source = (
        not building.source_ids or not record.source_id or record.source_id in building.source_ids
    )
    if is_own_source or not is_same_address(building.address, record.address):
        address = _fill_blanks(building.address, record.address)
    else:
        address = _fill_blanks(record.address, building.address)
    if record.is_editable and address != record.address:
        plan.updates.append(Update(record.building_id, record.address, address))
        record.address = address
    else:
        plan.unchanged_count += 1
    record.is_editable = False  # One update per import, or two rows would alternate.

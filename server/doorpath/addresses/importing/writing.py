"""Writes import plans, one batch of streets per transaction."""

from collections.abc import Iterator, Mapping
from uuid import UUID, uuid4

from sqlalchemy import text, update
from sqlalchemy.dialects.postgresql import insert

from doorpath.addresses.address import Address, format_address
from doorpath.addresses.identity import (
    add_former_address,
    build_address_columns,
    is_same_address,
    lock_addresses,
)
from doorpath.addresses.importing.planning import ImportedBuilding, Plan, Planner, Update
from doorpath.addresses.importing.rows import SourceRow
from doorpath.addresses.models import SourceIdAlias, StreetSection, StreetTerm
from doorpath.addresses.sql import copy_rows
from doorpath.addresses.street_index import index_streets
from doorpath.buildings.models import Building, BuildingStatus
from doorpath.database import db, disable_statement_timeout
from doorpath.organizations.models import Organization

BATCH_ROW_COUNT = 10_000

_COPIED_COLUMNS = (
    "id",
    "organization_id",
    "status",
    "version",
    "geocoder_id",
    "street_section_id",
    "number_key",
    "formatted_address",
    *Address._fields,
)


def _split_batches(
    rows_by_street: Mapping[str, list[SourceRow]],
) -> Iterator[tuple[list[str], int]]:
    """Yield street keys with their row count. All rows of a street are in one batch."""
    street_keys, row_count = [], 0
    for street_key in sorted(rows_by_street):
        street_keys.append(street_key)
        row_count += len(rows_by_street[street_key])
        if row_count >= BATCH_ROW_COUNT:
            yield street_keys, row_count
            street_keys, row_count = [], 0
    if street_keys:
        yield street_keys, row_count


def _insert_buildings(
    organization: Organization, buildings: list[ImportedBuilding]
) -> set[tuple[UUID, str]]:
    """Insert `buildings` as drafts and return the aliases of those with several source ids."""
    section_ids = index_streets(organization.id, [building.address for building in buildings])
    organization_id, country = str(organization.id), organization.country
    aliases: set[tuple[UUID, str]] = set()

    def generate_rows() -> Iterator[tuple[object, ...]]:
        for building, section_id in zip(buildings, section_ids, strict=True):
            building_id, address = uuid4(), building.address
            own_id, *other_ids = building.source_ids or [None]
            aliases.update((building_id, other) for other in other_ids if other and other != own_id)
            yield (
                building_id,
                organization_id,
                BuildingStatus.DRAFT.value,
                0,
                own_id,
                section_id,
                address.number_key,
                format_address(address, country),
                *address,
            )

    copy_rows(Building, _COPIED_COLUMNS, generate_rows())
    return aliases


def _update_drafts(organization: Organization, updates: list[Update]) -> None:
    section_ids = index_streets(organization.id, [item.address for item in updates])
    rows = [
        {"id": item.building_id}
        | build_address_columns(item.address, section_id, organization.country)
        for item, section_id in zip(updates, section_ids, strict=True)
    ]
    db.session.execute(update(Building), rows)
    for building_id, previous, address in updates:
        if not is_same_address(previous, address):
            add_former_address(organization.id, building_id, previous)


def _apply_plan(organization: Organization, plan: Plan) -> None:
    aliases = plan.new_aliases
    if plan.new_buildings:
        aliases = aliases | _insert_buildings(organization, plan.new_buildings)
    if plan.updates:
        _update_drafts(organization, plan.updates)
    if aliases:
        rows = [
            {"organization_id": organization.id, "building_id": building_id, "source_id": source_id}
            for building_id, source_id in aliases
        ]
        db.session.execute(insert(SourceIdAlias).on_conflict_do_nothing(), rows)


def import_rows(
    organization: Organization, rows_by_street: Mapping[str, list[SourceRow]], dry_run: bool
) -> Iterator[tuple[Plan, int]]:
    """Commit batch after batch, and yield each one's plan and row count.

    Short transactions let approvals run during an import, and make an interrupted import safe to
    run again.
    """
    planner = Planner(organization.id, rows_by_street)
    for street_keys, row_count in _split_batches(rows_by_street):
        disable_statement_timeout()
        if not dry_run:
            lock_addresses(organization.id)
        plan = planner.plan_streets(street_keys)
        if not dry_run:
            _apply_plan(organization, plan)
        db.session.commit()
        yield plan, row_count


def refresh_statistics() -> None:
    """Update the planner's statistics now, so that the first searches need not wait for it."""
    disable_statement_timeout()
    for model in (Building, StreetSection, StreetTerm):
        db.session.execute(text(f"ANALYZE {model.__tablename__}"))
    db.session.commit()

"""Writes import plans, one batch of streets per transaction."""

from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar
from uuid import uuid4

from flask import current_app
from sqlalchemy import func, select, text, update
from sqlalchemy.dialects.postgresql import insert

from doorpath.addresses.address import Address, format_address
from doorpath.addresses.bulk_insert import copy_rows
from doorpath.addresses.identity import (
    add_former_address,
    build_address_columns,
    is_same_address,
    lock_addresses,
)
from doorpath.addresses.importing.planning import ImportedBuilding, Plan, Planner, Update
from doorpath.addresses.importing.store import Batch, RowStore
from doorpath.addresses.models import SourceIdAlias
from doorpath.addresses.street_index import index_streets
from doorpath.buildings.models import Building, BuildingStatus
from doorpath.database import db, disable_statement_timeout
from doorpath.organizations.models import Organization

BATCH_ROW_COUNT = 10_000
CONNECTION_COUNT = 4

_ID_COUNTER_LENGTH = 3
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


Item = TypeVar("Item")
Result = TypeVar("Result")


def _map_in_transactions(
    function: Callable[[Item], Result], items: Iterable[Item]
) -> Iterator[Result]:
    """Call `function` on several connections, so that PostgreSQL writes while Python prepares."""
    create_app_context = current_app.app_context

    def run_transaction(item: Item) -> Result:
        with create_app_context():
            disable_statement_timeout()
            result = function(item)
            db.session.commit()
            return result

    with ThreadPoolExecutor(CONNECTION_COUNT) as executor:
        yield from executor.map(run_transaction, items)


def _generate_ids(count: int) -> list[bytes]:
    """Return UUIDs of one random prefix and a counter, which fill index pages in order."""
    prefix = uuid4().bytes[:-_ID_COUNTER_LENGTH]
    return [prefix + index.to_bytes(_ID_COUNTER_LENGTH) for index in range(count)]


def _insert_buildings(organization: Organization, buildings: list[ImportedBuilding]) -> None:
    """Insert `buildings` as drafts, with an alias for each source id after the first."""
    organization_id, country = organization.id.bytes, organization.country
    status = BuildingStatus.DRAFT.value
    building_ids = _generate_ids(len(buildings))
    section_ids = index_streets(organization.id, [building.address for building in buildings])
    rows = (
        (
            building_id,
            organization_id,
            status,
            0,
            building.source_ids[0] if building.source_ids else None,
            section_id,
            building.number_key,
            format_address(building.address, country),
            *building.address,
        )
        for building, building_id, section_id in zip(
            buildings, building_ids, section_ids, strict=True
        )
    )
    copy_rows(Building, _COPIED_COLUMNS, rows)
    aliases = (
        (organization_id, building_id, source_id)
        for building, building_id in zip(buildings, building_ids, strict=True)
        if len(building.source_ids) > 1
        for source_id in set(building.source_ids) - {building.source_ids[0]}
    )
    copy_rows(SourceIdAlias, ("organization_id", "building_id", "source_id"), aliases)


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
    if plan.new_buildings:
        _insert_buildings(organization, plan.new_buildings)
    if plan.updates:
        _update_drafts(organization, plan.updates)
    if plan.new_aliases:
        rows = [
            {"organization_id": organization.id, "building_id": building_id, "source_id": source_id}
            for building_id, source_id in plan.new_aliases
        ]
        db.session.execute(insert(SourceIdAlias).on_conflict_do_nothing(), rows)


def import_rows(
    organization: Organization, store: RowStore, dry_run: bool
) -> Iterator[tuple[Plan, int]]:
    """Commit each batch in its own transaction, and yield its plan and row count.

    Short transactions let approvals run during an import, and make an interrupted import safe to
    run again. A second import into the organization waits for the first.
    """
    disable_statement_timeout()
    import_lock_id = func.hashtextextended(f"import:{organization.id}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(import_lock_id)))
    planner = Planner(organization.id, store)

    def import_batch(batch: Batch) -> tuple[Plan, int]:
        lock_addresses(organization.id, shared=True)
        plan = planner.plan_streets(batch.street_keys)
        if not dry_run:
            _apply_plan(organization, plan)
        return plan, batch.row_count

    yield from _map_in_transactions(import_batch, store.split_batches(BATCH_ROW_COUNT))
    db.session.commit()


def refresh_statistics() -> None:
    """Analyze the columns that search filters on, without waiting for autovacuum."""
    statements = (
        text("ANALYZE buildings (organization_id, street_section_id, number_key, status)"),
        text("ANALYZE street_sections (organization_id, street_key, postcode_key, city_key)"),
        text("ANALYZE street_terms (organization_id)"),
    )
    list(_map_in_transactions(db.session.execute, statements))

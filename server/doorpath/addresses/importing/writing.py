"""Writes import plans, one batch of streets per transaction."""

from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import func, select, text, update
from sqlalchemy.dialects.postgresql import insert

from doorpath.addresses.address import Address, format_address
from doorpath.addresses.identity import (
    add_former_address,
    build_address_columns,
    is_same_address,
    lock_addresses,
)
from doorpath.addresses.importing.planning import ImportedBuilding, Plan, Planner, Update
from doorpath.addresses.importing.store import Batch, RowStore
from doorpath.addresses.models import SourceIdAlias
from doorpath.addresses.sql import copy_rows
from doorpath.addresses.street_index import index_streets
from doorpath.buildings.models import Building, BuildingStatus
from doorpath.database import db, disable_statement_timeout
from doorpath.organizations.models import Organization

BATCH_ROW_COUNT = 10_000
CONNECTION_COUNT = 4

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


def _insert_buildings(
    organization: Organization, buildings: list[ImportedBuilding]
) -> set[tuple[UUID, str]]:
    """Insert `buildings` as drafts and return the aliases of those with several source ids."""
    section_ids = index_streets(organization.id, [building.address for building in buildings])
    organization_id, country = str(organization.id), organization.country
    status = BuildingStatus.DRAFT.value
    aliases: set[tuple[UUID, str]] = set()

    # One random prefix and a counter: a UUID for each row would double the time of this function.
    id_prefix = uuid4().hex[:-6]

    def generate_rows() -> Iterator[tuple[object, ...]]:
        for index, (building, section_id) in enumerate(zip(buildings, section_ids, strict=True)):
            building_id, address = f"{id_prefix}{index:06x}", building.address
            own_id = building.source_ids[0] if building.source_ids else None
            if len(building.source_ids) > 1:
                aliases.update(
                    (UUID(building_id), item) for item in building.source_ids if item != own_id
                )
            yield (
                building_id,
                organization_id,
                status,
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

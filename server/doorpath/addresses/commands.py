import gc
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from uuid import UUID

import click
from flask import Blueprint

from doorpath.addresses import export
from doorpath.addresses.address import Address, format_address
from doorpath.addresses.importing.columns import HEADER_NAMES
from doorpath.addresses.importing.errors import ImportFileError
from doorpath.addresses.importing.rows import RowCollector
from doorpath.addresses.importing.writing import import_rows, refresh_statistics
from doorpath.database import db
from doorpath.organizations.models import Organization
from doorpath.organizations.time_zones import get_country_names

PREVIEW_COUNT = 10

blueprint = Blueprint("address_commands", __name__, cli_group=None)

report_progress = partial(click.echo, err=True)


def _get_organization(organization_id: UUID) -> Organization:
    organization = db.session.get(Organization, organization_id)
    if organization is None:
        raise click.ClickException(f"No organization has the id {organization_id}.")
    return organization


def _parse_columns(columns: tuple[str, ...]) -> dict[str, str]:
    overrides = {}
    for column in columns:
        field, separator, header = column.partition("=")
        field = field.strip().lower().replace("_", "").replace("housenumber", "number")
        if not separator or field not in HEADER_NAMES:
            raise click.BadParameter(
                f"{column!r} is not FIELD=NAME with a FIELD among {', '.join(HEADER_NAMES)}.",
                param_hint="--column",
            )
        overrides[field] = header.strip()
    return overrides


def _parse_country(code: str | None) -> str | None:
    if code is not None and code.upper() not in get_country_names():
        raise click.BadParameter(
            f"{code!r} is not a two-letter country code such as DE.",
            param_hint="--postcode-country",
        )
    return code and code.upper()


def _read_files(collector: RowCollector, paths: tuple[Path, ...], columns: tuple[str, ...]) -> None:
    overrides = _parse_columns(columns)
    try:
        for path in paths:
            collector.read_file(path, overrides)
    except ImportFileError as error:
        raise click.ClickException(f"{error}. Nothing was imported.") from None
    for description in collector.errors:
        click.echo(f"Skipped {description}")
    if unlisted_count := collector.error_count - len(collector.errors):
        click.echo(f"Skipped {unlisted_count:,} more rows")
    if collector.store.row_count == 0:
        raise click.ClickException("No row has a valid address. Nothing was imported.")


@contextmanager
def _pause_garbage_collector() -> Iterator[None]:
    """Rows form no reference cycles, and scanning them for some takes a fifth of an import."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


def _describe_address(address: Address, country: str) -> str:
    position = f"{address.lat}, {address.lng}" if address.position else "no coordinates"
    return f"{format_address(address, country)} ({position})"


@blueprint.cli.command("import-addresses")
@click.argument("organization_id", type=click.UUID)
@click.argument(
    "files", nargs=-1, required=True, type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
@click.option("--dry-run", is_flag=True, help="Show the result and change nothing.")
@click.option(
    "--column",
    "columns",
    multiple=True,
    metavar="FIELD=NAME",
    help=f"Read FIELD from the column NAME; ignore it if NAME is empty. FIELD is one of "
    f"{', '.join(HEADER_NAMES)}.",
)
@click.option(
    "--postcode-country",
    metavar="CODE",
    help="The country whose postcode length applies to rows that coordinates do not place in one.",
)
@_pause_garbage_collector()
def import_addresses(
    organization_id: UUID,
    files: tuple[Path, ...],
    dry_run: bool,
    columns: tuple[str, ...],
    postcode_country: str | None,
) -> None:
    """Import addresses from delimited text, spreadsheets or GeoJSON as draft buildings."""
    organization = _get_organization(organization_id)
    db.session.commit()  # Reading takes long, and needs no open transaction.
    collector = RowCollector(organization, report_progress, _parse_country(postcode_country))
    _read_files(collector, files, columns)

    done_count = new_count = updated_count = unchanged_count = 0
    for plan, row_count in import_rows(organization, collector.store, dry_run):
        if dry_run:
            for building in plan.new_buildings[: max(PREVIEW_COUNT - new_count, 0)]:
                click.echo(f"New: {_describe_address(building.address, organization.country)}")
            for update in plan.updates[: max(PREVIEW_COUNT - updated_count, 0)]:
                click.echo(f"Updated: {_describe_address(update.address, organization.country)}")
        done_count += row_count
        new_count += len(plan.new_buildings)
        updated_count += len(plan.updates)
        unchanged_count += plan.unchanged_count
        report_progress(f"{done_count:,} of {collector.store.row_count:,} rows")
    if not dry_run and new_count + updated_count > 0:
        refresh_statistics()

    merged_count = collector.store.row_count - new_count - updated_count - unchanged_count
    click.echo(
        f"{'Dry run, nothing saved' if dry_run else 'Imported'}: {new_count:,} new, "
        f"{updated_count:,} updated and {unchanged_count:,} unchanged buildings; "
        f"{merged_count:,} rows merged and {collector.error_count:,} skipped."
    )


@blueprint.cli.command("export-organization")
@click.argument("organization_id", type=click.UUID)
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def export_organization(organization_id: UUID, output_directory: Path) -> None:
    """Write all buildings, markers, steps and photos to a new or empty directory."""
    organization = _get_organization(organization_id)
    try:
        if output_directory.exists() and any(output_directory.iterdir()):
            raise click.ClickException(f"{output_directory} is not empty.")
        summary = export.export_organization(organization, output_directory)
    except OSError as error:
        raise click.ClickException(f"The export is incomplete: {error}") from None
    click.echo(
        f"Exported {summary.building_count:,} buildings and {summary.photo_count:,} photos "
        f"to {output_directory}."
    )
    if summary.missing_photo_ids:
        ids = ", ".join(map(str, summary.missing_photo_ids))
        raise click.ClickException(f"MEDIA_DIRECTORY has no file for the photos {ids}.")

"""Turns the rows of a table into addresses with their source ids."""

import csv
from collections.abc import Callable, Hashable, Iterator
from functools import lru_cache
from operator import itemgetter
from pathlib import Path

from doorpath.addresses.address import METERS_PER_DEGREE, Position, measure_distance
from doorpath.addresses.importing.cells import (
    append_state_code,
    check_street,
    join_street,
    read_coordinate,
    read_house_number,
    read_postcode,
    read_source_id,
    read_text,
    split_locality,
)
from doorpath.addresses.importing.columns import (
    AMBIGUOUS_NUMBER_HEADERS,
    HEADER_NAMES,
    ColumnOverrides,
    check_unread_columns,
    normalize_header,
)
from doorpath.addresses.importing.errors import ImportFileError, RowError
from doorpath.addresses.importing.footers import check_not_footer
from doorpath.addresses.importing.postcodes import PostcodeRestorer
from doorpath.addresses.importing.store import Row, RowStore
from doorpath.addresses.importing.tables import Cells, Table, read_tables
from doorpath.addresses.importing.whole_addresses import are_whole_addresses, split_address
from doorpath.addresses.normalization import normalize_house_number, normalize_street
from doorpath.organizations.models import Organization

MAX_REPORTED_ERRORS = 1000
NUMERIC_CELL_TYPES = (int, float)
# A region has this many streets, postcodes or house numbers, in any order.
CACHE_SIZE = 32_768
# Coordinates count as swapped when they are far from the organization and near it if swapped.
SWAPPED_NEAR_METERS = 100_000
SWAPPED_NEAR_DEGREES = SWAPPED_NEAR_METERS / METERS_PER_DEGREE
SWAPPED_FAR_METERS = 500_000


class CoordinateRangeError(RowError):
    pass


def _read_position(lat_cell: object, lng_cell: object) -> tuple[float, float] | tuple[None, None]:
    lat, lng = read_coordinate(lat_cell, "lat"), read_coordinate(lng_cell, "lng")
    if not lat and not lng:  # Geocoders write 0, 0 for "not found".
        return None, None
    if lat is None or lng is None:
        raise RowError("one of the two coordinates is missing", "lat" if lat is None else "lng")
    if abs(lat) > 90:
        raise CoordinateRangeError(f"{lat} is not a latitude between -90 and 90", "lat")
    if abs(lng) > 180:
        raise CoordinateRangeError(f"{lng} is not a longitude between -180 and 180", "lng")
    return lat, lng


def _create_row_reader(
    table: Table, country: str, postcodes: PostcodeRestorer
) -> Callable[[Cells], Row]:
    width = len(table.header.names)
    has_components = "street" in table.header.indexes
    street_field = "street" if has_components else "address"
    number_field = "number" if "number" in table.header.indexes else "address"
    # An absent field reads the padding after the last column.
    indexes = dict.fromkeys(HEADER_NAMES, width) | table.header.indexes
    padding = [""] * (width + 1)
    select_street_cells = itemgetter(*itemgetter("street", "prefix", "type", "direction")(indexes))
    number_index, suffix_index, id_index = itemgetter("number", "suffix", "id")(indexes)
    postcode_index, city_index = indexes["postcode"], indexes["city"]
    lat_index, lng_index = indexes["lat"], indexes["lng"]

    @lru_cache(maxsize=CACHE_SIZE)
    def read_number(number: Hashable, suffix: Hashable) -> tuple[str, str]:
        texts = read_text(number, "number"), read_text(suffix, "suffix")
        house_number = read_house_number(*texts, number_field)
        return house_number, normalize_house_number(house_number)

    @lru_cache(maxsize=CACHE_SIZE)
    def read_street(street_cells: tuple[Hashable, ...]) -> tuple[str, str]:
        street, prefix, street_type, direction = street_cells
        name = check_street(read_text(street, "street"), street_field)
        endings = read_text(street_type, "type"), read_text(direction, "direction")
        full_name = join_street(read_text(prefix, "prefix"), name, *endings)
        return full_name, normalize_street(full_name)

    @lru_cache(maxsize=CACHE_SIZE)
    def read_locality(postcode: Hashable, city: Hashable) -> tuple[str, str]:
        return split_locality(read_postcode(postcode), read_text(city, "city"))

    def read_row(cells: Cells) -> Row:
        if len(cells) > width and not _is_blank(cells[width:]):
            raise RowError(f"it has {len(cells)} cells and the header has {width}")
        cells = [*cells, *padding]
        lat, lng = _read_position(cells[lat_index], cells[lng_index])
        postcode, city = read_locality(cells[postcode_index], cells[city_index])
        if lat is None and not postcode and not city:
            check_not_footer(read_text(cells[indexes[street_field]], street_field), street_field)
        number = cells[number_index]
        if has_components:
            street, street_key = read_street(select_street_cells(cells))
        else:
            text = read_text(cells[indexes["address"]], "address")
            parts = split_address(text, read_text(number, "number"), country)
            street, street_key = read_street((parts.street, *select_street_cells(cells)[1:]))
            number = parts.house_number
            postcode, city = read_locality(postcode or parts.postcode, city or parts.city)
        if postcode.isdecimal():
            if lat is None and isinstance(cells[postcode_index], NUMERIC_CELL_TYPES):
                postcode = postcodes.pad_numeric_cell(postcode)
            postcode = postcodes.restore_zeros(postcode, city, lat, lng)
        elif not postcode and lat is None:  # Only the state tells two cities of one name apart.
            city = append_state_code(city, read_text(cells[indexes["state"]], "state"))
        number, number_key = read_number(number, cells[suffix_index])
        fields = street, number, postcode, city, lat, lng
        return street_key, number_key, read_source_id(cells[id_index]), fields

    return read_row


def _is_blank(cells: Cells) -> bool:
    return all(cell is None or not str(cell).strip(" \t\xa0\x1a") for cell in cells)


def _describe_error(table: Table, row_number: int, error: RowError) -> str:
    location = f"{table.name}, {table.row_noun} {row_number}"
    if error.field in table.header.indexes:
        location += f", column {table.header.names[table.header.indexes[error.field]]}"
    return f"{location}: {error}"


class RowCollector:
    """Reads files completely, so that a refused file stops the import before any write."""

    def __init__(
        self,
        organization: Organization,
        report: Callable[[str], None],
        postcode_country: str | None = None,
    ) -> None:
        self.organization = organization
        self.postcode_country = postcode_country
        self.centre = Position(organization.default_lat, organization.default_lng)
        self.report = report
        self.store = RowStore()
        self.error_count = 0
        self.errors: list[str] = []

    def read_file(self, path: Path, overrides: ColumnOverrides) -> None:
        try:
            for table in read_tables(path, overrides):
                names, indexes = table.header.names, table.header.indexes
                columns = ", ".join(f"{field}={names[index]}" for field, index in indexes.items())
                self.report(f"Reading {table.name} with the columns {columns}")
                check_unread_columns(table.header, overrides)
                streets: set[str] = set()
                self.store.add_rows(self._read_table(table, streets))
                if "street" in indexes and "number" not in overrides:
                    self._check_number_column(table, streets)
        except (ImportFileError, OSError, UnicodeError, csv.Error) as error:
            raise ImportFileError(f"{path}: {error}") from None

    def _read_table(self, table: Table, streets: set[str]) -> Iterator[Row]:
        """Yield the valid rows and add their streets to `streets`."""
        postcodes = PostcodeRestorer(self.organization.country, self.postcode_country)
        read_row = _create_row_reader(table, self.organization.country, postcodes)
        located_count, out_of_range_count = 0, 0
        for row_number, cells in enumerate(table.rows, table.first_row_number):
            try:
                if isinstance(cells, RowError):
                    raise cells
                row = read_row(cells)
                street, _, _, _, lat, lng = row[-1]
                if lat is not None and lng is not None:
                    self._check_axis_order(lat, lng, is_first=located_count == 0)
                    located_count += 1
            except RowError as error:
                out_of_range_count += isinstance(error, CoordinateRangeError)
                if isinstance(cells, RowError) or not (
                    _is_blank(cells) or list(cells) == table.header.names
                ):
                    self._add_error(_describe_error(table, row_number, error))
                continue
            streets.add(street)
            yield row
        postcodes.check_cities()
        if out_of_range_count > located_count:
            raise ImportFileError(
                "the coordinates are projected or swapped: most are not WGS 84 degrees. Convert "
                "them to EPSG:4326, or import without them with --column lat= --column lng="
            )

    def _check_number_column(self, table: Table, streets: set[str]) -> None:
        names, indexes = table.header.names, table.header.indexes
        street, number = names[indexes["street"]], names[indexes["number"]]
        if normalize_header(number) in AMBIGUOUS_NUMBER_HEADERS and are_whole_addresses(
            streets, self.organization.country
        ):
            raise ImportFileError(
                f"the column {street!r} already has house numbers. Ignore the column {number!r} "
                "with --column number=, or confirm it with --column number=NAME"
            )

    def _add_error(self, description: str) -> None:
        self.error_count += 1
        if len(self.errors) < MAX_REPORTED_ERRORS:
            self.errors.append(description)

    def _check_axis_order(self, lat: float, lng: float, *, is_first: bool) -> None:
        """Refuse the file if its first position is swapped, and the row if a later one is."""
        centre = self.centre
        if abs(lng - centre.lat) > SWAPPED_NEAR_DEGREES:
            return
        distance = measure_distance(centre, Position(lat, lng)) or 0
        swapped_distance = measure_distance(centre, Position(lng, lat)) or 0
        if distance > SWAPPED_FAR_METERS and swapped_distance < SWAPPED_NEAR_METERS:
            message = (
                f"latitude and longitude are swapped: lat={lat}, lng={lng} is "
                f"{distance / 1000:.0f} km from the organization's map centre"
            )
            if is_first:
                raise ImportFileError(
                    f"{message}. Name the columns with --column lat=NAME --column lng=NAME"
                )
            raise RowError(message, "lat")

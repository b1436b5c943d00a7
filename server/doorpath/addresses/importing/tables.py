"""Reads delimited text, spreadsheets and GeoJSON as tables with a header."""

import csv
import math
import re
import zipfile
from collections.abc import Iterator, Sequence
from itertools import chain, islice
from pathlib import Path
from typing import NamedTuple, TextIO

import charset_normalizer
from python_calamine import CalamineError, CalamineWorkbook

from doorpath.addresses.importing import geojson
from doorpath.addresses.importing.columns import (
    HEADER_SEARCH_ROW_COUNT,
    ColumnOverrides,
    Header,
    explain_missing_header,
    find_header,
)
from doorpath.addresses.importing.errors import ImportFileError, RowError

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 300 * MEGABYTE
MAX_ROW_COUNT = 2_000_000

CODECS = {"utf_16": "utf_16", "utf_8": "utf_8_sig", "cp1252": "cp1252"}
DELIMITERS = ",;\t|"
SPREADSHEET_SUFFIXES = {".xlsx", ".xlsm", ".xls", ".ods"}
GEOJSON_SUFFIXES = {".geojson", ".geojsonl", ".json", ".ndjson"}

# Bytes that decode as Windows-1252 although no Western text has them: a Cyrillic or Greek word,
# a Central European letter inside a word, or UTF-8 in a file that is not UTF-8 throughout.
_OTHER_ENCODING_PATTERN = re.compile(
    rb"[\xc0-\xff]{5}|[\xb1\xb3\xb9\xbf](?<=[a-zA-Z].)[a-z]|\xc3[\x80-\xbf]"
)

Cells = Sequence[object]


class Table(NamedTuple):
    name: str
    header: Header
    rows: Iterator[Cells | RowError]
    """The rows below the header. A row that cannot be split into cells is a `RowError`."""
    row_noun: str = "row"
    first_row_number: int = 1


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportFileError(f"one import takes at most {MAX_ROW_COUNT:,} rows; split the data")


def _check_size(byte_count: int, description: str) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise ImportFileError(
            f"{description} is {byte_count // MEGABYTE} MB and the limit is "
            f"{MAX_FILE_BYTES // MEGABYTE} MB; split the file"
        )


def _detect_encoding(content: bytes) -> str:
    """Return the first of `CODECS` that decodes `content`.

    The library's own ranking rates how much a text looks like prose. On tables it can prefer
    Windows-1252 for valid UTF-8.
    """
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=list(CODECS), threshold=math.inf, preemptive_behaviour=False
    )
    names = {name for match in matches for name in match.could_be_from_charset}
    codec = next((codec for name, codec in CODECS.items() if name in names), None)
    if codec is None or (codec == "cp1252" and _OTHER_ENCODING_PATTERN.search(content)):
        raise ImportFileError("this is not UTF-8, UTF-16 or Windows-1252 text; save it as UTF-8")
    return codec


def _split_rows(file: TextIO, delimiter: str) -> Iterator[Cells | RowError]:
    file.seek(0)
    reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = 0
    while True:
        try:
            for cells in reader:
                line_number = reader.line_num
                yield cells
            return
        except csv.Error as error:
            if reader.line_num > line_number + 1:
                raise ImportFileError(
                    f"the quotation mark in line {line_number + 1} is not closed ({error})"
                ) from None
            line_number = reader.line_num
            yield RowError(f"a quotation mark is misplaced or a cell is too long ({error})")


def _sample_rows(file: TextIO, delimiter: str) -> list[Cells]:
    file.seek(0)
    lines = (line[: csv.field_size_limit()] for line in islice(file, HEADER_SEARCH_ROW_COUNT))
    return list(csv.reader(lines, delimiter=delimiter, skipinitialspace=True))


def _read_delimited(path: Path, overrides: ColumnOverrides) -> Iterator[Table]:
    content = path.read_bytes()
    check_row_count(content.count(b"\n") - HEADER_SEARCH_ROW_COUNT)
    encoding = _detect_encoding(content)
    del content
    with path.open(encoding=encoding, newline="") as file:
        samples = {delimiter: _sample_rows(file, delimiter) for delimiter in DELIMITERS}
        headers = {
            delimiter: header
            for delimiter, rows in samples.items()
            if (header := find_header(rows, overrides))
        }
        if not headers:
            widest = max(samples.values(), key=lambda rows: len(max(rows, key=len, default=())))
            raise explain_missing_header(widest, overrides)
        delimiter = max(headers, key=lambda d: (len(headers[d].indexes), len(headers[d].names)))
        header = headers[delimiter]
        if any("\0" in name for name in header.names):
            raise ImportFileError("this is UTF-16 without a byte order mark; save it as UTF-8")
        if len(header.names) == 1:
            delimiter = "\t"  # The commas in a single column are part of the address.
        rows = islice(_split_rows(file, delimiter), header.row_index + 1, None)
        yield Table(path.name, header, rows, first_row_number=header.row_index + 2)


def _read_spreadsheet(path: Path, overrides: ColumnOverrides) -> Iterator[Table]:
    """Yield every sheet that has an address header."""
    if zipfile.is_zipfile(path):
        with zipfile.ZipFile(path) as archive:
            _check_size(sum(item.file_size for item in archive.infolist()), "the unpacked file")
    samples, has_table = [], False
    with CalamineWorkbook.from_path(path) as workbook:
        for sheet_name in workbook.sheet_names:
            sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
            rows = sheet.iter_rows() if sheet.height else iter(())
            sample = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
            samples += sample
            if header := find_header(sample, overrides):
                has_table = True
                body = chain(sample[header.row_index + 1 :], rows)
                name = f"{path.name} ({sheet_name})"
                yield Table(name, header, body, first_row_number=header.row_index + 2)
    if not has_table:
        raise explain_missing_header(samples, overrides)


def _read_geojson(path: Path, overrides: ColumnOverrides) -> Iterator[Table]:
    encoding = _detect_encoding(path.read_bytes())
    names = geojson.list_columns(path, encoding)
    header = find_header([names], overrides)
    if header is None:
        raise explain_missing_header([names], overrides)
    yield Table(path.name, header, geojson.read_rows(path, encoding, names), row_noun="feature")


def read_tables(path: Path, overrides: ColumnOverrides) -> Iterator[Table]:
    """Yield the tables of the file. Read each table's rows before taking the next table."""
    _check_size(path.stat().st_size, "the file")
    suffix = path.suffix.lower()
    if suffix in SPREADSHEET_SUFFIXES:
        try:
            yield from _read_spreadsheet(path, overrides)
        except (CalamineError, zipfile.BadZipFile) as error:
            raise ImportFileError(f"this is not a readable {suffix} file ({error})") from None
    elif suffix in GEOJSON_SUFFIXES:
        yield from _read_geojson(path, overrides)
    elif zipfile.is_zipfile(path):
        raise ImportFileError("this is a ZIP archive; unpack it, or give a workbook the name .xlsx")
    else:
        yield from _read_delimited(path, overrides)

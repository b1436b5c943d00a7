"""Identifies the header row of a table and the column of each address field."""

import re
import shlex
from collections.abc import Mapping, Sequence
from typing import NamedTuple

from anyascii import anyascii

from doorpath.addresses.importing.errors import ImportFileError

HEADER_SEARCH_ROW_COUNT = 30

# The headers of each field as `normalize_header` spells them, in order of preference.
HEADER_NAMES = {
    "street": "street streetname addrstreet road roadname thoroughfare strasse strassenname "
    "straat straatnaam openbareruimte rue voie nomvoie voienom katu kadunnimi gata calle via "
    "ulica ulitsa stname",
    "prefix": "streetprefix predirection predirectional predir stpredir tipovia tipodevia typevoie",
    "type": "streettype streetsuffix posttype sttype stpostyp",
    "direction": "postdirection postdirectional postdir stposdir",
    "number": "housenumber addrhousenumber houseno housenr housenum streetnumber streetno "
    "buildingnumber hausnummer hausnr hnr huisnummer huisnr husnr talonumero osoitenumero "
    "number numero nummer numer house dom nr no num",
    "suffix": "housenumbersuffix numbersuffix hausnummerzusatz hausnummernzusatz huisletter "
    "suffixe rep bokst adz hausnrzusatz hnrzusatz huisnummertoevoeging toevoeging",
    "address": "address fulladdress formattedaddress streetaddress deliveryaddress addressline1 "
    "address1 addrfull adresse anschrift adres adress osoite katuosoite direccion indirizzo",
    "postcode": "postcode postalcode addrpostcode zip zipcode plz postleitzahl codepostal cp "
    "postinumero postnummer postnr codigopostal cap kodpocztowy indeks",
    "city": "city addrcity town locality municipality suburb ort stadt ville commune nomcommune "
    "communenom woonplaats plaats kaupunki postitoimipaikka kunta ciudad citta comune miasto "
    "miejscowosc gorod plzort",
    "state": "state province",
    "lat": "lat latitude latwgs84 breitengrad breedtegraad leveysaste latitud shirota y",
    "lng": "lng lon long longitude lonwgs84 longwgs84 langengrad lengtegraad pituusaste "
    "longitud dolgota x",
    "id": "sourceid addressid id cleinterop",
}

# Header words that can mean a field and can mean something else, as "Suffix" does.
AMBIGUOUS_HEADER_WORDS = {
    "suffix": {"suffix", "zusatz", "letter"},
    "postcode": {"postcode", "postal", "zip", "zipcode", "plz"},
    "city": {"city", "town", "ort", "stadt", "ville"},
}
# These headers also name a column of row numbers or phone numbers.
AMBIGUOUS_NUMBER_HEADERS = {"number", "numero", "nummer", "numer", "nr", "no", "num"}

_WORD_PATTERN = re.compile(r"[A-Z]?[a-z]+|[A-Z]+(?![a-z])")
_NOTE_PATTERN = re.compile(r"(?<=\w)\s*[(\[].*[)\]]")
_NON_ALPHANUMERIC_PATTERN = re.compile(r"[^a-z0-9]")
_NUMERIC_PATTERN = re.compile(r"-?\d+([.,]\d+)?|.*\d \w.*|.*\w \d.*")

ColumnOverrides = Mapping[str, str]
"""Maps a field to the header of its column, or to "" to ignore the field."""


class Header(NamedTuple):
    row_index: int
    names: list[str]
    indexes: dict[str, int]
    """The column index of each field that the table has."""


def normalize_header(name: str) -> str:
    """Ignore case, punctuation, diacritics and a note in brackets, as in "Latitude (WGS 84)"."""
    return _NON_ALPHANUMERIC_PATTERN.sub("", anyascii(_NOTE_PATTERN.sub("", name)).lower())


def _find_column(names: list[str], header: str) -> int | None:
    if header in names:
        return names.index(header)
    keys = [normalize_header(name) for name in names]
    return keys.index(key) if (key := normalize_header(header)) and key in keys else None


def _map_columns(names: list[str], overrides: ColumnOverrides) -> dict[str, int] | None:
    """Return the column of each field, or None when `names` is not the header of addresses."""
    indexes = {}
    for field, header in overrides.items():
        if header:
            index = _find_column(names, header)
            if index is None:
                return None
            indexes[field] = index
    keys = ["" if i in indexes.values() else normalize_header(name) for i, name in enumerate(names)]
    for field, headers in HEADER_NAMES.items():
        known = [keys.index(header) for header in headers.split() if header in keys]
        if known and field not in overrides:
            indexes[field] = known[0]

    if overrides.get("address") and not overrides.get("street"):
        indexes.pop("street", None)
        if not overrides.get("number"):
            indexes.pop("number", None)
    if "street" in indexes and "number" in indexes:
        indexes.pop("address", None)
    elif "street" in indexes:
        street_index = indexes.pop("street")
        if "address" not in indexes or overrides.get("street"):
            indexes["address"] = street_index
    return indexes if "street" in indexes or "address" in indexes else None


def find_header(rows: Sequence[Sequence[object]], overrides: ColumnOverrides) -> Header | None:
    """Return the row among `rows` that names the most fields. A title above it is skipped."""
    headers = []
    for row_index, row in enumerate(rows):
        names = [str(cell).strip("\ufeff \xa0") for cell in row]
        if indexes := _map_columns(names, overrides):
            headers.append(Header(row_index, names, indexes))
    return max(headers, key=lambda header: len(header.indexes), default=None)


def check_unread_columns(header: Header, overrides: ColumnOverrides) -> None:
    """Refuse to ignore a column that may be all that tells two buildings apart."""
    # Coordinates tell localities apart, but not 83 from 83a.
    fields = ["suffix"] if "lat" in header.indexes else list(AMBIGUOUS_HEADER_WORDS)
    for index, name in enumerate(header.names):
        if index in header.indexes.values():
            continue
        words = {word.lower() for word in _WORD_PATTERN.findall(name)}
        for field in fields:
            is_decided = field in header.indexes or field in overrides
            if not is_decided and words & AMBIGUOUS_HEADER_WORDS[field]:
                raise ImportFileError(
                    f"the column {name!r} may be part of the address. Read it with "
                    f"--column {field}={shlex.quote(name)}, or ignore it with --column {field}="
                )


def explain_missing_header(
    rows: Sequence[Sequence[object]], overrides: ColumnOverrides
) -> ImportFileError:
    filled_rows = [[text for cell in row if (text := str(cell).strip())] for row in rows]
    widest = max(filled_rows, key=len, default=[])
    if not widest:
        return ImportFileError("the file is empty")
    columns = ", ".join(repr(name[:40]) for name in widest[:40])
    if any(_NUMERIC_PATTERN.fullmatch(name) for name in widest) and not any(
        normalize_header(name).startswith(("addres", "column", "field")) for name in widest
    ):
        return ImportFileError(
            f"the header row is missing; the table starts with {columns}. "
            "Add a first row that names the columns, such as street, number, postcode, city"
        )
    for field, header in overrides.items():
        if header and _find_column(widest, header) is None:
            return ImportFileError(f"--column {field}={header} names no column of {columns}")
    return ImportFileError(
        f"the address column cannot be identified among {columns}. Name it with "
        "--column address=NAME, or with --column street=NAME --column number=NAME"
    )

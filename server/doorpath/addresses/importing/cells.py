"""Converts cell values to address fields. Equal values share one string, which saves memory."""

import math
import re
from datetime import date, time, timedelta
from functools import lru_cache

from doorpath.addresses.importing.errors import RowError
from doorpath.addresses.normalization import (
    CACHE_SIZE,
    clean_text,
    normalize_house_number,
    normalize_street,
    split_words,
)
from doorpath.addresses.units import extract_unit

MAX_LENGTHS = {
    "street": 200,
    "prefix": 30,
    "type": 30,
    "direction": 30,
    "number": 60,
    "suffix": 20,
    "address": 300,
    "postcode": 20,
    "city": 100,
    "state": 100,
    "id": 200,
}

_MISSING_VALUES = frozenset({"", "-", "n/a", "#n/a", "null", "none", "nan", "\\n"})
_TEXT_GUARD_PATTERN = re.compile(r"""="(.*)"|'(\d.*)|(\d+)\.0""")
_MONTH = "(jan|feb|mar|mrz|apr|may|mai|jun|jul|aug|sep|oct|okt|nov|dec|dez)"
_DATE_PATTERN = re.compile(
    r"\d{1,2}[./]\d{1,2}[./]\d{4}|\d{4}-\d\d-\d\d\b.*"
    rf"|\d\d?(-|\. ){_MONTH}|{_MONTH}[- ]\d\d",
    re.IGNORECASE,
)
_REMARK_PATTERN = re.compile(r"(?<=\w), ?[^\W\d]{4,}\D*$")
_POSTCODE_AND_CITY_PATTERN = re.compile(r"(\d{4,5}) (\D{3,})")
# A space after three digits belongs to the postcode, as in India's "110 001".
_GROUPED_POSTCODE_PATTERN = re.compile(r"\d{1,3}([,.'’]\d{3})+|[1-9]\d?( \d{3})+")
# "98,100" is two neighbouring houses.
_GROUPED_NUMBER_PATTERN = re.compile(r"(?!9\d,10\d)[1-9]\d?[,. '’]\d{3}")
_STATE_CODE_PATTERN = re.compile(r"[A-Z]{2}")
_DATE_MESSAGE = "is a date; format the column as text and enter the value again"


def _convert_to_text(value: object, field: str) -> str:
    if isinstance(value, date | time | timedelta):
        raise RowError(f"'{value}' {_DATE_MESSAGE}", field)
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value)


@lru_cache(maxsize=CACHE_SIZE)
def _clean_cell(text: str, field: str) -> str:
    if len(text) > MAX_LENGTHS[field]:
        raise RowError(f"the value has more than {MAX_LENGTHS[field]} characters", field)
    text = clean_text(text)
    if match := _TEXT_GUARD_PATTERN.fullmatch(text):
        text = match[match.lastindex or 0]
    return "" if text.lower() in _MISSING_VALUES else text


def read_text(value: object, field: str) -> str:
    return _clean_cell(value if isinstance(value, str) else _convert_to_text(value, field), field)


def read_source_id(value: object) -> str:
    """Return the id without the cleaning of other cells: ids are unique, so caching cannot help."""
    text = (value if isinstance(value, str) else _convert_to_text(value, "id")).strip()
    return text if len(text) <= MAX_LENGTHS["id"] and text.isprintable() else ""


def read_postcode(value: object) -> str:
    """Return the postcode without the thousands separator of a number format, as in "10,115"."""
    text = read_text(value, "postcode")
    return re.sub(r"\D", "", text) if _GROUPED_POSTCODE_PATTERN.fullmatch(text) else text


def split_locality(postcode: str, city: str) -> tuple[str, str]:
    """Return the postcode and the city, also when `city` holds both, as in "01067 Aubach"."""
    match = None if postcode else _POSTCODE_AND_CITY_PATTERN.fullmatch(city)
    return (match[1], match[2]) if match else (postcode, city)


def append_state_code(city: str, state: str) -> str:
    """Return "Springfield IL". Any other value than a code is left out: it can be a status."""
    return f"{city} {state}" if city and _STATE_CODE_PATTERN.fullmatch(state) else city


def _list_keys(text: str) -> list[str]:
    return [word.canonical for word in split_words(text)]


def join_street(prefix: str, name: str, *endings: str) -> str:
    """Join "N", "Main" and "St", leaving out a part that `name` already has."""
    if not prefix and not any(endings):
        return name
    # The "North" of "N North Ave" and the "St" of "St Marks St" belong to the name.
    keys = _list_keys(name)
    has_prefix = len(keys) > 1 and keys[:1] == _list_keys(prefix)
    missing = [ending for ending in endings if not set(_list_keys(ending)) <= set(keys[1:])]
    return " ".join(filter(None, ("" if has_prefix else prefix, name, *missing)))


def check_street(street: str, field: str) -> str:
    if not normalize_street(street):
        raise RowError("the street is missing", field)
    return street


def read_house_number(number: str, suffix: str, field: str) -> str:
    """Return the house number with its suffix and without a unit or a remark such as ", rear"."""
    if _DATE_PATTERN.fullmatch(number):
        raise RowError(f"{number!r} {_DATE_MESSAGE}", field)
    if field == "number" and _GROUPED_NUMBER_PATTERN.fullmatch(number):
        raise RowError(
            f"{number!r} has a thousands separator or is two numbers; "
            "remove the separator, or write a range with a hyphen",
            field,
        )
    if not any(character.isdigit() for character in normalize_house_number(number)):
        raise RowError(f"{number!r} has no digit" if number else "the number is missing", field)
    separator = "-" if suffix[:1].isdigit() else " " if len(suffix) > 1 else ""
    return _REMARK_PATTERN.sub("", extract_unit(number)[0]) + separator + suffix


def read_coordinate(value: object, field: str) -> float | None:
    if value is None or value == "":
        return None
    try:
        coordinate = float(str(value).replace(",", "."))
    except ValueError:
        text = clean_text(str(value)).lstrip("'").rstrip("°")
        if text.lower() in _MISSING_VALUES:
            return None
        if text != value:
            return read_coordinate(text, field)
        raise RowError(f"{text[:40]!r} is not a number in decimal degrees", field) from None
    return None if math.isnan(coordinate) else coordinate

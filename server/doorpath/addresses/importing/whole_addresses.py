"""Cells that hold a whole address, not only a street name."""

import re
from collections.abc import Collection

from doorpath.addresses.importing.errors import RowError
from doorpath.addresses.normalization import normalize_house_number, split_words
from doorpath.addresses.parser import parse_address
from doorpath.addresses.parts import TypedParts, extract_parts
from doorpath.addresses.vocabulary import (
    DIRECTIONS,
    NUMBER_FIRST_COUNTRIES,
    POST_BOX_NAMES,
    UNIT_KEYWORDS,
)

MIN_WHOLE_ADDRESS_SHARE = 0.8

_DIGIT_PATTERN = re.compile(r"\d")
_LEADING_POSTCODE_PATTERN = re.compile(r"\d{5} \D+")
_STATE_CODE_PATTERN = re.compile(r".* [A-Z]{2}")


def _ends_with_state_code(parts: TypedParts) -> bool:
    """Detect "1 Broadway New York NY 10004", where nothing marks the end of the street."""
    if parts.city or not parts.postcode or not _STATE_CODE_PATTERN.fullmatch(parts.street):
        return False
    last_word = split_words(parts.street)[-1]
    return not last_word.is_generic and last_word.canonical not in DIRECTIONS


def split_address(text: str, number: str, country: str) -> TypedParts:
    """Divide `text` into parts. `number` is the row's house number cell, or ""."""
    parts = extract_parts(parse_address(text, country))
    name = "".join(word.folded for word in split_words(parts.street))
    is_locality = (
        country not in NUMBER_FIRST_COUNTRIES
        and not parts.postcode
        and _LEADING_POSTCODE_PATTERN.fullmatch(text)
    )
    if name in UNIT_KEYWORDS or name in POST_BOX_NAMES or is_locality:
        raise RowError(f"{text!r} has no street", "address")
    if _ends_with_state_code(parts):
        raise RowError(f"{text!r} needs a comma between the street and the city", "address")
    number_keys = {normalize_house_number(value) for value in (number, parts.house_number) if value}
    if len(number_keys) > 1:
        raise RowError(
            f"{number!r} is not the house number in {text!r}; ignore the column with "
            "--column number=, or read the address as a name with --column street=NAME",
            "number",
        )
    return parts._replace(house_number=number or parts.house_number)


def _has_house_number(street: str, country: str) -> bool:
    """Return True for "100 Main St", and False for "5 Avenue" and "West 23 Street"."""
    parts = extract_parts(parse_address(street, country))
    return bool(parts.house_number) and any(
        not word.is_generic and word.canonical not in DIRECTIONS
        for word in split_words(parts.street)
    )


def are_whole_addresses(streets: Collection[str], country: str) -> bool:
    """Return whether nearly all of the distinct `streets` include a house number."""
    min_count = max(MIN_WHOLE_ADDRESS_SHARE * len(streets), 1)
    numbered = [street for street in streets if _DIGIT_PATTERN.search(street)]
    return (
        len(numbered) >= min_count
        and sum(_has_house_number(street, country) for street in numbered) >= min_count
    )

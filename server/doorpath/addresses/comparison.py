"""How well a stored building fits one reading of typed text. Search and matching share this."""

from enum import IntEnum
from typing import NamedTuple

from doorpath.addresses.cities import get_city_aliases
from doorpath.addresses.house_numbers import HouseNumber
from doorpath.addresses.locality import LocalityFit, TypedLocality, compare_locality, is_city_named
from doorpath.addresses.normalization import Token, Word, get_city_word
from doorpath.addresses.parser import ParsedAddress, Reading
from doorpath.addresses.sql import AnyRow
from doorpath.addresses.units import is_unit_listed
from doorpath.addresses.vocabulary import DIRECTIONS, LEGAL_FORMS, PARTICLES


class NumberFit(IntEnum):
    """How a record's house number compares with the typed one, best first."""

    EXACT = 0
    WITH_UNIT = 1
    """The typed number is the record's, followed by one of its units."""
    UNLISTED_UNIT = 2
    """The typed number is the record's with a suffix: "83a" for the record "83"."""
    DIFFERENT = 3


class Boundary(IntEnum):
    """Whether the words next to the matched street can belong to its name, best first."""

    CLEAR = 0
    UNCLEAR = 1
    """As for the record "Landstraße 3" and the text "Untere Landstraße 3"."""
    INSIDE_NAME = 2
    """As for the record "7th Avenue" and the text "7th Avenue South"."""


class Comparison(NamedTuple):
    number: NumberFit
    locality: LocalityFit
    boundary: Boundary
    unit: str | None

    @property
    def is_same_number(self) -> bool:
        return self.number <= NumberFit.WITH_UNIT

    @property
    def is_exact(self) -> bool:
        """Whether the text names this record, given that the street keys are equal."""
        return (
            self.is_same_number
            and self.locality <= LocalityFit.COMPATIBLE
            and self.boundary is Boundary.CLEAR
        )


def _compare_number(numbers: list[HouseNumber], row: AnyRow) -> tuple[NumberFit, str | None]:
    if not numbers:
        return NumberFit.EXACT, None
    number = next((number for number in numbers if number.key == row.number_key), None)
    if number is None:
        return NumberFit.DIFFERENT, None
    if number.unit is None:
        return NumberFit.EXACT, None
    if number.needs_listed_unit and not is_unit_listed(number.unit, row.unit_ranges or ""):
        return NumberFit.UNLISTED_UNIT, number.unit
    return NumberFit.WITH_UNIT, number.unit


def _ends_street_name(word: Word) -> bool:
    return word.is_street_type or word.canonical in DIRECTIONS


def _check_street_start(reading: Reading, names_city: bool) -> Boundary:
    if not reading.has_adjacent_leading or not reading.layout.is_street_first:
        return Boundary.CLEAR
    previous = reading.leading[-1]
    if previous.word.folded in LEGAL_FORMS or names_city or reading.street[0].is_set_apart:
        return Boundary.CLEAR
    is_hyphenated = reading.street[0].separator == "-"
    # As for the record "2e Hugostraat 5" and the text "1e Hugostraat 5".
    tokens = reading.leading + reading.street
    first, second, *_ = tokens
    is_ordinal = len(reading.leading) <= 2 and first.is_number and not second.separator
    is_number_word = not previous.is_number and previous.word.canonical.isdigit()
    # As for the record "Rue du Moulin 9" and the text "Rue Haute du Moulin 9".
    segment_start = tokens[reading.layout.street_range.start]
    lacks_type = segment_start.word.is_street_type and reading.words[0].folded in PARTICLES
    is_inside_name = (
        is_hyphenated or is_ordinal or is_number_word or lacks_type or previous.word.is_generic
    )
    return Boundary.INSIDE_NAME if is_inside_name else Boundary.UNCLEAR


def _starts_locality(tokens: list[Token]) -> bool:
    """Return whether `tokens` start with a comma or a postcode such as "10115" or "SW2 4JE"."""
    first = tokens[0]
    is_alphanumeric = len(tokens) > 1 and tokens[1].is_number and tokens[1].separator == ""
    is_long_number = first.is_number and len(first.word.folded) > 3
    return "," in first.separator or is_alphanumeric or is_long_number


def _check_street_end(reading: Reading, names_city: bool) -> Boundary:
    if not reading.trailing or reading.layout.is_street_first or names_city:
        return Boundary.CLEAR
    if _starts_locality(reading.trailing):
        return Boundary.CLEAR
    following = reading.trailing[0]
    dropped = reading.trailing[: len(reading.layout.street_range) - len(reading.street)]
    # "St" before another word is "Saint", as in the city "St Louis".
    dropped_words = [token.word for token in dropped[:-1] if token.word.canonical != "st"]
    dropped_words += [token.word for token in dropped[-1:]]
    if following.separator == "-" or any(map(_ends_street_name, dropped_words[:1])):
        return Boundary.INSIDE_NAME
    if following.is_set_apart:
        return Boundary.CLEAR
    words = reading.words
    if all(word.canonical in DIRECTIONS for word in words):
        return Boundary.INSIDE_NAME
    is_complete = _ends_street_name(words[-1]) and any(word.is_street_type for word in words)
    if is_complete and not following.is_number and following.word.canonical != "st":
        return Boundary.CLEAR
    has_street_type = any(word.is_street_type for word in dropped_words)
    return Boundary.INSIDE_NAME if has_street_type else Boundary.UNCLEAR


def _check_boundary(reading: Reading, locality: TypedLocality, city_key: str) -> Boundary:
    if not reading.leading and not reading.trailing:
        return Boundary.CLEAR
    names = {city_key, *get_city_aliases(city_key)} if is_city_named(locality, city_key) else set()
    city_precedes = bool(reading.leading) and any(
        name.rpartition(" ")[2] == get_city_word(reading.leading[-1]) for name in names
    )
    city_follows = bool(reading.trailing) and any(
        name.partition(" ")[0] == get_city_word(reading.trailing[0]) for name in names
    )
    return max(
        _check_street_start(reading, city_precedes), _check_street_end(reading, city_follows)
    )


def compare_record(
    parsed: ParsedAddress, reading: Reading, locality: TypedLocality, row: AnyRow
) -> Comparison:
    """Compare `row`, a building from `candidates.py`, in everything but the street name."""
    number_fit, implied_unit = _compare_number(reading.layout.numbers, row)
    return Comparison(
        number=number_fit,
        locality=compare_locality(locality, row.postcode_key, row.city_key),
        boundary=_check_boundary(reading, locality, row.city_key),
        unit=" ".join(filter(None, (implied_unit, parsed.unit))) or None,
    )

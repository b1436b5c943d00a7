"""Divides address text into its parts when no record is available to decide."""

from typing import NamedTuple

from doorpath.addresses.house_numbers import HouseNumber, get_source_text
from doorpath.addresses.locality import read_locality
from doorpath.addresses.normalization import Token
from doorpath.addresses.parser import ParsedAddress, Reading
from doorpath.addresses.vocabulary import DIRECTIONS, LEGAL_FORMS


class TypedParts(NamedTuple):
    street: str = ""
    house_number: str = ""
    postcode: str = ""
    city: str = ""
    unit: str | None = None


def _is_route_number(street: list[Token], index: int) -> bool:
    """Tell the number in "County Road 4" from the unit in "Church St 4B"."""
    has_letter = index + 1 < len(street) and street[index + 1].separator == ""
    is_highway = street[index - 1].word.canonical in ("hwy", "rte")
    is_short_number = street[index].is_number and len(street[index].word.folded) <= 3
    return is_short_number and (is_highway or not has_letter)


def _find_street_end(street: list[Token]) -> int:
    """Return where the locality starts in "Main St New York" or "Rue Haute 75005 Paris"."""
    has_name = False
    for index, token in enumerate(street):
        if token.is_number and len(token.word.folded) >= 5 and has_name:
            return index
        if token.word.is_street_type and has_name and not street[0].word.is_street_type:
            end = index + 1
            while end < len(street) and (
                street[end].word.is_street_type
                or street[end].word.canonical in DIRECTIONS
                or _is_route_number(street, end)
            ):
                end += 1
            return end
        has_name = has_name or not token.word.is_generic
    return len(street)


def _find_street_start(street: list[Token]) -> int:
    """Return where the street starts in "Acme GmbH Lindenhof"."""
    names = enumerate(street[:-1], start=1)
    return max((end for end, token in names if token.word.folded in LEGAL_FORMS), default=0)


def _select_reading(parsed: ParsedAddress) -> Reading:
    layout = parsed.readings[0].layout
    readings = [reading for reading in parsed.readings if reading.layout is layout]
    street = readings[0].street
    is_street_first = layout.is_street_first
    expected = (
        street[_find_street_start(street) :]
        if is_street_first
        else street[: _find_street_end(street)]
    )
    return next((reading for reading in readings if reading.street == expected), readings[0])


def _select_house_number(numbers: list[HouseNumber]) -> HouseNumber:
    """Return the shortest reading whose remainder is certainly a unit."""
    return [number for number in numbers if not number.needs_listed_unit][-1]


def _get_street_text(text: str, street: list[Token]) -> str:
    """Return the street with the period of a final abbreviation."""
    return get_source_text(text, street) + ("." if text.startswith(".", street[-1].end) else "")


def _get_city_text(text: str, tokens: list[Token]) -> str:
    city = tokens[:1]
    for token in tokens[1:]:
        if "," in token.separator or token.start - city[-1].end > len(token.separator):
            break
        city.append(token)
    return get_source_text(text, city)


def extract_parts(parsed: ParsedAddress, reading: Reading | None = None) -> TypedParts:
    """Return the parts of `reading`, by default the most plausible one, as they were typed."""
    if not parsed.readings:
        return TypedParts(unit=parsed.unit)
    reading = reading or _select_reading(parsed)
    locality = read_locality(parsed, reading)
    number = _select_house_number(reading.layout.numbers) if reading.layout.numbers else None
    return TypedParts(
        street=_get_street_text(parsed.text, reading.street),
        house_number=number.text if number else "",
        unit=parsed.unit or (number.unit if number else None),
        postcode=locality.postcode or "",
        city=_get_city_text(parsed.text, locality.city_tokens),
    )

"""Search by postcode: alone, unfinished, with its city, or with a house number."""

import re

from doorpath.addresses.address import MIN_POSTCODE_PREFIX_LENGTH, Position
from doorpath.addresses.candidates import Preferences, StreetLookup, fetch_buildings
from doorpath.addresses.cities import is_same_city
from doorpath.addresses.locality import find_postcode
from doorpath.addresses.normalization import (
    get_base_number,
    normalize_city,
    normalize_house_number,
    normalize_postcode,
)
from doorpath.addresses.parser import ALPHANUMERIC_POSTCODE, ParsedAddress
from doorpath.addresses.sql import AnyRow
from doorpath.auth.identity import Member

_UNFINISHED_POSTCODE_PATTERN = re.compile(r"[a-z]{0,2}\d[a-z\d]{0,4}(?:[ -][a-z\d]{1,2})?", re.I)
_HOUSE_NUMBER = r"\d{1,5}(?:[ -]?[a-z]{1,3}|-\d{1,3})?"
_POSTCODE_ADDRESS_PATTERN = re.compile(
    rf"(?:(?P<before>{_HOUSE_NUMBER}),? )?(?P<postcode>{ALPHANUMERIC_POSTCODE}|\d{{4}} ?[a-z]{{2}})"
    rf"(?:,? (?P<after>{_HOUSE_NUMBER}))?",
    re.IGNORECASE,
)


def read_postcode_address(parsed: ParsedAddress) -> tuple[str, str] | None:
    """Return the postcode and house number of "3551 EJ 14" or "12 YO1 7HH".

    Only a postcode with letters is precise enough to replace the street.
    """
    match = _POSTCODE_ADDRESS_PATTERN.fullmatch(parsed.text)
    if match is None or bool(match["before"]) == bool(match["after"]):
        return None
    return match["postcode"], match["before"] or match["after"]


def _split_postcode(parsed: ParsedAddress) -> tuple[str, str]:
    """Return the postcode that starts the text, or "", and the remaining text."""
    if address := read_postcode_address(parsed):
        return address
    if _UNFINISHED_POSTCODE_PATTERN.fullmatch(parsed.text):
        return parsed.text, ""
    match = find_postcode(parsed.text, parsed.tokens)
    if match is None or match.start() > 0:
        return "", parsed.text
    return match[0], parsed.text[match.end() :].strip(", ")


def search_postcode(member: Member, parsed: ParsedAddress, origin: Position) -> list[AnyRow]:
    postcode, remainder = _split_postcode(parsed)
    postcode_key = normalize_postcode(postcode)
    if len(postcode_key) < MIN_POSTCODE_PREFIX_LENGTH:
        return []
    number_key = normalize_house_number(remainder) if remainder[:1].isdigit() else ""
    city_key = "" if number_key else normalize_city(remainder)
    lookup = StreetLookup(postcode_key, get_base_number(number_key), cost=0)
    preferences = Preferences(origin, [number_key], [city_key] if city_key else [], [])
    rows = [
        row
        for row in fetch_buildings(member, [lookup], preferences, by_postcode=True)
        if (not number_key or row.number_key == number_key)
        # "100 Springfield" is a house number and a street, not the start of a postcode.
        and (not remainder or row.postcode_key == postcode_key)
        and (not city_key or is_same_city(city_key, row.city_key))
    ]
    return sorted(rows, key=lambda row: row.distance_cost)

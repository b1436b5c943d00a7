"""The address value type, its display form and the rule for when two are the same."""

import math
from typing import NamedTuple

from doorpath.addresses.cities import is_same_city
from doorpath.addresses.normalization import (
    normalize_city,
    normalize_house_number,
    normalize_postcode,
    normalize_street,
)
from doorpath.addresses.vocabulary import CITY_FIRST_COUNTRIES, NUMBER_FIRST_COUNTRIES

METERS_PER_DEGREE = 111_195
IDENTITY_RADIUS_METERS = 200
MIN_POSTCODE_PREFIX_LENGTH = 3


class Position(NamedTuple):
    lat: float
    lng: float


class Address(NamedTuple):
    street: str
    house_number: str
    postcode: str = ""
    city: str = ""
    lat: float | None = None
    lng: float | None = None

    @property
    def position(self) -> Position | None:
        return create_position(self.lat, self.lng)

    @property
    def street_key(self) -> str:
        return normalize_street(self.street)

    @property
    def number_key(self) -> str:
        return normalize_house_number(self.house_number)


def create_position(lat: float | None, lng: float | None) -> Position | None:
    return None if lat is None or lng is None else Position(lat, lng)


def measure_distance(first: Position | None, second: Position | None) -> float | None:
    """Return the great-circle distance in meters, or None when a position is unknown."""
    if first is None or second is None:
        return None
    first_lat, second_lat = math.radians(first.lat), math.radians(second.lat)
    haversine = (
        math.sin((second_lat - first_lat) / 2) ** 2
        + math.cos(first_lat)
        * math.cos(second_lat)
        * math.sin(math.radians(second.lng - first.lng) / 2) ** 2
    )
    return math.degrees(2 * math.asin(min(1.0, math.sqrt(haversine)))) * METERS_PER_DEGREE


def format_address(address: Address, country: str | None) -> str:
    """Return "street and number, locality" in the order that `country` uses."""
    street, number, postcode, city, _, _ = address
    line = f"{number} {street}" if country in NUMBER_FIRST_COUNTRIES else f"{street} {number}"
    locality = f"{city} {postcode}" if country in CITY_FIRST_COUNTRIES else f"{postcode} {city}"
    return f"{line}, {locality.strip()}" if postcode or city else line


def is_same_postcode(first_key: str, second_key: str) -> bool:
    """Compare postcode keys. "94103" is the same as its extension "94103-1234"."""
    shorter, longer = sorted((first_key, second_key), key=len)
    is_prefix = len(shorter) >= MIN_POSTCODE_PREFIX_LENGTH and longer.startswith(shorter)
    return is_prefix or shorter == longer


def localities_agree(first: Address, second: Address) -> bool:
    """Return False when the postcodes or the cities differ. A blank value fits any other."""
    postcodes = normalize_postcode(first.postcode), normalize_postcode(second.postcode)
    cities = normalize_city(first.city), normalize_city(second.city)
    return (not all(postcodes) or is_same_postcode(*postcodes)) and (
        not all(cities) or is_same_city(*cities)
    )


def measure_identity_distance(first: Address, second: Address) -> float | None:
    """Compare two addresses that have equal street and number keys.

    Returns None when they are different buildings, and otherwise a distance in meters by which
    to choose among several matches. A match by locality alone ranks last.
    """
    distance = measure_distance(first.position, second.position)
    if distance is None:
        return IDENTITY_RADIUS_METERS if localities_agree(first, second) else None
    return distance if distance <= IDENTITY_RADIUS_METERS else None

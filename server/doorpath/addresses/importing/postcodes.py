"""Restores the leading zeros that a spreadsheet drops from a postcode.

The digits alone cannot tell: 1067 is in Dresden as 01067, and in Vienna as it is.
"""

from functools import lru_cache
from itertools import product

import tzfpy

from doorpath.addresses.importing.errors import ImportFileError, RowError
from doorpath.addresses.normalization import CACHE_SIZE
from doorpath.organizations.time_zones import get_country_by_time_zone

# For each length of postcode that can start with 0 in a country, a lower bound.
LOWEST_POSTCODES: dict[str, tuple[str, ...]] = {
    **dict.fromkeys(["AM", "NO", "ZA"], ("0001",)),
    **dict.fromkeys(["AU", "DK", "GE", "NZ", "PH"], ("0100",)),
    **dict.fromkeys(["FI", "IT", "KE", "LK", "PL", "VA"], ("00001",)),
    **dict.fromkeys(
        ["DE", "DZ", "ES", "FR", "GT", "KR", "LT", "MX", "MY", "PE", "SK", "TR", "UA"], ("01000",)
    ),
    **dict.fromkeys(["PR", "US", "VI"], ("00501", "005010000")),
    **dict.fromkeys(["CN", "CO", "EC", "KZ", "RO", "SG"], ("010000",)),
    "BR": ("01000000",),
    "JP": ("0010000",),
}

# Time zone outlines are simplified, so every country within about a kilometre is a candidate.
CELLS_PER_DEGREE = 100

_REMEDY = "Correct the column, or name the country with --postcode-country CODE"


def _pad_postcode(postcode: str, country: str) -> str:
    for lowest in LOWEST_POSTCODES.get(country, ()):
        if (padded := postcode.zfill(len(lowest))) >= lowest and len(padded) == len(lowest):
            return padded
    return postcode


@lru_cache(maxsize=CACHE_SIZE)
def _find_countries(cell_row: int, cell_column: int) -> frozenset[str]:
    country_by_zone = get_country_by_time_zone()
    corners = product((cell_row - 1, cell_row + 1), (cell_column - 1, cell_column + 1))
    zones = (tzfpy.get_tz(x / CELLS_PER_DEGREE, y / CELLS_PER_DEGREE) for y, x in corners)
    return frozenset(country_by_zone[zone] for zone in zones if zone in country_by_zone)


@lru_cache(maxsize=CACHE_SIZE)
def _list_spellings(postcode: str, countries: frozenset[str]) -> list[str]:
    """Return the distinct forms of `postcode` in `countries`, the longest last."""
    return sorted({_pad_postcode(postcode, country) for country in countries}, key=len)


class PostcodeRestorer:
    """Decides by a row's coordinates, then by `named_country`, and otherwise reports a doubt."""

    def __init__(self, organization_country: str, named_country: str | None) -> None:
        self.organization_country = organization_country
        self.named_country = named_country
        self._zero_postcode_by_city: dict[str, str] = {}
        self._unverified_postcode_by_city_and_length: dict[tuple[str, int], str] = {}

    def pad_numeric_cell(self, postcode: str) -> str:
        """Pad the value of a numeric cell, which a number format can display with its zeros."""
        return _pad_postcode(postcode, self.named_country or self.organization_country)

    def restore_zeros(self, postcode: str, city: str, lat: float | None, lng: float | None) -> str:
        """Return the complete form of `postcode`, which consists of digits."""
        if not postcode.startswith("0"):
            countries: frozenset[str] = frozenset()
            if lat is not None and lng is not None:
                cell = round(lat * CELLS_PER_DEGREE), round(lng * CELLS_PER_DEGREE)
                countries = _find_countries(*cell)
            spellings = _list_spellings(postcode, countries)
            is_decided = len(spellings) == 1
            postcode = spellings[0] if is_decided else self._resolve(postcode, city, countries)
        if postcode.startswith("0"):
            self._zero_postcode_by_city[city] = postcode
        return postcode

    def _resolve(self, postcode: str, city: str, countries: frozenset[str]) -> str:
        """Handle a row without coordinates, or at a border between `countries`."""
        if self.named_country and (not countries or self.named_country in countries):
            return _pad_postcode(postcode, self.named_country)
        if not countries or self.organization_country in countries:
            countries = frozenset({self.organization_country})
        padded = _list_spellings(postcode, countries)[-1]
        if padded != postcode:
            message = f"{postcode!r} may be {padded!r}, as spreadsheets drop leading zeros"
            raise RowError(f"{message}. {_REMEDY}", "postcode")
        if city:
            self._unverified_postcode_by_city_and_length[city, len(postcode)] = postcode
        return postcode

    def check_cities(self) -> None:
        """Refuse a city that has postcodes with leading zeros, and others shorter by the zeros."""
        for city, complete in self._zero_postcode_by_city.items():
            length = len(complete.lstrip("0"))
            if postcode := self._unverified_postcode_by_city_and_length.get((city, length)):
                raise ImportFileError(
                    f"{city} has the postcodes {complete!r} and {postcode!r}, which has lost a "
                    f"leading zero. {_REMEDY}"
                )

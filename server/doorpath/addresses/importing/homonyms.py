"""Finds a building among those that share one street name and house number."""

import math
from collections import defaultdict
from collections.abc import Hashable, Iterable
from itertools import product
from typing import Generic

from doorpath.addresses.address import MIN_POSTCODE_PREFIX_LENGTH, Address, Position
from doorpath.addresses.identity import Record, select_same_address
from doorpath.addresses.normalization import normalize_city, normalize_postcode

MAX_SCANNED_COUNT = 8
# Wider than the identity radius, up to 84 degrees of latitude.
CELL_DEGREES = 0.02
CITY_PREFIX_LENGTH = 2


def _get_cell(position: Position) -> tuple[int, int]:
    return math.floor(position.lat / CELL_DEGREES), math.floor(position.lng / CELL_DEGREES)


def _get_locality_prefixes(address: Address) -> dict[str, str]:
    """Return prefixes that are blank or equal whenever `localities_agree` holds."""
    return {
        "postcode": normalize_postcode(address.postcode)[:MIN_POSTCODE_PREFIX_LENGTH],
        "city": normalize_city(address.city).replace(" ", "")[:CITY_PREFIX_LENGTH],
    }


class Homonyms(Generic[Record]):
    """A country has thousands of "1 Main Street", too many to compare each with each."""

    def __init__(self, records: Iterable[Record] = ()) -> None:
        self.records = list(records)
        self._buckets: dict[Hashable, list[Record]] = defaultdict(list)
        self._indexed_count = 0

    def find_record(self, address: Address) -> Record | None:
        if len(self.records) <= MAX_SCANNED_COUNT:
            return select_same_address(address, self.records)
        for record in self.records[self._indexed_count :]:
            self.index_record(record)
        self._indexed_count = len(self.records)
        return select_same_address(address, self._list_candidates(address))

    def index_record(self, record: Record) -> None:
        """Call this again after a change to the record's address."""
        position = record.address.position
        if position is not None:
            self._buckets[_get_cell(position)].append(record)
        self._buckets[position is not None].append(record)
        for field, prefix in _get_locality_prefixes(record.address).items():
            self._buckets[position is not None, field, prefix].append(record)

    def _list_by_locality(self, address: Address, has_position: bool) -> list[Record]:
        choices = [self._buckets[has_position]]
        for field, prefix in _get_locality_prefixes(address).items():
            if prefix and choices[0]:
                same, blank = (self._buckets[has_position, field, key] for key in (prefix, ""))
                choices.append(same + blank)
        return min(choices, key=len)

    def _list_candidates(self, address: Address) -> list[Record]:
        unlocated = self._list_by_locality(address, has_position=False)
        if address.position is None:
            return self._list_by_locality(address, has_position=True) + unlocated
        row, column = _get_cell(address.position)
        cells = product(range(row - 1, row + 2), range(column - 1, column + 2))
        return [record for cell in cells for record in self._buckets.get(cell, ())] + unlocated

"""Holds the rows of an import, grouped by street, until they are written."""

import pickle
from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from doorpath.addresses.address import Address


class Batch(NamedTuple):
    street_keys: list[str]
    row_count: int


class RowStore:
    """Keeps each row pickled, which takes a third of the memory of its objects."""

    def __init__(self) -> None:
        self._rows_by_street: dict[str, list[bytes]] = defaultdict(list)
        self.row_count = 0

    def add_row(self, address: Address, source_id: str) -> None:
        self._rows_by_street[address.street_key].append(pickle.dumps((*address, source_id)))
        self.row_count += 1

    def read_street(self, street_key: str) -> list[tuple[Address, str]]:
        """Return the address and source id of each row, in the order of the files."""
        rows = map(pickle.loads, self._rows_by_street.get(street_key, ()))
        return [(Address._make(row[:-1]), row[-1]) for row in rows]

    def split_batches(self, min_row_count: int) -> Iterator[Batch]:
        """All rows of a street are in one batch."""
        street_keys, row_count = [], 0
        for street_key in sorted(self._rows_by_street):
            street_keys.append(street_key)
            row_count += len(self._rows_by_street[street_key])
            if row_count >= min_row_count:
                yield Batch(street_keys, row_count)
                street_keys, row_count = [], 0
        if street_keys:
            yield Batch(street_keys, row_count)

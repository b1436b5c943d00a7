"""Holds the rows of an import, grouped by street, until they are written."""

import pickle
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator
from itertools import chain, islice
from typing import NamedTuple

from doorpath.addresses.importing.tables import check_row_count

CHUNK_ROW_COUNT = 20_000

Row = tuple[str, str, str, tuple[str, str, str, str, float | None, float | None]]
"""The street key, the number key, the source id or "", and the fields of an `Address`.

Plain tuples are several times faster to create and to pickle than named ones.
"""


class Batch(NamedTuple):
    street_keys: list[str]
    row_count: int


class RowStore:
    """Keeps the rows pickled, which takes a fraction of the memory of their objects."""

    def __init__(self) -> None:
        self._pickled_rows: dict[str, list[bytes]] = defaultdict(list)
        self._row_counts: Counter[str] = Counter()
        self.row_count = 0

    def add_rows(self, rows: Iterable[Row]) -> None:
        iterator = iter(rows)
        while chunk := list(islice(iterator, CHUNK_ROW_COUNT)):
            rows_by_street = defaultdict(list)
            for row in chunk:
                rows_by_street[row[0]].append(row)
            for street_key, street_rows in rows_by_street.items():
                self._pickled_rows[street_key].append(pickle.dumps(street_rows))
                self._row_counts[street_key] += len(street_rows)
            self.row_count += len(chunk)
            check_row_count(self.row_count)

    def read_street(self, street_key: str) -> Iterator[Row]:
        """Return the rows in the order of the files."""
        return chain.from_iterable(map(pickle.loads, self._pickled_rows.get(street_key, ())))

    def split_batches(self, min_row_count: int) -> Iterator[Batch]:
        """All rows of a street are in one batch."""
        street_keys, row_count = [], 0
        for street_key in sorted(self._row_counts):
            street_keys.append(street_key)
            row_count += self._row_counts[street_key]
            if row_count >= min_row_count:
                yield Batch(street_keys, row_count)
                street_keys, row_count = [], 0
        if street_keys:
            yield Batch(street_keys, row_count)

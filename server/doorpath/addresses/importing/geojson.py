"""Streams a GeoJSON feature collection, or one feature per line, as rows."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any, TextIO

import ijson

from doorpath.addresses.importing.errors import ImportFileError, RowError

CHUNK_LENGTH = 16_384
MAX_COLUMN_COUNT = 2000

# These come first, so that the geometry wins over properties with the same names.
GEOMETRY_COLUMNS = ["lng", "lat"]


def _recode_from_start(file: TextIO) -> Any:
    """Return the text of `file` as the UTF-8 stream that ijson reads."""
    file.seek(0)
    return ijson.from_iter(iter(lambda: file.read(CHUNK_LENGTH).encode(), b""))


def _read_features(path: Path, encoding: str) -> Iterator[Any]:
    with path.open(encoding=encoding) as file:
        try:
            events = ijson.parse(_recode_from_start(file), multiple_values=True)
            first_key = next((key for key, _, _ in events if key in ("features", "geometry")), None)
            if first_key is None:
                raise ImportFileError("this JSON is not GeoJSON: it has no features")
            prefix = "features.item" if first_key == "features" else ""
            yield from ijson.items(
                _recode_from_start(file), prefix, multiple_values=True, use_float=True
            )
        except ijson.JSONError as error:
            reason = str(error).splitlines()[0]
            raise ImportFileError(f"this is not valid JSON ({reason})") from None


def _get_properties(feature: Any) -> dict[str, Any]:
    properties = feature.get("properties") if isinstance(feature, dict) else None
    if not isinstance(properties, dict):
        return {}
    return {"id": feature.get("id")} | properties


def list_columns(path: Path, encoding: str) -> list[str]:
    names: dict[str, object] = {}
    for feature in _read_features(path, encoding):
        names |= _get_properties(feature)
        if len(names) > MAX_COLUMN_COUNT:
            raise ImportFileError(f"the features have more than {MAX_COLUMN_COUNT} properties")
    return [*GEOMETRY_COLUMNS, *names]


def _list_positions(coordinates: Any) -> list[Any]:
    if isinstance(coordinates[0], list):
        return [position for part in coordinates for position in _list_positions(part)]
    return [coordinates]


def _find_centre(geometry: Any) -> list[float | None]:
    """Return the longitude and latitude of a point, or of the centre of an outline's bounds."""
    if geometry is None:
        return [None, None]
    positions = _list_positions(geometry["coordinates"])
    axes = ([float(position[axis]) for position in positions] for axis in (0, 1))
    return [(min(values) + max(values)) / 2 for values in axes]


def read_rows(path: Path, encoding: str, names: list[str]) -> Iterator[list[object] | RowError]:
    for feature in _read_features(path, encoding):
        try:
            centre = _find_centre(feature.get("geometry"))
        except (AttributeError, LookupError, TypeError, ValueError):
            yield RowError("the geometry has no valid coordinates")
            continue
        properties = _get_properties(feature)
        values = (properties.get(name) for name in names[len(GEOMETRY_COLUMNS) :])
        yield [*centre, *(None if isinstance(value, list | dict) else value for value in values)]

"""GeoJSON features, from shapes on the street grid."""

from typing import Any

from .geometry import Point, project_point, subdivide_line

Feature = dict[str, Any]


def _project_positions(points: list[Point]) -> list[list[float]]:
    return [[lng, lat] for lat, lng in map(project_point, subdivide_line(points))]


def _create_feature(
    geometry_type: str, coordinates: object, properties: dict[str, object]
) -> Feature:
    return {
        "type": "Feature",
        "geometry": {"type": geometry_type, "coordinates": coordinates},
        "properties": properties,
    }


def create_polygon(kind: str, points: list[Point], **properties: object) -> Feature:
    ring = _project_positions([*points, points[0]])
    return _create_feature("Polygon", [ring], {"kind": kind, **properties})


def create_line(kind: str, points: list[Point], **properties: object) -> Feature:
    positions = _project_positions(points)
    return _create_feature("LineString", positions, {"kind": kind, **properties})


def create_point(kind: str, point: Point, **properties: object) -> Feature:
    position = _project_positions([point])[0]
    return _create_feature("Point", position, {"kind": kind, **properties})


def create_label(name: str, label_class: str, point: Point) -> Feature:
    return create_point("label", point, name=name, **{"class": label_class})

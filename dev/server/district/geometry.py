"""Shapes on the street grid, in metres, and their projection to WGS84."""

import math
from dataclasses import dataclass
from itertools import pairwise
from typing import Literal, NamedTuple

Point = tuple[float, float]
Side = Literal["south", "north", "west", "east"]

METERS_PER_DEGREE = 111_320
GRID_ROTATION = math.radians(14)


class Coordinates(NamedTuple):
    lat: float
    lng: float


CENTER = Coordinates(lat=53.075, lng=8.807)


def project_point(point: Point) -> Coordinates:
    """Bend and rotate the rectangular grid, so that its streets curve."""
    x, y = point
    bent_x = x * (1 + y / 3200) + 16 * math.sin(y / 190)
    bent_y = y + 20 * math.sin(x / 210)
    east = bent_x * math.cos(GRID_ROTATION) - bent_y * math.sin(GRID_ROTATION)
    north = bent_x * math.sin(GRID_ROTATION) + bent_y * math.cos(GRID_ROTATION)
    longitude_scale = METERS_PER_DEGREE * math.cos(math.radians(CENTER.lat))
    return Coordinates(
        lat=round(CENTER.lat + north / METERS_PER_DEGREE, 6),
        lng=round(CENTER.lng + east / longitude_scale, 6),
    )


def subdivide_line(points: list[Point], max_length: float = 30) -> list[Point]:
    """Add vertices, so that long segments follow the curve of the projection."""
    vertices = [points[0]]
    for start, end in pairwise(points):
        segment_count = max(1, math.ceil(math.dist(start, end) / max_length))
        vertices += [
            (
                start[0] + (end[0] - start[0]) * index / segment_count,
                start[1] + (end[1] - start[1]) * index / segment_count,
            )
            for index in range(1, segment_count + 1)
        ]
    return vertices


def create_ellipse(
    center: Point, radii: Point, vertex_count: int, waviness: float = 0
) -> list[Point]:
    """`waviness` varies the radius by that fraction, for natural outlines."""
    points = []
    for index in range(vertex_count):
        angle = math.tau * index / vertex_count
        scale = 1 + waviness * math.sin(3 * angle + center[0])
        points.append(
            (
                center[0] + radii[0] * scale * math.cos(angle),
                center[1] + radii[1] * scale * math.sin(angle),
            )
        )
    return points


@dataclass(frozen=True)
class Rectangle:
    west: float
    south: float
    east: float
    north: float

    @classmethod
    def from_corners(cls, first: Point, second: Point) -> "Rectangle":
        west, east = sorted((first[0], second[0]))
        south, north = sorted((first[1], second[1]))
        return cls(west, south, east, north)

    @classmethod
    def from_center(cls, center: Point, width: float, height: float) -> "Rectangle":
        x, y = center
        return cls(x - width / 2, y - height / 2, x + width / 2, y + height / 2)

    @property
    def width(self) -> float:
        return self.east - self.west

    @property
    def height(self) -> float:
        return self.north - self.south

    @property
    def center(self) -> Point:
        return self.locate(0.5, 0.5)

    @property
    def corners(self) -> list[Point]:
        return [self.locate(x, y) for x, y in ((0, 0), (1, 0), (1, 1), (0, 1))]

    def locate(self, x_fraction: float, y_fraction: float) -> Point:
        return (
            self.west + self.width * x_fraction,
            self.south + self.height * y_fraction,
        )

    def inset(self, distance: float) -> "Rectangle":
        return Rectangle(
            self.west + distance,
            self.south + distance,
            self.east - distance,
            self.north - distance,
        )

    def contains(self, point: Point) -> bool:
        x, y = point
        return self.west <= x <= self.east and self.south <= y <= self.north

    def locate_from_side(self, side: Side, along: float, inward: float) -> Point:
        """Locate a point as seen from outside `side`, facing the rectangle.

        `along` runs from 0 at the left to 1 at the right; `inward` is in metres.
        """
        match side:
            case "south":
                return (self.west + self.width * along, self.south + inward)
            case "north":
                return (self.east - self.width * along, self.north - inward)
            case "west":
                return (self.west + inward, self.north - self.height * along)
            case "east":
                return (self.east - inward, self.south + self.height * along)

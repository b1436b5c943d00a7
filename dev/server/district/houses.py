"""The houses of each block, and their addresses."""

from collections import defaultdict
from dataclasses import dataclass
from itertools import accumulate, pairwise
from random import Random
from typing import Literal

from .geometry import Coordinates, Point, Rectangle, Side, project_point
from .plan import ADDRESSES_WITH_REAR_HOUSE, DELIVERY_AREA, Block

Roof = Literal["tile", "slate", "flat", "green"]

CORNER_DEPTH = 14
REAR_COURTYARD_DEPTH = 15
REAR_HOUSE_DEPTH = 12
# Houses on these sides of a block have odd numbers.
ODD_SIDES: tuple[Side, ...] = ("south", "west")


@dataclass
class House:
    footprint: Rectangle
    front: Side
    street: str
    roof: Roof
    height: int
    house_number: str | None = None

    @property
    def address(self) -> str:
        return f"{self.street} {self.house_number}"

    @property
    def depth(self) -> float:
        faces_east_west_street = self.front in ("south", "north")
        return self.footprint.height if faces_east_west_street else self.footprint.width

    @property
    def position(self) -> Coordinates:
        return project_point(self.footprint.center)

    @property
    def rear_courtyard(self) -> Rectangle | None:
        return self._get_rear_area(0, REAR_COURTYARD_DEPTH)

    @property
    def rear_house(self) -> Rectangle | None:
        return self._get_rear_area(REAR_COURTYARD_DEPTH, REAR_HOUSE_DEPTH)

    def locate(self, along: float, inward: float) -> Point:
        """Locate a point relative to the street facade; see `locate_from_side`."""
        return self.footprint.locate_from_side(self.front, along, inward)

    def _get_rear_area(self, distance: float, depth: float) -> Rectangle | None:
        if self.address not in ADDRESSES_WITH_REAR_HOUSE:
            return None
        start = self.depth + distance
        return Rectangle.from_corners(self.locate(0, start), self.locate(1, start + depth))


@dataclass(frozen=True)
class RowStyle:
    frontage: float
    depths: tuple[float, float]
    heights: tuple[int, int]
    roofs: tuple[Roof, ...]
    gap: float = 0


TENEMENTS = RowStyle(22, (12, 16), (15, 22), ("tile", "tile", "tile", "slate", "flat"))
TERRACES = RowStyle(14, (9, 11), (7, 9), ("tile", "tile", "slate"), gap=0.24)
SLABS = RowStyle(34, (24, 30), (21, 33), ("flat", "flat", "green"), gap=0.45)
HALLS = RowStyle(48, (28, 34), (8, 11), ("flat",), gap=0.08)


def _create_row(
    block: Block, site: Rectangle, side: Side, style: RowStyle, random: Random
) -> list[House]:
    length = site.width if side in ("south", "north") else site.height
    house_count = max(1, round(length / style.frontage))
    weights = [random.uniform(0.85, 1.15) for _ in range(house_count)]
    boundaries = [total / sum(weights) for total in accumulate(weights, initial=0)]
    houses = []
    for index, (start, end) in enumerate(pairwise(boundaries)):
        is_corner = style is TENEMENTS and index in (0, house_count - 1)
        depth = CORNER_DEPTH if is_corner else random.uniform(*style.depths)
        margin = (end - start) * style.gap / 2
        footprint = Rectangle.from_corners(
            site.locate_from_side(side, start + margin, 0),
            site.locate_from_side(side, end - margin, depth),
        )
        houses.append(
            House(
                footprint=footprint,
                front=side,
                street=block.streets[side].name,
                roof=random.choice(style.roofs),
                height=random.randint(*style.heights),
            )
        )
    return houses


def create_houses(block: Block, random: Random) -> list[House]:
    site = block.site
    between_corners = Rectangle(
        site.west, site.south + CORNER_DEPTH, site.east, site.north - CORNER_DEPTH
    )
    rows: list[tuple[Rectangle, Side, RowStyle]]
    match block.land_use:
        case "perimeter":
            rows = [
                (site, "south", TENEMENTS),
                (site, "north", TENEMENTS),
                (between_corners, "west", TENEMENTS),
                (between_corners, "east", TENEMENTS),
            ]
        case "terraces":
            gardens = site.inset(4)
            rows = [(gardens, "south", TERRACES), (gardens, "north", TERRACES)]
        case "slabs":
            rows = [(site, "south", SLABS), (site, "north", SLABS)]
        case "square":
            rows = [(site, "north", TENEMENTS), (between_corners, "east", TENEMENTS)]
        case "retail":
            rows = [(site, "north", HALLS)]
        case "park" | "sport":
            rows = []
    return [house for row in rows for house in _create_row(block, *row, random)]


def assign_house_numbers(houses: list[House]) -> None:
    """Number the delivery area's houses from the west and from the south."""
    rows: dict[tuple[str, Side], list[House]] = defaultdict(list)
    for house in houses:
        if DELIVERY_AREA.contains(house.footprint.center):
            rows[house.street, house.front].append(house)
    for (_, side), row in rows.items():
        axis = 0 if side in ("south", "north") else 1
        first_number = 1 if side in ODD_SIDES else 2
        row.sort(key=lambda house: house.footprint.center[axis])
        for index, house in enumerate(row):
            house.house_number = str(first_number + 2 * index)

"""The street plan: which streets exist, and what stands between them."""

from dataclasses import dataclass
from itertools import pairwise
from typing import Literal

from .geometry import Rectangle, Side

CITY = "Aldermoor"
POSTCODE = "28410"
PAVEMENT_WIDTH = 3.5

RoadClass = Literal["primary", "street", "lane"]
ROAD_WIDTHS: dict[RoadClass, float] = {"primary": 15, "street": 10, "lane": 7}


@dataclass(frozen=True)
class Street:
    name: str
    offset: float
    road_class: RoadClass = "street"

    @property
    def width(self) -> float:
        return ROAD_WIDTHS[self.road_class]


# From west to east. `offset` is the x coordinate.
NORTH_SOUTH_STREETS = [
    Street("Western Ring", -490, "primary"),
    Street("Foundry Street", -350),
    Street("Mill Lane", -215, "lane"),
    Street("Chapel Street", -105),
    Street("Station Road", 30, "primary"),
    Street("Weaver Street", 150),
    Street("Birch Lane", 265, "lane"),
    Street("Granary Street", 385),
    Street("Eastern Ring", 510, "primary"),
]

# From south to north. `offset` is the y coordinate.
EAST_WEST_STREETS = [
    Street("Meadow Road", -490, "primary"),
    Street("Ropewalk", -380),
    Street("South Quay", -275),
    Street("Harbour Quay", -205),
    Street("Market Street", -100, "primary"),
    Street("Linden Street", 15),
    Street("Park Avenue", 125),
    Street("Orchard Way", 235, "lane"),
    Street("College Street", 345),
    Street("Northern Ring", 465, "primary"),
]

# Buildings in this area have addresses. The others are scenery.
DELIVERY_AREA = Rectangle(west=-215, south=-205, east=385, north=345)
CANAL = Rectangle(west=-560, south=-258, east=580, north=-222)

# The addresses that have a second house in the courtyard.
ADDRESSES_WITH_REAR_HOUSE = {"Linden Street 12", "Weaver Street 9"}

LandUse = Literal["perimeter", "terraces", "slabs", "park", "square", "retail", "sport"]

# One row for each row of blocks, north at the top. "~" is the canal.
LAND_USE_MAP = [
    "TTSPPSTT",
    "TFPPPTTS",
    "PPPPPTTT",
    "SPPKPPPF",
    "PPPPQPPP",
    "RPPPPRSP",
    "~~~~~~~~",
    "PSPPPPKP",
    "TTPRPSTT",
]
LAND_USES: dict[str, LandUse] = {
    "P": "perimeter",
    "T": "terraces",
    "S": "slabs",
    "K": "park",
    "Q": "square",
    "R": "retail",
    "F": "sport",
}

# By (column index, row index) in LAND_USE_MAP.
BLOCK_NAMES = {
    (3, 3): "Linden Park",
    (4, 4): "Market Square",
    (5, 5): "Harbour Centre",
    (6, 7): "Quay Gardens",
}


@dataclass(frozen=True)
class Block:
    land_use: LandUse
    name: str | None
    streets: dict[Side, Street]

    @property
    def kerb(self) -> Rectangle:
        west, east = self.streets["west"], self.streets["east"]
        south, north = self.streets["south"], self.streets["north"]
        return Rectangle(
            west.offset + west.width / 2,
            south.offset + south.width / 2,
            east.offset - east.width / 2,
            north.offset - north.width / 2,
        )

    @property
    def site(self) -> Rectangle:
        """The area inside the pavement."""
        return self.kerb.inset(PAVEMENT_WIDTH)


def list_blocks() -> list[Block]:
    rows = pairwise(reversed(EAST_WEST_STREETS))
    return [
        Block(
            land_use=LAND_USES[symbol],
            name=BLOCK_NAMES.get((column_index, row_index)),
            streets={"south": south, "north": north, "west": west, "east": east},
        )
        for row_index, (north, south) in enumerate(rows)
        for column_index, (west, east) in enumerate(pairwise(NORTH_SOUTH_STREETS))
        if (symbol := LAND_USE_MAP[row_index][column_index]) in LAND_USES
    ]

"""Generates the district. The result is the same on every run."""

from functools import cache
from random import Random
from typing import Any

from .geometry import Rectangle, project_point
from .houses import House, assign_house_numbers, create_houses
from .plan import EAST_WEST_STREETS, NORTH_SOUTH_STREETS, Block, list_blocks
from .roads import create_road_features
from .scenery import create_block_features

RANDOM_SEED = 12

# Where the demo courier stands: on Linden Street, at the corner of the park.
COURIER_POSITION = project_point((-40, 15))


@cache
def _generate_blocks() -> list[tuple[Block, list[House]]]:
    random = Random(RANDOM_SEED)
    blocks = [(block, create_houses(block, random)) for block in list_blocks()]
    assign_house_numbers([house for _, houses in blocks for house in houses])
    return blocks


@cache
def get_houses_by_address() -> dict[str, House]:
    """The keys are street and number, such as "Linden Street 12"."""
    return {
        house.address: house
        for _, houses in _generate_blocks()
        for house in houses
        if house.house_number
    }


def generate_geojson() -> dict[str, Any]:
    """Every feature has a `kind` property, by which a map style selects it."""
    random = Random(RANDOM_SEED)
    features = [
        feature
        for block, houses in _generate_blocks()
        for feature in create_block_features(block, houses, random)
    ]
    features += create_road_features(random)
    extent = Rectangle(
        NORTH_SOUTH_STREETS[0].offset,
        EAST_WEST_STREETS[0].offset,
        NORTH_SOUTH_STREETS[-1].offset,
        EAST_WEST_STREETS[-1].offset,
    )
    latitudes, longitudes = zip(*map(project_point, extent.corners), strict=True)
    return {
        "type": "FeatureCollection",
        "bbox": [min(longitudes), min(latitudes), max(longitudes), max(latitudes)],
        "features": features,
    }

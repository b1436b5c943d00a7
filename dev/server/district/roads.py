"""Map features for the streets and the canal."""

from collections.abc import Iterator
from random import Random

from .features import Feature, create_label, create_line, create_polygon
from .geometry import Point
from .plan import CANAL, EAST_WEST_STREETS, NORTH_SOUTH_STREETS, Street
from .scenery import create_car, create_tree

TREE_LINED_STREETS = {"Park Avenue", "Station Road", "Linden Street"}
JUNCTION_CLEARANCE = 14


def _create_street(
    street: Street, cross_streets: list[Street], is_east_west: bool, random: Random
) -> Iterator[Feature]:
    def locate(distance: float, lateral: float = 0) -> Point:
        offset = street.offset + lateral
        return (distance, offset) if is_east_west else (offset, distance)

    def list_distances(interval: int) -> list[int]:
        return [
            distance
            for distance in range(start, end, interval)
            if not CANAL.contains(locate(distance))
            and all(
                abs(distance - cross_street.offset) > JUNCTION_CLEARANCE
                for cross_street in cross_streets
            )
        ]

    start, end = int(cross_streets[0].offset), int(cross_streets[-1].offset)
    yield create_line(
        "road",
        [locate(start), locate(end)],
        name=street.name,
        width=street.width,
        **{"class": street.road_class},
    )
    if street.road_class == "primary":
        for distance in list_distances(12):
            dash = [locate(distance - 2), locate(distance + 2)]
            yield create_line("marking", dash, width=0.25)
    for distance in list_distances(6):
        if random.random() < 0.3:
            lateral = random.choice((-1, 1)) * (street.width / 2 - 1.2)
            yield create_car(locate(distance, lateral), is_east_west, random)
    if street.name in TREE_LINED_STREETS:
        for distance in list_distances(17):
            yield create_tree(locate(distance, street.width / 2), random)


def create_road_features(random: Random) -> Iterator[Feature]:
    yield create_polygon("park", CANAL.inset(-9).corners)
    yield create_polygon("water", CANAL.corners)
    yield create_label("Alder Canal", "water", CANAL.locate(0.46, 0.5))
    for x in range(int(CANAL.west), int(CANAL.east), 13):
        if all(abs(x - street.offset) > 12 for street in NORTH_SOUTH_STREETS):
            yield create_tree((x, CANAL.north + 5), random)
            yield create_tree((x, CANAL.south - 5), random)
    for street in EAST_WEST_STREETS:
        yield from _create_street(street, NORTH_SOUTH_STREETS, True, random)
    for street in NORTH_SOUTH_STREETS:
        yield from _create_street(street, EAST_WEST_STREETS, False, random)

from itertools import combinations

import pytest

from dev.server.demo.buildings import ALL_DIRECTIONS
from dev.server.demo.proposals import ALL_PROPOSALS
from dev.server.district.generate import generate_geojson, get_houses_by_address
from doorpath.addresses.address import measure_distance
from doorpath.buildings.models import MarkerType

HOUSES = get_houses_by_address()


def list_marker_points(marker_type):
    for directions in [*ALL_DIRECTIONS, *ALL_PROPOSALS]:
        house = HOUSES[directions.address]
        for marker in directions.markers:
            if marker.type is marker_type:
                name = f"{directions.address}: {marker.label}"
                yield pytest.param(house, marker.get_grid_point(house), id=name)


def list_footprints(house):
    return [footprint for footprint in (house.footprint, house.rear_house) if footprint]


def test_geojson_is_deterministic():
    assert generate_geojson() == generate_geojson()


def test_footprints_do_not_overlap():
    footprints = [item.inset(0.01) for house in HOUSES.values() for item in list_footprints(house)]

    overlaps = [
        (a, b)
        for a, b in combinations(footprints, 2)
        if a.west < b.east and b.west < a.east and a.south < b.north and b.south < a.north
    ]

    assert overlaps == []


@pytest.mark.parametrize(("house", "point"), list(list_marker_points(MarkerType.DOOR)))
def test_door_is_on_a_wall_of_its_house(house, point):
    assert any(
        footprint.inset(-0.1).contains(point) and not footprint.inset(0.1).contains(point)
        for footprint in list_footprints(house)
    )


@pytest.mark.parametrize(("house", "point"), list(list_marker_points(MarkerType.ELEVATOR)))
def test_elevator_is_inside_its_house(house, point):
    assert any(footprint.contains(point) for footprint in list_footprints(house))


@pytest.mark.parametrize(("house", "point"), list(list_marker_points(MarkerType.PARKING)))
def test_parking_is_outside_every_house(house, point):
    assert not any(other.footprint.contains(point) for other in HOUSES.values())


def test_corner_neighbors_are_within_the_availability_radius():
    assert measure_distance(HOUSES["Harbour Quay 1"].position, HOUSES["Mill Lane 1"].position) < 25

"""Map features for what stands inside a block."""

from collections.abc import Iterator
from random import Random

from .features import Feature, create_label, create_line, create_point, create_polygon
from .geometry import Point, Rectangle, create_ellipse
from .houses import House, Roof
from .plan import Block

# The sunlit and the shaded colour of each roof.
ROOF_COLORS: dict[Roof, list[tuple[str, str]]] = {
    "tile": [("#b9694c", "#96513b"), ("#a85d47", "#864836"), ("#c07d5a", "#9c6145")],
    "slate": [("#6c737c", "#525860"), ("#7b7f85", "#5e6268")],
    "flat": [("#b4b2aa", "#8e8d88"), ("#9d9f9e", "#c4c5c1")],
    "green": [("#7d8f5c", "#a9aba2")],
}
TREE_COLORS = ["#3f6135", "#4a6e3a", "#365633", "#587a40"]
CAR_COLORS = ["#e8e9ea", "#2b2f36", "#9aa1a8", "#2b2f36", "#9c2f2f", "#2f5480"]


def create_tree(center: Point, random: Random) -> Feature:
    radius = random.uniform(2.6, 4.6)
    crown = create_ellipse(center, (radius, radius), 12, waviness=0.07)
    return create_polygon("tree", crown, color=random.choice(TREE_COLORS))


def create_car(center: Point, is_east_west: bool, random: Random) -> Feature:
    size = (4.4, 1.8) if is_east_west else (1.8, 4.4)
    body = Rectangle.from_center(center, *size)
    return create_polygon("car", body.corners, color=random.choice(CAR_COLORS))


def _scatter_trees(
    area: Rectangle, count: int, obstacles: list[Rectangle], random: Random
) -> Iterator[Feature]:
    clearances = [obstacle.inset(-4) for obstacle in obstacles]
    for _ in range(count):
        center = area.locate(random.random(), random.random())
        if not any(clearance.contains(center) for clearance in clearances):
            yield create_tree(center, random)


def _create_building(house: House, footprint: Rectangle, random: Random) -> Iterator[Feature]:
    sunlit_color, shaded_color = random.choice(ROOF_COLORS[house.roof])
    address = {"street": house.street, "houseNumber": house.house_number}
    yield create_polygon(
        "building",
        footprint.corners,
        height=house.height,
        roof=house.roof,
        roofColor=sunlit_color,
        **(address if house.house_number else {}),
    )
    if house.roof in ("flat", "green"):
        center = footprint.locate(random.uniform(0.3, 0.7), random.uniform(0.35, 0.65))
        detail = Rectangle.from_center(center, footprint.width / 4, 3.5)
    else:
        ridge_start = (0, 0.5) if house.front in ("south", "north") else (0.5, 0)
        detail = Rectangle.from_corners(footprint.locate(*ridge_start), footprint.locate(1, 1))
    yield create_polygon("roof", detail.corners, roofColor=shaded_color)


def create_house_features(house: House, random: Random) -> Iterator[Feature]:
    yield from _create_building(house, house.footprint, random)
    if house.rear_courtyard and house.rear_house:
        yield create_polygon("plaza", house.rear_courtyard.corners)
        yield from _create_building(house, house.rear_house, random)
    if house.house_number:
        center = house.footprint.center
        yield create_point("houseNumber", center, houseNumber=house.house_number)


def _create_gardens(block: Block, houses: list[House], random: Random) -> Iterator[Feature]:
    is_enclosed = block.land_use == "perimeter"
    garden = block.site.inset(19 if is_enclosed else 0)
    yield create_polygon("courtyard", garden.corners)
    obstacles = [
        area
        for house in houses
        for area in (house.footprint, house.rear_courtyard, house.rear_house)
        if area
    ]
    path = [garden.locate(0, 0.4), garden.locate(0.5, 0.46), garden.locate(1, 0.4)]
    yield create_line("path", path, width=1.6)
    tree_count = random.randint(7, 14) if is_enclosed else 30
    yield from _scatter_trees(garden.inset(3), tree_count, obstacles, random)


def _create_park(site: Rectangle, random: Random) -> Iterator[Feature]:
    yield create_polygon("park", site.corners)
    pond = Rectangle.from_center(site.center, site.width * 0.36, site.height * 0.28)
    radii = (pond.width / 2, pond.height / 2)
    yield create_polygon("water", create_ellipse(site.center, radii, 36, 0.12))
    loop = create_ellipse(site.center, (radii[0] * 1.7, radii[1] * 1.9), 40, 0.06)
    yield create_line("path", [*loop, loop[0]], width=2.6)
    for corner, vertex_index in zip(site.corners, (25, 35, 5, 15), strict=True):
        yield create_line("path", [corner, loop[vertex_index]], width=2.6)
    yield from _scatter_trees(site.inset(4), 85, [pond.inset(-6)], random)


def _create_square(site: Rectangle, random: Random) -> Iterator[Feature]:
    square = Rectangle(site.west, site.south, site.east - 19, site.north - 19)
    yield create_polygon("plaza", square.corners)
    fountain = create_ellipse(square.locate(0.5, 0.68), (5, 5), 20)
    yield create_polygon("water", fountain)
    for index in range(7):
        for x_fraction in (0.1, 0.9):
            yield create_tree(square.locate(x_fraction, 0.11 + index * 0.13), random)


def _create_car_park(site: Rectangle, random: Random) -> Iterator[Feature]:
    area = Rectangle(site.west, site.south, site.east, site.north - 40)
    yield create_polygon("parking", area.corners)
    for y_fraction in (0.14, 0.5, 0.86):
        for index in range(int((area.width - 12) / 2.7)):
            x, y = area.west + 6 + index * 2.7, area.locate(0, y_fraction)[1]
            yield create_line("marking", [(x, y - 2.5), (x, y + 2.5)], width=0.15)
            if random.random() < 0.55:
                yield create_car((x + 1.35, y), False, random)


def _create_sports_ground(site: Rectangle) -> Iterator[Feature]:
    pitch = site.inset(12)
    yield create_polygon("park", site.corners)
    yield create_polygon("pitch", pitch.corners)
    for outline in (pitch.inset(2).corners, create_ellipse(pitch.center, (8, 8), 24)):
        yield create_line("marking", [*outline, outline[0]], width=0.3)


def create_block_features(block: Block, houses: list[House], random: Random) -> Iterator[Feature]:
    yield create_polygon("block", block.kerb.corners)
    match block.land_use:
        case "perimeter" | "terraces" | "slabs":
            yield from _create_gardens(block, houses, random)
        case "park":
            yield from _create_park(block.site, random)
        case "square":
            yield from _create_square(block.site, random)
        case "retail":
            yield from _create_car_park(block.site, random)
        case "sport":
            yield from _create_sports_ground(block.site)
    for house in houses:
        yield from create_house_features(house, random)
    if block.name:
        label_class = "park" if block.land_use == "park" else "place"
        yield create_label(block.name, label_class, block.site.locate(0.45, 0.25))

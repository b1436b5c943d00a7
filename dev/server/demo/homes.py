"""Directions to the demo district's homes."""

from dataclasses import replace

from doorpath.buildings.models import MarkerType, StepKind

from ..district.houses import REAR_COURTYARD_DEPTH
from ..pictures.entrances import Entrance, Gateway
from ..pictures.panels import Keypad
from ..pictures.parts import Wall
from . import palette
from .directions import DemoDirections, DemoMarker, DemoStep
from .palette import BLACK, BLUE, GREEN, RED, Paint
from .step_builders import (
    Recipient,
    build_door_step,
    build_doorbell_step,
    build_indoor_steps,
    build_parking_step,
    restrict_to_door,
)


def _get_house_number(address: str) -> str:
    return address.rpartition(" ")[2]


def build_apartment_building(
    address: str,
    wall: Wall,
    paint: Paint,
    recipient: Recipient,
    *,
    has_elevator: bool,
    access_code: str | None = None,
) -> DemoDirections:
    is_modern = wall.material == "panel"
    picture = Entrance(
        wall,
        paint.color,
        _get_house_number(address),
        style="glass" if is_modern else "panelled",
        step_count=0 if has_elevator else 3,
    )
    door = DemoMarker(
        MarkerType.DOOR, "Main entrance", 0.5, picture=picture, access_code=access_code
    )
    description = "glass door under the canopy" if is_modern else f"{paint.name} arched door"
    threshold = "It is level with the pavement." if has_elevator else "It has three steps."
    door_step = build_door_step(door, f"Go to the {description}. {threshold}")
    steps = [
        build_parking_step(wall, "Stop in the loading bay, just left of the house."),
        replace(door_step, trolley_ok=has_elevator),
        replace(build_doorbell_step(door, wall, recipient.name), trolley_ok=has_elevator),
        *build_indoor_steps(door, recipient, has_elevator=has_elevator),
    ]
    return DemoDirections(address, steps, days_since_verification=9 * recipient.floor)


def build_courtyard_building(
    address: str,
    wall: Wall,
    unit_ranges: tuple[str, str],
    recipients: tuple[Recipient, Recipient],
    access_codes: tuple[str, str],
) -> DemoDirections:
    """Build a front house with an elevator and a rear house without one."""
    house_number = _get_house_number(address)
    front_sign, rear_sign = (f"Flats {unit_range}" for unit_range in unit_ranges)
    front_door = DemoMarker(
        MarkerType.DOOR,
        "Front house",
        along=0.25,
        picture=Entrance(wall, GREEN.color, house_number, sign=front_sign),
        unit_ranges=unit_ranges[0],
        access_code=access_codes[0],
        access_hours="Mon–Sat 7:00–20:00",
    )
    gateway = Gateway(wall, house_number, rear_sign)
    gate = DemoMarker(MarkerType.ACCESS, "Courtyard gate", along=0.85, picture=gateway)
    rear_wall = palette.OCHRE_STUCCO
    rear_door = DemoMarker(
        MarkerType.DOOR,
        "Rear house",
        along=0.6,
        inward=REAR_COURTYARD_DEPTH,
        is_behind_house=True,
        picture=Entrance(rear_wall, BLUE.color, house_number, step_count=3, sign=rear_sign),
        unit_ranges=unit_ranges[1],
        access_code=access_codes[1],
        access_hours="Every day 6:00–22:00",
    )
    front_steps = [
        build_door_step(front_door, "Take the green door with the arch, not the iron gate."),
        build_doorbell_step(front_door, wall, recipients[0].name),
        *build_indoor_steps(front_door, recipients[0], has_elevator=True),
    ]
    rear_steps = [
        DemoStep(StepKind.APPROACH, "Go to the iron gate, right of the green door.", gateway, gate),
        DemoStep(StepKind.APPROACH, "Enter the door code, then press #.", Keypad(wall), gate),
        build_door_step(rear_door, "Cross the courtyard to the blue door, up three steps."),
        build_doorbell_step(rear_door, rear_wall, recipients[1].name),
        *build_indoor_steps(rear_door, recipients[1], has_elevator=False),
    ]
    steps = [
        build_parking_step(wall, "Stop in the loading bay, just left of the house.", -0.45),
        *restrict_to_door(front_door, front_steps),
        *restrict_to_door(rear_door, [replace(step, trolley_ok=False) for step in rear_steps]),
    ]
    return DemoDirections(address, steps, days_since_verification=3)


def _build_three_staircases(address: str) -> DemoDirections:
    wall = palette.YELLOW_BRICK
    staircases = [
        ("A", "on the left", 0.1, RED, Recipient("Marchetti", "A4", 2, paint=RED)),
        ("B", "in the middle", 0.5, GREEN, Recipient("Yilmaz", "B2", 1, paint=GREEN)),
        ("C", "on the right", 0.9, BLUE, Recipient("Novak", "C7", 3, paint=BLUE)),
    ]
    steps = [build_parking_step(wall, "Stop in the loading bay, just left of the house.", -0.4)]
    for letter, location, along, paint, recipient in staircases:
        label = f"Staircase {letter}"
        picture = Entrance(wall, paint.color, _get_house_number(address), sign=label)
        door = DemoMarker(MarkerType.DOOR, label, along, picture=picture, unit_ranges=letter)
        door_steps = [
            build_door_step(door, f"{label} is the {paint.name} door {location}."),
            build_doorbell_step(door, wall, recipient.name),
            *build_indoor_steps(door, recipient, has_elevator=False),
        ]
        steps += restrict_to_door(door, door_steps)
    return DemoDirections(address, steps, days_since_verification=41)


def _build_house_without_photos(address: str) -> DemoDirections:
    door = DemoMarker(MarkerType.DOOR, "Front door", along=0.5)
    steps = [
        DemoStep(StepKind.APPROACH, "Close the garden gate behind you: the dog runs.", None, door),
        DemoStep(
            StepKind.DOORBELL,
            "Ring twice and wait. The office is at the back of the house.",
            None,
            door,
            doorbell_name="Brandt",
        ),
        DemoStep(
            StepKind.HANDOVER,
            "If nobody answers, use the parcel box beside the bins.",
            None,
            door,
            floor=0,
        ),
    ]
    return DemoDirections(address, steps, days_since_verification=230)


LINDEN_STREET_16 = build_apartment_building(
    "Linden Street 16",
    palette.ROSE_STUCCO,
    BLUE,
    Recipient("Okafor", "14", 3, "right", GREEN),
    has_elevator=True,
    access_code="2580",
)

HOMES = [
    build_courtyard_building(
        "Linden Street 12",
        palette.RED_BRICK,
        unit_ranges=("1-36", "37-72"),
        recipients=(Recipient("Lindqvist", "24", 4), Recipient("Romano", "48", 2, paint=BLUE)),
        access_codes=("4711", "8032"),
    ),
    LINDEN_STREET_16,
    build_apartment_building(
        "Linden Street 9", palette.SAGE_STUCCO, RED, Recipient("Dubois", "5", 2), has_elevator=False
    ),
    build_courtyard_building(
        "Weaver Street 9",
        palette.YELLOW_BRICK,
        unit_ranges=("1-10", "11-18"),
        recipients=(Recipient("Hartmann", "6", 3), Recipient("Silva", "12", 1, paint=BLUE)),
        access_codes=("1906", "5524"),
    ),
    _build_three_staircases("Chapel Street 9"),
    # Mill Lane 1 is within 25 m of this corner house, so it is offered these directions.
    build_apartment_building(
        "Harbour Quay 1",
        palette.RED_BRICK,
        BLACK,
        Recipient("Andersen", "7", 2, "right", BLUE),
        has_elevator=True,
    ),
    build_apartment_building(
        "Market Street 34",
        palette.GREY_PANELS,
        BLACK,
        Recipient("Tanaka", "71", 7, paint=BLUE),
        has_elevator=True,
        access_code="90417",
    ),
    build_apartment_building(
        "Mill Lane 15",
        palette.OCHRE_STUCCO,
        GREEN,
        Recipient("Horvat", "8", 3, paint=GREEN),
        has_elevator=False,
    ),
    _build_house_without_photos("Orchard Way 36"),
]

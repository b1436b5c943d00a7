"""Steps that many demo buildings have, each with a picture that matches its text."""

from dataclasses import dataclass, replace
from typing import Literal

from doorpath.buildings.models import MarkerType, StepKind

from ..pictures.entrances import ParkingBay
from ..pictures.interiors import Corridor, Elevator, FlatDoor, Staircase
from ..pictures.panels import DoorbellPanel
from ..pictures.parts import Wall
from .directions import KERBSIDE, DemoMarker, DemoStep
from .palette import HALL_BLUE, HALL_GREEN, RED, Paint

ORDINALS = ["ground", "first", "second", "third", "fourth", "fifth", "sixth", "seventh"]


@dataclass(frozen=True)
class Recipient:
    """The neighbour who takes the parcels of a staircase."""

    name: str
    unit_number: str
    floor: int
    side: Literal["left", "right"] = "left"
    paint: Paint = RED


def build_parking_step(wall: Wall, text: str, along: float = -0.2) -> DemoStep:
    picture = ParkingBay(wall, "Loading 30 min")
    marker = DemoMarker(MarkerType.PARKING, "Loading bay", along, KERBSIDE, picture=picture)
    return DemoStep(StepKind.APPROACH, text, picture, marker)


def build_door_step(door: DemoMarker, text: str) -> DemoStep:
    return DemoStep(StepKind.DOOR, text, door.picture, door)


def build_doorbell_step(door: DemoMarker, wall: Wall, name: str) -> DemoStep:
    row, column = len(name) % 4 + 1, len(name) % 2
    text = f"Ring {name}: {('left', 'right')[column]} column, {ORDINALS[row + 1]} from the top."
    picture = DoorbellPanel(wall, name, row, column, is_brass=wall.material == "stucco")
    return DemoStep(StepKind.DOORBELL, text, picture, door, doorbell_name=name)


def build_indoor_steps(
    door: DemoMarker, recipient: Recipient, *, has_elevator: bool
) -> list[DemoStep]:
    """Build the steps from the entrance hall to the recipient's flat."""
    floor, paint = recipient.floor, recipient.paint
    hall_color = HALL_GREEN if has_elevator else HALL_BLUE
    flat = f"Flat {recipient.unit_number}"
    handover = DemoStep(
        StepKind.HANDOVER,
        f"{flat}, the {paint.name} door. {recipient.name} also takes the neighbours’ parcels.",
        FlatDoor(hall_color, paint.color, recipient.unit_number, recipient.name, floor),
        door,
        floor=floor,
        doorbell_name=recipient.name,
        trolley_ok=has_elevator,
    )
    if not has_elevator:
        text = (
            f"No elevator. Leave the trolley in the hall and walk to the {ORDINALS[floor]} floor."
        )
        picture = Staircase(hall_color, floor)
        stairs = DemoStep(StepKind.FLOOR, text, picture, door, floor=floor, trolley_ok=False)
        return [stairs, handover]

    elevator = DemoMarker(
        MarkerType.ELEVATOR, "Elevator", door.along, door.inward + 8, door.is_behind_house
    )
    return [
        DemoStep(
            StepKind.ELEVATOR,
            f"The elevator is at the end of the hall. Take it to the {ORDINALS[floor]} floor.",
            Elevator(hall_color, floor),
            elevator,
            floor=floor,
            elevator=True,
        ),
        DemoStep(
            StepKind.CORRIDOR,
            f"Go straight out of the elevator. It is the second door on the {recipient.side}.",
            Corridor(hall_color, paint.color, recipient.side, f"Floor {floor}"),
            elevator,
            floor=floor,
        ),
        replace(handover, marker=elevator),
    ]


def restrict_to_door(door: DemoMarker, steps: list[DemoStep]) -> list[DemoStep]:
    return [replace(step, door=door) for step in steps]

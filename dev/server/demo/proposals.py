"""Directions that the demo contributor has proposed."""

from dataclasses import replace

from doorpath.buildings.models import MarkerType, StepKind

from ..pictures.entrances import Entrance
from . import palette
from .directions import DemoDirections, DemoMarker, DemoStep
from .homes import LINDEN_STREET_16, build_apartment_building
from .step_builders import Recipient


def _revise_linden_street_16() -> DemoDirections:
    """Move, repaint and recode the door, and add a step, so that the diff shows each change."""
    parking_step, door_step, *_ = LINDEN_STREET_16.steps
    old_door = door_step.marker
    assert old_door is not None
    picture = Entrance(palette.ROSE_STUCCO, palette.GREEN.color, "16")
    door = replace(old_door, along=0.8, access_code="7316", picture=picture)
    ramp = DemoMarker(MarkerType.TROLLEY_RAMP, "Dropped kerb", along=0.3, inward=-3.5)
    steps = [
        parking_step,
        DemoStep(StepKind.APPROACH, "Take the trolley over the dropped kerb.", None, ramp),
        replace(door_step, text="Go to the green arched door.", picture=picture, marker=door),
        *(
            replace(step, marker=door) if step.marker == old_door else step
            for step in LINDEN_STREET_16.steps[2:]
        ),
    ]
    return replace(LINDEN_STREET_16, steps=steps)


def _build_home(address: str, recipient: Recipient) -> DemoDirections:
    return build_apartment_building(
        address, palette.OCHRE_STUCCO, palette.RED, recipient, has_elevator=True
    )


APPROVED_BUILDING = _build_home("Station Road 10", Recipient("Keane", "3", 3))
REJECTED_BUILDING = _build_home("Mill Lane 9", Recipient("Varga", "9", 3))
PENDING_BUILDING = _build_home("Park Avenue 6", Recipient("Amari", "11", 3))
PENDING_EDIT = _revise_linden_street_16()

ALL_PROPOSALS = [APPROVED_BUILDING, REJECTED_BUILDING, PENDING_BUILDING, PENDING_EDIT]

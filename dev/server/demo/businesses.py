"""Directions to the demo district's businesses."""

from doorpath.buildings.models import MarkerType, StepKind

from ..pictures.entrances import Entrance, LoadingDock, ParkingBay
from ..pictures.interiors import Elevator, Reception
from . import palette
from .directions import DemoDirections, DemoMarker, DemoStep
from .step_builders import build_door_step, build_doorbell_step, build_parking_step


def _build_office(address: str, name: str, floor: int, access_hours: str) -> DemoDirections:
    wall = palette.GREY_PANELS
    picture = Entrance(wall, palette.BLACK.color, address.rpartition(" ")[2], "glass", sign=name)
    door = DemoMarker(MarkerType.DOOR, "Lobby", 0.5, picture=picture, access_hours=access_hours)
    elevator = DemoMarker(MarkerType.ELEVATOR, "Goods elevator", along=0.75, inward=9)
    steps = [
        build_parking_step(wall, "Use the loading bay. The bus lane has a camera."),
        build_door_step(door, "Go to the glass doors under the canopy."),
        build_doorbell_step(door, wall, name),
        DemoStep(
            StepKind.ELEVATOR,
            f"Take the goods elevator, at the back on the right, to floor {floor}.",
            Elevator(palette.HALL_BLUE, floor),
            elevator,
            floor=floor,
            elevator=True,
        ),
        DemoStep(
            StepKind.HANDOVER,
            "Reception is opposite the elevator. Put parcels on the right of the desk.",
            Reception(palette.HALL_BLUE, name.upper()),
            elevator,
            floor=floor,
        ),
    ]
    return DemoDirections(address, steps, days_since_verification=6 * floor)


def _build_supermarket(address: str) -> DemoDirections:
    wall = palette.GREY_PANELS
    parking = DemoMarker(
        MarkerType.PARKING,
        "Supplier bays",
        along=0.25,
        inward=17,
        is_behind_house=True,
        picture=ParkingBay(wall, "Suppliers only"),
    )
    ramp = DemoMarker(MarkerType.TROLLEY_RAMP, "Ramp", along=0.4, inward=5, is_behind_house=True)
    door = DemoMarker(
        MarkerType.DOOR,
        "Loading dock",
        along=0.65,
        is_behind_house=True,
        picture=LoadingDock(wall, "DELIVERIES"),
        access_hours="Mon–Sat 6:00–14:00",
    )
    steps = [
        DemoStep(
            StepKind.APPROACH,
            "Enter the car park from Harbour Quay and stop in a supplier bay.",
            parking.picture,
            parking,
        ),
        DemoStep(StepKind.APPROACH, "Push the trolley up the ramp along the wall.", None, ramp),
        build_door_step(door, "Go to the roller door between the yellow posts."),
        DemoStep(
            StepKind.HANDOVER,
            "Get a signature at the goods-in desk, just inside.",
            Reception(palette.HALL_GREEN, "GOODS IN"),
            door,
            floor=0,
        ),
    ]
    return DemoDirections(address, steps, days_since_verification=19)


BUSINESSES = [
    _build_office("Market Street 13", "Studio North", 5, "Mon–Fri 8:00–18:00"),
    _build_office("Station Road 9", "Park Dental", 2, "Mon–Fri 7:30–13:00 and 14:00–18:00"),
    _build_supermarket("Market Street 30"),
]

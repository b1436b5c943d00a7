"""The types in which demo directions are written."""

from dataclasses import dataclass

from doorpath.buildings.models import MarkerType, StepKind

from ..district.geometry import Point
from ..district.houses import House
from ..pictures.parts import Picture

# The parking lane's distance from the facade, as a value of `inward`.
KERBSIDE = -5.5


@dataclass(frozen=True)
class DemoMarker:
    """`along` and `inward` are relative to the street facade; see `House.locate`."""

    type: MarkerType
    label: str
    along: float
    inward: float = 0
    # Measures `inward` from the back wall instead.
    is_behind_house: bool = False
    picture: Picture | None = None
    unit_ranges: str | None = None
    access_code: str | None = None
    access_hours: str | None = None

    def get_grid_point(self, house: House) -> Point:
        inward = self.inward + (house.depth if self.is_behind_house else 0)
        return house.locate(self.along, inward)


@dataclass(frozen=True)
class DemoStep:
    kind: StepKind
    text: str
    picture: Picture | None
    marker: DemoMarker | None = None
    door: DemoMarker | None = None
    floor: int | None = None
    doorbell_name: str | None = None
    elevator: bool = False
    trolley_ok: bool = True


@dataclass(frozen=True)
class DemoDirections:
    address: str
    steps: list[DemoStep]
    days_since_verification: int

    @property
    def markers(self) -> list[DemoMarker]:
        references = (marker for step in self.steps for marker in (step.marker, step.door))
        return list(dict.fromkeys(marker for marker in references if marker))

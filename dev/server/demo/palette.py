"""The walls and paints of the demo buildings."""

from dataclasses import dataclass

from ..pictures.parts import Wall

RED_BRICK = Wall("#b5624a", "brick")
YELLOW_BRICK = Wall("#d3ae78", "brick")
OCHRE_STUCCO = Wall("#e9cf9a", "stucco")
ROSE_STUCCO = Wall("#e2b7a6", "stucco")
SAGE_STUCCO = Wall("#bcc9b0", "stucco")
GREY_PANELS = Wall("#c9ced2", "panel")

HALL_GREEN = "#7fa39a"
HALL_BLUE = "#8aa1b8"


@dataclass(frozen=True)
class Paint:
    name: str
    color: str


GREEN = Paint("green", "#1f6b55")
BLUE = Paint("blue", "#2c5c8f")
RED = Paint("red", "#a8433a")
BLACK = Paint("black", "#39424d")

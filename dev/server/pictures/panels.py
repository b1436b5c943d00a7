"""Close-up pictures of doorbell panels and keypads."""

from dataclasses import dataclass
from random import Random

from .canvas import Box, Canvas, Point, center_box, inset_box
from .parts import (
    HIGHLIGHT,
    INK,
    PAPER,
    STEEL_GRADIENT,
    Wall,
    draw_highlight,
    draw_wall,
)

BRASS_GRADIENT = ["#b48c3f", "#e6c784", "#cda75a", "#ecd49b", "#b8914a"]
NEIGHBOR_NAMES = [
    "Albers",
    "Bianchi",
    "Costa",
    "Demir",
    "Engel",
    "Fischer",
    "Haddad",
    "Ito",
    "Jansen",
    "Kowalski",
    "Moreau",
    "Nguyen",
    "Olsen",
    "Petrov",
    "Rossi",
    "Santos",
    "Vogel",
    "Weber",
]


def draw_button(canvas: Canvas, center: Point, radius: float, *, is_lit: bool) -> None:
    x, y = center
    canvas.fill_circle((x + 2, y + 4), radius + 2, "#10141e55")
    canvas.fill_circle(center, radius, HIGHLIGHT if is_lit else "#5c6670")
    canvas.fill_circle(center, radius * 0.8, "#fff3d1" if is_lit else "#e9edf0")


def draw_metal_plate(canvas: Canvas, box: Box, gradient: list[str]) -> None:
    canvas.draw_shadow(box, 14)
    canvas.fill_gradient(box, gradient, is_horizontal=True)
    canvas.outline_box(box, "#ffffff66", 3)
    left, top, right, bottom = inset_box(box, 22)
    for x, y in ((left, top), (right, top), (left, bottom), (right, bottom)):
        canvas.fill_circle((x, y), 8, "#10141e66")
        canvas.draw_line([(x - 5, y + 3), (x + 5, y - 3)], "#ffffff99", 2)


def _draw_speaker(canvas: Canvas, center: Point) -> None:
    for row in range(-2, 3):
        for column in range(-9, 10):
            hole = (center[0] + column * 17, center[1] + row * 17)
            canvas.fill_circle(hole, 4.5, "#10141ebb")


@dataclass(frozen=True)
class DoorbellPanel:
    """Two columns of five bells. `row` (from 0) and `column` locate `name`."""

    wall: Wall
    name: str
    row: int = 2
    column: int = 1
    is_brass: bool = False

    def draw(self) -> Canvas:
        canvas = draw_wall(self.wall, scale=4)
        gradient = BRASS_GRADIENT if self.is_brass else STEEL_GRADIENT
        draw_metal_plate(canvas, (200, 80, 1000, 820), gradient)
        _draw_speaker(canvas, (600, 180))
        names = Random(self.name).sample(NEIGHBOR_NAMES, 10)
        target_index = self.row * 2 + self.column
        names[target_index] = self.name
        for index, name in enumerate(names):
            x, y = self._locate_bell(index)
            label = center_box((x - 38, y), 250, 66)
            canvas.fill_box(inset_box(label, -4), "#10141e77", 8)
            canvas.fill_box(label, PAPER, 5)
            canvas.draw_text((x - 38, y), name, 38 if len(name) < 12 else 29, INK)
            draw_button(canvas, (x + 132, y), 29, is_lit=index == target_index)
        draw_highlight(canvas, center_box(self._locate_bell(target_index), 376, 106))
        return canvas

    @staticmethod
    def _locate_bell(index: int) -> Point:
        row, column = divmod(index, 2)
        return (412 + column * 376, 310 + row * 104)


@dataclass(frozen=True)
class Keypad:
    wall: Wall

    def draw(self) -> Canvas:
        canvas = draw_wall(self.wall, scale=4)
        draw_metal_plate(canvas, (360, 80, 840, 820), STEEL_GRADIENT)
        canvas.fill_box((420, 140, 780, 240), INK, 10)
        canvas.draw_text((600, 190), "ENTER CODE", 44, "#8ff0c4")
        for index, key in enumerate("123456789*0#"):
            row, column = divmod(index, 3)
            center = (480 + column * 120, 340 + row * 124)
            draw_button(canvas, center, 50, is_lit=key == "#")
            canvas.draw_text(center, key, 48, INK)
        return canvas

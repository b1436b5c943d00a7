"""Pictures of a building from inside."""

from dataclasses import dataclass
from typing import Literal

from .canvas import Canvas, Point, center_box, darken_color, inset_box, lighten_color
from .panels import draw_button, draw_metal_plate
from .parts import (
    BRASS,
    HIGHLIGHT,
    INK,
    PAPER,
    STEEL_GRADIENT,
    draw_arrow,
    draw_door_panel,
    draw_floor_sign,
    draw_glass,
    draw_highlight,
    draw_parcel,
    draw_plate,
    draw_potted_tree,
    draw_room,
    draw_wall_lamp,
)

FLOOR_TOP = 780
WOOD = "#9a6a42"


@dataclass(frozen=True)
class Elevator:
    wall_color: str
    floor: int

    def draw(self) -> Canvas:
        canvas = draw_room(self.wall_color, FLOOR_TOP)
        canvas.draw_shadow((330, 190, 750, FLOOR_TOP), 8)
        canvas.fill_box((330, 190, 750, FLOOR_TOP), "#7d8791")
        canvas.fill_box((356, 216, 724, FLOOR_TOP), "#39424d")
        for left in (362, 542):
            leaf = (left, 222, left + 176, FLOOR_TOP - 4)
            canvas.fill_gradient(leaf, STEEL_GRADIENT, is_horizontal=True)
        canvas.fill_gradient((362, 222, 718, 340), ["#141a2644", "#141a2600"])
        canvas.fill_box(center_box((540, 136), 170, 72), INK, 10)
        canvas.fill_polygon([(486, 150), (506, 118), (526, 150)], HIGHLIGHT)
        canvas.draw_text((570, 136), str(self.floor), 54, HIGHLIGHT)
        draw_metal_plate(canvas, (810, 220, 1040, 680), STEEL_GRADIENT)
        for floor in range(8):
            row, column = divmod(floor, 2)
            center = (875 + column * 100, 600 - row * 100)
            draw_button(canvas, center, 38, is_lit=floor == self.floor)
            canvas.draw_text(center, str(floor or "G"), 38, INK)
            if floor == self.floor:
                draw_highlight(canvas, center_box(center, 104, 104), 52)
        draw_potted_tree(canvas, (190, 820), "#39424d")
        draw_wall_lamp(canvas, (190, 280))
        return canvas


@dataclass(frozen=True)
class Staircase:
    wall_color: str
    floor: int

    def draw(self) -> Canvas:
        canvas = draw_room(self.wall_color, FLOOR_TOP)
        canvas.fill_box((440, 90, 640, 400), PAPER)
        for left in (452, 546):
            draw_glass(canvas, (left, 102, left + 82, 190))
            draw_glass(canvas, (left, 202, left + 82, 388))
        for index in range(13):
            left, top = 300 + index * 72, 776 - index * 46
            canvas.fill_box((left, top, 1200, top + 46), "#ece5d8")
            canvas.fill_box((left, top + 10, left + 80, top + 18), "#141a2622")
            canvas.fill_box((left - 8, top - 2, left + 82, top + 11), WOOD, 4)
            for x in (left + 18, left + 54):
                rail_y = 570 - (x - 300) * 46 / 72
                canvas.draw_line([(x, top), (x, rail_y)], INK, 5)
        canvas.fill_polygon([(380, 822), (1200, 298), (1200, 822)], "#d9d0bf")
        canvas.draw_line([(290, 576), (1220, -18)], darken_color(WOOD, 0.25), 18)
        canvas.fill_box((276, 560, 308, 824), darken_color(WOOD, 0.25), 4)
        canvas.fill_circle((292, 546), 24, WOOD)
        draw_floor_sign(canvas, (260, 270), self.floor)
        draw_potted_tree(canvas, (1010, 850), "#b9653f")
        return canvas


def _project(x: float, y: float, depth: float) -> Point:
    """Project a corridor point; `x` and `y` run from -1 to 1, `depth` from 1."""
    return (600 + 700 * x / depth, 420 + 560 * y / depth)


def _project_wall(
    x: float, heights: tuple[float, float], depths: tuple[float, float]
) -> list[Point]:
    corners = ((0, 0), (0, 1), (1, 1), (1, 0))
    return [_project(x, heights[i], depths[j]) for i, j in corners]


def _project_floor(y: float, half_width: float, depths: tuple[float, float]) -> list[Point]:
    corners = ((-1, 0), (-1, 1), (1, 1), (1, 0))
    return [_project(side * half_width, y, depths[j]) for side, j in corners]


@dataclass(frozen=True)
class Corridor:
    """Marks the second door on `side`."""

    wall_color: str
    door_color: str
    side: Literal["left", "right"]
    sign: str

    def draw(self) -> Canvas:
        canvas = Canvas("#f6f1e7")
        length = (1, 5.4)
        canvas.fill_polygon(_project_floor(1, 1, length), "#c2a47e")
        canvas.fill_polygon(_project_floor(1, 0.52, length), "#8c4a44")
        for x, shade in ((-1, 0.05), (1, 0.13)):
            bands = [
                ((-1, 1), "#f1ebdf"),
                ((0.2, 1), self.wall_color),
                ((0.17, 0.21), PAPER),
                ((0.92, 1), darken_color(self.wall_color, 0.4)),
            ]
            for heights, color in bands:
                wall = _project_wall(x, heights, length)
                canvas.fill_polygon(wall, darken_color(color, shade))
            for depths in ((1.3, 1.68), (2.15, 2.85), (3.7, 4.5)):
                self._draw_door(canvas, x, depths)
        canvas.fill_box((*_project(-1, -1, 5.4), *_project(1, 1, 5.4)), "#e3dbcb")
        canvas.fill_blurred((540, 345, 660, 470), "#fff8e0ff", 26)
        canvas.fill_box((548, 345, 652, 465), PAPER)
        for left in (555, 603):
            canvas.fill_gradient((left, 352, left + 42, 458), ["#a9d3ea", "#e8f3e2"])
        for depth in (1.6, 2.9, 4.2):
            lamp = center_box(_project(0, -1, depth), 230 / depth, 90 / depth**2)
            canvas.fill_blurred(inset_box(lamp, -8), "#ffe3a0cc", 18)
            canvas.fill_ellipse(lamp, "#ffffff")
        direction = -1 if self.side == "left" else 1
        target = _project_wall(direction, (-0.66, 1), (2.08, 2.96))
        canvas.draw_line([*target, *target[:2]], HIGHLIGHT, 10)
        route = [(0, 1.3), (0, 2.45), (direction * 0.62, 2.45)]
        canvas.draw_line([_project(x, 1, z) for x, z in route], HIGHLIGHT, 18)
        draw_arrow(canvas, _project(direction * 0.68, 1, 2.45), direction, HIGHLIGHT)
        for x in (500, 700):
            canvas.draw_line([(x, 130), (x, 180)], INK, 3)
        draw_plate(canvas, center_box((600, 214), 310, 76), self.sign, 38, INK)
        return canvas

    def _draw_door(self, canvas: Canvas, x: float, depths: tuple[float, float]) -> None:
        near, far = depths
        frame = _project_wall(x, (-0.66, 1), (near * 0.97, far * 1.035))
        canvas.fill_polygon(frame, PAPER)
        canvas.fill_polygon(_project_wall(x, (-0.6, 1), depths), self.door_color)
        margin = (far - near) * 0.18
        for heights in ((-0.48, 0.1), (0.34, 0.86)):
            panel = _project_wall(x, heights, (near + margin, far - margin))
            canvas.fill_polygon(panel, darken_color(self.door_color, 0.2))
        canvas.fill_circle(_project(x, 0.22, near + margin), 15 / near, BRASS)


@dataclass(frozen=True)
class FlatDoor:
    wall_color: str
    door_color: str
    unit_number: str
    name: str
    floor: int

    def draw(self) -> Canvas:
        canvas = draw_room(self.wall_color, FLOOR_TOP)
        color = self.door_color
        canvas.draw_shadow((420, 90, 780, FLOOR_TOP), 8)
        canvas.fill_box((420, 90, 780, FLOOR_TOP), PAPER)
        canvas.fill_box((404, 74, 796, 98), "#ffffff", 4)
        canvas.fill_box((446, 120, 754, FLOOR_TOP), darken_color(color, 0.6))
        canvas.fill_gradient(
            (451, 125, 749, FLOOR_TOP - 4),
            [lighten_color(color, 0.08), darken_color(color, 0.12)],
        )
        draw_door_panel(canvas, (486, 160, 714, 440), color)
        for left in (486, 610):
            draw_door_panel(canvas, (left, 520, left + 104, 740), color)
        canvas.draw_text((603, 259), self.unit_number, 104, "#10141e66")
        canvas.draw_text((600, 255), self.unit_number, 104, "#f0d28e")
        canvas.fill_circle((600, 360), 12, BRASS)
        canvas.fill_circle((600, 360), 6, INK)
        canvas.fill_box((716, 446, 738, 530), BRASS, 8)
        canvas.fill_box((664, 468, 732, 481), "#f0d28e", 6)
        nameplate = center_box((930, 350), 240, 74)
        canvas.draw_shadow(nameplate, 5)
        canvas.fill_box(nameplate, BRASS, 8)
        canvas.fill_box(inset_box(nameplate, 6), PAPER, 4)
        canvas.draw_text((930, 350), self.name, 38 if len(self.name) < 12 else 28, INK)
        draw_button(canvas, (840, 424), 20, is_lit=False)
        canvas.fill_polygon([(460, 792), (740, 792), (776, 864), (424, 864)], "#5c4630")
        canvas.fill_polygon([(470, 799), (730, 799), (759, 856), (441, 856)], "#b58a55")
        draw_floor_sign(canvas, (270, 290), self.floor)
        draw_wall_lamp(canvas, (930, 190))
        draw_potted_tree(canvas, (960, 830), "#e9e2d4")
        return canvas


@dataclass(frozen=True)
class Reception:
    wall_color: str
    sign: str

    def draw(self) -> Canvas:
        canvas = draw_room(self.wall_color, FLOOR_TOP)
        for left in range(290, 910, 26):
            canvas.fill_box((left, 0, left + 26, 600), darken_color(WOOD, 0.45))
            canvas.fill_box((left + 3, 0, left + 23, 600), lighten_color(WOOD, 0.15))
        draw_plate(canvas, center_box((600, 240), 480, 120), self.sign, 54, INK)
        for x in (170, 1030):
            draw_wall_lamp(canvas, (x, 260))
        canvas.fill_box((380, 420, 540, 520), "#2b323b", 8)
        canvas.fill_box((450, 520, 470, 550), "#2b323b")
        canvas.fill_blurred((250, 800, 980, 836), "#10141e88", 12)
        canvas.fill_gradient((250, 570, 950, 820), ["#d9d4ca", PAPER, "#ebe6dc"])
        canvas.fill_box((230, 546, 970, 576), WOOD, 6)
        canvas.fill_box((250, 790, 950, 820), "#39424d")
        draw_parcel(canvas, (690, 446, 840, 546))
        draw_highlight(canvas, (660, 416, 870, 590))
        draw_potted_tree(canvas, (1070, 830), "#39424d")
        return canvas

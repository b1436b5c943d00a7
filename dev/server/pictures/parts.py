"""Parts that several pictures share."""

import math
from dataclasses import dataclass
from random import Random
from typing import Literal, Protocol

from .canvas import (
    HEIGHT,
    WIDTH,
    Box,
    Canvas,
    Point,
    center_box,
    darken_color,
    get_box_center,
    inset_box,
    lighten_color,
)

HIGHLIGHT = "#ffb81c"
INK = "#1f2733"
PAPER = "#fbf8f1"
BRASS = "#d4ac5c"
STONE = "#e6dfd1"
ENAMEL_BLUE = "#1f4278"
STEEL_GRADIENT = ["#9ba5af", "#d8dee3", "#b9c1c9", "#e3e7ea", "#a3adb6"]
LEAF_COLORS = ["#2f5d3a", "#3f7546", "#558c50", "#6fa25c"]


class Picture(Protocol):
    def __hash__(self) -> int: ...

    def draw(self) -> Canvas: ...


@dataclass(frozen=True)
class Wall:
    color: str
    material: Literal["brick", "stucco", "panel"]


def draw_wall(wall: Wall, scale: float = 1) -> Canvas:
    """Start a picture with an outside wall. `scale` enlarges the masonry."""
    unit_width, unit_height, joint = {
        "brick": (66, 24, 3),
        "stucco": (WIDTH * 2, 72, 4),
        "panel": (240, 190, 3),
    }[wall.material]
    is_brick = wall.material == "brick"
    joint_color = (lighten_color if is_brick else darken_color)(wall.color, 0.18)
    canvas = Canvas(joint_color)
    random = Random(wall.color)
    width, height = unit_width * scale, unit_height * scale
    for row in range(math.ceil(HEIGHT / height)):
        for column in range(math.ceil(WIDTH / width) + 1):
            left = (column - (row % 2 / 2 if is_brick else 0)) * width
            top = row * height
            box = (left, top, left + width - joint, top + height - joint)
            variation = random.uniform(0, 0.16 if is_brick else 0.025)
            canvas.fill_box(box, darken_color(wall.color, variation))
    canvas.fill_gradient(
        (0, 0, WIDTH, HEIGHT), ["#fff0c833", "#fff0c80a", "#141a2622"], is_horizontal=True
    )
    return canvas


def draw_room(wall_color: str, floor_top: float) -> Canvas:
    """Start a picture with an inside wall, a dado and a tiled floor."""
    canvas = Canvas("#f1ebdf")
    canvas.fill_box((0, 470, WIDTH, floor_top), wall_color)
    canvas.fill_box((0, 458, WIDTH, 474), PAPER)
    canvas.fill_gradient((0, 474, WIDTH, 494), ["#141a2633", "#141a2600"])
    canvas.fill_box((0, floor_top - 30, WIDTH, floor_top), darken_color(wall_color, 0.4))
    canvas.fill_gradient(
        (0, 0, WIDTH, floor_top),
        ["#141a2630", "#141a2600", "#141a2600", "#141a2600", "#141a2630"],
        is_horizontal=True,
    )
    draw_paving(canvas, floor_top, "#cfc4b2")
    return canvas


def draw_paving(canvas: Canvas, top: float, color: str) -> None:
    canvas.fill_gradient((0, top, WIDTH, HEIGHT), [darken_color(color, 0.16), color])
    joint_color = darken_color(color, 0.24)
    for x in range(-600, 601, 100):
        canvas.draw_line([(600 + x, top), (600 + x * 1.5, HEIGHT)], joint_color, 1.5)
    for fraction in (0.2, 0.48, 0.84):
        y = top + (HEIGHT - top) * fraction
        canvas.draw_line([(0, y), (WIDTH, y)], joint_color, 1.5)


def draw_glass(canvas: Canvas, box: Box) -> None:
    left, top, right, bottom = box
    canvas.fill_gradient(box, ["#9dbfd1", "#587c94", "#2f4659"])
    size = min(right - left, bottom - top)
    for start, end in ((0.35, 0.7), (0.8, 0.9)):
        streak = [
            (left + size * start, top),
            (left + size * end, top),
            (left, top + size * end),
            (left, top + size * start),
        ]
        canvas.fill_polygon(streak, "#ffffff26")


def draw_door_panel(canvas: Canvas, box: Box, color: str) -> None:
    left, top, right, bottom = box
    canvas.fill_box(box, lighten_color(color, 0.18))
    canvas.fill_box((left, top, right - 3, bottom - 3), darken_color(color, 0.35))
    canvas.fill_box(inset_box(box, 4), darken_color(color, 0.12))
    canvas.fill_box(inset_box(box, 15), lighten_color(color, 0.05), 2)


def draw_plate(canvas: Canvas, box: Box, text: str, size: float, color: str) -> None:
    """Draw an enamel sign with light text on `color`."""
    canvas.draw_shadow(box, 5)
    canvas.fill_box(box, color, 12)
    canvas.outline_box(inset_box(box, 6), PAPER, 3, 8)
    canvas.draw_text(get_box_center(box), text, size, PAPER)


def draw_highlight(canvas: Canvas, box: Box, radius: float = 20) -> None:
    """Mark what the step is about, as a contributor would."""
    canvas.outline_box(inset_box(box, -4), f"{INK}99", 16, radius + 4)
    canvas.outline_box(box, HIGHLIGHT, 8, radius)


def draw_arrow(canvas: Canvas, center: Point, direction: int, color: str) -> None:
    """`direction` is 1 for right and -1 for left."""
    x, y = center
    outline = [(-34, -8), (4, -8), (4, -26), (36, 0), (4, 26), (4, 8), (-34, 8)]
    canvas.fill_polygon([(x + dx * direction, y + dy) for dx, dy in outline], color)


def draw_foliage(canvas: Canvas, center: Point, radius: float) -> None:
    random = Random(str(center))
    canvas.fill_circle(center, radius * 0.92, LEAF_COLORS[0])
    for layer, color in enumerate(LEAF_COLORS):
        for _ in range(70):
            angle = random.uniform(0, math.tau)
            distance = math.sqrt(random.random()) * radius * (1 - layer * 0.13)
            offset = layer * radius * 0.08
            leaf = (
                center[0] + math.cos(angle) * distance - offset,
                center[1] + math.sin(angle) * distance - offset,
            )
            canvas.fill_circle(leaf, radius * random.uniform(0.06, 0.13), color)


def draw_potted_tree(canvas: Canvas, base: Point, pot_color: str) -> None:
    x, y = base
    canvas.fill_blurred((x - 36, y - 10, x + 70, y + 8), "#10141e77", 7, 9)
    canvas.draw_line([(x, y - 80), (x, y - 190)], "#5a4330", 9)
    pot = [(x - 48, y - 88), (x + 48, y - 88), (x + 36, y), (x - 36, y)]
    canvas.fill_polygon(pot, pot_color)
    canvas.fill_polygon([(x + 20, y - 88), *pot[1:3], (x + 14, y)], "#141a2633")
    canvas.fill_box((x - 53, y - 98, x + 53, y - 80), lighten_color(pot_color, 0.12), 4)
    draw_foliage(canvas, (x, y - 215), 66)


def draw_wall_lamp(canvas: Canvas, center: Point) -> None:
    canvas.fill_blurred(center_box(center, 150, 150), "#ffe9b0aa", 36, 75)
    canvas.fill_box(center_box((center[0], center[1] + 40), 30, 26), BRASS, 6)
    canvas.fill_circle(center, 36, "#fff3d1")
    canvas.fill_circle(center, 27, "#fffdf5")


def draw_parcel(canvas: Canvas, box: Box) -> None:
    left, top, right, bottom = box
    middle = (left + right) / 2
    canvas.fill_blurred((left, bottom - 12, right + 24, bottom + 6), "#10141e77", 6)
    canvas.fill_gradient(box, ["#d6a86c", "#bf8f54"])
    canvas.fill_box((left, top, right, top + 14), "#e4bd86")
    canvas.fill_box((middle - 11, top, middle + 11, top + 44), "#f0dcb8")
    canvas.fill_box((left + 12, bottom - 36, left + 52, bottom - 12), PAPER, 2)


def draw_floor_sign(canvas: Canvas, center: Point, floor: int) -> None:
    x, y = center
    canvas.draw_shadow(center_box(center, 150, 180), 5)
    canvas.fill_box(center_box(center, 150, 180), INK, 14)
    canvas.draw_text((x, y - 58), "FLOOR", 24, "#b9c4cf")
    canvas.draw_text((x, y + 18), str(floor), 120, PAPER)

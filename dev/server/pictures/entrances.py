"""Pictures of a building from outside."""

from dataclasses import dataclass
from typing import Literal

from .canvas import WIDTH, Canvas, center_box, darken_color, inset_box, lighten_color
from .parts import (
    BRASS,
    ENAMEL_BLUE,
    INK,
    PAPER,
    STEEL_GRADIENT,
    STONE,
    Wall,
    draw_door_panel,
    draw_foliage,
    draw_glass,
    draw_parcel,
    draw_paving,
    draw_plate,
    draw_potted_tree,
    draw_wall,
    draw_wall_lamp,
)

GROUND = 780


def _draw_window(canvas: Canvas, left: float) -> None:
    frame = (left, 210, left + 210, 540)
    canvas.draw_shadow(inset_box(frame, -14), 6)
    canvas.fill_box(inset_box(frame, -14), STONE)
    canvas.fill_box(frame, PAPER)
    for pane_left in (left + 12, left + 110):
        draw_glass(canvas, (pane_left, 222, pane_left + 88, 310))
        draw_glass(canvas, (pane_left, 322, pane_left + 88, 528))
    canvas.fill_gradient((left, 210, left + 210, 250), ["#141a2655", "#141a2600"])
    for x in range(int(left) + 20, int(left) + 200, 34):
        draw_foliage(canvas, (x, 528), 26)
        canvas.fill_circle((x + 4, 512 + x % 11), 6, "#e5566b")
        canvas.fill_circle((x - 9, 524 - x % 7), 5, "#f59aa6")
    canvas.draw_shadow((left - 10, 538, left + 220, 578), 6)
    canvas.fill_box((left - 10, 538, left + 220, 578), "#3d4650", 4)


def _draw_facade(wall: Wall, *, has_windows: bool = True) -> Canvas:
    canvas = draw_wall(wall)
    canvas.fill_box((0, 680, WIDTH, GROUND), "#8f8c88")
    canvas.fill_box((0, 672, WIDTH, 684), "#b5b1a9")
    if has_windows:
        _draw_window(canvas, -20)
        _draw_window(canvas, 1010)
    canvas.draw_shadow((-40, 0, WIDTH, 40), 12)
    canvas.fill_box((0, 0, WIDTH, 40), STONE)
    draw_paving(canvas, GROUND, "#c3bfb7")
    return canvas


def _draw_intercom(canvas: Canvas, x: float) -> None:
    box = center_box((x, 490), 58, 120)
    canvas.draw_shadow(box, 4)
    canvas.fill_gradient(box, STEEL_GRADIENT, is_horizontal=True)
    canvas.fill_circle((x, 450), 11, "#4a545f")
    for y in range(474, 540, 14):
        canvas.fill_box((x - 21, y, x + 8, y + 8), PAPER)
        canvas.fill_circle((x + 17, y + 4), 4, "#4a545f")


def _draw_panelled_door(canvas: Canvas, color: str, bottom: float) -> None:
    canvas.draw_shadow((410, 230, 790, bottom), 9)
    canvas.fill_arch((410, 90, 790, bottom), STONE)
    canvas.fill_arch((438, 118, 762, bottom), darken_color(color, 0.5))
    canvas.fill_arch((456, 136, 744, 280), "#f7dc9f")
    for tip in ((498, 178), (600, 136), (702, 178)):
        canvas.draw_line([(600, 280), tip], darken_color(color, 0.3), 7)
    canvas.fill_arch((560, 240, 640, 280), darken_color(color, 0.3))
    canvas.fill_polygon([(574, 76), (626, 76), (618, 128), (582, 128)], PAPER)
    for left in (450, 602):
        leaf = (left, 292, left + 148, bottom)
        canvas.fill_gradient(leaf, [lighten_color(color, 0.06), darken_color(color, 0.1)])
        canvas.fill_box((left + 22, 314, left + 126, 520), darken_color(color, 0.4))
        draw_glass(canvas, (left + 27, 319, left + 121, 515))
        draw_door_panel(canvas, (left + 22, 572, left + 126, bottom - 46), color)
        canvas.fill_box((left + 6, bottom - 28, left + 142, bottom - 4), BRASS)
    for x in (586, 614):
        canvas.fill_circle((x + 2, 549), 10, "#10141e55")
        canvas.fill_circle((x, 546), 9, BRASS)


def _draw_glass_door(canvas: Canvas, color: str, bottom: float) -> None:
    canvas.fill_box((415, 190, 785, bottom), color)
    draw_glass(canvas, (431, 206, 769, 280))
    for left in (431, 608):
        draw_glass(canvas, (left, 296, left + 161, bottom - 36))
        canvas.fill_gradient((left, 296, left + 161, bottom - 36), ["#f7dc9f00", "#f7dc9f66"])
        canvas.fill_box((left, 500, left + 161, 522), "#ffffff55")
    for x in (572, 620):
        canvas.fill_box((x, 430, x + 8, 620), "#eef1f3", 4)
    canvas.draw_shadow((370, 150, 830, 190), 18)
    canvas.fill_box((370, 146, 830, 190), darken_color(color, 0.2), 4)
    canvas.fill_box((370, 146, 830, 154), lighten_color(color, 0.25), 4)


@dataclass(frozen=True)
class Entrance:
    wall: Wall
    door_color: str
    house_number: str
    style: Literal["panelled", "glass"] = "panelled"
    step_count: int = 0
    sign: str | None = None

    def draw(self) -> Canvas:
        canvas = _draw_facade(self.wall, has_windows=self.style == "panelled")
        threshold = GROUND - 14 * self.step_count
        if self.style == "panelled":
            _draw_panelled_door(canvas, self.door_color, threshold)
        else:
            for left in (-30, 990):
                canvas.fill_box((left, 190, left + 240, 672), self.door_color)
                draw_glass(canvas, (left + 12, 202, left + 228, 660))
            _draw_glass_door(canvas, self.door_color, threshold)
        for index in reversed(range(self.step_count)):
            top = threshold + 28 * index
            step = (410 - 22 * index, top, 790 + 22 * index, top + 28)
            canvas.fill_box(step, "#aaa499")
            canvas.fill_box((*step[:3], top + 10), STONE)
        plate = center_box((878, 320), 128, 100)
        draw_plate(canvas, plate, self.house_number, 62, ENAMEL_BLUE)
        _draw_intercom(canvas, 850)
        if self.sign:
            draw_plate(canvas, center_box((304, 330), 190, 76), self.sign, 28, INK)
        else:
            draw_wall_lamp(canvas, (318, 300))
        draw_potted_tree(canvas, (306, 812), "#b9653f")
        return canvas


@dataclass(frozen=True)
class Gateway:
    """An arch through the front house, with a gate, to the courtyard."""

    wall: Wall
    house_number: str
    sign: str

    def draw(self) -> Canvas:
        canvas = _draw_facade(self.wall)
        canvas.draw_shadow((370, 290, 830, GROUND), 9)
        canvas.fill_arch((370, 100, 830, GROUND), STONE)
        canvas.fill_arch((400, 130, 800, GROUND), "#4a4547")
        canvas.fill_arch((470, 270, 730, 690), "#f3dfb4")
        for x in (540, 625):
            draw_glass(canvas, (x, 370, x + 40, 440))
        canvas.fill_box((570, 550, 636, 690), "#2c5c8f")
        draw_foliage(canvas, (518, 644), 42)
        draw_foliage(canvas, (690, 654), 34)
        floor = [(470, 690), (730, 690), (800, GROUND), (400, GROUND)]
        canvas.fill_polygon(floor, "#a79e90")
        for x in range(412, 800, 34):
            canvas.draw_line([(x, 340), (x, GROUND - 8)], INK, 5)
            canvas.fill_polygon([(x - 8, 344), (x, 316), (x + 8, 344)], BRASS)
        for y in (380, 570, 752):
            canvas.draw_line([(400, y), (800, y)], INK, 10)
        canvas.draw_line([(600, 340), (600, GROUND)], INK, 14)
        canvas.fill_circle((618, 570), 11, BRASS)
        plate = center_box((912, 330), 128, 100)
        draw_plate(canvas, plate, self.house_number, 62, ENAMEL_BLUE)
        draw_plate(canvas, center_box((600, 250), 260, 70), self.sign, 34, INK)
        _draw_intercom(canvas, 880)
        draw_wall_lamp(canvas, (290, 330))
        return canvas


@dataclass(frozen=True)
class LoadingDock:
    wall: Wall
    sign: str

    def draw(self) -> Canvas:
        canvas = _draw_facade(self.wall, has_windows=False)
        canvas.fill_box((290, 220, 870, GROUND), "#39424d")
        canvas.fill_gradient((316, 246, 844, GROUND), ["#20262e", "#6b6252"])
        for box in ((370, 660, 520, 776), (390, 570, 500, 660), (540, 690, 660, 776)):
            draw_parcel(canvas, box)
        for top in range(246, 520, 30):
            canvas.fill_gradient((316, top, 844, top + 30), ["#d5dbe0", "#98a3ad"])
        draw_plate(canvas, center_box((580, 145), 460, 100), self.sign, 52, ENAMEL_BLUE)
        for x in (236, 900):
            canvas.fill_blurred((x, 826, x + 60, 842), "#10141e77", 6)
            canvas.fill_box((x, 640, x + 32, 836), "#f2c230", 14)
            for top in (680, 750):
                canvas.fill_box((x, top, x + 32, top + 32), INK)
        _draw_intercom(canvas, 960)
        draw_wall_lamp(canvas, (960, 300))
        return canvas


@dataclass(frozen=True)
class ParkingBay:
    """A van at the kerb, beside a sign that reads `notice`."""

    wall: Wall
    notice: str

    def draw(self) -> Canvas:
        canvas = Canvas(self.wall.color)
        for left in range(30, WIDTH, 200):
            for top in (-40, 170, 380):
                canvas.draw_shadow((left, top, left + 110, top + 150), 4)
                canvas.fill_box((left, top, left + 110, top + 150), PAPER)
                draw_glass(canvas, (left + 8, top + 8, left + 52, top + 142))
                draw_glass(canvas, (left + 58, top + 8, left + 102, top + 142))
        canvas.fill_box((0, 580, WIDTH, 640), "#8f8c88")
        canvas.fill_box((0, 640, WIDTH, 700), "#c3bfb7")
        canvas.fill_box((0, 690, WIDTH, 708), STONE)
        canvas.fill_gradient((0, 708, WIDTH, 900), ["#434952", "#5a616b"])
        bay = [(160, 708), (110, 836), (930, 836), (880, 708)]
        canvas.draw_line(bay, "#f2c230", 9)
        canvas.draw_line([(70, 670), (70, 300)], "#5a4330", 30)
        draw_foliage(canvas, (60, 190), 200)
        self._draw_van(canvas)
        canvas.draw_line([(890, 676), (890, 200)], "#6c757f", 12)
        draw_plate(canvas, center_box((890, 220), 170, 170), "P", 130, ENAMEL_BLUE)
        canvas.draw_shadow(center_box((890, 356), 250, 76), 5)
        canvas.fill_box(center_box((890, 356), 250, 76), PAPER, 10)
        canvas.draw_text((890, 356), self.notice, 30, INK)
        return canvas

    @staticmethod
    def _draw_van(canvas: Canvas) -> None:
        canvas.fill_blurred((210, 772, 850, 806), "#05070bbb", 10, 16)
        canvas.fill_box((200, 420, 690, 750), "#f7f8f9", 30)
        canvas.fill_polygon([(660, 424), (700, 440), (790, 590), (660, 590)], "#f7f8f9")
        canvas.fill_box((620, 580, 846, 750), "#f7f8f9", 40)
        canvas.fill_polygon([(620, 464), (694, 464), (762, 582), (620, 582)], "#47657c")
        canvas.fill_box((200, 620, 846, 656), "#0b6e6e")
        canvas.draw_line([(596, 440), (596, 720)], "#c5ccd3", 3)
        canvas.fill_box((194, 712, 852, 752), "#39424d", 12)
        canvas.fill_box((816, 664, 846, 696), "#ffd98a", 6)
        canvas.fill_box((200, 540, 214, 606), "#c8372d", 4)
        draw_parcel(canvas, (350, 490, 460, 580))
        for x in (320, 720):
            for radius, color in ((60, "#171b21"), (33, "#b9c1c9"), (11, "#6c757f")):
                canvas.fill_circle((x, 742), radius, color)

"""Antialiased drawing on top of Pillow."""

from collections.abc import Sequence
from functools import cache

from PIL import Image, ImageColor, ImageDraw, ImageFilter, ImageFont

Point = tuple[float, float]
# Left, top, right and bottom.
Box = tuple[float, float, float, float]

WIDTH = 1200
HEIGHT = 900
SUPERSAMPLING = 2


def mix_colors(first: str, second: str, fraction: float) -> str:
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + "".join(f"{round(a + (b - a) * fraction):02x}" for a, b in channels)


def darken_color(color: str, fraction: float) -> str:
    return mix_colors(color, "#141a26", fraction)


def lighten_color(color: str, fraction: float) -> str:
    return mix_colors(color, "#fffaf0", fraction)


def inset_box(box: Box, distance: float) -> Box:
    left, top, right, bottom = box
    return (left + distance, top + distance, right - distance, bottom - distance)


def center_box(center: Point, width: float, height: float) -> Box:
    x, y = center
    return (x - width / 2, y - height / 2, x + width / 2, y + height / 2)


def get_box_center(box: Box) -> Point:
    return ((box[0] + box[2]) / 2, (box[1] + box[3]) / 2)


@cache
def _load_font(size: int) -> ImageFont.FreeTypeFont | ImageFont.ImageFont:
    # Pillow's bundled font gives the same picture on every machine.
    return ImageFont.load_default(size)


def _scale(value: float) -> int:
    return round(value * SUPERSAMPLING)


def _scale_box(box: Box) -> tuple[int, int, int, int]:
    return (_scale(box[0]), _scale(box[1]), _scale(box[2]), _scale(box[3]))


def _scale_points(points: Sequence[Point]) -> list[tuple[int, int]]:
    return [(_scale(x), _scale(y)) for x, y in points]


class Canvas:
    """Coordinates are output pixels. Colours are #rrggbb or #rrggbbaa."""

    def __init__(self, background: str) -> None:
        self._image = Image.new("RGB", (_scale(WIDTH), _scale(HEIGHT)), background)
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def render_image(self) -> Image.Image:
        return self._image.reduce(SUPERSAMPLING)

    def fill_box(self, box: Box, color: str, radius: float = 0) -> None:
        self._draw.rounded_rectangle(_scale_box(box), _scale(radius), fill=color)

    def outline_box(self, box: Box, color: str, width: float, radius: float = 0) -> None:
        self._draw.rounded_rectangle(
            _scale_box(box), _scale(radius), outline=color, width=_scale(width)
        )

    def fill_ellipse(self, box: Box, color: str) -> None:
        self._draw.ellipse(_scale_box(box), fill=color)

    def fill_circle(self, center: Point, radius: float, color: str) -> None:
        self.fill_ellipse(center_box(center, radius * 2, radius * 2), color)

    def fill_arch(self, box: Box, color: str) -> None:
        """Fill a box whose top is a half circle."""
        left, top, right, bottom = box
        diameter = right - left
        circle = _scale_box((left, top, right, top + diameter))
        self._draw.pieslice(circle, 180, 360, fill=color)
        if bottom > top + diameter / 2:
            self.fill_box((left, top + diameter / 2, right, bottom), color)

    def fill_polygon(self, points: Sequence[Point], color: str) -> None:
        self._draw.polygon(_scale_points(points), fill=color)

    def draw_line(self, points: Sequence[Point], color: str, width: float) -> None:
        self._draw.line(_scale_points(points), color, _scale(width), joint="curve")

    def fill_gradient(
        self, box: Box, colors: Sequence[str], *, is_horizontal: bool = False
    ) -> None:
        left, top, right, bottom = _scale_box(box)
        stops = Image.new("RGBA", (len(colors), 1) if is_horizontal else (1, len(colors)))
        stops.putdata([ImageColor.getcolor(color, "RGBA") for color in colors])
        gradient = stops.resize((right - left, bottom - top), Image.Resampling.BILINEAR)
        self._image.paste(gradient, (left, top), gradient)

    def fill_blurred(self, box: Box, color: str, blur: float, radius: float = 0) -> None:
        """Draw a shadow or a glow; `color` has the form #rrggbbaa."""
        left, top, right, bottom = (round(edge) for edge in inset_box(box, -3 * blur))
        mask = Image.new("L", (right - left, bottom - top))
        shape = inset_box((0, 0, mask.width, mask.height), 3 * blur)
        ImageDraw.Draw(mask).rounded_rectangle(shape, radius, fill=int(color[7:], 16))
        mask = mask.filter(ImageFilter.GaussianBlur(blur)).resize(
            (_scale(mask.width), _scale(mask.height)), Image.Resampling.BILINEAR
        )
        self._image.paste(color[:7], (_scale(left), _scale(top)), mask)

    def draw_shadow(self, box: Box, distance: float) -> None:
        """Draw the shadow of `box`, lit from the top left."""
        left, top, right, bottom = box
        shadow = (left, top + distance, right + distance * 0.7, bottom + distance)
        self.fill_blurred(shadow, "#10141e66", distance)

    def draw_text(self, center: Point, text: str, size: float, color: str) -> None:
        self._draw.text(
            _scale_points([center])[0],
            text,
            fill=color,
            font=_load_font(_scale(size)),
            anchor="mm",
            stroke_width=size * SUPERSAMPLING / 60,
        )

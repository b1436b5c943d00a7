"""Logos of the demo organizations, on a transparent background."""

from dataclasses import dataclass
from typing import Literal

from PIL import Image, ImageDraw, ImageOps

LogoShape = Literal["parcel", "leaf"]

LOGO_SIZE = 256
DRAWING_SIZE = 1024
TRANSPARENT = "#ffffff00"
WHITE = "#ffffff"


@dataclass(frozen=True)
class Logo:
    shape: LogoShape
    color: str


def draw_logo(logo: Logo) -> Image.Image:
    color = logo.color
    image = Image.new("RGBA", (DRAWING_SIZE, DRAWING_SIZE), TRANSPARENT)
    draw = ImageDraw.Draw(image)
    if logo.shape == "parcel":
        outline = [(600, 230), (850, 370), (850, 655), (600, 795), (350, 655), (350, 370)]
        draw.polygon(outline, fill=color)
        draw.line([(340, 365), (600, 510), (860, 365)], WHITE, 30, joint="curve")
        draw.line([(600, 510), (600, 805)], WHITE, 30)
        for left, top in ((170, 400), (110, 490), (190, 580)):
            draw.rounded_rectangle((left, top, 305, top + 48), 24, fill=color)
    else:
        draw.rounded_rectangle(
            (260, 250, 780, 770), 258, fill=color, corners=(True, False, True, False)
        )
        draw.line([(300, 730), (660, 370)], WHITE, 34)
        draw.line([(450, 410), (450, 580), (620, 580)], WHITE, 30, joint="curve")
    return ImageOps.pad(image.crop(image.getbbox()), (LOGO_SIZE, LOGO_SIZE))

"""Validation and re-encoding of uploaded images."""

import struct
from dataclasses import dataclass
from io import BytesIO
from typing import Literal

from PIL import Image, ImageOps

ImageFormat = Literal["JPEG", "PNG"]

MAX_SOURCE_PIXELS = 25_000_000
MAX_SIDE_PIXELS = 1600
THUMBNAIL_SIDE_PIXELS = 480
JPEG_QUALITY = 85


class InvalidImageError(Exception):
    """The content is not a complete JPEG or PNG image."""


class ImageDimensionsError(Exception):
    """The image header declares more than MAX_SOURCE_PIXELS."""


@dataclass(frozen=True)
class EncodedImage:
    full: bytes
    thumbnail: bytes
    width: int
    height: int


def encode_image(content: bytes, output_format: ImageFormat) -> EncodedImage:
    """Re-encode `content` upright and without metadata, in both stored sizes.

    PNG output keeps transparency; JPEG output is flattened onto white.
    """
    image = _decode_image(content)
    image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
    if output_format == "JPEG":
        image = _flatten_image(image)
    image.info.clear()

    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return EncodedImage(
        full=_serialize_image(image, output_format),
        thumbnail=_serialize_image(thumbnail, output_format),
        width=image.width,
        height=image.height,
    )


def _decode_image(content: bytes) -> Image.Image:
    """Return the upright pixels as RGB or RGBA, checking the header first."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as source:
            if source.width * source.height > MAX_SOURCE_PIXELS:
                raise ImageDimensionsError(f"size={source.size}")
            source.draft("RGB", (MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
            image = ImageOps.exif_transpose(source)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise ImageDimensionsError(str(error)) from error
    # Pillow reports malformed chunks and EXIF blocks with any of these types.
    except (OSError, SyntaxError, ValueError, TypeError, struct.error) as error:
        raise InvalidImageError(str(error)) from error

    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def _flatten_image(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        return image
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    return background


def _serialize_image(image: Image.Image, output_format: ImageFormat) -> bytes:
    buffer = BytesIO()
    image.save(buffer, output_format, quality=JPEG_QUALITY)
    return buffer.getvalue()

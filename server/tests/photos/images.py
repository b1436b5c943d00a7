"""Generated test images, and a helper that uploads them."""

import struct
import zlib
from io import BytesIO

from PIL import Image


def serialize_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_jpeg(size=(64, 48), **options):
    return serialize_image(Image.new("RGB", size, "teal"), **options)


def create_png_header(width, height):
    """Return a PNG that declares its dimensions but has no pixel data to decode."""

    def create_chunk(body):
        return struct.pack(">I", len(body) - 4) + body + struct.pack(">I", zlib.crc32(body))

    header = b"IHDR" + struct.pack(">IIBBBBB", width, height, 8, 2, 0, 0, 0)
    return b"\x89PNG\r\n\x1a\n" + create_chunk(header) + create_chunk(b"IDAT")


def open_image(content):
    return Image.open(BytesIO(content))


def post_photo(client, content=None, **fields):
    file = BytesIO(create_jpeg() if content is None else content)
    return client.post("/photos", data={"file": (file, "photo.jpg"), **fields})


def upload_photo(client, **fields):
    response = post_photo(client, **fields)
    assert response.status_code == 201, response.json
    return response.json["id"]

import pytest
from hypothesis import given, strategies
from PIL import ExifTags, Image

from doorpath.photos.images import ImageDimensionsError, InvalidImageError, encode_image
from tests.photos.images import create_jpeg, create_png_header, open_image, serialize_image

# How a camera stores an upright scene under each EXIF orientation.
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Artist] = "secret-artist"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "secret-datum"}
    return exif


@pytest.mark.parametrize("orientation", TRANSPOSITION_BY_ORIENTATION)
def test_every_exif_orientation_comes_out_upright(orientation):
    scene = Image.new("L", (80, 40), "black")
    scene.paste("white", (0, 0, 40, 20))
    stored = scene.transpose(TRANSPOSITION_BY_ORIENTATION[orientation])

    encoded = encode_image(serialize_image(stored, exif=create_exif(orientation)), "JPEG")

    image = open_image(encoded.full).convert("L")
    corners = [(5, 5), (75, 5), (5, 35), (75, 35)]
    assert (encoded.width, encoded.height) == image.size == (80, 40)
    assert [image.getpixel(corner) > 128 for corner in corners] == [True, False, False, False]


@pytest.mark.parametrize("output_format", ["JPEG", "PNG"])
def test_metadata_is_removed(output_format):
    content = create_jpeg(
        exif=create_exif(), comment="secret-comment", xmp=b"secret-xmp", icc_profile=b"secret-icc"
    )

    encoded = encode_image(content, output_format)

    for output in (encoded.full, encoded.thumbnail):
        assert b"secret" not in output
        assert not {"exif", "comment", "xmp", "icc_profile"} & open_image(output).info.keys()


def test_large_image_is_scaled_to_both_sizes():
    encoded = encode_image(create_jpeg((2000, 4000)), "JPEG")

    assert open_image(encoded.full).size == (800, 1600)
    assert open_image(encoded.thumbnail).size == (240, 480)


def test_transparency_becomes_white_in_a_jpeg():
    content = serialize_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert open_image(encode_image(content, "JPEG").full).getpixel((0, 0)) == (255, 255, 255)


def test_palette_transparency_is_kept_in_a_png():
    content = serialize_image(Image.new("P", (8, 8)), "PNG", transparency=0)

    assert open_image(encode_image(content, "PNG").full).getpixel((0, 0))[3] == 0


def test_16_bit_grey_keeps_its_brightness():
    content = serialize_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    assert open_image(encode_image(content, "PNG").full).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("side", [5001, 10_000, 50_000])
def test_oversized_dimensions_are_refused_before_decoding(side):
    with pytest.raises(ImageDimensionsError):
        encode_image(create_png_header(side, side), "JPEG")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", create_jpeg()[:-30], serialize_image(Image.new("P", (8, 8)), "GIF")],
    ids=["empty", "svg", "truncated", "gif"],
)
def test_other_content_is_refused(content):
    with pytest.raises(InvalidImageError):
        encode_image(content, "JPEG")


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(strategies.sampled_from(["JPEG", "PNG"]), strategies.data())
def test_corrupted_image_is_either_encoded_or_refused(image_format, data):
    source = Image.new("RGB", (16, 8), "teal")
    content = bytearray(serialize_image(source, image_format, exif=create_exif(6)))
    index = data.draw(strategies.integers(0, len(content) - 1))
    content[index] = data.draw(strategies.integers(0, 255))

    try:
        encoded = encode_image(bytes(content), "JPEG")
    except (InvalidImageError, ImageDimensionsError):
        return

    assert open_image(encoded.full).size == (encoded.width, encoded.height)

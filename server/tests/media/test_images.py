import io
import struct
import zlib

import blurhash
import pytest
from PIL import ExifTags, Image, ImageOps

from tests.factories.media_files import ADOBE_RGB, DISPLAY_P3, encode_icc_profile, encode_image

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


def create_quadrant_image():
    image = Image.new("RGB", (120, 80), "red")
    image.paste("lime", (60, 0, 120, 40))
    image.paste("blue", (0, 40, 60, 80))
    return image


def get_corner_values(image):
    corners = [(x, y) for x in (5, image.width - 5) for y in (5, image.height - 5)]
    return [value for corner in corners for value in image.getpixel(corner)]


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Artist] = "Ana Private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (40.0, 26.0, 49.0)}
    return exif.tobytes()


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
async def test_upload_detects_image_from_content(upload, image_format):
    response = await upload(encode_image(create_quadrant_image(), image_format))

    assert response.status_code == 201
    expected = {"kind": "image", "width": 120, "height": 80, "durationSec": None}
    assert response.json().items() >= expected.items()


async def test_renditions_fit_their_long_edge(upload, download_image):
    media = (await upload(encode_image(Image.new("RGB", (2000, 4000))))).json()

    sizes = [(await download_image(media[key])).size for key in ("url", "cardUrl", "thumbnailUrl")]

    assert sizes == [(1024, 2048), (540, 1080), (240, 480)]
    assert (media["width"], media["height"]) == sizes[0]


async def test_one_pixel_high_panorama_keeps_its_row(upload):
    media = (await upload(encode_image(Image.new("RGB", (9000, 1))))).json()

    assert (media["width"], media["height"]) == (2048, 1)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize("orientation", range(1, 9))
async def test_orientation_applies_once(upload, download_image, image_format, orientation):
    image, exif = create_quadrant_image(), create_exif(orientation)
    expected = ImageOps.exif_transpose(Image.open(io.BytesIO(encode_image(image, exif=exif))))

    media = (await upload(encode_image(image, image_format, exif=exif))).json()

    served = await download_image(media["url"])
    assert served.size == expected.size
    assert get_corner_values(served) == pytest.approx(get_corner_values(expected), abs=20)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
async def test_renditions_keep_no_metadata(upload, download_image, image_format):
    metadata = {"exif": create_exif(), "xmp": b"<x>Ana Private</x>"}
    media = (await upload(encode_image(create_quadrant_image(), image_format, **metadata))).json()

    for key in ("url", "cardUrl", "thumbnailUrl"):
        served = await download_image(media[key])
        assert not served.info.keys() & {"exif", "xmp", "icc_profile"}


@pytest.mark.parametrize(
    ("mode", "color", "icc_profile", "expected_color"),
    [
        ("RGB", (200, 100, 50), encode_icc_profile(DISPLAY_P3), (216, 93, 25)),
        ("RGB", (200, 100, 50), encode_icc_profile(ADOBE_RGB), (227, 100, 42)),
        ("RGB", (200, 100, 50), b"malformed", (200, 100, 50)),
        ("CMYK", (0, 255, 255, 0), None, (255, 0, 0)),
    ],
    ids=["display_p3", "adobe_rgb", "malformed_profile", "cmyk"],
)
async def test_colors_convert_to_srgb(
    upload, download_image, mode, color, icc_profile, expected_color
):
    content = encode_image(Image.new(mode, (32, 32), color), icc_profile=icc_profile)

    served = await download_image((await upload(content)).json()["url"])

    assert served.getpixel((16, 16)) == pytest.approx(expected_color, abs=5)


@pytest.mark.parametrize(
    ("mode", "color", "expected_color"),
    [
        ("RGBA", (0, 0, 255, 128), (0, 0, 255, 128)),
        ("LA", (200, 64), (200, 200, 200, 64)),
        ("I;16", 32768, (128, 128, 128)),
        ("P", (255, 0, 0), (255, 0, 0)),
        ("1", 1, (255, 255, 255)),
    ],
)
async def test_png_modes_keep_color_and_alpha(upload, download_image, mode, color, expected_color):
    content = encode_image(Image.new(mode, (32, 32), color), "PNG")

    served = await download_image((await upload(content)).json()["url"])

    assert served.getpixel((16, 16)) == pytest.approx(expected_color, abs=5)


async def test_blurhash_decodes_to_the_image_color(upload):
    media = (await upload(encode_image(Image.new("RGB", (60, 40), (20, 90, 200))))).json()

    assert blurhash.decode(media["blurhash"], 8, 8)[4][4] == pytest.approx([20, 90, 200], abs=15)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
async def test_truncated_image_is_refused(upload, list_stored_keys, image_format):
    content = encode_image(Image.effect_noise((200, 200), 60).convert("RGB"), image_format)

    response = await upload(content[: len(content) // 2])

    assert (response.status_code, response.json()["code"]) == (422, "corrupt_media")
    assert list_stored_keys() == []


async def test_image_over_100_megapixels_is_refused_before_decoding(upload):
    content = encode_image(image_format="PNG")
    header_chunk = b"IHDR" + struct.pack(">II", 10_001, 10_000) + content[24:29]
    checksum = struct.pack(">I", zlib.crc32(header_chunk))

    response = await upload(content[:12] + header_chunk + checksum + content[33:])

    assert (response.status_code, response.json()["code"]) == (413, "too_many_pixels")

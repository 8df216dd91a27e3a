"""Decodes an image to upright sRGB pixels, and encodes its renditions without metadata."""

import io
from contextlib import suppress
from pathlib import Path

import blurhash
import pillow_heif
from PIL import ExifTags, Image, ImageCms

from standpoint.media.formats import create_corrupt_error
from standpoint.media.limits import check_pixel_count
from standpoint.media.models import MediaFile, MediaKind

LONG_EDGE_BY_FILE = {MediaFile.FULL: 2048, MediaFile.CARD: 1080, MediaFile.THUMBNAIL: 480}
WEBP_QUALITY = 82
# Pillow's default, 4, takes more than twice as long for slightly smaller files.
WEBP_METHOD = 2
BLURHASH_SAMPLE_SIZE = (32, 32)
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
# Pillow and libheif report malformed input with all of these.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)

pillow_heif.register_heif_opener()
# check_pixel_count replaces Pillow's own limit, which only warns up to twice its value.
Image.MAX_IMAGE_PIXELS = None


def decode_image(path: Path) -> Image.Image:
    """Return RGB or RGBA pixels as displayed, no larger than the full rendition."""
    try:
        with Image.open(path, formats=["JPEG", "PNG", "WEBP", "HEIF"]) as source:
            check_pixel_count(*source.size)
            size = fit_long_edge(source.size, LONG_EDGE_BY_FILE[MediaFile.FULL])
            source.draft(None, size)
            source.load()
            # pillow-heif rotates the pixels itself and resets this tag to 1.
            orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
            icc_profile = source.info.get("icc_profile")
            image = normalize_mode(source).resize(size, Image.Resampling.LANCZOS, reducing_gap=2)
    except DECODING_ERRORS as error:
        raise create_corrupt_error(MediaKind.IMAGE) from error

    image = convert_to_srgb(image, icc_profile)
    if orientation in TRANSPOSE_BY_ORIENTATION:
        image = image.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
    image.info.clear()
    return image


def fit_long_edge(size: tuple[int, int], long_edge: int) -> tuple[int, int]:
    scale = min(1, long_edge / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def normalize_mode(image: Image.Image) -> Image.Image:
    """Convert to an 8-bit mode that can be resampled, in the same colour space."""
    if image.mode == "I;16":
        # A direct conversion clips the values at 255 instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return image.convert("RGBA")
    return image if image.mode in ("RGB", "L", "CMYK") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if icc_profile:
        # As in a browser, a malformed or mismatched profile is ignored.
        with suppress(ImageCms.PyCMSError, OSError):
            source_profile = ImageCms.ImageCmsProfile(io.BytesIO(icc_profile))
            srgb_profile = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(source_profile, srgb_profile, image.mode, mode)
            return transform.apply(image)
    return image.convert(mode)


def write_renditions(image: Image.Image, output_directory: Path) -> None:
    for media_file, long_edge in LONG_EDGE_BY_FILE.items():
        image = image.resize(fit_long_edge(image.size, long_edge), Image.Resampling.LANCZOS)
        image.save(output_directory / media_file, quality=WEBP_QUALITY, method=WEBP_METHOD)


def compute_blurhash(image: Image.Image) -> str:
    sample = image.resize(BLURHASH_SAMPLE_SIZE, Image.Resampling.BOX).convert("RGB")
    rows = [[sample.getpixel((x, y)) for x in range(sample.width)] for y in range(sample.height)]
    component_counts = (4, 3) if image.width >= image.height else (3, 4)
    return str(blurhash.encode(rows, *component_counts))

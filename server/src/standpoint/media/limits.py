from standpoint.core.errors import PayloadTooLargeError
from standpoint.media.models import MediaKind

MEGABYTE = 1024 * 1024
MAX_BYTES_BY_KIND = {MediaKind.IMAGE: 30 * MEGABYTE, MediaKind.VIDEO: 200 * MEGABYTE}
MAX_PIXEL_COUNT = 100_000_000
MAX_VIDEO_SECONDS = 60


def check_byte_count(kind: MediaKind, byte_count: int) -> None:
    max_bytes = MAX_BYTES_BY_KIND[kind]
    if byte_count > max_bytes:
        raise PayloadTooLargeError(
            f"{kind}_too_large", f"file: {kind} size must be at most {max_bytes // MEGABYTE} MB"
        )


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise PayloadTooLargeError(
            "too_many_pixels",
            f"file: pixel count must be at most {MAX_PIXEL_COUNT}, got {width}x{height}",
        )

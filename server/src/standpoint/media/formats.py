"""Decides a file's type from its content. Names and declared content types are ignored."""

from standpoint.core.errors import InvalidFieldError
from standpoint.media.models import MediaKind

HEADER_BYTE_COUNT = 12
JPEG_SIGNATURE = b"\xff\xd8\xff"
PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
HEIF_BRANDS = {b"heic", b"heix", b"heim", b"heis", b"hevc", b"hevx", b"mif1", b"msf1"}
AVIF_BRANDS = {b"avif", b"avis"}
# QuickTime files that predate the ftyp box start with one of the others.
FIRST_VIDEO_BOX_TYPES = {b"ftyp", b"moov", b"mdat", b"wide", b"free"}


def create_unsupported_error(reason: str) -> InvalidFieldError:
    return InvalidFieldError("file", "unsupported_media", f"file: {reason}")


def create_corrupt_error(kind: MediaKind) -> InvalidFieldError:
    return InvalidFieldError("file", "corrupt_media", f"file: {kind} is truncated or corrupt")


def detect_media_kind(header: bytes) -> MediaKind:
    """Classify a file by its first `HEADER_BYTE_COUNT` bytes."""
    box_type, brand = header[4:8], header[8:12]
    is_webp = header.startswith(b"RIFF") and brand == b"WEBP"
    is_heif = box_type == b"ftyp" and brand in HEIF_BRANDS
    if header.startswith((JPEG_SIGNATURE, PNG_SIGNATURE)) or is_webp or is_heif:
        return MediaKind.IMAGE
    if box_type in FIRST_VIDEO_BOX_TYPES and brand not in AVIF_BRANDS:
        return MediaKind.VIDEO
    raise create_unsupported_error("content must be JPEG, PNG, WebP, HEIC, MP4 or MOV")

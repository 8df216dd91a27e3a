"""Turns a source file into the files that are served."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from standpoint.media.formats import HEADER_BYTE_COUNT, create_unsupported_error, detect_media_kind
from standpoint.media.images import compute_blurhash, decode_image, write_renditions
from standpoint.media.limits import check_byte_count
from standpoint.media.models import MediaFile, MediaKind, MediaPurpose
from standpoint.media.videos import extract_poster, probe_video, remux_video

# A separate, small pool bounds the memory of decoded images and leaves the default pool free.
executor = ThreadPoolExecutor(max_workers=3, thread_name_prefix="media")


@dataclass(frozen=True)
class MediaProperties:
    kind: MediaKind
    width: int
    height: int
    duration_sec: float | None
    blurhash: str


async def process_media_file(
    path: Path, purpose: MediaPurpose, output_directory: Path
) -> MediaProperties:
    """Write the `MediaFile`s of `path` to `output_directory`, off the event loop."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(executor, convert_file, path, purpose, output_directory)


def convert_file(path: Path, purpose: MediaPurpose, output_directory: Path) -> MediaProperties:
    with path.open("rb") as file:
        kind = detect_media_kind(file.read(HEADER_BYTE_COUNT))
    check_byte_count(kind, path.stat().st_size)
    if kind == MediaKind.IMAGE:
        return convert_image(path, output_directory)
    if purpose == MediaPurpose.MESSAGE:
        raise create_unsupported_error(f"content must be an image when purpose is {purpose}")
    return convert_video(path, output_directory)


def convert_image(path: Path, output_directory: Path) -> MediaProperties:
    image = decode_image(path)
    write_renditions(image, output_directory)
    return MediaProperties(MediaKind.IMAGE, *image.size, None, compute_blurhash(image))


def convert_video(path: Path, output_directory: Path) -> MediaProperties:
    probe = probe_video(path)
    video_path = output_directory / MediaFile.VIDEO
    remux_video(path, probe, video_path)
    with TemporaryDirectory() as poster_directory:
        poster_path = Path(poster_directory) / "poster.png"
        extract_poster(video_path, poster_path)
        poster = convert_image(poster_path, output_directory)
    return MediaProperties(
        MediaKind.VIDEO, poster.width, poster.height, probe.duration_sec, poster.blurhash
    )

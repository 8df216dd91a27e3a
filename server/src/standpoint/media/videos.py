"""Checks a video, copies its streams to an MP4 file without metadata, and extracts a poster."""

import json
import struct
import subprocess
from dataclasses import dataclass
from pathlib import Path

import ffmpeg

from standpoint.core.errors import InvalidFieldError
from standpoint.media.formats import create_corrupt_error, create_unsupported_error
from standpoint.media.limits import MAX_VIDEO_SECONDS, check_pixel_count
from standpoint.media.models import MediaKind

PROCESS_TIMEOUT_SECONDS = 60
MAX_BOX_COUNT = 10_000
# A recording that a phone stops at the limit is a few frames longer.
DURATION_TOLERANCE_SECONDS = 0.5
# filter_units removes SEI messages, in which some cameras record a position and a serial number.
OUTPUT_OPTIONS_BY_CODEC: dict[str, dict[str, str]] = {
    "h264": {"bsf:v": "filter_units=remove_types=6"},
    # iOS plays HEVC only under the hvc1 tag.
    "hevc": {"bsf:v": "filter_units=remove_types=39|40", "tag:v": "hvc1"},
    "mpeg4": {},
    "vp9": {},
    "av1": {},
}


@dataclass(frozen=True)
class VideoProbe:
    duration_sec: float
    video_codec: str
    audio_codec: str | None


def run_process(arguments: list[str]) -> bytes:
    # ffmpeg-python's own run() and probe() cannot stop a process after a timeout.
    try:
        return subprocess.run(
            arguments,
            stdin=subprocess.DEVNULL,
            capture_output=True,
            check=True,
            timeout=PROCESS_TIMEOUT_SECONDS,
        ).stdout
    except (subprocess.CalledProcessError, subprocess.TimeoutExpired) as error:
        raise create_corrupt_error(MediaKind.VIDEO) from error


def is_truncated(path: Path) -> bool:
    """Report whether the sample data ends early, which ffmpeg accepts without an error."""
    file_size = path.stat().st_size
    offset = 0
    with path.open("rb") as file:
        for _ in range(MAX_BOX_COUNT):
            file.seek(offset)
            box_size, box_type, large_size = struct.unpack(">I4sQ", file.read(16).ljust(16, b"\0"))
            if box_size == 0:
                break
            offset += large_size if box_size == 1 else box_size
            if offset > file_size:
                return box_type in (b"mdat", b"moov", b"moof")
    return False


def probe_video(path: Path) -> VideoProbe:
    """Describe the video, or raise if it is incomplete, unplayable on phones or over a limit."""
    if is_truncated(path):
        raise create_corrupt_error(MediaKind.VIDEO)
    entries = "format=duration:stream=codec_type,codec_name,width,height"
    # A forced demuxer keeps ffprobe from reading the file as a playlist of other files.
    command = ["ffprobe", "-f", "mov", "-of", "json", "-show_entries", entries, str(path)]
    report = json.loads(run_process(command))
    first_streams = {stream.get("codec_type"): stream for stream in reversed(report["streams"])}
    video_stream = first_streams.get("video", {})
    video_codec = video_stream.get("codec_name")
    if video_codec not in OUTPUT_OPTIONS_BY_CODEC:
        codecs = ", ".join(OUTPUT_OPTIONS_BY_CODEC)
        raise create_unsupported_error(f"video codec must be one of {codecs}, got {video_codec}")
    check_pixel_count(video_stream["width"], video_stream["height"])

    duration_sec = float(report["format"].get("duration", 0))
    if duration_sec <= 0:
        raise create_corrupt_error(MediaKind.VIDEO)
    if duration_sec >= MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS:
        message = f"file: duration must be at most {MAX_VIDEO_SECONDS} s, got {duration_sec:.1f}"
        raise InvalidFieldError("file", "video_too_long", message)
    return VideoProbe(duration_sec, video_codec, first_streams.get("audio", {}).get("codec_name"))


def remux_video(path: Path, probe: VideoProbe, output_path: Path) -> None:
    source = ffmpeg.input(str(path), format="mov")
    output = ffmpeg.output(
        source["v:0"],
        source["a:0?"],
        str(output_path),
        vcodec="copy",
        acodec="copy" if probe.audio_codec == "aac" else "aac",
        map_metadata=-1,
        map_chapters=-1,
        movflags="+faststart",
        **OUTPUT_OPTIONS_BY_CODEC[probe.video_codec],
    )
    run_process(output.compile())


def extract_poster(path: Path, output_path: Path) -> None:
    """Write the first frame as a PNG file, rotated and with square pixels."""
    frames = ffmpeg.input(str(path), format="mov")["v:0"].filter("scale", "iw*sar", "ih")
    output = frames.output(str(output_path), vframes=1, pix_fmt="rgb24", compression_level=0)
    run_process(output.compile())

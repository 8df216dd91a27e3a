"""Generates image and video files, and uploads them."""

import io
import struct
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

from PIL import Image

# The red, green and blue primaries as XYZ values, adapted to D50.
DISPLAY_P3 = [(0.5151, 0.2412, -0.0011), (0.2920, 0.6922, 0.0419), (0.1571, 0.0666, 0.7841)]
ADOBE_RGB = [(0.6097, 0.3111, 0.0195), (0.2053, 0.6257, 0.0609), (0.1492, 0.0632, 0.7446)]


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or Image.linear_gradient("L").resize((60, 40))).save(output, image_format, **options)
    return output.getvalue()


def encode_icc_profile(primaries):
    """Return a minimal RGB display profile with `primaries` and a gamma of 2.2."""

    def encode_xyz(values):
        return struct.pack(">3i", *(round(value * 65536) for value in values))

    white_point = encode_xyz((0.9642, 1, 0.8249))
    tags = {b"wtpt": b"XYZ \0\0\0\0" + white_point}
    for channel, primary in zip((b"r", b"g", b"b"), primaries, strict=True):
        tags[channel + b"XYZ"] = b"XYZ \0\0\0\0" + encode_xyz(primary)
        tags[channel + b"TRC"] = struct.pack(">4s4xIH2x", b"curv", 1, round(2.2 * 256))
    table, offset = struct.pack(">I", len(tags)), 132 + 12 * len(tags)
    for name, data in tags.items():
        table += struct.pack(">4sII", name, offset, len(data))
        offset += len(data)
    header_values = (offset, 2 << 24, b"mntrRGB XYZ ", b"acsp", white_point)
    header = struct.pack(">I4xI12s12x4s28x12s48x", *header_values)
    return header + table + b"".join(tags.values())


def encode_video(*options, duration_sec=1, extension="mp4"):
    """Return a 64x48 clip with sound. `options` are ffmpeg's output options."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / f"clip.{extension}"
        picture = ["-f", "lavfi", "-i", "testsrc=size=64x48:rate=5"]
        sound = ["-f", "lavfi", "-i", "sine=sample_rate=8000"]
        outputs = ["-t", str(duration_sec), "-pix_fmt", "yuv420p", *options, path]
        subprocess.run(["ffmpeg", *picture, *sound, *outputs], check=True, capture_output=True)
        return path.read_bytes()


def rotate_video(content):
    """Set a quarter turn in the first track's display matrix, as a phone held upright does."""
    offset = content.index(b"tkhd") + 44
    matrix = struct.pack(">9i", 0, 1 << 16, 0, -(1 << 16), 0, 0, 0, 0, 1 << 30)
    return content[:offset] + matrix + content[offset + len(matrix) :]


async def upload_file(client, headers, content, **fields):
    files = {"file": ("upload.jpg", content, "image/jpeg")}
    return await client.post("/media", headers=headers, files=files, data=fields)

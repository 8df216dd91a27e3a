"""Streams a multipart upload to disk.

FastAPI's `UploadFile` receives the whole body before authentication or any size check. This
parser refuses a file at the first chunk that shows it to be unsupported or too large.
"""

import asyncio
from pathlib import Path
from typing import BinaryIO

from fastapi import HTTPException, Request
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect

from standpoint.core.errors import InvalidFieldError, PayloadTooLargeError
from standpoint.media.formats import HEADER_BYTE_COUNT, detect_media_kind
from standpoint.media.limits import check_byte_count
from standpoint.media.models import MediaKind, MediaPurpose

# Allowance for everything in the body except the file: boundaries, part headers and fields.
MAX_OVERHEAD_BYTES = 64 * 1024

UPLOAD_BODY_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": {"type": "string", "format": "binary"},
        "purpose": {"type": "string", "enum": list(MediaPurpose), "default": MediaPurpose.PUBLIC},
    },
}


class UploadParser:
    """Writes the `file` part to `output_file`, and keeps the `purpose` part."""

    def __init__(self, boundary: bytes, declared_byte_count: int, output_file: BinaryIO) -> None:
        self._declared_byte_count = declared_byte_count
        self._output_file = output_file
        self._header_line = b""
        self._part_name = b""
        self._part_names: set[bytes] = set()
        self._purpose = b""
        self._file_header = b""
        self._body_byte_count = 0
        self._is_complete = False
        self._parser = MultipartParser(
            boundary,
            {
                "on_part_begin": self._begin_part,
                "on_header_field": self._append_header_data,
                "on_header_value": self._append_header_data,
                "on_header_end": self._end_header,
                "on_part_data": self._append_part_data,
                "on_end": self._end_body,
            },
        )

    def write_chunk(self, chunk: bytes) -> None:
        self._parser.write(chunk)
        self._body_byte_count += len(chunk)
        file_byte_count = self._output_file.tell()
        if self._body_byte_count - file_byte_count > MAX_OVERHEAD_BYTES:
            message = f"parts other than file must total at most {MAX_OVERHEAD_BYTES} bytes"
            raise PayloadTooLargeError("payload_too_large", message)
        if len(self._file_header) == HEADER_BYTE_COUNT:
            min_file_size = max(file_byte_count, self._declared_byte_count - MAX_OVERHEAD_BYTES)
            check_byte_count(detect_media_kind(self._file_header), min_file_size)

    def finish_upload(self) -> MediaPurpose:
        if not self._is_complete:
            raise FormParserError("closing boundary is missing")
        if b"file" not in self._part_names:
            raise InvalidFieldError("file", "missing", "file: part is required")
        if b"purpose" not in self._part_names:
            return MediaPurpose.PUBLIC
        try:
            return MediaPurpose(self._purpose.decode())
        except ValueError as error:
            message = f"purpose: must be one of {', '.join(MediaPurpose)}"
            raise InvalidFieldError("purpose", "enum", message) from error

    def _begin_part(self) -> None:
        self._part_name = b""

    def _append_header_data(self, data: bytes, start: int, end: int) -> None:
        self._header_line += data[start:end]

    def _end_header(self) -> None:
        header_line, self._header_line = self._header_line, b""
        if header_line.lower().startswith(b"content-disposition"):
            _, options = parse_options_header(header_line)
            self._part_name = options.get(b"name", b"")
            if self._part_name in self._part_names:
                raise FormParserError("part names must be unique")
            self._part_names.add(self._part_name)

    def _append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._part_name == b"purpose":
            self._purpose += data[start:end]
        elif self._part_name == b"file":
            self._output_file.write(data[start:end])
            missing_byte_count = HEADER_BYTE_COUNT - len(self._file_header)
            self._file_header += data[start : min(end, start + missing_byte_count)]

    def _end_body(self) -> None:
        self._is_complete = True


async def receive_upload(request: Request, output_path: Path) -> MediaPurpose:
    """Write the request's `file` part to `output_path`, and return its `purpose` part."""
    content_type, options = parse_options_header(request.headers.get("Content-Type"))
    if content_type.lower() != b"multipart/form-data" or not options.get(b"boundary"):
        raise InvalidFieldError("file", "missing", "file: body must be multipart/form-data")
    declared_byte_count = int(request.headers.get("Content-Length", 0))
    # No kind has a higher limit than video, so this refuses a body before reading any of it.
    check_byte_count(MediaKind.VIDEO, declared_byte_count - MAX_OVERHEAD_BYTES)

    try:
        with output_path.open("wb") as output_file:
            parser = UploadParser(options[b"boundary"], declared_byte_count, output_file)
            async for chunk in request.stream():
                await asyncio.to_thread(parser.write_chunk, chunk)
            return parser.finish_upload()
    except (FormParserError, ClientDisconnect) as error:
        raise HTTPException(400, "multipart body is malformed or incomplete") from error

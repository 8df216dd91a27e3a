"""Streams a stored file, whole or by byte range."""

import re
from collections.abc import AsyncIterator

import obstore
from fastapi import HTTPException
from fastapi.responses import StreamingResponse

from standpoint.media.store import MediaStore

CHUNK_BYTE_COUNT = 256 * 1024
RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")


def parse_byte_range(range_header: str, file_size: int) -> tuple[int, int] | None:
    """Return the half-open range, or None for a header that RFC 9110 lets a server ignore."""
    match = RANGE_PATTERN.fullmatch(range_header)
    first, last = match.groups() if match else ("", "")
    if first:
        if last and int(last) < int(first):
            return None
        start, end = int(first), min(int(last) + 1, file_size) if last else file_size
    elif last:
        start, end = max(0, file_size - int(last)), file_size
    else:
        return None
    if start >= end:
        message = f"Range must start before byte {file_size}, got {range_header}"
        raise HTTPException(416, message, {"Content-Range": f"bytes */{file_size}"})
    return start, end


async def create_file_response(
    store: MediaStore, key: str, range_header: str | None, cache_control: str
) -> StreamingResponse:
    """Raises `FileNotFoundError` if `store` has no object at `key`."""
    byte_range = None
    if range_header:
        metadata = await obstore.head_async(store, key)
        byte_range = parse_byte_range(range_header, metadata["size"])
    result = await obstore.get_async(
        store, key, options={"range": byte_range} if byte_range else None
    )
    start, end = result.range
    headers = {
        "Accept-Ranges": "bytes",
        "Cache-Control": cache_control,
        "Content-Length": str(end - start),
        "Content-Type": "video/mp4" if key.endswith(".mp4") else "image/webp",
    }
    if byte_range:
        headers["Content-Range"] = f"bytes {start}-{end - 1}/{result.meta['size']}"

    async def read_chunks() -> AsyncIterator[bytes]:
        async for chunk in result.stream(min_chunk_size=CHUNK_BYTE_COUNT):
            yield bytes(chunk)

    return StreamingResponse(read_chunks(), 206 if byte_range else 200, headers)

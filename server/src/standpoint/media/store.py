"""Media files in an object store: a local directory or an S3 bucket."""

import asyncio
from collections.abc import Iterable
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import obstore
from obstore.store import ObjectStore, from_url

from standpoint.core.settings import Settings
from standpoint.media.models import Media, MediaFile, MediaPurpose

MediaStore = ObjectStore

# Parts of 5 MB each that one upload holds in memory at a time.
UPLOAD_CONCURRENCY = 2


def create_media_store(settings: Settings) -> MediaStore:
    return from_url(settings.media_store_url)


def build_object_key(purpose: MediaPurpose, media_id: UUID, media_file: MediaFile) -> str:
    """The purpose is part of the key, so an unsigned request cannot address a private file."""
    return f"{purpose}/{media_id.hex[:2]}/{media_id}-{media_file}"


async def put_media_files(store: MediaStore, media: Media, directory: Path) -> None:
    for path in await asyncio.to_thread(lambda: list(directory.iterdir())):
        key = build_object_key(media.purpose, media.id, MediaFile(path.name))
        await obstore.put_async(store, key, path, max_concurrency=UPLOAD_CONCURRENCY)


async def delete_media_files(store: MediaStore, media_rows: Iterable[Media]) -> None:
    async def delete_object(key: str) -> None:
        with suppress(FileNotFoundError):
            await obstore.delete_async(store, key)

    for media in media_rows:
        keys = [build_object_key(media.purpose, media.id, media_file) for media_file in MediaFile]
        await asyncio.gather(*map(delete_object, keys))

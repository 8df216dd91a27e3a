import asyncio
from collections.abc import Sequence
from dataclasses import asdict
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.errors import InvalidFieldError
from standpoint.media.models import Media, MediaKind, MediaPurpose
from standpoint.media.processing import process_media_file
from standpoint.media.store import MediaStore, delete_media_files, put_media_files


async def store_media_file(
    session: AsyncSession, store: MediaStore, owner_id: UUID, path: Path, purpose: MediaPurpose
) -> Media:
    """Check and convert the file at `path`, store the results and insert their row.

    Several calls with one `session` may run together under `asyncio.gather`.
    """
    with TemporaryDirectory() as directory_name:
        output_directory = Path(directory_name)
        properties = await process_media_file(path, purpose, output_directory)
        media = Media(id=uuid4(), owner_id=owner_id, purpose=purpose, **asdict(properties))
        try:
            await put_media_files(store, media, output_directory)
            async with session.info.setdefault("media_insert_lock", asyncio.Lock()):
                session.add(media)
                await session.flush()
        except BaseException:
            # The cleanup task finds files through their row, so none may stay without one.
            await delete_media_files(store, [media])
            raise
    return media


async def get_owned_media(
    session: AsyncSession,
    owner_id: UUID,
    media_ids: Sequence[UUID],
    purpose: MediaPurpose,
    field_name: str,
) -> list[Media]:
    """Return the uploads in the order of `media_ids`, locked against the cleanup task."""
    if len(set(media_ids)) < len(media_ids):
        message = f"{field_name} must not repeat an id"
        raise InvalidFieldError(field_name, "duplicate_media", message)
    rows = await session.scalars(
        select(Media)
        .where(Media.id.in_(media_ids), Media.owner_id == owner_id, Media.purpose == purpose)
        .with_for_update(read=True, key_share=True)
    )
    media_by_id = {media.id: media for media in rows}
    for media_id in media_ids:
        if media_id not in media_by_id:
            message = f"{field_name}: {media_id} is not a {purpose} upload of the current user"
            raise InvalidFieldError(field_name, "unknown_media", message)
    return [media_by_id[media_id] for media_id in media_ids]


async def validate_owned_images(
    session: AsyncSession, owner_id: UUID, media_ids: Sequence[UUID], field_name: str
) -> None:
    """Raise `InvalidFieldError` unless each id names a public image of `owner_id`."""
    uploads = await get_owned_media(session, owner_id, media_ids, MediaPurpose.PUBLIC, field_name)
    for media in uploads:
        if media.kind != MediaKind.IMAGE:
            message = f"{field_name} must name images, got {media.kind} {media.id}"
            raise InvalidFieldError(field_name, "image_required", message)


async def delete_media_of_owner(session: AsyncSession, store: MediaStore, owner_id: UUID) -> None:
    """Delete rows and files. A rollback restores no file, so call this late in a transaction."""
    rows = await session.scalars(delete(Media).where(Media.owner_id == owner_id).returning(Media))
    await delete_media_files(store, rows.all())

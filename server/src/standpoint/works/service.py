"""Writes works and keeps their search terms and their spot's cover in step."""

from collections import Counter
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.errors import InvalidFieldError, NotFoundError
from standpoint.core.idempotency import find_repeated_create
from standpoint.core.models import ContentStatus
from standpoint.core.ownership import require_author
from standpoint.core.targets import Target, TargetType
from standpoint.media.models import MediaKind, MediaPurpose
from standpoint.media.service import get_owned_media
from standpoint.spots.models import Spot
from standpoint.spots.queries import match_visible_spots
from standpoint.spots.service import set_spot_cover
from standpoint.users.visibility import match_active
from standpoint.works.models import Work, WorkMedia
from standpoint.works.queries import match_visible_works
from standpoint.works.schemas import MAX_IMAGE_COUNT, MAX_VIDEO_COUNT, WorkCreate, WorkUpdate
from standpoint.works.search_terms import index_caption, index_spot, is_spot_indexed

MAX_COUNT_BY_KIND = {MediaKind.IMAGE: MAX_IMAGE_COUNT, MediaKind.VIDEO: MAX_VIDEO_COUNT}


async def create_work(session: AsyncSession, author_id: UUID, body: WorkCreate) -> None:
    if await find_repeated_create(session, Work, body.id, Work.author_id, author_id):
        return
    await validate_media(session, author_id, body.media_ids)
    await validate_spot(session, author_id, body.spot_id)
    work = Work(author_id=author_id, **body.model_dump(exclude={"media_ids"}))
    await insert_work(session, work, body.media_ids)


async def insert_work(session: AsyncSession, work: Work, media_ids: Sequence[UUID]) -> None:
    session.add(work)
    await session.flush()
    add_work_media(session, work.id, media_ids)
    await index_work(session, work)
    await refresh_spot_cover(session, work.spot_id)


async def update_work(
    session: AsyncSession, work_id: UUID, author_id: UUID, body: WorkUpdate
) -> None:
    work = await lock_own_work(session, work_id, author_id)
    previous_spot_id = work.spot_id
    changes = body.model_dump(exclude_unset=True, exclude={"media_ids"})
    if body.spot_id != previous_spot_id:
        await validate_spot(session, author_id, body.spot_id)
    if body.media_ids is not None:
        await validate_media(session, author_id, body.media_ids)
        await session.execute(delete(WorkMedia).where(WorkMedia.work_id == work_id))
        add_work_media(session, work_id, body.media_ids)
    for field_name, value in changes.items():
        setattr(work, field_name, value)
    await refresh_spot_covers(session, [previous_spot_id, work.spot_id])
    await index_work(session, work)


async def delete_work(session: AsyncSession, work_id: UUID, author_id: UUID) -> None:
    await lock_own_work(session, work_id, author_id)
    await delete_works(session, Work.id == work_id)


async def erase_works_of_author(session: AsyncSession, author_id: UUID) -> None:
    await delete_works(session, Work.author_id == author_id)


async def set_work_status(session: AsyncSession, work: Work, status: ContentStatus) -> None:
    work.status = status
    await refresh_spot_cover(session, work.spot_id)


async def lock_linked_spot(session: AsyncSession, work_id: UUID) -> None:
    """Call before locking a work: a spot edit locks the spot and then its works, in that order."""
    await lock_spot(session, await session.scalar(select(Work.spot_id).where(Work.id == work_id)))


async def refresh_spot_cover(session: AsyncSession, spot_id: UUID | None) -> None:
    """Set the cover to the first media item of the most liked active work; the newest wins a tie.

    Does nothing for a `spot_id` of None, which is the value of an unlinked work.
    """
    # The lock makes concurrent refreshes run in turn, so that the last one sees every change.
    spot = await lock_spot(session, spot_id)
    if spot is None:
        return
    top_work_id = (
        select(Work.id)
        .where(Work.spot_id == spot_id, match_active(Work.status))
        .order_by(Work.like_count.desc(), Work.created_at.desc(), Work.id.desc())
        .limit(1)
        .scalar_subquery()
    )
    media_id = await session.scalar(
        select(WorkMedia.media_id).where(WorkMedia.work_id == top_work_id, WorkMedia.position == 0)
    )
    await set_spot_cover(session, spot.id, media_id)


async def handle_spot_change(session: AsyncSession, spot: Spot) -> None:
    """Update the linked works if the name, type or status of `spot` changed."""
    # All works of a spot are indexed together, so any one of them shows whether they are current.
    work = await session.scalar(select(Work).where(Work.spot_id == spot.id).limit(1))
    if work is not None and not await is_spot_indexed(session, work, spot):
        await index_spot(session, Work.spot_id == spot.id, spot)


async def unlink_spot_works(session: AsyncSession, spot_id: UUID) -> None:
    await index_spot(session, Work.spot_id == spot_id, None)
    await session.execute(update(Work).where(Work.spot_id == spot_id).values(spot_id=None))
    await refresh_spot_cover(session, spot_id)


def add_work_media(session: AsyncSession, work_id: UUID, media_ids: Sequence[UUID]) -> None:
    session.add_all(
        WorkMedia(work_id=work_id, position=position, media_id=media_id)
        for position, media_id in enumerate(media_ids)
    )


async def validate_media(session: AsyncSession, author_id: UUID, media_ids: list[UUID]) -> None:
    media = await get_owned_media(session, author_id, media_ids, MediaPurpose.PUBLIC, "mediaIds")
    for kind, count in Counter(item.kind for item in media).items():
        if count > MAX_COUNT_BY_KIND[kind]:
            raise InvalidFieldError(
                "mediaIds",
                f"too_many_{kind}s",
                f"mediaIds allows at most {MAX_COUNT_BY_KIND[kind]} of kind {kind}, got {count}",
            )


async def validate_spot(session: AsyncSession, author_id: UUID, spot_id: UUID | None) -> None:
    if spot_id is not None and not await session.scalar(
        select(Spot.id)
        .where(Spot.id == spot_id, match_visible_spots(author_id, include_own_hidden=True))
        .with_for_update(key_share=True)
    ):
        raise InvalidFieldError(
            "spotId", "unknown_spot", f"spotId {spot_id} does not exist or is not visible"
        )


async def lock_own_work(session: AsyncSession, work_id: UUID, author_id: UUID) -> Work:
    await lock_linked_spot(session, work_id)
    work = await session.scalar(
        select(Work)
        .where(Work.id == work_id, match_visible_works(author_id, include_own_hidden=True))
        .with_for_update(key_share=True)
    )
    if work is None:
        raise NotFoundError("work", work_id)
    require_author(Target(TargetType.WORK, work_id), work.author_id, author_id)
    return work


async def lock_spot(session: AsyncSession, spot_id: UUID | None) -> Spot | None:
    if spot_id is None:
        return None
    return await session.scalar(
        select(Spot)
        .where(Spot.id == spot_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def delete_works(session: AsyncSession, work_filter: ColumnElement[bool]) -> None:
    spot_ids = await session.scalars(delete(Work).where(work_filter).returning(Work.spot_id))
    await refresh_spot_covers(session, spot_ids.all())


async def refresh_spot_covers(session: AsyncSession, spot_ids: Iterable[UUID | None]) -> None:
    # A fixed lock order prevents a deadlock between two such calls.
    for spot_id in sorted({spot_id for spot_id in spot_ids if spot_id}):
        await refresh_spot_cover(session, spot_id)


async def index_work(session: AsyncSession, work: Work) -> None:
    await index_spot(session, Work.id == work.id, await lock_spot(session, work.spot_id))
    await index_caption(session, work)

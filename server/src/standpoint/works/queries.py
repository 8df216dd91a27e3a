"""Reads works as one viewer sees them."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from standpoint.core.errors import NotFoundError
from standpoint.reactions.models import Like, Save
from standpoint.spots.models import Spot
from standpoint.spots.queries import match_visible_spots
from standpoint.users.visibility import match_visible
from standpoint.works.models import Work
from standpoint.works.schemas import LinkedSpot, WorkDetail, WorkSummary

WorkSchema = TypeVar("WorkSchema", bound=WorkSummary)


def match_visible_works(
    viewer_id: UUID | None, *, include_own_hidden: bool = False
) -> ColumnElement[bool]:
    return match_visible(
        Work.status, Work.author_id, viewer_id, include_own_hidden=include_own_hidden
    )


async def get_work_detail(
    session: AsyncSession, work_id: UUID, viewer_id: UUID | None
) -> WorkDetail:
    details = await _load_works(session, WorkDetail, [work_id], viewer_id, include_own_hidden=True)
    if not details:
        raise NotFoundError("work", work_id)
    return details[0]


async def list_work_summaries(
    session: AsyncSession,
    work_ids: Sequence[UUID],
    viewer_id: UUID | None,
    *,
    include_own_hidden: bool = False,
) -> list[WorkSummary]:
    """Return the visible works among `work_ids`, in that order, with two statements."""
    return await _load_works(
        session, WorkSummary, work_ids, viewer_id, include_own_hidden=include_own_hidden
    )


async def _load_works(
    session: AsyncSession,
    schema: type[WorkSchema],
    work_ids: Sequence[UUID],
    viewer_id: UUID | None,
    *,
    include_own_hidden: bool,
) -> list[WorkSchema]:
    is_liked = select(Like.id).where(Like.work_id == Work.id, Like.user_id == viewer_id).exists()
    is_saved = select(Save.id).where(Save.work_id == Work.id, Save.user_id == viewer_id).exists()
    result = await session.execute(
        select(Work, Spot.name, Spot.type, is_liked, is_saved)
        .outerjoin(Spot, and_(Spot.id == Work.spot_id, match_visible_spots(viewer_id)))
        .options(joinedload(Work.author), selectinload(Work.media))
        .where(
            Work.id.in_(work_ids),
            match_visible_works(viewer_id, include_own_hidden=include_own_hidden),
        )
        .execution_options(populate_existing=True)
    )
    works = {}
    for work, spot_name, spot_type, has_like, has_save in result:
        item = works[work.id] = schema.model_validate(work)
        item.is_liked, item.is_saved = has_like, has_save
        if work.spot_id and spot_name:
            item.spot = LinkedSpot(id=work.spot_id, name=spot_name, type=spot_type)
    return [works[work_id] for work_id in work_ids if work_id in works]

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
    details = await load_works(session, WorkDetail, [work_id], viewer_id, include_own_hidden=True)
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
    return await load_works(
        session, WorkSummary, work_ids, viewer_id, include_own_hidden=include_own_hidden
    )


def match_reaction(model: type[Like | Save], viewer_id: UUID | None) -> ColumnElement[bool]:
    # PostgreSQL plans EXISTS as a hash of all the viewer's reactions; this probes one index entry.
    reaction_id = select(model.id).where(model.work_id == Work.id, model.user_id == viewer_id)
    return reaction_id.scalar_subquery().is_not(None)


async def load_works(
    session: AsyncSession,
    schema: type[WorkSchema],
    work_ids: Sequence[UUID],
    viewer_id: UUID | None,
    *,
    include_own_hidden: bool,
) -> list[WorkSchema]:
    result = await session.execute(
        select(
            Work,
            Spot.name,
            Spot.type,
            match_reaction(Like, viewer_id),
            match_reaction(Save, viewer_id),
        )
        .outerjoin(Spot, and_(Spot.id == Work.spot_id, match_visible_spots(viewer_id)))
        .options(joinedload(Work.author), selectinload(Work.media))
        .where(
            Work.id.in_(work_ids),
            match_visible_works(viewer_id, include_own_hidden=include_own_hidden),
        )
        .execution_options(populate_existing=True)
    )
    works = {}
    for work, spot_name, spot_type, is_liked, is_saved in result:
        item = works[work.id] = schema.model_validate(work)
        item.is_liked, item.is_saved = is_liked, is_saved
        if work.spot_id and spot_name:
            item.spot = LinkedSpot(id=work.spot_id, name=spot_name, type=spot_type)
    return [works[work_id] for work_id in work_ids if work_id in works]

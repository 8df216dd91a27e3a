"""Reads dynamics as one viewer sees them."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from standpoint.core.errors import NotFoundError
from standpoint.core.pagination import Page, create_page, select_newest_page
from standpoint.dynamics.models import Dynamic, DynamicCategory
from standpoint.dynamics.schemas import DynamicDetail
from standpoint.users.visibility import match_visible


def match_visible_dynamics(viewer_id: UUID | None) -> ColumnElement[bool]:
    """A profile lists no dynamics, so the feed is where authors see their hidden ones."""
    return match_visible(Dynamic.status, Dynamic.author_id, viewer_id, include_own_hidden=True)


async def list_dynamics(
    session: AsyncSession,
    category: DynamicCategory | None,
    cursor: str | None,
    viewer_id: UUID | None,
) -> Page[DynamicDetail]:
    statement = select_visible_dynamics(viewer_id)
    if category is not None:
        statement = statement.where(Dynamic.category == category)
    dynamics = await session.scalars(
        select_newest_page(statement, Dynamic.created_at, Dynamic.id, cursor)
    )
    items = [DynamicDetail.model_validate(dynamic) for dynamic in dynamics]
    return create_page(items, lambda item: (item.created_at, item.id))


async def get_dynamic_detail(
    session: AsyncSession, dynamic_id: UUID, viewer_id: UUID | None
) -> DynamicDetail:
    statement = select_visible_dynamics(viewer_id).where(Dynamic.id == dynamic_id)
    dynamic = await session.scalar(statement)
    if dynamic is None:
        raise NotFoundError("dynamic", dynamic_id)
    return DynamicDetail.model_validate(dynamic)


def select_visible_dynamics(viewer_id: UUID | None) -> Select[Dynamic]:
    return (
        select(Dynamic)
        .options(joinedload(Dynamic.author), selectinload(Dynamic.images))
        .where(match_visible_dynamics(viewer_id))
        .execution_options(populate_existing=True)
    )

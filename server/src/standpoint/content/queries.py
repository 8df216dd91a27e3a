"""Reads content of any target type."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.collections.models import Collection
from standpoint.comments.models import Comment
from standpoint.core.errors import NotFoundError
from standpoint.core.targets import Target, TargetType
from standpoint.dynamics.models import Dynamic
from standpoint.spots.models import Spot
from standpoint.users.visibility import match_visible
from standpoint.works.models import Work

# Each of these has `id`, `author_id`, `status` and `created_at`.
Content = Spot | Work | Collection | Dynamic | Comment

CONTENT_MODELS: dict[TargetType, type[Content]] = {
    TargetType.SPOT: Spot,
    TargetType.WORK: Work,
    TargetType.COLLECTION: Collection,
    TargetType.DYNAMIC: Dynamic,
    TargetType.COMMENT: Comment,
}


async def get_visible_target(
    session: AsyncSession,
    target: Target,
    viewer_id: UUID | None,
    *,
    include_own_hidden: bool = False,
    lock: bool = False,
) -> Content:
    """Return the row that `target` names, or raise `NotFoundError` if the viewer cannot see it.

    `lock` serialises the transactions that write the row's counters, and keeps the row from
    being deleted before this transaction ends.
    """
    model = CONTENT_MODELS[target.type]
    is_visible = match_visible(
        model.status, model.author_id, viewer_id, include_own_hidden=include_own_hidden
    )
    statement = select(model).where(model.id == target.id, is_visible)
    if lock:
        statement = statement.with_for_update(key_share=True, of=model)
    content = await session.scalar(statement.execution_options(populate_existing=True))
    if not isinstance(content, Content):
        raise NotFoundError(target.type, target.id)
    if isinstance(content, Comment):
        parent_id = content.parent_id
        parent = Target(TargetType.COMMENT, parent_id) if parent_id else content.target
        await get_visible_target(session, parent, viewer_id, include_own_hidden=True)
    return content

"""Keeps each target's `comment_count` equal to the number of comments that it shows."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from standpoint.comments.models import Comment
from standpoint.content.queries import CONTENT_MODELS
from standpoint.core.targets import TargetType
from standpoint.users.visibility import match_active


async def lock_targets(
    session: AsyncSession, target_type: TargetType, target_ids: Iterable[UUID] | Select[UUID]
) -> list[UUID]:
    """Lock the targets before their comments change, so that a recount misses no new comment."""
    model = CONTENT_MODELS[target_type]
    statement = select(model.id).where(model.id.in_(target_ids)).order_by(model.id)
    return list(await session.scalars(statement.with_for_update(key_share=True)))


async def recount_comments(
    session: AsyncSession, target_type: TargetType, target_ids: list[UUID]
) -> None:
    """Count the active comments, leaving out the replies to a hidden one."""
    model = CONTENT_MODELS[target_type]
    parent = aliased(Comment)
    comment_count = (
        select(func.count())
        .select_from(Comment)
        .outerjoin(parent, parent.id == Comment.parent_id)
        .where(
            Comment.get_target_column(target_type) == model.id,
            match_active(Comment.status),
            or_(Comment.parent_id.is_(None), match_active(parent.status)),
        )
        .scalar_subquery()
    )
    # One array parameter, because a statement takes at most 32,767 parameters.
    is_listed = model.id == func.any(target_ids)
    await session.execute(update(model).where(is_listed).values(comment_count=comment_count))

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.comments.counters import lock_targets, recount_comments
from standpoint.comments.models import COMMENTABLE_TYPES, Comment
from standpoint.comments.schemas import CommentCreate
from standpoint.content.queries import get_visible_target
from standpoint.core.errors import InvalidFieldError, NotFoundError
from standpoint.core.idempotency import find_repeated_create
from standpoint.core.models import ContentStatus
from standpoint.core.ownership import require_author
from standpoint.core.targets import Target, TargetType
from standpoint.notifications.models import NotificationCode
from standpoint.notifications.service import create_notification
from standpoint.users.visibility import match_visible


async def get_replied_comment(
    session: AsyncSession, comment_id: UUID, target: Target, viewer_id: UUID
) -> Comment:
    comment = await session.scalar(
        select(Comment).where(
            Comment.id == comment_id,
            Comment.match_target(target),
            match_visible(Comment.status, Comment.author_id, viewer_id),
        )
    )
    if comment is None:
        raise InvalidFieldError(
            "parentId",
            "unknown_comment",
            f"comment {comment_id} is not a visible comment of {target.type} {target.id}",
        )
    if comment.parent_id is not None:
        await get_replied_comment(session, comment.parent_id, target, viewer_id)
    return comment


async def create_comment(session: AsyncSession, author_id: UUID, body: CommentCreate) -> None:
    if await find_repeated_create(session, Comment, body.id, Comment.author_id, author_id):
        return
    content = await get_visible_target(session, body.target, author_id, lock=True)
    assert not isinstance(content, Comment)
    comment = Comment(id=body.id, author_id=author_id, body=body.body, **body.target.column_values)
    # Keyed by recipient, so that a reply to the content's author notifies them once.
    notification_codes = {content.author_id: NotificationCode.COMMENT_ADDED}
    if body.parent_id is not None:
        replied_comment = await get_replied_comment(session, body.parent_id, body.target, author_id)
        comment.parent_id = replied_comment.parent_id or replied_comment.id
        notification_codes[replied_comment.author_id] = NotificationCode.COMMENT_REPLIED
    session.add(comment)
    content.comment_count += 1
    await session.flush()

    for user_id, code in notification_codes.items():
        await create_notification(
            session,
            user_id=user_id,
            code=code,
            actor_id=author_id,
            target=Target(TargetType.COMMENT, comment.id),
        )


async def delete_comment(session: AsyncSession, user_id: UUID, comment_id: UUID) -> None:
    """Delete the user's own comment with its replies."""
    comment = await session.get(Comment, comment_id)
    if comment is None:
        raise NotFoundError("comment", comment_id)
    require_author(Target(TargetType.COMMENT, comment_id), comment.author_id, user_id)
    await lock_targets(session, comment.target_type, [comment.target_id])
    await session.execute(delete(Comment).where(Comment.id == comment_id))
    await recount_comments(session, comment.target_type, [comment.target_id])


async def set_comment_status(
    session: AsyncSession, comment: Comment, status: ContentStatus
) -> None:
    """Hide or restore a comment. Its replies disappear and return with it."""
    await lock_targets(session, comment.target_type, [comment.target_id])
    await session.execute(update(Comment).where(Comment.id == comment.id).values(status=status))
    await recount_comments(session, comment.target_type, [comment.target_id])


async def hide_spot_comments(session: AsyncSession, spot_id: UUID) -> None:
    await lock_targets(session, TargetType.SPOT, [spot_id])
    await session.execute(
        update(Comment).where(Comment.spot_id == spot_id).values(status=ContentStatus.HIDDEN)
    )
    await recount_comments(session, TargetType.SPOT, [spot_id])


async def erase_comments_of_author(session: AsyncSession, author_id: UUID) -> None:
    """Delete the author's comments with their replies, and correct the counts."""
    for target_type in COMMENTABLE_TYPES:
        target_column = Comment.get_target_column(target_type)
        is_erased = (Comment.author_id == author_id) & target_column.is_not(None)
        target_ids = await lock_targets(
            session, target_type, select(target_column).where(is_erased)
        )
        await session.execute(delete(Comment).where(is_erased))
        await recount_comments(session, target_type, target_ids)

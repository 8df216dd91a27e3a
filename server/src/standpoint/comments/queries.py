"""Reads comments as one viewer sees them."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from standpoint.comments.models import Comment
from standpoint.comments.schemas import CommentDetail, CommentPage
from standpoint.content.queries import get_visible_target
from standpoint.core.pagination import (
    NEWEST_SORT_KEY,
    PAGE_SIZE,
    Page,
    create_page,
    decode_cursor,
    select_newest_page,
)
from standpoint.core.targets import Target, TargetType
from standpoint.users.visibility import match_visible


def match_visible_comments(comment: type[Comment], viewer_id: UUID | None) -> ColumnElement[bool]:
    return match_visible(comment.status, comment.author_id, viewer_id, include_own_hidden=True)


def select_comments(viewer_id: UUID | None) -> Select[Comment, int]:
    reply = aliased(Comment)
    reply_count = (
        select(func.count())
        .where(reply.parent_id == Comment.id, match_visible_comments(reply, viewer_id))
        .scalar_subquery()
    )
    return (
        select(Comment, reply_count)
        .options(joinedload(Comment.author))
        .where(match_visible_comments(Comment, viewer_id))
        .execution_options(populate_existing=True)
    )


async def fetch_comment_page(
    session: AsyncSession, statement: Select[Comment, int]
) -> Page[CommentDetail]:
    comments = [
        CommentDetail.model_validate(comment).model_copy(update={"reply_count": reply_count})
        for comment, reply_count in await session.execute(statement)
    ]
    return create_page(comments, lambda comment: (comment.created_at, comment.id))


async def get_comment_detail(
    session: AsyncSession, comment_id: UUID, viewer_id: UUID | None
) -> CommentDetail:
    target = Target(TargetType.COMMENT, comment_id)
    await get_visible_target(session, target, viewer_id, include_own_hidden=True)
    statement = select_comments(viewer_id).where(Comment.id == comment_id)
    return (await fetch_comment_page(session, statement)).items[0]


async def list_comments(
    session: AsyncSession, target: Target, viewer_id: UUID | None, cursor: str | None
) -> CommentPage:
    """Return the target's top-level comments, newest first."""
    content = await get_visible_target(session, target, viewer_id, include_own_hidden=True)
    assert not isinstance(content, Comment)
    statement = select_comments(viewer_id).where(
        Comment.match_target(target), Comment.parent_id.is_(None)
    )
    page = await fetch_comment_page(
        session, select_newest_page(statement, Comment.created_at, Comment.id, cursor)
    )
    return CommentPage(
        items=page.items, next_cursor=page.next_cursor, comment_count=content.comment_count
    )


async def list_replies(
    session: AsyncSession, parent_id: UUID, viewer_id: UUID | None, cursor: str | None
) -> Page[CommentDetail]:
    """Return a comment's replies, oldest first."""
    parent = Target(TargetType.COMMENT, parent_id)
    await get_visible_target(session, parent, viewer_id, include_own_hidden=True)
    statement = select_comments(viewer_id).where(Comment.parent_id == parent_id)
    if cursor is not None:
        sort_key = decode_cursor(cursor, NEWEST_SORT_KEY)
        statement = statement.where(tuple_(Comment.created_at, Comment.id) > sort_key)
    return await fetch_comment_page(
        session, statement.order_by(Comment.created_at, Comment.id).limit(PAGE_SIZE + 1)
    )

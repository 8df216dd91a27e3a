from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from standpoint.auth.dependencies import CurrentUser, ViewerId
from standpoint.comments import queries, service
from standpoint.comments.schemas import CommentCreate, CommentDetail, CommentListQuery, CommentPage
from standpoint.core.dependencies import Session
from standpoint.core.pagination import Page

router = APIRouter(tags=["comments"])


@router.get("/comments")
async def list_comments(
    query: Annotated[CommentListQuery, Query()], session: Session, viewer_id: ViewerId
) -> CommentPage:
    """Top-level comments, newest first."""
    return await queries.list_comments(session, query.target, viewer_id, query.cursor)


@router.post("/comments", status_code=201)
async def create_comment(body: CommentCreate, session: Session, user: CurrentUser) -> CommentDetail:
    await service.create_comment(session, user.id, body)
    return await queries.get_comment_detail(session, body.id, user.id)


@router.get("/comments/{comment_id}/replies")
async def list_replies(
    comment_id: UUID, session: Session, viewer_id: ViewerId, cursor: str | None = None
) -> Page[CommentDetail]:
    """Oldest first."""
    return await queries.list_replies(session, comment_id, viewer_id, cursor)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(comment_id: UUID, session: Session, user: CurrentUser) -> None:
    """Also deletes the comment's replies."""
    await service.delete_comment(session, user.id, comment_id)

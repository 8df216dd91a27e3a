from uuid import UUID

from fastapi import APIRouter

from standpoint.auth.dependencies import CurrentModerator, CurrentUser, ViewerId
from standpoint.collections.service import remove_spot_from_collections
from standpoint.comments.service import hide_spot_comments
from standpoint.core.dependencies import Session
from standpoint.core.pagination import Page
from standpoint.spots import editing, history, queries
from standpoint.spots.editing_schemas import (
    RevisionNumber,
    SpotCreate,
    SpotRevisionDetail,
    SpotUpdate,
)
from standpoint.spots.schemas import SpotDetail
from standpoint.works.service import handle_spot_change, unlink_spot_works

router = APIRouter(tags=["spots"])


@router.get("/spots/{spot_id}")
async def get_spot(spot_id: UUID, session: Session, viewer_id: ViewerId) -> SpotDetail:
    return await queries.get_spot_detail(session, spot_id, viewer_id)


@router.post("/spots", status_code=201)
async def create_spot(body: SpotCreate, session: Session, user: CurrentUser) -> SpotDetail:
    await editing.create_spot(session, user, body)
    return await queries.get_spot_detail(session, body.id, user.id)


@router.patch("/spots/{spot_id}")
async def edit_spot(
    spot_id: UUID, body: SpotUpdate, session: Session, user: CurrentUser
) -> SpotDetail:
    """Open to any user whom the author has not blocked.

    409 names the fields that changed since `baseRevision`.
    """
    spot = await queries.get_visible_spot(session, spot_id, user.id)
    await editing.edit_spot(session, spot, user.id, body)
    await handle_spot_change(session, spot)
    return await queries.get_spot_detail(session, spot_id, user.id)


@router.delete("/spots/{spot_id}", status_code=204)
async def delete_spot(spot_id: UUID, session: Session, user: CurrentUser) -> None:
    spot = await queries.get_visible_spot(session, spot_id, user.id)
    await editing.delete_spot(session, spot, user.id)
    await unlink_spot_works(session, spot_id)
    await remove_spot_from_collections(session, spot_id)
    await hide_spot_comments(session, spot_id)


@router.get("/spots/{spot_id}/revisions")
async def list_revisions(
    spot_id: UUID, session: Session, viewer_id: ViewerId, cursor: str | None = None
) -> Page[SpotRevisionDetail]:
    await queries.get_visible_spot(session, spot_id, viewer_id)
    return await history.list_revisions(session, spot_id, cursor)


@router.post("/spots/{spot_id}/revisions/{number}/revert")
async def revert_revision(
    spot_id: UUID, number: RevisionNumber, session: Session, moderator: CurrentModerator
) -> SpotDetail:
    spot = await queries.get_visible_spot(session, spot_id, moderator.id)
    await editing.revert_revision(session, spot, number, moderator.id)
    await handle_spot_change(session, spot)
    return await queries.get_spot_detail(session, spot_id, moderator.id)

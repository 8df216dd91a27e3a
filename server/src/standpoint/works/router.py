from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from standpoint.auth.dependencies import CurrentUser, ViewerId
from standpoint.core.dependencies import Session
from standpoint.core.pagination import Page
from standpoint.works import listing, queries, service
from standpoint.works.schemas import WorkCreate, WorkDetail, WorkFilters, WorkSummary, WorkUpdate

router = APIRouter(tags=["works"])


@router.get("/works")
async def list_works(
    filters: Annotated[WorkFilters, Query()], session: Session, viewer_id: ViewerId
) -> Page[WorkSummary]:
    """`q` matches the caption or the linked spot's name; `type` is the linked spot's type."""
    return await listing.list_works(session, filters, viewer_id)


@router.post("/works", status_code=201)
async def create_work(body: WorkCreate, session: Session, user: CurrentUser) -> WorkDetail:
    await service.create_work(session, user.id, body)
    return await queries.get_work_detail(session, body.id, user.id)


@router.get("/works/{work_id}")
async def get_work(work_id: UUID, session: Session, viewer_id: ViewerId) -> WorkDetail:
    return await queries.get_work_detail(session, work_id, viewer_id)


@router.patch("/works/{work_id}")
async def update_work(
    work_id: UUID, body: WorkUpdate, session: Session, user: CurrentUser
) -> WorkDetail:
    await service.update_work(session, work_id, user.id, body)
    return await queries.get_work_detail(session, work_id, user.id)


@router.delete("/works/{work_id}", status_code=204)
async def delete_work(work_id: UUID, session: Session, user: CurrentUser) -> None:
    await service.delete_work(session, work_id, user.id)

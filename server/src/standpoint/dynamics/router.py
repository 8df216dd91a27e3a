from uuid import UUID

from fastapi import APIRouter

from standpoint.auth.dependencies import CurrentUser, ViewerId
from standpoint.core.dependencies import Session
from standpoint.core.pagination import Page
from standpoint.dynamics import queries, service
from standpoint.dynamics.models import DynamicCategory
from standpoint.dynamics.schemas import DynamicCreate, DynamicDetail

router = APIRouter(tags=["dynamics"])


@router.get("/dynamics")
async def list_dynamics(
    session: Session,
    viewer_id: ViewerId,
    category: DynamicCategory | None = None,
    cursor: str | None = None,
) -> Page[DynamicDetail]:
    return await queries.list_dynamics(session, category, cursor, viewer_id)


@router.post("/dynamics", status_code=201)
async def create_dynamic(body: DynamicCreate, session: Session, user: CurrentUser) -> DynamicDetail:
    await service.create_dynamic(session, user.id, body)
    return await queries.get_dynamic_detail(session, body.id, user.id)


@router.get("/dynamics/{dynamic_id}")
async def get_dynamic(dynamic_id: UUID, session: Session, viewer_id: ViewerId) -> DynamicDetail:
    return await queries.get_dynamic_detail(session, dynamic_id, viewer_id)


@router.delete("/dynamics/{dynamic_id}", status_code=204)
async def delete_dynamic(dynamic_id: UUID, session: Session, user: CurrentUser) -> None:
    await service.delete_dynamic(session, dynamic_id, user.id)

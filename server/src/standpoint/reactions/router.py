from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from standpoint.auth.dependencies import CurrentUser
from standpoint.core.dependencies import Session
from standpoint.core.pagination import Page
from standpoint.core.targets import Target, TargetType
from standpoint.reactions import queries, service
from standpoint.reactions.schemas import (
    LikeTargetType,
    OfflineSpotList,
    ReactionState,
    SavedItem,
    SaveListQuery,
    SaveTargetType,
)

router = APIRouter(tags=["reactions"])


async def get_like_target(target_type: LikeTargetType, target_id: UUID) -> Target:
    return Target(TargetType(target_type), target_id)


async def get_save_target(target_type: SaveTargetType, target_id: UUID) -> Target:
    return Target(TargetType(target_type), target_id)


LikeTarget = Annotated[Target, Depends(get_like_target)]
SaveTarget = Annotated[Target, Depends(get_save_target)]


@router.put("/likes/{target_type}/{target_id}")
async def add_like(target: LikeTarget, session: Session, user: CurrentUser) -> ReactionState:
    return await service.set_like(session, user.id, target, is_active=True)


@router.delete("/likes/{target_type}/{target_id}")
async def remove_like(target: LikeTarget, session: Session, user: CurrentUser) -> ReactionState:
    return await service.set_like(session, user.id, target, is_active=False)


@router.put("/saves/{target_type}/{target_id}")
async def add_save(target: SaveTarget, session: Session, user: CurrentUser) -> ReactionState:
    return await service.set_save(session, user.id, target, is_active=True)


@router.delete("/saves/{target_type}/{target_id}")
async def remove_save(target: SaveTarget, session: Session, user: CurrentUser) -> ReactionState:
    return await service.set_save(session, user.id, target, is_active=False)


@router.get("/me/saves")
async def list_saves(
    query: Annotated[SaveListQuery, Query()], session: Session, user: CurrentUser
) -> Page[SavedItem]:
    return await queries.list_saves(session, user.id, query)


@router.get("/me/offline-spots")
async def list_offline_spots(session: Session, user: CurrentUser) -> OfflineSpotList:
    """The spots that the caller saved, or that are in their own or saved collections."""
    return await queries.list_offline_spots(session, user.id)

from uuid import UUID

from fastapi import APIRouter

from standpoint.auth.dependencies import CurrentUser, ViewerId
from standpoint.core.dependencies import Session
from standpoint.core.pagination import Page
from standpoint.media.service import validate_owned_images
from standpoint.users import queries, service
from standpoint.users.schemas import Account, AccountUpdate, BlockedUser, UserProfile

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.patch("/me")
async def update_account(body: AccountUpdate, user: CurrentUser, session: Session) -> Account:
    if body.avatar_media_id is not None:
        await validate_owned_images(session, user.id, [body.avatar_media_id], "avatarMediaId")
    service.update_account(user, body)
    return Account.model_validate(user)


@router.get("/users/{user_id}")
async def get_user_profile(user_id: UUID, viewer_id: ViewerId, session: Session) -> UserProfile:
    return await queries.get_user_profile(session, user_id, viewer_id)


@router.get("/blocks")
async def list_blocked_users(
    user: CurrentUser, session: Session, cursor: str | None = None
) -> Page[BlockedUser]:
    return await queries.list_blocked_users(session, user.id, cursor)


@router.put("/blocks/{user_id}", status_code=204)
async def block_user(user_id: UUID, user: CurrentUser, session: Session) -> None:
    await service.block_user(session, user.id, user_id)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, session: Session) -> None:
    await service.unblock_user(session, user.id, user_id)

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.errors import InvalidFieldError, NotFoundError
from standpoint.users.models import Block, User
from standpoint.users.schemas import AccountUpdate


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


def update_account(user: User, update: AccountUpdate) -> None:
    """Apply `update`. The caller has checked that `user` owns the avatar's media."""
    changes = update.model_dump(exclude_none=True, exclude={"notify_prefs"})
    if "avatar_media_id" in update.model_fields_set:
        changes["avatar_media_id"] = update.avatar_media_id
    if update.notify_prefs is not None:
        preferences = update.notify_prefs.model_dump(exclude_none=True)
        changes |= {f"notify_{kind}": is_enabled for kind, is_enabled in preferences.items()}
    for column_name, value in changes.items():
        setattr(user, column_name, value)


async def block_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise InvalidFieldError("userId", "self_block", "userId must differ from the caller's id")
    if await session.get(User, blocked_id) is None:
        raise NotFoundError("user", blocked_id)
    await session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )


async def unblock_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )

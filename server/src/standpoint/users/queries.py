from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.collections.models import Collection
from standpoint.core.errors import NotFoundError
from standpoint.core.models import ContentStatus
from standpoint.core.pagination import Page, create_page, select_newest_page
from standpoint.spots.models import Spot
from standpoint.users.models import Block, User
from standpoint.users.schemas import BlockedUser, UserProfile
from standpoint.users.visibility import match_active, match_block
from standpoint.works.models import Work


def select_active_count(
    author_id: SQLColumnExpression[UUID], status: SQLColumnExpression[ContentStatus], user_id: UUID
) -> ScalarSelect[int]:
    return select(func.count()).where(author_id == user_id, match_active(status)).scalar_subquery()


async def get_user_profile(
    session: AsyncSession, user_id: UUID, viewer_id: UUID | None
) -> UserProfile:
    statement = select(
        User,
        select_active_count(Spot.author_id, Spot.status, user_id),
        select_active_count(Work.author_id, Work.status, user_id),
        select_active_count(Collection.owner_id, Collection.status, user_id),
        match_block(viewer_id, user_id),
    ).where(User.id == user_id)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("user", user_id)
    user, spot_count, work_count, collection_count, is_blocked = row
    return UserProfile(
        id=user.id,
        display_name=user.display_name,
        avatar_url=user.avatar_url,
        bio=user.bio,
        role=user.role,
        has_active_membership=user.has_active_membership,
        created_at=user.created_at,
        spot_count=spot_count,
        work_count=work_count,
        collection_count=collection_count,
        is_blocked=is_blocked,
    )


async def list_blocked_users(
    session: AsyncSession, blocker_id: UUID, cursor: str | None
) -> Page[BlockedUser]:
    statement = (
        select(User, Block.created_at)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker_id)
    )
    rows = await session.execute(
        select_newest_page(statement, Block.created_at, Block.blocked_id, cursor)
    )
    blocked_users = [
        BlockedUser(
            id=user.id,
            display_name=user.display_name,
            avatar_url=user.avatar_url,
            blocked_at=blocked_at,
        )
        for user, blocked_at in rows
    ]
    return create_page(blocked_users, lambda user: (user.blocked_at, user.id))

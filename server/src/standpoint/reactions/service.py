"""Sets and clears likes and saves. A counter changes in the transaction of its row."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped

from standpoint.collections.models import Collection
from standpoint.content.queries import get_visible_target
from standpoint.core.targets import Target
from standpoint.notifications.models import NotificationCode
from standpoint.notifications.service import create_notification
from standpoint.reactions.models import Like, Save
from standpoint.reactions.schemas import ReactionState
from standpoint.spots.models import Spot
from standpoint.works.models import Work
from standpoint.works.service import lock_linked_spot, refresh_spot_cover

SAVE_COLUMNS: dict[type[Work | Collection | Spot], Mapped[UUID | None]] = {
    Work: Save.work_id,
    Collection: Save.collection_id,
    Spot: Save.spot_id,
}
NOTIFICATION_CODES = {Like: NotificationCode.WORK_LIKED, Save: NotificationCode.CONTENT_SAVED}


async def set_like(
    session: AsyncSession, user_id: UUID, target: Target, *, is_active: bool
) -> ReactionState:
    await lock_linked_spot(session, target.id)
    work = await get_visible_target(session, target, user_id, include_own_hidden=True, lock=True)
    assert isinstance(work, Work)
    if count_change := await write_reaction(
        session, Like, user_id, target, work.author_id, is_active
    ):
        work.like_count += count_change
        await refresh_spot_cover(session, work.spot_id)
    return ReactionState(is_active=is_active, count=work.like_count)


async def set_save(
    session: AsyncSession, user_id: UUID, target: Target, *, is_active: bool
) -> ReactionState:
    content = await get_visible_target(session, target, user_id, include_own_hidden=True, lock=True)
    assert isinstance(content, Spot | Work | Collection)
    content.save_count += await write_reaction(
        session, Save, user_id, target, content.author_id, is_active
    )
    return ReactionState(is_active=is_active, count=content.save_count)


async def erase_reactions_of_user(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user's likes and saves, and correct the counters and covers."""
    is_liked = Work.id.in_(select(Like.work_id).where(Like.user_id == user_id))
    # Spots are locked before their works, as in `set_like`.
    spot_ids = await session.scalars(
        select(Spot.id)
        .where(Spot.id.in_(select(Work.spot_id).where(is_liked)))
        .order_by(Spot.id)
        .with_for_update(key_share=True)
    )
    await session.execute(update(Work).where(is_liked).values(like_count=Work.like_count - 1))
    for model, target_column in SAVE_COLUMNS.items():
        await session.execute(
            update(model)
            .where(model.id.in_(select(target_column).where(Save.user_id == user_id)))
            .values(save_count=model.save_count - 1)
        )
    await session.execute(delete(Like).where(Like.user_id == user_id))
    await session.execute(delete(Save).where(Save.user_id == user_id))
    for spot_id in spot_ids:
        await refresh_spot_cover(session, spot_id)


async def write_reaction(
    session: AsyncSession,
    model: type[Like | Save],
    user_id: UUID,
    target: Target,
    author_id: UUID,
    is_active: bool,
) -> int:
    """Insert or delete the row, and return the change of the counter: 1, -1 or 0."""
    if not is_active:
        deleted_id = await session.scalar(
            delete(model)
            .where(model.user_id == user_id, model.match_target(target))
            .returning(model.id)
        )
        return -1 if deleted_id else 0

    inserted_id = await session.scalar(
        insert(model)
        .values(user_id=user_id, **target.column_values)
        .on_conflict_do_nothing()
        .returning(model.id)
    )
    if inserted_id is None:
        return 0
    await create_notification(
        session, user_id=author_id, code=NOTIFICATION_CODES[model], actor_id=user_id, target=target
    )
    return 1

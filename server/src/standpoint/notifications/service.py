from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.events import record_event
from standpoint.core.targets import Target
from standpoint.notifications.models import (
    Notification,
    NotificationCategory,
    NotificationCode,
    NotificationKind,
    NotificationParams,
)
from standpoint.users.models import User
from standpoint.users.visibility import match_block

KIND_BY_CODE = {
    NotificationCode.WORK_LIKED: NotificationKind.LIKE,
    NotificationCode.CONTENT_SAVED: NotificationKind.SAVE,
    NotificationCode.COMMENT_ADDED: NotificationKind.COMMENT,
    NotificationCode.COMMENT_REPLIED: NotificationKind.COMMENT,
    NotificationCode.SPOT_EDITED: NotificationKind.SYSTEM,
    NotificationCode.REVISION_REVERTED: NotificationKind.SYSTEM,
    NotificationCode.CONTENT_HIDDEN: NotificationKind.SYSTEM,
    NotificationCode.CONTENT_RESTORED: NotificationKind.SYSTEM,
}
PREFERENCE_BY_KIND = {
    NotificationKind.LIKE: User.notify_likes,
    NotificationKind.SAVE: User.notify_likes,
    NotificationKind.COMMENT: User.notify_comments,
    NotificationKind.SYSTEM: User.notify_system,
}
MODERATION_CODES = {
    NotificationCode.REVISION_REVERTED,
    NotificationCode.CONTENT_HIDDEN,
    NotificationCode.CONTENT_RESTORED,
}


@dataclass(frozen=True)
class NotificationCreated:
    user_id: UUID
    notification_id: UUID
    kind: NotificationKind


async def create_notification(
    session: AsyncSession,
    *,
    user_id: UUID,
    code: NotificationCode,
    actor_id: UUID | None = None,
    target: Target | None = None,
    params: NotificationParams | None = None,
) -> None:
    """Notify `user_id`, except of their own action, a blocked actor's action, a kind that they
    disabled, or a repeated like or save.

    For a comment or a reply, `target` is the new comment. `SPOT_EDITED` takes
    `params={"changedFields": [...]}`. The actor of a moderation outcome is not stored.
    """
    if actor_id == user_id:
        return
    if code in MODERATION_CODES:
        actor_id = None
    kind = KIND_BY_CODE[code]
    is_enabled = await session.scalar(
        select(PREFERENCE_BY_KIND[kind]).where(User.id == user_id, ~match_block(user_id, actor_id))
    )
    if not is_enabled:
        return

    is_system = kind == NotificationKind.SYSTEM
    notification_id = await session.scalar(
        insert(Notification)
        .values(
            user_id=user_id,
            category=NotificationCategory.SYSTEM
            if is_system
            else NotificationCategory.INTERACTIONS,
            kind=kind,
            code=code,
            actor_id=actor_id,
            params=params or {},
            **(target.column_values if target else {}),
        )
        .on_conflict_do_nothing()
        .returning(Notification.id)
    )
    if notification_id is not None:
        record_event(session, NotificationCreated(user_id, notification_id, kind))


async def mark_notifications_read(
    session: AsyncSession, user_id: UUID, category: NotificationCategory, until: datetime
) -> None:
    await session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.category == category,
            Notification.created_at <= until,
            ~Notification.read,
        )
        .values(read=True)
    )

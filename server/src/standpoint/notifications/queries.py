from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.collections.models import Collection
from standpoint.comments.models import COMMENTABLE_TYPES, Comment
from standpoint.content.queries import CONTENT_MODELS, Content
from standpoint.core.media_urls import build_media_url
from standpoint.core.pagination import Page, create_page, select_newest_page
from standpoint.dynamics.models import Dynamic
from standpoint.notifications.models import Notification, NotificationCategory, NotificationCode
from standpoint.notifications.schemas import NotificationDetail
from standpoint.spots.models import Spot
from standpoint.users.models import User
from standpoint.users.schemas import UserSummary
from standpoint.users.visibility import match_unblocked, match_visible
from standpoint.works.models import Work, WorkMedia

EXCERPT_LENGTH = 140
# The badge reads "99+" from here on, so counting stops.
MAX_UNREAD_COUNT = 100


def match_absent_or_visible(model: type[Content], user_id: UUID) -> ColumnElement[bool]:
    """Hidden content appears only in the notification that tells its author so."""
    return or_(
        model.id.is_(None),
        match_visible(model.status, model.author_id, user_id),
        and_(
            Notification.code == NotificationCode.CONTENT_HIDDEN,
            match_visible(model.status, model.author_id, user_id, include_own_hidden=True),
        ),
    )


def select_visible_notifications(
    user_id: UUID, category: NotificationCategory
) -> Select[Notification]:
    """Join each notification to its comment, and to its target or that comment's target."""
    statement = select(Notification).outerjoin(Comment, Comment.id == Notification.comment_id)
    for target_type in COMMENTABLE_TYPES:
        model = CONTENT_MODELS[target_type]
        target_id = func.coalesce(
            getattr(Notification, f"{target_type}_id"), Comment.get_target_column(target_type)
        )
        statement = statement.outerjoin(model, model.id == target_id)
    is_visible = and_(
        or_(Notification.actor_id.is_(None), match_unblocked(Notification.actor_id, user_id)),
        *(match_absent_or_visible(model, user_id) for model in CONTENT_MODELS.values()),
    )
    return statement.where(
        Notification.user_id == user_id,
        Notification.category == category,
        # COALESCE makes the planner estimate the conditions as one. Multiplied, their estimates
        # are so low that it joins all of the user's rows instead of reading one page by index.
        func.coalesce(is_visible, false()),
    )


def build_notification_detail(
    notification: Notification,
    comment: Comment | None,
    actor: User | None,
    cover_id: UUID | None,
    target_title: str,
) -> NotificationDetail:
    target = comment.target if comment else notification.target
    return NotificationDetail(
        id=notification.id,
        user_id=notification.user_id,
        kind=notification.kind,
        code=notification.code,
        params=notification.params,
        actor_id=notification.actor_id,
        actor=UserSummary.model_validate(actor) if actor else None,
        target_type=target.type if target else None,
        target_id=target.id if target else None,
        target_title=target_title[:EXCERPT_LENGTH],
        thumbnail_url=build_media_url(cover_id, "thumbnail.webp") if cover_id else None,
        comment_excerpt=comment.body[:EXCERPT_LENGTH] if comment else None,
        read=notification.read,
        created_at=notification.created_at,
    )


async def list_notifications(
    session: AsyncSession, user_id: UUID, category: NotificationCategory, cursor: str | None
) -> Page[NotificationDetail]:
    work_cover_id = (
        select(WorkMedia.media_id)
        .where(WorkMedia.work_id == Work.id)
        .order_by(WorkMedia.position)
        .limit(1)
        .correlate(Work)
        .scalar_subquery()
    )
    cover_id = func.coalesce(Spot.cover_media_id, work_cover_id)
    target_title = func.coalesce(Spot.name, Work.caption, Collection.title, Dynamic.body, "")
    statement = (
        select_visible_notifications(user_id, category)
        .outerjoin(User, User.id == Notification.actor_id)
        .add_columns(Comment, User, cover_id, target_title)
    )
    rows = await session.execute(
        select_newest_page(statement, Notification.created_at, Notification.id, cursor)
    )
    items = [build_notification_detail(*row) for row in rows]
    return create_page(items, lambda item: (item.created_at, item.id))


async def count_unread_notifications(
    session: AsyncSession, user_id: UUID, category: NotificationCategory
) -> int:
    unread = select_visible_notifications(user_id, category).where(~Notification.read)
    result = await session.execute(
        select(func.count()).select_from(unread.limit(MAX_UNREAD_COUNT).subquery())
    )
    return result.scalar_one()

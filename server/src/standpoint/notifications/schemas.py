from datetime import datetime
from uuid import UUID

from standpoint.core.pagination import CursorTime
from standpoint.core.schemas import ApiModel, RequestModel
from standpoint.core.targets import TargetType
from standpoint.notifications.models import (
    NotificationCategory,
    NotificationCode,
    NotificationKind,
    NotificationParams,
)
from standpoint.users.schemas import UserSummary


class NotificationDetail(ApiModel):
    """The app renders the text from `code`. A comment's target is the content that it is on."""

    id: UUID
    user_id: UUID
    kind: NotificationKind
    code: NotificationCode
    params: NotificationParams
    actor_id: UUID | None
    actor: UserSummary | None
    target_type: TargetType | None
    target_id: UUID | None
    target_title: str
    thumbnail_url: str | None
    comment_excerpt: str | None
    read: bool
    created_at: datetime


class NotificationsRead(RequestModel):
    """`until` is the `createdAt` of the newest notification that the user has seen."""

    category: NotificationCategory
    until: CursorTime

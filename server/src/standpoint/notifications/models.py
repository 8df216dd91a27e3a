from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.models import Base, PrimaryKey, Timestamp, UserKey
from standpoint.core.targets import TARGET_COUNT_SQL, TargetColumns, create_target_indexes

NotificationParams = dict[str, str | list[str]]


class NotificationKind(StrEnum):
    SYSTEM = "system"
    LIKE = "like"
    COMMENT = "comment"
    SAVE = "save"
    FOLLOW_DM = "follow_dm"


class NotificationCode(StrEnum):
    WORK_LIKED = "work_liked"
    CONTENT_SAVED = "content_saved"
    COMMENT_ADDED = "comment_added"
    COMMENT_REPLIED = "comment_replied"
    SPOT_EDITED = "spot_edited"
    REVISION_REVERTED = "revision_reverted"
    CONTENT_HIDDEN = "content_hidden"
    CONTENT_RESTORED = "content_restored"


class NotificationCategory(StrEnum):
    SYSTEM = "system"
    INTERACTIONS = "interactions"


class Notification(TargetColumns, Base):
    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint(f"{TARGET_COUNT_SQL} <= 1", name="at_most_one_target"),
        Index(None, "user_id", "category", "created_at", "id"),
        Index(
            "ix_notifications_unread",
            "user_id",
            "category",
            "created_at",
            postgresql_where=text("NOT read"),
        ),
        # Toggling a like or a save notifies once.
        Index(
            "uq_notifications_reaction",
            "user_id",
            "actor_id",
            "kind",
            "spot_id",
            "work_id",
            "collection_id",
            "dynamic_id",
            "comment_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("kind IN ('like', 'save')"),
        ),
        *create_target_indexes(),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey]
    category: Mapped[NotificationCategory]
    kind: Mapped[NotificationKind]
    code: Mapped[NotificationCode]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    params: Mapped[NotificationParams] = mapped_column(JSONB, default=dict)
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]

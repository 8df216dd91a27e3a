from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.clock import get_current_time
from standpoint.core.languages import DEFAULT_LANGUAGE
from standpoint.core.media_urls import build_media_url
from standpoint.core.models import Base, OptionalText, PrimaryKey, Timestamp, UserKey


class UserRole(StrEnum):
    USER = "user"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    avatar_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    bio: Mapped[OptionalText]
    role: Mapped[UserRole] = mapped_column(default=UserRole.USER)
    is_member: Mapped[bool] = mapped_column(default=False)
    member_until: Mapped[datetime | None]
    language: Mapped[str] = mapped_column(default=DEFAULT_LANGUAGE)
    notify_dm: Mapped[bool] = mapped_column(default=True)
    notify_comments: Mapped[bool] = mapped_column(default=True)
    notify_likes: Mapped[bool] = mapped_column(default=True)
    notify_system: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[Timestamp]

    @property
    def avatar_url(self) -> str | None:
        media_id = self.avatar_media_id
        return build_media_url(media_id, "thumbnail.webp") if media_id else None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def notify_prefs(self) -> dict[str, bool]:
        return {
            "dm": self.notify_dm,
            "comments": self.notify_comments,
            "likes": self.notify_likes,
            "system": self.notify_system,
        }

    @property
    def has_active_membership(self) -> bool:
        expires_at = self.member_until
        return self.is_member and expires_at is not None and expires_at > get_current_time()


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (Index(None, "blocker_id", "created_at", "blocked_id"),)

    blocker_id: Mapped[UserKey] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserKey] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[Timestamp]

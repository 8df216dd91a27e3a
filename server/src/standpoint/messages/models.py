from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.models import Base, Counter, PrimaryKey, Timestamp, UserKey


class Thread(Base):
    """A conversation of two users. Its row lock serialises sends and read receipts."""

    __tablename__ = "threads"
    __table_args__ = (
        UniqueConstraint("first_user_id", "second_user_id"),
        CheckConstraint("first_user_id < second_user_id", name="users_are_ordered"),
    )

    id: Mapped[PrimaryKey]
    first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    second_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    last_sequence: Mapped[Counter]

    def get_peer_id(self, user_id: UUID) -> UUID | None:
        """Return the other member's id, or None if that account was deleted."""
        return self.second_user_id if self.first_user_id == user_id else self.first_user_id


class ThreadMember(Base):
    """One member's state in a thread."""

    __tablename__ = "thread_members"
    __table_args__ = (
        Index(None, "user_id", "last_message_at", "thread_id"),
        Index("ix_thread_members_unread", "user_id", postgresql_where=text("unread_count > 0")),
        Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
    )

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    # The inbox's sort key. Until the first message, it is the thread's creation time.
    last_message_at: Mapped[Timestamp]
    last_read_sequence: Mapped[Counter]
    unread_count: Mapped[Counter]
    # Set when unread_count leaves 0; cleared when it returns to 0 or the mail is sent.
    mail_due_at: Mapped[datetime | None]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("thread_id", "sequence"),)

    id: Mapped[PrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    # 1, 2, 3... within the thread, in commit order and without gaps.
    sequence: Mapped[int]
    sender_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    text: Mapped[str | None]
    image_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    sent_at: Mapped[Timestamp]

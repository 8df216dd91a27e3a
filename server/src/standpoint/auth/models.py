from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.models import Base, PrimaryKey, Timestamp, UserKey


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey] = mapped_column(index=True)
    created_at: Mapped[Timestamp]
    expires_at: Mapped[datetime]

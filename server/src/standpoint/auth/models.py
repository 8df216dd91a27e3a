from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.models import Base, Counter, PrimaryKey, Timestamp, UserKey


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserKey] = mapped_column(index=True)
    created_at: Mapped[Timestamp]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    CURRENT_EMAIL = "current_email"
    NEW_EMAIL = "new_email"
    PASSWORD = "password"
    ACCOUNT_DELETION = "account_deletion"


class OneTimeCode(Base):
    """The latest code that was sent to an address for a purpose."""

    __tablename__ = "one_time_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    digest: Mapped[bytes]
    failure_count: Mapped[Counter]
    expires_at: Mapped[datetime]


class AuthFailure(Base):
    """A wrong code or password for an address, whether or not the address has an account."""

    __tablename__ = "auth_failures"
    __table_args__ = (Index(None, "email", "created_at"),)

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    created_at: Mapped[Timestamp]

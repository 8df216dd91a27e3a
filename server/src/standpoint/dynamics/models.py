from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from standpoint.core.models import Base, Counter, PrimaryKey, Status, Timestamp, UserKey
from standpoint.media.models import Media
from standpoint.users.models import User


class DynamicCategory(StrEnum):
    NEWS = "news"
    EVENT = "event"
    QA = "qa"
    ANNOUNCEMENT = "announcement"
    REMINDER = "reminder"


class Dynamic(Base):
    __tablename__ = "dynamics"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "category", "created_at", "id"),
        # Serves the Map's upcoming events.
        Index(
            None,
            "event_start",
            postgresql_include=["event_lat", "event_lng", "id", "author_id"],
            postgresql_where=text("status = 'active' AND category = 'event'"),
        ),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserKey] = mapped_column(index=True)
    category: Mapped[DynamicCategory]
    body: Mapped[str]
    event_start: Mapped[datetime | None]
    event_lat: Mapped[float | None]
    event_lng: Mapped[float | None]
    event_time_zone: Mapped[str | None]
    event_country_code: Mapped[str | None]
    event_region: Mapped[str | None]
    comment_count: Mapped[Counter]
    status: Mapped[Status]
    created_at: Mapped[Timestamp]

    author: Mapped[User] = relationship(lazy="raise")
    images: Mapped[list[Media]] = relationship(
        secondary="dynamic_images", order_by="DynamicImage.position", lazy="raise", viewonly=True
    )


class DynamicImage(Base):
    __tablename__ = "dynamic_images"

    dynamic_id: Mapped[UUID] = mapped_column(
        ForeignKey("dynamics.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), index=True)

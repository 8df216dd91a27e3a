from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from standpoint.core.models import Base, Counter, PrimaryKey, Status, Timestamp, UserKey


class DynamicCategory(StrEnum):
    NEWS = "news"
    EVENT = "event"
    QA = "qa"
    ANNOUNCEMENT = "announcement"
    REMINDER = "reminder"


class Dynamic(Base):
    __tablename__ = "dynamics"
    __table_args__ = (
        # Serves the Map's upcoming events.
        Index(
            None,
            "event_start",
            postgresql_include=["event_lat", "event_lng", "id", "author_id"],
            postgresql_where=text("status = 'active' AND category = 'event'"),
        ),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserKey]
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

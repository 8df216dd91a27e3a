from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.models import (
    Base,
    Counter,
    OptionalText,
    PrimaryKey,
    Status,
    Timestamp,
    UserKey,
)


class Work(Base):
    __tablename__ = "works"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "spot_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserKey]
    spot_id: Mapped[UUID | None] = mapped_column(ForeignKey("spots.id", ondelete="SET NULL"))
    caption: Mapped[OptionalText]
    camera: Mapped[str | None]
    lens: Mapped[str | None]
    focal_mm: Mapped[float | None]
    aperture: Mapped[str | None]
    shutter: Mapped[str | None]
    iso: Mapped[int | None]
    # The camera's wall-clock time, stored without a zone so that it is never shifted.
    captured_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=False))
    processing: Mapped[OptionalText]
    like_count: Mapped[Counter]
    save_count: Mapped[Counter]
    comment_count: Mapped[Counter]
    status: Mapped[Status]
    created_at: Mapped[Timestamp]


class WorkMedia(Base):
    __tablename__ = "work_media"

    work_id: Mapped[UUID] = mapped_column(
        ForeignKey("works.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), index=True)

from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from standpoint.core.models import (
    Base,
    Counter,
    OptionalText,
    PrimaryKey,
    Status,
    Timestamp,
    UserKey,
)
from standpoint.media.models import Media, MediaKind
from standpoint.spots.models import SpotType
from standpoint.users.models import User


class Work(Base):
    __tablename__ = "works"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "spot_id", "created_at", "id"),
        Index(None, "spot_type", "created_at", "id"),
        Index(
            "ix_works_cover_rank",
            "spot_id",
            "like_count",
            "created_at",
            "id",
            postgresql_where=text("status = 'active' AND spot_id IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserKey]
    spot_id: Mapped[UUID | None] = mapped_column(ForeignKey("spots.id", ondelete="SET NULL"))
    # The linked spot's type while that spot is active, so that the type filter needs no join.
    spot_type: Mapped[SpotType | None]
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

    author: Mapped[User] = relationship(lazy="raise")
    media: Mapped[list[Media]] = relationship(
        secondary="work_media", order_by="WorkMedia.position", lazy="raise", viewonly=True
    )

    @property
    def cover(self) -> Media:
        return self.media[0]

    @property
    def media_count(self) -> int:
        return len(self.media)

    @property
    def has_video(self) -> bool:
        return any(media.kind == MediaKind.VIDEO for media in self.media)


class WorkMedia(Base):
    __tablename__ = "work_media"

    work_id: Mapped[UUID] = mapped_column(
        ForeignKey("works.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), index=True)


class WorkSearchTerm(Base):
    """The normalised caption or linked spot name, from one of its word starts on."""

    __tablename__ = "work_search_terms"
    __table_args__ = (
        Index(None, "is_inner_word", "term", "work_id"),
        Index(None, "spot_type", "is_inner_word", "term", "work_id"),
    )

    work_id: Mapped[UUID] = mapped_column(
        ForeignKey("works.id", ondelete="CASCADE"), primary_key=True
    )
    # False for the term that starts the text, which ranks before all the others.
    is_inner_word: Mapped[bool] = mapped_column(primary_key=True)
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    is_spot_name: Mapped[bool] = mapped_column(primary_key=True)
    spot_type: Mapped[SpotType | None]

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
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
from standpoint.media.models import Media
from standpoint.users.models import User


class SpotType(StrEnum):
    RAILWAY = "railway"
    URBAN = "urban"
    NATURE = "nature"
    ARCHITECTURE = "architecture"
    CULTURE = "culture"
    NIGHTSCAPE = "nightscape"
    PORTRAIT = "portrait"
    WILDLIFE = "wildlife"
    TRANSPORT = "transport"
    AERIAL = "aerial"
    OTHER = "other"


class Spot(Base):
    __tablename__ = "spots"
    __table_args__ = (Index(None, "author_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserKey]
    name: Mapped[str]
    type: Mapped[SpotType]
    lat: Mapped[float]
    lng: Mapped[float]
    geohash: Mapped[str]
    time_zone: Mapped[str]
    country_code: Mapped[str]
    region: Mapped[OptionalText]
    # Degrees clockwise from true north in which the camera points.
    shooting_direction: Mapped[int | None]
    description: Mapped[OptionalText]
    transport: Mapped[OptionalText]
    gear_advice: Mapped[OptionalText]
    tips: Mapped[OptionalText]
    notes: Mapped[OptionalText]
    best_time: Mapped[OptionalText]
    source_lang: Mapped[str]
    # Set when the name or its language changes; cleared by the name translation task.
    is_name_translation_pending: Mapped[bool] = mapped_column(default=True)
    cover_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    revision: Mapped[Counter]
    save_count: Mapped[Counter]
    comment_count: Mapped[Counter]
    status: Mapped[Status]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]

    author: Mapped[User] = relationship(lazy="raise")
    cover: Mapped[Media | None] = relationship(lazy="raise")

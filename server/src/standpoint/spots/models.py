from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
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


IS_ACTIVE = text("status = 'active'")


def create_list_indexes(name: str, *sort_columns: str, include: Sequence[str] = ()) -> list[Index]:
    """Return the indexes of one sort order: for the world, a country, a region and an author.

    A list reads one index range per type, and needs no table row to filter or sort.
    """
    key_columns = ("type", *sort_columns)
    return [
        Index(
            f"ix_{name}",
            *key_columns,
            postgresql_include=["author_id", *include],
            postgresql_where=IS_ACTIVE,
        ),
        Index(
            f"ix_{name}_in_country",
            "country_code",
            *key_columns,
            postgresql_include=["author_id", *include],
            postgresql_where=IS_ACTIVE,
        ),
        Index(
            f"ix_{name}_in_region",
            "region",
            *key_columns,
            postgresql_include=["author_id", "country_code", *include],
            postgresql_where=IS_ACTIVE,
        ),
        Index(
            f"ix_{name}_of_author",
            "author_id",
            *key_columns,
            postgresql_include=["status", *include],
        ),
    ]


class Spot(Base):
    __tablename__ = "spots"
    __table_args__ = (
        *create_list_indexes("spots_newest", "created_at", "id"),
        *create_list_indexes("spots_most_saved", "save_count", "created_at", "id"),
        Index(
            "ix_spots_type_cover",
            "type",
            "save_count",
            "created_at",
            postgresql_where=text("status = 'active' AND cover_media_id IS NOT NULL"),
        ),
        Index(
            "ix_spots_name_translation_pending",
            "updated_at",
            postgresql_where=text("is_name_translation_pending"),
        ),
    )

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
    # Machine translations of `name` by language code, which search also matches.
    translated_names: Mapped[dict[str, str]] = mapped_column(
        JSONB, insert_default=dict, server_default="{}"
    )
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

from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.models import Base


class CachedField(TypedDict):
    # Identifies the source language and text. The entry is stale once the spot's differ.
    source_digest: str
    text: str


class CachedTranslation(Base):
    __tablename__ = "cached_translations"

    spot_id: Mapped[UUID] = mapped_column(
        ForeignKey("spots.id", ondelete="CASCADE"), primary_key=True
    )
    language: Mapped[str] = mapped_column(primary_key=True)
    # Keyed by the name of the `Spot` attribute.
    fields: Mapped[dict[str, CachedField]] = mapped_column(JSONB)

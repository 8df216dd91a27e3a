from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from standpoint.core.media_urls import build_media_url
from standpoint.core.models import Base, PrimaryKey, Timestamp, UserKey


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"


class MediaPurpose(StrEnum):
    PUBLIC = "public"
    MESSAGE = "message"


class MediaFile(StrEnum):
    FULL = "full.webp"
    CARD = "card.webp"
    THUMBNAIL = "thumbnail.webp"
    VIDEO = "video.mp4"


class Media(Base):
    __tablename__ = "media"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserKey] = mapped_column(index=True)
    kind: Mapped[MediaKind]
    purpose: Mapped[MediaPurpose] = mapped_column(default=MediaPurpose.PUBLIC)
    width: Mapped[int]
    height: Mapped[int]
    duration_sec: Mapped[float | None]
    blurhash: Mapped[str]
    created_at: Mapped[Timestamp]

    @property
    def url(self) -> str:
        return build_media_url(
            self.id, MediaFile.VIDEO if self.kind == MediaKind.VIDEO else MediaFile.FULL
        )

    @property
    def card_url(self) -> str:
        return build_media_url(self.id, MediaFile.CARD)

    @property
    def thumbnail_url(self) -> str:
        return build_media_url(self.id, MediaFile.THUMBNAIL)

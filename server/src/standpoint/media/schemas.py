from uuid import UUID

from standpoint.core.schemas import ApiModel
from standpoint.media.models import MediaKind


class MediaDetail(ApiModel):
    """For a video, `cardUrl` and `thumbnailUrl` are its poster frame."""

    id: UUID
    kind: MediaKind
    url: str
    card_url: str
    thumbnail_url: str
    width: int
    height: int
    duration_sec: float | None
    blurhash: str

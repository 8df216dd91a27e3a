from datetime import datetime
from enum import StrEnum
from uuid import UUID

from standpoint.collections.schemas import CollectionSummary
from standpoint.core.schemas import ApiModel
from standpoint.spots.schemas import SpotSummary
from standpoint.works.schemas import WorkSummary


class LikeTargetType(StrEnum):
    WORK = "work"


class SaveTargetType(StrEnum):
    SPOT = "spot"
    WORK = "work"
    COLLECTION = "collection"


class ReactionState(ApiModel):
    """Whether the caller likes or has saved the target, and how many users do."""

    is_active: bool
    count: int


class SaveListQuery(ApiModel):
    target_type: SaveTargetType
    cursor: str | None = None


class SavedItem(ApiModel):
    """Only the field that the request's `targetType` names is set."""

    saved_at: datetime
    spot: SpotSummary | None = None
    work: WorkSummary | None = None
    collection: CollectionSummary | None = None


class SpotVersion(ApiModel):
    id: UUID
    revision: int


class OfflineSpotList(ApiModel):
    items: list[SpotVersion]
    is_truncated: bool

from enum import StrEnum
from uuid import UUID

from standpoint.core.schemas import ApiModel, Latitude, Longitude
from standpoint.search.schemas import RegionFilter
from standpoint.spots.models import SpotType


class MarkerCategory(StrEnum):
    ALL = "all"
    SPOTS = "spots"
    EVENTS = "events"


class MarkerKind(StrEnum):
    SPOT = "spot"
    EVENT = "event"


class MarkerQuery(RegionFilter):
    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude
    category: MarkerCategory = MarkerCategory.ALL


class Marker(ApiModel):
    id: UUID
    kind: MarkerKind
    lat: float
    lng: float
    type: SpotType | None


class MarkerList(ApiModel):
    items: list[Marker]
    is_truncated: bool

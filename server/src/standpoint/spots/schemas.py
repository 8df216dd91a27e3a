from datetime import datetime
from uuid import UUID

from standpoint.core.models import ContentStatus
from standpoint.core.schemas import ApiModel
from standpoint.media.schemas import MediaDetail
from standpoint.spots.models import SpotType
from standpoint.users.schemas import UserSummary

MAX_REGION_LENGTH = 100


class SpotSummary(ApiModel):
    id: UUID
    name: str
    type: SpotType
    lat: float
    lng: float
    time_zone: str
    country_code: str
    region: str
    source_lang: str
    cover: MediaDetail | None
    save_count: int
    is_saved: bool = False
    status: ContentStatus
    created_at: datetime


class SpotDetail(SpotSummary):
    author_id: UUID
    author: UserSummary
    geohash: str
    shooting_direction: int | None
    description: str
    transport: str
    gear_advice: str
    tips: str
    notes: str
    best_time: str
    revision: int
    comment_count: int
    updated_at: datetime

from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, WithJsonSchema

from standpoint.core.models import ContentStatus
from standpoint.core.schemas import (
    VISIBLE_TEXT,
    ApiModel,
    Latitude,
    Longitude,
    RequestModel,
    constrain_text,
)
from standpoint.dynamics.models import DynamicCategory
from standpoint.media.schemas import MediaDetail
from standpoint.users.schemas import UserSummary

MAX_BODY_LENGTH = 2000
MAX_IMAGE_COUNT = 9
MIN_EVENT_YEAR = 2000
MAX_EVENT_YEAR = 2199


def validate_event_year(start: datetime) -> datetime:
    if not MIN_EVENT_YEAR <= start.year <= MAX_EVENT_YEAR:
        raise ValueError(f"year must be in [{MIN_EVENT_YEAR}, {MAX_EVENT_YEAR}], got {start.year}")
    return start


# JSON Schema's date-time format requires an offset, which a wall-clock time does not have.
EventStart = Annotated[
    datetime,
    AfterValidator(validate_event_year),
    WithJsonSchema({"type": "string", "examples": ["2027-06-21T20:45"]}),
]


class DynamicDetail(ApiModel):
    """The event fields are null in other categories. Country and region are null at sea too."""

    id: UUID
    author_id: UUID
    author: UserSummary
    category: DynamicCategory
    body: str
    images: list[MediaDetail]
    event_start: datetime | None
    event_time_zone: str | None
    event_lat: float | None
    event_lng: float | None
    event_country_code: str | None
    event_region: str | None
    comment_count: int
    status: ContentStatus
    created_at: datetime


class DynamicCreate(RequestModel):
    """An event requires the three event fields, and no other category accepts them.

    An `eventStart` without an offset is the wall-clock time at the event's position.
    """

    id: UUID = Field(default_factory=uuid4)
    category: DynamicCategory
    body: Annotated[str, constrain_text(MAX_BODY_LENGTH, min_length=1), VISIBLE_TEXT]
    media_ids: list[UUID] = Field(default=[], max_length=MAX_IMAGE_COUNT)
    event_start: EventStart | None = None
    event_lat: Latitude | None = None
    event_lng: Longitude | None = None

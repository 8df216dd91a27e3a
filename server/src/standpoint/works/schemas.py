from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, NaiveDatetime, WithJsonSchema

from standpoint.core.models import ContentStatus
from standpoint.core.schemas import ApiModel, RequestModel, SearchQuery, constrain_text
from standpoint.media.schemas import MediaDetail
from standpoint.spots.models import SpotType
from standpoint.users.schemas import UserSummary

MAX_IMAGE_COUNT = 12
MAX_VIDEO_COUNT = 1

LongText = Annotated[str, constrain_text(2000)]
EquipmentName = Annotated[str, constrain_text(100), AfterValidator(lambda text: text or None)]
ExposureValue = Annotated[str, constrain_text(20), AfterValidator(lambda text: text or None)]
# JSON Schema's date-time format requires an offset, which a camera's clock does not have.
WallClockTime = Annotated[
    NaiveDatetime, WithJsonSchema({"type": "string", "examples": ["2026-06-21T20:45:00"]})
]
CaptureTime = Annotated[WallClockTime, Field(ge="1800-01-01T00:00:00", lt="2200-01-01T00:00:00")]
MediaIds = Annotated[
    list[UUID],
    Field(
        min_length=1,
        max_length=MAX_IMAGE_COUNT + MAX_VIDEO_COUNT,
        description="The caller's own uploads, in display order.",
    ),
]


class LinkedSpot(ApiModel):
    id: UUID
    name: str
    type: SpotType


class WorkSummary(ApiModel):
    """`cover` is the first media item. `spot` is null while the viewer cannot see the spot."""

    id: UUID
    author_id: UUID
    author: UserSummary
    caption: str
    cover: MediaDetail
    media_count: int
    has_video: bool
    spot: LinkedSpot | None = None
    like_count: int
    save_count: int
    comment_count: int
    is_liked: bool = False
    is_saved: bool = False
    status: ContentStatus
    created_at: datetime


class WorkDetail(WorkSummary):
    spot_id: UUID | None
    media: list[MediaDetail]
    camera: str | None
    lens: str | None
    focal_mm: float | None
    aperture: str | None
    shutter: str | None
    iso: int | None
    captured_at: WallClockTime | None
    processing: str


class WorkFields(RequestModel):
    spot_id: UUID | None = None
    caption: LongText = ""
    camera: EquipmentName | None = None
    lens: EquipmentName | None = None
    focal_mm: Annotated[float, Field(gt=0, le=10_000, allow_inf_nan=False)] | None = None
    aperture: ExposureValue | None = None
    shutter: ExposureValue | None = None
    iso: Annotated[int, Field(ge=1, le=4_000_000)] | None = None
    captured_at: CaptureTime | None = None
    processing: LongText = ""


class WorkCreate(WorkFields):
    id: UUID = Field(default_factory=uuid4)
    media_ids: MediaIds


class WorkUpdate(WorkFields):
    """An omitted field keeps its value."""

    media_ids: MediaIds | None = None


class WorkFilters(ApiModel):
    q: SearchQuery = ""
    type: list[SpotType] = Field(default=[], max_length=len(SpotType))
    spot_id: UUID | None = None
    author_id: UUID | None = None
    cursor: Annotated[str, constrain_text(1000)] | None = None

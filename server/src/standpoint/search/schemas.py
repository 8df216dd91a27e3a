from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from standpoint.core.pagination import Page
from standpoint.core.schemas import (
    ApiModel,
    CountryCode,
    Latitude,
    Longitude,
    NameMatch,
    SearchQuery,
    constrain_text,
)
from standpoint.media.schemas import MediaDetail
from standpoint.spots.models import SpotType
from standpoint.spots.schemas import MAX_REGION_LENGTH, SpotSummary

NEARBY_RADIUS_M = 10_000
MAX_CURSOR_LENGTH = 1000


class SpotSort(StrEnum):
    NEWEST = "newest"
    SAVE_COUNT = "saveCount"
    NEAREST = "nearest"


class CountryFilter(ApiModel):
    type: list[SpotType] = Field(default=[], max_length=len(SpotType))
    country_code: CountryCode | None = None


class RegionFilter(CountryFilter):
    region: Annotated[str, constrain_text(MAX_REGION_LENGTH)] | None = None


class SpotFilter(RegionFilter):
    q: SearchQuery | None = None
    author_id: UUID | None = None


class SpotListQuery(SpotFilter):
    sort: SpotSort = Field(default=SpotSort.NEWEST, description="Does not apply with `q`.")
    lat: Latitude | None = None
    lng: Longitude | None = None
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)


class NearbyQuery(ApiModel):
    lat: Latitude
    lng: Longitude
    radius_m: float = Field(default=NEARBY_RADIUS_M, gt=0, le=5 * NEARBY_RADIUS_M)


class SpotListItem(SpotSummary):
    distance_m: float | None = None
    match: NameMatch | None = None


class SpotPage(Page[SpotListItem]):
    pass


class SpotList(ApiModel):
    items: list[SpotListItem]


class RelatedSpots(ApiModel):
    nearby_spots: list[SpotListItem]
    same_type_spots: list[SpotListItem]


class SpotResultCount(ApiModel):
    count: int
    is_capped: bool


class SpotTypeSummary(ApiModel):
    type: SpotType
    count: int
    cover: MediaDetail | None


class SpotTypeList(ApiModel):
    items: list[SpotTypeSummary]


class Bounds(ApiModel):
    """`west > east` crosses the antimeridian. The bounds of a single spot have no extent."""

    west: float
    south: float
    east: float
    north: float


class CountrySummary(ApiModel):
    country_code: str
    count: int
    bounds: Bounds


class RegionSummary(ApiModel):
    region: str
    count: int
    bounds: Bounds


class RegionList(ApiModel):
    countries: list[CountrySummary]
    regions: list[RegionSummary]

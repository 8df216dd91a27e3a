from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from standpoint.collections.models import MAX_ITEM_COUNT, ItemKind
from standpoint.core.models import ContentStatus
from standpoint.core.schemas import (
    SINGLE_LINE,
    VISIBLE_TEXT,
    ApiModel,
    RequestModel,
    SearchQuery,
    constrain_text,
)
from standpoint.media.schemas import MediaDetail
from standpoint.spots.models import SpotType
from standpoint.spots.schemas import SpotSummary
from standpoint.users.schemas import UserSummary
from standpoint.works.schemas import WorkSummary

Title = Annotated[str, constrain_text(60, min_length=2), VISIBLE_TEXT, SINGLE_LINE]
Description = Annotated[str, constrain_text(500)]
ItemIds = Annotated[
    list[UUID],
    Field(max_length=MAX_ITEM_COUNT, description="In display order. A repeated id counts once."),
    AfterValidator(lambda item_ids: list(dict.fromkeys(item_ids))),
]


class CollectionThumbnail(ApiModel):
    """`spotType` selects the artwork of a spot that has no cover."""

    item_id: UUID
    cover: MediaDetail | None
    spot_type: SpotType | None


class CollectionSummary(ApiModel):
    """`thumbnails` are the first three items. `coverUrl` is the first photo among them."""

    id: UUID
    owner_id: UUID
    owner: UserSummary
    title: str
    description: str
    item_kind: ItemKind
    item_count: int = 0
    thumbnails: list[CollectionThumbnail] = Field(default_factory=list)
    cover_url: str | None = None
    save_count: int
    comment_count: int
    is_saved: bool = False
    status: ContentStatus
    created_at: datetime


class CollectionDetail(CollectionSummary):
    """`spots` or `works`, whichever `itemKind` names, holds the items in display order."""

    item_ids: list[UUID]
    spots: list[SpotSummary]
    works: list[WorkSummary]


class CollectionChoice(CollectionSummary):
    contains_item: bool


class CollectionCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    title: Title
    description: Description = ""
    item_kind: ItemKind
    item_ids: ItemIds = Field(default_factory=list)


class CollectionUpdate(RequestModel):
    """An omitted or null field keeps its value."""

    title: Title | None = None
    description: Description | None = None
    item_ids: ItemIds | None = None


class CollectionFilters(ApiModel):
    q: SearchQuery = ""
    owner_id: UUID | None = None
    cursor: str | None = None


class CollectionChoiceQuery(ApiModel):
    item_kind: ItemKind
    item_id: UUID
    cursor: str | None = None

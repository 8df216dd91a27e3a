from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field
from pydantic_core import MISSING

from standpoint.core.schemas import (
    SINGLE_LINE,
    VISIBLE_TEXT,
    ApiModel,
    CountryCode,
    LanguageCode,
    Latitude,
    Longitude,
    RequestModel,
    constrain_text,
)
from standpoint.spots.models import SpotType
from standpoint.spots.revision_models import FieldValues
from standpoint.spots.schemas import MAX_REGION_LENGTH
from standpoint.users.schemas import UserSummary

MAX_REVISION_NUMBER = 2**31 - 1

Name = Annotated[str, constrain_text(80, min_length=2), VISIBLE_TEXT, SINGLE_LINE]
Region = Annotated[str, constrain_text(MAX_REGION_LENGTH)]
Description = Annotated[str, constrain_text(3000)]
InfoText = Annotated[str, constrain_text(2000)]
BestTime = Annotated[str, constrain_text(200)]
Bearing = Annotated[int, Field(ge=0, lt=360)]
RevisionNumber = Annotated[int, Field(ge=0, le=MAX_REVISION_NUMBER)]


class SpotCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    type: SpotType
    lat: Latitude
    lng: Longitude
    country_code: CountryCode
    region: Region = ""
    source_lang: LanguageCode | None = Field(
        default=None, description="Defaults to the author's language."
    )
    shooting_direction: Bearing | None = None
    description: Description = ""
    transport: InfoText = ""
    gear_advice: InfoText = ""
    tips: InfoText = ""
    notes: InfoText = ""
    best_time: BestTime = ""


class SpotUpdate(RequestModel):
    """An omitted field is unchanged."""

    base_revision: RevisionNumber
    name: Name | MISSING = MISSING
    type: SpotType | MISSING = MISSING
    lat: Latitude | MISSING = MISSING
    lng: Longitude | MISSING = MISSING
    country_code: CountryCode | MISSING = MISSING
    region: Region | MISSING = MISSING
    source_lang: LanguageCode | MISSING = MISSING
    shooting_direction: Bearing | MISSING | None = MISSING
    description: Description | MISSING = MISSING
    transport: InfoText | MISSING = MISSING
    gear_advice: InfoText | MISSING = MISSING
    tips: InfoText | MISSING = MISSING
    notes: InfoText | MISSING = MISSING
    best_time: BestTime | MISSING = MISSING


class SpotRevisionDetail(ApiModel):
    """`editor` is null once that account is deleted."""

    id: UUID
    spot_id: UUID
    number: int
    editor_id: UUID | None
    editor: UserSummary | None
    changed_fields: list[str]
    before: FieldValues
    after: FieldValues
    reverted_number: int | None
    created_at: datetime

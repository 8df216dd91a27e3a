"""Base class and field types of request and response bodies."""

from typing import Annotated

import regex
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# U+2800, the blank Braille pattern, is a symbol that draws nothing.
VISIBLE_CHARACTER = regex.compile(r"[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    model_config = ConfigDict(extra="forbid")


class NameMatch(ApiModel):
    """The name, translation or alternate name that matched, and the range in code points."""

    text: str
    start: int
    end: int


def constrain_text(max_length: int, min_length: int = 0) -> StringConstraints:
    """Trim the text, count its code points, and refuse NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def require_visible_character(text: str) -> str:
    if not VISIBLE_CHARACTER.search(text):
        raise PydanticCustomError("blank_text", "must contain a visible character")
    return text


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


VISIBLE_TEXT = AfterValidator(require_visible_character)
SINGLE_LINE = AfterValidator(collapse_whitespace)

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
LanguageCode = Annotated[str, StringConstraints(pattern=r"^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$")]
SearchQuery = Annotated[str, constrain_text(100)]

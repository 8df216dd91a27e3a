"""Keyset pagination. A cursor is the sort key of a page's last item, as URL-safe JSON."""

import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, Generic, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from standpoint.core.errors import InvalidFieldError
from standpoint.core.schemas import ApiModel

PAGE_SIZE = 20

Item = TypeVar("Item")
SortKey = TypeVar("SortKey")
Columns = TypeVarTuple("Columns")

# The bounds keep a crafted offset from overflowing the conversion to UTC.
CursorTime = Annotated[AwareDatetime, Field(gt="1970-01-01T00:00:00Z", lt="9999-01-01T00:00:00Z")]
NEWEST_SORT_KEY = TypeAdapter(tuple[CursorTime, UUID])


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def encode_cursor(sort_key: tuple[object, ...]) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def create_cursor_error() -> InvalidFieldError:
    message = "cursor must be a nextCursor value of this list"
    return InvalidFieldError("cursor", "invalid_cursor", message)


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKey]) -> SortKey:
    try:
        return sort_key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise create_cursor_error() from error


def select_newest_page(
    statement: Select[*Columns],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
) -> Select[*Columns]:
    """Limit `statement` to the page after `cursor`, plus one row that reveals a next page."""
    if cursor is not None:
        sort_key = decode_cursor(cursor, NEWEST_SORT_KEY)
        statement = statement.where(tuple_(time_column, id_column) < sort_key)
    return statement.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)


def create_page(
    items: Sequence[Item], get_sort_key: Callable[[Item], tuple[object, ...]]
) -> Page[Item]:
    """Build a page from up to `PAGE_SIZE + 1` sorted items."""
    has_next_page = len(items) > PAGE_SIZE
    next_cursor = encode_cursor(get_sort_key(items[PAGE_SIZE - 1])) if has_next_page else None
    return Page(items=list(items[:PAGE_SIZE]), next_cursor=next_cursor)

"""Finds a page of spots by date or by save count."""

from functools import cache
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import bindparam, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.pagination import NEWEST_SORT_KEY, CursorTime, decode_cursor
from standpoint.search.filters import (
    REQUESTED_TYPES,
    ParameterNames,
    Statement,
    create_parameters,
    list_filter_conditions,
)
from standpoint.search.hits import HIT_LIMIT, Hit
from standpoint.search.schemas import SpotListQuery, SpotSort
from standpoint.spots.models import Spot

SAVE_COUNT_SORT_KEY = TypeAdapter(tuple[Annotated[int, Field(ge=0, lt=2**31)], CursorTime, UUID])
SORT_COLUMNS = {
    SpotSort.NEWEST: (Spot.created_at, Spot.id),
    SpotSort.SAVE_COUNT: (Spot.save_count, Spot.created_at, Spot.id),
}


@cache
def select_sort_keys(sort: SpotSort, names: ParameterNames) -> Statement:
    columns = SORT_COLUMNS[sort]
    conditions = list_filter_conditions(Spot, names)
    if "last_id" in names:
        last_key = (bindparam(f"last_{column.key}", type_=column.type) for column in columns)
        conditions.append(tuple_(*columns) < tuple_(*last_key))
    keys = (
        select(*columns)
        .where(Spot.type == REQUESTED_TYPES.c.type, *conditions)
        .order_by(*(column.desc() for column in columns))
        .limit(HIT_LIMIT)
        .lateral()
    )
    return (
        select(keys)
        .join_from(REQUESTED_TYPES, keys, true())
        .order_by(*(column.desc() for column in keys.c))
        .limit(HIT_LIMIT)
    )


async def find_sorted_hits(
    session: AsyncSession, query: SpotListQuery, viewer_id: UUID | None
) -> list[Hit]:
    parameters = create_parameters(query, viewer_id)
    if query.cursor is not None:
        last_key = (
            decode_cursor(query.cursor, NEWEST_SORT_KEY)
            if query.sort == SpotSort.NEWEST
            else decode_cursor(query.cursor, SAVE_COUNT_SORT_KEY)
        )
        for column, value in zip(SORT_COLUMNS[query.sort], last_key, strict=True):
            parameters[f"last_{column.key}"] = value
    rows = await session.execute(select_sort_keys(query.sort, frozenset(parameters)), parameters)
    return [Hit(row.id, tuple(row)) for row in rows]

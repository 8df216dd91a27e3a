"""Finds and counts the spots whose name or translated name matches a prefix."""

from functools import cache
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Integer,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.pagination import create_cursor_error, decode_cursor
from standpoint.core.schemas import NameMatch
from standpoint.core.search_text import (
    LAST_CODE_POINT,
    MAX_TERM_LENGTH,
    find_match_range,
    normalize_search_text,
)
from standpoint.search.filters import (
    REQUESTED_TYPES,
    TYPES,
    ParameterNames,
    Parameters,
    Statement,
    create_parameters,
    list_filter_conditions,
)
from standpoint.search.hits import HIT_LIMIT, Hit
from standpoint.search.schemas import SpotFilter, SpotListQuery, SpotResultCount
from standpoint.spots.index_models import SpotTerm
from standpoint.spots.models import Spot
from standpoint.spots.terms import NAME_START_RANK, WORD_START_RANK

MAX_RESULT_COUNT = 1000
SORT_KEY = TypeAdapter(
    tuple[Literal[0, 1], Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")], UUID]
)
PREFIX = bindparam("prefix", type_=Text)


def normalize_prefix(q: str | None) -> str:
    return normalize_search_text(q or "")[:MAX_TERM_LENGTH]


def create_prefix_parameters(prefix: str) -> Parameters:
    return {"prefix": prefix, "prefix_end": prefix + LAST_CODE_POINT, "prefix_length": len(prefix)}


def list_term_conditions(names: ParameterNames) -> list[ColumnElement[bool]]:
    """Return every condition on a term except its type, rank and lower bound."""
    return [
        SpotTerm.term < bindparam("prefix_end"),
        SpotTerm.min_query_length <= bindparam("prefix_length"),
        *list_filter_conditions(SpotTerm, names),
    ]


@cache
def select_matches(names: ParameterNames) -> Statement:
    last_rank = bindparam("last_rank", type_=Integer)
    ranks = (
        func.unnest(bindparam("ranks", type_=ARRAY(Integer)))
        .table_valued("rank")
        .render_derived("ranks")
    )
    # The cursor's rank continues after the cursor, and a later rank starts at the prefix.
    lower_bound = case(
        (ranks.c.rank == last_rank, bindparam("last_term", type_=Text)), else_=PREFIX
    )
    terms = (
        select(SpotTerm.rank, SpotTerm.term, SpotTerm.spot_id, SpotTerm.language)
        .where(
            SpotTerm.type == REQUESTED_TYPES.c.type,
            SpotTerm.rank == ranks.c.rank,
            tuple_(SpotTerm.term, SpotTerm.spot_id)
            > tuple_(lower_bound, bindparam("last_id", type_=Uuid)),
            *list_term_conditions(names),
        )
        .order_by(SpotTerm.term, SpotTerm.spot_id)
        .limit(HIT_LIMIT)
        .lateral()
    )
    page = (
        select(terms)
        .select_from(ranks.join(REQUESTED_TYPES, true()).join(terms, true()))
        .order_by(terms.c.rank, terms.c.term, terms.c.spot_id)
        .limit(HIT_LIMIT)
        .subquery()
    )
    sort_key = (page.c.rank, page.c.term, page.c.spot_id)
    matched_name = func.coalesce(
        Spot.translated_names.op("->>")(page.c.language), Spot.name, type_=Text
    )
    return select(*sort_key, matched_name).join(Spot, Spot.id == page.c.spot_id).order_by(*sort_key)


@cache
def select_match_count(names: ParameterNames) -> Statement:
    terms = (
        select(SpotTerm.spot_id)
        .where(
            SpotTerm.type == any_(TYPES),
            SpotTerm.rank.in_([NAME_START_RANK, WORD_START_RANK]),
            SpotTerm.term >= PREFIX,
            *list_term_conditions(names),
        )
        .limit(literal_column(str(MAX_RESULT_COUNT + 1)))
    )
    return select(func.count()).select_from(terms.subquery())


def create_match(name: str, prefix: str) -> NameMatch | None:
    match_range = find_match_range(name, prefix)
    return NameMatch(text=name, start=match_range[0], end=match_range[1]) if match_range else None


async def find_name_hits(
    session: AsyncSession, query: SpotListQuery, viewer_id: UUID | None
) -> list[Hit]:
    prefix = normalize_prefix(query.q)
    if not prefix:
        return []
    last_rank, last_term, last_id = NAME_START_RANK, prefix, UUID(int=0)
    if query.cursor is not None:
        last_rank, last_term, last_id = decode_cursor(query.cursor, SORT_KEY)
        if not last_term.startswith(prefix):
            raise create_cursor_error()
    parameters = create_parameters(query, viewer_id) | create_prefix_parameters(prefix)
    parameters |= {"last_rank": last_rank, "last_term": last_term, "last_id": last_id}
    parameters["ranks"] = list(range(last_rank, WORD_START_RANK + 1))
    rows = await session.execute(select_matches(frozenset(parameters)), parameters)
    return [
        Hit(spot_id, (rank, term, spot_id), match=create_match(name, prefix))
        for rank, term, spot_id, name in rows
    ]


async def count_name_matches(session: AsyncSession, spot_filter: SpotFilter) -> SpotResultCount:
    prefix = normalize_prefix(spot_filter.q)
    if not prefix:
        return SpotResultCount(count=0, is_capped=False)
    parameters = create_parameters(spot_filter, None) | create_prefix_parameters(prefix)
    result = await session.execute(select_match_count(frozenset(parameters)), parameters)
    match_count = result.scalar_one()
    return SpotResultCount(
        count=min(match_count, MAX_RESULT_COUNT), is_capped=match_count > MAX_RESULT_COUNT
    )

"""Pages through works: newest first, or by match rank when there is a search query."""

from typing import Annotated, Any
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select, true, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from standpoint.core.pagination import (
    PAGE_SIZE,
    Page,
    create_page,
    decode_cursor,
    select_newest_page,
)
from standpoint.core.search_text import MAX_TERM_LENGTH, match_prefix, normalize_search_text
from standpoint.spots.models import SpotType
from standpoint.works.models import Work, WorkSearchTerm
from standpoint.works.queries import list_work_summaries, match_visible_works
from standpoint.works.schemas import WorkFilters, WorkSummary

# Any: the columns differ between the two orders. The last one is always the work id.
SortKey = tuple[Any, ...]

FIRST_MATCH_SORT_KEY = (False, "", UUID(int=0))
MATCH_SORT_KEY = TypeAdapter(
    tuple[bool, Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")], UUID]
)


async def list_works(
    session: AsyncSession, filters: WorkFilters, viewer_id: UUID | None
) -> Page[WorkSummary]:
    is_own_profile = filters.author_id == viewer_id
    conditions = [match_visible_works(viewer_id, include_own_hidden=is_own_profile)]
    if filters.spot_id:
        conditions.append(Work.spot_id == filters.spot_id)
    if filters.author_id:
        conditions.append(Work.author_id == filters.author_id)

    list_page = _list_matching_page if filters.q else _list_newest_page
    page = await list_page(session, filters, conditions)
    work_ids = [work_id for *_, work_id in page.items]
    items = await list_work_summaries(
        session, work_ids, viewer_id, include_own_hidden=is_own_profile
    )
    return Page(items=items, next_cursor=page.next_cursor)


def _match_each_type(
    column: SQLColumnExpression[SpotType | None], types: list[SpotType]
) -> list[ColumnElement[bool]]:
    """Return one condition per type: an index yields sorted rows for `=`, but not for `IN`."""
    return [column == spot_type for spot_type in sorted(set(types))] or [true()]


async def _list_newest_page(
    session: AsyncSession, filters: WorkFilters, conditions: list[ColumnElement[bool]]
) -> Page[SortKey]:
    statement = select(Work.created_at, Work.id).where(*conditions)
    branches = [
        select_newest_page(statement.where(has_type), Work.created_at, Work.id, filters.cursor)
        for has_type in _match_each_type(Work.spot_type, filters.type)
    ]
    rows = union_all(*branches).subquery()
    return await _fetch_page(session, select(rows).order_by(*(column.desc() for column in rows.c)))


async def _list_matching_page(
    session: AsyncSession, filters: WorkFilters, conditions: list[ColumnElement[bool]]
) -> Page[SortKey]:
    query = normalize_search_text(filters.q)[:MAX_TERM_LENGTH]
    if not query:
        return Page(items=[], next_cursor=None)
    is_inner_word, term, work_id = (
        decode_cursor(filters.cursor, MATCH_SORT_KEY) if filters.cursor else FIRST_MATCH_SORT_KEY
    )
    statement = _select_best_matches(query).where(*conditions)
    statements = [
        statement.where(
            WorkSearchTerm.is_inner_word == is_inner_word,
            tuple_(WorkSearchTerm.term, WorkSearchTerm.work_id) > (max(term, query), work_id),
        )
    ]
    if not is_inner_word:
        statements.append(statement.where(WorkSearchTerm.is_inner_word))
    branches = [
        statement.where(has_type)
        for statement in statements
        for has_type in _match_each_type(WorkSearchTerm.spot_type, filters.type)
    ]
    rows = union_all(*branches).subquery()
    return await _fetch_page(session, select(rows).order_by(*rows.c))


def _select_best_matches(query: str) -> Select[bool, str, UUID]:
    """Select each work's best-ranked matching term only, so that no page repeats a work."""
    other = aliased(WorkSearchTerm)
    has_better_match = select(other.work_id).where(
        other.work_id == WorkSearchTerm.work_id,
        match_prefix(other.term, query),
        tuple_(other.is_inner_word, other.term, other.is_spot_name)
        < tuple_(WorkSearchTerm.is_inner_word, WorkSearchTerm.term, WorkSearchTerm.is_spot_name),
    )
    return (
        select(WorkSearchTerm.is_inner_word, WorkSearchTerm.term, WorkSearchTerm.work_id)
        .join(Work)
        .where(match_prefix(WorkSearchTerm.term, query), ~has_better_match.exists())
        .order_by(WorkSearchTerm.term, WorkSearchTerm.work_id)
        .limit(PAGE_SIZE + 1)
    )


async def _fetch_page(session: AsyncSession, statement: Select[*SortKey]) -> Page[SortKey]:
    result = await session.execute(statement.limit(PAGE_SIZE + 1))
    return create_page([tuple(row) for row in result], lambda sort_key: sort_key)

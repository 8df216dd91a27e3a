"""Pages through works: newest first, or by match rank when there is a search query."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select, true, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from standpoint.core.id_pages import decode_match_cursor, fetch_id_page
from standpoint.core.pagination import (
    PAGE_SIZE,
    Page,
    select_newest_page,
)
from standpoint.core.search_text import MAX_TERM_LENGTH, match_prefix, normalize_search_text
from standpoint.spots.models import SpotType
from standpoint.works.models import Work, WorkSearchTerm
from standpoint.works.queries import list_work_summaries, match_visible_works
from standpoint.works.schemas import WorkFilters, WorkSummary


async def list_works(
    session: AsyncSession, filters: WorkFilters, viewer_id: UUID | None
) -> Page[WorkSummary]:
    is_own_profile = filters.author_id == viewer_id
    conditions = [match_visible_works(viewer_id, include_own_hidden=is_own_profile)]
    if filters.spot_id:
        conditions.append(Work.spot_id == filters.spot_id)
    if filters.author_id:
        conditions.append(Work.author_id == filters.author_id)

    list_page = list_matching_page if filters.q else list_newest_page
    page = await list_page(session, filters, conditions)
    items = await list_work_summaries(
        session, page.items, viewer_id, include_own_hidden=is_own_profile
    )
    return Page(items=items, next_cursor=page.next_cursor)


def match_each_type(
    column: SQLColumnExpression[SpotType | None], types: list[SpotType]
) -> list[ColumnElement[bool]]:
    """Return one condition per type: an index yields sorted rows for `=`, but not for `IN`."""
    return [column == spot_type for spot_type in sorted(set(types))] or [true()]


async def list_newest_page(
    session: AsyncSession, filters: WorkFilters, conditions: list[ColumnElement[bool]]
) -> Page[UUID]:
    statement = select(Work.created_at, Work.id).where(*conditions)
    branches = [
        select_newest_page(statement.where(has_type), Work.created_at, Work.id, filters.cursor)
        for has_type in match_each_type(Work.spot_type, filters.type)
    ]
    rows = union_all(*branches).subquery()
    return await fetch_id_page(
        session, select(rows).order_by(*(column.desc() for column in rows.c))
    )


async def list_matching_page(
    session: AsyncSession, filters: WorkFilters, conditions: list[ColumnElement[bool]]
) -> Page[UUID]:
    query = normalize_search_text(filters.q)[:MAX_TERM_LENGTH]
    if not query:
        return Page(items=[], next_cursor=None)
    is_inner_word, term, work_id = decode_match_cursor(filters.cursor, query)
    statement = select_best_matches(query).where(*conditions)
    statements = [
        statement.where(
            WorkSearchTerm.is_inner_word == is_inner_word,
            tuple_(WorkSearchTerm.term, WorkSearchTerm.work_id) > (term, work_id),
        )
    ]
    if not is_inner_word:
        statements.append(statement.where(WorkSearchTerm.is_inner_word))
    rows = union_all(*(merge_types(statement, filters.type) for statement in statements)).subquery()
    return await fetch_id_page(session, select(rows).order_by(*rows.c))


def merge_types(
    statement: Select[bool, str, UUID], types: list[SpotType]
) -> Select[bool, str, UUID]:
    """Merge one sorted branch per type, so that PostgreSQL reads one page from them in total."""
    conditions = match_each_type(WorkSearchTerm.spot_type, types)
    rows = union_all(*(statement.where(has_type) for has_type in conditions)).subquery()
    columns = (rows.c.is_inner_word, rows.c.term, rows.c.work_id)
    return select(*columns).order_by(rows.c.term, rows.c.work_id).limit(PAGE_SIZE + 1)


def select_best_matches(query: str) -> Select[bool, str, UUID]:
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

"""Keeps the `work_search_terms` table in step with captions and linked spots."""

from sqlalchemy import ColumnElement, Text, delete, func, insert, literal, select, true, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.search_text import list_search_terms
from standpoint.works.models import Work, WorkSearchTerm


async def replace_search_terms(
    session: AsyncSession, work_filter: ColumnElement[bool], text: str, *, is_spot_name: bool
) -> None:
    """Index `text` as the caption or the spot name of every work that matches `work_filter`."""
    await session.execute(
        delete(WorkSearchTerm).where(
            WorkSearchTerm.work_id == Work.id,
            WorkSearchTerm.is_spot_name == is_spot_name,
            work_filter,
        )
    )
    terms = (
        func.unnest(literal(list_search_terms(text), ARRAY(Text)))
        .table_valued("term", with_ordinality="position")
        .render_derived()
    )
    rows = (
        select(Work.id, Work.spot_type, terms.c.term, terms.c.position > 1, literal(is_spot_name))
        .join(terms, true())
        .where(work_filter)
    )
    column_names = ["work_id", "spot_type", "term", "is_inner_word", "is_spot_name"]
    await session.execute(insert(WorkSearchTerm).from_select(column_names, rows))


async def copy_spot_type_to_terms(session: AsyncSession, work_filter: ColumnElement[bool]) -> None:
    await session.execute(
        update(WorkSearchTerm)
        .where(
            WorkSearchTerm.work_id == Work.id,
            WorkSearchTerm.spot_type.is_distinct_from(Work.spot_type),
            work_filter,
        )
        .values(spot_type=Work.spot_type)
    )

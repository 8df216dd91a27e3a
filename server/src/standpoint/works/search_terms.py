"""Keeps `work_search_terms` and `works.spot_type` in step with captions and linked spots."""

from sqlalchemy import ColumnElement, Text, delete, func, insert, literal, select, true, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.models import ContentStatus
from standpoint.core.search_text import list_search_terms
from standpoint.spots.models import Spot, SpotType
from standpoint.works.models import Work, WorkSearchTerm


async def index_caption(session: AsyncSession, work: Work) -> None:
    await replace_terms(session, Work.id == work.id, work.caption, is_spot_name=False)


async def index_spot(
    session: AsyncSession, work_filter: ColumnElement[bool], spot: Spot | None
) -> None:
    """Make the matching works findable by the name and type of `spot`, if it is active."""
    name, spot_type = get_searchable_values(spot)
    await session.execute(
        update(Work)
        .where(work_filter, Work.spot_type.is_distinct_from(spot_type))
        .values(spot_type=spot_type)
    )
    await replace_terms(session, work_filter, name, is_spot_name=True)
    await copy_spot_type_to_terms(session, work_filter)


async def is_spot_indexed(session: AsyncSession, work: Work, spot: Spot) -> bool:
    name, spot_type = get_searchable_values(spot)
    stored_terms = await session.scalars(
        select(WorkSearchTerm.term).where(
            WorkSearchTerm.work_id == work.id, WorkSearchTerm.is_spot_name
        )
    )
    return work.spot_type == spot_type and set(stored_terms) == set(list_search_terms(name))


def get_searchable_values(spot: Spot | None) -> tuple[str, SpotType | None]:
    if spot is None or spot.status != ContentStatus.ACTIVE:
        return "", None
    return spot.name, spot.type


async def replace_terms(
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

"""Pages of collections: the newest, one owner's, and title search."""

from uuid import UUID

from sqlalchemy import Integer, Select, literal_column, or_, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from standpoint.collections.models import Collection, CollectionItem, CollectionTerm
from standpoint.collections.queries import list_collection_summaries, match_visible_collections
from standpoint.collections.schemas import (
    CollectionChoice,
    CollectionChoiceQuery,
    CollectionFilters,
    CollectionSummary,
)
from standpoint.core.id_pages import decode_match_cursor, fetch_id_page
from standpoint.core.pagination import (
    PAGE_SIZE,
    Page,
    select_newest_page,
)
from standpoint.core.search_text import match_prefix, normalize_search_text


async def list_collections(
    session: AsyncSession, filters: CollectionFilters, viewer_id: UUID | None
) -> Page[CollectionSummary]:
    is_own_list = viewer_id is not None and filters.owner_id == viewer_id
    statement = select(Collection.id).where(
        match_visible_collections(viewer_id, include_own_hidden=is_own_list)
    )
    if filters.owner_id is not None:
        statement = statement.where(Collection.owner_id == filters.owner_id)
    if filters.q:
        page = await search_ids(session, statement, filters.q, filters.cursor)
    else:
        page = await list_newest_ids(session, statement, filters.cursor)
    summaries = await list_collection_summaries(
        session, page.items, viewer_id, include_own_hidden=is_own_list
    )
    return Page(items=summaries, next_cursor=page.next_cursor)


async def list_collection_choices(
    session: AsyncSession, query: CollectionChoiceQuery, owner_id: UUID
) -> Page[CollectionChoice]:
    statement = select(Collection.id).where(
        Collection.owner_id == owner_id, Collection.item_kind == query.item_kind
    )
    page = await list_newest_ids(session, statement, query.cursor)
    containing_ids = set(
        await session.scalars(
            select(CollectionItem.collection_id).where(
                CollectionItem.collection_id.in_(page.items),
                CollectionItem.item_id == query.item_id,
            )
        )
    )
    summaries = await list_collection_summaries(
        session, page.items, owner_id, include_own_hidden=True
    )
    choices = [
        CollectionChoice(**dict(summary), contains_item=summary.id in containing_ids)
        for summary in summaries
    ]
    return Page(items=choices, next_cursor=page.next_cursor)


async def list_newest_ids(
    session: AsyncSession, statement: Select[UUID], cursor: str | None
) -> Page[UUID]:
    sort_key = (Collection.created_at, Collection.id)
    return await fetch_id_page(
        session, select_newest_page(statement.with_only_columns(*sort_key), *sort_key, cursor)
    )


async def search_ids(
    session: AsyncSession, statement: Select[UUID], query: str, cursor: str | None
) -> Page[UUID]:
    prefix = normalize_search_text(query)
    if not prefix:
        return Page(items=[], next_cursor=None)
    is_inner_word, term, collection_id = decode_match_cursor(cursor, prefix)
    title_matches, inner_matches = select_matches(statement, prefix)
    is_after_cursor = tuple_(CollectionTerm.term, CollectionTerm.collection_id) > (
        term,
        collection_id,
    )
    branches = (
        [inner_matches.where(is_after_cursor)]
        if is_inner_word
        else [title_matches.where(is_after_cursor), inner_matches]
    )
    rows = union_all(*branches).subquery()
    return await fetch_id_page(session, select(rows).order_by(*rows.c))


def select_matches(
    statement: Select[UUID], prefix: str
) -> tuple[Select[bool, str, UUID], Select[bool, str, UUID]]:
    """Return a page of title matches and one of inner-word matches, each read in index order."""
    # An inline literal lets a prepared statement use the partial indexes.
    title_position = literal_column("0", Integer)
    is_inner_word = CollectionTerm.position > title_position
    matches = (
        statement.join(CollectionTerm)
        .with_only_columns(is_inner_word, CollectionTerm.term, CollectionTerm.collection_id)
        .where(match_prefix(CollectionTerm.term, prefix))
        .order_by(CollectionTerm.term, CollectionTerm.collection_id)
        .limit(PAGE_SIZE + 1)
    )
    # A collection appears once, under its best-ranked term.
    other = aliased(CollectionTerm)
    better_match = select(other.position).where(
        other.collection_id == CollectionTerm.collection_id,
        match_prefix(other.term, prefix),
        or_(other.position == 0, other.term < CollectionTerm.term),
    )
    return (
        matches.where(CollectionTerm.position == title_position),
        matches.where(is_inner_word, ~better_match.exists()),
    )

"""Pages of ids, for lists that find their rows in an index and load them afterwards."""

from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.pagination import PAGE_SIZE, Page, create_page, decode_cursor

# Whether the match starts after the text's first word, the matching term, and the id.
MatchSortKey = tuple[bool, Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")], UUID]
MATCH_SORT_KEY = TypeAdapter(MatchSortKey)


def decode_match_cursor(cursor: str | None, prefix: str) -> MatchSortKey:
    """Return the sort key after which the next page of matches for `prefix` starts."""
    if not cursor:
        return False, prefix, UUID(int=0)
    is_inner_word, term, row_id = decode_cursor(cursor, MATCH_SORT_KEY)
    return is_inner_word, max(term, prefix), row_id


async def fetch_id_page(
    session: AsyncSession, statement: Select[*tuple[object, ...]]
) -> Page[UUID]:
    """Run a sorted statement whose columns are the sort key, with the id last."""
    page = create_page((await session.execute(statement.limit(PAGE_SIZE + 1))).all(), tuple)
    return Page(items=[row[-1] for row in page.items], next_cursor=page.next_cursor)

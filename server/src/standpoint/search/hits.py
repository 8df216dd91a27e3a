"""A list first finds its spots in an index, then loads them with one statement."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Integer, literal_column
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.pagination import PAGE_SIZE
from standpoint.core.schemas import NameMatch
from standpoint.search.schemas import SpotListItem
from standpoint.spots.queries import load_summary_fields

# One extra row reveals a next page. As a literal, it lets PostgreSQL reuse one plan.
HIT_LIMIT = literal_column(str(PAGE_SIZE + 1), Integer)


class Hit(NamedTuple):
    spot_id: UUID
    sort_key: tuple[object, ...] = ()
    distance_m: float | None = None
    match: NameMatch | None = None


async def load_list_items(
    session: AsyncSession, hits: Sequence[Hit], viewer_id: UUID | None
) -> list[SpotListItem]:
    spot_ids = [hit.spot_id for hit in hits]
    fields_by_id = await load_summary_fields(session, spot_ids, viewer_id, include_own_hidden=True)
    return [
        SpotListItem.model_validate(fields | {"distance_m": hit.distance_m, "match": hit.match})
        for hit in hits
        if (fields := fields_by_id.get(hit.spot_id))
    ]

"""Assembles spot lists from the hits of an index."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.pagination import create_page
from standpoint.search.browsing import find_sorted_hits
from standpoint.search.distance import find_nearby_hits, find_nearest_hits
from standpoint.search.facets import count_spots
from standpoint.search.hits import load_list_items
from standpoint.search.name_search import count_name_matches, find_name_hits
from standpoint.search.schemas import (
    NearbyQuery,
    RelatedSpots,
    SpotFilter,
    SpotListItem,
    SpotListQuery,
    SpotPage,
    SpotResultCount,
    SpotSort,
)
from standpoint.spots.queries import get_visible_spot

SAME_TYPE_LIMIT = 10


async def get_spot_page(
    session: AsyncSession, query: SpotListQuery, viewer_id: UUID | None
) -> SpotPage:
    if query.q:
        hits = await find_name_hits(session, query, viewer_id)
    elif query.sort == SpotSort.NEAREST:
        hits = await find_nearest_hits(session, query, viewer_id)
    else:
        hits = await find_sorted_hits(session, query, viewer_id)
    page = create_page(hits, lambda hit: hit.sort_key)
    items = await load_list_items(session, page.items, viewer_id)
    return SpotPage(items=items, next_cursor=page.next_cursor)


async def get_result_count(session: AsyncSession, spot_filter: SpotFilter) -> SpotResultCount:
    if spot_filter.q:
        return await count_name_matches(session, spot_filter)
    return SpotResultCount(count=await count_spots(session, spot_filter), is_capped=False)


async def list_nearby_spots(
    session: AsyncSession, query: NearbyQuery, viewer_id: UUID | None
) -> list[SpotListItem]:
    hits = await find_nearby_hits(session, query, viewer_id)
    return await load_list_items(session, hits, viewer_id)


async def get_related_spots(
    session: AsyncSession, spot_id: UUID, viewer_id: UUID | None
) -> RelatedSpots:
    spot = await get_visible_spot(session, spot_id, viewer_id)
    origin = NearbyQuery(lat=spot.lat, lng=spot.lng)
    nearby_hits = await find_nearby_hits(session, origin, viewer_id, excluded_id=spot_id)
    newest_hits = await find_sorted_hits(session, SpotListQuery(type=[spot.type]), viewer_id)
    same_type_hits = [hit for hit in newest_hits if hit.spot_id != spot_id][:SAME_TYPE_LIMIT]
    items = await load_list_items(session, nearby_hits + same_type_hits, viewer_id)
    return RelatedSpots(
        nearby_spots=[item for item in items if item.distance_m is not None],
        same_type_spots=[item for item in items if item.distance_m is None],
    )

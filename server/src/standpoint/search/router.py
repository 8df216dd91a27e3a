from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from standpoint.auth.dependencies import ViewerId
from standpoint.core.dependencies import Session
from standpoint.core.pagination import PAGE_SIZE
from standpoint.search import facets, queries
from standpoint.search.hits import Hit, load_list_items
from standpoint.search.schemas import (
    CountryFilter,
    NearbyQuery,
    RegionList,
    RelatedSpots,
    SpotFilter,
    SpotList,
    SpotListQuery,
    SpotPage,
    SpotResultCount,
    SpotTypeList,
)

router = APIRouter(tags=["search"])


@router.get("/spots")
async def list_spots(
    query: Annotated[SpotListQuery, Query()], session: Session, viewer_id: ViewerId
) -> SpotPage:
    """Browse or search. With `authorId` equal to the viewer, their hidden spots are included."""
    return await queries.get_spot_page(session, query, viewer_id)


@router.get("/spot-count")
async def count_spots(
    spot_filter: Annotated[SpotFilter, Query()], session: Session
) -> SpotResultCount:
    """Count the active spots that match: exactly, or up to 1,000 with `q`."""
    return await queries.get_result_count(session, spot_filter)


@router.get("/spot-types")
async def list_spot_types(session: Session, viewer_id: ViewerId) -> SpotTypeList:
    return SpotTypeList(items=await facets.list_type_summaries(session, viewer_id))


@router.get("/geo/regions")
async def list_regions(
    country_filter: Annotated[CountryFilter, Query()], session: Session
) -> RegionList:
    """List the countries that have spots of these types, and the regions of `countryCode`."""
    return await facets.list_regions(session, country_filter)


@router.get("/spots/{spot_id}/related")
async def get_related_spots(spot_id: UUID, session: Session, viewer_id: ViewerId) -> RelatedSpots:
    """Return up to 10 spots within 10 km and the 10 newest of the type. One can be in both."""
    return await queries.get_related_spots(session, spot_id, viewer_id)


@router.get("/spots-nearby")
async def list_nearby_spots(
    query: Annotated[NearbyQuery, Query()], session: Session, viewer_id: ViewerId
) -> SpotList:
    """Return up to 10 spots within `radiusM`, nearest first."""
    return SpotList(items=await queries.list_nearby_spots(session, query, viewer_id))


@router.get("/spot-summaries")
async def list_spot_summaries(
    spot_ids: Annotated[list[UUID], Query(alias="id", max_length=PAGE_SIZE)],
    session: Session,
    viewer_id: ViewerId,
) -> SpotList:
    """Return the visible spots among the ids, in the order given."""
    hits = [Hit(spot_id) for spot_id in dict.fromkeys(spot_ids)]
    return SpotList(items=await load_list_items(session, hits, viewer_id))

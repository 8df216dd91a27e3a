from typing import Annotated

from fastapi import APIRouter, Query

from standpoint.core.dependencies import Session
from standpoint.core.schemas import Latitude, Longitude, SearchQuery
from standpoint.geo import queries, service
from standpoint.geo.schemas import ReverseGeocoding, SettlementList
from standpoint.geo.time_zones import find_time_zone

router = APIRouter(tags=["geo"])


@router.get("/geo/reverse")
async def reverse_geocode(lat: Latitude, lng: Longitude, session: Session) -> ReverseGeocoding:
    country_code, region = await service.find_region(session, lat, lng) or (None, None)
    return ReverseGeocoding(
        country_code=country_code, region=region, time_zone=find_time_zone(lat, lng)
    )


@router.get("/geo/search")
async def search_settlements(
    q: Annotated[SearchQuery, Query()], session: Session
) -> SettlementList:
    return SettlementList(items=await queries.search_settlements(session, q))

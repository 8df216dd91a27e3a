"""Serves the town names on the browser preview's map, which has no tiles."""

from fastapi import APIRouter
from sqlalchemy import func, select

from standpoint.core.dependencies import Session
from standpoint.core.schemas import ApiModel, Latitude, Longitude
from standpoint.geo.models import Settlement, SettlementTerm

MAX_LABEL_COUNT = 80
# In a box that is taller than this, in degrees, only the two largest size classes are read.
MAX_DETAILED_LATITUDE_SPAN = 3

router = APIRouter(include_in_schema=False)


class MapLabel(ApiModel):
    name: str
    lat: float
    lng: float


@router.get("/dev/map-labels")
async def list_map_labels(
    west: Longitude, south: Latitude, east: Longitude, north: Latitude, session: Session
) -> list[MapLabel]:
    """Return the largest settlements in a box, largest first."""
    is_east_of_west, is_west_of_east = Settlement.lng >= west, Settlement.lng <= east
    statement = (
        select(Settlement)
        .join(SettlementTerm, SettlementTerm.settlement_id == Settlement.id)
        .where(
            ~SettlementTerm.is_alternate,
            Settlement.lat.between(south, north),
            is_east_of_west & is_west_of_east
            if west <= east
            else is_east_of_west | is_west_of_east,
        )
        .group_by(Settlement.id)
        .order_by(func.max(SettlementTerm.weight).desc())
        .limit(MAX_LABEL_COUNT)
    )
    if north - south > MAX_DETAILED_LATITUDE_SPAN:
        statement = statement.where(SettlementTerm.size_class <= 1)
    return [MapLabel.model_validate(settlement) for settlement in await session.scalars(statement)]

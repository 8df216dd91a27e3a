from math import cos, radians, sin
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.geo.models import Settlement
from standpoint.geo.time_zones import find_time_zone, list_country_codes

# Parts of Antarctica keep the time of a supplying country, so the zone does not identify it.
ANTARCTIC_TREATY_LATITUDE = -60


class Region(NamedTuple):
    country_code: str
    region: str


async def find_region(session: AsyncSession, lat: float, lng: float) -> Region | None:
    """Return the country and admin area of a position, or None on the open sea.

    Time zone boundaries follow national borders, so the zone decides the country. The nearest
    settlement in that country decides the admin area.
    """
    country_codes = list_country_codes(find_time_zone(lat, lng))
    if not country_codes:
        return None
    if lat < ANTARCTIC_TREATY_LATITUDE:
        return Region("AQ", "")
    # The cosine of the central angle, which is largest for the nearest settlement.
    proximity = sin(radians(lat)) * func.sind(Settlement.lat) + cos(radians(lat)) * func.cosd(
        Settlement.lat
    ) * func.cosd(Settlement.lng - lng)
    result = await session.execute(
        select(Settlement.country_code, Settlement.region)
        .where(Settlement.country_code.in_(country_codes))
        .order_by(proximity.desc())
        .limit(1)
    )
    nearest = result.first()
    return Region(*nearest) if nearest else Region(country_codes[0], "")

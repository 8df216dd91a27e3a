"""Writes spots and keeps their derived columns and index tables in step."""

import pygeohash
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.geo.time_zones import find_time_zone
from standpoint.spots.models import Spot

GEOHASH_PRECISION = 9


async def insert_spot(session: AsyncSession, spot: Spot) -> None:
    spot.geohash = pygeohash.encode(spot.lat, spot.lng, GEOHASH_PRECISION)
    spot.time_zone = find_time_zone(spot.lat, spot.lng)
    session.add(spot)
    await session.flush()

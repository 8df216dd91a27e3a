"""Rewrites the rows that the index tables hold for a spot."""

from sqlalchemy import ColumnElement, delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.models import ContentStatus
from standpoint.spots.counts import CountedSpot, update_counts
from standpoint.spots.geohash_grid import encode_integer_geohash
from standpoint.spots.index_models import SpotPosition, SpotTerm
from standpoint.spots.models import Spot
from standpoint.spots.terms import list_spot_terms

# Removes subnormal coordinates, whose unit vector PostgreSQL refuses as an underflow.
COORDINATE_DIGITS = 15


def get_filter_values(spot: Spot) -> dict[str, object]:
    return {
        "spot_id": spot.id,
        "author_id": spot.author_id,
        "type": spot.type,
        "country_code": spot.country_code,
        "region": spot.region,
        "status": spot.status,
    }


async def delete_positions(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[CountedSpot]:
    """Delete the matching positions and return those that were counted."""
    columns = [getattr(SpotPosition, name) for name in CountedSpot._fields]
    rows = await session.execute(
        delete(SpotPosition).where(condition).returning(SpotPosition.status, *columns)
    )
    return [CountedSpot(*values) for status, *values in rows if status == ContentStatus.ACTIVE]


async def replace_terms(session: AsyncSession, spot: Spot) -> None:
    await session.execute(delete(SpotTerm).where(SpotTerm.spot_id == spot.id))
    terms = list_spot_terms(spot.name, spot.translated_names)
    if terms and spot.status != ContentStatus.DELETED:
        rows = [get_filter_values(spot) | term._asdict() for term in terms]
        await session.execute(insert(SpotTerm).execution_options(render_nulls=True), rows)


async def replace_position(session: AsyncSession, spot: Spot) -> None:
    removed = await delete_positions(session, SpotPosition.spot_id == spot.id)
    lat, lng = round(spot.lat, COORDINATE_DIGITS), round(spot.lng, COORDINATE_DIGITS)
    if spot.status != ContentStatus.DELETED:
        position = {"lat": lat, "lng": lng, "geohash": encode_integer_geohash(lat, lng)}
        await session.execute(insert(SpotPosition), get_filter_values(spot) | position)
    counted_spot = CountedSpot(spot.region, spot.country_code, spot.type, lat, lng)
    added = [counted_spot] if spot.status == ContentStatus.ACTIVE else []
    await update_counts(session, added=added, removed=removed)


async def index_spot(session: AsyncSession, spot: Spot) -> None:
    """Bring terms, position and counts in step with `spot`, which is new or locked."""
    await session.flush()
    await replace_terms(session, spot)
    await replace_position(session, spot)

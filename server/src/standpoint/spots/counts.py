"""Maintains the number and the bounds of active spots by type and area."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import case, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.spots.index_models import SpotCount, SpotPosition
from standpoint.spots.models import SpotType
from standpoint.users.visibility import match_active


class CountKey(NamedTuple):
    region: str
    country_code: str
    type: SpotType


class CountedSpot(NamedTuple):
    region: str
    country_code: str
    type: SpotType
    lat: float
    lng: float


def group_by_key(spots: Sequence[CountedSpot]) -> defaultdict[CountKey, list[CountedSpot]]:
    """Put each spot under the world, its country and, if it has one, its region."""
    spots_by_key = defaultdict(list)
    for spot in spots:
        for area in {("", ""), ("", spot.country_code), (spot.region, spot.country_code)}:
            spots_by_key[CountKey(*area, spot.type)].append(spot)
    return spots_by_key


def compute_bounds(spots: Sequence[CountedSpot]) -> dict[str, float | None]:
    latitudes = [spot.lat for spot in spots]
    longitudes = [spot.lng for spot in spots]
    shifted_longitudes = [lng + 360 if lng < 0 else lng for lng in longitudes]
    return {
        "south": min(latitudes, default=None),
        "north": max(latitudes, default=None),
        "west": min(longitudes, default=None),
        "east": max(longitudes, default=None),
        "shifted_west": min(shifted_longitudes, default=None),
        "shifted_east": max(shifted_longitudes, default=None),
    }


async def update_counts(
    session: AsyncSession, *, added: Sequence[CountedSpot], removed: Sequence[CountedSpot]
) -> None:
    """Apply a change that `spot_positions` already reflects."""
    if added == removed:
        return
    added_by_key, removed_by_key = group_by_key(added), group_by_key(removed)
    # One order of keys for all transactions prevents a deadlock between them.
    rows = [
        key._asdict()
        | {"spot_count": len(added_by_key[key]) - len(removed_by_key[key])}
        | compute_bounds(added_by_key[key])
        for key in sorted(added_by_key.keys() | removed_by_key.keys())
    ]
    statement = insert(SpotCount)
    new = statement.excluded
    upsert = statement.on_conflict_do_update(
        index_elements=CountKey._fields,
        set_={
            "spot_count": SpotCount.spot_count + new.spot_count,
            "south": func.least(SpotCount.south, new.south),
            "north": func.greatest(SpotCount.north, new.north),
            "west": func.least(SpotCount.west, new.west),
            "east": func.greatest(SpotCount.east, new.east),
            "shifted_west": func.least(SpotCount.shifted_west, new.shifted_west),
            "shifted_east": func.greatest(SpotCount.shifted_east, new.shifted_east),
        },
    )
    await session.execute(upsert.execution_options(render_nulls=True), rows)
    # Nothing reads the bounds of the world.
    for key, spots in removed_by_key.items():
        if spots and key.country_code and await touches_bounds(session, key, spots):
            await shrink_bounds(session, key)


async def touches_bounds(
    session: AsyncSession, key: CountKey, spots: Sequence[CountedSpot]
) -> bool:
    edges = (getattr(SpotCount, name) == value for name, value in compute_bounds(spots).items())
    return bool(
        await session.scalar(select(or_(*edges)).select_from(SpotCount).filter_by(**key._asdict()))
    )


async def shrink_bounds(session: AsyncSession, key: CountKey) -> None:
    lat, lng = SpotPosition.lat, SpotPosition.lng
    shifted_lng = case((lng < 0, lng + 360), else_=lng)
    statement = select(
        func.min(lat).label("south"),
        func.max(lat).label("north"),
        func.min(lng).label("west"),
        func.max(lng).label("east"),
        func.min(shifted_lng).label("shifted_west"),
        func.max(shifted_lng).label("shifted_east"),
    ).where(
        match_active(SpotPosition.status),
        SpotPosition.country_code == key.country_code,
        SpotPosition.type == key.type,
    )
    if key.region:
        statement = statement.where(SpotPosition.region == key.region)
    bounds = (await session.execute(statement)).one()
    await session.execute(update(SpotCount).filter_by(**key._asdict()).values(bounds._asdict()))

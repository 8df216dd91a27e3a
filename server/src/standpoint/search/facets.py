"""Reads the maintained counts: by filter, by type and by area."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, any_, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, aliased

from standpoint.search.filters import (
    REQUESTED_TYPES,
    TYPES,
    ParameterNames,
    Statement,
    create_parameters,
    list_filter_conditions,
)
from standpoint.search.schemas import (
    Bounds,
    CountryFilter,
    CountrySummary,
    RegionList,
    RegionSummary,
    SpotFilter,
    SpotTypeSummary,
)
from standpoint.spots.geohash_grid import wrap_longitude
from standpoint.spots.index_models import SpotCount, SpotPosition
from standpoint.spots.models import Spot, SpotType
from standpoint.spots.queries import Cover, match_visible_cover


@cache
def select_spot_count(names: ParameterNames) -> Statement:
    if "author_id" in names:
        conditions = list_filter_conditions(SpotPosition, names)
        return select(func.count()).where(SpotPosition.type == any_(TYPES), *conditions)
    statement = select(func.coalesce(func.sum(SpotCount.spot_count), 0)).where(
        SpotCount.type == any_(TYPES),
        SpotCount.region == (bindparam("region") if "region" in names else ""),
    )
    if "country_code" in names:
        return statement.where(SpotCount.country_code == bindparam("country_code"))
    return statement if "region" in names else statement.where(SpotCount.country_code == "")


async def count_spots(session: AsyncSession, spot_filter: SpotFilter) -> int:
    parameters = create_parameters(spot_filter, None)
    result = await session.execute(select_spot_count(frozenset(parameters)), parameters)
    return int(result.scalar_one())


@cache
def select_type_summaries() -> Statement:
    spot_count = select(SpotCount.spot_count).filter_by(
        region="", country_code="", type=REQUESTED_TYPES.c.type
    )
    covers = (
        select(Cover)
        .join_from(Spot, Cover, match_visible_cover())
        .where(
            Spot.type == REQUESTED_TYPES.c.type,
            Spot.cover_media_id.is_not(None),
            *list_filter_conditions(Spot, frozenset()),
        )
        .order_by(Spot.save_count.desc(), Spot.created_at.desc())
        .limit(1)
        .lateral()
    )
    return select(
        REQUESTED_TYPES.c.type,
        func.coalesce(spot_count.scalar_subquery(), 0).label("count"),
        aliased(Cover, covers, name="cover"),
    ).outerjoin_from(REQUESTED_TYPES, covers, true())


async def list_type_summaries(
    session: AsyncSession, viewer_id: UUID | None
) -> list[SpotTypeSummary]:
    """Return every type, with the cover of its most saved spot that has one."""
    parameters = {"types": list(SpotType), "viewer_id": viewer_id}
    rows = await session.execute(select_type_summaries(), parameters)
    return [SpotTypeSummary.model_validate(row._asdict()) for row in rows]


def select_areas(name_column: InstrumentedAttribute[str]) -> Statement:
    spot_count = func.sum(SpotCount.spot_count)
    return (
        select(
            name_column,
            spot_count,
            func.min(SpotCount.south),
            func.max(SpotCount.north),
            func.min(SpotCount.west),
            func.max(SpotCount.east),
            func.min(SpotCount.shifted_west),
            func.max(SpotCount.shifted_east),
        )
        .where(name_column != "", SpotCount.type == any_(TYPES), SpotCount.spot_count > 0)
        .group_by(name_column)
        .order_by(spot_count.desc(), name_column)
    )


@cache
def select_countries() -> Statement:
    return select_areas(SpotCount.country_code).where(SpotCount.region == "")


@cache
def select_regions() -> Statement:
    return select_areas(SpotCount.region).where(SpotCount.country_code == bindparam("country_code"))


def create_bounds(area: Row[*tuple[Any, ...]]) -> Bounds:
    south, north, west, east, shifted_west, shifted_east = area[2:]
    if west < 0 < east and shifted_east - shifted_west < east - west:
        west, east = shifted_west, wrap_longitude(shifted_east)
    return Bounds(west=west, south=south, east=east, north=north)


async def list_regions(session: AsyncSession, country_filter: CountryFilter) -> RegionList:
    """Return the countries, and the regions of the chosen one, by descending spot count."""
    parameters = create_parameters(country_filter, None)
    countries = (await session.execute(select_countries(), parameters)).all()
    has_country = country_filter.country_code is not None
    regions = (await session.execute(select_regions(), parameters)).all() if has_country else []
    return RegionList(
        countries=[
            CountrySummary(country_code=row[0], count=row[1], bounds=create_bounds(row))
            for row in countries
        ],
        regions=[
            RegionSummary(region=row[0], count=row[1], bounds=create_bounds(row)) for row in regions
        ],
    )

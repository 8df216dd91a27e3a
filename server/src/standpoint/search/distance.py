"""Finds spots by their great-circle distance from a position."""

import math
from functools import cache
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Float,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    literal_column,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.errors import InvalidFieldError
from standpoint.core.pagination import decode_cursor
from standpoint.search.filters import (
    REQUESTED_TYPES,
    TYPES,
    ParameterNames,
    Statement,
    create_parameters,
    list_filter_conditions,
)
from standpoint.search.hits import HIT_LIMIT, Hit
from standpoint.search.schemas import NearbyQuery, SpotListQuery
from standpoint.spots.geohash_grid import EARTH_RADIUS_M, choose_grid, enclose_circle
from standpoint.spots.index_models import UNIT_VECTOR_SQL, SpotPosition
from standpoint.spots.models import SpotType

NEARBY_LIMIT = 10
NEARBY_CELL_COUNT = 36
# In a city the smallest circle holds enough spots, and spares reading thousands within 10 km.
INNER_RADII_M = (300, 1800)
SORT_KEY = TypeAdapter(tuple[Annotated[float, Field(ge=0, le=3)], UUID])

ORIGIN = func.cube(bindparam("origin", type_=ARRAY(Float)))
# The straight line through the unit sphere, which grows with the distance along its surface.
CHORD_LENGTH = literal_column(UNIT_VECTOR_SQL).op("<->", return_type=Float)(ORIGIN)

# One row per geohash grid cell that a query covers.
CELLS = (
    func.unnest(bindparam("cells", type_=ARRAY(BigInteger)))
    .table_valued("first_geohash")
    .render_derived("cells")
)


def create_unit_vector(lat: float, lng: float) -> list[float]:
    lat, lng = math.radians(lat), math.radians(lng)
    return [math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)]


def convert_chord_to_meters(chord_length: float) -> float:
    return round(2 * EARTH_RADIUS_M * math.asin(min(chord_length / 2, 1)), 1)


def list_type_branches(names: ParameterNames, has_type_filter: bool) -> list[ColumnElement[bool]]:
    """Return the type condition of each index scan."""
    if not has_type_filter:
        return [true()]
    if names & {"region", "author_id"}:
        return [SpotPosition.type == any_(TYPES)]
    # A partial index needs its type as a literal. PostgreSQL skips the unrequested branches.
    literals = [literal_column(f"'{spot_type}'", Text) for spot_type in SpotType]
    return [
        and_(SpotPosition.type == literal, literal.in_(select(REQUESTED_TYPES.c.type)))
        for literal in literals
    ]


@cache
def select_nearest(names: ParameterNames, *, has_type_filter: bool) -> Statement:
    conditions = list_filter_conditions(SpotPosition, names)
    if "last_id" in names:
        last_key = tuple_(
            bindparam("last_chord_length", type_=Float), bindparam("last_id", type_=Uuid)
        )
        conditions.append(tuple_(CHORD_LENGTH, SpotPosition.spot_id) > last_key)
    # A second sort column would keep PostgreSQL 15 from using the index, so ties are kept
    # here and ordered outside.
    branch = (
        select(CHORD_LENGTH.label("chord_length"), SpotPosition.spot_id)
        .where(*conditions)
        .order_by(CHORD_LENGTH)
        .fetch(HIT_LIMIT, with_ties=True)
    )
    nearest = union_all(*map(branch.where, list_type_branches(names, has_type_filter))).subquery()
    return select(nearest).order_by(*nearest.c).limit(HIT_LIMIT)


@cache
def select_nearby() -> Statement:
    nearest = (
        select(CHORD_LENGTH.label("chord_length"), SpotPosition.spot_id)
        .where(
            SpotPosition.geohash >= CELLS.c.first_geohash,
            SpotPosition.geohash < CELLS.c.first_geohash + bindparam("cell_range_length"),
            *list_filter_conditions(SpotPosition, frozenset()),
        )
        # OFFSET stops the planner from flattening this into a join that scans the table.
        .offset(0)
        .lateral()
    )
    return select(nearest).join_from(CELLS, nearest, true()).order_by(*nearest.c).limit(HIT_LIMIT)


async def find_nearest_hits(
    session: AsyncSession, query: SpotListQuery, viewer_id: UUID | None
) -> list[Hit]:
    if query.lat is None or query.lng is None:
        field_name = "lat" if query.lat is None else "lng"
        raise InvalidFieldError(field_name, "missing", f"sort=nearest requires {field_name}")
    parameters = create_parameters(query, viewer_id)
    parameters["origin"] = create_unit_vector(query.lat, query.lng)
    if query.cursor is not None:
        parameters["last_chord_length"], parameters["last_id"] = decode_cursor(
            query.cursor, SORT_KEY
        )
    statement = select_nearest(frozenset(parameters), has_type_filter=bool(query.type))
    return [
        Hit(spot_id, (chord_length, spot_id), convert_chord_to_meters(chord_length))
        for chord_length, spot_id in await session.execute(statement, parameters)
    ]


async def find_nearby_hits(
    session: AsyncSession,
    query: NearbyQuery,
    viewer_id: UUID | None,
    excluded_id: UUID | None = None,
) -> list[Hit]:
    """Search the geohash cells of growing circles until one holds `NEARBY_LIMIT` spots."""
    inner_radii_m = [radius_m for radius_m in INNER_RADII_M if radius_m < query.radius_m]
    for radius_m in (*inner_radii_m, query.radius_m):
        box = enclose_circle(query.lat, query.lng, radius_m)
        grid = choose_grid(box, NEARBY_CELL_COUNT)
        parameters = {
            "origin": create_unit_vector(query.lat, query.lng),
            "cells": grid.list_cells(box),
            "cell_range_length": grid.cell_range_length,
            "viewer_id": viewer_id,
        }
        hits = [
            Hit(spot_id, distance_m=distance_m)
            for chord_length, spot_id in await session.execute(select_nearby(), parameters)
            if (distance_m := convert_chord_to_meters(chord_length)) <= radius_m
            and spot_id != excluded_id
        ]
        if len(hits) >= NEARBY_LIMIT:
            break
    return hits[:NEARBY_LIMIT]

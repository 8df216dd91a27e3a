"""The marker statements, cached as `search.filters` describes. Each selects id, lat and lng."""

from functools import cache

from sqlalchemy import (
    ColumnElement,
    Float,
    FromClause,
    Integer,
    SQLColumnExpression,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.sql.selectable import LateralFromClause

from standpoint.dynamics.models import Dynamic, DynamicCategory
from standpoint.search.distance import CELLS
from standpoint.search.filters import (
    REQUESTED_TYPES,
    ParameterNames,
    Statement,
    list_filter_conditions,
)
from standpoint.spots.index_models import SpotPosition
from standpoint.users.viewer import VIEWER_ID
from standpoint.users.visibility import match_visible

MAX_MARKER_COUNT = 500
# One extra row reveals that the box holds more than the maximum.
PROBE_LIMIT = literal_column(str(MAX_MARKER_COUNT + 1), Integer)
# Coarse steps, so that the sample of a cell rarely changes as other cells enter or leave the box.
CELL_SAMPLE_SIZES = (256, 64, 16, 4)

WEST, SOUTH, EAST, NORTH = (
    bindparam(name, type_=Float) for name in ("west", "south", "east", "north")
)


def match_box(
    lat: SQLColumnExpression[float | None], lng: SQLColumnExpression[float | None]
) -> ColumnElement[bool]:
    is_in_longitudes = case(
        (WEST <= EAST, lng.between(WEST, EAST)), else_=or_(lng >= WEST, lng <= EAST)
    )
    return and_(lat.between(SOUTH, NORTH), is_in_longitudes)


def select_cell_spots(
    cells: FromClause, limit: ColumnElement[int], names: ParameterNames, has_type_filter: bool
) -> LateralFromClause:
    """Select the first spots, by geohash, that lie in the box and the current row of `cells`."""
    columns = (SpotPosition.spot_id, SpotPosition.lat, SpotPosition.lng, SpotPosition.type)
    statement = (
        select(*columns, SpotPosition.geohash)
        .where(
            SpotPosition.geohash >= cells.c.first_geohash,
            SpotPosition.geohash < cells.c.first_geohash + bindparam("cell_range_length"),
            match_box(SpotPosition.lat, SpotPosition.lng),
            *list_filter_conditions(SpotPosition, names),
        )
        .correlate_except(SpotPosition)
        .order_by(SpotPosition.geohash)
        .limit(limit)
    )
    if not has_type_filter:
        return statement.lateral()
    spots = statement.where(SpotPosition.type == REQUESTED_TYPES.c.type).lateral()
    merged_spots = select(spots).join_from(REQUESTED_TYPES, spots, true())
    return merged_spots.order_by(spots.c.geohash).limit(limit).lateral()


def select_marker_columns(cells: FromClause, spots: LateralFromClause) -> Statement:
    return select(*spots.c["spot_id", "lat", "lng", "type"]).join_from(cells, spots, true())


@cache
def select_all_spots(names: ParameterNames, *, has_type_filter: bool) -> Statement:
    spots = select_cell_spots(CELLS, PROBE_LIMIT, names, has_type_filter)
    return select_marker_columns(CELLS, spots).limit(PROBE_LIMIT)


@cache
def select_sampled_spots(names: ParameterNames, *, has_type_filter: bool) -> Statement:
    """Share `spot_limit` equally among the cells that hold a spot."""
    first_spot = select_cell_spots(CELLS, literal_column("1"), names, has_type_filter)
    occupied_cells = (
        select(CELLS.c.first_geohash, func.count().over().label("cell_count"))
        .join_from(CELLS, first_spot, true())
        .subquery()
    )
    share = bindparam("spot_limit", type_=Integer) // occupied_cells.c.cell_count
    cell_limit = case(*((share >= size, size) for size in CELL_SAMPLE_SIZES), else_=1)
    spots = select_cell_spots(occupied_cells, cell_limit, names, has_type_filter)
    return select_marker_columns(occupied_cells, spots)


@cache
def select_events(names: ParameterNames) -> Statement:
    """Select upcoming events: first the soonest of each grid cell, then the second, and so on."""
    cell = (
        func.floor((Dynamic.event_lng + 180) / bindparam("cell_width", type_=Float)),
        func.floor((Dynamic.event_lat + 90) / bindparam("cell_height", type_=Float)),
    )
    soonest_first = (Dynamic.event_start, Dynamic.id)
    statement = select(Dynamic.id, Dynamic.event_lat, Dynamic.event_lng).where(
        Dynamic.category == literal_column(f"'{DynamicCategory.EVENT}'"),
        Dynamic.event_start >= bindparam("now"),
        match_box(Dynamic.event_lat, Dynamic.event_lng),
        match_visible(Dynamic.status, Dynamic.author_id, VIEWER_ID),
    )
    if "country_code" in names:
        statement = statement.where(Dynamic.event_country_code == bindparam("country_code"))
    if "region" in names:
        statement = statement.where(Dynamic.event_region == bindparam("region"))
    rank_in_cell = func.row_number().over(partition_by=cell, order_by=soonest_first)
    return statement.order_by(rank_in_cell, *soonest_first).limit(PROBE_LIMIT)

"""Chooses up to 500 markers for a box."""

from dataclasses import asdict
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.clock import get_current_time
from standpoint.core.errors import InvalidFieldError
from standpoint.map.schemas import Marker, MarkerCategory, MarkerKind, MarkerList, MarkerQuery
from standpoint.map.statements import (
    MAX_MARKER_COUNT,
    select_all_spots,
    select_events,
    select_sampled_spots,
)
from standpoint.search.filters import create_parameters
from standpoint.spots.geohash_grid import BoundingBox, choose_grid

# In a crowded box, events keep this many markers, and every grid cell keeps one for a spot.
RESERVED_EVENT_COUNT = 100
MAX_CELL_COUNT = MAX_MARKER_COUNT - RESERVED_EVENT_COUNT


async def list_markers(
    session: AsyncSession, query: MarkerQuery, viewer_id: UUID | None
) -> MarkerList:
    """Return all markers in the box or, above the maximum, a sample from each grid cell.

    The grid is fixed to the globe and depends only on the size of the box, so panning keeps the
    sample of a cell.
    """
    if query.south > query.north:
        message = f"south must be at most north ({query.north}), got {query.south}"
        raise InvalidFieldError("south", "less_than_equal", message)
    box = BoundingBox(query.west, query.south, query.east, query.north)
    grid = choose_grid(box, MAX_CELL_COUNT)
    parameters = create_parameters(query, viewer_id) | asdict(box)
    parameters |= {
        "cells": grid.list_cells(box),
        "cell_range_length": grid.cell_range_length,
        "cell_width": 360 / grid.column_count,
        "cell_height": 180 / grid.row_count,
        "now": get_current_time(),
    }
    names, has_type_filter = frozenset(parameters), bool(query.type)

    events, spots = [], []
    if query.category != MarkerCategory.SPOTS:
        events = list(await session.execute(select_events(names), parameters))
    if query.category != MarkerCategory.EVENTS:
        statement = select_all_spots(names, has_type_filter=has_type_filter)
        spots = list(await session.execute(statement, parameters))

    is_truncated = len(events) + len(spots) > MAX_MARKER_COUNT
    events = events[: max(RESERVED_EVENT_COUNT, MAX_MARKER_COUNT - len(spots))]
    spot_limit = MAX_MARKER_COUNT - len(events)
    if len(spots) > spot_limit:
        statement = select_sampled_spots(names, has_type_filter=has_type_filter)
        spots = list(await session.execute(statement, parameters | {"spot_limit": spot_limit}))

    spot_markers = [
        Marker(id=spot_id, kind=MarkerKind.SPOT, lat=lat, lng=lng, type=spot_type)
        for spot_id, lat, lng, spot_type in spots
    ]
    event_markers = [
        Marker(id=dynamic_id, kind=MarkerKind.EVENT, lat=lat, lng=lng, type=None)
        for dynamic_id, lat, lng in events
    ]
    return MarkerList(items=spot_markers + event_markers, is_truncated=is_truncated)

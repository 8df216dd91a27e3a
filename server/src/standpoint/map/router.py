from typing import Annotated

from fastapi import APIRouter, Query

from standpoint.auth.dependencies import ViewerId
from standpoint.core.dependencies import Session
from standpoint.map import queries
from standpoint.map.schemas import MarkerList, MarkerQuery

router = APIRouter(tags=["map"])


@router.get("/map/markers")
async def list_markers(
    query: Annotated[MarkerQuery, Query()], session: Session, viewer_id: ViewerId
) -> MarkerList:
    """Return up to 500 spots and upcoming events. `west > east` crosses the antimeridian.

    `type` filters spots only; `countryCode` and `region` filter both.
    """
    return await queries.list_markers(session, query, viewer_id)

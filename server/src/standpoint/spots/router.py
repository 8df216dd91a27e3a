from uuid import UUID

from fastapi import APIRouter

from standpoint.auth.dependencies import ViewerId
from standpoint.core.dependencies import Session
from standpoint.spots import queries
from standpoint.spots.schemas import SpotDetail

router = APIRouter(tags=["spots"])


@router.get("/spots/{spot_id}")
async def get_spot(spot_id: UUID, session: Session, viewer_id: ViewerId) -> SpotDetail:
    return await queries.get_spot_detail(session, spot_id, viewer_id)

from fastapi import APIRouter
from sqlalchemy import select

from standpoint.core.dependencies import Session

router = APIRouter(tags=["operations"])


@router.get("/health", status_code=204)
async def check_health(session: Session) -> None:
    """Succeeds when the server can query its database."""
    await session.execute(select(1))

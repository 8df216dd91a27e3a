from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from standpoint.auth.dependencies import OptionalAuthentication, ViewerId
from standpoint.core.dependencies import AppDatabase, Session
from standpoint.core.errors import ForbiddenError
from standpoint.spots.queries import get_visible_spot
from standpoint.weather import service
from standpoint.weather.models import WeatherSnapshot
from standpoint.weather.schemas import SpotForecast, SpotWeather

router = APIRouter(tags=["weather"])


async def require_membership(authentication: OptionalAuthentication) -> None:
    if authentication is None or not authentication.user.has_active_membership:
        raise ForbiddenError("membership_required", "the forecast requires an active membership")


async def get_spot_snapshot(
    spot_id: UUID, request: Request, session: Session, viewer_id: ViewerId, database: AppDatabase
) -> WeatherSnapshot:
    spot = await get_visible_spot(session, spot_id, viewer_id)
    # Returns the connection to the pool, since the provider can take seconds.
    await session.commit()
    return await service.get_snapshot(database, request.app.state.providers.weather, spot)


Snapshot = Annotated[WeatherSnapshot, Depends(get_spot_snapshot)]


@router.get("/spots/{spot_id}/weather")
async def get_spot_weather(snapshot: Snapshot) -> SpotWeather:
    return service.build_weather(snapshot)


@router.get("/spots/{spot_id}/forecast", dependencies=[Depends(require_membership)])
async def get_spot_forecast(snapshot: Snapshot) -> SpotForecast:
    return service.build_forecast(snapshot)

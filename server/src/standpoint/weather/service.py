"""Fills the weather cache. No function holds a session while the provider works."""

from datetime import timedelta

import structlog
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.clock import get_current_time
from standpoint.core.coalescing import RequestCoalescer
from standpoint.core.database import Database
from standpoint.core.errors import UnavailableError
from standpoint.spots.models import Spot
from standpoint.weather.models import WeatherSnapshot
from standpoint.weather.provider import (
    FORECAST_HOUR_COUNT,
    WeatherProvider,
    WeatherReport,
    create_weather_error,
)
from standpoint.weather.schemas import SpotForecast, SpotWeather

CACHE_TTL = timedelta(minutes=30)
# A popular spot gets one write in this time, instead of one for each view.
VIEW_RESOLUTION = timedelta(minutes=5)

logger = structlog.get_logger()
running_loads = RequestCoalescer[WeatherSnapshot]()


async def get_snapshot(
    database: Database, provider: WeatherProvider | None, spot: Spot
) -> WeatherSnapshot:
    """Return a snapshot within `CACHE_TTL`, or the last one when the provider fails."""
    key = (spot.id, spot.lat, spot.lng)
    return await running_loads.run_once(key, lambda: load_snapshot(database, provider, spot))


async def load_snapshot(
    database: Database, provider: WeatherProvider | None, spot: Spot
) -> WeatherSnapshot:
    async with database.open_session() as session:
        snapshot = await session.scalar(
            select(WeatherSnapshot).filter_by(spot_id=spot.id, lat=spot.lat, lng=spot.lng)
        )
        if snapshot:
            await record_view(session, snapshot)
    if snapshot and get_current_time() - snapshot.fetched_at < CACHE_TTL:
        return snapshot
    try:
        return await refresh_snapshot(database, provider, spot)
    except UnavailableError:
        if snapshot is None:
            raise
        return snapshot


async def record_view(session: AsyncSession, snapshot: WeatherSnapshot) -> None:
    now = get_current_time()
    if now - snapshot.viewed_at >= VIEW_RESOLUTION:
        await session.execute(
            update(WeatherSnapshot).filter_by(spot_id=snapshot.spot_id).values(viewed_at=now)
        )


async def refresh_snapshot(
    database: Database, provider: WeatherProvider | None, spot: Spot
) -> WeatherSnapshot:
    """Fetch and store the spot's weather. An existing snapshot keeps its `viewed_at`."""
    if provider is None:
        raise create_weather_error("WEATHER_URL is not set")
    try:
        report = await provider.fetch_report(spot.lat, spot.lng)
    except UnavailableError as error:
        logger.warning("weather_failed", reason=error.message, spot_id=str(spot.id))
        raise
    now = get_current_time()
    values = {
        "lat": spot.lat,
        "lng": spot.lng,
        "report": report.model_dump(mode="json"),
        "fetched_at": now,
    }
    async with database.open_session() as session:
        # The lock keeps an account deletion from erasing the spot before the insert.
        if await session.get(Spot, spot.id, with_for_update={"read": True, "key_share": True}):
            await session.execute(
                insert(WeatherSnapshot)
                .values(spot_id=spot.id, viewed_at=now, **values)
                .on_conflict_do_update(index_elements=[WeatherSnapshot.spot_id], set_=values)
            )
    return WeatherSnapshot(spot_id=spot.id, **values)


def build_weather(snapshot: WeatherSnapshot) -> SpotWeather:
    report = WeatherReport.model_validate(snapshot.report)
    return SpotWeather(
        **report.current.model_dump(), fetched_at=snapshot.fetched_at, is_sample=report.is_sample
    )


def build_forecast(snapshot: WeatherSnapshot) -> SpotForecast:
    """Return the snapshot's hours that have not ended."""
    previous_hour = get_current_time() - timedelta(hours=1)
    report = WeatherReport.model_validate(snapshot.report)
    hours = [hour for hour in report.hours if hour.time > previous_hour]
    return SpotForecast(
        hours=hours[:FORECAST_HOUR_COUNT],
        fetched_at=snapshot.fetched_at,
        is_sample=report.is_sample,
    )

from datetime import timedelta

from sqlalchemy import delete, select

from standpoint.core.clock import get_current_time
from standpoint.core.database import Database
from standpoint.core.errors import UnavailableError
from standpoint.core.models import ContentStatus
from standpoint.core.periodic_tasks import PeriodicTask
from standpoint.providers import Providers
from standpoint.spots.models import Spot
from standpoint.weather.models import WeatherSnapshot
from standpoint.weather.service import CACHE_TTL, refresh_snapshot

REFRESH_INTERVAL = timedelta(minutes=5)
RECENT_VIEW_WINDOW = timedelta(hours=2)
RETENTION = timedelta(days=7)
BATCH_SIZE = 100
MAX_FAILURE_COUNT = 3


async def refresh_viewed_weather(database: Database, providers: Providers) -> None:
    """Refresh the recently viewed snapshots that would expire before the next run."""
    now = get_current_time()
    async with database.open_session() as session:
        due_spots = await session.scalars(
            select(Spot)
            .join(WeatherSnapshot)
            .where(
                WeatherSnapshot.viewed_at > now - RECENT_VIEW_WINDOW,
                WeatherSnapshot.fetched_at < now - CACHE_TTL + REFRESH_INTERVAL,
                Spot.status == ContentStatus.ACTIVE,
            )
            .order_by(WeatherSnapshot.viewed_at.desc())
            .limit(BATCH_SIZE)
        )
        spots = due_spots.all()
    failure_count = 0
    for spot in spots:
        try:
            await refresh_snapshot(database, providers.weather, spot)
        except UnavailableError:
            # One failure can be specific to a position. Several mean an outage.
            failure_count += 1
            if failure_count == MAX_FAILURE_COUNT:
                return


async def delete_unviewed_weather(database: Database, _: Providers) -> None:
    cutoff = get_current_time() - RETENTION
    async with database.open_session() as session:
        await session.execute(delete(WeatherSnapshot).where(WeatherSnapshot.viewed_at < cutoff))


PERIODIC_TASKS = [
    PeriodicTask(refresh_viewed_weather, REFRESH_INTERVAL),
    PeriodicTask(delete_unviewed_weather, timedelta(hours=1)),
]

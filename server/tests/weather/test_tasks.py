from datetime import timedelta

import pytest
from sqlalchemy import select

from standpoint.weather.models import WeatherSnapshot
from standpoint.weather.tasks import (
    MAX_FAILURE_COUNT,
    delete_unviewed_weather,
    refresh_viewed_weather,
)
from tests.factories.spots import create_spot, create_spots
from tests.factories.weather import create_snapshot

HOUR = timedelta(hours=1)


@pytest.mark.parametrize(
    ("age_minutes", "view_age_minutes", "expected_call_count"),
    [(26, 60, 1), (20, 10, 0), (200, 180, 0)],
)
async def test_refresh_fetches_recently_viewed_snapshots_that_expire_soon(
    database, providers, spot, age_minutes, view_age_minutes, expected_call_count
):
    age, view_age = timedelta(minutes=age_minutes), timedelta(minutes=view_age_minutes)
    await create_snapshot(database, spot, age, view_age)

    await refresh_viewed_weather(database, providers)

    assert len(providers.weather.positions) == expected_call_count


async def test_refresh_does_not_count_as_a_view(database, providers, spot):
    snapshot = await create_snapshot(database, spot, age=HOUR, view_age=HOUR)

    await refresh_viewed_weather(database, providers)

    async with database.open_session() as session:
        refreshed = await session.get(WeatherSnapshot, spot.id)
    assert refreshed.fetched_at > snapshot.fetched_at
    assert refreshed.viewed_at == snapshot.viewed_at


async def test_view_schedules_a_cached_spot_for_refresh(client, database, providers, spot):
    await create_snapshot(database, spot, age=timedelta(minutes=27), view_age=3 * HOUR)

    await client.get(f"/spots/{spot.id}/weather")
    await refresh_viewed_weather(database, providers)

    assert len(providers.weather.positions) == 1


async def test_refresh_stops_during_an_outage(database, providers):
    for spot in await create_spots(database, [{}] * (MAX_FAILURE_COUNT + 1)):
        await create_snapshot(database, spot, age=HOUR)
    providers.weather.is_failing = True

    await refresh_viewed_weather(database, providers)

    assert len(providers.weather.positions) == MAX_FAILURE_COUNT


async def test_snapshot_is_deleted_a_week_after_its_last_view(database, providers, spot):
    await create_snapshot(database, spot, view_age=timedelta(days=6))
    await create_snapshot(database, await create_spot(database), view_age=timedelta(days=8))

    await delete_unviewed_weather(database, providers)

    async with database.open_session() as session:
        assert list(await session.scalars(select(WeatherSnapshot.spot_id))) == [spot.id]

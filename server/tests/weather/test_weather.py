import asyncio
from datetime import datetime, timedelta

import pytest

from standpoint.core.models import ContentStatus
from standpoint.weather import service
from tests.factories.spots import change_spot, change_spot_status
from tests.factories.weather import STORED_CONDITIONS, create_snapshot


async def test_visitor_gets_current_weather_marked_as_sample(client, spot):
    weather = (await client.get(f"/spots/{spot.id}/weather")).json()

    assert weather.keys() == {"tempC", "condition", "cloudPct", "windKph", "fetchedAt", "isSample"}
    assert weather["isSample"] is True


async def test_second_request_is_served_from_the_cache(client, spot, weather_provider):
    first = await client.get(f"/spots/{spot.id}/weather")
    second = await client.get(f"/spots/{spot.id}/weather")

    assert second.json() == first.json()
    assert weather_provider.positions == [(51.5, -0.12)]


@pytest.mark.parametrize(("age_minutes", "expected_call_count"), [(29, 0), (31, 1)])
async def test_snapshot_expires_after_30_minutes(
    client, database, spot, weather_provider, age_minutes, expected_call_count
):
    await create_snapshot(database, spot, age=timedelta(minutes=age_minutes))

    await client.get(f"/spots/{spot.id}/weather")

    assert len(weather_provider.positions) == expected_call_count


async def test_provider_failure_returns_the_last_snapshot(client, database, spot, weather_provider):
    snapshot = await create_snapshot(database, spot, age=timedelta(hours=5))
    weather_provider.is_failing = True

    weather = (await client.get(f"/spots/{spot.id}/weather")).json()

    assert weather.items() >= STORED_CONDITIONS.items()
    assert datetime.fromisoformat(weather["fetchedAt"]) == snapshot.fetched_at


@pytest.mark.parametrize("weather_provider", [None])
async def test_weather_is_unavailable_without_a_provider(client, spot):
    response = await client.get(f"/spots/{spot.id}/weather")

    assert (response.status_code, response.json()["code"]) == (503, "weather_unavailable")


async def test_moved_spot_never_gets_the_weather_of_its_old_position(
    client, database, spot, weather_provider
):
    await create_snapshot(database, spot)
    await change_spot(database, spot, lat=35.68, lng=139.77)
    weather_provider.is_failing = True

    response = await client.get(f"/spots/{spot.id}/weather")

    assert response.status_code == 503
    assert weather_provider.positions == [(35.68, 139.77)]


async def test_hidden_spot_has_no_weather(client, database, spot):
    await create_snapshot(database, spot)
    await change_spot_status(database, spot, ContentStatus.HIDDEN)

    assert (await client.get(f"/spots/{spot.id}/weather")).status_code == 404


@pytest.mark.commits
async def test_simultaneous_misses_make_one_provider_call(
    client, spot, weather_provider, monkeypatch
):
    request_count = 8
    barrier = asyncio.Barrier(request_count)
    get_snapshot = service.get_snapshot

    async def get_snapshot_after_barrier(*arguments):
        await barrier.wait()
        return await get_snapshot(*arguments)

    monkeypatch.setattr(service, "get_snapshot", get_snapshot_after_barrier)

    responses = await asyncio.gather(
        *(client.get(f"/spots/{spot.id}/weather") for _ in range(request_count))
    )

    assert {response.status_code for response in responses} == {200}
    assert len(weather_provider.positions) == 1

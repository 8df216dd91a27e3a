from datetime import datetime, timedelta

import pytest

from dev.weather import create_sample_hour
from standpoint.core.clock import get_current_time
from tests.factories.users import create_user
from tests.factories.weather import create_snapshot


async def test_member_gets_48_hours(client, spot, member_headers):
    response = await client.get(f"/spots/{spot.id}/forecast", headers=member_headers)

    assert len(response.json()["hours"]) == 48


async def test_weather_and_forecast_share_one_provider_call(
    client, spot, member_headers, weather_provider
):
    await client.get(f"/spots/{spot.id}/weather")
    await client.get(f"/spots/{spot.id}/forecast", headers=member_headers)

    assert len(weather_provider.positions) == 1


async def test_forecast_omits_hours_that_have_ended(client, database, spot, member_headers):
    times = [get_current_time() + timedelta(minutes=minutes) for minutes in (-90, -30, 30)]
    hours = [create_sample_hour(0, 0, time).model_dump(mode="json") for time in times]
    await create_snapshot(database, spot, hours=hours)

    response = await client.get(f"/spots/{spot.id}/forecast", headers=member_headers)

    assert [datetime.fromisoformat(hour["time"]) for hour in response.json()["hours"]] == times[1:]


async def test_visitor_is_refused_without_a_provider_call(client, spot, weather_provider):
    response = await client.get(f"/spots/{spot.id}/forecast")

    assert (response.status_code, response.json()["code"]) == (403, "membership_required")
    assert weather_provider.positions == []


@pytest.mark.parametrize(("is_member", "remaining_days"), [(False, 1), (True, -1), (True, None)])
async def test_user_without_active_membership_is_refused(
    client, database, spot, sign_in, is_member, remaining_days
):
    member_until = remaining_days and get_current_time() + timedelta(days=remaining_days)
    user = await create_user(database, is_member=is_member, member_until=member_until)

    response = await client.get(f"/spots/{spot.id}/forecast", headers=await sign_in(user))

    assert response.status_code == 403

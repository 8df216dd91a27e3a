"""Runs the client against the replies that Open-Meteo 1.10 can give."""

from datetime import UTC, datetime
from unittest.mock import Mock

import httpx
import pytest

from standpoint.core.errors import UnavailableError
from standpoint.weather.factory import create_weather_provider
from standpoint.weather.open_meteo import OpenMeteoProvider

CURRENT = {"temperature_2m": 19.2, "weather_code": 2, "cloud_cover": 45, "wind_speed_10m": 12.0}
HOURLY = {
    "time": [1813600800, 1813604400],
    "temperature_2m": [18.5, None],
    "weather_code": [66, None],
    "cloud_cover": [90, None],
    "wind_speed_10m": [41.0, None],
    "precipitation_probability": [70, None],
    "visibility": [800.0, None],
}


def create_reply(current=CURRENT, hourly=HOURLY):
    return httpx.Response(200, json={"current": current, "hourly": hourly})


def create_provider(handler):
    return OpenMeteoProvider("http://weather.test/proxy", httpx.MockTransport(handler))


async def test_request_names_the_position_and_variables():
    handler = Mock(return_value=create_reply())

    await create_provider(handler).fetch_report(51.5, -0.12)

    url = handler.call_args.args[0].url
    assert url.path == "/proxy/v1/forecast"
    assert dict(url.params) == {
        "latitude": "51.5000",
        "longitude": "-0.1200",
        "current": "temperature_2m,weather_code,cloud_cover,wind_speed_10m",
        "hourly": "temperature_2m,weather_code,cloud_cover,wind_speed_10m,"
        "precipitation_probability,visibility",
        "timeformat": "unixtime",
        "forecast_hours": "49",
    }


async def test_reply_is_converted_to_a_report():
    report = await create_provider(lambda _: create_reply()).fetch_report(51.5, -0.12)

    assert report.is_sample is False
    assert report.current.model_dump() == {
        "temp_c": 19.2,
        "condition": "partly_cloudy",
        "cloud_pct": 45,
        "wind_kph": 12,
    }
    assert report.hours[0].model_dump() == {
        "time": datetime(2027, 6, 21, 18, tzinfo=UTC),
        "temp_c": 18.5,
        "condition": "freezing_rain",
        "cloud_pct": 90,
        "wind_kph": 41,
        "precipitation_pct": 70,
        "visibility_m": 800,
    }


async def test_null_hourly_values_stay_null():
    report = await create_provider(lambda _: create_reply()).fetch_report(51.5, -0.12)

    assert report.hours[1].model_dump(exclude_none=True).keys() == {"time"}


@pytest.mark.parametrize(
    "outcome",
    [
        httpx.Response(429, json={"error": True, "reason": "Limit exceeded"}),
        httpx.Response(200, text='{"current": nan'),
        create_reply(current=CURRENT | {"temperature_2m": None}),
        create_reply(current=CURRENT | {"weather_code": 42}),
        create_reply(hourly=HOURLY | {"visibility": []}),
        httpx.ConnectError("refused"),
        TimeoutError(),
    ],
)
async def test_unusable_reply_makes_weather_unavailable(outcome):
    provider = create_provider(Mock(side_effect=[outcome]))

    with pytest.raises(UnavailableError):
        await provider.fetch_report(51.5, -0.12)


def test_provider_exists_only_when_its_url_is_set(settings):
    unconfigured = settings.model_copy(update={"weather_url": None})
    configured = settings.model_copy(update={"weather_url": "http://weather.test"})

    assert create_weather_provider(unconfigured) is None
    assert isinstance(create_weather_provider(configured), OpenMeteoProvider)

"""A client of the Open-Meteo forecast API."""

import asyncio
from http import HTTPStatus

import httpx
from pydantic import AwareDatetime, BaseModel, FiniteFloat

from standpoint.weather.provider import REPORT_HOUR_COUNT, WeatherReport, create_weather_error
from standpoint.weather.schemas import Condition, CurrentConditions, ForecastHour

TIMEOUT_SECONDS = 5

WMO_CODES = {
    Condition.CLEAR: [0],
    Condition.MOSTLY_CLEAR: [1],
    Condition.PARTLY_CLOUDY: [2],
    Condition.OVERCAST: [3],
    Condition.FOG: [45, 48],
    Condition.DRIZZLE: [51, 53, 55],
    Condition.RAIN: [61, 63, 65, 80, 81, 82],
    Condition.FREEZING_RAIN: [56, 57, 66, 67],
    Condition.SNOW: [71, 73, 75, 77, 85, 86],
    Condition.THUNDERSTORM: [95, 96, 97, 98, 99],
}
CONDITIONS_BY_CODE: dict[int | None, Condition] = {
    code: condition for condition, codes in WMO_CODES.items() for code in codes
}


class CurrentVariables(BaseModel):
    temperature_2m: FiniteFloat
    weather_code: int
    cloud_cover: int
    wind_speed_10m: FiniteFloat


class HourlyVariables(BaseModel):
    time: list[AwareDatetime]
    temperature_2m: list[FiniteFloat | None]
    weather_code: list[int | None]
    cloud_cover: list[int | None]
    wind_speed_10m: list[FiniteFloat | None]
    precipitation_probability: list[int | None]
    visibility: list[FiniteFloat | None]


class ForecastReply(BaseModel):
    current: CurrentVariables
    hourly: HourlyVariables


def convert_reply(reply: ForecastReply) -> WeatherReport:
    current, hourly = reply.current, reply.hourly
    return WeatherReport(
        current=CurrentConditions(
            temp_c=current.temperature_2m,
            condition=CONDITIONS_BY_CODE[current.weather_code],
            cloud_pct=current.cloud_cover,
            wind_kph=current.wind_speed_10m,
        ),
        hours=[
            ForecastHour(
                time=time,
                temp_c=hourly.temperature_2m[index],
                condition=CONDITIONS_BY_CODE.get(hourly.weather_code[index]),
                cloud_pct=hourly.cloud_cover[index],
                wind_kph=hourly.wind_speed_10m[index],
                precipitation_pct=hourly.precipitation_probability[index],
                visibility_m=hourly.visibility[index],
            )
            for index, time in enumerate(hourly.time)
        ],
    )


class OpenMeteoProvider:
    def __init__(self, url: str, transport: httpx.AsyncBaseTransport | None = None) -> None:
        self._url = url
        self._transport = transport
        # Loading the certificate store blocks for tens of milliseconds, so it happens once.
        self._ssl_context = httpx.create_ssl_context()

    async def fetch_report(self, lat: float, lng: float) -> WeatherReport:
        response = await self._request_forecast(lat, lng)
        if response.status_code != HTTPStatus.OK:
            raise create_weather_error(f"Open-Meteo returned status {response.status_code}")
        try:
            return convert_reply(ForecastReply.model_validate_json(response.content))
        except (ValueError, LookupError) as error:
            message = "Open-Meteo returned a body that does not match its schema"
            raise create_weather_error(message) from error

    async def _request_forecast(self, lat: float, lng: float) -> httpx.Response:
        parameters = {
            "latitude": f"{lat:.4f}",
            "longitude": f"{lng:.4f}",
            "current": ",".join(CurrentVariables.model_fields),
            "hourly": ",".join(name for name in HourlyVariables.model_fields if name != "time"),
            "timeformat": "unixtime",
            "forecast_hours": str(REPORT_HOUR_COUNT),
        }
        # A client's connections belong to one event loop, and each Celery task has its own loop.
        client = httpx.AsyncClient(
            base_url=self._url, transport=self._transport, verify=self._ssl_context
        )
        try:
            async with client, asyncio.timeout(TIMEOUT_SECONDS):
                return await client.get("/v1/forecast", params=parameters)
        except (TimeoutError, httpx.HTTPError) as error:
            message = f"the Open-Meteo request failed with {type(error).__name__}"
            raise create_weather_error(message) from error

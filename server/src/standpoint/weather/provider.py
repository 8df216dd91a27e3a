from typing import Protocol

from pydantic import BaseModel

from standpoint.core.errors import UnavailableError
from standpoint.weather.schemas import CurrentConditions, ForecastHour

FORECAST_HOUR_COUNT = 48
# A cached report outlives the hour in which it was fetched.
REPORT_HOUR_COUNT = FORECAST_HOUR_COUNT + 1


class WeatherReport(BaseModel):
    current: CurrentConditions
    hours: list[ForecastHour]
    # True for invented values, which the app labels as such.
    is_sample: bool = False


def create_weather_error(message: str) -> UnavailableError:
    return UnavailableError("weather_unavailable", message)


class WeatherProvider(Protocol):
    async def fetch_report(self, lat: float, lng: float) -> WeatherReport:
        """Return `REPORT_HOUR_COUNT` hours from the current one, or raise `UnavailableError`."""
        ...

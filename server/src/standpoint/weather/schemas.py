from datetime import datetime
from enum import StrEnum

from standpoint.core.schemas import ApiModel


class Condition(StrEnum):
    CLEAR = "clear"
    MOSTLY_CLEAR = "mostly_clear"
    PARTLY_CLOUDY = "partly_cloudy"
    OVERCAST = "overcast"
    FOG = "fog"
    DRIZZLE = "drizzle"
    RAIN = "rain"
    FREEZING_RAIN = "freezing_rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


class CurrentConditions(ApiModel):
    temp_c: float
    condition: Condition
    cloud_pct: int
    wind_kph: float


class ForecastHour(ApiModel):
    """The hour that starts at `time`. A value that the provider lacks is null."""

    time: datetime
    temp_c: float | None
    condition: Condition | None
    cloud_pct: int | None
    wind_kph: float | None
    precipitation_pct: int | None
    visibility_m: float | None


class SpotWeather(CurrentConditions):
    fetched_at: datetime
    is_sample: bool


class SpotForecast(ApiModel):
    hours: list[ForecastHour]
    fetched_at: datetime
    is_sample: bool

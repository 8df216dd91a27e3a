"""Invented weather that varies smoothly with position and time."""

import math
from datetime import datetime, timedelta

from standpoint.core.clock import get_current_time
from standpoint.weather.provider import REPORT_HOUR_COUNT, WeatherReport
from standpoint.weather.schemas import Condition, CurrentConditions, ForecastHour

CONDITIONS_BY_MAX_CLOUD_PCT = {
    15: Condition.CLEAR,
    30: Condition.MOSTLY_CLEAR,
    75: Condition.PARTLY_CLOUDY,
    94: Condition.OVERCAST,
    100: Condition.RAIN,
}


def create_sample_hour(lat: float, lng: float, time: datetime) -> ForecastHour:
    solar_hours = time.timestamp() / 3600 + lng / 15
    phase = (lat + lng) * 7
    summer_factor = math.cos(math.tau * (time.timetuple().tm_yday - 200) / 365)
    daily_factor = math.cos(math.tau * (solar_hours - 15) / 24)
    temp_c = 28 - 0.38 * abs(lat) + 0.15 * lat * summer_factor + 4 * daily_factor
    cloud_pct = round(50 + 50 * math.sin(solar_hours / 6 + phase))
    condition = next(
        condition for limit, condition in CONDITIONS_BY_MAX_CLOUD_PCT.items() if cloud_pct <= limit
    )
    return ForecastHour(
        time=time,
        temp_c=round(temp_c, 1),
        condition=Condition.SNOW if condition == Condition.RAIN and temp_c < 0 else condition,
        cloud_pct=cloud_pct,
        wind_kph=round(23 + 20 * math.sin(solar_hours / 11 + 2 * phase), 1),
        precipitation_pct=max(0, (cloud_pct - 80) * 4),
        visibility_m=20_000,
    )


class FakeWeatherProvider:
    async def fetch_report(self, lat: float, lng: float) -> WeatherReport:
        start = get_current_time().replace(minute=0, second=0, microsecond=0)
        hours = [
            create_sample_hour(lat, lng, start + timedelta(hours=index))
            for index in range(REPORT_HOUR_COUNT)
        ]
        current = CurrentConditions.model_validate(hours[0])
        return WeatherReport(current=current, hours=hours, is_sample=True)

from standpoint.core.settings import Settings
from standpoint.weather.provider import WeatherProvider


def create_weather_provider(settings: Settings) -> WeatherProvider | None:
    return None

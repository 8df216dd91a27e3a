from standpoint.core.settings import Settings
from standpoint.weather.open_meteo import OpenMeteoProvider
from standpoint.weather.provider import WeatherProvider


def create_weather_provider(settings: Settings) -> WeatherProvider | None:
    return OpenMeteoProvider(settings.weather_url) if settings.weather_url else None

from dev.weather import FakeWeatherProvider
from standpoint.weather.provider import create_weather_error


class RecordingWeatherProvider(FakeWeatherProvider):
    def __init__(self):
        self.positions = []
        self.is_failing = False

    async def fetch_report(self, lat, lng):
        self.positions.append((lat, lng))
        if self.is_failing:
            raise create_weather_error("is_failing is set")
        return await super().fetch_report(lat, lng)

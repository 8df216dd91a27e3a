class FakeWeatherProvider:
    pass

from datetime import timedelta

import pytest

from standpoint.core.clock import get_current_time
from tests.factories.spots import create_spot
from tests.factories.users import create_user
from tests.fakes.weather import RecordingWeatherProvider


@pytest.fixture
def weather_provider():
    return RecordingWeatherProvider()


@pytest.fixture
async def spot(database):
    return await create_spot(database, lat=51.5, lng=-0.12)


@pytest.fixture
async def member_headers(database, sign_in):
    member_until = get_current_time() + timedelta(days=1)
    return await sign_in(await create_user(database, is_member=True, member_until=member_until))

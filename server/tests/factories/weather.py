from datetime import timedelta

from standpoint.core.clock import get_current_time
from standpoint.weather.models import WeatherSnapshot
from tests.factories.rows import insert_row

STORED_CONDITIONS = {"tempC": 99.0, "condition": "fog", "cloudPct": 45, "windKph": 12.0}


async def create_snapshot(database, spot, age=timedelta(), view_age=timedelta(), hours=()):
    now = get_current_time()
    snapshot = WeatherSnapshot(
        spot_id=spot.id,
        lat=spot.lat,
        lng=spot.lng,
        report={"current": STORED_CONDITIONS, "hours": list(hours)},
        fetched_at=now - age,
        viewed_at=now - view_age,
    )
    return await insert_row(database, snapshot)

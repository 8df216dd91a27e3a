from functools import cache
from importlib.resources import files

from tzfpy import get_tz

# zone.tab lists one country per zone, but the boundaries of these zones include a second one.
SECOND_COUNTRY_CODES = {"Asia/Bangkok": "VN", "Asia/Hebron": "IL", "Europe/Belgrade": "XK"}


def find_time_zone(lat: float, lng: float) -> str:
    """Return the IANA time zone of a position. Open sea has an `Etc/GMT±n` zone."""
    return get_tz(lng, lat) or "Etc/UTC"


@cache
def load_zone_country_codes() -> dict[str, str]:
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {time_zone: country_code for country_code, _, time_zone, *_ in rows}


def list_country_codes(time_zone: str) -> list[str]:
    """Return the countries that `time_zone` covers, the main one first; none for open sea."""
    country_codes = (load_zone_country_codes().get(time_zone), SECOND_COUNTRY_CODES.get(time_zone))
    return [country_code for country_code in country_codes if country_code]

from tzfpy import get_tz


def find_time_zone(lat: float, lng: float) -> str:
    """Return the IANA time zone of a position. Open sea has an `Etc/GMT±n` zone."""
    return get_tz(lng, lat) or "Etc/UTC"

from standpoint.core.schemas import ApiModel


class ReverseGeocoding(ApiModel):
    """`countryCode` and `region` are null on the open sea."""

    country_code: str | None
    region: str | None
    time_zone: str


class SettlementMatch(ApiModel):
    """The name or alternate name that matched, and the matched range in code points."""

    text: str
    start: int
    end: int


class SettlementSummary(ApiModel):
    id: int
    name: str
    region: str
    country_code: str
    lat: float
    lng: float
    match: SettlementMatch


class SettlementList(ApiModel):
    items: list[SettlementSummary]

from standpoint.core.schemas import ApiModel, NameMatch


class ReverseGeocoding(ApiModel):
    """`countryCode` and `region` are null on the open sea."""

    country_code: str | None
    region: str | None
    time_zone: str


class SettlementSummary(ApiModel):
    id: int
    name: str
    region: str
    country_code: str
    lat: float
    lng: float
    match: NameMatch


class SettlementList(ApiModel):
    items: list[SettlementSummary]

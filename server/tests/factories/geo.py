from itertools import count

from standpoint.geo.models import Settlement, SettlementTerm
from standpoint.geo.rows import list_term_rows

SETTLEMENT_DEFAULTS = {
    "name": "London",
    "region": "England",
    "country_code": "GB",
    "lat": 51.50853,
    "lng": -0.12574,
}

settlement_ids = count(1)


async def create_settlement(database, population=10_000, alternate_names=(), **overrides):
    settlement = Settlement(id=next(settlement_ids), **SETTLEMENT_DEFAULTS | overrides)
    term_rows = list_term_rows(settlement.id, population, settlement.name, alternate_names)
    async with database.open_session() as session:
        session.add_all([settlement, *(SettlementTerm(**row._asdict()) for row in term_rows)])
    return settlement

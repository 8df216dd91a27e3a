from collections.abc import Collection

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.core.schemas import NameMatch
from standpoint.core.search_text import find_match_range, match_prefix, normalize_search_text
from standpoint.geo.models import SIZE_CLASS_MIN_WEIGHTS, Settlement, SettlementTerm
from standpoint.geo.schemas import SettlementSummary

MAX_SETTLEMENT_COUNT = 8
# A large city has a transliteration for almost every shorter prefix: "sy" would find Seoul.
MIN_LATIN_ALTERNATE_PREFIX_LENGTH = 4


def select_matches(
    normalized_query: str, size_class: int, excluded_ids: Collection[int]
) -> Select[Settlement, str]:
    """Select the heaviest settlements of one size class, each with its best term's spellings."""
    term_rank = func.row_number().over(
        partition_by=SettlementTerm.settlement_id,
        order_by=(SettlementTerm.weight.desc(), SettlementTerm.term),
    )
    terms = select(SettlementTerm, term_rank.label("term_rank")).where(
        SettlementTerm.size_class == size_class,
        match_prefix(SettlementTerm.term, normalized_query),
        SettlementTerm.settlement_id.not_in(excluded_ids),
    )
    if normalized_query.isascii() and len(normalized_query) < MIN_LATIN_ALTERNATE_PREFIX_LENGTH:
        terms = terms.where(
            ~SettlementTerm.is_alternate | (SettlementTerm.term == normalized_query)
        )
    ranked_terms = terms.subquery()
    best_terms = (
        select(ranked_terms)
        .where(ranked_terms.c.term_rank == 1)
        .order_by(ranked_terms.c.weight.desc(), ranked_terms.c.settlement_id)
        .limit(MAX_SETTLEMENT_COUNT - len(excluded_ids))
        .subquery()
    )
    return (
        select(Settlement, best_terms.c.spellings)
        .join(best_terms, best_terms.c.settlement_id == Settlement.id)
        .order_by(best_terms.c.weight.desc(), Settlement.id)
    )


def create_summary(settlement: Settlement, spellings: str, query: str) -> SettlementSummary:
    text = max(spellings.split("\n"), key=lambda name: name.casefold().startswith(query.casefold()))
    start, end = find_match_range(text, normalize_search_text(query)) or (0, 0)
    return SettlementSummary(
        id=settlement.id,
        name=settlement.name,
        region=settlement.region,
        country_code=settlement.country_code,
        lat=settlement.lat,
        lng=settlement.lng,
        match=NameMatch(text=text, start=start, end=end),
    )


async def search_settlements(session: AsyncSession, query: str) -> list[SettlementSummary]:
    """Return the settlements with a name that starts with `query`, larger ones first."""
    normalized_query = normalize_search_text(query)
    if not normalized_query:
        return []
    summaries: list[SettlementSummary] = []
    for size_class in range(len(SIZE_CLASS_MIN_WEIGHTS)):
        found_ids = [summary.id for summary in summaries]
        rows = await session.execute(select_matches(normalized_query, size_class, found_ids))
        summaries += [
            create_summary(settlement, spellings, query) for settlement, spellings in rows
        ]
        if len(summaries) == MAX_SETTLEMENT_COUNT:
            break
    return summaries

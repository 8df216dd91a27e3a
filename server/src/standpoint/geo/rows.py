"""Converts GeoNames records to table rows."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from standpoint.core.search_text import MAX_TERM_LENGTH, list_search_terms, normalize_search_text
from standpoint.geo.models import SIZE_CLASS_MIN_WEIGHTS

# Alternate names include nicknames and former names: Dayton is also listed as "Venice".
ALTERNATE_NAME_WEIGHT_DIVISOR = 10


class AdminArea(NamedTuple):
    country_code: str
    admin_code: str


class SettlementRow(NamedTuple):
    id: int
    name: str
    region: str
    country_code: str
    lat: float
    lng: float


class TermRow(NamedTuple):
    size_class: int
    term: str
    settlement_id: int
    weight: int
    is_alternate: bool
    spellings: str


def select_region_names(samples: Iterable[tuple[AdminArea, str]]) -> dict[AdminArea, str]:
    """Return the most frequent name of each admin area in `samples`."""
    name_counts: defaultdict[AdminArea, Counter[str]] = defaultdict(Counter)
    for admin_area, name in samples:
        name_counts[admin_area][name] += 1
    return {area: counts.most_common(1)[0][0] for area, counts in name_counts.items()}


def create_term_row(
    settlement_id: int, population: int, term: str, spellings: Iterable[str], *, is_alternate: bool
) -> TermRow:
    weight = population // ALTERNATE_NAME_WEIGHT_DIVISOR if is_alternate else population
    size_class = sum(weight < min_weight for min_weight in SIZE_CLASS_MIN_WEIGHTS)
    return TermRow(size_class, term, settlement_id, weight, is_alternate, "\n".join(spellings))


def list_term_rows(
    settlement_id: int, population: int, name: str, alternate_names: Iterable[str]
) -> list[TermRow]:
    """Return a row for each word start of `name` and for each other normalised alternate name."""
    name_terms = list_search_terms(name)
    spellings_by_term: defaultdict[str, list[str]] = defaultdict(list)
    for alternate_name in alternate_names:
        term = normalize_search_text(alternate_name)[:MAX_TERM_LENGTH]
        if term and term not in name_terms:
            spellings_by_term[term].append(alternate_name)
    return [
        create_term_row(settlement_id, population, term, [name], is_alternate=False)
        for term in name_terms
    ] + [
        create_term_row(settlement_id, population, term, spellings, is_alternate=True)
        for term, spellings in spellings_by_term.items()
    ]

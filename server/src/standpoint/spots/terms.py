"""Derives the search terms of a spot from its name and its translated names."""

from collections.abc import Mapping
from itertools import takewhile
from typing import NamedTuple

from standpoint.core.search_text import list_search_terms

NAME_START_RANK = 0
WORD_START_RANK = 1
TIE_BREAK_LENGTH = 16


class Term(NamedTuple):
    """The columns that `SpotTerm` documents."""

    term: str
    rank: int
    min_query_length: int
    language: str | None


def count_shared_characters(text: str, other_text: str) -> int:
    """Return the length of the common prefix."""
    return sum(takewhile(bool, map(str.__eq__, text, other_text)))


def list_spot_terms(name: str, translated_names: Mapping[str, str]) -> list[Term]:
    """Return terms of which a query matches at most one: a name's start before a later word,
    and the original name before a translation."""
    names_by_language = [(None, name), *sorted(translated_names.items())]
    terms_by_language = {language: list_search_terms(text) for language, text in names_by_language}
    candidates = [
        (WORD_START_RANK if index else NAME_START_RANK, text, language)
        for language, texts in terms_by_language.items()
        for index, text in enumerate(texts)
    ]
    terms: list[Term] = []
    preferred_texts: list[str] = []
    for rank, text, language in sorted(candidates, key=lambda candidate: candidate[0]):
        shared_lengths = (count_shared_characters(text, other) for other in preferred_texts)
        min_query_length = max(shared_lengths, default=0) + 1
        if min_query_length <= len(text):
            tie_break = terms_by_language[language][0][:TIE_BREAK_LENGTH] if rank else ""
            terms.append(Term(f"{text}\t{tie_break}", rank, min_query_length, language))
            preferred_texts.append(text)
    return terms

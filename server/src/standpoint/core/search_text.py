"""Normalisation shared by stored search terms and queries."""

import unicodedata

import regex
from anyascii import anyascii

MAX_TERM_LENGTH = 100

LATIN_RUN = regex.compile(r"[\p{Latin}][\p{Latin}\p{M}]*")
SEPARATOR_RUN = regex.compile(r"[^\p{L}\p{N}\p{M}]+")
UNSPACED_LETTER = r"[\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]"
WORD_START = regex.compile(rf"(?<=^| |{UNSPACED_LETTER})[^ \p{{M}}]|(?!\p{{M}}){UNSPACED_LETTER}")


def normalize_search_text(text: str) -> str:
    """Fold case, width and Latin accents, and reduce punctuation to single spaces."""
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    unaccented_text = LATIN_RUN.sub(lambda match: anyascii(match[0]).lower(), folded_text)
    return SEPARATOR_RUN.sub(" ", unaccented_text).strip()


def list_search_terms(text: str) -> list[str]:
    """Return the normalised text from each word start on. The first term is the whole text."""
    normalized_text = normalize_search_text(text)
    start_indexes = (match.start() for match in WORD_START.finditer(normalized_text))
    terms = (normalized_text[index : index + MAX_TERM_LENGTH] for index in start_indexes)
    return list(dict.fromkeys(terms))

"""Normalisation shared by stored search terms and queries."""

import unicodedata
from dataclasses import dataclass
from functools import lru_cache
from typing import NamedTuple

import regex
from anyascii import anyascii
from sqlalchemy import ColumnElement, SQLColumnExpression, and_

MAX_TERM_LENGTH = 100
LAST_CODE_POINT = "\U0010ffff"

# An apostrophe joins its neighbours ("pauls"), and before two letters starts a word ("l'Étoile").
APOSTROPHES = "'’‘ʼʻʽ`´′＇"
WORD_AFTER_APOSTROPHE = regex.compile(r"(\p{L}\p{M}*){2}")
GRAPHEME = regex.compile(r"\X")
LATIN_RUN = regex.compile(r"\p{Latin}[\p{Latin}\p{M}]*")
# Marks that people omit when they type. Those of й, kana, Thai and Indic scripts are spelling.
OPTIONAL_MARK = regex.compile(
    r"(?<=[\p{Greek}\p{Arabic}\p{Hebrew}]\p{M}*)\p{M}|(?<=е)\u0308|(?<=[аеиоуыэюя])\u0301"
)
INVISIBLE_CHARACTER = regex.compile(r"[\p{Default_Ignorable_Code_Point}\N{ARABIC TATWEEL}]")
NON_WORD_CHARACTER = regex.compile(r"[^\p{L}\p{N}\p{Mn}\p{Mc}]")
HANGUL_LETTER = regex.compile(r"\p{Hangul}")
UNSPACED_LETTER = regex.compile(
    r"[\p{Han}\p{Hiragana}\p{Katakana}ー\p{Hangul}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]"
)
KATAKANA_TO_HIRAGANA = {code_point: code_point - 0x60 for code_point in range(0x30A1, 0x30F7)}
# A Korean input method shows "광홤" on the way to "광화문": a final may become an initial.
FINAL_TO_INITIAL_JAMO = str.maketrans("ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ", "ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ")


class FoldedGrapheme(NamedTuple):
    text: str
    is_unspaced: bool


@dataclass(frozen=True)
class NormalizedText:
    text: str
    word_start_indexes: list[int]
    # For each character of `text`, the code point range of the source that produced it.
    source_ranges: list[tuple[int, int]]


@lru_cache(maxsize=8192)
def fold_grapheme(grapheme: str) -> FoldedGrapheme:
    """Fold case, width and accents. A separator becomes a space, and an apostrophe nothing."""
    text = INVISIBLE_CHARACTER.sub("", grapheme)
    if not text or text in APOSTROPHES:
        return FoldedGrapheme("", False)
    if not text[0].isalnum():
        return FoldedGrapheme(" ", False)
    text = OPTIONAL_MARK.sub("", unicodedata.normalize("NFKD", text).casefold())
    text = LATIN_RUN.sub(lambda match: anyascii(match[0]).lower(), text)
    text = NON_WORD_CHARACTER.sub("", text).translate(KATAKANA_TO_HIRAGANA | FINAL_TO_INITIAL_JAMO)
    # Hangul stays decomposed, so that an unfinished syllable is a prefix of the finished one.
    if not HANGUL_LETTER.match(text):
        text = unicodedata.normalize("NFC", text)
    return FoldedGrapheme(text or " ", UNSPACED_LETTER.match(text) is not None)


def analyze_text(source: str) -> NormalizedText:
    """Normalise `source`. Each letter of an unspaced script starts a word and needs no space."""
    text = ""
    word_start_indexes: list[int] = []
    source_ranges: list[tuple[int, int]] = []
    follows_separator = follows_apostrophe = False
    follows_unspaced = True
    for match in GRAPHEME.finditer(source):
        folded_text, is_unspaced = fold_grapheme(match[0])
        if folded_text == " ":
            follows_separator = True
        elif not folded_text:
            follows_apostrophe = match[0] in APOSTROPHES
        else:
            if is_unspaced or follows_unspaced:
                word_start_indexes.append(len(text))
            elif follows_separator:
                text += " "
                source_ranges.append(match.span())
                word_start_indexes.append(len(text))
            elif follows_apostrophe and WORD_AFTER_APOSTROPHE.match(source, match.start()):
                word_start_indexes.append(len(text))
            text += folded_text
            source_ranges += [match.span()] * len(folded_text)
            follows_separator = follows_apostrophe = False
            follows_unspaced = is_unspaced
    return NormalizedText(text, word_start_indexes, source_ranges)


def normalize_search_text(text: str) -> str:
    """Fold case, width and accents, and reduce punctuation to single spaces."""
    return analyze_text(text).text


def list_search_terms(text: str) -> list[str]:
    """Return the normalised text from each word start on. The first term is the whole text."""
    normalized = analyze_text(text)
    terms = (normalized.text[index:][:MAX_TERM_LENGTH] for index in normalized.word_start_indexes)
    return list(dict.fromkeys(terms))


def find_match_range(text: str, normalized_query: str) -> tuple[int, int] | None:
    """Return the code point range of `text` that a non-empty query matches first."""
    normalized = analyze_text(text)
    for index in normalized.word_start_indexes:
        if normalized.text.startswith(normalized_query, index):
            last_index = index + len(normalized_query) - 1
            return normalized.source_ranges[index][0], normalized.source_ranges[last_index][1]
    return None


def match_prefix(column: SQLColumnExpression[str], normalized_query: str) -> ColumnElement[bool]:
    """Match terms that start with the query, as an index range. `column` must be COLLATE "C"."""
    prefix = normalized_query[:MAX_TERM_LENGTH]
    return and_(column >= prefix, column < prefix + LAST_CODE_POINT)
